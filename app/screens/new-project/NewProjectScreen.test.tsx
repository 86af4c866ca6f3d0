import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import NewProjectScreen from './NewProjectScreen';

const mockBytes = Uint8Array.from({ length: 10 }, (_, n) => n);
const mockPut = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo/fetch', () => ({ fetch: (...args) => mockPut(...args) }));
jest.mock('expo-file-system', () => ({
  FileMode: {},
  File: class {
    exists = true;
    size = mockBytes.length;
    open = () => ({
      offset: 0,
      readBytes(length) {
        return mockBytes.slice(this.offset, this.offset + length);
      },
      close() {},
    });
  },
}));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a denied camera is explained, with a way to Settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  renderScreen(NewProjectScreen);
  press('Record video');
  await screen.findByText('Allow access to the camera');
  press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a library video is sent in chunks, none twice when an answer is lost, and becomes a project', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.mov', fileName: 'Walk.MOV', duration: 20_000 }],
  });
  const stored = [];
  const asset = () => ({
    id: 'asset',
    projectId: null,
    chunkBytes: 4,
    nextChunk: stored.length,
    status: stored.length < 3 ? 'uploading' : 'ready',
  });
  mockPut.mockImplementation(async (_url, { body }) => {
    stored.push([...body]);
    if (stored.length === 2) throw new Error('The network dropped');
    return { status: 200, text: async () => JSON.stringify(asset()) };
  });
  const { requests, navigations } = renderScreen(NewProjectScreen, {
    answers: { 'POST /media': asset, 'GET /media/:id': asset, 'POST /projects': { id: 'walk' } },
  });

  press('Choose video');
  await screen.findByText('Walk.MOV');
  press('Create project');
  await waitFor(() =>
    expect(navigations).toMatchObject([{ payload: { name: 'Project', params: { projectId: 'walk' } } }]),
  );
  expect(stored.flat()).toEqual([...mockBytes]);
  expect(requests.find(({ route }) => route === 'POST /projects').body).toEqual({
    title: 'Walk',
    assetId: 'asset',
  });
});
