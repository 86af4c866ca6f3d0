import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { ProgressBar } from '@components/ProgressBar';
import { Text } from '@components/Text';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { radius, space } from '@design/tokens';
import type { PickedFile } from '@features/uploads/pickedFile';
import type { VideoUpload } from './useVideoUpload';

interface Props {
  file: PickedFile;
  upload: VideoUpload;
  onRemove: () => void;
}

export function UploadCard({ file, upload: { phase, share, asset }, onRemove }: Props) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const durationMs = asset?.durationMs ?? file.durationMs;
  const megabytes = file.sizeBytes / 1024 ** 2;
  const facts = [
    durationMs && formatTimecode(durationMs),
    `${Math.max(0.1, megabytes).toFixed(megabytes < 10 ? 1 : 0)} MB`,
  ];
  return (
    <View style={styles.card}>
      <View style={styles.file}>
        <Icon
          name={asset ? 'checkmark-circle' : 'videocam-outline'}
          size={32}
          color={asset ? 'success' : 'muted'}
        />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton icon="close" label={t('create.change')} onPress={onRemove} />
      </View>
      <ProgressBar label={t('upload.label')} progress={share} />
      <Text variant="caption" color="muted" tabular>
        {asset ? t('upload.done') : t(`upload.${phase}`, { percent: Math.floor(share * 100) })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.base,
  },
  file: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
}));
