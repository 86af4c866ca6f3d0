import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { strokePath, type Point } from '@core/review/strokes';
import { usePictureSize } from '@features/player/Stage';
import { drawingSize, inkOf, penWidth, strokeOf, type DrawingSurfaceProps } from './pen';

const LivePath = Animated.createAnimatedComponent(Path);

/** Lies over a stage's picture, and turns a finger's path into a stroke. */
export function DrawingSurface({ pen, ratio, onStroke }: DrawingSurfaceProps) {
  const picture = usePictureSize();
  const size = drawingSize(ratio);
  const path = useRef<Point[]>([]);
  // A shared value moves the line without a React render for each point.
  const live = useSharedValue('');
  const animatedProps = useAnimatedProps(() => ({ d: live.value }));

  function extend({ x, y }: { x: number; y: number }) {
    path.current.push([x / picture.width, y / picture.height]);
    live.value = strokePath(strokeOf(pen, path.current, ratio).points, size);
  }

  const pan = Gesture.Pan()
    .withTestId('draw')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extend)
    .onUpdate(extend)
    .onFinalize(() => {
      if (path.current.length > 0) onStroke(strokeOf(pen, path.current, ratio));
      path.current = [];
      live.value = '';
    });

  // Full screen is a Modal, which on Android lies outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={pan}>
        <View testID="drawing-surface" collapsable={false} style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
            <LivePath animatedProps={animatedProps} {...inkOf(pen.color, penWidth)} />
          </Svg>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
