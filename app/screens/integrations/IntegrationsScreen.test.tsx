import { fireEvent, screen } from '@testing-library/react-native';
import { listOf, renderScreen } from '../../test/renderScreen';
import IntegrationsScreen from './IntegrationsScreen';

const connected = {
  id: 'matrix',
  provider: 'chatC',
  host: 'matrix.test',
  accountName: '@editor:matrix.test',
  canPickChannel: true,
  target: '!room',
  targetName: 'Video',
  events: ['revision.completed'],
  active: true,
  lastError: 'The chat server did not answer.',
};

test('a connected chat shows its channel, events and last error, and the others offer to connect', async () => {
  const answers = {
    'GET /projects/:id/integrations': { ...listOf([connected]), callbackUrl: 'https://server.test/back' },
  };
  renderScreen(IntegrationsScreen, { params: { projectId: 'autumn' }, answers });
  expect(await screen.findByText('Video')).toBeOnTheScreen();
  expect(screen.getByText(/The last post failed\. The chat server did not answer/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'New versions' })).toBeChecked();

  fireEvent.press(screen.getByRole('button', { name: 'Connect Rocket.Chat' }));
  fireEvent.press(screen.getByText('Token'));
  expect(screen.getByLabelText('User ID')).toBeOnTheScreen();
});
