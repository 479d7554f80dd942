import { isolate } from '@nightlife/contract/rules/text';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, memberships } from '../../db/schema/chat';
import { postNotice } from '../chat/append-message';
import { notify } from '../notifications/notify';
import { buyerIdsOf } from '../offers/buyers';
import { dayAndTime } from '../listings/listing-times';
import type { PartyRow } from '../listings/party-status';

/** Reaches the chat, and also those who bought a ticket and never said that they are going. */
export async function tellGuests(tx: Context, party: PartyRow, text: string): Promise<void> {
  await postNotice(tx, party.id, text);
  const buyerIds = await buyerIdsOf(tx, party.id);
  if (buyerIds.length === 0) return;
  const inChat = await tx.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(
      and(
        eq(conversations.partyId, party.id),
        eq(memberships.active, true),
        sql`${memberships.userId} = any(${sql.param(buyerIds)})`,
      ),
    );
  const told = new Set(inChat.map(({ userId }) => userId));
  const others = buyerIds.filter((userId) => !told.has(userId));
  await notify(tx, others, { title: party.title, body: text, partyId: party.id });
}

/** What guests must hear about an edit, or nothing. */
export function describeMove(before: PartyRow, after: PartyRow, venue: Venue): string {
  const sentences: string[] = [];
  if (before.venueId !== after.venueId) sentences.push(`New venue: ${isolate(venue.name)}.`);
  if (+before.startsAt !== +after.startsAt || +before.endsAt !== +after.endsAt) {
    const [start, end] = [after.startsAt, after.endsAt].map((time) =>
      dayAndTime(time, venue.timeZone),
    );
    sentences.push(`New time: ${start} until ${end}.`);
  }
  return sentences.join(' ');
}
