import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { approver, noApproval, project, stage } from '../../test/approvalSamples';
import { renderScreen } from '../../test/renderScreen';
import ApprovalRequestScreen from './ApprovalRequestScreen';

const earlier = {
  projectId: 'p0',
  projectTitle: 'Spring menu',
  stages: [stage('Legal', 'waiting', [approver('Lee')])],
};
const show = () =>
  renderScreen(ApprovalRequestScreen, {
    params: { projectId: 'p1' },
    answers: {
      'GET /projects/:id': project,
      'GET /projects/:id/approval': noApproval,
      'GET /projects/:id/approval-plan/sources': { members: [], earlierPlans: [earlier] },
      'PUT /projects/:id/approval-plan': {},
      'POST /versions/:id/approval': {},
    },
  });
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const writes = (requests) => requests.filter(({ call }) => !call.startsWith('GET'));

test('a name and a tap save the plan and start the round', async () => {
  const { requests, navigations } = show();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Rin');
  await press('Add a person');
  await press('Request approval of version 2');
  await waitFor(() => expect(navigations).toMatchObject([{ type: 'GO_BACK' }]));
  expect(writes(requests)).toMatchObject([
    { body: { stages: [{ name: 'Client', approvers: [{ name: 'Rin' }] }] } },
    { call: 'POST /versions/v2/approval' },
  ]);
});

test("the system's picker sets any day and time", async () => {
  const { requests } = show();
  const moment = new Date('2099-03-06T09:30:00Z');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Rin');
  await press('Due date, message, code');
  await press('Other…', 'radio');
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Due date and time'), 'valueChange', {}, moment);
  else {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, moment));
    await press(/^Due date and time/);
    expect(DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  }
  await press('Request approval of version 2');
  await waitFor(() => expect(writes(requests)[0].body.stages[0].dueAt).toBe(moment.toISOString()));
});

test('mistakes are shown at their fields, and nothing is sent', async () => {
  const { requests } = show();
  fireEvent.changeText(await screen.findByLabelText('Email (optional)'), 'rin@');
  await press('Request approval of version 2');
  await screen.findByText('This is not an email address.');
  await screen.findByText('Enter a name of up to 40 characters.');
  expect(writes(requests)).toEqual([]);
});

test('trying another preset loses nothing that was typed', async () => {
  show();
  await press('Supervisor, then client', 'radio');
  fireEvent.changeText(screen.getAllByLabelText('Name')[0], 'Sam');
  await press('Client', 'radio');
  await press('Supervisor, then client', 'radio');
  expect(screen.getByDisplayValue('Sam')).toBeTruthy();
});

test('a plan from an earlier project fills the form', async () => {
  show();
  await press('From an earlier project');
  await press(/Spring menu/);
  // iOS runs a dialog's action once the dialog has gone.
  for (const dialog of screen.UNSAFE_getAllByType(Modal)) fireEvent(dialog, 'dismiss');
  expect(await screen.findByDisplayValue('Lee')).toBeTruthy();
});
