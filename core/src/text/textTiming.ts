import { frameAt, type FrameRate } from '../timeline/frames';
import { textDefaults } from '../timeline/options';
import type { TextItem } from '../timeline/timeline.schema';

type Timed = Pick<TextItem, 'startMs' | 'endMs' | 'fadeMs'>;

/** The end is excluded. Fades shrink to fit, so that a short title still reaches full strength. */
export function textFrames(text: Timed, fps: FrameRate) {
  const startFrame = frameAt(text.startMs, fps);
  const endFrame = Math.max(startFrame, frameAt(text.endMs, fps));
  const fadeFrames = Math.min(
    frameAt(text.fadeMs ?? textDefaults.fadeMs, fps),
    Math.floor((endFrame - startFrame) / 2),
  );
  return { startFrame, endFrame, fadeFrames };
}

/** From 0 to 1, on the same ramps as ffmpeg's `fade` filter. */
export function textOpacity(text: Timed, frame: number, fps: FrameRate): number {
  const { startFrame, endFrame, fadeFrames } = textFrames(text, fps);
  if (frame < startFrame || frame >= endFrame) return 0;
  if (fadeFrames === 0) return 1;
  return Math.min(1, (frame - startFrame) / fadeFrames, (endFrame - frame) / fadeFrames);
}
