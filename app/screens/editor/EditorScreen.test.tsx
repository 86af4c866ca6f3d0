import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '@data/connectivity';
import { PendingSaves } from '@features/drafts/PendingSaves';
import { listOf, refusal, renderScreen, unreachable } from '../../test/renderScreen';
import EditorScreen from './EditorScreen';

const id = (n) => `00000000-0000-4000-8000-00000000010${n}`;
const timeline = {
  canvas: { aspect: 'source', fit: 'fit', fps: 30, sourceRatio: 0.5625 },
  clips: [{ id: 'clip', assetId: id(1), inMs: 0, outMs: 20_000 }],
  texts: [],
  speech: [],
  color: { brightness: 0, contrast: 0, saturation: 0 },
};
const version = {
  id: id(2),
  projectId: id(3),
  number: 1,
  timeline,
  durationMs: 20_000,
  authorName: 'Editor',
};
const project = {
  id: id(3),
  title: 'Autumn menu',
  currentVersionId: id(2),
  currentVersionNumber: 1,
  approval: { state: 'none', versionNumber: null },
};
const savedAs = ({ body }) => ({ ...version, id: id(4), number: 2, timeline: body.timeline, merge: null });

const WithSaves = (props) => (
  <>
    <EditorScreen {...props} />
    <PendingSaves />
  </>
);

const open = (save, params = {}) =>
  renderScreen(WithSaves, {
    params: { projectId: project.id, ...params },
    answers: {
      'GET /projects/:id': project,
      'GET /versions/:id': version,
      'GET /projects/:id/media': listOf([]),
      'GET /versions/:id/comments': listOf([]),
      'GET /projects/:id/draft': { revision: 0, playheadMs: null, edit: null },
      'PUT /projects/:id/draft': { revision: 1 },
      'POST /projects/:id/versions': save,
    },
  });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function addTitle(words) {
  await press('Text');
  await press('Add text');
  fireEvent.changeText(screen.getByLabelText('Words'), words);
}

beforeEach(() => AsyncStorage.clear());

test('every tool opens, and a typed title is one undo step', async () => {
  open(savedAs);
  const controls = {
    Cut: 'Volume',
    Music: 'Add music',
    Color: 'Hold to compare',
    Speech: 'Words to read aloud',
  };
  for (const [tool, control] of Object.entries(controls)) {
    await press(tool);
    expect(screen.getByLabelText(control)).toBeTruthy();
    await press('Close');
  }
  await addTitle('Ord');
  fireEvent.changeText(screen.getByLabelText('Words'), 'Order ahead');
  fireEvent.changeText(screen.getByLabelText('Words'), 'x'.repeat(501));
  expect(screen.getByText('Up to 500 characters; this has 501.')).toBeTruthy();
  await press('Undo');
  expect(screen.getByLabelText('Words').props.value).toBe('Your text');
});

test('a save made offline is sent on reconnecting', async () => {
  let answer = unreachable;
  const { requests } = open((request) => answer(request));
  await addTitle('Order ahead');
  await press('Save');
  await screen.findByText('v1 · Saves when back online');

  answer = savedAs;
  act(() => setOnline(true));
  await screen.findByText('v2 · Saved');
  const { body } = requests.findLast(({ route }) => route === 'POST /projects/:id/versions');
  expect(body).toMatchObject({
    baseVersionId: version.id,
    timeline: { texts: [{ content: 'Order ahead', x: 0.5 }] },
  });
});

test('a refused save says why, and keeps the edits', async () => {
  open(refusal(400, 'A clip runs past the end of its video.'));
  await addTitle('Order ahead');
  await press('Save');
  await screen.findByText(/A clip runs past the end of its video\. Your edits are still in the draft/);
  await waitFor(() => expect(screen.getByText('v1 · Unsaved changes')).toBeTruthy());
});

test('a version opens without the tools', async () => {
  open(savedAs, { versionId: version.id });
  await screen.findByText('Version 1 · Read-only');
  expect(screen.queryByRole('button', { name: 'Text' })).toBeNull();
});
