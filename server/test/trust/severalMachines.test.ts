import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { S3Storage } from '../../src/data/storage/s3Storage';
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
      // Media addresses name the process that made them.
      const { pathname, search } = new URL(path, this.url);
      return super.call(method, `${apis[turn++ % 2].url}${pathname}${search}`, ...rest);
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

  test('an upload and an export that were accepted before the storage went away finish once it is back', async () => {
    const { version } = await createProject(editor);
    await apis[0].idle();
    await Promise.all(workers.map((worker) => worker.halt()));
    const uploading = upload(editor, await makeVideo());
    const finishing = `name = 'finish-upload' and state < 'completed'`;
    const hasJob = async (which) => (await apis[0].sql(`select from pgboss.job where ${which}`)).length > 0;
    await until(() => hasJob(finishing));
    // As after a long outage: past the tries that an error of the job's own would get.
    await apis[0].sql(`update pgboss.job set retry_count = 9, start_after = 'infinity' where ${finishing}`);
    await workers[1].start();

    relay.cut();
    const hurry = () =>
      apis[0].sql(
        `update pgboss.job set start_after = now(), keep_until = now() + '1 day' where ${finishing}`,
      );
    await hurry();
    await until(() => hasJob(`${finishing} and state = 'retry'`));
    const exporting = exportVersion(editor, version);
    await until(async () => (await apis[0].sql('select from export_jobs where failures > 0')).length > 0);
    await relay.mend();
    await hurry();
    expect((await uploading).status).toBe('ready');
    expect(await countFrames((await exporting).bytes)).toBe(48);
  });

  test('the parts of a file that a killed process never finished are removed from the bucket', async () => {
    const storage = new S3Storage('media', { ...s3.env, S3_REGION: 'us-east-1' }, '');
    for (const Key of ['assets/ours', 'other/theirs']) {
      const { UploadId } = await s3.client.createMultipartUpload({ Bucket: 'media', Key });
      await s3.client.uploadPart({ Bucket: 'media', Key, UploadId, PartNumber: 1, Body: 'x' });
    }
    const unfinished = async () =>
      (await s3.client.listMultipartUploads({ Bucket: 'media' })).Uploads.map(({ Key }) => Key).sort();
    await storage.removeUnfinished(new Date(Date.now() - 3600_000));
    expect(await unfinished()).toEqual(['assets/ours', 'other/theirs']);
    await storage.removeUnfinished(new Date(Date.now() + 3600_000));
    expect(await unfinished()).toEqual(['other/theirs']);
  });
});
