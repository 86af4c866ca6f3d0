import { durationOf } from '../timeline/placement';
import type { Music, Timeline } from '../timeline/timeline.schema';

export const newMusicVolume = 0.5;

/** A start point leaves at least a second of the track to play. */
export const latestMusicStart = (trackMs: number): number =>
  Math.max(0, Math.floor(trackMs / 100) * 100 - 1000);

/** Another track keeps the mix but starts from its beginning. A first one sits under the video and fades out. */
export function setMusic(timeline: Timeline, assetId: string): Timeline {
  const fadeOutMs = Math.min(1000, Math.floor(durationOf(timeline) / 1000) * 100);
  const { fromMs, ...mix }: Partial<Music> = timeline.music ?? { fadeOutMs };
  return { ...timeline, music: { volume: newMusicVolume, ...mix, assetId } };
}

export const changeMusic = (timeline: Timeline, change: Partial<Music>): Timeline =>
  timeline.music ? { ...timeline, music: { ...timeline.music, ...change } } : timeline;
