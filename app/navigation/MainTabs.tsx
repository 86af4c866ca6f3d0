import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon } from '@components/Icon';
import { useTheme } from '@design/theme';
import { radius } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import type { TabRoutes } from '@features/routing/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const icons = { Home: 'film-outline', Account: 'person-circle-outline' } as const;

export function MainTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarLabelPosition: 'beside-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveTintColor: colors.accent,
        tabBarActiveBackgroundColor: wide ? colors.accentTint : undefined,
        tabBarStyle: wide && { minWidth: 220, width: 220 },
        tabBarItemStyle: wide && { borderRadius: radius.base },
        tabBarLabelStyle: {
          fontFamily: Platform.OS === 'android' ? undefined : 'System',
          fontSize: 14,
          fontWeight: '600',
        },
        tabBarIcon: ({ focused }) => <Icon name={icons[route.name]} color={focused ? 'accent' : 'muted'} />,
      })}
    >
      <Tabs.Screen
        name="Home"
        options={{ title: t('home') }}
        getComponent={() => require('../screens/home/HomeScreen').default}
      />
      <Tabs.Screen
        name="Account"
        options={{ title: t('account') }}
        getComponent={() => require('../screens/account/AccountScreen').default}
      />
    </Tabs.Navigator>
  );
}
