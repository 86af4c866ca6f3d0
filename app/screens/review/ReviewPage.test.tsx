import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aComment, aSentVersion } from '../../test/reviewSamples';
import { listOf, refusal, renderScreen } from '../../test/renderScreen';
import ReviewPage from './ReviewPage';

const [first, second] = [aSentVersion(1), aSentVersion(2)];
const rin = { id: 'rin', name: 'Rin', mail: 'off', seenVersionIds: [first.id], finishedVersionIds: [] };
const review = {
  title: 'Autumn menu',
  locked: false,
  version: first,
  versions: [first],
  personalFor: null,
  expiresAt: null,
  reviewer: null,
};

const open = (token, answers) =>
  renderScreen(() => <ReviewPage token={token} server="https://other.test" onBack={() => {}} />, {
    signedIn: false,
    answers: { 'PUT /review/:token/progress': {}, 'GET /review/:token/comments': listOf([]), ...answers },
  });

test('asks for a name, remembers it, and then takes a comment', async () => {
  let reviewer = null;
  const { requests } = open('one', {
    'GET /review/:token': () => ({ ...review, reviewer }),
    'POST /review/:token/reviewers': () => {
      reviewer = rin;
      return { reviewerToken: 'secret' };
    },
    'POST /review/:token/comments': ({ body }) => aComment({ id: body.id, text: body.text }),
  });
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'R'.repeat(41));
  fireEvent.press(screen.getByText('Start reviewing'));
  expect(screen.getByText('Use at most 40 characters.')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Your name'), ' Rin ');
  fireEvent.press(screen.getByText('Start reviewing'));
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'brighter here');
  fireEvent.press(screen.getByLabelText('Send'));
  await waitFor(() => expect(screen.getByLabelText('Comment').props.value).toBe(''));
  expect(requests.find(({ route }) => route === 'POST /review/:token/comments').body).toMatchObject({
    versionId: first.id,
    timeMs: 0,
    text: 'brighter here',
  });
  expect(await AsyncStorage.getItem('reviewer-name')).toBe('"Rin"');
});

test('keeps a refused comment, and sends it again under the same id', async () => {
  const { requests } = open('two', {
    'GET /review/:token': { ...review, reviewer: rin },
    'POST /review/:token/comments': refusal(429, 'Try again in 4 minutes.'),
  });
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'brighter here');
  const posts = () => requests.filter(({ route }) => route === 'POST /review/:token/comments');
  for (const count of [1, 2]) {
    fireEvent.press(await screen.findByLabelText('Send'));
    await waitFor(() => expect(posts()).toHaveLength(count));
    await screen.findByText(/Try again in 4 minutes/);
  }
  expect(screen.getByLabelText('Comment').props.value).toBe('brighter here');
  expect(posts()[1].body.id).toBe(posts()[0].body.id);
});

test('in a second round, says what changed and what became of a comment', async () => {
  open('three', {
    'GET /review/:token': { ...review, version: second, versions: [second, first], reviewer: rin },
    'GET /review/:token/comments': listOf([aComment({ resolved: true, resolvedInNumber: 2 })]),
    'GET /review/:token/changes': { changes: [{ text: 'Cut 2 s', startMs: 4000, endMs: 4000 }], sync: [] },
  });
  for (const text of ['1 change since version 1', 'Cut 2 s', 'Rin · 00:12', 'Done in v2'])
    expect(await screen.findByText(text)).toBeTruthy();
});

test.each([
  ['This link is no longer active', refusal(410, 'Gone')],
  ['The video is not ready for you yet', { ...review, version: null, versions: [], personalFor: 'Rin' }],
  ['Passcode', { ...review, locked: true, title: '', version: null, versions: [] }],
])('reads "%s"', async (text, answer) => {
  open(text, { 'GET /review/:token': answer });
  expect(await screen.findByText(text)).toBeTruthy();
});
