import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { nightOf, nightStart } from '@nightlife/contract/rules/nights';
import type { Venue } from '@nightlife/contract/schemas/venue';
import { and, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { radarVenues } from '../../db/schema/relationships';
import { notify } from '../notifications/notify';
import { postVisibleTo, taggedAfter } from '../posts/post-rows';
import type { PostPlace } from '../posts/post-signals';
import { latestTaggedFirst } from '../readings/readings';

const markAlerted = prepared((db) => {
  const [venueId, postId] = [sql.placeholder('venueId'), sql.placeholder('postId')];
  const isReading = and(
    eq(posts.venueId, venueId),
    taggedAfter(sql.placeholder('since')),
    postVisibleTo(radarVenues.userId),
  );
  const ofLatestReading = (value: SQL, where?: SQL): SQL =>
    sql`(select ${value} from ${posts} where ${and(isReading, where)}
      order by ${latestTaggedFirst} limit 1)`;
  const wasPacked = ofLatestReading(eq(posts.occupancy, 'packed'), ne(posts.id, postId));

  return db
    .update(radarVenues)
    .set({ lastAlertAt: sql`${sql.placeholder('now')}` })
    .where(
      and(
        eq(radarVenues.venueId, venueId),
        eq(radarVenues.alertWhenPacked, true),
        ne(radarVenues.userId, sql.placeholder('authorId')),
        or(
          isNull(radarVenues.lastAlertAt),
          lt(radarVenues.lastAlertAt, sql.placeholder('tonight')),
        ),
        ofLatestReading(eq(posts.id, postId)),
        sql`${wasPacked} is not true`,
      ),
    )
    .returning({ userId: radarVenues.userId });
});

/** Tells each watcher for whom this post turned the venue's reading to packed, once a night. */
export async function alertIfTurnedPacked(
  tx: Context,
  venue: Venue,
  post: Pick<PostPlace, 'id' | 'authorId'>,
): Promise<void> {
  const now = tx.clock.now();
  const alerted = await markAlerted(tx.db).execute({
    venueId: venue.id,
    postId: post.id,
    authorId: post.authorId,
    now,
    since: fromNow(tx.clock, -LIVE_WINDOW_MS),
    tonight: nightStart(nightOf(now, venue.timeZone), venue.timeZone),
  });
  await notify(
    tx,
    alerted.map(({ userId }) => userId),
    { title: venue.name, body: 'It is packed right now.', venueId: venue.id },
  );
}
