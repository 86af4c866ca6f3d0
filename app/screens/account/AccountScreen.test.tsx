import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as WebBrowser from 'expo-web-browser';
import { useSession } from '@features/auth/session';
import { useDrafts } from '@features/drafts/draftStore';
import { listOf, refusal, renderScreen, user } from '../../test/renderScreen';
import AccountScreen from './AccountScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const toggles = { comments: true, revisions: true, approvals: true, mail: true };
const passkey = {
  id: 'key',
  userId: user.id,
  label: 'Work phone',
  createdAt: user.createdAt,
  lastUsedAt: null,
};

const open = (answers = {}) =>
  renderScreen(AccountScreen, {
    answers: {
      'GET /account': user,
      'GET /account/passkeys': listOf([passkey]),
      'GET /account/notification-settings': toggles,
      ...answers,
    },
  });

afterEach(() => useDrafts.setState({ byProject: {} }));

test('it shows the account, and the way to Settings when notifications are denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  open();
  expect(screen.getByText(user.email)).toBeOnTheScreen();
  expect(await screen.findByText('Work phone')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a toggle that the server refuses goes back', async () => {
  open({ 'PATCH /account/notification-settings': refusal(500, 'Not saved') });
  fireEvent.press(await screen.findByRole('switch', { name: 'New comments' }));
  await screen.findByText('Not saved');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'New comments' })).toBeChecked());
});

test("a passkey made in the phone's browser is added with the app's session", async () => {
  const credential = {
    id: 'a',
    rawId: 'a',
    type: 'public-key',
    response: { clientDataJSON: 'b', attestationObject: 'c' },
  };
  WebBrowser.openAuthSessionAsync.mockImplementationOnce(async (address, returnUrl) => {
    const state = new URL(address).searchParams.get('state');
    return {
      type: 'success',
      url: `${returnUrl}?${new URLSearchParams({ state, credential: JSON.stringify(credential) })}`,
    };
  });
  const { requests } = open({
    'POST /account/passkeys/challenge': { challenge: 'abc' },
    'POST /account/passkeys': passkey,
  });
  await press('Add a passkey');
  await screen.findByText('Passkey added');
  expect(WebBrowser.openAuthSessionAsync.mock.lastCall[0]).toMatch(
    /^https:\/\/server.test\/app\/passkey\?.*add=abc/,
  );
  expect(requests.find(({ call }) => call === 'POST /account/passkeys').body).toEqual({ credential });
});

test('signing out asks first when it would lose edits', async () => {
  useDrafts.setState({ byProject: { project: { saves: [{}] } } });
  open();
  await press('Sign out');
  await screen.findByText('Lose your unsent edits?');
  expect(useSession.getState().token).toBe('session');
  await press('Sign out anyway');
  await waitFor(() => expect(useSession.getState().token).toBeUndefined());
});

test('deleting hands over the shared projects that were not chosen for deletion', async () => {
  const members = [{ userId: 'mate', displayName: 'Mate' }];
  const { requests } = open({
    'GET /account/shared-projects': listOf(['kept', 'dropped'].map((id) => ({ id, title: id, members }))),
    'PUT /projects/:id/owner': undefined,
    'DELETE /account': undefined,
  });
  await press('Delete my account');
  fireEvent.press((await screen.findAllByRole('radio', { name: 'Delete for everyone' }))[1]);
  await press('Delete account');
  await screen.findByText('Your account was deleted');
  const changes = requests.map(({ call }) => call).filter((call) => /^(PUT|DELETE)/.test(call));
  expect(changes).toEqual(['PUT /projects/kept/owner', 'DELETE /account']);
  expect(useSession.getState().token).toBeUndefined();
});
