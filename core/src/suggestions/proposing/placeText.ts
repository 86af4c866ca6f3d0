import { clamp } from '../../clamp';
import { estimateTextBox } from '../../text/estimateBox';
import type { TextItem, Timeline } from '../../timeline/timeline.schema';
import type { Place } from '../intent';
import type { Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { stepsIn } from '../words/amounts';
import { terms } from '../words/terms';
import { tidy } from './numbers';

/** Clear of the bars and buttons that social apps lay over a video. */
const safe = { top: 0.14, bottom: 0.82, side: 0.05 };
const step = 0.12;

/** Goes on from `y` in `direction` until the text covers no other that shows with it. */
function clearOfOthers(timeline: Timeline, text: TextItem, y: number, direction: number): number {
  const own = estimateTextBox(text, timeline.canvas);
  const others = timeline.texts
    .filter((other) => other.id !== text.id && other.startMs < text.endMs && other.endMs > text.startMs)
    .map((other) => estimateTextBox(other, timeline.canvas))
    .filter(({ left, width }) => left < own.left + own.width && left + width > own.left);
  const heights = Array.from({ length: 16 }, (_, index) => y + direction * index * 0.01);
  const isFree = (center: number) =>
    Math.abs(center - 0.5) < 0.48 - own.height / 2 &&
    others.every(({ top, height }) => Math.abs(center - top - height / 2) > (height + own.height) / 2);
  return heights.find(isFree) ?? y;
}

/** Where a text's centre goes. A coordinate that is left out stays. */
export function placeText(
  to: Place,
  text: TextItem,
  said: string,
  scene: Scene,
  landmark?: TextItem,
): { x?: number; y?: number } {
  const { timeline } = scene;
  const box = estimateTextBox(text, timeline.canvas);
  const [halfWidth, halfHeight] = [box.width / 2, box.height / 2];
  const by = step * stepsIn(said);
  const { destination } = readDrawing(scene);

  // A text that is already at its limit still moves a little, since that is what was asked.
  const toward = (from: number, wanted: number, direction: number, half: number) => {
    const inside = clamp(wanted, Math.min(0.5, half + 0.02), Math.max(0.5, 0.98 - half));
    return (inside - from) * direction >= 0.02 ? inside : clamp(from + direction * 0.03, 0, 1);
  };
  const vertical = (wanted: number, direction: number) =>
    tidy(clearOfOthers(timeline, text, toward(text.y, wanted, direction, halfHeight), direction));
  const horizontal = (wanted: number, direction: number) =>
    tidy(toward(text.x, wanted, direction, halfWidth));
  const top = vertical(Math.max(safe.top, halfHeight + 0.05), -1);
  const bottom = vertical(Math.min(safe.bottom + 0.03, 0.95 - halfHeight), 1);
  const cornerX = Math.min(0.4, safe.side + halfWidth);

  if (
    destination &&
    (to === 'as drawn' || to === 'away' || to === 'inward' || /here|there|arrow|ここ|矢印/.test(said)) &&
    to !== 'center'
  ) {
    const [x, y] = destination;
    const upright = Math.abs(x - text.x) < 0.06;
    const level = Math.abs(y - text.y) < 0.03;
    return {
      ...(!upright && { x: tidy(clamp(x, Math.min(0.3, halfWidth), Math.max(0.7, 1 - halfWidth))) }),
      ...(!level && { y: tidy(clamp(y, halfHeight, 1 - halfHeight)) }),
    };
  }
  if (landmark && (to === 'up' || to === 'down') && !/than|away|より/.test(said)) {
    const apart = halfHeight + estimateTextBox(landmark, timeline.canvas).height / 2 + 0.015;
    return { x: landmark.x, y: tidy(clamp(landmark.y + (to === 'up' ? -apart : apart), 0, 1)) };
  }
  switch (to) {
    case 'up':
      return { y: vertical(text.y - by, -1) };
    case 'down':
      return { y: vertical(text.y + by, 1) };
    case 'top':
      return { y: top };
    case 'bottom':
      return { y: bottom };
    case 'left':
    case 'right': {
      const direction = to === 'left' ? -1 : 1;
      const toTheSide =
        stepsIn(said) >= 1 && terms('side|edge|corner|(?:to|on) the', '[左右](?:側|端)').test(said);
      const side = to === 'left' ? Math.min(cornerX, 0.3) : Math.max(1 - cornerX, 0.7);
      return {
        x: horizontal(
          toTheSide && (side - text.x) * direction > by ? side : text.x + direction * by,
          direction,
        ),
      };
    }
    case 'center': {
      const across = terms('horizontally|left|right|side|line', '左右|横|揃え|ぞろえ').test(said);
      const both =
        terms('middle|dead|screen|frame|vertically', '真ん中|まんなか|画面|ど真').test(said) && !across;
      return text.x === 0.5 || /vertically|上下/.test(said)
        ? { y: 0.5 }
        : both
          ? { x: 0.5, y: 0.5 }
          : { x: 0.5 };
    }
    case 'inward': {
      const sideRoom = Math.min(box.left, 1 - box.left - box.width);
      const atSide =
        Math.abs(text.x - 0.5) > 0.1 &&
        (/right|left|side|右|左/.test(said) ||
          (Math.abs(text.y - 0.5) < 0.36 && !/bottom|top|下|上/.test(said)) ||
          sideRoom < 0);
      if (atSide) return { x: tidy(text.x + Math.sign(0.5 - text.x) * step) };
      return {
        y:
          text.y > 0.5
            ? vertical(Math.min(text.y - 0.08, safe.bottom - 0.04), -1)
            : vertical(Math.max(text.y + 0.08, safe.top), 1),
      };
    }
    case 'away':
      return {
        y:
          text.y > 0.65
            ? vertical(text.y - 0.2, -1)
            : text.y < 0.3
              ? bottom
              : vertical(safe.bottom - 0.04, 1),
      };
    case 'as drawn':
      return {};
    default:
      return {
        x: tidy(to.endsWith('left') ? cornerX : 1 - cornerX),
        y: to.startsWith('top') ? (text.y < 0.22 ? text.y : top) : text.y > 0.78 ? text.y : bottom,
      };
  }
}
