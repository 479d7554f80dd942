import { HOUR_MS, LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import { ACTIVITY_PER_KIND } from '@nightlife/contract/rules/activity';
import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { parties, rsvps } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { venues } from '../../db/schema/venues';
import type { Link } from '../people/links';
import { groupBy } from '../plumbing/group-by';
import { atVenue, isPublished } from '../posts/post-rows';
import { friendIdsAmong, partyIsOn } from '../radar/whereabouts';
import type { Sight } from '../visibility/policy';
import { keptSince, partyColumns, postColumns, rowHead, since, venueColumns } from './row-parts';

/** Posts from one venue with less than this between them are one visit. */
const VISIT_GAP_MS = 8 * HOUR_MS;

const interval = (ms: number): SQL => sql.raw(`interval '${ms} milliseconds'`);
const userIds = sql`${sql.placeholder('userIds')}::uuid[]`;
const limit = sql.placeholder('limit');

/** A post that was sent hours late does not say that its author is out. */
const beginsVisit = sql`${posts.taggedAt} > ${posts.createdAt} - ${interval(LIVE_WINDOW_MS)}
  and not exists (select from ${posts} as earlier
    where earlier.user_id = ${posts.userId} and earlier.venue_id = ${posts.venueId}
      and earlier.status = 'published'
      and earlier.tagged_at > ${posts.taggedAt} - ${interval(VISIT_GAP_MS)}
      and (earlier.tagged_at, earlier.id) < (${posts.taggedAt}, ${posts.id}))`;

// One index range for each person, so that the cost never depends on how much strangers post.
const visits = prepared((db) =>
  db
    .select({ userId: posts.userId, at: posts.createdAt, post: postColumns, venue: venueColumns })
    .from(posts)
    .innerJoin(venues, atVenue).where(sql`${posts.id} = any(array(
      select visit.id from unnest(${userIds}) as friend(id), lateral (
        select ${posts.id}, ${posts.createdAt} from ${posts}
        where ${posts.userId} = friend.id and ${isPublished} and ${posts.taggedAt} > ${since}
          and ${beginsVisit}
        order by ${posts.taggedAt} desc limit ${sql.raw(String(ACTIVITY_PER_KIND))}) as visit
      order by visit.created_at desc limit ${limit}))`),
);

const plans = prepared((db) =>
  db
    .select({ userId: rsvps.userId, at: rsvps.updatedAt, party: partyColumns, venue: venueColumns })
    .from(rsvps)
    .innerJoin(parties, eq(parties.id, rsvps.partyId))
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(
      and(
        sql`${rsvps.userId} = any(${userIds})`,
        eq(rsvps.status, 'going'),
        gt(rsvps.updatedAt, since),
        partyIsOn,
      ),
    )
    .orderBy(desc(rsvps.updatedAt))
    .limit(limit),
);

function requestRows({ person, state, didAsk, createdAt, acceptedAt }: Link): ActivityItem[] {
  const related = { ...person, friendship: state };
  if (state !== 'incoming' && !acceptedAt) return [];
  return didAsk && acceptedAt
    ? [{ ...rowHead('friend_accepted', person.id, acceptedAt), person: related }]
    : [{ ...rowHead('friend_request', person.id, createdAt), person: related }];
}

/**
 * Reads each person once, for any number of viewers, up to `limit` visits and as many RSVPs.
 * Gives the function that makes one viewer's rows about one person.
 */
export async function loadPersonRows(
  context: Context,
  links: Link[],
  limit: number,
): Promise<(link: Link, viewer: Sight) => ActivityItem[]> {
  const values = { userIds: friendIdsAmong(links), since: keptSince(context), limit };
  const [visited, planned] =
    values.userIds.length > 0
      ? await Promise.all([visits(context.db).execute(values), plans(context.db).execute(values)])
      : [[], []];
  const visitsOf = groupBy(visited, (row) => row.userId);
  const plansOf = groupBy(planned, (row) => row.userId);

  return (link, viewer) => {
    const { person } = link;
    const rows = requestRows(link);
    const isNews = (at: Date, itemId: string): boolean =>
      link.state === 'friends' &&
      at >= (link.acceptedAt ?? link.createdAt) &&
      !viewer.reported.has(itemId);
    for (const { at, post, venue } of visitsOf.get(person.id) ?? []) {
      if (!isNews(at, post.id)) continue;
      rows.push({ ...rowHead('friend_out', person.id, at, post.id), person, post, venue });
    }
    for (const { at, party, venue } of plansOf.get(person.id) ?? []) {
      if (!isNews(at, party.id)) continue;
      rows.push({ ...rowHead('friend_going', person.id, at, party.id), person, party, venue });
    }
    return rows;
  };
}
