import { showToast } from '@components/toast';
import { i18n } from '@i18n/i18n';
import type { PickedFile } from './pickedFile';
import { useDroppedFile } from './useDroppedFile';

/** Hears the one video that a project starts with. True while a file hovers. */
export const useDroppedVideo = (onVideo: (file: PickedFile) => void, enabled?: boolean): boolean =>
  useDroppedFile((first, ...others) => {
    const { file } = [first, ...others].find(({ kind }) => kind === 'video') ?? first;
    if (others.length > 0) showToast(i18n.t('home:startsWithOne', { name: file.name }));
    onVideo(file);
  }, enabled);
