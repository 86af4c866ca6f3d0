import type { MediaAsset } from '@core/api/media.routes';
import { onOnlineChange } from '@data/connectivity';
import { ApiError } from '@features/api/ApiError';
import { endpoint } from '@features/api/endpoint';
import { buildRequest, settle } from '@features/api/request';
import { i18n } from '@i18n/i18n';
import type { PickedFile } from './pickedFile';
import { putChunk, stallLimitMs } from './putChunk';

/** A browser reports a file that was moved or changed as a network error, so it is tried first. */
async function readChunk(file: PickedFile, start: number, end: number) {
  try {
    const bytes = file.read(start, end);
    if (!(bytes instanceof Uint8Array)) await bytes.slice(0, 1).arrayBuffer();
    return bytes;
  } catch {
    throw new ApiError(400, {
      error: { code: 'unreadable', message: i18n.t('home:upload.unreadable', { name: file.name }) },
    });
  }
}

/** Sends the chunk that the server is waiting for. One that stalls fails as offline. */
export async function sendChunk(
  file: PickedFile,
  { id, nextChunk, chunkBytes }: MediaAsset,
  onSent: (totalBytes: number) => void,
  signal?: AbortSignal,
): Promise<MediaAsset> {
  const start = nextChunk * chunkBytes;
  const bytes = await readChunk(file, start, Math.min(start + chunkBytes, file.sizeBytes));
  const { url, headers } = buildRequest('PUT /media/:id/chunk', {
    params: { id },
    query: { n: nextChunk },
    token: endpoint.sessionToken,
  });

  const attempt = new AbortController();
  const abort = () => attempt.abort();
  let stall = setTimeout(abort, stallLimitMs);
  const stopWatching = onOnlineChange((online) => online || abort());
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const sending = putChunk({
      url,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      bytes,
      signal: attempt.signal,
      onSent(byteCount) {
        clearTimeout(stall);
        stall = setTimeout(abort, stallLimitMs);
        onSent(start + byteCount);
      },
    });
    return (await settle(sending, { signal })) as MediaAsset;
  } finally {
    clearTimeout(stall);
    stopWatching();
    signal?.removeEventListener('abort', abort);
  }
}
