import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import type { Project } from '@core/api/projects.routes';
import { space } from '@design/tokens';
import { formatDue, isOverdue } from './formatDue';

const looks = {
  none: { icon: 'create-outline', color: 'muted' },
  waiting_for_me: { icon: 'alert-circle', color: 'accent' },
  waiting_for_others: { icon: 'time-outline', color: 'warning' },
  changes_requested: { icon: 'arrow-undo', color: 'danger' },
  approved: { icon: 'checkmark-circle', color: 'success' },
} as const;

/** "Waiting for Supervisor · due Friday", and the like. */
export function ProjectStatusLine({
  project,
  always,
}: {
  /** Also where approval was never requested. */
  always?: boolean;
  project: Pick<Project, 'approval' | 'currentVersionNumber'>;
}) {
  const { t } = useTranslation('approvals');
  const { state, versionNumber: number, stageName, dueAt } = project.approval;
  if (number === null && !always) return null;

  const status = t(`status.${number === null ? 'notRequested' : state}`, { stage: stageName, number });
  const isAboutOlder = state !== 'none' && number !== project.currentVersionNumber;
  const late = dueAt !== null && isOverdue(dueAt);
  const parts = [
    isAboutOlder ? t('status.onVersion', { status, number }) : status,
    dueAt && t(late ? 'overdue' : 'due', { date: formatDue(dueAt) }),
  ];
  const color = late ? 'danger' : looks[state].color;
  return (
    <View style={styles.line}>
      <Icon name={looks[state].icon} size={14} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} style={styles.words}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1, fontWeight: '600' },
});
