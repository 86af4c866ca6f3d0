import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/Text';
import type { Version } from '@core/api/projects.routes';
import { canvasRatio } from '@core/timeline/canvas';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { radius, space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';

export function VersionSummary({ version }: { version: Version }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const aspectRatio = canvasRatio(version.timeline.canvas);
  const maxHeight = useIsWide() ? 420 : 280;
  return (
    <View style={styles.summary}>
      <Image
        source={version.thumbnailUrl}
        contentFit="contain"
        alt=""
        style={[styles.poster, { aspectRatio, maxHeight }]}
      />
      <View>
        <Text variant="subtitle" tabular>
          {t('version', { number: version.number })} · {formatTimecode(version.durationMs)}
        </Text>
        {!!version.note && (
          <Text color="muted" numberOfLines={2}>
            {version.note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { gap: space.md },
  poster: { width: '100%', borderRadius: radius.base, backgroundColor: colors.stage },
}));
