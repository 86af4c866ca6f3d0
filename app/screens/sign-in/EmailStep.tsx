import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { emailAddress } from '@core/fields';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { useServerField } from './useServerField';

interface Props {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ email, onEmailChange, onCodeSent }: Props) {
  const { t } = useTranslation('auth');
  const server = useServerField();
  // The code that signs in also creates the account, so only the words differ.
  const [isNew, setIsNew] = useState(false);
  const [error, setError] = useState<string>();

  const send = useMutation({
    async mutationFn() {
      const { data: address } = emailAddress.safeParse(email);
      setError(address ? undefined : t('badEmail'));
      if (!(await server.connect()) || !address) return;
      await api('POST /auth/code', { body: { email: address } });
      onCodeSent(address);
    },
    onError: (failure) => setError(errorMessage(failure)),
  });
  const submit = () => send.isPending || send.mutate();

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {t(isNew ? 'signUp' : 'signIn')}
      </Text>
      {server.field}
      <TextField
        label={t('email')}
        hint={t('emailHint')}
        error={error}
        value={email}
        onChangeText={onEmailChange}
        onSubmitEditing={submit}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('sendCode')} busy={send.isPending} onPress={submit} />
      <Button variant="plain" label={t(isNew ? 'toSignIn' : 'toSignUp')} onPress={() => setIsNew(!isNew)} />
    </>
  );
}
