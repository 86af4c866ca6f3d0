import type { MediaAsset } from '@core/api/media.routes';
import { limits } from '@core/limits';
import { formatTimecode } from '@core/timeline/timecode';
import { deviceStorage, readStored, writeStored } from '@data/deviceStorage';
import { api } from '@features/api/api';
import { ApiError } from '@features/api/ApiError';
import { i18n } from '@i18n/i18n';
import { newId } from '@utils/newId';
import type { PickedFile } from './pickedFile';
import { sendChunk } from './sendChunk';

export interface UploadProgress {
  /** `waiting` is for the network to return; `checking` is the server reading the finished file. */
  phase: 'sending' | 'waiting' | 'checking';
  /** 0 to 1. */
  share: number;
}

interface Options {
  kind: 'video' | 'audio';
  projectId?: string;
  onProgress?: (progress: UploadProgress) => void;
  signal?: AbortSignal;
}

const gigabyte = 1024 ** 3;
// A 30-minute recording often runs a few frames over.
const durationSlackMs = 1000;
const serverFaultsAllowed = 3;
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Why the server would refuse this file, said before a byte is sent. */
export function problemWith({ name, sizeBytes, durationMs = 0 }: PickedFile): string | undefined {
  if (sizeBytes === 0) return i18n.t('home:upload.empty', { name });
  if (sizeBytes > limits.uploadBytes) {
    return i18n.t('home:upload.tooLarge', {
      name,
      size: Math.ceil((sizeBytes / gigabyte) * 10) / 10,
      limit: limits.uploadBytes / gigabyte,
    });
  }
  if (durationMs > limits.videoMs + durationSlackMs) {
    return i18n.t('home:upload.tooLong', {
      name,
      length: formatTimecode(durationMs),
      limit: limits.videoMs / 60_000,
    });
  }
  return undefined;
}

const refusal = (message: string) => new ApiError(422, { error: { code: 'upload_refused', message } });

/** The earlier upload of this file, if it can go on, or else a new one. */
async function openUpload(
  file: PickedFile,
  key: string,
  idempotencyKey: string,
  { kind, projectId, signal }: Options,
) {
  const earlierId = await readStored<string>(key);
  if (earlierId) {
    const earlier = await api('GET /media/:id', { params: { id: earlierId }, signal }).catch(
      (error: ApiError) => {
        if (error.status !== 404) throw error;
      },
    );
    if (earlier && earlier.status !== 'failed' && earlier.projectId === (projectId ?? null)) return earlier;
  }
  const body = { kind, projectId, fileName: [...file.name].slice(-255).join(''), sizeBytes: file.sizeBytes };
  const { id } = await api('POST /media', { body, idempotencyKey, signal });
  await writeStored(key, id);
  return api('GET /media/:id', { params: { id }, signal });
}

/**
 * Resolves with the ready asset, or throws an ApiError. It waits out any loss of network, and the same file
 * given again, even after a reload, goes on from the last chunk that the server stored.
 */
export async function uploadFile(file: PickedFile, options: Options): Promise<MediaAsset> {
  const { kind, projectId = 'new', onProgress, signal } = options;
  const problem = problemWith(file);
  if (problem) throw refusal(problem);

  const key = `upload:${projectId}:${kind}:${file.identity}`;
  const idempotencyKey = newId();
  let asset: MediaAsset | undefined;
  let inStep = false;
  let faults = 0;
  const storedBytes = () => (asset ? asset.nextChunk * asset.chunkBytes : 0);
  const report = (phase: UploadProgress['phase'], bytes = storedBytes()) =>
    onProgress?.({ phase, share: Math.min(1, bytes / file.sizeBytes) });

  while (!asset || asset.status === 'uploading') {
    try {
      if (!asset) {
        asset = await openUpload(file, key, idempotencyKey, options);
      } else if (inStep && storedBytes() < file.sizeBytes) {
        report('sending');
        asset = await sendChunk(file, asset, (bytes) => report('sending', bytes), signal);
        faults = 0;
      } else {
        if (inStep) {
          report('checking');
          await pause(250);
        }
        asset = await api('GET /media/:id', { params: { id: asset.id }, signal });
      }
      inStep = true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // A 409 means that the server expects another chunk, as when two tabs send the same file.
      const mayPass =
        error.offline || ((error.status >= 500 || error.status === 409) && ++faults <= serverFaultsAllowed);
      if (!mayPass) throw error;
      inStep = false;
      if (error.offline) report('waiting');
      await pause(1000);
    }
  }

  await deviceStorage.removeItem(key);
  if (asset.status === 'failed') throw refusal(asset.error ?? i18n.t('unexpected'));
  return asset;
}
