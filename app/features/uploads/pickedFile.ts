/** A file on the device, read only a chunk at a time. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Missing where the device cannot read the format; the server then decides. */
  durationMs?: number;
  /** The same for the same file after a reload, which is how its upload is found again. */
  identity: string;
  /** On phones, where the file can be opened again after a restart. */
  uri?: string;
  read: (start: number, end: number) => Blob | Uint8Array<ArrayBuffer>;
}

export type VideoSource = 'library' | 'camera';

export interface ChunkRequest {
  url: string;
  headers: Record<string, string>;
  bytes: ReturnType<PickedFile['read']>;
  signal: AbortSignal;
  onSent: (byteCount: number) => void;
}
