import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { temporaryFolder } from './server';
import { until } from './until';

/** The left channel at 48 kHz, from -1 to 1, of a file, an address or bytes. */
export async function soundOf(source) {
  if (source instanceof Uint8Array) {
    // ffmpeg must seek in an MP4, so a pipe would not do.
    const folder = temporaryFolder('sound');
    await writeFile(join(folder, 'file'), source);
    return soundOf(join(folder, 'file')).finally(() => rm(folder, { recursive: true }));
  }
  const output = ['-map', '0:a:0', '-af', 'pan=mono|c0=c0', '-ar', '48000', '-f', 'f32le', '-'];
  const { stdout } = await execa('ffmpeg', ['-v', 'error', '-i', source, ...output], {
    encoding: 'buffer',
    stripFinalNewline: false,
    maxBuffer: 2 ** 30,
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
