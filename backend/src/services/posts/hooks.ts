import { and, eq } from 'drizzle-orm';
import { posts } from '../../db/schema/posts';
import type { HookHandlers } from '../plumbing/hooks';
import { isPublished, latestTaggedFirst } from './post-rows';
import { postPlaceColumns, postsChanged } from './post-signals';

const POST_CHANGES = { edited: 'edited', hidden: 'removed', restored: 'shown' } as const;

/** More than the hourly limit lets into a day's feed. */
const MAX_ANNOUNCED = 300;

export const postHooks: HookHandlers = {
  async 'person.changed'(tx, { userId, change }) {
    const places = await tx.db
      .select(postPlaceColumns)
      .from(posts)
      .where(and(eq(posts.userId, userId), isPublished))
      .orderBy(latestTaggedFirst)
      .limit(MAX_ANNOUNCED);
    if (places.length === 0) return;
    postsChanged.send(tx, { change: POST_CHANGES[change], places, isAboutAuthor: true });
  },
};
