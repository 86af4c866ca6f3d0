import { clipDefaults, musicDefaults, speechDefaults } from '../timeline/options';
import type { Clip, Music, SpeechItem } from '../timeline/timeline.schema';

/** Gains at rising output times, joined by straight lines. The first and last hold outside them. */
export type GainCurve = [timeMs: number, gain: number][];

/** When a speech item is heard, in output time. */
export interface Span {
  startMs: number;
  endMs: number;
}

/** Music sinks by 12 dB just before speech begins, and comes back more slowly after it. */
export const lowering = { gain: 0.25, downMs: 250, upMs: 600 };

export const clipGain = ({ muted = clipDefaults.muted, volume = clipDefaults.volume }: Clip): number =>
  muted ? 0 : volume;

export const speechGain = ({ volume = speechDefaults.volume }: SpeechItem): number => volume;

function gainOn(curve: GainCurve, timeMs: number): number {
  const next = curve.findIndex(([at]) => at > timeMs);
  const after = curve[next];
  if (!after) return curve.at(-1)?.[1] ?? 1;
  const before = curve[next - 1];
  if (!before) return after[1];
  return before[1] + ((after[1] - before[1]) * (timeMs - before[0])) / (after[0] - before[0]);
}

/** The product of the curves at an output time. */
export const gainAt = (curves: GainCurve[], timeMs: number): number =>
  curves.reduce((gain, curve) => gain * gainOn(curve, timeMs), 1);

/** Very short loops are padded with silence to this length. */
const shortestLoopMs = 250;

/** How long the music plays from its start point, before it ends or goes back there. */
export const musicPassMs = (music: Music, trackMs: number): number =>
  Math.max(shortestLoopMs, trackMs - (music.fromMs ?? musicDefaults.fromMs));

/** The output time at which the music stops. */
export const musicEndMs = (music: Music, trackMs: number, videoMs: number): number =>
  (music.loop ?? musicDefaults.loop) ? videoMs : Math.min(videoMs, musicPassMs(music, trackMs));

/** Where in the track the music is at an output time; `undefined` once it has ended. */
export function musicPositionMs(music: Music, trackMs: number, timeMs: number): number | undefined {
  if (timeMs >= musicEndMs(music, trackMs, Infinity)) return undefined;
  return (music.fromMs ?? musicDefaults.fromMs) + (timeMs % musicPassMs(music, trackMs));
}

function fadeCurve(music: Music, endMs: number): GainCurve {
  const { volume, fadeInMs = musicDefaults.fadeInMs, fadeOutMs = musicDefaults.fadeOutMs } = music;
  // Fades that would overlap share the time that there is.
  const scale = Math.min(1, endMs / (fadeInMs + fadeOutMs));
  const curve: GainCurve = [
    [fadeInMs * scale, volume],
    [Math.max(fadeInMs * scale, endMs - fadeOutMs * scale), volume],
  ];
  if (fadeInMs > 0) curve.unshift([0, 0]);
  if (fadeOutMs > 0) curve.push([endMs, 0]);
  return curve;
}

function loweringCurve(speech: Span[]): GainCurve {
  const passages: Span[] = [];
  for (const { startMs, endMs } of [...speech].sort((a, b) => a.startMs - b.startMs)) {
    const last = passages.at(-1);
    // Music that rose in every short pause would pump.
    if (last && startMs - lowering.downMs <= last.endMs + lowering.upMs)
      last.endMs = Math.max(last.endMs, endMs);
    else passages.push({ startMs, endMs });
  }
  return passages.flatMap(({ startMs, endMs }): GainCurve => [
    [startMs - lowering.downMs, 1],
    [startMs, lowering.gain],
    [endMs, lowering.gain],
    [endMs + lowering.upMs, 1],
  ]);
}

/** The music's volume, fades and lowering under audible speech. Read it with `gainAt`. */
export function musicCurves(music: Music, trackMs: number, videoMs: number, speech: Span[]): GainCurve[] {
  const fades = fadeCurve(music, musicEndMs(music, trackMs, videoMs));
  return (music.lowerUnderSpeech ?? musicDefaults.lowerUnderSpeech)
    ? [fades, loweringCurve(speech)]
    : [fades];
}
