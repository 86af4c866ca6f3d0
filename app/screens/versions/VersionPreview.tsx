import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import type { Version } from '@core/api/projects.routes';
import { diffTimelines } from '@core/changes/diffTimelines';
import { canvasRatio } from '@core/timeline/canvas';
import { timelineSchema } from '@core/timeline/timeline.schema';
import { space } from '@design/tokens';
import { StreamPlayer } from '@features/player/StreamPlayer';
import { usePlayback } from '@features/player/usePlayback';
import { changeText } from '@i18n/changeText';

interface Props {
  version: Version;
  previous?: Version;
  buttons: ReactNode;
}

/** Beside the list on a wide screen: the version itself, and what it changed. */
export function VersionPreview({ version, previous, buttons }: Props) {
  const { t } = useTranslation(['versions', 'common']);
  const playback = usePlayback();
  const { streamUrl, thumbnailUrl, durationMs, number, timeline } = version;
  const changes = useMemo(
    () =>
      previous ? diffTimelines(timelineSchema.parse(previous.timeline), timelineSchema.parse(timeline)) : [],
    [previous, timeline],
  );
  return (
    <View style={styles.fill}>
      <StreamPlayer
        playback={playback}
        source={{
          streamUrl,
          posterUrl: thumbnailUrl,
          durationMs,
          fps: timeline.canvas.fps,
          ratio: canvasRatio(timeline.canvas),
        }}
        style={styles.player}
      />
      <View style={styles.heading}>
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="subtitle">
            {t('common:version', { number })}
          </Text>
          {previous && (
            <Text variant="caption" color="muted">
              {t('changesSince', { count: changes.length, number: previous.number })}
            </Text>
          )}
        </View>
        {buttons}
      </View>
      <ScrollView style={styles.fill}>
        {changes.map((change, index) => (
          <Row key={index} title={changeText(change)} onPress={() => playback.seek(change.startMs ?? 0)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  player: { height: '62%' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.lg },
});
