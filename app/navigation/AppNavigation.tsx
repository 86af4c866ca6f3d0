import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@design/theme';
import { navigationRef } from '@features/routing/navigationRef';
import { AppStack } from './AppStack';
import { linking } from './linking';

export function AppNavigation() {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.accentFill,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · ') }}
    >
      <AppStack />
    </NavigationContainer>
  );
}
