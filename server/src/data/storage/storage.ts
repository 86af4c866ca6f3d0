import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Media, on disk or in S3. A write is atomic, so a reader sees all of a file or nothing.
 * Every key starts with `assetFolder` or `projectFolder`, which is how deletion finds it.
 */
export interface Storage {
  put(key: string, content: Uint8Array | Readable, options?: WriteOptions): Promise<void>;
  /** Takes the file away. Make it in `scratchDir`, so that on disk this is a rename. */
  moveIn(key: string, localFile: string, options?: WriteOptions): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** `undefined` when nothing is stored there. */
  size(key: string): Promise<number | undefined>;
  /** A path for programs such as ffmpeg, to be opened soon. The content of that key must never change. */
  localPath(key: string): Promise<string>;
  list(folder: string): AsyncIterable<string>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Drops what killed processes had written of files that they began before then. */
  removeUnfinished?(before: Date): Promise<void>;
}

export interface WriteOptions {
  /** Skips the wait for the disk. After a power cut the file may be short, so its reader must check the size. */
  volatile?: boolean;
}

export const assetFolder = (assetId: string): string => `assets/${assetId}`;
export const projectFolder = (projectId: string): string => `projects/${projectId}`;

/** What can be made again, and so is left out of backups. */
export const cacheFolder = (projectId: string): string => `${projectFolder(projectId)}/cache`;

export const isCacheKey = (key: string): boolean =>
  key.startsWith(`${cacheFolder(key.split('/')[1] ?? '')}/`);

export const topFolders = ['assets', 'projects'];
