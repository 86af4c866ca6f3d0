import { StyleSheet, Text, View } from 'react-native';
import type { Lettering } from '@core/text/textLook';
import { TitleShapes } from './TitleShapes';
import { useTitleDrawing } from './useTitleDrawing';

interface Props {
  font: Lettering['font'];
  label: string;
  /** A color value, not a token's name. */
  color: string;
}

const points = 16;
/** Laid out large and shrunk, since outlines are rounded to a hundredth of a pixel. */
const sizePt = 100;

/** A word in one of the title fonts. Decoration only: the control around it carries the label. */
export function FontSample({ font, label, color }: Props) {
  const drawing = useTitleDrawing({
    content: label,
    font,
    sizePt,
    color,
    align: 'center',
    backing: 'none',
    backingColor: color,
    maxWidth: Infinity,
  });
  const scale = points / sizePt;
  return (
    <View aria-hidden style={[styles.sample, drawing && { width: drawing.width * scale }]}>
      {drawing ? (
        <TitleShapes drawing={drawing} scale={scale} />
      ) : (
        <Text style={{ color, fontSize: points }}>{label}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { height: 1.5 * points, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
