import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { Text } from '@components/Text';
import type { RoundStageView, RoundView } from '@core/approvals/round.schema';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { formatDue, isOverdue } from '@features/approvals/formatDue';
import { StepMarker, stepMarkerSize } from '@features/approvals/StepMarker';
import { ApproverRow } from './ApproverRow';

interface Props {
  projectId: string;
  round: RoundView;
  stage: RoundStageView;
  number: number;
  /** The ids of the approvers who can still be replaced or revoked. */
  inPlan: string[];
}

export function StageStep({ projectId, round, stage, number, inPlan }: Props) {
  const { t } = useTranslation(['project', 'approvals']);
  const styles = useStyles();
  const { state, approvers } = stage;
  const isAhead = round.status === 'pending' && (state === 'open' || state === 'waiting');
  const dueAt = isAhead ? stage.dueAt : null;
  const late = dueAt !== null && isOverdue(dueAt);
  const terms = [
    t(`stage.${state === 'waiting' && !isAhead ? 'notReached' : state}`),
    isAhead && approvers.length > 1 && t(`stage.${stage.rule}`),
    isAhead && stage.requiresCode && t('stage.code'),
    dueAt && t(late ? 'approvals:overdue' : 'approvals:due', { date: formatDue(dueAt) }),
  ];
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <StepMarker number={number} state={state} />
        {number < round.stages.length && (
          <View style={[styles.line, state === 'passed' && styles.linePassed]} />
        )}
      </View>
      <View style={styles.body}>
        <Text style={styles.name}>
          <Text variant="label">{stage.name}</Text>
          <Text variant="caption" color={late ? 'danger' : 'muted'}>
            {`  ${terms.filter(Boolean).join(' · ')}`}
          </Text>
        </Text>
        {!!stage.skipReason && <Text style={styles.reason}>{stage.skipReason}</Text>}
        {stage.isStalled && (
          <View style={styles.stalled}>
            <Banner tone="warning" message={t('stage.stalled')} />
          </View>
        )}
        {approvers.map((approver) => (
          <ApproverRow
            key={approver.id}
            projectId={projectId}
            round={round}
            stage={stage}
            approver={approver}
            isInPlan={inPlan.includes(approver.id)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: stepMarkerSize, alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.divider },
  linePassed: { backgroundColor: colors.successFill },
  body: { flex: 1, paddingBottom: space.md },
  name: { paddingTop: 2, paddingRight: space.md },
  reason: {
    marginTop: space.xs,
    marginRight: space.md,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
  stalled: { paddingTop: space.xs, paddingRight: space.md },
}));
