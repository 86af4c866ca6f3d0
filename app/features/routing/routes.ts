import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

type InProject<More = unknown> = { projectId: string } & More;

export type TabRoutes = { Home: undefined; Account: undefined };

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewProject: undefined;
  Project: InProject;
  /** With `versionId`, that version opens read-only. */
  Editor: InProject<{ versionId?: string; timeMs?: number }>;
  Versions: InProject;
  Feedback: InProject<{ commentId?: string }>;
  Suggestions: InProject;
  Share: InProject;
  ApprovalRequest: InProject;
  /** With `versionId`, the sign-off record starts on that version. */
  ApprovalHistory: InProject<{ versionId?: string }>;
  Export: InProject<{ versionId?: string }>;
  Team: InProject;
  Integrations: InProject;
  Passkey: Record<string, string | undefined> | undefined;
  Review: { token: string; server?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export const useAppNavigation = () => useNavigation<StackNavigationProp<StackRoutes>>();
