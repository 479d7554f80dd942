import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../api/api-error';
import { sendHttp } from '../api/http';
import { backoffDelay } from '../backoff';

const KEY_PREFIX = 'ended-session:';

const retries = new Map<string, ReturnType<typeof setTimeout>>();

async function tellServer(id: string, failures = 0): Promise<void> {
  try {
    await sendHttp({ method: 'DELETE', url: `/auth/sessions/${id}` });
    await AsyncStorage.removeItem(KEY_PREFIX + id);
  } catch (error) {
    if (!(error instanceof ApiError && error.isTemporary)) return console.warn(error);
    clearTimeout(retries.get(id));
    retries.set(
      id,
      setTimeout(() => void tellServer(id, failures + 1), backoffDelay(failures)),
    );
  }
}

/**
 * Keeps telling the server until it hears, because it notifies this device for as long as the
 * session lasts. Only the id is stored, which can end a session and do nothing else.
 */
export async function endSession(id: string): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + id, id).catch(console.warn);
  void tellServer(id);
}

/** Goes on with what an earlier launch could not tell. Returns the function that stops retrying. */
export function resumeEndingSessions(): () => void {
  AsyncStorage.getAllKeys().then((keys) => {
    for (const key of keys) {
      if (key.startsWith(KEY_PREFIX)) void tellServer(key.slice(KEY_PREFIX.length));
    }
  }, console.warn);
  return () => retries.forEach((timer) => clearTimeout(timer));
}
