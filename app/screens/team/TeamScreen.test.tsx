import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, renderScreen, user } from '../../test/renderScreen';
import TeamScreen from './TeamScreen';

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));

function open(role, answers = {}) {
  const members = [
    { projectId: 'project', userId: user.id, displayName: 'Editor', email: user.email, role },
    {
      projectId: 'project',
      userId: 'mate',
      displayName: 'Mate',
      email: 'mate@example.com',
      role: role === 'owner' ? 'member' : 'owner',
    },
  ];
  return renderScreen(TeamScreen, {
    params: { projectId: 'project' },
    answers: { 'GET /projects/:id/team': { members, invitations: [] }, ...answers },
  });
}

test('a refused invitation says why and keeps the address', async () => {
  open('owner', {
    'POST /projects/:id/invitations': ({ body }) => refusal(409, `${body.email} is a member`),
  });
  fireEvent.changeText(await screen.findByLabelText('Invite by email'), 'Mate@Example.com');
  await press('Invite');
  await screen.findByText('mate@example.com is a member');
  expect(screen.getByLabelText('Invite by email')).toHaveDisplayValue('Mate@Example.com');
  expect(screen.getByRole('button', { name: 'Manage Mate' })).toBeOnTheScreen();
});

test('a member can only leave', async () => {
  const { navigations } = open('member', { 'POST /projects/:id/leave': undefined });
  await press('Leave this project');
  expect(screen.queryByLabelText('Invite by email')).toBeNull();
  await press('Leave');
  await waitFor(() => expect(navigations).toMatchObject([{ type: 'POP_TO_TOP' }]));
});
