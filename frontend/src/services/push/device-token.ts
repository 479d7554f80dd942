import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { request } from '../api/request';

/** The token that the phone's own system pushes to, if the server has a sender that can use it. */
export async function systemPushToken(): Promise<string | null> {
  const { pushEnabled } = await request('GET /config');
  return pushEnabled ? String((await getDevicePushTokenAsync()).data) : null;
}

/** The system can replace the token while the app runs. Returns the function that stops it. */
export function onSystemPushToken(listener: (token: string) => unknown): () => void {
  const subscription = addPushTokenListener(({ data }) => listener(String(data)));
  return () => subscription.remove();
}
