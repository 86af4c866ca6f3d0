import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Annotation } from '@core/review/annotation.schema';
import { strokePath } from '@core/review/strokes';
import { drawingSize, inkOf } from './pen';

interface Props {
  annotation: Annotation | null | undefined;
  /** Width over height of the canvas that it was drawn on. */
  ratio: number;
  /** Keeps lines visible on a thumbnail; in pixels of a canvas whose short side is 1080. */
  thinnest?: number;
}

/** Fills its parent, which must be exactly the picture. */
export function DrawingOverlay({ annotation, ratio, thinnest = 3 }: Props) {
  if (!annotation?.strokes.length) return null;
  const size = drawingSize(ratio);
  return (
    <View aria-hidden testID="drawing" style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        {annotation.strokes.map(({ points, color, width }, index) => (
          <Path key={index} d={strokePath(points, size)} {...inkOf(color, Math.max(width, thinnest))} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
