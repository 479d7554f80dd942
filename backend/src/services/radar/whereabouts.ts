import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { RadarFriend } from '@nightlife/contract/schemas/radar';
import { and, desc, eq, gt, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { parties, rsvps } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { venues } from '../../db/schema/venues';
import { partyInGoodStanding } from '../listings/party-access';
import type { Link } from '../people/links';
import { groupBy } from '../plumbing/group-by';
import { atVenue, isPublished } from '../posts/post-rows';
import { venueRefColumns } from '../venues/venue-columns';
import type { Sight } from '../visibility/policy';

const isWanted = (userId: Column): SQL =>
  sql`${userId} = any(${sql.placeholder('userIds')}::uuid[])`;

export const partyIsOn = sql`(${parties.status} = 'published' and ${partyInGoodStanding})`;

const recentPosts = prepared((db) =>
  db
    .select({
      id: posts.id,
      userId: posts.userId,
      venue: venueRefColumns,
      taggedAt: posts.taggedAt,
      locationVerified: posts.locationVerified,
    })
    .from(posts)
    .innerJoin(venues, atVenue)
    .where(and(isWanted(posts.userId), isPublished, gt(posts.taggedAt, sql.placeholder('since'))))
    .orderBy(posts.userId, desc(posts.taggedAt), desc(posts.id)),
);

const todaysParties = prepared((db) =>
  db
    .select({
      id: parties.id,
      userId: rsvps.userId,
      title: parties.title,
      startsAt: parties.startsAt,
      endsAt: parties.endsAt,
      venueName: venues.name,
      timeZone: venues.timeZone,
    })
    .from(rsvps)
    .innerJoin(parties, eq(parties.id, rsvps.partyId))
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(
      and(
        isWanted(rsvps.userId),
        eq(rsvps.status, 'going'),
        partyIsOn,
        lte(parties.todayFrom, sql.placeholder('now')),
        gt(parties.endsAt, sql.placeholder('now')),
      ),
    )
    .orderBy(parties.startsAt, parties.id),
);

export function friendIdsAmong(links: Link[]): string[] {
  return [...new Set(links.flatMap(({ state, person }) => (state === 'friends' ? person.id : [])))];
}

interface Whereabouts {
  /** Every venue that one of the friends posted from in the last three hours. */
  venueIds: string[];
  entryOf(link: Link, viewer: Sight): RadarFriend;
}

/** Reads each person once, for any number of viewers. Only a friend is told where they are. */
export async function loadWhereabouts(context: Context, links: Link[]): Promise<Whereabouts> {
  const userIds = friendIdsAmong(links);
  const values = {
    userIds,
    now: context.clock.now(),
    since: fromNow(context.clock, -LIVE_WINDOW_MS),
  };
  const [posted, going] =
    userIds.length > 0
      ? await Promise.all([
          recentPosts(context.db).execute(values),
          todaysParties(context.db).execute(values),
        ])
      : [[], []];
  const postsBy = groupBy(posted, (row) => row.userId);
  const partiesOf = groupBy(going, (row) => row.userId);

  return {
    venueIds: [...new Set(posted.map((row) => row.venue.id))],
    entryOf({ person, state, alertWhenOut }, viewer) {
      const isShown = ({ id }: { id: string }): boolean =>
        state === 'friends' && !viewer.reported.has(id);
      const post = postsBy.get(person.id)?.find(isShown);
      const party = partiesOf.get(person.id)?.find(isShown);
      return {
        person,
        alertWhenOut,
        outAt: post
          ? {
              venue: post.venue,
              taggedAt: post.taggedAt.toISOString(),
              locationVerified: post.locationVerified,
            }
          : null,
        goingTo: party
          ? {
              partyId: party.id,
              title: party.title,
              venueName: party.venueName,
              startsAt: party.startsAt.toISOString(),
              endsAt: party.endsAt.toISOString(),
              timeZone: party.timeZone,
            }
          : null,
      };
    },
  };
}
