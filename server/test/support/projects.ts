import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { execa } from 'execa';
import { until } from './until';

/** Makes a file with ffmpeg, once for each set of arguments. */
export async function makeMedia(extension, args) {
  const folder = join(tmpdir(), `vre-test-media-${process.getuid()}`);
  const path = join(
    folder,
    `${createHash('sha256').update(args.join('\0')).digest('hex').slice(0, 16)}.${extension}`,
  );
  if (existsSync(path)) return path;
  mkdirSync(folder, { recursive: true });
  const unfinished = join(folder, `${randomUUID()}.${extension}`);
  await execa('ffmpeg', ['-v', 'error', ...args, unfinished]);
  await rename(unfinished, path);
  return path;
}

/** A small moving picture with a tone, or one plain `color`. */
export const makeVideo = ({ seconds = 2, size = '180x320', fps = 24, color = '', sound = true } = {}) =>
  makeMedia('mp4', [
    ...['-f', 'lavfi', '-i', `${color ? `color=c=${color}:` : 'testsrc2='}s=${size}:r=${fps}:d=${seconds}`],
    ...(sound ? ['-f', 'lavfi', '-i', `sine=frequency=440:sample_rate=48000:duration=${seconds}`] : []),
    ...[
      '-vf',
      'scale=out_color_matrix=bt709,format=yuv420p',
      '-colorspace',
      'bt709',
      '-color_primaries',
      'bt709',
    ],
    ...['-color_trc', 'bt709', '-preset', 'ultrafast', '-g', String(Math.round(fps))],
  ]);

/** Returns the asset once it is ready or has failed. */
export async function upload(client, path, { kind = 'video', projectId = undefined } = {}) {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const { id, chunkBytes } = await client.post('/media', {
      kind,
      fileName: basename(path),
      sizeBytes: size,
      projectId,
    });
    for (let n = 0; n * chunkBytes < size; n++) {
      const { buffer } = await file.read(Buffer.alloc(Math.min(chunkBytes, size - n * chunkBytes)), {
        position: n * chunkBytes,
      });
      await client.put(`/media/${id}/chunk?n=${n}`, buffer);
    }
    return await until(async () => {
      const asset = await client.get(`/media/${id}`);
      return asset.status !== 'uploading' && asset;
    }, 'the upload');
  } finally {
    await file.close();
  }
}

export async function createProject(client, { title = 'Autumn menu', file = undefined, ...video } = {}) {
  const asset = await upload(client, file ?? (await makeVideo(video)));
  const project = await client.post('/projects', { title, assetId: asset.id });
  return { asset, project, version: await client.get(`/versions/${project.currentVersionId}`) };
}

/** Saves `changes` over the fields of a version's timeline. */
export const saveVersion = (client, base, changes = {}, note = undefined) =>
  client.post(`/projects/${base.projectId}/versions`, {
    baseVersionId: base.id,
    timeline: { ...base.timeline, ...changes },
    note,
  });

export const aText = (fields = {}) => ({
  id: 'title',
  content: 'Order ahead',
  startMs: 0,
  endMs: 1000,
  x: 0.5,
  y: 0.5,
  sizePt: 80,
  color: '#FFFFFF',
  ...fields,
});

/** Returns the finished job and the MP4's bytes. */
export async function exportVersion(client, version, resolution = '720p') {
  const { id } = await client.post('/exports', { versionId: version.id, resolution });
  const job = await until(async () => {
    const current = await client.get(`/exports/${id}`);
    if (current.status === 'failed') throw new Error(`The export failed: ${current.error}`);
    return current.status === 'done' && current;
  }, 'the export');
  return { job, bytes: await client.get(job.downloadUrl) };
}
