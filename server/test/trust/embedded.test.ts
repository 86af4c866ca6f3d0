import { existsSync, mkdirSync, readFileSync, rmSync, utimesSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freePort, startServer, temporaryFolder } from '../support/server';
import { until } from '../support/until';

const parent = temporaryFolder('private');
// Below a folder that only this user can enter, and too long for a socket's path.
const dataDir = join(parent, 'データ folder '.repeat(8).trim());
const pidFile = join(dataDir, 'postgres/postmaster.pid');
let server;
let editor;

beforeAll(async () => {
  mkdirSync(dataDir);
  server = await startServer({ DATA_DIR: dataDir });
  server.expectsFaults = true;
  editor = await server.signIn();
});
afterAll(async () => {
  await server.stop();
  rmSync(parent, { recursive: true });
});

const isSignedIn = async () => (await editor.call('GET', '/account')).status === 200;

test('a second server on the same folder is refused, and the first carries on', async () => {
  await expect(startServer({ DATA_DIR: dataDir })).rejects.toThrow('Another server is using');
  expect(await isSignedIn()).toBe(true);
});

test('a killed database is started again', async () => {
  process.kill(parseInt(readFileSync(pidFile, 'utf8')), 'SIGKILL');
  await until(() => server.output.includes('the database stopped'));
  expect(await until(isSignedIn)).toBe(true);
});

test('a killed server leaves a database that the next one adopts, and Ctrl-C stops both', async () => {
  await server.halt('SIGKILL');
  await server.start();
  expect(await isSignedIn()).toBe(true);
  await server.halt('SIGINT');
  expect([server.process.exitCode, existsSync(pidFile)]).toEqual([0, false]);
});

test('a start removes what a killed process or a replaced container left, and not what another host is using', async () => {
  await server.halt();
  const scratch = join(dataDir, 'scratch');
  const folders = [join(hostname(), String(server.process.pid)), 'replaced/1', 'alive/1'].map((name) =>
    join(scratch, name),
  );
  for (const folder of folders) mkdirSync(folder, { recursive: true });
  const lastWeek = new Date(Date.now() - 7 * 86_400_000);
  utimesSync(join(scratch, 'replaced'), lastWeek, lastWeek);
  await server.start();
  expect(folders.map((folder) => existsSync(folder))).toEqual([false, false, true]);
});

test('a wrong set-up is named', async () => {
  await server.halt();
  const closed = `127.0.0.1:${await freePort()}`;
  const start = (env) => startServer({ DATA_DIR: dataDir, ...env });
  await expect(start({ PORT: 'abc' })).rejects.toThrow('PORT:');
  await expect(start({ SECRET_KEY: 'x'.repeat(40) })).rejects.toThrow('another secret');
  await expect(start({ DATABASE_URL: `postgresql://user@${closed}/db` })).rejects.toThrow(
    'DATABASE_URL cannot be reached',
  );
  const s3 = {
    S3_BUCKET: 'media',
    S3_ENDPOINT: `http://${closed}`,
    S3_ACCESS_KEY_ID: 'a',
    S3_SECRET_ACCESS_KEY: 'b',
  };
  await expect(
    start({ ...s3, SECRET_KEY: readFileSync(join(dataDir, 'secret.key'), 'utf8') }),
  ).rejects.toThrow('bucket media cannot be reached');
});
