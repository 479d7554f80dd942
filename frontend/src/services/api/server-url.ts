import Constants from 'expo-constants';

const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '3000';

/**
 * A release build names its server in EXPO_PUBLIC_SERVER_URL. In development the server runs on
 * the machine that serves the bundle, whose address Expo hands to the phone.
 */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');

  const bundler = Constants.expoConfig?.hostUri;
  if (!bundler) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the server address, then rebuild.');
  return `http://${new URL(`http://${bundler}`).hostname}:${DEVELOPMENT_PORT}`;
}
