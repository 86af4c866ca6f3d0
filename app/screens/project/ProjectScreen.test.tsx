import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approvalWith, approver, noApproval, project, stage } from '../../test/approvalSamples';
import { renderScreen, unreachable, user } from '../../test/renderScreen';
import ProjectScreen from './ProjectScreen';

const noWork = {
  openComments: 0,
  activeLinks: 0,
  linksBehind: 0,
};
const show = (approval, answers = {}) =>
  renderScreen(ProjectScreen, {
    params: { projectId: 'p1' },
    answers: {
      'GET /projects/:id': project,
      'GET /projects/:id/approval': approval,
      'GET /projects/:id/open-work': noWork,
      'GET /projects/:id/suggestions': { items: [] },
      ...answers,
    },
  });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const posts = (requests) => requests.filter(({ call }) => call.startsWith('POST'));

test('a new project leads to Share', async () => {
  const { navigations } = show(noApproval);
  await press('Share for feedback');
  expect(navigations).toMatchObject([{ payload: { name: 'Share', params: { projectId: 'p1' } } }]);
});

test('approved suggestions come first, unless their target has changed since', async () => {
  const items = [
    { status: 'approved', target: 'same' },
    { status: 'approved', target: 'changed' },
    { status: 'proposed', target: 'same' },
  ];
  const { navigations } = show(noApproval, { 'GET /projects/:id/suggestions': { items } });
  await press('Apply 1 approved');
  expect(navigations).toMatchObject([{ payload: { name: 'Suggestions' } }]);
});

test('an open round shows who has watched, and offers a nudge', async () => {
  const sam = approver('Sam', {
    email: 'sam@example.com',
    isAwaited: true,
    hasOpened: true,
    watchedFraction: 0.8,
  });
  const stages = [stage('Supervisor', 'open', [sam]), stage('Client', 'waiting', [approver('Rin')])];
  show(approvalWith('pending', stages), { 'POST /versions/:id/approval/nudge': { names: ['Sam'] } });
  await screen.findByText('Watched 80%');
  await press('Nudge Sam');
  expect(await screen.findByText('Reminder sent to Sam')).toBeTruthy();
});

test('how much was watched stays beside a decision, and a missing address is pointed out', async () => {
  const verdict = { decision: 'approve', note: '', at: new Date().toISOString() };
  const stages = [
    stage('Supervisor', 'open', [approver('Sam', { verdict, watchedFraction: 0.1 })]),
    stage('Client', 'waiting', [approver('Rin')]),
  ];
  show(approvalWith('pending', stages));
  expect(await screen.findByText(/^Approved .* · watched 10%$/)).toBeTruthy();
  expect(screen.getByText('No address · send them the link')).toBeTruthy();
});

test('one tap sends the next version after changes were requested', async () => {
  const { requests } = show(
    approvalWith('changes_requested', [stage('Client', 'rejected', [approver('Rin')])], 1),
    { 'POST /versions/:id/approval': {} },
  );
  await press('Send version 2 for approval');
  await waitFor(() => expect(posts(requests)).toMatchObject([{ call: 'POST /versions/v2/approval' }]));
});

test('a member who is awaited decides here, on the version of the round', async () => {
  const me = approver('Editor', { userId: user.id, isAwaited: true });
  const { requests } = show(approvalWith('pending', [stage('Supervisor', 'open', [me])], 1), {
    'POST /versions/:id/decisions': {},
  });
  await screen.findByText('Showing version 1, the one for your decision.');
  await screen.findByText('Awaiting approval (v1)');
  await waitFor(() =>
    expect(requests.findLast(({ call }) => /^GET \/versions\/v\d$/.test(call)).call).toBe('GET /versions/v1'),
  );
  await press('Approve');
  await press('Approve version 1');
  await waitFor(() =>
    expect(posts(requests)).toMatchObject([
      { call: 'POST /versions/v1/decisions', body: { approverId: 'Editor', decision: 'approve' } },
    ]),
  );
});

test('only the owner is offered a skip', async () => {
  show(approvalWith('pending', [stage('Client', 'open', [approver('Rin')])]), {
    'GET /projects/:id': { ...project, role: 'member' },
  });
  await press('Approval actions');
  await screen.findByText('Cancel this round');
  expect(screen.queryByText('Skip “Client”')).toBeNull();
});

test('offline with nothing cached, it says so', async () => {
  show(unreachable, { 'GET /projects/:id': unreachable });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeTruthy();
});
