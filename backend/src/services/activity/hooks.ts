import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { likes, posts } from '../../db/schema/posts';
import { news } from '../people/news';
import type { HookHandlers } from '../plumbing/hooks';
import { recordPartyNews } from './party-rows';
import { keptSince } from './row-parts';

/** Rows about a person's earlier likes catch up at their readers' next fetch. */
const LIKES_FOLLOWED = 500;

function partyHandler(
  kind?: Parameters<typeof recordPartyNews>[2],
): (tx: Context, party: { partyId: string }) => Promise<void> {
  return async (tx, { partyId }) => {
    if (kind) await recordPartyNews(tx, partyId, kind);
    news.send(tx, [{ about: 'party', partyId }]);
  };
}

export const activityHooks: HookHandlers = {
  async 'post.liked'(tx, { postId, authorId, userId }) {
    if (userId !== authorId) news.send(tx, [{ about: 'likes', postId, authorId }]);
  },
  async 'person.changed'(tx, { userId }) {
    const liked = await tx.db
      .select({ postId: posts.id, authorId: posts.userId })
      .from(likes)
      .innerJoin(posts, eq(posts.id, likes.postId))
      .where(and(eq(likes.userId, userId), gt(likes.createdAt, keptSince(tx))))
      .orderBy(desc(likes.createdAt))
      .limit(LIKES_FOLLOWED);
    news.send(
      tx,
      liked.map((post) => ({ about: 'likes', ...post })),
    );
  },
  'party.listed': partyHandler('party_listed'),
  'party.moved': partyHandler('party_changed'),
  'party.cancelled': partyHandler('party_cancelled'),
  'party.edited': partyHandler(),
};
