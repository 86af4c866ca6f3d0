import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refreshQueries } from '@features/api/queryClient';
import { useSession } from '@features/auth/session';
import { listOf, refusal, renderScreen, unreachable } from '../../test/renderScreen';
import HomeScreen from './HomeScreen';

const project = (fields = {}) => ({
  id: 'autumn',
  title: 'Autumn menu',
  role: 'owner',
  currentVersionNumber: 3,
  durationMs: 30_000,
  thumbnailUrl: 'https://server.test/thumbnail',
  unreadCount: 2,
  approval: { state: 'none', versionNumber: null, stageName: null, dueAt: null },
  updatedAt: new Date(Date.now() - 3 * 86_400_000).toISOString(),
  ...fields,
});
const showHome = (projects, more = {}) =>
  renderScreen(HomeScreen, { answers: { 'GET /projects': projects, ...more } });

test('a new account is offered a first project', async () => {
  const { navigations } = showHome(listOf([]));
  await screen.findByText('No projects yet');
  fireEvent.press(screen.getByRole('button', { name: 'New Project' }));
  expect(navigations).toMatchObject([{ payload: { name: 'NewProject' } }]);
});

test('a row shows the version, the edited time and unread comments; a member cannot delete it', async () => {
  showHome(listOf([project({ role: 'member' })]));
  await screen.findByText('v3 · 00:30 · Edited 3 days ago');
  expect(screen.getByText('Approval not requested')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread comments')).toBeOnTheScreen();
  fireEvent(screen.getByText('Autumn menu'), 'longPress');
  expect(screen.getByText('Rename')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).toBeNull();
});

test('an invitation waits for an answer', async () => {
  const invitation = { id: 'asked', title: 'Winter menu', ownerName: 'Mate', ownerEmail: 'mate@example.com' };
  let [invitations, projects] = [[invitation], []];
  showHome(() => listOf(projects), {
    'GET /account/invitations': () => listOf(invitations),
    'POST /account/invitations/asked/accept': () => {
      [invitations, projects] = [[], [project({ title: 'Winter menu' })]];
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Join Winter menu' }));
  await screen.findByText('v3 · 00:30 · Edited 3 days ago');
  await waitFor(() => expect(screen.queryByText(/invited you/)).toBeNull());
});

test('of 1,000 projects, only those near the top are drawn', async () => {
  showHome(listOf(Array.from({ length: 1000 }, (_, n) => project({ id: `p${n}`, title: `Project ${n}` }))));
  await screen.findByText('Project 0');
  expect(screen.getAllByText(/^Project \d+$/).length).toBeLessThan(100);
});

test('going offline keeps the list and the session', async () => {
  let answer = () => listOf([project()]);
  showHome(() => answer());
  await screen.findByText('Autumn menu');
  answer = unreachable;
  await act(refreshQueries);
  await screen.findByText(/read-only/);
  expect(screen.getByText('Autumn menu')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New Project' })).toBeDisabled();
  expect(useSession.getState().token).toBe('session');
});

test('a session that the server has ended signs the user out', async () => {
  showHome(refusal(401, 'Sign in'), { 'GET /account': refusal(401, 'Sign in') });
  await waitFor(() => expect(useSession.getState()).toMatchObject({ token: undefined, expired: true }));
});
