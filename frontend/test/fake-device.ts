import type { Position } from '@nightlife/contract/rules/distance';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BERLIN } from './fixtures';

function freshDevice() {
  return {
    keychain: new Map<string, string>(),
    /** By address. A copy holds the address that the file first came from. */
    files: new Map<string, string>(),
    documents: 'file:///documents',
    locationPermission: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** Null where there is no fix. */
    position: { ...BERLIN, accuracyM: 20 } as Position | null,
  };
}

/** What the stand-ins for the phone's own modules hold. */
export const device = freshDevice();

export function resetDevice() {
  Object.assign(device, freshDevice());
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
});

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: jest.fn(permission),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => {
    if (!device.position) throw new Error('Current location is unavailable.');
    const { lat, lng, accuracyM } = device.position;
    return { coords: { latitude: lat, longitude: lng, accuracy: accuracyM } };
  }),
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
