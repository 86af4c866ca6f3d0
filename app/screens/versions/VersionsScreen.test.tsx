import { fireEvent, screen } from '@testing-library/react-native';
import { listOf, renderScreen } from '../../test/renderScreen';
import VersionsScreen from './VersionsScreen';

const version = (number, fields) => ({
  id: `v${number}`,
  projectId: 'autumn',
  number,
  note: '',
  source: 'manual',
  authorName: 'Mei',
  durationMs: 30_000,
  thumbnailUrl: 'https://server.test/thumbnail',
  createdAt: '2026-10-01T12:00:00.000Z',
  ...fields,
});

test('versions show their note, author and source, and open read-only', async () => {
  const versions = [
    version(2, { source: 'ai_apply', note: 'Brighter opening' }),
    version(1, { authorName: null }),
  ];
  const { navigations } = renderScreen(VersionsScreen, {
    params: { projectId: 'autumn' },
    answers: { 'GET /projects/:id/versions': listOf(versions) },
  });
  expect(await screen.findByRole('button', { name: /^Version 2/ })).toHaveTextContent(
    /Brighter opening.*Mei.*Current.*Suggestions applied/,
  );
  fireEvent.press(screen.getByText(/Former member/));
  expect(navigations).toMatchObject([
    { payload: { name: 'Editor', params: { projectId: 'autumn', versionId: 'v1' } } },
  ]);
});

test('an approved version is pointed to, however far down the list it is', async () => {
  const { navigations } = renderScreen(VersionsScreen, {
    params: { projectId: 'autumn' },
    answers: {
      'GET /projects/:id': { title: 'Autumn menu', currentVersionId: 'v90' },
      'GET /projects/:id/versions': listOf([version(90)]),
      'GET /projects/:id/approval': { versions: [{ id: 'v2', number: 2, status: 'approved' }] },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Go to v2' }));
  expect(navigations).toMatchObject([{ payload: { params: { versionId: 'v2' } } }]);
});
