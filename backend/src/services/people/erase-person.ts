import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { releasePhotosOf } from '../media/photos';
import { withdrawAllLikes } from '../posts/likes';
import { announcePerson } from './person-changes';

/**
 * Call it just before deleting the user's row, in the same transaction. That deletion takes their
 * posts, friendships, blocks and Radar along; this does what a cascade cannot.
 */
export async function erasePostsAndLinks(tx: Context, userId: string): Promise<void> {
  // The strongest lock, so that nothing new can refer to the row from here on.
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  await announcePerson(tx, userId, 'hidden');
  await withdrawAllLikes(tx, { id: userId });
  await releasePhotosOf(tx, userId);
}
