import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import pg from 'pg';
import { createLogger } from '../core/logger';
import { loadSecrets, secretFile } from '../core/secrets';
import { SetupError, type Settings } from '../core/settings';
import { postgresFolder } from '../data/embedded/postgresPrograms';
import { openStore, type OnStop } from '../data/openStore';
import { DiskStorage } from '../data/storage/diskStorage';
import { isCacheKey, topFolders, type Storage } from '../data/storage/storage';

const partsOf = (folder: string) => ({
  dump: join(folder, 'database.sql'),
  secret: join(folder, 'secret.key'),
  media: new DiskStorage(join(folder, 'media'), folder),
  /** Written last, so that its presence means a whole backup. */
  manifest: join(folder, 'backup.json'),
});

async function runPostgresProgram(name: string, databaseUrl: string, args: string[]): Promise<void> {
  // Other users of the machine can read a command line.
  const [, password] = /^[^@/]+\/\/[^:@/]*:([^@]*)@/.exec(databaseUrl) ?? [];
  const address = password === undefined ? databaseUrl : databaseUrl.replace(`:${password}@`, '@');
  const env = password === undefined ? {} : { PGPASSWORD: decodeURIComponent(password) };
  const { failed, stderr, code } = await execa(join(postgresFolder(), name), ['--dbname', address, ...args], {
    env,
    reject: false,
    stdout: 'ignore',
  });
  if (failed) throw new SetupError(`${name} failed:\n${stderr || code}`);
}

async function copyMedia(from: Storage, to: Storage): Promise<number> {
  let count = 0;
  for (const folder of topFolders)
    for await (const key of from.list(folder)) {
      if (isCacheKey(key)) continue;
      try {
        await to.put(key, await from.read(key));
        count++;
      } catch (error) {
        // A running server may delete a file between the listing and the copy.
        if (await from.size(key)) throw error;
      }
    }
  return count;
}

/** Works while the server runs. Media is copied after the database, so every file that the dump names is there. */
export async function backUp(settings: Settings, folder: string, onStop: OnStop): Promise<string> {
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'postgres')))
    throw new SetupError(`There is no data in ${settings.DATA_DIR}. Set DATA_DIR as for the server.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty. Name a new folder.`);
  const { databaseUrl, storage } = await openStore(settings, createLogger(settings), onStop, {
    besideServer: true,
  });
  const parts = partsOf(folder);
  await runPostgresProgram('pg_dump', databaseUrl, ['--no-owner', '--no-privileges', '--file', parts.dump]);
  await writeFile(parts.secret, (await loadSecrets(settings)).key, { mode: 0o600, flush: true });
  const files = await copyMedia(storage, parts.media);
  await writeFile(parts.manifest, `${JSON.stringify({ madeAt: new Date(), files })}\n`, { flush: true });
  return `Backed up the database, the secret and ${files} media files to ${folder}`;
}

/** Fills an empty store, of any kind. The database comes last and in one transaction, so a failed restore can be run again. */
export async function restore(settings: Settings, folder: string, onStop: OnStop): Promise<string> {
  const parts = partsOf(folder);
  if (!existsSync(parts.manifest)) throw new SetupError(`${folder} is not a finished backup.`);
  const secret = (await readFile(parts.secret, 'utf8')).trim();
  if (settings.SECRET_KEY && settings.SECRET_KEY !== secret)
    throw new SetupError(
      `Set SECRET_KEY to the content of ${parts.secret}; the backup's links depend on it.`,
    );

  const { databaseUrl, storage } = await openStore(settings, createLogger(settings), onStop);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client
    .query(`select from pg_tables where schemaname = 'public'`)
    .finally(() => client.end());
  if (rowCount)
    throw new SetupError('This database is in use. Restore into a new DATA_DIR or an empty database.');

  const files = await copyMedia(parts.media, storage);
  const expected = (JSON.parse(await readFile(parts.manifest, 'utf8')) as { files: number }).files;
  if (files < expected)
    throw new SetupError(`${folder} has ${files} of its ${expected} media files. Copy it again.`);
  if (!settings.SECRET_KEY) await writeFile(secretFile(settings), secret, { mode: 0o600, flush: true });
  await runPostgresProgram('psql', databaseUrl, [
    '--no-psqlrc',
    '--single-transaction',
    '--set',
    'ON_ERROR_STOP=1',
    '--file',
    parts.dump,
  ]);
  return `Restored the database and ${files} media files from ${folder}`;
}
