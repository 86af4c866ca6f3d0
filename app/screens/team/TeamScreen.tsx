import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import { QueryState } from '@components/QueryState';
import { Row } from '@components/Row';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { Text } from '@components/Text';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useApi, useApiMutation } from '@features/api/hooks';
import { useSession } from '@features/auth/session';
import type { ScreenProps } from '@features/routing/routes';
import { timeAgo } from '@utils/dates';
import { InviteForm } from './InviteForm';
import { MemberRow } from './MemberRow';

export default function TeamScreen({ route, navigation }: ScreenProps<'Team'>) {
  const { t } = useTranslation('team');
  const wide = useIsWide();
  const params = { id: route.params.projectId };
  const myId = useSession((session) => session.user?.id);
  const project = useApi('GET /projects/:id', { params });
  const team = useApi('GET /projects/:id/team', { params });
  const withdraw = useApiMutation('DELETE /projects/:id/invitations/:invitationId');
  const leave = useApiMutation('POST /projects/:id/leave', { onSuccess: () => navigation.popToTop() });
  const isOwner = !!team.data?.members.some(({ userId, role }) => userId === myId && role === 'owner');
  const inviteForm = isOwner && <InviteForm projectId={params.id} />;

  async function askToLeave() {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    };
    if (await confirm(question)) leave.mutate({ params });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={project.data?.title}
      onBack={navigation.goBack}
      side={inviteForm && <View style={styles.side}>{inviteForm}</View>}
    >
      <QueryState query={team}>
        {({ members, invitations }) => (
          <>
            {!wide && inviteForm}
            <View>
              <SectionHeader title={t('members')} />
              {members.map((member) => (
                <MemberRow
                  key={member.userId}
                  member={member}
                  isMe={member.userId === myId}
                  manageable={isOwner}
                />
              ))}
            </View>
            {invitations.length > 0 && (
              <View>
                <SectionHeader title={t('invitations')} />
                {invitations.map(({ id, email, createdAt }) => (
                  <Row
                    key={id}
                    flush
                    icon="mail-outline"
                    title={email}
                    subtitle={t('invitedAt', { when: timeAgo(createdAt) })}
                    trailing={
                      isOwner && (
                        <IconButton
                          icon="close"
                          label={t('withdraw', { email })}
                          onPress={() => withdraw.mutate({ params: { ...params, invitationId: id } })}
                        />
                      )
                    }
                  />
                ))}
              </View>
            )}
            <Text variant="caption" color="muted">
              {t('roles')}
            </Text>
            {!isOwner && (
              <Button
                variant="plainDanger"
                label={t('leave.action')}
                busy={leave.isPending}
                onPress={askToLeave}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ side: { padding: space.lg, gap: space.lg } });
