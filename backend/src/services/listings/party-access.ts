import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { conversations, memberships } from '../../db/schema/chat';
import { orders } from '../../db/schema/orders';
import { parties, partyHosts } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { notFound } from '../../errors';
import { notReported, viewerPlaceholder, type UserRef } from '../visibility/policy';
import type { PartyRow } from './party-status';

export const NO_SUCH_PARTY = 'This party is not available.';

export const isCreatorBanned = sql<boolean>`exists (select from ${users}
  where ${users.id} = ${parties.createdBy} and ${users.bannedAt} is not null)`;

export const partyInGoodStanding = sql`(${parties.hiddenAt} is null and not ${isCreatorBanned})`;

/** Whether a party belongs in a list of what is coming. */
export function partyListedFor(viewerId: UserRef, now: Date | Placeholder): SQL {
  return sql`(${parties.status} = 'published' and ${partyInGoodStanding}
    and ${parties.endsAt} > ${now} and ${notReported(viewerId, parties.id)})`;
}

/**
 * Whether a party opens. Its members, buyers and invited hosts never lose it. For others, one that is
 * only hidden pending review still opens from a link, and one both hidden and cancelled is gone.
 */
export function partyVisibleTo(viewerId: UserRef): SQL {
  const isPublic = sql`(${parties.status} = 'published'
    or (${parties.status} = 'cancelled' and ${parties.hiddenAt} is null))`;
  return sql`((${isPublic} and not ${isCreatorBanned} and ${notReported(viewerId, parties.id)})
    or exists (select from ${partyHosts}
      where ${partyHosts.partyId} = ${parties.id} and ${partyHosts.userId} = ${viewerId})
    or exists (select from ${conversations}
      join ${memberships} on ${memberships.conversationId} = ${conversations.id}
      where ${conversations.partyId} = ${parties.id}
        and ${memberships.userId} = ${viewerId} and ${memberships.active})
    or exists (select from ${orders} where ${orders.userId} = ${viewerId}
      and ${orders.partyId} = ${parties.id} and ${orders.qrCode} is not null
      and ${parties.status} <> 'draft'))`;
}

export async function requireVisibleParty(
  context: Context,
  viewerId: string,
  id: string,
): Promise<PartyRow> {
  const isVisible = and(eq(parties.id, id), partyVisibleTo(viewerId));
  const [party] = await context.db.select().from(parties).where(isVisible);
  if (!party) throw notFound(NO_SUCH_PARTY);
  return party;
}

/** Every change to a party, its people or its stock takes this lock before any other. */
export async function lockParties(tx: Context, where: SQL | undefined): Promise<PartyRow[]> {
  return tx.db.select().from(parties).where(where).orderBy(parties.id).for('no key update');
}

const lockIfVisible = prepared((db) =>
  db
    .select()
    .from(parties)
    .where(and(eq(parties.id, sql.placeholder('id')), partyVisibleTo(viewerPlaceholder)))
    .for('no key update'),
);

export async function lockVisibleParty(
  tx: Context,
  viewerId: string,
  id: string,
): Promise<PartyRow> {
  const [party] = await lockIfVisible(tx.db).execute({ id, viewerId });
  if (!party) throw notFound(NO_SUCH_PARTY);
  return party;
}
