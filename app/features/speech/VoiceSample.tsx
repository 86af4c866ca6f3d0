import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '@components/IconButton';
import { showToast } from '@components/toast';
import type { Voice } from '@core/api/speech.routes';
import { useTheme } from '@design/theme';
import { size } from '@design/tokens';
import { errorMessage } from '@features/api/ApiError';
import { Listening } from './Listening';
import { speechQuery } from './useSpeechAudio';

interface Props {
  projectId: string;
  voice: Voice;
  onEnd: () => void;
}

/** Has a voice's sample made and plays it. It stands where the sample's play button was. */
export function VoiceSample({ projectId, voice, onEnd }: Props) {
  const { t } = useTranslation('speech');
  const { colors } = useTheme();
  const { data, error, isFetching } = useQuery(
    speechQuery(projectId, { text: voice.sampleText, voice: voice.id }),
  );
  const problem = isFetching ? undefined : error ? errorMessage(error) : data?.error;

  useEffect(() => {
    if (!problem) return;
    showToast(problem, { tone: 'error' });
    onEnd();
  }, [problem, onEnd]);

  if (!data?.url)
    return <ActivityIndicator aria-label={t('making')} color={colors.accent} style={styles.busy} />;
  return (
    <>
      <IconButton icon="stop-circle" color="accent" label={t('stop')} onPress={onEnd} />
      <Listening url={data.url} onEnd={onEnd} />
    </>
  );
}

const styles = StyleSheet.create({ busy: { width: size.target, height: size.target } });
