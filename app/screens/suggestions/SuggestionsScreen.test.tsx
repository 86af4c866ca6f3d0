import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listOf, refusal, renderScreen } from '../../test/renderScreen';
import SuggestionsScreen from './SuggestionsScreen';

const card = (id, summary, fields = {}) => ({
  id,
  summary,
  detail: '',
  commentIds: ['comment'],
  patch: { op: 'set', targetId: 'title', field: 'sizePt', value: 100 },
  status: 'proposed',
  target: 'same',
  overruledBy: null,
  durationMs: 30_000,
  preview: { timeMs: 0, beforeUrl: 'https://server.test/before', afterUrl: 'https://server.test/after' },
  ...fields,
});

const open = (board, answers = {}) =>
  renderScreen(SuggestionsScreen, {
    params: { projectId: 'autumn' },
    answers: {
      'GET /models': { language: { status: 'loading', progress: 0.4 } },
      'GET /projects/:id/suggestions': {
        items: [],
        run: null,
        video: { number: 2, ratio: 9 / 16, fps: 30 },
        openCommentCount: 1,
        newCommentCount: 0,
        comments: [
          {
            id: 'comment',
            authorName: 'Rin',
            timeMs: 14_000,
            shown: { timeMs: 12_000 },
            versionNumber: 1,
            text: 'bigger',
          },
          { id: 'reply', parentId: 'comment', authorName: 'Kai', text: 'not much' },
        ],
        needsPerson: [],
        ...board,
      },
      ...answers,
    },
  });

test('with no open comments there is nothing to generate, and the screen says that the model is on its way', async () => {
  open({ openCommentCount: 0 });
  expect(await screen.findByRole('button', { name: 'Generate suggestions' })).toBeDisabled();
  expect(await screen.findByText(/40%.*only plainly worded/)).toBeOnTheScreen();
});

test('a card shows its source comment, and can be approved', async () => {
  const { requests } = open({ items: [card('a', 'Make “Menu” larger')] });
  expect(await screen.findByText('Rin · 00:12 · v1')).toBeOnTheScreen();
  expect(screen.getByText('Kai replied: not much')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply approved' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Approve: Make “Menu” larger' }));
  await waitFor(() => expect(requests.map(({ call }) => call)).toContain('POST /suggestions/a/approve'));
});

test('conflicting cards are applied only after a warning', async () => {
  const items = [
    card('a', 'Make “Menu” larger', { status: 'approved', overruledBy: 'b' }),
    card('b', 'Make “Menu” smaller', { status: 'approved' }),
  ];
  const { requests } = open(
    { items },
    {
      'POST /projects/:id/suggestions/apply': { id: 'v3', number: 3 },
      'GET /projects/:id/share-links': listOf([]),
    },
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Apply approved (2)' }));
  const goOn = await screen.findByRole('button', { name: 'Apply anyway' });
  expect(requests.filter(({ call }) => call.startsWith('POST'))).toEqual([]);
  fireEvent.press(goOn);
  expect(await screen.findByText('Saved as version 3')).toBeOnTheScreen();
});

test('Approve waits for an adjustment, and approves nothing if that is refused', async () => {
  const patch = { op: 'set', targetId: 'title', field: 'content', value: 'Lunch' };
  const { requests } = open(
    { items: [card('a', 'Reword', { patch })] },
    { 'PATCH /suggestions/:id': ({ body }) => (body.value ? {} : refusal(400, 'That does not fit')) },
  );
  function approveWith(words) {
    fireEvent.changeText(screen.getByLabelText('Words'), words);
    fireEvent(screen.getByLabelText('Words'), 'blur');
    fireEvent.press(screen.getByRole('button', { name: 'Approve: Reword' }));
  }
  const writes = () => requests.map(({ call }) => call).filter((call) => !call.startsWith('GET'));
  fireEvent.press(await screen.findByRole('button', { name: 'Adjust: Reword' }));
  approveWith('');
  expect(await screen.findByText('That does not fit')).toBeOnTheScreen();
  approveWith('Brunch');
  await waitFor(() =>
    expect(writes()).toEqual(['PATCH /suggestions/a', 'PATCH /suggestions/a', 'POST /suggestions/a/approve']),
  );
});

test('a card says when its comment asks for more, and a long comment is folded', async () => {
  const text = 'Bigger, and add our logo. '.repeat(20);
  open({
    items: [card('a', 'Make “Menu” larger')],
    comments: [{ id: 'comment', authorName: 'Rin', shown: { timeMs: 0 }, versionNumber: 2, text }],
    needsPerson: [{ commentId: 'comment', reason: 'beyond_tools' }],
  });
  expect(await screen.findByText(/^Also asks for something/)).toBeOnTheScreen();
  expect(screen.getAllByText(text)[0]).toHaveProp('numberOfLines', 4);
  fireEvent.press(screen.getAllByRole('button', { name: 'Show all' })[0]);
  expect(screen.getAllByText(text)[0]).not.toHaveProp('numberOfLines');
});
