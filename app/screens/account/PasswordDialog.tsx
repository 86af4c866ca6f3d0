import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import { useApiMutation } from '@features/api/hooks';
import { newPasswordProblem, PasswordField } from '@features/auth/PasswordField';

export function PasswordDialog({ hasPassword, onClose }: { hasPassword: boolean; onClose: () => void }) {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const [currentPassword, setCurrentPassword] = useState('');
  const [password, setPassword] = useState('');
  const [problem, setProblem] = useState<string>();
  const change = useApiMutation('PUT /account/password', {
    silent: true,
    onSuccess() {
      onClose();
      showToast(t('password.saved'));
    },
  });
  const aboutCurrent = change.error?.field === 'currentPassword';

  function save() {
    const found = newPasswordProblem(password);
    setProblem(found);
    if (!found && !change.isPending) change.mutate({ body: { password, currentPassword } });
  }

  return (
    <Dialog
      visible
      keepOpen
      title={t(hasPassword ? 'password.change' : 'password.set')}
      onClose={onClose}
      cancellable
      buttons={[<Button key="save" label={t('common:save')} busy={change.isPending} onPress={save} />]}
    >
      {hasPassword && (
        <PasswordField
          label={t('password.current')}
          value={currentPassword}
          onChangeText={setCurrentPassword}
          onSubmitEditing={save}
          error={aboutCurrent ? t('password.wrong') : undefined}
          autoFocus
        />
      )}
      <PasswordField
        isNew
        label={t('auth:newPassword')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={save}
        error={problem ?? (aboutCurrent ? undefined : change.error?.message)}
        autoFocus={!hasPassword}
      />
      <Text variant="caption" color="muted">
        {t('password.endsSessions')}
      </Text>
    </Dialog>
  );
}
