import { domainToUnicode } from 'node:url';
import type { Me } from '@nightlife/contract/schemas/account';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { unauthorized } from '../../errors';
import { emitToUsers } from '../live/events';
import { toViewer } from './viewer';

export async function getMe(context: Context, userId: string): Promise<Me> {
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  if (!user) throw unauthorized();
  const { profileComplete, isModerator } = toViewer(context, user);
  return {
    id: user.id,
    username: user.username,
    email: user.email?.replace(/[^@]+$/, (domain) => domainToUnicode(domain) || domain) ?? null,
    displayName: user.displayName,
    birthDate: user.birthDate,
    gender: user.gender,
    avatarKey: user.avatarKey,
    profileComplete,
    isModerator,
    isHidden: user.hiddenAt !== null,
    notifications: {
      directMessages: user.notifyDirectMessages,
      partyUpdates: user.notifyPartyUpdates,
      venueAlerts: user.notifyVenueAlerts,
      friends: user.notifyFriends,
    },
    privacy: {
      findableByName: user.findableByName,
      listedAsGoing: user.listedAsGoing,
      strangersMayMessage: user.strangersMayMessage,
    },
    version: user.version,
    termsAcceptedAt: user.termsAcceptedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Call it after changing anything that `Me` holds. The account's devices get the result too. */
export async function announceMe(tx: Context, userId: string): Promise<Me> {
  const me = await getMe(tx, userId);
  emitToUsers(tx, [userId], 'me.changed', me);
  return me;
}
