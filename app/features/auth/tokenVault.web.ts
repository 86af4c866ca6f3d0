import { deviceStorage } from '@data/deviceStorage';

const key = 'sessionToken';

export const tokenVault = {
  read: () => deviceStorage.getItem(key),
  write: (token: string): Promise<unknown> => deviceStorage.setItem(key, token),
  clear: () => deviceStorage.removeItem(key),
};
