import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { NotFound, paginateListObjectsV2, S3, S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { HttpError } from '../../core/errors';
import type { Settings } from '../../core/settings';
import { topFolders, type ByteRange, type Storage } from './storage';

const localCopyLifeMs = 30 * 60_000;

export class S3Storage implements Storage {
  private readonly s3: S3;
  private readonly localCopies = new Map<string, { path: Promise<string>; expiry: NodeJS.Timeout }>();

  constructor(
    private readonly bucket: string,
    { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' }: Settings,
    private readonly scratchDir: string,
  ) {
    this.s3 = new S3({
      endpoint: S3_ENDPOINT,
      region: S3_REGION,
      // Given outright, so that the SDK never searches the machine or its network for credentials.
      credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
      forcePathStyle: Boolean(S3_ENDPOINT),
      // Many compatible stores refuse the newer checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // Each paused player holds a connection open.
      requestHandler: {
        connectionTimeout: 5000,
        // Until an answer begins, so that a store that accepts connections and then hangs is an outage too.
        requestTimeout: 60_000,
        throwOnRequestTimeout: true,
        httpAgent: { maxSockets: 2000 },
        httpsAgent: { maxSockets: 2000 },
      },
    });
    this.s3.middlewareStack.add(
      (next) => (args) =>
        next(args).catch((error: unknown) => {
          const isOutage =
            error instanceof S3ServiceException && (error.$metadata.httpStatusCode ?? 0) >= 500;
          throw isOutage
            ? Object.assign(new HttpError(503, 'common:store_unreachable'), { cause: error })
            : error;
        }),
      { step: 'initialize' },
    );
  }

  async check(): Promise<void> {
    await this.s3.headBucket({ Bucket: this.bucket });
  }

  async put(key: string, content: Uint8Array | Readable): Promise<void> {
    await new Upload({
      client: this.s3,
      params: { ...this.object(key), Body: content },
      queueSize: 2,
    }).done();
  }

  async moveIn(key: string, localFile: string): Promise<void> {
    await this.put(key, createReadStream(localFile));
    await rm(localFile);
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const { Body } = await this.s3
      .getObject({ ...this.object(key), Range: range && `bytes=${range.start}-${range.end}` })
      .catch((error: Error) => {
        // Callers tell a missing file from an outage the same way on both kinds of storage.
        throw error.name === 'NoSuchKey' ? Object.assign(error, { code: 'ENOENT' }) : error;
      });
    return Body as Readable;
  }

  async size(key: string): Promise<number | undefined> {
    try {
      return (await this.s3.headObject(this.object(key))).ContentLength;
    } catch (error) {
      if (error instanceof NotFound) return undefined;
      throw error;
    }
  }

  localPath(key: string): Promise<string> {
    const known = this.localCopies.get(key);
    known?.expiry.refresh();
    if (known) return known.path;
    const path = this.download(key);
    this.localCopies.set(key, {
      path,
      expiry: setTimeout(() => void this.dropLocalCopy(key), localCopyLifeMs).unref(),
    });
    path.catch(() => this.dropLocalCopy(key));
    return path;
  }

  async *list(folder: string): AsyncIterable<string> {
    for await (const page of paginateListObjectsV2(
      { client: this.s3 },
      { Bucket: this.bucket, Prefix: `${folder}/` },
    ))
      for (const { Key = '' } of page.Contents ?? []) yield Key;
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject(this.object(key));
    await this.dropLocalCopy(key);
  }

  async removeFolder(folder: string): Promise<void> {
    for await (const key of this.list(folder)) await this.remove(key);
  }

  /** One page of them each time is ample. */
  async removeUnfinished(before: Date): Promise<void> {
    const { Uploads = [] } = await this.s3.listMultipartUploads({ Bucket: this.bucket });
    for (const { Key = '', UploadId } of Uploads) {
      if (!topFolders.some((folder) => Key.startsWith(`${folder}/`))) continue;
      const upload = { ...this.object(Key), UploadId };
      // Not every store tells when the upload itself began.
      const begunAt = (await this.s3.listParts(upload)).Parts?.[0]?.LastModified;
      if (begunAt && begunAt < before) await this.s3.abortMultipartUpload(upload);
    }
  }

  private object(key: string) {
    return { Bucket: this.bucket, Key: key };
  }

  private async download(key: string): Promise<string> {
    const path = join(this.scratchDir, `${randomUUID()}${extname(key)}`);
    try {
      await writeFile(path, await this.read(key));
      return path;
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  }

  private async dropLocalCopy(key: string): Promise<void> {
    const copy = this.localCopies.get(key);
    this.localCopies.delete(key);
    clearTimeout(copy?.expiry);
    await copy?.path.then((path) => rm(path)).catch(() => undefined);
  }
}
