import type { PickedFile } from './pickedFile';

export interface DroppedFile {
  file: PickedFile;
  kind: 'video' | 'audio';
}

/** Hears files dropped on the window while the screen is in front. True while one hovers. Web only. */
export const useDroppedFile = (
  _onDrop: (first: DroppedFile, ...others: DroppedFile[]) => void,
  _enabled = true,
): boolean => false;
