import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

interface Props extends HeaderProps {
  /** Makes the subtitle one of several to choose from. */
  chooser?: { label: string; onPress: () => void };
}

export function Header({ title, subtitle, onBack, actions, chooser }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.indented]}>
        <Text role="heading" variant={subtitle ? 'subtitle' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <View style={styles.subtitle}>
            <Text
              variant="caption"
              color={chooser ? 'accent' : 'muted'}
              numberOfLines={1}
              style={styles.shrink}
            >
              {subtitle}
            </Text>
            {chooser && <Icon name="chevron-down" size={14} color="accent" />}
          </View>
        )}
        {chooser && (
          <Pressable
            role="button"
            aria-label={chooser.label}
            onPress={chooser.onPress}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          />
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrink: { flexShrink: 1 },
  target: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '100%', maxWidth: 240 },
  pressed: { backgroundColor: colors.background, opacity: 1 - opacity.pressed },
  indented: { paddingLeft: space.lg - space.xs },
}));
