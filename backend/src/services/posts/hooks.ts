import { eq } from 'drizzle-orm';
import { posts } from '../../db/schema/posts';
import type { HookHandlers } from '../plumbing/hooks';
import { announcePosts, recentPlaces } from './post-signals';

const POST_CHANGES = { edited: 'edited', hidden: 'removed', restored: 'shown' } as const;

export const postHooks: HookHandlers = {
  async 'person.changed'(tx, { userId, change }) {
    announcePosts(tx, POST_CHANGES[change], await recentPlaces(tx, eq(posts.userId, userId)));
  },
};
