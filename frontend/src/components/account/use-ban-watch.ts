import { useEffect } from 'react';
import { checkBan } from '../../queries/account';
import { isAppInFront, onAppActive } from '../../services/app-state';

const CHECK_EVERY_MS = 10_000;

/** A banned account has no socket to hear on, so it asks, and is let in once the ban is lifted. */
export function useBanWatch(): void {
  useEffect(() => {
    const timer = setInterval(() => isAppInFront() && void checkBan(), CHECK_EVERY_MS);
    const stopListening = onAppActive(checkBan);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
}
