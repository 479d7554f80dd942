import type { RsvpStatus } from '@nightlife/contract/enums';
import type { Party } from '@nightlife/contract/schemas/party';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { parties, rsvps } from '../../db/schema/parties';
import { conflict } from '../../errors';
import { isHost } from '../listings/hosts';
import { lockVisibleParty } from '../listings/party-access';
import { requireStillOn } from '../listings/party-status';
import { runHooks } from '../plumbing/hooks';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { viewerStates } from '../visibility/viewer-state';
import { findRsvp, setChatAccess } from './party-chat';
import { goingCountChanged, partyNews } from './party-events';
import { getChangedParty } from './party-view';

const { placeholder } = sql;

const saveAnswer = prepared((db) =>
  db
    .insert(rsvps)
    .values({
      partyId: placeholder('partyId'),
      userId: placeholder('userId'),
      status: placeholder('status'),
      updatedAt: placeholder('now'),
    })
    .onConflictDoUpdate({
      target: [rsvps.partyId, rsvps.userId],
      set: { status: sql`excluded.status`, updatedAt: sql`excluded.updated_at` },
    }),
);

const updateGoingCount = prepared((db) =>
  db
    .update(parties)
    .set({
      goingCount: sql`${parties.goingCount} + ${placeholder('change')}`,
      goingVersion: sql`${parties.goingVersion} + 1`,
    })
    .where(eq(parties.id, placeholder('partyId'))),
);

async function addToGoingCount(tx: Context, partyId: string, change: number): Promise<void> {
  await updateGoingCount(tx.db).execute({ partyId, change });
  goingCountChanged.send(tx, partyId);
}

export async function setRsvp(
  context: Context,
  { id: userId }: Actor,
  partyId: string,
  status: RsvpStatus,
): Promise<Party> {
  const isGoing = status === 'going';
  const { friends } = await viewerStates.get(context, userId);
  await transact(context, async (tx) => {
    const party = await lockVisibleParty(tx, userId, partyId);
    const before = await findRsvp(tx, partyId, userId);
    if (before?.status === status) return;
    if (isGoing) {
      requireStillOn(tx, party);
      if (party.status === 'draft') throw conflict('This party is not published yet.', 'draft');
    }
    const now = tx.clock.now();
    await saveAnswer(tx.db).execute({ partyId, userId, status, now });
    const news = { partyId, userIds: [userId] };
    const since = isGoing ? now : before?.updatedAt;
    // A first answer of Not going changes nothing for anyone else.
    if (!since) return partyNews.send(tx, news);

    await addToGoingCount(tx, partyId, isGoing ? 1 : -1);
    await setChatAccess(tx, partyId, userId, isGoing || (await isHost(tx, partyId, userId)));
    partyNews.send(tx, { ...news, onlookerIds: [...friends], guestSinceMs: +since });
    await runHooks(tx, 'rsvp.changed', { partyId, userId, isGoing });
  });
  return getChangedParty(context, userId, partyId);
}

/** For an account that is about to be deleted, whose RSVP rows go with it. */
export async function withdrawRsvpsOf(tx: Context, userId: string): Promise<void> {
  const going = await tx.db
    .select({ partyId: rsvps.partyId })
    .from(rsvps)
    .where(and(eq(rsvps.userId, userId), eq(rsvps.status, 'going')))
    .orderBy(rsvps.partyId);
  for (const { partyId } of going) await addToGoingCount(tx, partyId, -1);
}
