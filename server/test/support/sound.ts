import { execa } from 'execa';
import { until } from './until';

/** The left channel at 48 kHz, from -1 to 1, of a file, an address or bytes. */
export async function soundOf(source) {
  const isBytes = source instanceof Uint8Array;
  const args = [
    '-v',
    'error',
    '-i',
    isBytes ? 'cache:pipe:0' : source,
    '-map',
    '0:a:0',
    '-af',
    'pan=mono|c0=c0',
    '-ar',
    '48000',
    '-f',
    'f32le',
    '-',
  ];
  const { stdout } = await execa('ffmpeg', args, {
    encoding: 'buffer',
    stripFinalNewline: false,
    maxBuffer: 2 ** 30,
    ...(isBytes && { input: source }),
  });
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Root mean square between two times. */
export function loudness(sound, fromMs = 0, toMs = sound.length / 48) {
  const stretch = sound.subarray(fromMs * 48, toMs * 48);
  return Math.sqrt(stretch.reduce((sum, value) => sum + value * value, 0) / stretch.length);
}

/** Asks for speech until it is made or has failed. */
export const spoken = (client, projectId, text, voice = 'default', headers = {}) =>
  until(
    async () => {
      const audio = await client.post(`/projects/${projectId}/speech`, { text, voice }, headers);
      return audio.status !== 'pending' && audio;
    },
    'the speech',
    { limitMs: 600_000 },
  );
