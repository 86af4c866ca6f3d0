import { secondsOfFrame, type FrameRate } from '../timeline/frames';
import { musicDefaults } from '../timeline/options';
import { durationOf, frameCountOf, placeClips } from '../timeline/placement';
import type { Music, SpeechItem, Timeline } from '../timeline/timeline.schema';
import {
  clipGain,
  musicCurves,
  musicEndMs,
  musicPassMs,
  speechGain,
  type GainCurve,
  type Span,
} from './gain';

export const sampleRate = 48_000;
export const samplesPerMs = sampleRate / 1000;

/** A stretch of one asset's sound. A sample is one instant of both channels; ends are excluded. */
export interface SoundPiece {
  assetId: string;
  sourceSample: number;
  startSample: number;
  endSample: number;
  gain: number;
  /** The gains at its two edges, reached within a few milliseconds: 0 at a real cut, so that it cannot click. */
  gainIn: number;
  gainOut: number;
}

/** Pieces, and the curves that shape them all. */
interface SoundLane {
  pieces: SoundPiece[];
  curves: GainCurve[];
}

/** Plain data that holds all that decides the mix and nothing else, so that its hash can name the result. */
export interface SoundtrackPlan {
  sampleCount: number;
  lanes: SoundLane[];
}

interface SoundSources {
  /** The length of an upload; `undefined` when it has no sound. */
  soundMs: (assetId: string) => number | undefined;
  /** The audio of a speech item; `undefined` leaves the item out. */
  speech: (item: SpeechItem) => { assetId: string; durationMs: number } | undefined;
}

export const sampleOfFrame = (frame: number, fps: FrameRate): number =>
  Math.round(secondsOfFrame(frame, fps) * sampleRate);

const cutEdges = { gainIn: 0, gainOut: 0 };

function clipPieces(timeline: Timeline, { soundMs }: SoundSources): SoundPiece[] {
  const { fps } = timeline.canvas;
  const pieces: SoundPiece[] = [];
  let continuesAtFrame = -1;
  for (const { clip, sourceFrame, startFrame, endFrame } of placeClips(timeline)) {
    const { assetId } = clip;
    const gain = clipGain(clip);
    if (gain === 0 || endFrame <= startFrame || soundMs(assetId) === undefined) continue;
    const [startSample, endSample] = [sampleOfFrame(startFrame, fps), sampleOfFrame(endFrame, fps)];
    const piece = {
      assetId,
      sourceSample: sampleOfFrame(sourceFrame, fps),
      startSample,
      endSample,
      gain,
      ...cutEdges,
    };
    const last = pieces.at(-1);
    const isSplit =
      last?.assetId === assetId && last.endSample === startSample && continuesAtFrame === sourceFrame;
    continuesAtFrame = sourceFrame + endFrame - startFrame;

    if (!isSplit) pieces.push(piece);
    else if (last.gain === gain) last.endSample = endSample;
    else {
      last.gainOut = (last.gain + gain) / 2;
      // At 29.97 fps a frame is no whole number of samples; rounding anew could skip or repeat one.
      const sourceSample = last.sourceSample + last.endSample - last.startSample;
      pieces.push({ ...piece, sourceSample, gainIn: last.gainOut });
    }
  }
  return pieces;
}

function musicPieces(music: Music, trackMs: number, videoMs: number, sampleCount: number): SoundPiece[] {
  const endMs = musicEndMs(music, trackMs, videoMs);
  const passMs = musicPassMs(music, trackMs);
  const end = endMs === videoMs ? sampleCount : endMs * samplesPerMs;
  return Array.from({ length: Math.ceil(endMs / passMs) }, (_, pass) => ({
    assetId: music.assetId,
    sourceSample: (music.fromMs ?? musicDefaults.fromMs) * samplesPerMs,
    startSample: pass * passMs * samplesPerMs,
    endSample: Math.min(end, (pass + 1) * passMs * samplesPerMs),
    gain: 1,
    ...cutEdges,
  }));
}

/** Decides every sample of a timeline's sound. A split that changes nothing audible gives the same plan. */
export function planSoundtrack(timeline: Timeline, sources: SoundSources): SoundtrackPlan {
  const sampleCount = sampleOfFrame(frameCountOf(timeline), timeline.canvas.fps);
  const videoMs = durationOf(timeline);
  const pieces = clipPieces(timeline, sources);

  const spoken: Span[] = [];
  for (const item of timeline.speech) {
    const audio = sources.speech(item);
    const [gain, startSample] = [speechGain(item), item.startMs * samplesPerMs];
    if (!audio || gain === 0 || startSample >= sampleCount) continue;
    const endMs = item.startMs + audio.durationMs;
    const endSample = Math.min(sampleCount, endMs * samplesPerMs);
    spoken.push({ startMs: item.startMs, endMs });
    pieces.push({ assetId: audio.assetId, sourceSample: 0, startSample, endSample, gain, ...cutEdges });
  }

  const lanes: SoundLane[] = [{ pieces, curves: [] }];
  const { music } = timeline;
  const trackMs = music && sources.soundMs(music.assetId);
  if (music && trackMs && music.volume > 0)
    lanes.push({
      pieces: musicPieces(music, trackMs, videoMs, sampleCount),
      curves: musicCurves(music, trackMs, videoMs, spoken),
    });
  return { sampleCount, lanes };
}
