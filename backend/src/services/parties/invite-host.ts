import type { HostRole } from '@nightlife/contract/enums';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { partyHosts } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import type { PartyRow } from '../listings/party-status';
import { notify } from '../notifications/notify';
import { areFriends } from '../people/friends';
import { isFirstToday } from '../people/once-a-day';

interface Invitation {
  inviterId: string;
  userId: string;
  role: HostRole;
}

async function mayStrangerAlert(tx: Context, { inviterId, userId }: Invitation): Promise<boolean> {
  const isOpen = and(eq(users.id, userId), eq(users.strangersMayMessage, true));
  if (!(await tx.db.$count(users, isOpen))) return false;
  return isFirstToday(tx, `host:${inviterId}:${userId}`);
}

/** As with a message request, a stranger's invitation alerts sparingly and without their words. */
export async function inviteHost(
  tx: Context,
  party: PartyRow,
  invitation: Invitation,
): Promise<void> {
  const { inviterId, userId, role } = invitation;
  await tx.db.insert(partyHosts).values({ partyId: party.id, userId, role });
  const isFriend = await areFriends(tx, inviterId, userId);
  if (!isFriend && !(await mayStrangerAlert(tx, invitation))) return;
  await notify(tx, [userId], {
    title: isFriend ? party.title : 'Co-host invitation',
    body: `You are invited to co-host as ${role}.`,
    partyId: party.id,
    aboutUserId: inviterId,
  });
}
