import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { ProgressBar } from '@components/ProgressBar';
import { Row } from '@components/Row';
import { SectionHeader } from '@components/SectionHeader';
import { Text } from '@components/Text';
import type { Voice } from '@core/api/speech.routes';
import { space } from '@design/tokens';
import { VoiceSample } from './VoiceSample';

interface Props {
  projectId: string;
  voices: Voice[];
  value: string;
  /** The voice that Automatic stands for with this text. */
  automatic: Voice | undefined;
  onChoose: (voiceId: string) => void;
}

const baseLanguage = (tag: string) => tag.split('-')[0];

/** The voices for the text's language come first, and the many others are one tap away. */
export function VoiceList({ projectId, voices, value, automatic, onChoose }: Props) {
  const { t, i18n } = useTranslation('speech');
  const [sampled, setSampled] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const endSample = useCallback(() => setSampled(undefined), []);

  const language = baseLanguage(automatic?.language ?? i18n.language);
  const isLikely = (voice: Voice) => baseLanguage(voice.language) === language || voice.id === value;
  const likely = voices.filter(isLikely);
  const others = voices.filter((voice) => !isLikely(voice) && voice.status !== 'unavailable');

  const mark = (voiceId: string) =>
    voiceId === value ? (
      <View role="img" aria-label={t('chosen')}>
        <Icon name="radio-button-on" color="accent" />
      </View>
    ) : (
      <Icon name="radio-button-off" color="muted" />
    );

  const row = (voice: Voice) => (
    <Row
      key={voice.id}
      flush
      leading={mark(voice.id)}
      title={voice.name}
      subtitle={voice.description}
      onPress={() => onChoose(voice.id)}
      trailing={
        sampled === voice.id ? (
          <VoiceSample projectId={projectId} voice={voice} onEnd={endSample} />
        ) : (
          <IconButton
            icon="play-circle-outline"
            color="accent"
            label={t('sample', { name: voice.name })}
            disabled={voice.status !== 'ready'}
            onPress={() => setSampled(voice.id)}
          />
        )
      }
    />
  );

  function group(quality: Voice['quality']) {
    const members = likely.filter((voice) => voice.quality === quality);
    if (members.length === 0) return null;
    const help = members.find((voice) => voice.help)?.help;
    const loading = members.find(({ status }) => status === 'loading');
    const downloading = t('downloading', { percent: Math.floor(100 * (loading?.progress ?? 0)) });
    return (
      <View style={styles.group}>
        <SectionHeader title={t(quality)} />
        {!!help && <Banner tone="neutral" message={help} />}
        {loading && (
          <>
            <Text variant="caption" color="muted">
              {downloading}
            </Text>
            <ProgressBar progress={loading.progress ?? 0} label={downloading} />
          </>
        )}
        <View>{members.filter(({ status }) => status !== 'unavailable').map(row)}</View>
      </View>
    );
  }

  return (
    <View style={styles.group}>
      <Row
        flush
        leading={mark('default')}
        title={t('automatic')}
        subtitle={t('automaticHint')}
        onPress={() => onChoose('default')}
      />
      {group('natural')}
      {group('basic')}
      {showsAll ? (
        <View>
          <SectionHeader title={t('otherLanguages')} />
          {others.map(row)}
        </View>
      ) : (
        others.length > 0 && (
          <Button variant="plain" label={t('otherLanguages')} onPress={() => setShowsAll(true)} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
