import AsyncStorage from '@react-native-async-storage/async-storage';

export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  valuesUnder: (keyPrefix: string) => Promise<string[]>;
  clear: () => Promise<void>;
}

/** One account's corner of the device. A write that comes after `closed` fires is dropped. */
export function createAccountStorage(userId: string, closed: AbortSignal): AccountStorage {
  const fullKey = (key: string): string => `account:${userId}:${key}`;
  const keysUnder = async (keyPrefix: string): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(fullKey(keyPrefix)));

  return {
    getItem: (key) => AsyncStorage.getItem(fullKey(key)),
    async setItem(key, value) {
      if (!closed.aborted) await AsyncStorage.setItem(fullKey(key), value);
    },
    removeItem: (key) => AsyncStorage.removeItem(fullKey(key)),
    async valuesUnder(keyPrefix) {
      const values = await Promise.all(
        (await keysUnder(keyPrefix)).map((key) => AsyncStorage.getItem(key)),
      );
      return values.filter((value) => value !== null);
    },
    async clear() {
      await Promise.all((await keysUnder('')).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
