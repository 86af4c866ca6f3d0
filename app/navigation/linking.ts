import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@features/routing/routes';

const project = 'app/projects/:projectId';

const config: LinkingOptions<StackRoutes>['config'] = {
  screens: {
    SignIn: 'app/sign-in',
    Tabs: { screens: { Home: 'app', Account: 'app/account' } },
    NewProject: 'app/new',
    Project: project,
    Editor: { path: `${project}/edit`, parse: { timeMs: (text) => Number(text) || 0 } },
    Versions: `${project}/versions`,
    Feedback: `${project}/feedback`,
    Suggestions: `${project}/suggestions`,
    Share: `${project}/share`,
    ApprovalRequest: `${project}/approval/request`,
    ApprovalHistory: `${project}/approval/history`,
    Export: `${project}/export`,
    Team: `${project}/team`,
    Integrations: `${project}/integrations`,
    Passkey: 'app/passkey',
    Review: 'r/:token',
  },
};

/** Puts a screen's parents beneath it, so that Back works from an address that was opened directly. */
const stateWithParents: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [route] = state?.routes ?? [];
  if (!route || ['Tabs', 'SignIn', 'Passkey', 'Review'].includes(route.name)) return state;
  const { projectId } = (route.params ?? {}) as { projectId?: string };
  const parents = projectId && route.name !== 'Project' ? [{ name: 'Project', params: { projectId } }] : [];
  const routes = [{ name: 'Tabs' }, ...parents, route];
  return { index: routes.length - 1, routes };
};

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['videoreview://'],
  config,
  getStateFromPath: stateWithParents,
};
