import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { assetFolder } from '../data/storage/storage';
import type { Services } from '../services';

/** What is stored for an asset, by name. None of it changes once it is there. */
export type AssetFile =
  'original' | 'proxy.mp4' | 'proxy.m4a' | 'filmstrip.jpg' | 'speech.wav' | 'sound.pcm' | 'waveform';

export const assetKey = (assetId: string, file: AssetFile): string => `${assetFolder(assetId)}/${file}`;
export const chunkFolder = (assetId: string): string => `${assetFolder(assetId)}/chunks`;
export const chunkKey = (assetId: string, n: number): string => `${chunkFolder(assetId)}/${n}`;

/** Lends `work` an empty folder, whose files can be moved into the storage. */
export async function inScratchFolder<Result>(
  { scratchDir }: Services,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = join(scratchDir, randomUUID());
  await mkdir(folder);
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}
