import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'clock-offset';
const TOLERANCE_MS = 1000;

let offsetMs = 0;

/** The time in milliseconds by the server's clock, however wrong the device's may be. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

/**
 * The server read its clock at some moment between `sentAt` and now. The offset changes only when
 * it disagrees with that, so a slow reply never spoils what a quick one established.
 */
export function noteServerTime(serverTime: number, sentAt: number): void {
  const least = serverTime - Date.now();
  const most = serverTime - sentAt;
  if (!(offsetMs < least - TOLERANCE_MS || offsetMs > most + TOLERANCE_MS)) return;

  offsetMs = Math.round((least + most) / 2);
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(console.warn);
}

export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}
