import '@i18n/addMemberStrings';
import { cleanup, configure } from '@testing-library/react-native';
import { setOnline } from '@data/connectivity';
import { queryClient } from '@features/api/queryClient';

// With a cold cache, modules are compiled in the middle of a test.
configure({ asyncUtilTimeout: 60_000 });

afterEach(() => {
  cleanup();
  queryClient.clear();
  setOnline(true);
});
