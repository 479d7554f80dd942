import type { Post } from '@nightlife/contract/schemas/post';
import { useState } from 'react';
import { isNewer } from '../../queries/post-cache';

/** What was shown already, and the older pages that have been added below it. */
function withoutArrivals(posts: Post[], shown: Post[]): Post[] {
  const oldest = shown.at(-1);
  const shownIds = new Set(shown.map(({ id }) => id));
  return posts.filter((post) => !oldest || shownIds.has(post.id) || isNewer(oldest, post));
}

/**
 * Keeps posts that arrive while the reader has scrolled out of the list until they return to the
 * top. It goes by what the feed holds, so live events, catch-ups and removals all count right.
 */
export function useHeldPosts(posts: Post[], isAtTop: boolean): { shown: Post[]; held: number } {
  const [last, setLast] = useState({ posts, isAtTop, shown: posts });
  if (last.posts !== posts || last.isAtTop !== isAtTop) {
    setLast({ posts, isAtTop, shown: isAtTop ? posts : withoutArrivals(posts, last.shown) });
  }
  return { shown: last.shown, held: posts.length - last.shown.length };
}
