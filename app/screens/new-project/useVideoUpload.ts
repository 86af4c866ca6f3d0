import { useEffect, useState } from 'react';
import type { MediaAsset } from '@core/api/media.routes';
import { errorMessage } from '@features/api/ApiError';
import type { PickedFile } from '@features/uploads/pickedFile';
import { uploadFile, type UploadProgress } from '@features/uploads/uploadFile';

export interface VideoUpload extends UploadProgress {
  asset?: MediaAsset;
  error?: string;
}

const starting: VideoUpload = { phase: 'sending', share: 0 };

/** Uploads `file` as soon as it is chosen, while the title is being typed. A new object starts it again. */
export function useVideoUpload(file: PickedFile | undefined): VideoUpload {
  const [latest, setLatest] = useState<{ file: PickedFile; upload: VideoUpload }>();

  useEffect(() => {
    if (!file) return;
    const stop = new AbortController();
    const show = (upload: VideoUpload) => stop.signal.aborted || setLatest({ file, upload });
    uploadFile(file, { kind: 'video', signal: stop.signal, onProgress: show }).then(
      (asset) => show({ phase: 'checking', share: 1, asset }),
      (error) => show({ ...starting, error: errorMessage(error) }),
    );
    return () => stop.abort();
  }, [file]);

  return latest && latest.file === file ? latest.upload : starting;
}
