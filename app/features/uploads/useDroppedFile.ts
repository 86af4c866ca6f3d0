import type { PickedFile } from './pickedFile';

/** Hears files dropped on the window while the screen is in front. True while one hovers. Web only. */
export const useDroppedFile = (
  _onFile: (file: PickedFile, kind: 'video' | 'audio') => void,
  _enabled = true,
): boolean => false;
