import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';
import { sha256 } from '../../core/secrets';
import type { Settings } from '../../core/settings';

const publisher = 'https://huggingface.co/onnx-community/Kokoro-82M-v1.0-ONNX/resolve/main';
/** Full precision: on a processor, the quantized file is three times slower. */
const weights = 'onnx/model.onnx';
const files = ['config.json', 'tokenizer.json', 'tokenizer_config.json', weights];

const stalledMs = 120_000;

/** `SPEECH_MODEL` is unset, the address of a mirror, or a folder that already holds the files. */
function placeOf({ SPEECH_MODEL: source = publisher, MODEL_DIR }: Settings) {
  if (!/^https?:/.test(source)) return { folder: resolve(source) };
  const name = source === publisher ? 'Kokoro-82M-v1.0-ONNX' : `speech-${sha256(source).slice(0, 12)}`;
  return { folder: join(MODEL_DIR, name), address: source.replace(/\/$/, '') };
}

/** Other servers may be downloading into the same folder, so only parts that stopped growing are removed. */
async function removeStalledParts(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) {
    const part = name.endsWith('.part') && (await stat(join(folder, name)).catch(() => undefined));
    if (part && Date.now() - part.mtimeMs > stalledMs) await rm(join(folder, name), { force: true });
  }
}

async function download(
  url: string,
  path: string,
  signal: AbortSignal,
  onShare: (share: number) => Promise<void>,
) {
  const { data, headers } = await axios.get<Readable>(url, {
    responseType: 'stream',
    signal,
    timeout: stalledMs,
  });
  const part = `${path}.${process.pid}.part`;
  async function* counted(pieces: AsyncIterable<Buffer>) {
    let received = 0;
    for await (const piece of pieces) {
      await onShare((received += piece.length) / Number(headers['content-length']) || 0);
      yield piece;
    }
  }
  try {
    await mkdir(dirname(path), { recursive: true });
    await pipeline(data, counted, createWriteStream(part, { flush: true }), { signal });
    await rename(part, path);
  } finally {
    await rm(part, { force: true });
  }
}

/** Downloads what is missing of the model, and gives its folder. A file under its own name is always whole. */
export async function fetchKokoro(
  settings: Settings,
  signal: AbortSignal,
  onProgress: (share: number) => Promise<void>,
): Promise<string> {
  const { folder, address } = placeOf(settings);
  for (const file of files.filter((name) => !existsSync(join(folder, name)))) {
    if (!address) throw new Error(`SPEECH_MODEL: ${join(folder, file)} is missing`);
    await download(`${address}/${file}`, join(folder, file), signal, (share) =>
      onProgress(file === weights ? share : 0),
    );
  }
  await removeStalledParts(folder);
  return folder;
}
