import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { keepBan, marksOf } from '../auth/kept-bans';
import { accountChanged } from '../auth/viewer';
import { eraseFromChats } from '../chat/people-in-chats';
import { releasePhotosOf } from '../media/photos';
import { keepOpenReportsOn } from '../moderation/departed-authors';
import { detachBuyer } from '../orders/close-orders';
import { giveUpPartiesOf } from '../parties/cancel-party';
import { withdrawRsvpsOf } from '../parties/rsvp';
import type { Actor } from '../visibility/actor';
import { announcePerson } from '../people/person-changes';
import { withdrawAllLikes } from '../posts/likes';
import { transact } from '../plumbing/transact';
import { lockAccount } from './lock-account';

/** One transaction, so an account is never half gone. */
export function deleteAccount(context: Context, { id }: Actor): Promise<void> {
  return transact(context, async (tx) => {
    const user = await lockAccount(tx, id);
    if (!user) return;
    accountChanged.send(tx, { userId: id });
    if (user.bannedAt) await keepBan(tx, await marksOf(tx, user));

    await giveUpPartiesOf(tx, id);
    await detachBuyer(tx, id);
    await withdrawRsvpsOf(tx, id);
    await eraseFromChats(tx, id);
    await keepOpenReportsOn(tx, user);
    await announcePerson(tx, id, 'hidden');
    await withdrawAllLikes(tx, { id });
    await releasePhotosOf(tx, id);
    // Sessions, devices, posts, friendships, blocks and the Radar go with the row.
    await tx.db.delete(users).where(eq(users.id, id));
  });
}
