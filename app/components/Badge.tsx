import { StyleSheet, View } from 'react-native';
import { useTheme } from '@design/theme';
import { radius, space } from '@design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A blue count, or nothing at zero. `label` says what is counted: "3 unread comments". */
export function CountBadge({ count, label }: { count: number; label: string }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.count, { backgroundColor: colors.accentFill }]}
    >
      <Text variant="caption" color="onFill" center tabular style={styles.label}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
  label: { flexShrink: 1, fontWeight: '600' },
});
