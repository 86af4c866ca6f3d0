import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client } from '../support/client';
import { askForApproval, countFrames, finishedSuggestionRun } from '../support/loop';
import { aText, createProject, exportVersion, makeMedia, saveVersion, upload } from '../support/projects';
import { startServer } from '../support/server';
import { until } from '../support/until';

const kills = Number(process.env.KILLS ?? 5);
const seed = Number(process.env.FC_SEED ?? 1);
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Repeats a request, under one Idempotency-Key, until the server has answered it. The app does the same. */
class PatientClient extends Client {
  call(method, path, body, headers) {
    const key = { 'idempotency-key': randomUUID(), ...headers };
    return until(async () => {
      const answer = await super.call(method, path, body, key).catch(() => undefined);
      return answer?.status < 500 && answer;
    }, `${method} ${path}`);
  }
}

let server, worker, editor, project, largeFile;
let versionCount = 1;
const acknowledged = { uploads: 0, decisions: 0, exports: 0 };
const tokens = [];

beforeAll(async () => {
  server = await startServer({ ROLE: 'api' });
  worker = await startServer({ ROLE: 'worker', DATA_DIR: server.dataDir, DATABASE_URL: server.databaseUrl });
  server.expectsFaults = worker.expectsFaults = true;
  const { token, user } = await server.signIn();
  editor = new PatientClient(server.url, token, user);
  ({ project } = await createProject(editor, { seconds: 4, size: '320x320', fps: 24 }));
  largeFile = await makeMedia('mp4', [
    '-f',
    'lavfi',
    '-i',
    'testsrc2=s=320x240:d=2,noise=alls=60:allf=t',
    '-preset',
    'ultrafast',
    '-qp',
    '8',
  ]);
});
afterAll(async () => {
  await worker.halt();
  await server.stop();
});

const newest = async () =>
  editor.get(`/versions/${(await editor.get(`/projects/${project.id}`)).currentVersionId}`);

async function saveAnother(changes) {
  const saved = await saveVersion(editor, await newest(), changes);
  expect(saved.number).toBe(++versionCount);
  return saved;
}

