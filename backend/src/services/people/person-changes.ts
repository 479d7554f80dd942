import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { friendships } from '../../db/schema/relationships';
import { runHooks, type Hooks } from '../plumbing/hooks';
import { news, type News } from './news';

/** Call it in the transaction that changes a person's name, photo or standing. */
export async function announcePerson(
  tx: Context,
  userId: string,
  change: Hooks['person.changed']['change'],
): Promise<void> {
  await runHooks(tx, 'person.changed', { userId, change });
  const links = await tx.db
    .select({ otherId: friendships.otherId, state: friendships.state })
    .from(friendships)
    .where(eq(friendships.userId, userId));
  // Their friends' profiles count them.
  const counting = links.filter(({ state }) => change !== 'edited' && state === 'friends');
  const profileIds = [userId, ...counting.map((link) => link.otherId)];
  news.send(tx, [
    { about: 'person', userId, toIds: links.map((link) => link.otherId) },
    ...profileIds.map((id): News => ({ about: 'profile', userId: id, isPublic: true })),
  ]);
}
