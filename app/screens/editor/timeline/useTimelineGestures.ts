import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import type { Point, TimelineControl } from './timelineControl';

const pointOf = ({ x, y, pointerType }: { x: number; y: number; pointerType: PointerType }): Point => ({
  x,
  y,
  mouse: pointerType === PointerType.MOUSE,
});

const slop = 5;

export const useTimelineGestures = (control: TimelineControl) =>
  useMemo(() => {
    let down: Point | undefined;
    let used = false;

    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(slop)
      .maxPointers(1)
      .onBegin((event) => {
        down = pointOf(event);
        used = false;
        Keyboard.dismiss();
        control.touchDown();
      })
      .onStart((event) => {
        used = true;
        control.dragStart(down ?? pointOf(event));
        control.dragMove(pointOf(event));
      })
      .onUpdate((event) => control.dragMove(pointOf(event)))
      .onFinalize(({ velocityX }, completed) => control.dragEnd(completed, completed ? velocityX : 0));

    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(350)
      .maxDistance(slop * 2)
      .onStart((event) => {
        const point = pointOf(event);
        if (!point.mouse && control.longPress(point)) used = true;
      });

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(slop)
      .maxDuration(2000)
      .onEnd((event, completed) => {
        if (completed && !used) control.tap(pointOf(event));
      });

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => {
        used = true;
        control.pinchStart();
      })
      .onUpdate(({ scale, focalX }) => control.pinchMove(scale, focalX))
      .onFinalize(() => control.pinchEnd());

    return Gesture.Simultaneous(pan, longPress, tap, pinch);
  }, [control]);
