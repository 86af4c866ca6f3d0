import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { showToast } from '@components/toast';
import { mailedCode } from '@core/api/accounts.routes';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { useApiMutation } from '@features/api/hooks';
import { newPasswordProblem, PasswordField } from '@features/auth/PasswordField';
import { startSession } from '@features/auth/session';
import type { SentCode } from './EmailStep';

export function CodeStep({ email, resetsPassword, onBack }: SentCode & { onBack: () => void }) {
  const { t } = useTranslation('auth');
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [password, setPassword] = useState('');
  const [passwordError, setPasswordError] = useState<string>();

  const verify = useMutation({
    mutationFn: async (code: string) =>
      startSession(
        resetsPassword
          ? await api('POST /auth/password/reset', { body: { email, code, password } })
          : await api('POST /auth/verify', { body: { email, code } }),
      ),
    onError: (failure) => setError(errorMessage(failure)),
  });
  const resend = useApiMutation('POST /auth/code', {
    onSuccess() {
      setTyped('');
      setError(undefined);
      showToast(t('resent'));
    },
  });

  function submit() {
    const code = mailedCode.safeParse(typed).data ?? '';
    const complete = /^\d{6}$/.test(code);
    setError(complete ? undefined : t('badCode'));
    const problem = resetsPassword ? newPasswordProblem(password) : undefined;
    setPasswordError(problem);
    if (complete && !problem && !verify.isPending) verify.mutate(code);
  }

  return (
    <>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {t('checkMail')}
        </Text>
        <Text color="muted">{t('sentTo', { email })}</Text>
      </View>
      <TextField
        label={t('code')}
        error={error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        style={styles.code}
      />
      {resetsPassword && (
        <PasswordField
          isNew
          label={t('newPassword')}
          error={passwordError}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      )}
      <Button
        label={t(resetsPassword ? 'saveAndSignIn' : 'signIn')}
        busy={verify.isPending}
        onPress={submit}
      />
      <View style={styles.links}>
        <Button variant="plain" label={t('otherEmail')} onPress={onBack} />
        <Button
          variant="plain"
          label={t('resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 6, textAlign: 'center', fontVariant: ['tabular-nums'] },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
