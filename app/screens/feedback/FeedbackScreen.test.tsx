import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aComment, aProjectAtVersion2, aSentVersion } from '../../test/reviewSamples';
import { listOf, refusal, renderScreen } from '../../test/renderScreen';
import FeedbackScreen from './FeedbackScreen';

const timeline = {
  canvas: { aspect: '9:16', fit: 'fit', fps: 30, sourceRatio: 1 },
  clips: [{ id: 'clip', assetId: '00000000-0000-4000-8000-000000000002', inMs: 0, outMs: 20_000 }],
  texts: [],
  color: {},
  speech: [],
};

const open = (comments, answers = {}) =>
  renderScreen(FeedbackScreen, {
    params: { projectId: 'project' },
    answers: {
      'GET /projects/:id': aProjectAtVersion2,
      'GET /versions/:id': { ...aSentVersion(2), projectId: 'project', timeline },
      'GET /versions/:id/comments': listOf(comments),
      'POST /projects/:id/comments/read': {},
      ...answers,
    },
  });

test('lists comments by timecode, marks older ones, and reads the new', async () => {
  const note = aComment({ id: 'note', authorName: 'Mika', timeMs: 3000, versionNumber: 2, teamOnly: true });
  const { requests } = open([aComment({ teamOnly: false, unread: true }), note]);
  await screen.findByText('Rin · 00:12');
  expect(screen.getAllByTestId('thread')[0]).toHaveTextContent(/^Mika · 00:03Team only/);
  expect(screen.getAllByTestId('thread')[1]).toHaveTextContent(/^Rin · 00:12Newv1/);
  await waitFor(() =>
    expect(requests.find(({ call }) => call.endsWith('/read')).body).toEqual({ commentIds: ['comment'] }),
  );

  fireEvent.press(screen.getByText('Team notes 1'));
  expect(screen.queryByText('Rin · 00:12')).toBeNull();
});

test('takes a tick back when it could not be saved, and says so', async () => {
  open([aComment({ teamOnly: false })], { 'PATCH /comments/:id': refusal(500, 'Not saved') });
  fireEvent.press(await screen.findByLabelText('Resolved: Rin at 00:12'));
  await screen.findByText('Not saved');
  await waitFor(() => expect(screen.getByLabelText('Resolved: Rin at 00:12')).not.toBeChecked());
});

test('with no comments, leads to Share', async () => {
  const { navigations } = open([]);
  fireEvent.press(await screen.findByText('Share a link'));
  expect(navigations).toMatchObject([{ payload: { name: 'Share' } }]);
});
