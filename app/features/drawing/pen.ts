import type { Stroke } from '@core/review/annotation.schema';
import { strokePoints, type DrawingTool, type Point } from '@core/review/strokes';
import { referenceShortSide, type Size } from '@core/timeline/canvas';

export const penColors = { red: '#FF3B30', yellow: '#FFD60A', blue: '#0A84FF', white: '#FFFFFF' } as const;
export const penWidth = 12;

export interface Pen {
  tool: DrawingTool;
  color: string;
}

export interface DrawingSurfaceProps {
  pen: Pen;
  ratio: number;
  onStroke: (stroke: Stroke) => void;
}

export const drawingSize = (ratio: number): Size => ({
  width: referenceShortSide * Math.max(1, ratio),
  height: referenceShortSide * Math.max(1, 1 / ratio),
});

export const inkOf = (stroke: string, strokeWidth: number) =>
  ({ stroke, strokeWidth, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' }) as const;

export const strokeOf = ({ tool, color }: Pen, path: Point[], ratio: number): Stroke => ({
  tool,
  color,
  width: penWidth,
  points: strokePoints(tool, path, drawingSize(ratio)),
});
