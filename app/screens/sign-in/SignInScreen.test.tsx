import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { endpoint } from '@features/api/endpoint';
import { useSession } from '@features/auth/session';
import { tokenVault } from '@features/auth/tokenVault';
import { refusal, renderScreen, unreachable, user } from '../../test/renderScreen';
import { originOf } from './serverAddress';
import SignInScreen from './SignInScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function askForCode(answers) {
  const rendered = renderScreen(SignInScreen, {
    signedIn: false,
    answers: { 'GET /health': { pendingJobs: 0 }, 'POST /auth/code': undefined, ...answers },
  });
  fireEvent.changeText(screen.getByLabelText('Server address'), 'Video.Example.com/app');
  fireEvent.changeText(screen.getByLabelText('Email'), ' Editor@Example.com ');
  press('Send code');
  return rendered;
}

test('a wrong code is refused, and the right one starts a session on the chosen server', async () => {
  askForCode({
    'POST /auth/verify': ({ body }) =>
      body.email === user.email && body.code === '123456'
        ? { token: 'fresh', user }
        : refusal(401, 'Wrong code'),
  });
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '654321');
  press('Sign in');
  await screen.findByText('Wrong code');

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '１２３ ４５６');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled());
  press('Sign in');
  await waitFor(() => expect(useSession.getState().token).toBe('fresh'));
  expect(await tokenVault.read()).toBe('fresh');
  expect(endpoint.origin).toBe('https://video.example.com');
});

test('an address with no server behind it is sent no email address', async () => {
  const { requests } = askForCode({ 'GET /health': { status: 'some other service' } });
  await screen.findByText('No Video Review server answers at this address.');
  expect(requests.map(({ call }) => call)).toEqual(['GET /health']);
});

test('a lost connection shows the offline banner', async () => {
  askForCode({ 'POST /auth/code': unreachable });
  expect(await screen.findByText(/Signing in needs a connection/)).toBeOnTheScreen();
});

test('a cancelled passkey stays on the screen, and a handed-over code signs in with its verifier', async () => {
  const { requests } = renderScreen(SignInScreen, {
    signedIn: false,
    answers: {
      'GET /health': { pendingJobs: 0 },
      'POST /auth/passkey/exchange': { token: 'by passkey', user },
    },
  });
  WebBrowser.openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  press('Sign in with passkey');
  await screen.findByText(/No passkey was used/);

  let sent;
  WebBrowser.openAuthSessionAsync.mockImplementationOnce(async (address) => {
    sent = Object.fromEntries(new URL(address).searchParams);
    return { type: 'success', url: `${sent.redirect_uri}?code=once&state=${sent.state}` };
  });
  press('Sign in with passkey');
  await waitFor(() => expect(useSession.getState().token).toBe('by passkey'));
  const { code, codeVerifier } = requests.at(-1).body;
  expect(code).toBe('once');
  expect(require('node:crypto').createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    sent.code_challenge,
  );
});

test.each([
  [' video.example.com ', 'https://video.example.com'],
  ['HTTPS://Video.example.com:8443/app/projects?x=1', 'https://video.example.com:8443'],
  ['１９２.１６８.０.５：３０００', 'http://192.168.0.5:3000'],
  ['studio.local:3000', 'http://studio.local:3000'],
  ['10.example.com', 'https://10.example.com'],
  ['ftp://example.com', undefined],
  ['name@example.com', undefined],
  ['', undefined],
])('the server address %j means %s', (typed, origin) => expect(originOf(typed)).toBe(origin));
