import axios from 'axios';
import type { Reply } from '@features/api/request';
import type { ChunkRequest } from './pickedFile';

export const stallLimitMs = 60_000;

export async function putChunk({ url, headers, bytes, signal, onSent }: ChunkRequest): Promise<Reply> {
  const { status, data } = await axios.put<string>(url, bytes, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onSent(loaded),
  });
  return { status, text: data };
}
