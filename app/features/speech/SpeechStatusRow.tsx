import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import type { SpeechItem } from '@core/timeline/timeline.schema';
import { useTheme } from '@design/theme';
import { size, space } from '@design/tokens';
import { errorMessage } from '@features/api/ApiError';
import { Listening } from './Listening';
import { retrySpeech, speechQuery } from './useSpeechAudio';
import { useVoices } from './useVoices';

interface Props {
  projectId: string;
  item: SpeechItem;
  videoMs: number;
}

const seconds = (ms: number) => (Math.ceil(ms / 100) / 10).toFixed(1);

function Making({ voiceId }: { voiceId: string | undefined }) {
  const { t } = useTranslation('speech');
  const { colors } = useTheme();
  const voice = useVoices().data?.items.find(({ id }) => id === voiceId);
  const percent = Math.floor(100 * (voice?.progress ?? 0));
  return (
    <View role="status" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="muted" style={styles.words}>
        {voice?.status === 'loading' ? t('waitingForVoice', { percent }) : t('making')}
      </Text>
    </View>
  );
}

/** How a speech item's audio stands: being made, ready to listen to with its real length, or failed with Retry. */
export function SpeechStatusRow({ projectId, item, videoMs }: Props) {
  const { t } = useTranslation('speech');
  const { data: audio, error } = useQuery(speechQuery(projectId, item));
  const retry = useMutation({
    mutationFn: () => retrySpeech(projectId, item),
    onError: (failure) => showToast(errorMessage(failure), { tone: 'error' }),
  });
  const [playingUrl, setPlayingUrl] = useState<string>();

  const problem = audio?.url ? undefined : error ? errorMessage(error) : audio?.error;
  if (problem && !retry.isPending)
    return <Banner tone="danger" message={problem} action={{ label: t('retry'), onPress: retry.mutate }} />;
  if (!audio?.url || audio.durationMs === null) return <Making voiceId={audio?.voice} />;

  const { url, durationMs } = audio;
  const playing = playingUrl === url;
  const overrunMs = item.startMs + durationMs - videoMs;
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <Button
          variant="secondary"
          icon={playing ? 'stop' : 'play'}
          label={t(playing ? 'stop' : 'listen')}
          onPress={() => setPlayingUrl(playing ? undefined : url)}
        />
        <Text color="muted" tabular style={styles.words}>
          {t('length', { seconds: seconds(durationMs) })}
        </Text>
      </View>
      {overrunMs > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('pastEnd', { seconds: seconds(overrunMs) })}
        />
      )}
      {playing && <Listening url={url} onEnd={() => setPlayingUrl(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
