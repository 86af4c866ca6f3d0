import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Client } from '../support/client';
import { countFrames, goRound } from '../support/loop';
import { startPostgres, startS3, weed } from '../support/peers';
import { createProject, exportVersion, makeVideo, saveVersion, upload } from '../support/projects';
import { startRelay } from '../support/relay';
import { startServer } from '../support/server';
import { until } from '../support/until';

describe.skipIf(!weed)('two API processes and two workers that share only PostgreSQL and S3', () => {
  let postgres, s3, relay, apis, workers, editor;
  let turn = 0;

  class AlternatingClient extends Client {
    call(method, path, ...rest) {
      return super.call(method, new URL(path, apis[turn++ % 2].url).href, ...rest);
    }
  }

  beforeAll(async () => {
    [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
    relay = await startRelay(s3.port);
    const env = {
      ...s3.env,
      S3_ENDPOINT: `http://127.0.0.1:${relay.port}`,
      DATABASE_URL: postgres.url,
      SECRET_KEY: randomUUID(),
      LOG_LEVEL: 'debug',
    };
    const all = await Promise.all(
      ['api', 'api', 'worker', 'worker'].map((ROLE) => startServer({ ...env, ROLE })),
    );
    [apis, workers] = [all.slice(0, 2), all.slice(2)];
    const { token, user } = await apis[0].signIn();
    editor = new AlternatingClient(apis[0].url, token, user);
  });

  afterAll(async () => {
    await Promise.all([...apis, ...workers].map((server) => server.stop()));
    relay.cut();
    await Promise.all([postgres.stop(), s3.stop()]);
  });

  const segmentsMadeBy = ({ output }) => output.split('encoded a segment').length - 1;

  test('the whole loop passes, events cross between them, and deleting leaves nothing', async () => {
    const sockets = await Promise.all(apis.map((api) => api.socket({ token: editor.token })));
    const { project, reviewer, exported, comment } = await goRound(editor);
    for (const socket of sockets)
      expect(await socket.next('comment.created')).toMatchObject({ itemId: comment.id });
    expect(await countFrames(exported.bytes)).toBe(48);
    expect(await countFrames((await reviewer.get(reviewer.path)).version.streamUrl)).toBe(48);

    await apis[0].idle();
    await editor.delete(`/projects/${project.id}`);
    await until(async () => (await s3.keys()).length === 0, 'an empty bucket');
  });

  test("one export's segments spread over the workers", async () => {
    const { version } = await createProject(editor, { seconds: 24 });
    const before = workers.map(segmentsMadeBy);
    const { bytes } = await exportVersion(editor, version);
    expect(await countFrames(bytes)).toBe(24 * 24);
    for (const [index, worker] of workers.entries())
      expect(segmentsMadeBy(worker)).toBeGreaterThan(before[index]);
    await editor.delete(`/projects/${version.projectId}`);
  });

  test('killing a worker in mid-export loses nothing', async () => {
    const { version } = await createProject(editor, { seconds: 24 });
    const edited = await saveVersion(editor, version, { color: { brightness: 0.1 } });
    const before = segmentsMadeBy(workers[0]);
    const exporting = exportVersion(editor, edited);
    await until(() => segmentsMadeBy(workers[0]) > before, 'the first segment');
    await workers[0].halt('SIGKILL');
    expect(await countFrames((await exporting).bytes)).toBe(24 * 24);
    await editor.delete(`/projects/${version.projectId}`);
  });

  test('unreachable storage gives a clear error, and uploads work again once it is back', async () => {
    for (const server of [...apis, ...workers]) server.expectsFaults = true;
    const file = await makeVideo();
    relay.cut();
    await expect(upload(editor, file)).rejects.toThrow(/503.*store_unreachable/);
    await relay.mend();
    expect((await upload(editor, file)).status).toBe('ready');
  });
});
