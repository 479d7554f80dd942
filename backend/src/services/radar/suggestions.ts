import { DAY_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { FriendSuggestion } from '@nightlife/contract/schemas/radar';
import { and, desc, eq, gt, lt, ne, notExists, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { parties, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { viewerFriendship } from '../people/friendship-column';
import { personColumns } from '../people/person-columns';
import { groupBy } from '../plumbing/group-by';
import type { Actor } from '../visibility/actor';
import { notReported, personVisibleTo, viewerPlaceholder } from '../visibility/policy';
import { partyIsOn } from './whereabouts';

const LOOK_BACK_MS = 30 * DAY_MS;
const PARTIES_READ = 5;
const GUESTS_READ = 50;
const SUGGESTED = 10;

const sharedParties = prepared((db) => {
  const wasListed = and(eq(rsvps.status, 'going'), sql`${users.listedAsGoing}`);
  const mine = db
    .select({ id: parties.id, title: parties.title, endsAt: parties.endsAt })
    .from(rsvps)
    .innerJoin(users, eq(users.id, rsvps.userId))
    .innerJoin(parties, eq(parties.id, rsvps.partyId))
    .where(
      and(
        eq(rsvps.userId, viewerPlaceholder),
        wasListed,
        partyIsOn,
        notReported(viewerPlaceholder, parties.id),
        lt(rsvps.updatedAt, parties.endsAt),
        lt(parties.endsAt, sql.placeholder('now')),
        gt(parties.endsAt, sql.placeholder('since')),
      ),
    )
    .orderBy(desc(parties.endsAt))
    .limit(PARTIES_READ)
    .as('mine');
  const guest = db
    .select({ userId: rsvps.userId })
    .from(rsvps)
    .innerJoin(users, eq(users.id, rsvps.userId))
    .where(
      and(
        eq(rsvps.partyId, mine.id),
        wasListed,
        sql`${users.findableByName}`,
        ne(users.id, viewerPlaceholder),
        personVisibleTo(viewerPlaceholder),
        notExists(db.select().from(friendships).where(viewerFriendship(viewerPlaceholder))),
      ),
    )
    .orderBy(desc(rsvps.updatedAt))
    .limit(GUESTS_READ)
    .as('guest');
  return db
    .select({ person: personColumns, party: { id: mine.id, title: mine.title } })
    .from(mine)
    .crossJoinLateral(guest)
    .innerJoin(users, eq(users.id, guest.userId))
    .orderBy(desc(mine.endsAt), users.id);
});

/** Those met at the most parties come first, each with the latest of them. */
export async function suggestFriends(
  context: Context,
  viewer: Actor,
): Promise<List<FriendSuggestion>> {
  const rows = await sharedParties(context.db).execute({
    viewerId: viewer.id,
    now: context.clock.now(),
    since: fromNow(context.clock, -LOOK_BACK_MS),
  });
  const items = [...groupBy(rows, (row) => row.person.id).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, SUGGESTED)
    .map(([latest]) => latest!);
  return { items, nextCursor: null };
}
