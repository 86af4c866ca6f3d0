import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { newPassword, passwordLength } from '@core/api/accounts.routes';
import { size, space } from '@design/tokens';
import { i18n } from '@i18n/i18n';

interface Props {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onSubmitEditing: () => void;
  error?: string;
  /** One that is being chosen, and not one that is being checked. */
  isNew?: boolean;
  autoFocus?: boolean;
}

export function newPasswordProblem(typed: string): string | undefined {
  if (newPassword.safeParse(typed).success) return undefined;
  return i18n.t(typed.length < passwordLength.min ? 'auth:tooShort' : 'auth:tooLong', passwordLength);
}

export function PasswordField({ isNew, ...field }: Props) {
  const { t } = useTranslation('auth');
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label">{field.label}</Text>
      <View>
        <TextField
          {...field}
          hideLabel
          hint={isNew ? t('passwordHint', passwordLength) : undefined}
          secureTextEntry={!revealed}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint="go"
          style={styles.input}
        />
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(revealed ? 'hideTyping' : 'showTyping')}
          onPress={() => setRevealed(!revealed)}
          style={styles.reveal}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { paddingRight: size.target },
  reveal: { position: 'absolute', top: 0, right: 0 },
});
