import { and, eq, gt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { guestIsListed } from '../visibility/guests';
import { blockedIds } from '../visibility/policy';
import { friendIds } from '../visibility/radar-members';
import { hostsWhoBlocked } from './blocked-guests';
import { LIVE_AFTER_END_MS, memberRowChanged } from './chat-events';

interface RowChange {
  /** The row may have left some lists. Only those who could be showing it are told so. */
  mayVanish?: boolean;
  /** Everyone could, though the person is no longer listed. */
  wasListed?: boolean;
}

/** Has the open member lists of a person's party chats read their row again. */
export async function announceMemberRows(
  tx: Context,
  userId: string,
  { mayVanish, wasListed }: RowChange = {},
): Promise<void> {
  const seats = await tx.db
    .select({
      conversationId: conversations.id,
      isListed: guestIsListed(parties.id),
      friendsAndHosts: sql<string[]>`array${friendIds(userId)} || array(
        select ${partyHosts.userId} from ${partyHosts}
        where ${partyHosts.partyId} = ${parties.id} and ${partyHosts.acceptedAt} is not null)`,
      except: sql<string[]>`array${blockedIds(userId)}`,
      blockingHostIds: hostsWhoBlocked(userId, parties.id),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .innerJoin(parties, eq(parties.id, conversations.partyId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.active, true),
        gt(parties.endsAt, fromNow(tx.clock, -LIVE_AFTER_END_MS)),
      ),
    );
  for (const { conversationId, isListed, friendsAndHosts, ...blocked } of seats) {
    const wasShownTo = { only: isListed || wasListed ? null : friendsAndHosts, ...blocked };
    memberRowChanged.send(tx, { conversationId, userId, ...(mayVanish && { wasShownTo }) });
  }
}

const selectSeatsAtVenue = prepared((db) =>
  db
    .selectDistinct({ conversationId: conversations.id, userId: posts.userId })
    .from(posts)
    .innerJoin(parties, eq(parties.venueId, posts.venueId))
    .innerJoin(conversations, eq(conversations.partyId, parties.id))
    .innerJoin(
      memberships,
      and(eq(memberships.conversationId, conversations.id), eq(memberships.userId, posts.userId)),
    )
    .where(
      and(
        sql`${posts.id} = any(${idList('postIds')})`,
        sql`${posts.locationVerified} and (${posts.named} or ${sql.placeholder('lostName')})`,
        eq(memberships.active, true),
        gt(parties.endsAt, sql.placeholder('endedAfter')),
      ),
    ),
);

/**
 * For posts that can mark their authors as here. A row that changed along with an unnamed post
 * would give its author away, so only one that has just lost its name counts.
 */
export async function announceWhoIsHere(
  tx: Context,
  postIds: string[],
  lostName = false,
): Promise<void> {
  const endedAfter = fromNow(tx.clock, -LIVE_AFTER_END_MS);
  const seats = await selectSeatsAtVenue(tx.db).execute({ postIds, lostName, endedAfter });
  for (const seat of seats) memberRowChanged.send(tx, seat);
}
