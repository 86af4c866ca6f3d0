import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { showToast } from '@components/toast';
import { errorMessage } from '@features/api/ApiError';
import type { PickedFile, VideoSource } from '@features/uploads/pickedFile';
import { canRecord, pickVideo } from '@features/uploads/pickers';
import { useDroppedVideo } from '@features/uploads/useDroppedVideo';
import { VideoDropZone } from '@features/uploads/VideoDropZone';

export function VideoChooser({ onChosen }: { onChosen: (file: PickedFile) => void }) {
  const { t } = useTranslation(['home', 'common']);
  const [denied, setDenied] = useState<VideoSource>();
  const hovering = useDroppedVideo(onChosen);

  const pick = (source: VideoSource) =>
    pickVideo(source, setDenied).then(
      (file) => file && onChosen(file),
      (error) => showToast(errorMessage(error), { tone: 'error' }),
    );

  if (denied) {
    return (
      <EmptyState
        icon={denied === 'camera' ? 'videocam-off-outline' : 'images-outline'}
        title={t(`denied.${denied}.title`)}
        message={t(`denied.${denied}.message`)}
      >
        <Button label={t('common:openSettings')} onPress={() => Linking.openSettings()} />
        <Button variant="plain" label={t('common:retry')} onPress={() => setDenied(undefined)} />
      </EmptyState>
    );
  }
  return (
    <VideoDropZone hovering={hovering}>
      <Button icon="images-outline" label={t('create.choose')} onPress={() => pick('library')} />
      {canRecord && (
        <Button
          variant="secondary"
          icon="videocam-outline"
          label={t('create.record')}
          onPress={() => pick('camera')}
        />
      )}
    </VideoDropZone>
  );
}
