import type { Size } from '../timeline/canvas';

export const drawingTools = ['pen', 'arrow', 'box'] as const;
export type DrawingTool = (typeof drawingTools)[number];
export type Point = [x: number, y: number];

const arrowHead = { longestPx: 70, shareOfShaft: 0.4, angle: Math.PI / 7 };
/** On the reference canvas, a pen line that is this close to straight looks straight. */
const penTolerancePx = 1;

/** Clamped to 0-1. Four decimals are finer than a pixel of any canvas. */
export const toCoordinate = (value: number): number =>
  Math.round(Math.min(1, Math.max(0, value)) * 10_000) / 10_000;

export const pointCount = (strokes: { points: Point[] }[]): number =>
  strokes.reduce((count, { points }) => count + points.length, 0);

function arrowPoints(tail: Point, tip: Point): Point[] {
  const [dx, dy] = [tail[0] - tip[0], tail[1] - tip[1]];
  const length = Math.min(arrowHead.longestPx, Math.hypot(dx, dy) * arrowHead.shareOfShaft);
  const barb = (turn: number): Point => {
    const angle = Math.atan2(dy, dx) + turn;
    return [tip[0] + length * Math.cos(angle), tip[1] + length * Math.sin(angle)];
  };
  return [tail, tip, barb(arrowHead.angle), tip, barb(-arrowHead.angle)];
}

function distanceToSegment([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): number {
  const [dx, dy] = [bx - ax, by - ay];
  const along = Math.min(1, Math.max(0, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x - ax - along * dx, y - ay - along * dy);
}

/** Ramer-Douglas-Peucker: drops the points that do not change how the line looks. */
function simplified(points: Point[]): Point[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 3) return points;
  const distances = points.map((point) => distanceToSegment(point, first, last));
  const farthest = Math.max(...distances);
  if (farthest <= penTolerancePx) return [first, last];
  const corner = distances.indexOf(farthest);
  return [...simplified(points.slice(0, corner + 1)), ...simplified(points.slice(corner)).slice(1)];
}

/** The stored points for a finger's path. Shapes are made in pixels, so they are not skewed by the ratio. */
export function strokePoints(tool: DrawingTool, path: Point[], { width, height }: Size): Point[] {
  const pixels = path.map(([x, y]): Point => [toCoordinate(x) * width, toCoordinate(y) * height]);
  const [from, to] = [pixels[0], pixels.at(-1)];
  if (!from || !to) return [];
  const shapes: Record<DrawingTool, () => Point[]> = {
    pen: () => simplified(pixels),
    arrow: () => arrowPoints(from, to),
    box: () => [from, [to[0], from[1]], to, [from[0], to[1]], from],
  };
  return shapes[tool]().map(([x, y]) => [toCoordinate(x / width), toCoordinate(y / height)]);
}

/** An SVG path in the canvas's pixels. With round caps, a single point is a dot. */
export function strokePath(points: Point[], { width, height }: Size): string {
  const places = points.map(([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
  return `M${places.join('L')}${places.length === 1 ? 'h0.1' : ''}`;
}