/** The picture of a version's stream, as a player that repeats failed requests would get it. */
async function play({ streamUrl }) {
  const list = new URL('540p/list.m3u8', streamUrl);
  const names = String(await editor.get(list)).match(/[\w.]+\.(mp4|m4s)[^"\n]*/g);
  return Buffer.concat(await Promise.all(names.map((name) => editor.get(new URL(name, list)))));
}

/** Each prepares, and returns the step to interrupt, which ends with its own checks. */
const operations = {
  upload: async () => ({
    async run() {
      const asset = await upload(editor, largeFile, { projectId: project.id });
      expect(asset.status).toBe('ready');
      acknowledged.uploads++;
      expect(sha256(readFileSync(join(server.dataDir, 'media', asset.storageKey)))).toBe(
        sha256(readFileSync(largeFile)),
      );
    },
  }),
  save: async () => ({
    async run() {
      for (let count = 0; count < 3; count++)
        await saveAnother({ texts: [aText({ content: `Take ${versionCount}` })] });
    },
  }),
  async apply() {
    const { timeline } = await newest();
    const clips = timeline.clips.map((clip) => ({ ...clip, color: undefined }));
    const version = await saveAnother({ clips, color: {} });
    await editor.post(`/versions/${version.id}/comments`, { timeMs: 3000, text: 'brighter here' });
    for (const { id } of (await finishedSuggestionRun(editor, project.id)).suggestions)
      await editor.post(`/suggestions/${id}/approve`);
    return {
      async run() {
        const applied = await editor.post(`/projects/${project.id}/suggestions/apply`);
        expect(applied).toMatchObject({ number: ++versionCount, source: 'ai_apply' });
        const { items } = await editor.get(`/versions/${version.id}/comments`);
        expect(items).toMatchObject([{ resolvedInNumber: applied.number }]);
      },
    };
  },
  async decision() {
    const version = await saveAnother({});
    const approver = await askForApproval(editor, version);
    tokens.push(approver.token, approver.path.split('/').at(-1));
    return {
      async run() {
        await approver.post(`${approver.path}/decisions`, { versionId: version.id, decision: 'approve' });
        expect((await editor.get(`/versions/${version.id}/approval`)).status).toBe('approved');
        acknowledged.decisions++;
      },
    };
  },
  async export() {
    const version = await saveAnother({ color: { contrast: versionCount / 1000 } });
    return {
      async run() {
        const [{ job, bytes }, streamed] = await Promise.all([exportVersion(editor, version), play(version)]);
        acknowledged.exports++;
        expect(await countFrames(streamed)).toBe(96);
        expect([await countFrames(bytes), sha256(bytes)]).toEqual([96, job.sha256]);
      },
    };
  },
};

async function restart(victim) {
  await victim.halt('SIGKILL');
  await victim.start();
}

const victims = {
  server: () => restart(server),
  worker: () => restart(worker),
  async postgres() {
    const from = server.output.length;
    process.kill(parseInt(readFileSync(join(server.dataDir, 'postgres/postmaster.pid'), 'utf8')), 'SIGKILL');
    await until(() => server.output.includes('the database stopped', from));
    await editor.get('/account');
  },
  async ffmpeg() {
    const killOne = async () => {
      const { stdout } = await execa(
        'pgrep',
        ['-P', `${worker.process.pid},${server.process.pid}`, 'ffmpeg'],
        { reject: false },
      );
      return stdout && !(await execa('kill', ['-KILL', stdout.split('\n')[0]], { reject: false })).failed;
    };
    // Saving starts rendering ahead, in case none is running.
    if (!(await killOne()))
      await Promise.all([until(killOne, 'ffmpeg', { everyMs: 10 }), createProject(editor, { seconds: 4 })]);
  },
};

// Five operations against four victims give every pair within twenty kills.
const plan = fc.sample(fc.nat(1000), { seed, numRuns: kills, unbiased: true }).map((share, index) => ({
  operation: Object.keys(operations)[(index + seed) % 5],
  victim: Object.keys(victims)[(index + seed) % 4],
  share: share / 1000,
}));

// Kills are spread over the time that a step takes on this machine.
const usualMs = {};
async function timeUndisturbed(operation) {
  const { run } = await operations[operation]();
  const start = performance.now();
  await run();
  return performance.now() - start;
}

test.for(plan)(
  '$operation survives a kill of $victim at $share of the way',
  { timeout: 400_000 },
  async ({ operation, victim, share }, { annotate }) => {
    usualMs[operation] ??= await timeUndisturbed(operation);
    const { run } = await operations[operation]();
    let isRunning = true;
    await Promise.all([
      run().finally(() => (isRunning = false)),
      sleep(usualMs[operation] * share).then(() =>
        Promise.all([annotate(`${victim}: ${isRunning ? 'during' : 'after'} the step`), victims[victim]()]),
      ),
    ]);
  },
);

test(
  'afterwards every job has finished, and every acknowledged version is there once',
  { timeout: 900_000 },
  async () => {
    // A killed job is not due, and so not pending, while it waits for its retry.
    const unfinished = () => server.sql(`select 1 from pgboss.job where state in ('retry', 'active')`);
    await until(
      async () => (await server.idle(800_000)) && (await unfinished()).length === 0,
      'the retries',
      { limitMs: 800_000 },
    );
    const numbers = await server.sql('select number from versions where project_id = $1 order by number', [
      project.id,
    ]);
    expect(numbers.map(({ number }) => number)).toEqual(
      Array.from({ length: versionCount }, (_, index) => index + 1),
    );
    expect(await server.sql(`select name from pgboss.job where state = 'failed'`)).toEqual([]);
    expect(await countFrames((await newest()).streamUrl)).toBe(96);
  },
);

test('every acknowledged upload, decision and export is there once, and all footage has its proxy', async () => {
  const [counts] = await server.sql(
    `select (select count(*) from assets where project_id = $1 and kind = 'video')::int - 1 as uploads,
            (select count(*) from approval_history where kind = 'approved')::int as decisions,
            (select count(*) from assets where kind = 'render')::int as exports`,
    [project.id],
  );
  expect(counts).toEqual(acknowledged);
  expect(await server.sql(`select id from assets where kind = 'video' and proxy_status <> 'ready'`)).toEqual(
    [],
  );
});

test('no temporary file is left, and the logs of all those failures hold no token', async () => {
  const entries = () => readdirSync(join(server.dataDir, 'scratch'), { recursive: true });
  // The host's folder, and an empty one for each of the two processes.
  await until(() => entries().length === 3, 'empty scratch folders').catch(() =>
    expect(entries()).toHaveLength(3),
  );
  for (const token of [editor.token, ...tokens]) expect(server.output + worker.output).not.toContain(token);
});
