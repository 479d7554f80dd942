import type { List } from '@nightlife/contract/schemas/common';
import type { HostAwaitingApproval } from '@nightlife/contract/schemas/moderation';
import { and, eq, exists, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { offers } from '../../db/schema/orders';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { notFound } from '../../errors';
import { decodeCursor, toPage } from '../plumbing/cursor';
import { recordAction } from './record-action';
import { notify } from '../notifications/notify';
import { announcePartyChange } from '../parties/party-events';
import { personColumns } from '../people/person-columns';
import { transact } from '../plumbing/transact';
import type { Viewer } from '../auth/viewer';

const PAGE_SIZE = 20;
const idCursor = z.tuple([z.guid()]);

function wouldSell(context: Context): SQL | undefined {
  const paidOffers = context.db
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.partyId, parties.id), gt(offers.priceMinor, 0)));
  return and(
    eq(parties.status, 'published'),
    gt(parties.endsAt, context.clock.now()),
    exists(paidOffers),
  );
}

export async function listHostsAwaitingApproval(
  context: Context,
  { cursor }: { cursor?: string },
): Promise<List<HostAwaitingApproval>> {
  const last = decodeCursor(cursor, idCursor);
  if (context.config.isDev) return { items: [], nextCursor: null };
  const hosts = await context.db
    .select({
      person: personColumns,
      parties: sql<HostAwaitingApproval['parties']>`json_agg(json_build_object(
        'id', ${parties.id}, 'title', ${parties.title}, 'venueName', ${venues.name}
      ) order by ${parties.startsAt})`,
    })
    .from(parties)
    .innerJoin(users, eq(users.id, parties.createdBy))
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(
      and(
        wouldSell(context),
        isNull(users.approvedToSellAt),
        isNull(users.bannedAt),
        last && gt(users.id, last[0]),
      ),
    )
    .groupBy(users.id)
    .orderBy(users.id)
    .limit(PAGE_SIZE + 1);
  return toPage(hosts, PAGE_SIZE, ({ person }) => [person.id]);
}

export async function approveHost(context: Context, viewer: Viewer, userId: string): Promise<void> {
  await transact(context, async (tx) => {
    const byId = eq(users.id, userId);
    const [host] = await tx.db
      .select({ approvedAt: users.approvedToSellAt })
      .from(users)
      .where(byId)
      .for('no key update');
    if (!host) throw notFound('That person was not found.');
    if (!host.approvedAt)
      await tx.db.update(users).set({ approvedToSellAt: tx.clock.now() }).where(byId);
    await recordAction(tx, viewer, 'approve_host', 'user', userId);

    const nowSelling = await tx.db
      .select({ partyId: parties.id, title: parties.title })
      .from(parties)
      .where(and(eq(parties.createdBy, userId), wouldSell(tx)));
    const body = 'You are approved. Your tickets and tables are on sale.';
    for (const party of nowSelling) {
      announcePartyChange(tx, party.partyId);
      if (!host.approvedAt) await notify(tx, [userId], { ...party, body });
    }
  });
}
