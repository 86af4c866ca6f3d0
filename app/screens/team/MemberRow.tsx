import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionList } from '@components/ActionList';
import { Badge } from '@components/Badge';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import { Row } from '@components/Row';
import type { Member } from '@core/api/team.routes';
import { useApiMutation } from '@features/api/hooks';

interface Props {
  member: Member;
  isMe: boolean;
  manageable: boolean;
}

export function MemberRow({ member, isMe, manageable }: Props) {
  const { t } = useTranslation(['team', 'common']);
  const { projectId: id, userId, displayName: name, email, role } = member;
  const [choosing, setChoosing] = useState(false);
  const remove = useApiMutation('DELETE /projects/:id/members/:userId');
  const handOver = useApiMutation('PUT /projects/:id/owner');

  const ask = (action: 'remove' | 'handOver') =>
    confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      destructive: action === 'remove',
    });

  return (
    <>
      <Row
        flush
        icon="person-circle-outline"
        title={isMe ? t('you', { name }) : name}
        subtitle={email}
        trailing={
          role === 'owner' ? (
            <View>
              <Badge label={t('owner')} />
            </View>
          ) : (
            manageable && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('manage', { name })}
                onPress={() => setChoosing(true)}
              />
            )
          )
        }
      />
      <ActionList
        visible={choosing}
        title={name}
        onClose={() => setChoosing(false)}
        actions={[
          {
            icon: 'key-outline',
            label: t('handOver.action'),
            onPress: async () =>
              (await ask('handOver')) && handOver.mutate({ params: { id }, body: { userId } }),
          },
          {
            icon: 'person-remove-outline',
            label: t('remove.action'),
            destructive: true,
            onPress: async () => (await ask('remove')) && remove.mutate({ params: { id, userId } }),
          },
        ]}
      />
    </>
  );
}
