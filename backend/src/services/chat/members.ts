import type { ChatMember } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../../context';
import { conversations, memberships } from '../../db/schema/chat';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { conflict, forbidden, notFound } from '../../errors';
import { decodeCursor, toPage } from '../cursor';
import { emitToUsers } from '../live/events';
import type { Actor } from '../people/actor';
import { friendshipWith, viewerFriendship } from '../people/friendship-column';
import { personColumns } from '../people/person-columns';
import { transact } from '../transact';
import { personVisibleTo } from '../visibility/policy';
import { membershipOf } from './membership';
import { memberIsHost, requireSeat } from './seat';

const PAGE_SIZE = 50;
/** Bounds the work for someone who has been out every night for years. */
const PARTIES_COMPARED = 50;

const memberCursor = z.tuple([z.int32(), z.int32(), z.guid()]);

export async function listMembers(
  context: Context,
  viewer: Actor,
  conversationId: string,
  cursor: string | undefined,
): Promise<List<ChatMember>> {
  const { db } = context;
  const seat = await requireSeat(context, viewer.id, conversationId);
  const mine = alias(rsvps, 'mine');
  const myOtherParties = db
    .select({ id: mine.partyId })
    .from(mine)
    .innerJoin(parties, and(eq(parties.id, mine.partyId), eq(parties.status, 'published')))
    .where(
      and(
        eq(mine.userId, viewer.id),
        eq(mine.status, 'going'),
        seat.party ? ne(mine.partyId, seat.party.id) : undefined,
      ),
    )
    .orderBy(desc(mine.updatedAt))
    .limit(PARTIES_COMPARED);
  const shared = db
    .select({ userId: rsvps.userId, total: sql<number>`count(*)`.as('total') })
    .from(rsvps)
    .where(
      and(
        sql`${rsvps.partyId} = any(array(${myOtherParties}))`,
        eq(rsvps.status, 'going'),
        ne(rsvps.userId, viewer.id),
      ),
    )
    .groupBy(rsvps.userId)
    .as('shared');

  const partiesInCommon = sql<number>`coalesce(${shared.total}, 0)`;
  const tier = sql<number>`case when ${partyHosts.role} is not null then 2
    when ${friendships.state} = 'friends' then 1 else 0 end`;
  const after = decodeCursor(cursor, memberCursor);
  const rows = await db
    .select({
      ...personColumns,
      friendship: friendshipWith(viewer.id),
      role: partyHosts.role,
      silenced: memberships.silenced,
      partiesInCommon,
      tier,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(partyHosts, memberIsHost)
    .leftJoin(friendships, viewerFriendship(viewer.id))
    .leftJoin(shared, eq(shared.userId, users.id))
    .where(
      and(
        eq(memberships.conversationId, conversationId),
        eq(memberships.active, true),
        personVisibleTo(viewer.id),
        after &&
          sql`(${tier}, ${partiesInCommon}, ${users.id}) < (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(desc(tier), desc(partiesInCommon), desc(users.id))
    .limit(PAGE_SIZE + 1);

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
