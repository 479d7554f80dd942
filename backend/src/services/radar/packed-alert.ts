import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { nightOf, nightStart } from '@nightlife/contract/rules/nights';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { radarVenues } from '../../db/schema/relationships';
import { notify } from '../notifications/notify';
import { postVisibleTo, taggedAfter } from '../posts/post-rows';
import type { PostPlace } from '../posts/post-signals';
import { latestTaggedFirst } from '../venues/readings';

/** Tells each watcher for whom this post turned the venue's reading to packed, once a night. */
export async function alertIfTurnedPacked(
  tx: Context,
  venue: Venue,
  post: PostPlace,
): Promise<void> {
  const now = tx.clock.now();
  const isReading = and(
    eq(posts.venueId, venue.id),
    taggedAfter(fromNow(tx.clock, -LIVE_WINDOW_MS)),
    postVisibleTo(radarVenues.userId),
  );
  const latest = (value: SQL, where?: SQL): SQL =>
    sql`(select ${value} from ${posts} where ${and(isReading, where)} order by ${latestTaggedFirst} limit 1)`;
  const tonightFrom = nightStart(nightOf(now, venue.timeZone), venue.timeZone);

  const alerted = await tx.db
    .update(radarVenues)
    .set({ lastAlertAt: now })
    .where(
      and(
        eq(radarVenues.venueId, venue.id),
        eq(radarVenues.alertWhenPacked, true),
        ne(radarVenues.userId, post.authorId),
        or(isNull(radarVenues.lastAlertAt), lt(radarVenues.lastAlertAt, tonightFrom)),
        latest(eq(posts.id, post.id)),
        sql`${latest(eq(posts.occupancy, 'packed'), ne(posts.id, post.id))} is not true`,
      ),
    )
    .returning({ userId: radarVenues.userId });
  await notify(
    tx,
    alerted.map(({ userId }) => userId),
    { title: venue.name, body: 'It is packed right now.', venueId: venue.id },
  );
}
