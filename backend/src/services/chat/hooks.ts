import { eq, sql } from 'drizzle-orm';
import { posts } from '../../db/schema/posts';
import type { HookHandlers } from '../plumbing/hooks';
import { endDirectChat } from './direct-chats';
import { refreshQuotesOf } from './message-status';
import { refreshMessagesBetween } from './renumber-messages';

export const chatHooks: HookHandlers = {
  async 'person.changed'(tx, { userId, change }) {
    if (change !== 'edited') await refreshQuotesOf(tx, eq(posts.userId, userId));
  },
  async 'block.changed'(tx, { userId, otherId, isBlocked }) {
    await refreshMessagesBetween(tx, userId, otherId);
    if (isBlocked) await endDirectChat(tx, userId, otherId);
  },
  'posts.changed': (tx, { postIds }) =>
    refreshQuotesOf(tx, sql`${posts.id} = any(${sql.param(postIds)})`),
};
