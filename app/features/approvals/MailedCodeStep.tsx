import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { space } from '@design/tokens';
import { errorMessage } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { linkCall, type PersonalLink } from './linkCall';

interface Props {
  link: PersonalLink;
  /** Undefined until a code has been mailed. */
  code: string | undefined;
  error?: string;
  onChange: (code: string) => void;
}

export function MailedCodeStep({ link, code, error, onChange }: Props) {
  const { t } = useTranslation('decision');
  const mailing = useMutation({
    mutationFn: () => lightApi('POST /review/:token/approval/code', linkCall(link)),
    onSuccess: () => onChange(''),
  });
  const isMailed = code !== undefined;
  return (
    <View style={styles.step}>
      {isMailed ? (
        <TextField
          autoFocus
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          error={error}
          onChangeText={onChange}
        />
      ) : (
        <Text>{t('code.needed')}</Text>
      )}
      {mailing.error && <Banner tone="danger" message={errorMessage(mailing.error)} />}
      <Button
        variant={isMailed ? 'plain' : 'primary'}
        label={t(isMailed ? 'code.again' : 'code.send')}
        busy={mailing.isPending}
        onPress={mailing.mutate}
      />
      {/* A chat app's browser often reloads the page while its user is in their mail. */}
      {!isMailed && <Button variant="plain" label={t('code.have')} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: space.sm } });
