import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { rsvps } from '../../db/schema/parties';
import { announceSeat } from '../chat/conversation-events';
import { addMember, lockPartyChat, removeMember } from '../chat/membership';
import { isHost } from '../listings/hosts';

const selectRsvp = prepared((db) =>
  db
    .select()
    .from(rsvps)
    .where(
      and(
        eq(rsvps.partyId, sql.placeholder('partyId')),
        eq(rsvps.userId, sql.placeholder('userId')),
      ),
    ),
);

export async function findRsvp(
  tx: Context,
  partyId: string,
  userId: string,
): Promise<typeof rsvps.$inferSelect | undefined> {
  return (await selectRsvp(tx.db).execute({ partyId, userId }))[0];
}

/** Returns the chat's id. */
export async function setChatAccess(
  tx: Context,
  partyId: string,
  userId: string,
  belongs: boolean,
): Promise<string> {
  const conversation = await lockPartyChat(tx, partyId);
  await (belongs ? addMember : removeMember)(tx, conversation, userId);
  return conversation.id;
}

/** The chat holds exactly the hosts and those going. Call it after a person's hosting changed. */
export async function settleChatAccess(
  tx: Context,
  partyId: string,
  userId: string,
): Promise<void> {
  const isGoing = (await findRsvp(tx, partyId, userId))?.status === 'going';
  const belongs = isGoing || (await isHost(tx, partyId, userId));
  const conversationId = await setChatAccess(tx, partyId, userId, belongs);
  if (belongs) await announceSeat(tx, conversationId, [userId]);
}
