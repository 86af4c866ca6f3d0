import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { aProjectAtVersion2 } from '../../test/reviewSamples';
import { listOf, refusal, renderScreen } from '../../test/renderScreen';
import ShareScreen from './ShareScreen';

const link = {
  id: 'link',
  url: 'https://server.test/r/token',
  label: 'Café',
  state: 'active',
  versionNumber: 1,
  commentCount: 2,
  visitors: [
    {
      id: 'rin',
      name: 'Rin',
      versionNumber: 1,
      watched: 0.5,
      commentCount: 2,
      lastSeenAt: '2026-01-01T00:00:00.000Z',
    },
  ],
};

const open = (links, answers = {}) =>
  renderScreen(ShareScreen, {
    params: { projectId: 'project' },
    answers: {
      'GET /projects/:id': aProjectAtVersion2,
      'GET /projects/:id/versions': listOf([]),
      'GET /projects/:id/share-links': listOf(links),
      ...answers,
    },
  });
const bodiesOf = (requests, name) => requests.filter(({ route }) => route === name).map(({ body }) => body);

test('makes a link to the newest version, with downloads off', async () => {
  const { requests } = open([], { 'POST /share-links': link });
  fireEvent.press(await screen.findByText('7 days'));
  fireEvent.press(screen.getByLabelText('Ask for a passcode'));
  fireEvent.press(screen.getByText('Create link'));
  expect(screen.getByText('Use at least 4 characters.')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Passcode'), '2468');
  fireEvent.press(screen.getByText('Create link'));
  await screen.findByText('Link created');
  expect(bodiesOf(requests, 'POST /share-links')).toMatchObject([
    { versionId: 'version-2', expiresInDays: 7, passcode: '2468', allowDownload: false },
  ]);
});

test('shows who watched, and hands the address to the share sheet and a QR code', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  open([link]);
  expect(await screen.findByText(/Watched 50% of v1 · 2 comments/)).toBeTruthy();
  fireEvent.press(screen.getByText('Share…'));
  expect(Object.values(sheet.mock.calls[0][0])).toContain(link.url);
  fireEvent.press(screen.getByLabelText('QR code'));
  expect(screen.getByRole('img', { name: 'QR code' })).toBeTruthy();
});

test('asks before sending a version that an approval stage has yet to pass', async () => {
  const { requests } = open([link], {
    'POST /versions/:id/send': ({ body }) =>
      body.confirmEarly
        ? {}
        : refusal(409, 'Supervisor has not approved it.', { code: 'share_needs_confirmation' }),
  });
  fireEvent.press(await screen.findByText('Send version 2'));
  await screen.findByText('Supervisor has not approved it.');
  fireEvent.press(screen.getByText('Share anyway'));
  await waitFor(() =>
    expect(bodiesOf(requests, 'POST /versions/:id/send').map(({ confirmEarly }) => confirmEarly)).toEqual([
      false,
      true,
    ]),
  );
  await screen.findByText(/Version 2 sent/);
});
