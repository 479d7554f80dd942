import type { Post } from '@nightlife/contract/schemas/post';
import { useMemo, useState } from 'react';
import { isNewer } from '../../queries/post-cache';

/**
 * Keeps posts that arrive above a reader out of the list until they return to the top. It goes by
 * what the feed holds, so live events, catch-ups and removals all count right.
 */
export function useHeldPosts(posts: Post[], isAtTop: boolean): { shown: Post[]; held: number } {
  const [newestShown, setNewestShown] = useState(posts[0]);
  if ((isAtTop || !newestShown) && newestShown?.id !== posts[0]?.id) setNewestShown(posts[0]);

  const shown = useMemo(
    () => (isAtTop || !newestShown ? posts : posts.filter((post) => !isNewer(post, newestShown))),
    [posts, isAtTop, newestShown],
  );
  return { shown, held: posts.length - shown.length };
}
