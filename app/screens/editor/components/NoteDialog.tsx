import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { TextField } from '@components/TextField';
import { typedText } from '@core/fields';
import { limits } from '@core/limits';
import { useWordsProblem } from '../tools/WordsField';

const noteSchema = typedText(0, limits.noteLength);

interface Props {
  visible: boolean;
  onSave: (note: string) => void;
  onClose: () => void;
}

export function NoteDialog({ visible, onSave, onClose }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  const [note, setNote] = useState('');
  const problem = useWordsProblem(noteSchema, note);
  function save() {
    onSave(note);
    setNote('');
    onClose();
  }
  return (
    <Dialog
      keepOpen
      visible={visible}
      title={t('save.withNote')}
      onClose={onClose}
      cancellable
      buttons={[<Button key="save" label={t('common:save')} disabled={!!problem} onPress={save} />]}
    >
      <TextField
        multiline
        autoFocus
        label={t('save.note')}
        value={note}
        onChangeText={setNote}
        error={problem}
      />
    </Dialog>
  );
}
