import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { TextField } from '@components/TextField';
import { errorMessage } from '@features/api/ApiError';

interface Props {
  before: string;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function RewordDialog({ before, onSave, onClose }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const [text, setText] = useState(before);
  const save = useMutation({ mutationFn: () => onSave(text), onSuccess: onClose });
  return (
    <Dialog
      visible
      keepOpen={text !== before}
      title={t('thread.edit')}
      onClose={onClose}
      cancellable
      buttons={[
        <Button
          key="save"
          label={t('common:save')}
          busy={save.isPending}
          disabled={!text.trim()}
          onPress={save.mutate}
        />,
      ]}
    >
      <TextField
        multiline
        autoFocus
        hideLabel
        label={t('write.commentField')}
        value={text}
        onChangeText={setText}
        error={save.error ? errorMessage(save.error) : undefined}
      />
    </Dialog>
  );
}
