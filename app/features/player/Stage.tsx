import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '@core/timeline/canvas';
import { themedStyles } from '@design/theme';

const unmeasured = { width: 0, height: 0 };
const PictureSize = createContext<Size>(unmeasured);

/** The picture around the caller, without its bars, in points. Zero until the stage is laid out. */
export const usePictureSize = (): Size => useContext(PictureSize);

interface Props {
  /** Width over height of the canvas. A player's own idea of its size is wrong for some rotated files. */
  ratio: number;
  picture: ReactNode;
  /** Lies exactly over the picture, and is not cut off at its edge. */
  children?: ReactNode;
  /** Lies over the whole stage. */
  notice?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The largest picture of the canvas's ratio that fits, centred on black. */
export function Stage({ ratio, picture, children, notice, style }: Props) {
  const styles = useStyles();
  const [room, setRoom] = useState<Size>(unmeasured);
  const size = useMemo(() => {
    const width = Math.min(room.width, room.height * ratio);
    return { width: Math.round(width), height: Math.round(width / ratio) };
  }, [room.width, room.height, ratio]);
  const place = {
    left: Math.round((room.width - size.width) / 2),
    top: Math.round((room.height - size.height) / 2),
  };

  return (
    <View
      testID="stage"
      style={[styles.stage, style]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <PictureSize value={size}>
        <View testID="picture" style={[styles.picture, place, size]}>
          {picture}
        </View>
        <View style={[styles.overlay, place, size]}>{children}</View>
      </PictureSize>
      {notice && <View style={[StyleSheet.absoluteFill, styles.notice]}>{notice}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  picture: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.stage },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  notice: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
