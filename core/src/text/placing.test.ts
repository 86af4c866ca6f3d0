import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textSchema } from '../timeline/timeline.schema';
import { nudgeTitle, rewrapTitle, scaleTitle, snapTitle } from './placing';
import { textFrames, textOpacity } from './textTiming';

const canvas = { aspect: '9:16', fit: 'fit', fps: 30, sourceRatio: 1 };
const text = { id: 'a', content: 'Sale', startMs: 0, endMs: 1000, x: 0.5, y: 0.5, sizePt: 80, color: '#fff' };
const box = { width: 0.4, height: 0.1 };
const reach = { width: 0.02, height: 0.02 };

test('a title snaps to the centre and to the safe zone, and is free elsewhere', () => {
  expect(snapTitle({ x: 0.51, y: 0.76 }, box, reach, canvas)).toEqual({
    place: { x: 0.5, y: 0.75 },
    guides: { x: 'centre', y: 'edge' },
  });
  expect(snapTitle({ x: 0.4, y: 0.3 }, box, reach, canvas)).toEqual({
    place: { x: 0.4, y: 0.3 },
    guides: {},
  });
});

test('a wrapping title keeps its proportions when resized', () => {
  expect(scaleTitle(text, 0.5, true)).toEqual({ sizePt: 40, wrapWidth: 0.45 });
  expect(scaleTitle(text, 0.5, false)).toEqual({ sizePt: 40 });
});

test('no gesture makes a title that cannot be saved', () => {
  const far = fc.double({ min: -20, max: 20, noNaN: true });
  fc.assert(
    fc.property(far, far, fc.boolean(), (x, y, wraps) => {
      const { place } = snapTitle({ x, y }, { width: Math.abs(y), height: Math.abs(x) }, reach, canvas);
      for (const changes of [place, nudgeTitle(text, { x, y }), scaleTitle(text, x, wraps), rewrapTitle(y)])
        expect(textSchema.safeParse({ ...text, ...changes }).error).toBeUndefined();
    }),
  );
});

test('a title shows only within its time, and any fade lets it reach full strength', () => {
  const ms = fc.integer({ min: 0, max: 3000 });
  fc.assert(
    fc.property(ms, ms, ms, fc.constantFrom(24, 29.97, 60), (startMs, length, fadeMs, fps) => {
      const timed = { startMs, endMs: startMs + length + 50, fadeMs };
      const { startFrame, endFrame } = textFrames(timed, fps);
      const opacities = Array.from({ length: endFrame + 2 }, (_, frame) => textOpacity(timed, frame, fps));
      expect(Math.max(...opacities)).toBe(1);
      expect(Math.max(0, ...opacities.slice(0, startFrame), ...opacities.slice(endFrame))).toBe(0);
    }),
  );
});
