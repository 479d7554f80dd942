import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { rsvps } from '../../db/schema/parties';
import { addMember, lockPartyChat, removeMember } from '../chat/membership';
import { isHost } from '../listings/hosts';

export async function isGoing(tx: Context, partyId: string, userId: string): Promise<boolean> {
  const going = and(
    eq(rsvps.partyId, partyId),
    eq(rsvps.userId, userId),
    eq(rsvps.status, 'going'),
  );
  return (await tx.db.$count(rsvps, going)) > 0;
}

/** The chat holds exactly the hosts and those going. Call it after changing either for a person. */
export async function settleChatAccess(
  tx: Context,
  partyId: string,
  userId: string,
): Promise<void> {
  const belongs = (await isGoing(tx, partyId, userId)) || (await isHost(tx, partyId, userId));
  const conversation = await lockPartyChat(tx, partyId);
  await (belongs ? addMember : removeMember)(tx, conversation, userId);
}
