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
  canDownload: false,
};
function Bar() {
  const deciding = useDecision({ linkToken: 'link', reviewerToken: 'rin' }, true);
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
