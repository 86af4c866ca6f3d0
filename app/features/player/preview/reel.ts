import { gainAt, musicCurves, musicEndMs, musicPositionMs, speechGain } from '@core/sound/gain';
import type { FrameRate } from '@core/timeline/frames';
import { placeClips, type PlacedClip } from '@core/timeline/placement';
import type { Timeline } from '@core/timeline/timeline.schema';

/** A file that the device can play. `url` is missing while the server is still making it. */
export interface Playable {
  url?: string | null;
  durationMs?: number | null;
  /** A still, for as long as there is no `url`. */
  posterUrl?: string;
  /** The server could not make it, so no `url` will come. */
  unplayable?: boolean;
}

/** Footage that plays on without a jump. The clips on both sides of a plain split share one take. */
export interface Take extends Pick<PlacedClip, 'sourceFrame' | 'startFrame' | 'endFrame'> {
  url?: string;
}

/** Music, or a speech item. Times are output times. */
export interface Sound {
  id: string;
  url: string;
  startMs: number;
  endMs: number;
  positionMs(timeMs: number): number;
  gain(timeMs: number): number;
}

/** A timeline in the form that the preview plays it. */
export interface Reel {
  fps: FrameRate;
  clips: PlacedClip[];
  takes: Take[];
  sounds: Sound[];
}

export type Playables = Record<string, Playable | undefined>;
type Playing = Pick<Timeline, 'canvas' | 'clips' | 'music' | 'speech'>;

function takesOf(clips: PlacedClip[], media: Playables): Take[] {
  const takes: Take[] = [];
  for (const { clip, sourceFrame, startFrame, endFrame } of clips) {
    const url = media[clip.assetId]?.url ?? undefined;
    const last = takes.at(-1);
    if (last && last.url === url && last.sourceFrame + startFrame - last.startFrame === sourceFrame)
      last.endFrame = endFrame;
    else if (endFrame > startFrame) takes.push({ url, sourceFrame, startFrame, endFrame });
  }
  return takes;
}

function soundsOf({ music, speech }: Playing, videoMs: number, media: Playables, voices: Playables): Sound[] {
  const spoken = speech.flatMap((item): Sound[] => {
    const { url, durationMs } = voices[item.id] ?? {};
    if (!url || !durationMs || speechGain(item) === 0) return [];
    const { id, startMs } = item;
    const positionMs = (timeMs: number) => timeMs - startMs;
    return [
      {
        id: `speech ${id}`,
        url,
        startMs,
        endMs: startMs + durationMs,
        positionMs,
        gain: () => speechGain(item),
      },
    ];
  });
  spoken.sort((a, b) => a.startMs - b.startMs);

  const { url, durationMs: trackMs } = (music && media[music.assetId]) ?? {};
  if (!music || !url || !trackMs) return spoken;
  const curves = musicCurves(music, trackMs, videoMs, spoken);
  const track: Sound = {
    id: 'music',
    url,
    startMs: 0,
    endMs: musicEndMs(music, trackMs, videoMs),
    positionMs: (timeMs) => musicPositionMs(music, trackMs, timeMs) ?? trackMs,
    gain: (timeMs) => gainAt(curves, timeMs),
  };
  return [track, ...spoken];
}

/** `media` is by asset, and `voices` by speech item. `renderedUrl` holds all the footage, already cut. */
export function reelOf(timeline: Playing, media: Playables, voices: Playables, renderedUrl?: string): Reel {
  const clips = placeClips(timeline);
  const sounds = soundsOf(timeline, clips.at(-1)?.endMs ?? 0, media, voices);
  const whole = { url: renderedUrl, sourceFrame: 0, startFrame: 0, endFrame: clips.at(-1)?.endFrame ?? 0 };
  return { fps: timeline.canvas.fps, clips, takes: renderedUrl ? [whole] : takesOf(clips, media), sounds };
}
