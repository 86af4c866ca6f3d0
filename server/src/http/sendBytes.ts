import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { notFound } from '../core/errors';
import type { ByteRange, Storage } from '../data/storage/storage';

interface Presentation {
  /** Replaces the media type that the route declares. */
  type?: string;
  /** Makes browsers save the file, under this name in any script. */
  downloadName?: string;
  /** How long a browser may keep it without asking, which also delays a revocation for that browser. */
  maxAgeSeconds?: number;
}

interface ByteSource {
  sizeBytes: number;
  read(range: ByteRange): Promise<Readable | Buffer> | Readable | Buffer;
}

/** Answers with Content-Length and byte ranges, without which iOS will not play and browsers cannot seek. */
export async function sendBytes(
  reply: FastifyReply,
  source: ByteSource | Buffer,
  presentation: Presentation = {},
) {
  const { type, downloadName, maxAgeSeconds = 0 } = presentation;
  const sizeBytes = Buffer.isBuffer(source) ? source.length : source.sizeBytes;
  const ranges = parseRange(sizeBytes, reply.request.headers.range ?? '', { combine: true });
  if (ranges === -1) return reply.code(416).header('content-range', `bytes */${sizeBytes}`).send();

  const asked = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = asked ?? { start: 0, end: sizeBytes - 1 };
  const content = Buffer.isBuffer(source)
    ? source.subarray(start, end + 1)
    : await source.read({ start, end });
  if (asked) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  if (type) reply.type(type);
  if (downloadName) reply.header('content-disposition', contentDisposition(downloadName));
  return reply
    .headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 })
    .header('cache-control', `private, max-age=${maxAgeSeconds}`)
    .send(content);
}

export async function sendStored(
  reply: FastifyReply,
  storage: Storage,
  key: string,
  presentation?: Presentation,
) {
  const sizeBytes = await storage.size(key);
  if (!sizeBytes) throw notFound();
  return sendBytes(reply, { sizeBytes, read: (range) => storage.read(key, range) }, presentation);
}
