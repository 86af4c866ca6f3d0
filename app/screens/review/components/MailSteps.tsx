import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { TextField } from '@components/TextField';
import { showToast } from '@components/toast';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { refreshReview } from '../hooks/reviewCache';
import type { LinkCall } from '../hooks/useReviewLink';

/** An address, then the code that was mailed to it. For the inside of a dialog. */
export function MailSteps({ call, onDone }: { call: LinkCall; onDone: () => void }) {
  const { t } = useTranslation(['review', 'common']);
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const ask = useMutation({
    mutationFn: () => lightApi('PUT /review/:token/mail', { ...call, body: { email } }),
  });
  const prove = useMutation({
    mutationFn: () => lightApi('POST /review/:token/mail/confirm', { ...call, body: { code } }),
    onSuccess() {
      showToast(t('mail.on'));
      void refreshReview(call.params.token);
      onDone();
    },
  });

  if (!ask.isSuccess)
    return (
      <>
        <TextField
          key="email"
          autoFocus
          label={t('mail.address')}
          hint={t('mail.hint')}
          error={ask.error ? errorMessage(ask.error) : undefined}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => ask.mutate()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
        <Button
          label={t('mail.sendCode')}
          busy={ask.isPending}
          disabled={!email.trim()}
          onPress={ask.mutate}
        />
      </>
    );
  return (
    <>
      <TextField
        key="code"
        autoFocus
        label={t('mail.code')}
        hint={t('mail.codeSent', { email })}
        error={prove.error ? errorMessage(prove.error) : undefined}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => prove.mutate()}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button
        label={t('mail.confirm')}
        busy={prove.isPending}
        disabled={!code.trim()}
        onPress={prove.mutate}
      />
      <Button variant="plain" label={t('common:back')} onPress={ask.reset} />
    </>
  );
}
