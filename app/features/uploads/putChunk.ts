import { fetch } from 'expo/fetch';
import type { Reply } from '@features/api/request';
import type { ChunkRequest } from './pickedFile';

/** How long a chunk may go without a sign of life. This transport gives none before its answer. */
export const stallLimitMs: number = 5 * 60_000;

// On phones axios would carry the bytes as base64.
export async function putChunk({ url, headers, bytes, signal }: ChunkRequest): Promise<Reply> {
  const response = await fetch(url, { method: 'PUT', headers, body: bytes, signal });
  return { status: response.status, text: await response.text() };
}
