import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import { QueryState } from '@components/QueryState';
import { LineDialog } from '@components/LineDialog';
import { Row } from '@components/Row';
import { SectionHeader } from '@components/SectionHeader';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import { passkeyLabel, type Passkey } from '@core/api/accounts.routes';
import { limits } from '@core/limits';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { useApiList, useApiMutation } from '@features/api/hooks';
import { createPasskey } from '@features/auth/passkeys';
import { timeAgo } from '@utils/dates';

export function PasskeySection() {
  const { t } = useTranslation(['account', 'common']);
  const passkeys = useApiList('GET /account/passkeys');
  const [renaming, setRenaming] = useState<Passkey>();
  const remove = useApiMutation('DELETE /account/passkeys/:passkey');
  const rename = useApiMutation('PATCH /account/passkeys/:passkey', {
    silent: true,
    onSuccess: () => setRenaming(undefined),
  });
  const add = useMutation({
    async mutationFn() {
      const credential = await createPasskey(await api('POST /account/passkeys/challenge'));
      if (!credential) return showToast(t('passkeys.cancelled'));
      await api('POST /account/passkeys', { body: { credential } });
      await passkeys.refetch();
      showToast(t('passkeys.added'));
    },
    onError: (error) => showToast(errorMessage(error), { tone: 'error' }),
  });

  async function askToRemove({ id, label }: Passkey) {
    const question = {
      title: t('passkeys.removeTitle', { label }),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common:remove'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate({ params: { passkey: id } });
  }

  const row = (passkey: Passkey) => {
    const { id, label, createdAt, lastUsedAt } = passkey;
    return (
      <Row
        key={id}
        flush
        icon="finger-print"
        title={label}
        subtitle={t(lastUsedAt ? 'passkeys.usedAt' : 'passkeys.addedAt', {
          when: timeAgo(lastUsedAt ?? createdAt),
        })}
        trailing={
          <>
            <IconButton
              icon="pencil-outline"
              label={t('passkeys.rename', { label })}
              onPress={() => setRenaming(passkey)}
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('passkeys.remove', { label })}
              onPress={() => askToRemove(passkey)}
            />
          </>
        }
      />
    );
  };

  return (
    <View>
      <SectionHeader
        title={t('passkeys.title')}
        action={
          <Button
            variant="plain"
            icon="add"
            label={t('passkeys.add')}
            busy={add.isPending}
            onPress={add.mutate}
          />
        }
      />
      <QueryState query={passkeys} empty={<Text color="muted">{t('passkeys.none')}</Text>}>
        {(items) => items.map(row)}
      </QueryState>
      {renaming && (
        <LineDialog
          title={t('passkeys.renameTitle')}
          label={t('passkeys.label')}
          initial={renaming.label}
          rule={passkeyLabel}
          ruleWords={t('nameRule', { max: limits.personNameLength })}
          saving={rename}
          onSave={(label) => rename.mutate({ params: { passkey: renaming.id }, body: { label } })}
          onClose={() => {
            setRenaming(undefined);
            rename.reset();
          }}
        />
      )}
    </View>
  );
}
