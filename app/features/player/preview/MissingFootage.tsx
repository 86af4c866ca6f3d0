import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import type { Clip } from '@core/timeline/timeline.schema';
import { useOnline } from '@data/connectivity';
import { palettes, space } from '@design/tokens';
import type { PreviewEngine } from './previewEngine';
import type { Playables } from './reel';

interface Props {
  engine: PreviewEngine;
  clips: Clip[];
  media: Playables;
}

const icons = {
  offline: 'cloud-offline-outline',
  preparing: 'hourglass-outline',
  failed: 'alert-circle-outline',
  unplayable: 'alert-circle-outline',
} as const;

/** A still or a grey ground in place of the footage, so that the canvas's edges and the titles on it stay visible. */
export function MissingFootage({ engine, clips, media }: Props) {
  const { t } = useTranslation('player');
  const online = useOnline();
  const assetId = useStore(
    engine.view,
    ({ unavailable, clipIndex }) => unavailable && clips[clipIndex]?.assetId,
  );
  if (!assetId) return null;

  const { url, posterUrl, unplayable } = media[assetId] ?? {};
  const cause = !online ? 'offline' : url ? 'failed' : unplayable ? 'unplayable' : 'preparing';
  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      {!!posterUrl && (
        <Image
          aria-hidden
          testID="footage-poster"
          source={{ uri: posterUrl }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.notice}>
        <Icon name={icons[cause]} color="onStage" />
        <Text role="status" variant="caption" color="onStage" center>
          {t(`footage.${cause}`)}
        </Text>
        {cause === 'failed' && <Button label={t('retry')} onPress={engine.retry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palettes.dark.divider },
  notice: { alignItems: 'center', gap: space.xs, padding: space.md, backgroundColor: palettes.dark.divider },
});
