import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirm } from '@components/confirm';
import { Row } from '@components/Row';
import { signOut } from '@features/auth/session';
import { hasUnsentWork } from '@features/drafts/draftStore';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function LeavingSection() {
  const { t } = useTranslation('account');
  const [deleting, setDeleting] = useState(false);

  async function askToSignOut() {
    const question = {
      title: t('unsentTitle'),
      message: t('unsentMessage'),
      confirmLabel: t('signOutAnyway'),
      destructive: true,
    };
    if (!hasUnsentWork() || (await confirm(question))) await signOut();
  }

  return (
    <View>
      <Row flush icon="log-out-outline" title={t('signOut')} onPress={askToSignOut} />
      <Row
        flush
        destructive
        icon="trash-outline"
        title={t('deletion.open')}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </View>
  );
}
