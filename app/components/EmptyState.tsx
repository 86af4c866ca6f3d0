import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@design/theme';
import { size, space } from '@design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: Props) {
  return (
    <View style={styles.middle}>
      {icon && <Icon name={icon} size={40} color="muted" />}
      <Text variant="subtitle" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  message: { maxWidth: size.dialog },
  actions: { gap: space.sm, paddingTop: space.sm },
});
