import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineDialog } from '@components/LineDialog';
import { Row } from '@components/Row';
import type { User } from '@core/api/accounts.routes';
import { limits } from '@core/limits';
import { personName } from '@core/fields';
import { useApiMutation } from '@features/api/hooks';
import { setUser } from '@features/auth/session';
import { PasswordDialog } from './PasswordDialog';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const [editing, setEditing] = useState<'name' | 'password'>();
  const rename = useApiMutation('PATCH /account', {
    silent: true,
    onSuccess(renamed) {
      void setUser(renamed);
      setEditing(undefined);
    },
  });

  function close() {
    setEditing(undefined);
    rename.reset();
  }

  return (
    <View>
      <Row flush icon="mail-outline" title={t('email')} subtitle={user.email} />
      <Row
        flush
        chevron
        icon="person-outline"
        title={t('name')}
        subtitle={user.displayName}
        onPress={() => setEditing('name')}
      />
      <Row
        flush
        chevron
        icon="lock-closed-outline"
        title={t('password.title')}
        subtitle={t(user.hasPassword ? 'password.change' : 'password.none')}
        onPress={() => setEditing('password')}
      />
      {editing === 'name' && (
        <LineDialog
          title={t('changeName')}
          label={t('name')}
          initial={user.displayName}
          rule={personName}
          ruleWords={t('nameRule', { max: limits.personNameLength })}
          saving={rename}
          onSave={(displayName) => rename.mutate({ body: { displayName } })}
          onClose={close}
        />
      )}
      {editing === 'password' && <PasswordDialog hasPassword={user.hasPassword} onClose={close} />}
    </View>
  );
}
