import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { TextField } from '@components/TextField';
import { showToast } from '@components/toast';
import { emailAddress } from '@core/fields';
import { useApiMutation } from '@features/api/hooks';

export function InviteForm({ projectId }: { projectId: string }) {
  const { t } = useTranslation(['team', 'auth']);
  const [typed, setTyped] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const invite = useApiMutation('POST /projects/:id/invitations', {
    silent: true,
    onSuccess(_team, { body }) {
      setTyped((now) => (emailAddress.safeParse(now).data === body.email ? '' : now));
      showToast(t('invited', body));
    },
  });

  function submit() {
    const { data: email } = emailAddress.safeParse(typed);
    setIsMalformed(!email);
    if (email && !invite.isPending) invite.mutate({ params: { id: projectId }, body: { email } });
  }

  return (
    <>
      <TextField
        label={t('inviteLabel')}
        hint={t('inviteHint')}
        error={isMalformed ? t('auth:badEmail') : invite.error?.message}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button icon="person-add-outline" label={t('invite')} busy={invite.isPending} onPress={submit} />
    </>
  );
}
