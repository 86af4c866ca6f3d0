/** The one time-to-frame rule: a time in milliseconds means the nearest frame. */

export const frameRates = [23.976, 24, 25, 29.97, 30, 48, 50, 59.94, 60] as const;
export type FrameRate = (typeof frameRates)[number];

/** 29.97 and its relatives are short names for rates over 1001. */
export const exactRate = (fps: FrameRate): { frames: number; seconds: number } =>
  Number.isInteger(fps) ? { frames: fps, seconds: 1 } : { frames: Math.round(fps) * 1000, seconds: 1001 };

export function frameAt(ms: number, fps: FrameRate): number {
  const { frames, seconds } = exactRate(fps);
  return Math.round((ms * frames) / (seconds * 1000));
}

/** When a frame begins, exactly. Takes fractions: players must seek to `frame + 0.5`. */
export function secondsOfFrame(frame: number, fps: FrameRate): number {
  const { frames, seconds } = exactRate(fps);
  return (frame * seconds) / frames;
}

export const msOfFrame = (frame: number, fps: FrameRate): number =>
  Math.round(secondsOfFrame(frame, fps) * 1000);

/** The frame that a player shows at its `currentTime`. */
export function frameShownAt(currentSeconds: number, fps: FrameRate): number {
  const { frames, seconds } = exactRate(fps);
  return Math.floor((currentSeconds * frames) / seconds + 0.001);
}
