import { textLook, type TextLook } from '../text/textLook';
import { textFrames } from '../text/textTiming';
import { placeClips } from '../timeline/placement';
import type { ColorAdjustment, Timeline } from '../timeline/timeline.schema';
import { combinedColor } from './colorMath';

/** Output frames, the end excluded. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** Unbroken footage in one color: a clip, or several that a plain split made of one. */
export interface Take extends FrameRange {
  assetId: string;
  sourceFrame: number;
  color: ColorAdjustment;
}

/** Frames count from the start of the shot. A fade can begin before the shot, or end after it. */
export interface ShotTitle extends FrameRange {
  look: TextLook;
  fadeInFrames: number;
  fadeOutFrames: number;
}

/** All that decides the pictures of a part of a take, and nothing about where in the output it stands. */
export interface Shot {
  assetId: string;
  sourceFrame: number;
  frameCount: number;
  color: ColorAdjustment;
  titles: ShotTitle[];
}

export function takesOf(timeline: Timeline): Take[] {
  const takes: Take[] = [];
  for (const { clip, sourceFrame, startFrame, endFrame } of placeClips(timeline)) {
    const color = combinedColor(timeline.color, clip.color);
    const last = takes.at(-1);
    const continues =
      last?.assetId === clip.assetId &&
      last.sourceFrame + last.endFrame - last.startFrame === sourceFrame &&
      JSON.stringify(last.color) === JSON.stringify(color);
    if (continues) last.endFrame = endFrame;
    else takes.push({ assetId: clip.assetId, sourceFrame, startFrame, endFrame, color });
  }
  return takes;
}

export function shotOf({ texts, canvas }: Timeline, take: Take, range: FrameRange): Shot {
  const frameCount = range.endFrame - range.startFrame;
  const titles = texts.flatMap((text) => {
    const { startFrame, endFrame, fadeFrames } = textFrames(text, canvas.fps);
    const [start, end] = [startFrame - range.startFrame, endFrame - range.startFrame];
    if (Math.max(start, 0) >= Math.min(end, frameCount)) return [];
    // What happens to a title outside the shot is left out, so that it cannot change the shot's key.
    const fadeInFrames = start + fadeFrames > 0 ? fadeFrames : 0;
    const fadeOutFrames = end - fadeFrames < frameCount - 1 ? fadeFrames : 0;
    return {
      look: textLook(text, canvas),
      startFrame: fadeInFrames ? start : Math.max(start, 0),
      endFrame: fadeOutFrames ? end : Math.min(end, frameCount),
      fadeInFrames,
      fadeOutFrames,
    };
  });
  const sourceFrame = take.sourceFrame + range.startFrame - take.startFrame;
  return { assetId: take.assetId, sourceFrame, frameCount, color: take.color, titles };
}
