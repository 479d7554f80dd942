import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
const INSTALL_MARK = 'has-signed-in';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readVault(): Promise<string | null> {
  if (await AsyncStorage.getItem(INSTALL_MARK)) return SecureStore.getItemAsync(KEY, OPTIONS);

  // iOS keeps the keychain when an app is removed, and a fresh install must not inherit it.
  await clearVault();
  return null;
}

export async function writeVault(value: string): Promise<void> {
  await SecureStore.setItemAsync(KEY, value, OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARK, 'true');
}

export async function clearVault(): Promise<void> {
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
}

/** A phone runs the app once, so nothing else clears its vault. */
export const onVaultClearedElsewhere: (listener: () => void) => void = () => undefined;
