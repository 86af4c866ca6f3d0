import { readFileSync, rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client';
import { runCommand } from '../support/command';
import { countFrames, goRound } from '../support/loop';
import { startPostgres, startS3, weed } from '../support/peers';
import { exportVersion, saveVersion } from '../support/projects';
import { startServer, temporaryFolder } from '../support/server';

const folder = temporaryFolder('backup');
const backup = join(folder, 'backup');
let original, token, made;

beforeAll(async () => {
  original = await startServer();
  const editor = await original.signIn();
  token = editor.token;
  made = await goRound(editor);
  await runCommand({ DATA_DIR: original.dataDir }, 'backup', backup);
  await original.halt();
});
afterAll(async () => {
  await original.stop();
  rmSync(folder, { recursive: true });
});

/** Restores under these settings, and checks that sessions, links, decisions and media all came along. */
async function expectWholeRestore(env) {
  await runCommand(env, 'restore', backup);
  const server = await startServer(env);
  try {
    const editor = new Client(server.url, token);
    const reviewer = editor.as(made.reviewer.token);
    expect((await reviewer.get(`${made.reviewer.path}/comments`)).items).toMatchObject([
      { text: 'brighter here', resolved: true },
    ]);
    expect(await countFrames((await reviewer.get(made.reviewer.path)).version.streamUrl)).toBe(48);
    expect((await editor.get(`/versions/${made.applied.id}/approval`)).status).toBe('approved');
    expect(await editor.get((await editor.get(`/exports/${made.exported.job.id}`)).downloadUrl)).toEqual(
      made.exported.bytes,
    );
    const next = await saveVersion(editor, made.applied, { texts: [] });
    expect(await countFrames((await exportVersion(editor, next)).bytes)).toBe(48);
    return parseInt((await server.sql('show server_version'))[0].server_version);
  } finally {
    await server.stop();
  }
}

test('a backup of a running server restores into a new folder', () =>
  expectWholeRestore({ DATA_DIR: join(folder, 'new') }));

const { NEWER_POSTGRES } = process.env;
test.skipIf(!NEWER_POSTGRES)('it restores into a newer major version of PostgreSQL', async () => {
  const major = await expectWholeRestore({
    DATA_DIR: join(folder, 'newer'),
    PATH: `${process.env.PATH}${delimiter}${NEWER_POSTGRES}`,
  });
  expect(major).toBeGreaterThan(
    parseInt(readFileSync(join(original.dataDir, 'postgres/PG_VERSION'), 'utf8')),
  );
});

test.skipIf(!weed)('it restores into an external database and S3', async () => {
  const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
  onTestFinished(() => Promise.all([postgres.stop(), s3.stop()]));
  const SECRET_KEY = readFileSync(join(backup, 'secret.key'), 'utf8');
  await expectWholeRestore({
    ...s3.env,
    DATABASE_URL: postgres.url,
    SECRET_KEY,
    DATA_DIR: join(folder, 'scaled'),
  });
});

test('neither command overwrites anything', async () => {
  const env = { DATA_DIR: original.dataDir };
  await expect(runCommand(env, 'restore', backup)).rejects.toThrow('This database is in use');
  await expect(runCommand(env, 'backup', backup)).rejects.toThrow('is not empty');
  await expect(runCommand(env, 'restore', folder)).rejects.toThrow('not a finished backup');
});
