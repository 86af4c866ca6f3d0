import { textFrames } from '../text/textTiming';
import { frameAt, type FrameRate } from '../timeline/frames';
import type { Timeline } from '../timeline/timeline.schema';
import { shotOf, takesOf, type FrameRange, type Shot, type Take } from './shots';

const segmentMs = 2000;
const stretchMs = { least: 4000, most: 10_000 };

export interface Segment extends FrameRange {
  take: Take;
  shot: Shot;
  /** Neighbours with the same number are best made in one pass, which decodes their source once. */
  stretch: number;
}

/**
 * Source frames at which segments begin, up to `endFrame`, and whether the source has a keyframe there.
 * It depends on the source alone, so a cut never shifts the segments after it.
 */
function sourceGrid(keyframesUs: number[], fps: FrameRate, endFrame: number): Map<number, boolean> {
  const step = frameAt(segmentMs, fps);
  const grid = new Map([[0, true]]);
  let last = 0;
  for (const keyframeUs of keyframesUs) {
    const keyframe = frameAt(keyframeUs / 1000, fps);
    const span = keyframe - last;
    if (span < step * 0.8) continue;
    const cells = Math.round(span / step);
    for (let cell = 1; cell <= cells; cell++)
      grid.set(last + Math.round((span * cell) / cells), cell === cells);
    last = keyframe;
    if (last >= endFrame) break;
  }
  for (let frame = last + step; frame < endFrame; frame += step) grid.set(frame, false);
  return grid;
}

/**
 * A lone title edge divides its cell, so that changing the title leaves the rest of the cell alone.
 * Cells with several edges stay whole: every division costs a keyframe.
 */
function divideAtTitle(cell: FrameRange, titles: FrameRange[], leastSpared: number): FrameRange[] {
  const inside = (frame: number) => frame > cell.startFrame && frame < cell.endFrame;
  const [edge, another] = titles.flatMap(({ startFrame, endFrame }) => [
    ...(inside(startFrame) ? [{ frame: startFrame, spared: startFrame - cell.startFrame }] : []),
    ...(inside(endFrame) ? [{ frame: endFrame, spared: cell.endFrame - endFrame }] : []),
  ]);
  if (!edge || another || edge.spared < leastSpared) return [cell];
  return [
    { ...cell, endFrame: edge.frame },
    { ...cell, startFrame: edge.frame },
  ];
}

/** Divides a timeline into parts that can be encoded, cached and played each on its own. */
export function planSegments(timeline: Timeline, keyframesUsOf: (assetId: string) => number[]): Segment[] {
  const { fps } = timeline.canvas;
  const titles = timeline.texts.map((text) => textFrames(text, fps));
  const segments: Segment[] = [];
  let stretch = -1;

  for (const take of takesOf(timeline)) {
    const toOutput = take.startFrame - take.sourceFrame;
    const grid = sourceGrid(keyframesUsOf(take.assetId), fps, take.endFrame - toOutput);
    const inner = [...grid.keys()]
      .map((frame) => frame + toOutput)
      .filter((frame) => frame > take.startFrame && frame < take.endFrame);
    let stretchStart = -Infinity;

    for (const [index, startFrame] of [take.startFrame, ...inner].entries()) {
      const enough = grid.get(startFrame - toOutput) ? stretchMs.least : stretchMs.most;
      if (startFrame - stretchStart >= frameAt(enough, fps))
        [stretch, stretchStart] = [stretch + 1, startFrame];
      const cell = { startFrame, endFrame: inner[index] ?? take.endFrame };
      for (const range of divideAtTitle(cell, titles, frameAt(segmentMs / 4, fps)))
        segments.push({ ...range, take, shot: shotOf(timeline, take, range), stretch });
    }
  }
  return segments;
}
