import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import PasskeyScreen from './PasskeyScreen';

const params = { state: 'state', code_challenge: 'challenge', redirect_uri: 'videoreview://passkey' };

test('without WebAuthn it says what passkeys need', async () => {
  renderScreen(PasskeyScreen, { params, signedIn: false });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText(/Passkeys need HTTPS/)).toBeOnTheScreen();
});

test('it serves no other app', () => {
  renderScreen(PasskeyScreen, { params: { ...params, redirect_uri: 'other://passkey' }, signedIn: false });
  expect(screen.getByText('Start from the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
