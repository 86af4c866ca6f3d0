import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Further lines under the title. No controls: they belong in `trailing`. */
  children?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Outside the row's own target, so that it may hold buttons. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** No side padding, for a page that has its own. */
  flush?: boolean;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  children,
  icon,
  leading,
  trailing,
  chevron,
  onPress,
  onLongPress,
  selected,
  destructive,
  disabled,
  flush,
  testID,
}: Props) {
  const styles = useStyles();
  const main = [styles.main, !flush && styles.inset, !!trailing && styles.beforeTrailing];
  const content = (
    <>
      {icon ? <Icon name={icon} color={destructive ? 'danger' : 'muted'} /> : leading}
      <View style={styles.lines}>
        <Text variant="label" color={destructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {chevron && <Icon name="chevron-forward" size={17} color="muted" />}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({ pressed }) => [main, pressed && styles.pressed, disabled && styles.disabled]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {!!trailing && <View style={[styles.trailing, !flush && styles.trailingInset]}>{trailing}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  main: {
    flex: 1,
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
  },
  inset: { paddingHorizontal: space.lg },
  beforeTrailing: { paddingRight: space.sm },
  lines: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  trailingInset: { paddingRight: space.sm },
  selected: { backgroundColor: colors.accentTint },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
