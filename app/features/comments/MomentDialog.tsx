import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { TextField } from '@components/TextField';
import { readTypedMoment, type MomentProblem } from '@core/review/typedMoment';
import { formatTimecode } from '@core/timeline/timecode';
import type { Moment } from './composerStore';
import type { Composer } from './useComposer';

interface Props {
  composer: Composer;
  moment: Moment;
  onClose: () => void;
}

export function MomentDialog({ composer: { playback, setMoment }, moment, onClose }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const [typed, setTyped] = useState({
    from: formatTimecode(moment.timeMs),
    until: moment.endMs === undefined ? '' : formatTimecode(moment.endMs),
  });
  const [fault, setFault] = useState<MomentProblem>();
  const length = formatTimecode(playback.getState().durationMs);

  function apply() {
    const span = readTypedMoment(typed, moment, playback.getState());
    if ('problem' in span) return setFault(span);
    playback.pause();
    playback.seek(span.timeMs);
    setMoment(span);
    onClose();
  }

  return (
    <Dialog
      visible
      title={t('time.title')}
      onClose={onClose}
      cancellable
      buttons={[<Button key="done" label={t('common:done')} onPress={apply} />]}
    >
      {(['from', 'until'] as const).map((field) => (
        <TextField
          autoFocus={field === 'from'}
          key={field}
          label={t(`time.${field}Field`)}
          placeholder="00:00"
          value={typed[field]}
          error={fault?.field === field ? t(`time.${fault.problem}`, { length }) : undefined}
          onChangeText={(text) => setTyped({ ...typed, [field]: text })}
          onSubmitEditing={apply}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
        />
      ))}
    </Dialog>
  );
}
