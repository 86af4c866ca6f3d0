import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ByteRange, Storage, WriteOptions } from './storage';

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export class DiskStorage implements Storage {
  constructor(
    private readonly root: string,
    private readonly scratchDir: string,
  ) {}

  pathOf(key: string): string {
    return join(this.root, key);
  }

  async put(key: string, content: Uint8Array | Readable, options?: WriteOptions): Promise<void> {
    const unfinished = join(this.scratchDir, randomUUID());
    try {
      await writeFile(unfinished, content);
      await this.moveIn(key, unfinished, options);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
  }

  async moveIn(key: string, localFile: string, { volatile }: WriteOptions = {}): Promise<void> {
    const path = this.pathOf(key);
    if (!volatile) await flush(localFile);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await rename(localFile, path);
    if (!volatile) await flush(dirname(path));
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    return (await open(this.pathOf(key))).createReadStream({ ...range, highWaterMark: 256 * 1024 });
  }

  async size(key: string): Promise<number | undefined> {
    return (await stat(this.pathOf(key)).catch(unlessMissing))?.size;
  }

  async localPath(key: string): Promise<string> {
    return this.pathOf(key);
  }

  async *list(folder: string): AsyncIterable<string> {
    for (const name of (await readdir(this.pathOf(folder)).catch(unlessMissing)) ?? []) {
      const key = `${folder}/${name}`;
      const entry = await stat(this.pathOf(key)).catch(unlessMissing);
      if (entry?.isDirectory()) yield* this.list(key);
      else if (entry) yield key;
    }
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  removeFolder(folder: string): Promise<void> {
    return rm(this.pathOf(folder), { recursive: true, force: true, maxRetries: 3 });
  }
}
