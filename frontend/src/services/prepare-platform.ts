import { addEventListener, getLinkingURL } from 'expo-linking';
import { keepDevKeyFrom } from './api/dev-key';

/** Runs once, before the app is drawn. */
export function preparePlatform(): void {
  keepDevKeyFrom(getLinkingURL());
  addEventListener('url', ({ url }) => keepDevKeyFrom(url));
}
