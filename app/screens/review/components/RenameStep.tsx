import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { TextField } from '@components/TextField';
import { writeStored } from '@data/deviceStorage';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { refreshReview } from '../hooks/reviewCache';
import { rememberedNameKey, type LinkCall } from '../hooks/useReviewLink';

/** For the inside of a dialog. */
export function RenameStep({ call, before, onDone }: { call: LinkCall; before: string; onDone: () => void }) {
  const { t } = useTranslation(['review', 'common']);
  const [name, setName] = useState(before);
  const rename = useMutation({
    async mutationFn() {
      await lightApi('PATCH /review/:token/reviewer', { ...call, body: { name } });
      await Promise.all([writeStored(rememberedNameKey, name.trim()), refreshReview(call.params.token)]);
    },
    onSuccess: onDone,
  });
  return (
    <>
      <TextField
        autoFocus
        label={t('join.name')}
        hint={t('join.nameHint')}
        error={rename.error ? errorMessage(rename.error) : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => rename.mutate()}
        autoComplete="name"
      />
      <Button label={t('common:save')} busy={rename.isPending} onPress={rename.mutate} />
    </>
  );
}
