import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import { i18n } from '@i18n/i18n';
import type { Delivery, ExportFile } from './exportFile.types';

/** Only the last export stays in the cache, so that sharing it after saving it downloads nothing. */
async function fetchFile(
  { id, fileName, sizeBytes, downloadUrl }: ExportFile,
  onProgress: (share: number) => void,
) {
  const kept = new Directory(Paths.cache, 'exports');
  // These stay unescaped in the file's address, which Android then cannot parse or find a type for.
  const file = new File(
    kept,
    id,
    Platform.OS === 'android' ? fileName.replace(/[[\]^'!&,+;=@$~]/g, '_') : fileName,
  );
  if (file.exists && file.size === sizeBytes) return file;
  if (kept.exists) kept.delete();
  file.parentDirectory.create({ intermediates: true });
  return File.downloadFileAsync(downloadUrl, file, {
    onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / (sizeBytes ?? totalBytes)),
  });
}

async function offerSettings() {
  const agreed = await confirm({
    title: i18n.t('export:denied.title'),
    message: i18n.t('export:denied.message'),
    confirmLabel: i18n.t('openSettings'),
  });
  if (agreed) await Linking.openSettings();
}

export const deliveries: Delivery[] = [
  {
    name: 'save',
    async deliver(file, onProgress) {
      const writeOnly = true;
      if (!(await requestPermissionsAsync(writeOnly, [])).granted) return offerSettings();
      await Asset.create((await fetchFile(file, onProgress)).uri);
      showToast(i18n.t('export:saved'));
    },
  },
  {
    name: 'share',
    async deliver(file, onProgress) {
      await shareAsync((await fetchFile(file, onProgress)).uri, {
        mimeType: 'video/mp4',
        UTI: 'public.mpeg-4',
      });
    },
  },
];
