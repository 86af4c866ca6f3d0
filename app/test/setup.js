import '@i18n/addMemberStrings';
import { cleanup, configure } from '@testing-library/react-native';
import { setOnline } from '@data/connectivity';
import { queryClient } from '@features/api/queryClient';

configure({ asyncUtilTimeout: 20_000 });

afterEach(() => {
  cleanup();
  queryClient.clear();
  setOnline(true);
});
