import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { approvalWith, noApproval, project } from '../../test/approvalSamples';
import { listOf, renderScreen } from '../../test/renderScreen';
import ApprovalHistoryScreen from './ApprovalHistoryScreen';

const show = (entries, approval) =>
  renderScreen(ApprovalHistoryScreen, {
    params: { projectId: 'p1' },
    answers: {
      'GET /projects/:id/approval-history': listOf(entries),
      'GET /projects/:id': project,
      'GET /projects/:id/approval': approval,
      'GET /versions/:id/sign-off': {
        pageUrl: 'https://server.test/page',
        csvUrl: 'https://server.test/csv',
      },
    },
  });

test('says when nothing is on record', async () => {
  show([], noApproval);
  expect(await screen.findByText('Nothing on record yet')).toBeTruthy();
});

test('shows how each person was identified, and opens the sign-off page', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const entry = {
    id: 1,
    kind: 'approved',
    summary: 'Rin approved version 2',
    note: '',
    roundNumber: 1,
    versionNumber: 2,
  };
  show(
    [{ ...entry, identifiedBy: 'verified_email', createdAt: '2026-01-01T00:00:00.000Z' }],
    approvalWith('approved', []),
  );
  await screen.findByText(/by verified email/);
  const button = await screen.findByRole('button', { name: 'Printable page' });
  await waitFor(() => expect(button).toBeEnabled());
  fireEvent.press(button);
  expect(openURL).toHaveBeenCalledWith('https://server.test/page');
});
