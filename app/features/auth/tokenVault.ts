import * as SecureStore from 'expo-secure-store';

const key = 'sessionToken';
// Background tasks need the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: () => SecureStore.getItemAsync(key, options).catch(() => null),
  write: (token: string): Promise<unknown> => SecureStore.setItemAsync(key, token, options),
  clear: () => SecureStore.deleteItemAsync(key, options),
};
