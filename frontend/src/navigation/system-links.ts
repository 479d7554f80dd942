import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { openPath } from '../store/slices/links';

/** Our own scheme, Expo Go's `exp://host/--/`, or the server's web address. */
const LINK_PREFIX = /^(?:nightlife:\/*|exps?:\/\/[^/]+\/--\/|https?:\/\/[^/]+\/)/;

function follow(url: string | null): void {
  if (url && LINK_PREFIX.test(url)) openPath(url.replace(LINK_PREFIX, '/'));
}

/** Listens from launch, so that a link that arrives on the sign-in screen is kept. */
export function useSystemLinks(): void {
  useEffect(() => {
    follow(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
