jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm.replace('-', '')).update(text).digest(encoding),
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

const mockPlayer = () => ({
  ...Object.fromEntries(
    ['play', 'pause', 'replace', 'seekBy', 'release', 'remove', 'removeListener'].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
  replaceAsync: jest.fn(async () => {}),
  seekTo: jest.fn(async () => {}),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  currentTime: 0,
  duration: 0,
  playing: false,
  status: 'idle',
});
const mockUsePlayer = () => require('react').useState(mockPlayer)[0];

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: mockUsePlayer,
  createVideoPlayer: mockPlayer,
}));
jest.mock('expo-audio', () => ({
  useAudioPlayer: mockUsePlayer,
  createAudioPlayer: mockPlayer,
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => ({})) },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  ...Object.fromEntries(
    [
      'setNotificationHandler',
      'setNotificationChannelAsync',
      'requestPermissionsAsync',
      'scheduleNotificationAsync',
      'dismissAllNotificationsAsync',
      'getLastNotificationResponse',
      'clearLastNotificationResponse',
    ].map((name) => [name, jest.fn()]),
  ),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
