import AsyncStorage from '@react-native-async-storage/async-storage';

/*
 * A demo server that is open to the network lets only those with its key sign in. The key reaches
 * a phone in the link that `npm run phone` prints, and in nothing that the network can ask for.
 */

const STORAGE_KEY = 'dev-key';
const KEY_IN_LINK = /[?&]devKey=([\w-]+)/;
const GUARDED_PATH = /^\/(dev\/|auth\/social\/start)/;

export function keepDevKeyFrom(link: string | null): void {
  const key = KEY_IN_LINK.exec(link ?? '')?.[1];
  if (key) AsyncStorage.setItem(STORAGE_KEY, key).catch(console.warn);
}

export function needsDevKey(path = ''): boolean {
  return GUARDED_PATH.test(path);
}

export function readDevKey(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}
