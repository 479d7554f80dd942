import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useQueuedPosts } from '../../queries/post-outbox';

/** Calls `show` for whoever comes back from the camera: they want to see their post. */
export function useShowOwnPost(show: () => void): void {
  const isFocused = useIsFocused();
  const lastQueuedAt = useQueuedPosts().at(-1)?.queuedAt ?? 0;
  const latest = useRef({ queuedAt: lastQueuedAt, isShown: true });
  useEffect(() => {
    if (lastQueuedAt > latest.current.queuedAt) {
      latest.current = { queuedAt: lastQueuedAt, isShown: false };
    }
    if (!isFocused || latest.current.isShown) return;
    latest.current.isShown = true;
    show();
  }, [lastQueuedAt, isFocused, show]);
}
