import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Whoever comes back from the camera wants to see their post, wherever they had scrolled to. */
export function useShowOwnPost(lastQueuedAt: number, scrollToTop: () => void): void {
  const isFocused = useIsFocused();
  const latest = useRef({ queuedAt: lastQueuedAt, isShown: true });
  useEffect(() => {
    if (lastQueuedAt > latest.current.queuedAt) {
      latest.current = { queuedAt: lastQueuedAt, isShown: false };
    }
    if (!isFocused || latest.current.isShown) return;
    latest.current.isShown = true;
    scrollToTop();
  }, [lastQueuedAt, isFocused, scrollToTop]);
}
