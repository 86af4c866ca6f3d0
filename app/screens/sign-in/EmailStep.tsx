import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { emailAddress } from '@core/fields';
import { api } from '@features/api/api';
import { ApiError, errorMessage } from '@features/api/ApiError';
import { PasswordField } from '@features/auth/PasswordField';
import { startSession } from '@features/auth/session';
import { PasskeyButton } from './PasskeyButton';
import { useServerField } from './useServerField';

export interface SentCode {
  email: string;
  resetsPassword: boolean;
}

interface Props {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (sent: SentCode) => void;
}

type Way = 'code' | 'password' | 'reset';

export function EmailStep({ email, onEmailChange, onCodeSent }: Props) {
  const { t } = useTranslation('auth');
  const server = useServerField();
  // The code that signs in also creates the account, so for signing up only the words differ.
  const [mode, setMode] = useState<'code' | 'password' | 'signUp'>('code');
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<{ email?: string; password?: string }>({});
  const byPassword = mode === 'password';
  const isNew = mode === 'signUp';

  const send = useMutation({
    async mutationFn(way: Way) {
      const { data: address } = emailAddress.safeParse(email);
      const lacksPassword = way === 'password' && !password;
      setErrors({
        email: address ? undefined : t('badEmail'),
        password: lacksPassword ? t('noPassword') : undefined,
      });
      if (!(await server.connect()) || !address || lacksPassword) return;
      if (way === 'password')
        return startSession(await api('POST /auth/password', { body: { email: address, password } }));
      await api('POST /auth/code', { body: { email: address } });
      onCodeSent({ email: address, resetsPassword: way === 'reset' });
    },
    onError(failure, way) {
      const aboutEmail = way !== 'password' || (failure instanceof ApiError && failure.field === 'email');
      setErrors({ [aboutEmail ? 'email' : 'password']: errorMessage(failure) });
    },
  });
  const start = (way: Way) => send.isPending || send.mutate(way);
  const submit = () => start(byPassword ? 'password' : 'code');
  const isResetting = send.isPending && send.variables === 'reset';

  function switchTo(next: typeof mode) {
    setMode(next);
    setErrors({});
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {t(isNew ? 'signUp' : 'signIn')}
      </Text>
      {server.field}
      <TextField
        label={t('email')}
        hint={byPassword ? undefined : t('emailHint')}
        error={errors.email}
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
      {byPassword && (
        <PasswordField
          label={t('password')}
          error={errors.password}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          autoFocus={!!email}
        />
      )}
      <Button
        label={t(byPassword ? 'signIn' : 'sendCode')}
        busy={send.isPending && !isResetting}
        onPress={submit}
      />
      {!isNew && <PasskeyButton connect={server.connect} />}
      <View style={styles.links}>
        {!isNew && (
          <Button
            variant="plain"
            label={t(byPassword ? 'useCode' : 'usePassword')}
            onPress={() => switchTo(byPassword ? 'code' : 'password')}
          />
        )}
        {byPassword && (
          <Button variant="plain" label={t('forgot')} busy={isResetting} onPress={() => start('reset')} />
        )}
        <Button
          variant="plain"
          label={t(isNew ? 'toSignIn' : 'toSignUp')}
          onPress={() => switchTo(isNew ? 'code' : 'signUp')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
