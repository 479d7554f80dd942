import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { parties, rsvps } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { friendships, radarVenues } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { groupBy } from '../group-by';
import { partyListedFor } from '../parties/party-access';
import type { Actor } from '../people/actor';
import { personColumns } from '../people/person-columns';
import { atVenue, postVisibleTo, taggedAfter } from '../posts/post-rows';
import { latestTaggedFirst, readingsAt, summarise } from '../venues/readings';
import { venueRefColumns } from '../venues/venue-columns';
import { personVisibleTo } from '../visibility/policy';
import { friendIds, RADAR_CAPACITY, radarVenueIds } from './radar-members';

type ByFriend<Key extends keyof RadarFriend> = Map<string, RadarFriend[Key]>;

async function peopleIn(
  context: Context,
  viewer: Actor,
  state: typeof friendships.$inferSelect.state,
): Promise<Person[]> {
  return context.db
    .select(personColumns)
    .from(friendships)
    .innerJoin(users, eq(users.id, friendships.otherId))
    .where(
      and(
        eq(friendships.userId, viewer.id),
        eq(friendships.state, state),
        personVisibleTo(viewer.id),
      ),
    )
    .orderBy(desc(friendships.createdAt), users.id)
    .limit(RADAR_CAPACITY);
}

async function whereFriendsAre(
  context: Context,
  viewer: Actor,
  since: Date,
): Promise<ByFriend<'outAt'>> {
  const byFriend = sql`${posts.userId} = any(array${friendIds(viewer.id)})`;
  const rows = await context.db
    .selectDistinctOn([posts.userId], {
      id: posts.userId,
      venue: venueRefColumns,
      at: posts.taggedAt,
    })
    .from(posts)
    .innerJoin(venues, atVenue)
    .where(and(byFriend, taggedAfter(since), postVisibleTo(viewer.id)))
    .orderBy(posts.userId, latestTaggedFirst);
  return new Map(rows.map(({ id, venue, at }) => [id, { venue, taggedAt: at.toISOString() }]));
}

async function whereFriendsAreGoing(context: Context, viewer: Actor): Promise<ByFriend<'goingTo'>> {
  const now = context.clock.now();
  const rows = await context.db
    .selectDistinctOn([rsvps.userId], {
      id: rsvps.userId,
      partyId: parties.id,
      title: parties.title,
      venueName: venues.name,
    })
    .from(rsvps)
    .innerJoin(parties, eq(parties.id, rsvps.partyId))
    .innerJoin(venues, eq(venues.id, parties.venueId))
    .where(
      and(
        sql`${rsvps.userId} = any(array${friendIds(viewer.id)})`,
        eq(rsvps.status, 'going'),
        partyListedFor(viewer.id, now),
        lte(parties.todayFrom, now),
      ),
    )
    .orderBy(rsvps.userId, parties.startsAt, parties.id);
  return new Map(rows.map(({ id, ...party }) => [id, party]));
}

const collator = new Intl.Collator('en');

/** Orders ISO times, with those that have none last. */
function latestFirst(a: string | null | undefined, b: string | null | undefined): number {
  return (b ? Date.parse(b) : 0) - (a ? Date.parse(a) : 0);
}

async function friendRows(context: Context, viewer: Actor, since: Date): Promise<RadarFriend[]> {
  const [people, outAt, goingTo] = await Promise.all([
    peopleIn(context, viewer, 'friends'),
    whereFriendsAre(context, viewer, since),
    whereFriendsAreGoing(context, viewer),
  ]);
  return people
    .map((person) => ({
      person,
      outAt: outAt.get(person.id) ?? null,
      goingTo: goingTo.get(person.id) ?? null,
    }))
    .sort(
      (a, b) =>
        latestFirst(a.outAt?.taggedAt, b.outAt?.taggedAt) ||
        Number(!a.goingTo) - Number(!b.goingTo) ||
        collator.compare(a.person.displayName, b.person.displayName),
    );
}

async function venueRows(context: Context, viewer: Actor, since: Date): Promise<RadarVenue[]> {
  const [watched, readings] = await Promise.all([
    context.db
      .select({ venue: venueRefColumns, alertWhenPacked: radarVenues.alertWhenPacked })
      .from(radarVenues)
      .innerJoin(venues, eq(venues.id, radarVenues.venueId))
      .where(eq(radarVenues.userId, viewer.id))
      .orderBy(venues.searchName, venues.id),
    readingsAt(
      context,
      viewer,
      sql`${posts.venueId} = any(array${radarVenueIds(viewer.id)})`,
      since,
    ),
  ]);
  const byVenue = groupBy(readings, (reading) => reading.venueId);
  return watched
    .map((row) => ({ ...row, summary: summarise(byVenue.get(row.venue.id) ?? []) }))
    .sort((a, b) => latestFirst(a.summary.latestAt, b.summary.latestAt));
}

/** Friends who are out and venues with a live reading come first. */
export async function getRadar(context: Context, viewer: Actor): Promise<Radar> {
  const since = fromNow(context.clock, -LIVE_WINDOW_MS);
  const [friends, watched, incoming, requested] = await Promise.all([
    friendRows(context, viewer, since),
    venueRows(context, viewer, since),
    peopleIn(context, viewer, 'incoming'),
    peopleIn(context, viewer, 'requested'),
  ]);
  return { friends, venues: watched, incoming, requested };
}
