import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refreshQueries } from '@features/api/queryClient';
import { refusal, renderScreen } from '../../test/renderScreen';
import { DecisionBar } from './DecisionBar';
import { DecisionPrompt } from './DecisionPrompt';
import { useDecision } from './useDecision';

const open = {
  approverName: 'Rin',
  versionId: 'v1',
  versionNumber: 1,
  state: 'open',
  isAwaited: true,
  message: '',
  dueAt: null,
  needsCode: false,
  verdict: null,
  hasCommented: true,
  openComments: [{ id: 'c1', timeMs: 12_000, text: 'brighter here' }],
  approvedVersion: null,
  canDownload: false,
};
let bar;
beforeEach(() => {
  bar = {
    pause: jest.fn(),
    read: () => ({ texts: [], hasWordlessDrawing: false }),
    send: jest.fn(async () => {}),
  };
});
function Bar() {
  const deciding = useDecision({ linkToken: 'link', reviewerToken: 'rin' }, true, bar);
  return (
    <>
      <DecisionBar deciding={deciding} versionId="v1" onShowVersion={() => {}} />
      <DecisionPrompt deciding={deciding} />
    </>
  );
}
const show = (request, answers = {}) =>
  renderScreen(Bar, {
    signedIn: false,
    answers: { 'GET /review/:token/approval': () => ({ request: request() }), ...answers },
  });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const posts = (requests) => requests.filter(({ call }) => call.startsWith('POST'));

test('a confirmation names the open comments, and stays with its version when a newer one arrives', async () => {
  let request = open;
  const { requests } = show(() => request, {
    'POST /review/:token/decisions': refusal(409, 'A newer version has replaced it.'),
  });
  await press('Approve');
  await screen.findByText(/00:12\s+brighter here/);
  request = { ...open, versionId: 'v2', versionNumber: 2 };
  await act(refreshQueries);
  await press('Approve version 1');
  await screen.findByText('A newer version has replaced it.');
  expect(posts(requests)).toMatchObject([{ body: { versionId: 'v1', decision: 'approve' } }]);
});

test('a stage that wants a code verifies it before the decision', async () => {
  const { requests } = show(() => ({ ...open, needsCode: true }), {
    'POST /review/:token/approval/code': {},
    'POST /review/:token/approval/verify': {},
    'POST /review/:token/decisions': open,
  });
  await press('Approve');
  expect(await screen.findByRole('button', { name: 'Approve version 1' })).toBeDisabled();
  await press('Mail me a code');
  fireEvent.changeText(await screen.findByLabelText('Code from your email'), '123456');
  await press('Approve version 1');
  await waitFor(() =>
    expect(posts(requests).map(({ body }) => body)).toEqual([
      undefined,
      { code: '123456' },
      { versionId: 'v1', decision: 'approve', note: '' },
    ]),
  );
});

test('a note survives Cancel', async () => {
  show(() => open);
  await press('Request changes');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Bigger logo');
  await press('Cancel');
  await press('Request changes');
  expect(await screen.findByDisplayValue('Bigger logo')).toBeTruthy();
});

test('a code that was mailed before a reload can be entered without mailing another', async () => {
  const { requests } = show(() => ({ ...open, needsCode: true }));
  await press('Approve');
  await press('I already have a code');
  await screen.findByLabelText('Code from your email');
  expect(posts(requests)).toEqual([]);
});

test('an unsent comment is shown, and nothing is decided unless it gets through', async () => {
  bar.read = () => ({ texts: ['Bigger logo'], hasWordlessDrawing: true });
  bar.send.mockRejectedValueOnce(new Error('refused'));
  const { requests } = show(() => ({ ...open, hasCommented: false }), {
    'POST /review/:token/decisions': open,
  });
  await press('Request changes');
  await screen.findByText('Bigger logo');
  await screen.findByText(/Your drawing has no words yet/);
  expect(bar.pause).toHaveBeenCalled();
  await press('Send request');
  await waitFor(() => expect(requests.filter(({ call }) => call.startsWith('GET'))).toHaveLength(3));
  expect(posts(requests)).toEqual([]);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send request' })).not.toBeBusy());
  await press('Send request');
  await waitFor(() => expect(posts(requests)).toHaveLength(1));
  expect(bar.send).toHaveBeenCalledTimes(2);
});
