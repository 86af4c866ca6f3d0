import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { writeStored } from '@data/deviceStorage';
import { useSession } from '@features/auth/session';
import { tokenVault } from '@features/auth/tokenVault';
import { answerWith, listOf, refusal, user } from '../test/renderScreen';
import App from './App';

beforeEach(async () => {
  useSession.setState({ token: undefined, user: undefined });
  await tokenVault.clear();
});

test('a stored session opens Home', async () => {
  await Promise.all([tokenVault.write('stored'), writeStored('user', user)]);
  answerWith({ 'GET /projects': listOf([]), 'GET /account': user });
  render(<App />);
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a review link opens while signed out, and Back leads to Sign in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('videoreview://r/abc?server=https%3A%2F%2Fclient.test');
  const requests = answerWith({ 'GET /review/:token': refusal(410, 'This link is no longer active') });
  render(<App />);
  await screen.findByText('This link is no longer active');
  expect(requests).toContainEqual(
    expect.objectContaining({ origin: 'https://client.test', call: 'GET /review/abc' }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
