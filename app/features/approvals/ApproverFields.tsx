import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import type { DraftApprover } from '@core/approvals/planDraft';
import { size, space } from '@design/tokens';

interface Props {
  approver: DraftApprover;
  needsEmail: boolean;
  errorOf: (field: 'name' | 'email') => string | undefined;
  autoFocus?: boolean;
  onChange: (approver: DraftApprover) => void;
  onSubmit?: () => void;
}

/** A guest's name and address, or a team member as they are. */
export function ApproverFields({ approver, needsEmail, errorOf, autoFocus, onChange, onSubmit }: Props) {
  const { t } = useTranslation('approvals');
  if (approver.userId) {
    return (
      <View style={styles.member}>
        <Icon name="person-circle-outline" size={32} color="muted" />
        <View style={styles.words}>
          <Text variant="label">{approver.name}</Text>
          <Text variant="caption" color={errorOf('name') ? 'danger' : 'muted'}>
            {errorOf('name') ?? `${t('person.member')} · ${approver.email}`}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.guest}>
      <TextField
        label={t('person.name')}
        value={approver.name}
        error={errorOf('name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(name) => onChange({ ...approver, name })}
        onSubmitEditing={onSubmit}
        containerStyle={styles.name}
      />
      <TextField
        label={t(needsEmail ? 'person.emailNeeded' : 'person.email')}
        value={approver.email}
        error={errorOf('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(email) => onChange({ ...approver, email })}
        onSubmitEditing={onSubmit}
        containerStyle={styles.email}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  member: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  guest: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  name: { flexGrow: 2, flexBasis: 160 },
  email: { flexGrow: 3, flexBasis: 220 },
});
