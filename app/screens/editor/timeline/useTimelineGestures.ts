import { useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import type { Point } from './targets';
import type { TimelineControl } from './timelineControl';

const pointOf = ({ x, y, pointerType }: { x: number; y: number; pointerType: PointerType }): Point => ({
  x,
  y,
  mouse: pointerType === PointerType.MOUSE,
});

const slop = 5;

/** The worklets plugin gives each callback its own copy of the variables around it, so `control` holds all state. */
export const useTimelineGestures = (control: TimelineControl) =>
  useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(slop)
      .maxPointers(1)
      .onBegin((event) => control.touchDown(pointOf(event)))
      .onStart(() => control.dragStart())
      .onUpdate((event) => control.dragMove(pointOf(event)))
      .onFinalize(({ velocityX }, completed) => control.dragEnd(completed, completed ? velocityX : 0));

    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(350)
      .maxDistance(slop * 2)
      .onStart(() => control.longPress());

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(slop)
      .maxDuration(5000)
      .onEnd((_, completed) => completed && control.tap());

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => control.pinchStart())
      .onUpdate(({ scale, focalX }) => control.pinchMove(scale, focalX))
      .onFinalize(() => control.pinchEnd());

    return Gesture.Simultaneous(pan, longPress, tap, pinch);
  }, [control]);
