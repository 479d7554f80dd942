import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { friendships } from '../../db/schema/relationships';
import { refreshQuotesOf } from '../chat/message-status';
import { defineSignal } from '../live/signals';
import { announcePosts, recentPlaces } from '../posts/post-signals';
import { announceRadars } from '../radar/radar-changes';

const POST_CHANGES = { edited: 'edited', hidden: 'removed', restored: 'shown' } as const;

/** All that a person made has appeared or vanished, on whichever screens were showing it. */
export const standingChanged = defineSignal<{ userId: string }>('standing.changed');

/** Call it in the transaction that changes a person's name, photo or standing. */
export async function announcePerson(
  tx: Context,
  userId: string,
  change: keyof typeof POST_CHANGES,
): Promise<void> {
  announcePosts(tx, POST_CHANGES[change], await recentPlaces(tx, eq(posts.userId, userId)));
  const links = await tx.db
    .select({ otherId: friendships.otherId })
    .from(friendships)
    .where(eq(friendships.userId, userId));
  announceRadars(
    tx,
    links.map((link) => link.otherId),
  );
  if (change === 'edited') return;
  await refreshQuotesOf(tx, eq(posts.userId, userId));
  standingChanged.send(tx, { userId });
}
