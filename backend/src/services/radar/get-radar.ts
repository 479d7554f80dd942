import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { Person } from '@nightlife/contract/schemas/person';
import type { Radar, RadarFriend, RadarVenue } from '@nightlife/contract/schemas/radar';
import { and, desc, eq, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { parties, rsvps } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { friendships, radarVenues } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { groupBy } from '../plumbing/group-by';
import { partyListedFor } from '../listings/party-access';
import type { Actor } from '../visibility/actor';
import { personColumns } from '../people/person-columns';
import { atVenue, isShownSince } from '../posts/post-rows';
import { defineReadings, latestTaggedFirst, summarise } from '../readings/readings';
import { venueRefColumns } from '../venues/venue-columns';
import { personVisibleTo, viewerPlaceholder } from '../visibility/policy';
import { friendIds, RADAR_CAPACITY, radarVenueIds } from '../visibility/radar-members';

type ByFriend<Key extends keyof RadarFriend> = Map<string, RadarFriend[Key]>;
type Values = { viewerId: string; now: Date; since: Date };

const isFriend = (userId: Column): SQL =>
  sql`${userId} = any(array${friendIds(viewerPlaceholder)})`;

const peopleByState = prepared((db) =>
  db
    .select(personColumns)
    .from(friendships)
    .innerJoin(users, eq(users.id, friendships.otherId))
    .where(
      and(
        eq(friendships.userId, viewerPlaceholder),
        eq(friendships.state, sql.placeholder('state')),
        personVisibleTo(viewerPlaceholder),
      ),
    )
    .orderBy(desc(friendships.createdAt), users.id)
    .limit(RADAR_CAPACITY),
);

function peopleIn(
  context: Context,
  values: Values,
  state: typeof friendships.$inferSelect.state,
): Promise<Person[]> {
  return peopleByState(context.db).execute({ ...values, state });
}

const latestPosts = prepared((db) =>
  db
    .selectDistinctOn([posts.userId], {
      id: posts.userId,
      venue: venueRefColumns,
      at: posts.taggedAt,
    })
    .from(posts)
    .innerJoin(venues, atVenue)
    .where(and(isFriend(posts.userId), isShownSince))
    .orderBy(posts.userId, latestTaggedFirst),
);

async function whereFriendsAre(context: Context, values: Values): Promise<ByFriend<'outAt'>> {
  const rows = await latestPosts(context.db).execute(values);
  return new Map(rows.map(({ id, venue, at }) => [id, { venue, taggedAt: at.toISOString() }]));
}

const nextParties = prepared((db) =>
  db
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
        isFriend(rsvps.userId),
        eq(rsvps.status, 'going'),
        partyListedFor(viewerPlaceholder, sql.placeholder('now')),
        lte(parties.todayFrom, sql.placeholder('now')),
      ),
    )
    .orderBy(rsvps.userId, parties.startsAt, parties.id),
);

async function whereFriendsAreGoing(
  context: Context,
  values: Values,
): Promise<ByFriend<'goingTo'>> {
  const rows = await nextParties(context.db).execute(values);
  return new Map(rows.map(({ id, ...party }) => [id, party]));
}

const collator = new Intl.Collator('en');

/** Orders ISO times, with those that have none last. */
function latestFirst(a: string | null | undefined, b: string | null | undefined): number {
  return (b ? Date.parse(b) : 0) - (a ? Date.parse(a) : 0);
}

async function friendRows(context: Context, values: Values): Promise<RadarFriend[]> {
  const [people, outAt, goingTo] = await Promise.all([
    peopleIn(context, values, 'friends'),
    whereFriendsAre(context, values),
    whereFriendsAreGoing(context, values),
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

const watchedVenues = prepared((db) =>
  db
    .select({ venue: venueRefColumns, alertWhenPacked: radarVenues.alertWhenPacked })
    .from(radarVenues)
    .innerJoin(venues, eq(venues.id, radarVenues.venueId))
    .where(eq(radarVenues.userId, viewerPlaceholder))
    .orderBy(venues.searchName, venues.id),
);

const watchedReadings = defineReadings(
  sql`${posts.venueId} = any(array${radarVenueIds(viewerPlaceholder)})`,
);

async function venueRows(context: Context, values: Values): Promise<RadarVenue[]> {
  const [watched, readings] = await Promise.all([
    watchedVenues(context.db).execute(values),
    watchedReadings(context, values),
  ]);
  const byVenue = groupBy(readings, (reading) => reading.venueId);
  return watched
    .map((row) => ({ ...row, summary: summarise(byVenue.get(row.venue.id) ?? []) }))
    .sort((a, b) => latestFirst(a.summary.latestAt, b.summary.latestAt));
}

/** Friends who are out and venues with a live reading come first. */
export async function getRadar(context: Context, viewer: Actor): Promise<Radar> {
  const since = fromNow(context.clock, -LIVE_WINDOW_MS);
  const values = { viewerId: viewer.id, now: context.clock.now(), since };
  const [friends, watched, incoming, requested] = await Promise.all([
    friendRows(context, values),
    venueRows(context, values),
    peopleIn(context, values, 'incoming'),
    peopleIn(context, values, 'requested'),
  ]);
  return { friends, venues: watched, incoming, requested };
}
