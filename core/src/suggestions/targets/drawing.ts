import { estimateTextBox } from '../../text/estimateBox';
import type { TextItem } from '../../timeline/timeline.schema';
import { gapTo, type Point, type Scene } from '../scene';

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A finger's error, as a share of the canvas. */
const reach = 0.06;

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const centerOf = (box: Box): Point => [box.left + box.width / 2, box.top + box.height / 2];
const distanceToBox = ([x, y]: Point, { left, top, width, height }: Box) =>
  Math.hypot(Math.max(0, left - x, x - left - width), Math.max(0, top - y, y - top - height));

function shapeOf(points: Point[]) {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const box = { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
  const span = Math.hypot(box.width, box.height);
  const tail = points[0] ?? centerOf(box);
  // An arrow drawn in one stroke ends on a barb, so its tip is the point farthest from its tail.
  const tip = points.reduce(
    (best, point) => (distance(point, tail) > distance(best, tail) ? point : best),
    tail,
  );
  const length = points.reduce((sum, point, index) => sum + distance(point, points[index - 1] ?? point), 0);
  const isLine = span > reach && distance(points.at(-1) ?? tail, tail) > span * 0.55 && length < span * 2.2;
  return { box, span, tail, tip, isLine, isCross: false };
}
type Shape = ReturnType<typeof shapeOf>;

/** Leaves out an arrow's head, once it has shown which end is the tip. Crossed lines become one mark. */
function shapesOf(strokes: { points: Point[] }[]): Shape[] {
  const [main, ...others] = strokes.map(({ points }) => shapeOf(points)).sort((a, b) => b.span - a.span);
  if (!main?.isLine) return main ? [main, ...others] : [];
  const isHeadAt = (end: Point) => (shape: Shape) =>
    shape.span < main.span * 0.75 && shape.span < 0.25 && distanceToBox(end, shape.box) < reach / 2;
  const crosses = (shape: Shape) =>
    shape.isLine && distance(centerOf(shape.box), centerOf(main.box)) < main.span / 5;
  const reversed =
    !others.some(isHeadAt(main.tip)) &&
    others.some((shape) => isHeadAt(main.tail)(shape) && shape.span < 0.15);
  const line = reversed ? { ...main, tail: main.tip, tip: main.tail } : main;
  const rest = others.filter((shape) => !isHeadAt(line.tip)(shape));
  return [
    { ...line, isLine: !rest.some(crosses), isCross: rest.some(crosses) },
    ...rest.filter((shape) => !crosses(shape)),
  ];
}

/** How far a shape is from marking a box: 0 is right on it, and `reach` is a miss. */
function missOf(shape: Shape, box: Box): number {
  const offCenter = distance(centerOf(shape.box), centerOf(box)) / 10;
  if (!shape.isLine)
    return (
      offCenter +
      Math.min(distanceToBox(centerOf(shape.box), box), distanceToBox(centerOf(box), shape.box) * 2)
    );
  // A line that joins two texts is about the one that it starts on.
  const ends = [distanceToBox(shape.tail, box), distanceToBox(shape.tip, box) + 0.01];
  return Math.min(...ends, distanceToBox(centerOf(shape.box), box) + 0.02) * 0.7;
}

interface Drawing {
  /** The texts that are circled, underlined, crossed out or pointed at. */
  marked: TextItem[];
  /** Where an arrow leads, or an empty place that is marked. */
  destination?: Point;
  crossedOut: boolean;
}

export function readDrawing({ timeline, timeMs, annotation }: Scene): Drawing {
  const shown = timeline.texts
    .filter((text) => gapTo(text, timeMs) <= 100)
    .map((text) => ({ text, box: estimateTextBox(text, timeline.canvas) }));
  const marked = new Set<TextItem>();
  let destination: Point | undefined;
  const shapes = shapesOf(annotation?.strokes ?? []);
  for (const shape of shapes) {
    const [hit] = shown
      .map((candidate) => ({ ...candidate, miss: missOf(shape, candidate.box) }))
      .filter(({ miss }) => miss < reach)
      .sort((a, b) => a.miss - b.miss);
    if (hit) marked.add(hit.text);
    if (!hit) destination ??= shape.isLine ? shape.tip : centerOf(shape.box);
    else if (
      shape.isLine &&
      distanceToBox(shape.tip, hit.box) > distanceToBox(shape.tail, hit.box) + reach / 2
    )
      destination = shape.tip;
  }
  return {
    marked: [...marked],
    destination,
    crossedOut: marked.size > 0 && shapes.some(({ isCross }) => isCross),
  };
}
