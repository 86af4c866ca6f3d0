import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import type { ProjectApproval } from '@core/api/approvals.routes';
import type { Project } from '@core/api/projects.routes';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { ApprovalBadge } from '@features/approvals/ApprovalBadge';
import { useAppNavigation } from '@features/routing/routes';
import { RoundMenu } from './RoundMenu';
import { StageStep } from './StageStep';

/** Who has to say yes, who has, and to which version. */
export function ApprovalPanel({
  project,
  approval: { round, plan, versions },
}: {
  project: Project;
  approval: ProjectApproval;
}) {
  const { t } = useTranslation(['project', 'approvals']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const title = (
    <Text role="heading" aria-level={2} variant="subtitle">
      {t('approval.title')}
    </Text>
  );

  if (!round) {
    return (
      <View style={[styles.panel, styles.intro]}>
        <View>
          {title}
          <Text variant="caption" color="muted">
            {t('approval.intro')}
          </Text>
        </View>
        <Button
          variant="secondary"
          icon="ribbon-outline"
          label={t('approval.request')}
          onPress={() => navigation.navigate('ApprovalRequest', { projectId: project.id })}
        />
      </View>
    );
  }
  const inPlan = plan.stages.flatMap(({ approvers }) => approvers.map(({ id }) => id));
  const approved = round.status !== 'approved' && versions.find(({ status }) => status === 'approved');
  const about = [
    t('approval.round', { version: round.versionNumber, round: round.number }),
    round.status === 'cancelled' && t('approval.cancelled'),
  ];
  return (
    <View role="region" aria-label={t('approval.title')} style={styles.panel}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <View style={styles.titleLine}>
            {title}
            <View>
              <ApprovalBadge
                projectId={project.id}
                versionId={round.versionId}
                number={round.versionId === project.currentVersionId ? undefined : round.versionNumber}
              />
            </View>
          </View>
          <Text variant="caption" color="muted">
            {about.filter(Boolean).join(' · ')}
          </Text>
          {round.versionId !== project.currentVersionId && (
            <Text variant="caption" color="warning">
              {t('approval.editedSince', { number: project.currentVersionNumber })}
            </Text>
          )}
          {approved && (
            <Text variant="caption" color="muted">
              {t('approvals:notice.notCurrent', { number: approved.number })}
            </Text>
          )}
        </View>
        <RoundMenu project={project} round={round} />
      </View>
      <View role="list">
        {round.stages.map((stage, index) => (
          <StageStep
            key={stage.id}
            projectId={project.id}
            round={round}
            stage={stage}
            number={index + 1}
            inPlan={inPlan}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    gap: space.md,
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  intro: { paddingRight: space.lg, paddingBottom: space.lg },
  heading: { flexDirection: 'row' },
  titles: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
