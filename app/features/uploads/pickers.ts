import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { confirm } from '@components/confirm';
import { limits } from '@core/limits';
import { i18n } from '@i18n/i18n';
import type { PickedFile, VideoSource } from './pickedFile';

export const canRecord: boolean = true;

/** `undefined` once the system has cleared the file away. */
export function reopenFile(
  uri: string,
  name?: string | null,
  durationMs?: number | null,
): PickedFile | undefined {
  const file = new File(uri);
  if (!file.exists) return undefined;
  return {
    name: name ?? file.name,
    sizeBytes: file.size,
    durationMs: durationMs ?? undefined,
    identity: `${uri} ${file.size}`,
    uri,
    // File.slice() would load the whole file.
    read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

async function offerSettings(source: VideoSource) {
  const agreed = await confirm({
    title: i18n.t(`home:denied.${source}.title`),
    message: i18n.t(`home:denied.${source}.message`),
    confirmLabel: i18n.t('openSettings'),
  });
  if (agreed) await Linking.openSettings();
}

type OnDenied = (source: VideoSource) => unknown;

async function openPicker(source: VideoSource, onDenied: OnDenied, several: boolean): Promise<PickedFile[]> {
  const [ask, launch] =
    source === 'camera'
      ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
      : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
  if (!(await ask()).granted) {
    onDenied(source);
    return [];
  }
  const { assets } = await launch({
    mediaTypes: ['videos'],
    videoMaxDuration: limits.videoMs / 1000,
    shouldDownloadFromNetwork: true,
    allowsMultipleSelection: several,
    orderedSelection: several,
  });
  return (assets ?? []).flatMap((video) => reopenFile(video.uri, video.fileName, video.duration) ?? []);
}

/** `undefined` if cancelled or not permitted. By default a refusal is explained in a dialog. */
export const pickVideo = async (
  source: VideoSource = 'library',
  onDenied: OnDenied = offerSettings,
): Promise<PickedFile | undefined> => (await openPicker(source, onDenied, false))[0];

export const pickVideos = (): Promise<PickedFile[]> => openPicker('library', offerSettings, true);

export async function pickAudio(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: 'audio/*' });
  const [audio] = assets ?? [];
  return audio && reopenFile(audio.uri, audio.name);
}
