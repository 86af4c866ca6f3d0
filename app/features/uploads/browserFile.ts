import type { PickedFile } from './pickedFile';

const metadataLimitMs = 3000;

function durationOf(file: File): Promise<number | undefined> {
  const video = document.createElement('video');
  const url = URL.createObjectURL(file);
  return new Promise<number | undefined>((resolve) => {
    // A recording made by a browser reports an endless duration.
    video.onloadedmetadata = () =>
      resolve(Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : undefined);
    video.onerror = () => resolve(undefined);
    setTimeout(resolve, metadataLimitMs);
    video.preload = 'metadata';
    video.src = url;
  }).finally(() => {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  });
}

export const fromBrowserFile = async (file: File): Promise<PickedFile> => ({
  name: file.name,
  sizeBytes: file.size,
  durationMs: await durationOf(file),
  identity: `${file.name} ${file.size} ${file.lastModified}`,
  read: (start, end) => file.slice(start, end),
});
