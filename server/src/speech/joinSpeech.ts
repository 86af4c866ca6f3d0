import { Readable } from 'node:stream';
import { ceiling } from '@core/sound/limiter';
import { sampleRate, samplesPerMs } from '@core/sound/planSoundtrack';
import { guardedInput, runFfmpeg } from '../media/ffmpeg';
import { SpeechRefusal } from './engines/engine';

const rawSound = ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1'];
const bytesPerValue = 4;

/** Quieter than this, -48 dBFS, counts as silence. */
const audible = 0.004;
const kept = { beforeMs: 20, afterMs: 60 };
const pause = Buffer.alloc(300 * samplesPerMs * bytesPerValue);
/** -18 dBFS. ffmpeg's `loudnorm` is not used, since it misjudges anything shorter than three seconds. */
const spokenLevel = 0.125;

async function withoutSilence(path: string, signal: AbortSignal): Promise<Float32Array> {
  const bytes = await runFfmpeg([...guardedInput(path), ...rawSound, 'pipe:1'], { signal, urgent: true });
  const sound = new Float32Array(new Uint8Array(bytes).buffer);
  const isAudible = (value: number) => Math.abs(value) > audible;
  const first = sound.findIndex(isAudible);
  if (first < 0) return new Float32Array();
  const start = Math.max(0, first - kept.beforeMs * samplesPerMs);
  return sound.slice(start, sound.findLastIndex(isAudible) + kept.afterMs * samplesPerMs);
}

function gainToLevel(phrases: Float32Array[]): number {
  let [energy, count, peak] = [0, 0, 0];
  for (const phrase of phrases)
    for (const value of phrase) {
      const level = Math.abs(value);
      if (level <= audible) continue;
      energy += level * level;
      peak = Math.max(peak, level);
      count++;
    }
  return Math.min(spokenLevel / Math.sqrt(energy / count), ceiling / 32768 / peak);
}

/** Joins an engine's files into one WAV that starts on its first sound, about as loud in every voice. */
export async function joinSpeech(parts: string[], output: string, signal: AbortSignal): Promise<void> {
  const phrases: Float32Array[] = [];
  for (const part of parts) phrases.push(await withoutSilence(part, signal));
  const heard = phrases.filter(({ length }) => length > 0);
  if (heard.length === 0) throw new SpeechRefusal('speech:nothing_to_say');
  const input = Readable.from(heard.flatMap((phrase) => [pause, Buffer.from(phrase.buffer)]).slice(1));
  const level = `volume=${gainToLevel(heard)}`;
  await runFfmpeg([...rawSound, '-i', 'pipe:0', '-af', level, '-bitexact', output], {
    input,
    signal,
    urgent: true,
  });
}
