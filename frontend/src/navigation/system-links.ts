import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { RETURN_PATH } from '../services/social-sign-in/issuer-answer';
import { openPath } from '../store/slices/links';

/** Our own scheme, Expo Go's `exp://host/--/`, or the server's web address. */
const LINK_PREFIX = /^(?:nightlife:\/*|exps?:\/\/[^/]+\/--\/|https?:\/\/[^/]+\/)/;

function follow(url: string | null): void {
  if (!url || !LINK_PREFIX.test(url)) return;
  const path = url.replace(LINK_PREFIX, '/');
  // Android reports the return from a sign-in issuer as a link, which must not replace a kept one.
  if (!path.startsWith(`/${RETURN_PATH}`)) openPath(path);
}

/** Listens from launch, so that a link that arrives on the sign-in screen is kept. */
export function useSystemLinks(): void {
  useEffect(() => {
    follow(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
