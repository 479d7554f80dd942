import type { HostRole } from '@nightlife/contract/enums';
import { DAY_MS } from '@nightlife/contract/limits';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { partyHosts } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { ApiError } from '../../errors';
import type { PartyRow } from '../listings/party-status';
import { notify } from '../notifications/notify';
import { areFriends } from '../people/friends';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';

interface Invitation {
  inviterId: string;
  userId: string;
  role: HostRole;
}

const ALERTS_BY_A_STRANGER: RateLimit = {
  name: 'host-invitation-alerts',
  limit: 1,
  windowMs: DAY_MS,
  message: 'They have been alerted today already.',
};

async function mayStrangerAlert(tx: Context, { inviterId, userId }: Invitation): Promise<boolean> {
  const isOpen = and(eq(users.id, userId), eq(users.strangersMayMessage, true));
  if (!(await tx.db.$count(users, isOpen))) return false;
  try {
    await consumeRate(tx, ALERTS_BY_A_STRANGER, `${inviterId}:${userId}`);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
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
