import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { CrashBoundary } from '@components/CrashBoundary';
import { useSession } from '@features/auth/session';
import type { StackRoutes } from '@features/routing/routes';
import { MainTabs } from './MainTabs';
import { ReviewRoute } from './ReviewRoute';

const Stack = createStackNavigator<StackRoutes>();

const screenOptions = {
  headerShown: false,
  // Without `flex`, a card on the web grows with its content and nothing scrolls.
  cardStyle: { flex: 1 },
  ...(Platform.OS !== 'web' && TransitionPresets.SlideFromRightIOS),
  // A wider edge for swiping back would take drags that begin on a scrubber at 0:00.
  gestureResponseDistance: 10,
};

// A screen is evaluated on first use, but ships in the one script, so that every screen opens offline.
export function AppStack() {
  const signedIn = useSession((session) => !!session.token);
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      // An address that was opened while signed out opens after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {signedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="NewProject"
            getComponent={() => require('../screens/new-project/NewProjectScreen').default}
          />
          <Stack.Screen
            name="Project"
            getComponent={() => require('../screens/project/ProjectScreen').default}
          />
          <Stack.Screen
            name="Editor"
            options={{ gestureEnabled: false }}
            getComponent={() => require('../screens/editor/EditorScreen').default}
          />
          <Stack.Screen
            name="Versions"
            getComponent={() => require('../screens/versions/VersionsScreen').default}
          />
          <Stack.Screen
            name="Feedback"
            getComponent={() => require('../screens/feedback/FeedbackScreen').default}
          />
          <Stack.Screen
            name="Suggestions"
            getComponent={() => require('../screens/suggestions/SuggestionsScreen').default}
          />
          <Stack.Screen name="Share" getComponent={() => require('../screens/share/ShareScreen').default} />
          <Stack.Screen
            name="ApprovalRequest"
            getComponent={() => require('../screens/approval-request/ApprovalRequestScreen').default}
          />
          <Stack.Screen
            name="ApprovalHistory"
            getComponent={() => require('../screens/approval-history/ApprovalHistoryScreen').default}
          />
          <Stack.Screen
            name="Export"
            getComponent={() => require('../screens/export/ExportScreen').default}
          />
          <Stack.Screen name="Team" getComponent={() => require('../screens/team/TeamScreen').default} />
          <Stack.Screen
            name="Integrations"
            getComponent={() => require('../screens/integrations/IntegrationsScreen').default}
          />
        </>
      ) : (
        <Stack.Screen name="SignIn" getComponent={() => require('../screens/sign-in/SignInScreen').default} />
      )}
      <Stack.Screen name="Passkey" getComponent={() => require('../screens/passkey/PasskeyScreen').default} />
      <Stack.Screen name="Review" component={ReviewRoute} />
    </Stack.Navigator>
  );
}
