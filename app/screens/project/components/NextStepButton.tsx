import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import type { ProjectApproval } from '@core/api/approvals.routes';
import type { Project } from '@core/api/projects.routes';
import { nextStepOf } from '@core/approvals/nextStep';
import { space } from '@design/tokens';
import { useApiMutation } from '@features/api/hooks';
import { useSession } from '@features/auth/session';
import { useAppNavigation } from '@features/routing/routes';
import type { OpenWork } from '../hooks/useOpenWork';
import { canBeNudged, useChasing } from '../hooks/useChasing';
import { MemberDecision } from './MemberDecision';

/** The steps that are taken on another screen. */
const elsewhere = {
  share: { screen: 'Share', icon: 'link-outline' },
  send_version: { screen: 'Share', icon: 'paper-plane-outline' },
  request_approval: { screen: 'ApprovalRequest', icon: 'ribbon-outline' },
  fix_stage: { screen: 'ApprovalRequest', icon: 'person-add-outline' },
  review_comments: { screen: 'Feedback', icon: 'chatbubble-outline' },
  apply_suggestions: { screen: 'Suggestions', icon: 'sparkles-outline' },
  edit: { screen: 'Editor', icon: 'cut-outline' },
  export: { screen: 'Export', icon: 'download-outline' },
} as const;

interface Props {
  project: Project;
  approval: ProjectApproval;
  work: OpenWork;
}

export function NextStepButton({ project, approval: { round }, work }: Props) {
  const { t } = useTranslation('project');
  const navigation = useAppNavigation();
  const userId = useSession(({ user }) => user?.id);
  const chasing = useChasing();
  const starting = useApiMutation('POST /versions/:id/approval');

  const stage = round?.stages.find(({ state }) => state === 'open');
  const awaited = stage?.approvers.filter(({ isAwaited }) => isAwaited) ?? [];
  const me = awaited.find((approver) => approver.userId === userId);
  const number = project.currentVersionNumber;
  const step = nextStepOf({
    ...work,
    currentVersionNumber: number,
    round: round && { ...round, isStalled: !!stage?.isStalled, awaitsMe: !!me },
  });
  const namesOf = (people: typeof awaited) => chasing.joinNames(people.map(({ name }) => name));

  if (step === 'decide') {
    return (
      round &&
      me && (
        <Hinted hint={t('next.yourTurn', { number: round.versionNumber })}>
          <MemberDecision key={round.id + me.id} round={round} approver={me} />
        </Hinted>
      )
    );
  }
  if (step === 'next_round') {
    return (
      <Hinted hint={stage && t('next.supersedes', { number: round?.versionNumber })}>
        <Button
          icon="paper-plane-outline"
          label={t('next.next_round', { number })}
          busy={starting.isPending}
          onPress={() => starting.mutate({ params: { id: project.currentVersionId } })}
        />
      </Hinted>
    );
  }
  if (step === 'nudge') {
    const nudgeable = awaited.filter(canBeNudged);
    const unmailed = awaited.filter(({ email }) => !email);
    const byHand =
      unmailed.find(({ hasOpened }) => !hasOpened) ?? (nudgeable.length > 0 ? undefined : unmailed[0]);
    return (
      <Hinted hint={t('next.waitingFor', { names: namesOf(awaited) })}>
        {byHand ? (
          <Button
            icon="copy-outline"
            label={t('approver.copyLink', { name: byHand.name })}
            onPress={() => chasing.copyLink(byHand)}
          />
        ) : (
          <Button
            variant="secondary"
            icon="notifications-outline"
            label={nudgeable.length > 0 ? t('next.nudge', { names: namesOf(nudgeable) }) : t('next.nudged')}
            disabled={nudgeable.length === 0}
            busy={chasing.isNudging}
            onPress={() => chasing.nudge(project.currentVersionId)}
          />
        )}
      </Hinted>
    );
  }
  const { screen, icon } = elsewhere[step];
  const count = step === 'review_comments' ? work.openComments : work.approvedSuggestions;
  return (
    <Button
      icon={icon}
      label={t(`next.${step}`, { number, count })}
      onPress={() => navigation.navigate(screen, { projectId: project.id })}
    />
  );
}

function Hinted({ hint, children }: { hint?: string; children: ReactNode }) {
  return (
    <View style={styles.hinted}>
      {!!hint && (
        <Text variant="caption" color="muted" center numberOfLines={2}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hinted: { gap: space.xs } });
