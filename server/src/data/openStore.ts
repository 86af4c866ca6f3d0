import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import type { Logger } from '../core/logger';
import { SetupError, type Settings } from '../core/settings';
import { EmbeddedCluster } from './embedded/embeddedCluster';
import { makeScratchDir } from './scratch';
import { DiskStorage } from './storage/diskStorage';
import type { Storage } from './storage/storage';

/** Registers a step of stopping; the last one registered runs first. */
export type OnStop = (step: () => Promise<unknown>) => void;

async function openDatabase(
  settings: Settings,
  log: Logger,
  onStop: OnStop,
  besideServer: boolean,
): Promise<string> {
  if (settings.DATABASE_URL) {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 10_000,
    });
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(`The database at DATABASE_URL cannot be reached: ${error.message || error.code}`);
    });
    await client.end();
    return settings.DATABASE_URL;
  }
  const cluster = new EmbeddedCluster(settings.DATA_DIR, log);
  if (besideServer && (await cluster.answers())) return cluster.url;
  await cluster.runExclusively();
  onStop(() => cluster.stop());
  return cluster.url;
}

async function openStorage(settings: Settings, scratchDir: string): Promise<Storage> {
  if (!settings.S3_BUCKET) return new DiskStorage(join(settings.DATA_DIR, 'media'), scratchDir);
  // The SDK is large, so only those who use it load it.
  const { S3Storage } = await import('./storage/s3Storage');
  const storage = new S3Storage(settings.S3_BUCKET, settings, scratchDir);
  await storage.check().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`The bucket ${settings.S3_BUCKET} cannot be reached: ${error.code ?? error.name}`);
  });
  return storage;
}

/** Opens the database and the media that the settings name. `besideServer` shares a running server's database. */
export async function openStore(
  settings: Settings,
  log: Logger,
  onStop: OnStop,
  { besideServer = false } = {},
) {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SetupError(`DATA_DIR cannot be used as a folder: ${error.message}`);
  });
  const databaseUrl = await openDatabase(settings, log, onStop, besideServer);
  const scratchDir = await makeScratchDir(settings.DATA_DIR);
  onStop(() => rm(scratchDir, { recursive: true, force: true, maxRetries: 3 }));
  return { databaseUrl, scratchDir, storage: await openStorage(settings, scratchDir) };
}
