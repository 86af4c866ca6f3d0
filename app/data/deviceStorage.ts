import AsyncStorage from '@react-native-async-storage/async-storage';

// What the device refused to keep: storage is blocked in some in-app browsers, and can be full anywhere.
const unsaved = new Map<string, string>();

/** Never throws. Fits zustand's `createJSONStorage` and react-query's persister. */
export const deviceStorage = {
  async getItem(key: string): Promise<string | null> {
    return unsaved.get(key) ?? AsyncStorage.getItem(key).catch(() => null);
  },
  /** False if the value will last only until the app closes. */
  async setItem(key: string, value: string): Promise<boolean> {
    try {
      await AsyncStorage.setItem(key, value);
      unsaved.delete(key);
      return true;
    } catch {
      unsaved.set(key, value);
      return false;
    }
  },
  async removeItem(key: string): Promise<void> {
    unsaved.delete(key);
    await AsyncStorage.removeItem(key).catch(() => undefined);
  },
};

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  const text = await deviceStorage.getItem(key);
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const writeStored = (key: string, value: unknown) => deviceStorage.setItem(key, JSON.stringify(value));

export async function removeStoredUnder(prefix: string): Promise<void> {
  const keys = [...unsaved.keys(), ...(await AsyncStorage.getAllKeys().catch(() => []))];
  await Promise.all(keys.filter((key) => key.startsWith(prefix)).map(deviceStorage.removeItem));
}
