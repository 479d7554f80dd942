import type { Position } from '@nightlife/contract/rules/distance';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { BERLIN } from './fixtures';

function freshDevice() {
  return {
    keychain: new Map<string, string>(),
    /** By address. A copy holds the address that the file first came from. */
    files: new Map<string, string>(),
    documents: 'file:///documents',
    locationPermission: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** False after a refusal that only Settings can undo. */
    mayAskAfterDenial: false,
    /** The last fix that the system holds, and how old it is. */
    lastFix: null as (Position & { ageMs: number }) | null,
    positionWatchers: new Set<(fix: object) => void>(),
    /** Null where there is no fix. */
    position: { ...BERLIN, accuracyM: 20 } as Position | null,
  };
}

/** What the stand-ins for the phone's own modules hold. */
export const device = freshDevice();

const setItem = jest.mocked(AsyncStorage.setItem);
const store = setItem.getMockImplementation()!;

/** Leaves this many characters free. A write that needs more fails, as on a full disk. */
export async function limitStorage(free: number) {
  const capacity = (await storedText()).length + free;
  setItem.mockImplementation(async (key, value) => {
    const replaced = (await AsyncStorage.getItem(key)) ?? '';
    const needed = (await storedText()).length - replaced.length + value.length;
    if (needed > capacity) throw new Error('database or disk is full (code 13)');
    return store(key, value);
  });
}

export function resetDevice() {
  setItem.mockImplementation(store);
  Object.assign(device, freshDevice());
  location.getCurrentPositionAsync.mockImplementation(currentFix);
}

/** iOS gives the app's folders a new address at each update. */
export function moveDocuments(to: string) {
  const files = [...device.files].map(([uri, from]) => [uri.replace(device.documents, to), from]);
  Object.assign(device, { documents: to, files: new Map(files as [string, string][]) });
}

/** All that the app has stored outside the keychain, as text to search. */
export async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(key),
};

const permission = async () => ({
  status: device.locationPermission,
  granted: device.locationPermission === 'granted',
  canAskAgain: device.locationPermission !== 'denied' || device.mayAskAfterDenial,
});

const fixAt = ({ lat, lng, accuracyM, ageMs = 0 }: Position & { ageMs?: number }) => ({
  timestamp: Date.now() - ageMs,
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
});

async function currentFix() {
  if (!device.position) throw new Error('Current location is unavailable.');
  return fixAt(device.position);
}

export function moveDevice(to: Position) {
  device.position = { accuracyM: 20, ...to };
  device.positionWatchers.forEach((watcher) => watcher(fixAt(device.position!)));
}

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: jest.fn(permission),
  getLastKnownPositionAsync: async ({ maxAge }: { maxAge: number }) =>
    device.lastFix && device.lastFix.ageMs <= maxAge ? fixAt(device.lastFix) : null,
  getCurrentPositionAsync: jest.fn(currentFix),
  async watchPositionAsync(_: object, watcher: (fix: object) => void) {
    device.positionWatchers.add(watcher);
    if (Platform.OS === 'ios' && device.lastFix) watcher(fixAt(device.lastFix));
    return { remove: () => device.positionWatchers.delete(watcher) };
  },
};

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return device.files.has(this.uri);
  }

  create() {}

  async copy(destination: Entry) {
    device.files.set(destination.uri, device.files.get(this.uri) ?? this.uri);
  }

  delete() {
    device.files.delete(this.uri);
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: {
    get document() {
      return new Entry(device.documents);
    },
    cache: new Entry('file:///cache'),
  },
};
