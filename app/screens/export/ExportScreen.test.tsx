import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { listOf, refusal, renderScreen } from '../../test/renderScreen';
import ExportScreen from './ExportScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  class Entry {
    parentDirectory = { create() {} };
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    static downloadFileAsync = jest.fn(async (_url, file) => file);
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const version = {
  id: 'v2',
  number: 2,
  durationMs: 30_000,
  note: '',
  thumbnailUrl: 'https://server.test/poster.jpg',
  timeline: { canvas: { aspect: '9:16', fps: 30 } },
};
const aJob = (fields) => ({
  id: 'job',
  projectId: 'p',
  versionId: 'v2',
  versionNumber: 2,
  resolution: '1080p',
  status: 'done',
  progress: 1,
  fileName: '秋のメニュー v2.mp4',
  sizeBytes: 12_340_000,
  downloadUrl: 'https://server.test/export.mp4',
  createdAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});
const open = (jobs, answers = {}) =>
  renderScreen(ExportScreen, {
    params: { projectId: 'p' },
    answers: {
      'GET /projects/:id': { id: 'p', title: '秋のメニュー', currentVersionId: 'v2' },
      'GET /versions/:id': version,
      'GET /projects/:id/exports': () => listOf(jobs),
      ...answers,
    },
  });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

test('exports the chosen size, shows its progress, and cancels', async () => {
  const jobs = [];
  open(jobs, {
    'POST /exports': ({ body }) => (jobs[0] = aJob({ ...body, status: 'rendering', progress: 0.42 })),
    'POST /exports/:id/cancel': () => (jobs[0] = { ...jobs[0], status: 'cancelled' }),
  });
  fireEvent.press(await screen.findByText('720p'));
  expect(screen.getByText(/720 × 1280/)).toBeTruthy();
  await press('Export in 720p');
  await screen.findByText('Exporting… 42%');
  await press('Cancel');
  await screen.findByRole('button', { name: 'Try again: Version 2 · 720p' });
});

test('a finished export is saved and shared under its own name', async () => {
  open([aJob()]);
  const uri = 'file:///cache/exports/job/秋のメニュー v2.mp4';
  await press('Save to device');
  await screen.findByText('Saved to your photo library');
  expect(Asset.create).toHaveBeenCalledWith(uri);
  await press('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'video/mp4' })),
  );
});

test('a refused permission is explained, and a failed download is not called saved', async () => {
  open([aJob()]);
  File.downloadFileAsync.mockRejectedValueOnce(new Error('No space left'));
  await press('Save to device');
  await screen.findByText(/Couldn't get the file/);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Save to device');
  await screen.findByRole('button', { name: 'Open Settings' });
  expect(Asset.create).not.toHaveBeenCalled();
});

test('a failed export shows its cause and can be tried again', async () => {
  const jobs = [aJob({ status: 'failed', error: 'The disk is full.' })];
  open(jobs, {
    'POST /exports/:id/retry': () => (jobs[0] = aJob({ status: 'queued', waitingForSpeech: true })),
  });
  await screen.findByText('The disk is full.');
  await press('Try again');
  await screen.findByText('Waiting for the speech to be made…');
});

test("the server's refusal stays on the screen", async () => {
  open([], { 'POST /exports': refusal(409, 'The speech at 00:03 could not be made.') });
  await press('Export in 1080p');
  await screen.findByText('The speech at 00:03 could not be made.');
});
