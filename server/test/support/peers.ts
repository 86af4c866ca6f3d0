import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { pino } from 'pino';
import { onPath } from '../../../scripts/programs.js';
import { EmbeddedCluster } from '../../src/data/embedded/embeddedCluster';
import { freePort, temporaryFolder } from './server';
import { until } from './until';

/** A PostgreSQL cluster that no server owns, as DATABASE_URL names one. */
export async function startPostgres() {
  const folder = temporaryFolder('postgres');
  const cluster = new EmbeddedCluster(folder, pino({ level: 'silent' }));
  await cluster.runExclusively();
  return { url: cluster.url, stop: () => cluster.stop().then(() => rmSync(folder, { recursive: true })) };
}

/** SeaweedFS's program. Tests that need S3 are skipped without it; CI installs it. */
export const weed = onPath('weed');

export async function startS3() {
  const folder = temporaryFolder('s3');
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  const identity = {
    name: 'test',
    credentials: [{ accessKey: 'test-key', secretKey: 'test-secret' }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const args = [
    ...['server', '-s3', `-dir=${folder}`, `-s3.config=${folder}/s3.json`, '-s3.port.iceberg=0'],
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-master.volumeSizeLimitMB=256', '-volume.max=50', '-volume.minFreeSpace=0'],
    ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
  ];
  const process = spawn(weed, args, { cwd: folder, stdio: 'ignore' });
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const s3 = new S3({
    endpoint,
    region: 'us-east-1',
    credentials,
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
  const succeeds = (call) => until(() => call().catch(() => false), 'SeaweedFS', { everyMs: 300 });
  await succeeds(() => s3.createBucket({ Bucket: 'media' }));
  await succeeds(() => s3.putObject({ Bucket: 'media', Key: 'ready', Body: 'x'.repeat(5000) }));
  return {
    env: {
      S3_BUCKET: 'media',
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
    client: s3,
    port: ports['s3.port'],
    keys: async () =>
      (await s3.listObjectsV2({ Bucket: 'media' })).Contents.map(({ Key }) => Key).filter(
        (key) => key !== 'ready',
      ),
    async stop() {
      process.kill('SIGKILL');
      await once(process, 'exit');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
