import { View } from 'react-native';
import { themedStyles } from '@design/theme';
import { radius, size } from '@design/tokens';
import { usePictureSize } from '../player/Stage';
import { useDrag, type Drag } from './useDrag';

interface Props {
  /** A corner sets the size; a side sets where lines wrap. */
  kind: 'corner' | 'side';
  /** Points from the picture's top left. */
  x: number;
  y: number;
  start: () => Drag;
}

/** The target lies mostly outside the frame, so that even a small title can still be grabbed between its grips. */
const outward = 12;
const edgeRoom = 6;

/** For pointers only: the title itself takes the keys and the screen reader's actions. */
export function Grip({ kind, x, y, start }: Props) {
  const styles = useStyles();
  const picture = usePictureSize();
  const drag = useDrag(start);
  const shift = kind === 'corner' ? { x: outward, y: outward } : { x: -outward, y: 0 };
  // A title may hang over the edge, where its grips would be out of reach.
  const within = (at: number, length: number) => Math.max(edgeRoom, Math.min(length - edgeRoom, at));
  const left = within(x, picture.width) + shift.x - size.target / 2;
  const top = within(y, picture.height) + shift.y - size.target / 2;
  return (
    <View {...drag} aria-hidden testID={`${kind}-grip`} style={[styles.target, { left, top }]}>
      <View style={[styles.grip, styles[kind], { left: -shift.x, top: -shift.y }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  grip: {
    borderWidth: 2,
    borderColor: colors.accentFill,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
    pointerEvents: 'none',
  },
  corner: { width: 16, height: 16 },
  side: { width: 9, height: 20 },
}));
