import type { HostRole } from '@nightlife/contract/enums';
import { nightOf, nightStart } from '@nightlife/contract/rules/nights';
import type { ChatMember } from '@nightlife/contract/schemas/chat';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { friendshipWith, viewerFriendship } from '../people/friendship-column';
import { guestVisibleTo } from '../visibility/guests';
import type { UserRef } from '../visibility/policy';
import { postShownTo } from '../visibility/posts';
import { hasBlocked, lookKnownTo } from './blocked-guests';

/* A member list's row, for queries that join `memberships`, `users` and the viewer's friendship. */

/** Bounds the work for someone who has been out every night for years. */
const PARTIES_COMPARED = sql.raw('50');

const { placeholder } = sql;
const partyId = sql`${placeholder('partyId')}::uuid`;

const selectPlace = prepared((db) =>
  db
    .select({ partyId: parties.id, venueId: venues.id, timeZone: venues.timeZone })
    .from(conversations)
    .innerJoin(parties, eq(parties.id, conversations.partyId))
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(eq(conversations.id, placeholder('conversationId'))),
);

/** The values of this file's placeholders, other than the viewer. */
export async function memberRowValues(
  context: Context,
  conversationId: string,
): Promise<Record<string, unknown>> {
  const [place] = await selectPlace(context.db).execute({ conversationId });
  const now = context.clock.now();
  const tonight = place ? nightStart(nightOf(now, place.timeZone), place.timeZone) : now;
  return { conversationId, partyId: null, venueId: null, ...place, now, tonight };
}

export const isActiveMember = sql`${memberships.conversationId} = ${placeholder('conversationId')}
  and ${memberships.active}`;

const hostsParty = sql`${partyHosts.partyId} = ${partyId} and ${partyHosts.acceptedAt} is not null`;
export const hostIds = sql`(select ${partyHosts.userId} from ${partyHosts} where ${hostsParty})`;

/** To silence them, a host also finds a guest whom they blocked. */
export function memberShownTo(viewerId: UserRef): SQL<boolean> {
  return sql`(${partyId} is null or ${guestVisibleTo(viewerId, partyId)}
    or (${viewerId} in ${hostIds} and ${users.bannedAt} is null and ${hasBlocked(viewerId, users.id)}))`;
}

/**
 * One JSON object from user id to the number of parties in common, for the people of `among`. Only
 * ended parties count, or joining one and watching the number would tell where someone will be.
 */
export function partiesInCommon(viewerId: UserRef, among: SQL): SQL {
  return sql`(select jsonb_object_agg(user_id, total) from (
    select ${rsvps.userId}, count(*) as total from ${rsvps}
    where ${rsvps.status} = 'going' and ${rsvps.userId} <> ${viewerId}
      and ${rsvps.partyId} = any(array(
        select ${parties.id} from ${rsvps} join ${parties} on ${parties.id} = ${rsvps.partyId}
        where ${rsvps.userId} = ${viewerId} and ${rsvps.status} = 'going'
          and ${parties.status} = 'published' and ${parties.endsAt} <= ${placeholder('now')}
          and ${parties.id} is distinct from ${partyId}
        order by ${rsvps.updatedAt} desc limit ${PARTIES_COMPARED}))
      and case when ${rsvps.userId} in ${among} then (
        select ${guestVisibleTo(viewerId, rsvps.partyId)} from ${users}
        where ${users.id} = ${rsvps.userId}) end
    group by 1) as shared)`;
}

type RowColumns = Pick<typeof users, 'id'> & {
  [Name in keyof Omit<ChatMember, 'id' | 'partiesInCommon'>]: SQL<ChatMember[Name]>;
};

export function memberColumns(viewerId: UserRef): RowColumns {
  return {
    id: users.id,
    ...lookKnownTo(viewerId),
    friendship: friendshipWith(viewerId),
    role: sql<HostRole | null>`(select ${partyHosts.role} from ${partyHosts}
      where ${hostsParty} and ${partyHosts.userId} = ${users.id})`,
    silenced: sql`(${memberships.silenced} and ${viewerId} in ${hostIds}
      and ${users.id} not in ${hostIds})`,
    blocked: hasBlocked(viewerId, users.id),
    isHere: sql`(select true from ${posts}
      where ${posts.userId} = ${users.id} and ${posts.taggedAt} >= ${placeholder('tonight')}
        and ${posts.status} = 'published' and ${posts.named} and ${posts.locationVerified}
        and ${posts.venueId} is not distinct from ${placeholder('venueId')}
        and ${postShownTo(viewerId)} limit 1) is true`,
  };
}

const selectForViewers = prepared((db) => {
  const viewerId = sql<string>`viewer.id`;
  const userIds = sql`(select unnest(${idList('userIds')}))`;
  const viewers = sql`(select viewer.id, ${partiesInCommon(viewerId, userIds)} as in_common
    from unnest(${idList('viewerIds')}) as viewer (id) offset 0) as viewer`;
  return db
    .select({
      viewerId,
      member: {
        ...memberColumns(viewerId),
        partiesInCommon: sql<number>`coalesce((viewer.in_common ->> ${users.id}::text)::int, 0)`,
      },
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(viewers, memberShownTo(viewerId))
    .leftJoin(friendships, viewerFriendship(viewerId))
    .where(sql`${isActiveMember} and ${memberships.userId} = any(${idList('userIds')})`);
});

const selectSeated = prepared((db) =>
  db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(sql`${isActiveMember} and ${memberships.userId} = any(${idList('userIds')})`),
);

/** These members' rows as each viewer sees them. Viewers who are not in the chat are left out. */
export async function memberRowsFor(
  context: Context,
  conversationId: string,
  watcherIds: string[],
  userIds: string[],
): Promise<Map<string, ChatMember[]>> {
  const seated = await selectSeated(context.db).execute({ conversationId, userIds: watcherIds });
  const rowsOf = new Map(seated.map(({ id }): [string, ChatMember[]] => [id, []]));
  const rows = await selectForViewers(context.db).execute({
    ...(await memberRowValues(context, conversationId)),
    viewerIds: [...rowsOf.keys()],
    userIds,
  });
  for (const { viewerId, member } of rows) rowsOf.get(viewerId)?.push(member);
  return rowsOf;
}
