import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { isolate } from '@nightlife/contract/rules/text';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { notifications } from '../../db/schema/notifications';
import { posts } from '../../db/schema/posts';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { defineJob } from '../jobs/job';
import { notify } from '../notifications/notify';
import { withdrawNotifications } from '../notifications/withdraw';
import { transact } from '../plumbing/transact';
import { atVenue, byAuthor, isPublished } from '../posts/post-rows';
import { inGoodStanding, type UserRef } from '../visibility/policy';
import { notYetTonight } from './once-a-night';

const bellOn = (personId: UserRef): SQL | undefined =>
  and(eq(friendships.otherId, personId), sql`${friendships.alertWhenOut}`);

const anyBell = prepared((db) =>
  db
    .select({ userId: friendships.userId })
    .from(friendships)
    .where(bellOn(sql.placeholder('authorId')))
    .limit(1),
);

export const ringFriendBells = defineJob<string>('friend-bells', (context, postId) =>
  transact(context, async (tx) => {
    const isStillOut = gt(posts.taggedAt, fromNow(tx.clock, -LIVE_WINDOW_MS));
    // Locking the author makes an unfriending come wholly before these alerts, or take them back.
    const [out] = await tx.db
      .select({ authorId: users.id, name: users.displayName, venue: venues })
      .from(posts)
      .innerJoin(users, byAuthor)
      .innerJoin(venues, atVenue)
      .where(and(eq(posts.id, postId), isPublished, isStillOut, inGoodStanding()))
      .for('no key update', { of: users });
    if (!out) return;
    const alerted = await tx.db
      .update(friendships)
      .set({ lastAlertAt: tx.clock.now() })
      .where(and(bellOn(out.authorId), notYetTonight(tx, friendships.lastAlertAt, out.venue)))
      .returning({ userId: friendships.userId });
    await notify(
      tx,
      alerted.map(({ userId }) => userId),
      {
        title: out.name!,
        body: `Is out at ${isolate(out.venue.name)}.`,
        path: '/radar',
        setting: 'friends',
        aboutUserId: out.authorId,
        venueId: out.venue.id,
      },
    );
  }),
);

/** The alerts are a job's work, so that a post is answered as quickly however many there are. */
export async function alertFriendsOfPost(
  tx: Context,
  postId: string,
  authorId: string,
): Promise<void> {
  const [bell] = await anyBell(tx.db).execute({ authorId });
  if (bell) await ringFriendBells.enqueue(tx, postId, tx.clock.now());
}

/** For posts that may have gone. An alert goes with the last post that puts its person there. */
export function withdrawBaselessAlerts(tx: Context, postIds: string[]): Promise<void> {
  const { aboutUserId, venueId, createdAt } = notifications;
  return withdrawNotifications(
    tx,
    sql`(${aboutUserId}, ${venueId}) in (select ${posts.userId}, ${posts.venueId} from ${posts}
        where ${posts.id} = any(${sql.param(postIds)}::uuid[]) and not ${isPublished})
      and not exists (select from ${posts}
        where ${posts.userId} = ${aboutUserId} and ${posts.venueId} = ${venueId} and ${isPublished}
          and ${posts.taggedAt} > ${createdAt} - make_interval(secs => ${LIVE_WINDOW_MS / 1000}))`,
  );
}
