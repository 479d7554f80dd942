import type { HostRole } from '@nightlife/contract/enums';
import type { ChatMember } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { conflict, forbidden, notFound } from '../../errors';
import { decodeCursor, toPage } from '../plumbing/cursor';
import { emitToUsers } from '../live/events';
import type { Actor } from '../visibility/actor';
import { friendshipWith, viewerFriendship } from '../people/friendship-column';
import { personColumns } from '../people/person-columns';
import { friendIds } from '../visibility/radar-members';
import { transact } from '../plumbing/transact';
import { personVisibleTo, viewerPlaceholder } from '../visibility/policy';
import { membershipOf } from './membership';
import { memberIsHost, requireSeat } from './seat';

const PAGE_SIZE = 50;
/** Bounds the work for someone who has been out every night for years. */
const PARTIES_COMPARED = 50;

const memberCursor = z.tuple([z.int32(), z.int32(), z.guid()]);

const party = sql.placeholder('partyId');

/** One JSON object from user id to count, which each member then looks up with no join. */
const sharedParties = sql`(select jsonb_object_agg(user_id, total) from (
  select ${rsvps.userId}, count(*) as total from ${rsvps}
  where ${rsvps.status} = 'going' and ${rsvps.userId} <> ${viewerPlaceholder}
    and ${rsvps.partyId} = any(array(
      select ${parties.id} from ${rsvps} join ${parties} on ${parties.id} = ${rsvps.partyId}
      where ${rsvps.userId} = ${viewerPlaceholder} and ${rsvps.status} = 'going'
        and ${parties.status} = 'published' and ${parties.id} is distinct from ${party}
      order by ${rsvps.updatedAt} desc limit ${sql.raw(String(PARTIES_COMPARED))}))
  group by 1) as shared)`;

/** Ranks bare ids, so that only one page of people is ever joined. */
const ranked = sql`(
  select ${memberships.userId}, ${memberships.silenced},
    case when ${memberships.userId} in (select ${partyHosts.userId} from ${partyHosts}
        where ${partyHosts.partyId} = ${party} and ${partyHosts.acceptedAt} is not null) then 2
      when ${memberships.userId} in ${friendIds(viewerPlaceholder)} then 1 else 0 end as tier,
    coalesce((${sharedParties} ->> ${memberships.userId}::text)::int, 0) as in_common
  from ${memberships}
  where ${memberships.conversationId} = ${sql.placeholder('conversationId')} and ${memberships.active}
  order by tier desc, in_common desc, user_id desc offset 0) as ranked`;

const selectMembers = prepared((db) => {
  const shown = db
    .select({ id: users.id })
    .from(users)
    .where(and(sql`${users.id} = ranked.user_id`, personVisibleTo(viewerPlaceholder)));
  const { placeholder } = sql;
  const page = sql`(select * from ${ranked}
    where (tier, in_common, user_id)
        < (${placeholder('tier')}, ${placeholder('inCommon')}, ${placeholder('userId')})
      and ${shown} is not distinct from user_id
    order by tier desc, in_common desc, user_id desc
    limit ${sql.raw(String(PAGE_SIZE + 1))}) as page`;
  return db
    .select({
      ...personColumns,
      friendship: friendshipWith(viewerPlaceholder),
      role: sql<HostRole | null>`case when page.tier = 2 then (select ${partyHosts.role}
        from ${partyHosts} where ${partyHosts.partyId} = ${party} and ${partyHosts.userId} = ${users.id}) end`,
      silenced: sql<boolean>`page.silenced`,
      partiesInCommon: sql<number>`page.in_common`,
      tier: sql<number>`page.tier`,
    })
    .from(users)
    .innerJoin(page, sql`page.user_id = ${users.id}`)
    .leftJoin(friendships, viewerFriendship(viewerPlaceholder))
    .orderBy(sql`page.tier desc, page.in_common desc, page.user_id desc`);
});

const ABOVE_HOSTS = 3;

export async function listMembers(
  context: Context,
  viewer: Actor,
  conversationId: string,
  cursor: string | undefined,
): Promise<List<ChatMember>> {
  const seat = await requireSeat(context, viewer.id, conversationId);
  const [tier, inCommon, userId] = decodeCursor(cursor, memberCursor) ?? [ABOVE_HOSTS, 0, null];
  const rows = await selectMembers(context.db).execute({
    viewerId: viewer.id,
    conversationId,
    partyId: seat.party?.id ?? null,
    tier,
    inCommon,
    userId,
  });

  const page = toPage(rows, PAGE_SIZE, (row) => [row.tier, row.partiesInCommon, row.id]);
  const items = page.items.map(({ tier, silenced, ...member }) => ({
    ...member,
    silenced: silenced && seat.role !== null && member.role === null,
  }));
  return { ...page, items };
}

export function setSilenced(
  context: Context,
  viewer: Actor,
  { id: conversationId, userId }: { id: string; userId: string },
  silenced: boolean,
): Promise<void> {
  return transact(context, async (tx) => {
    const seat = await requireSeat(tx, viewer.id, conversationId);
    if (!seat.role) throw forbidden('Only a host can silence a member.');
    const [member] = await tx.db
      .select({ id: memberships.userId, role: partyHosts.role })
      .from(memberships)
      .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
      .leftJoin(partyHosts, memberIsHost)
      .where(membershipOf(conversationId, userId));
    if (!member) throw notFound('This person is not in this chat.');
    if (member.role && silenced) throw conflict('A host cannot be silenced.');
    await tx.db.update(memberships).set({ silenced }).where(membershipOf(conversationId, userId));
    emitToUsers(tx, [member.id], 'conversation.changed', { conversationId: seat.conversation.id });
  });
}
