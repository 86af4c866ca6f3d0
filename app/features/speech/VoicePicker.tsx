import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { QueryState } from '@components/QueryState';
import { Row } from '@components/Row';
import { speechQuery } from './useSpeechAudio';
import { useVoices } from './useVoices';
import { VoiceList } from './VoiceList';

interface Props {
  projectId: string;
  /** A voice's id, or `default`. */
  value: string;
  /** What is to be read; its language decides which voices come first. */
  text: string;
  onChange: (voiceId: string) => void;
}

/** One row with the chosen voice. It opens the list of voices, with their samples. */
export function VoicePicker({ projectId, value, text, onChange }: Props) {
  const { t } = useTranslation(['speech', 'common']);
  const [open, setOpen] = useState(false);
  const voices = useVoices();
  const find = (id: string | undefined) => voices.data?.items.find((voice) => voice.id === id);
  // Unless the list is open it only reads the cache, since the text may be half typed.
  const automatic = find(
    useQuery({ ...speechQuery(projectId, { text, voice: 'default' }), enabled: open }).data?.voice,
  );
  const chosen = find(value);
  const close = () => setOpen(false);

  function choose(voiceId: string) {
    close();
    if (voiceId !== value) onChange(voiceId);
  }

  return (
    <>
      <Row
        flush
        chevron
        icon="person-circle-outline"
        title={t('chosenVoice', { name: value === 'default' ? t('automatic') : (chosen?.name ?? value) })}
        subtitle={
          value === 'default'
            ? automatic && `${automatic.name} · ${automatic.description}`
            : chosen?.description
        }
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title={t('voice')}
        onClose={close}
        buttons={[<Button key="close" variant="secondary" label={t('common:close')} onPress={close} />]}
      >
        <QueryState query={voices}>
          {({ items }) => (
            <VoiceList
              projectId={projectId}
              voices={items}
              value={value}
              automatic={automatic}
              onChoose={choose}
            />
          )}
        </QueryState>
      </Dialog>
    </>
  );
}
