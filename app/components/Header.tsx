import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@design/theme';
import { size, space } from '@design/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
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
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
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
  titles: { flex: 1 },
  indented: { paddingLeft: space.lg - space.xs },
}));
