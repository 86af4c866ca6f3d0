import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@components/Icon';
import { Text } from '@components/Text';
import type { HistoryKind } from '@core/approvals/options';
import type { HistoryEntry } from '@core/approvals/round.schema';
import { themedStyles } from '@design/theme';
import { space, type Colors } from '@design/tokens';
import { formatMoment } from '@utils/dates';

/** A color marks the entries that someone will later ask about. */
const looks: Record<HistoryKind, { icon: IconName; color?: keyof Colors }> = {
  plan_changed: { icon: 'list-outline' },
  approver_added: { icon: 'person-add-outline' },
  approver_revoked: { icon: 'person-remove-outline' },
  round_started: { icon: 'paper-plane-outline' },
  stage_opened: { icon: 'arrow-forward' },
  approved: { icon: 'checkmark-circle', color: 'success' },
  changes_requested: { icon: 'arrow-undo', color: 'danger' },
  decision_withdrawn: { icon: 'remove-circle-outline', color: 'warning' },
  stage_passed: { icon: 'checkmark' },
  stage_skipped: { icon: 'play-skip-forward', color: 'warning' },
  round_approved: { icon: 'ribbon', color: 'success' },
  round_superseded: { icon: 'swap-horizontal' },
  round_cancelled: { icon: 'close-circle-outline' },
  nudged: { icon: 'notifications-outline' },
  reminded: { icon: 'alarm-outline' },
  shared_early: { icon: 'warning-outline', color: 'warning' },
};

export function HistoryRow({
  entry: { kind, summary, note, identifiedBy, createdAt },
}: {
  entry: HistoryEntry;
}) {
  const { t } = useTranslation('approvals');
  const styles = useStyles();
  const { icon, color } = looks[kind];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={21} color={color ?? 'muted'} />
      <View style={styles.words}>
        <Text variant={color ? 'label' : 'body'}>{summary}</Text>
        {!!note && (
          <Text selectable style={styles.note}>
            {note}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {[formatMoment(createdAt), identifiedBy && t(`identifiedBy.${identifiedBy}`)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
  note: { paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
