import { LIVE_WINDOW_MS } from '@nightlife/contract/limits';
import type { Place } from '@nightlife/contract/schemas/place';
import type { Context } from '../context';
import type { PostFacts } from '../services/feed/post-facts';
import { authorTimelines, venueTimelines } from '../services/feed/recent-posts';
import { isOnRadar } from '../services/feed/view';
import { createBatcher } from '../services/live/batch';
import { screenRoom } from '../services/live/watchers';
import { partyNews } from '../services/parties/party-events';
import { viewHoldsVenue } from '../services/places/find-places';
import { toPlaces } from '../services/places/list-places';
import { partiesTonight, venuesOfParty } from '../services/places/tonight';
import { groupBy } from '../services/plumbing/group-by';
import type { PostPlace } from '../services/posts/post-signals';
import { liveVenue } from '../services/readings/ranking';
import { standInsAt, venueNow } from '../services/readings/venue-readings';
import type { ViewerState } from '../services/visibility/viewer-state';
import { loadViewers, toWatchers } from './watcher-groups';
import type { LiveServer } from './socket';
import type { InTurn } from './turns';
import { feedsReaching, openRadars, watchersIn, type FeedWatcher, type Watcher } from './watching';

const VENUE_INTERVAL_MS = 500;
/** Places reach a whole city, so they go out less often. */
const PLACES_INTERVAL_MS = 2000;

export interface VenueChange {
  venueId: string;
  /** The post that changed, if it was a post. */
  place?: PostPlace;
  mayHear(viewer: ViewerState): boolean;
}

function liveSince(context: Context): number {
  return context.clock.now().getTime() - LIVE_WINDOW_MS;
}

/** A Radar hears of its own venues, and of those where a friend is or just was. */
function isConcerned(
  { view }: Watcher,
  viewer: ViewerState,
  changes: VenueChange[],
  live: PostFacts[],
): boolean {
  const heard = changes.filter(({ mayHear }) => mayHear(viewer));
  if (heard.length === 0 || !view?.radar) return heard.length > 0;
  const isFollowed = (post?: PostPlace): boolean => !!post && isOnRadar(viewer, post);
  return heard.some(({ place }) => isFollowed(place)) || live.some(isFollowed);
}

async function sendVenue(context: Context, io: LiveServer, changes: VenueChange[]): Promise<void> {
  const { venueId } = changes[0]!;
  const watchers = [...watchersIn(io, screenRoom('venue', venueId)), ...openRadars(io)];
  if (watchers.length === 0) return;
  const timeline = await venueTimelines.get(context, venueId);
  const viewerOf = await loadViewers(context, watchers);
  const [posts, live] = [timeline.since(0), timeline.since(liveSince(context))];
  const told = watchers.filter((watcher) => isConcerned(watcher, viewerOf(watcher), changes, live));
  const standInFor = standInsAt(posts);
  for (const [viewer, alike] of groupBy(told, (watcher) => standInFor(viewerOf(watcher)))) {
    const now = await venueNow(context, viewer, posts);
    toWatchers(io, alike)?.emit('venue.now', { venueId, ...now });
  }
}

/** A venue's row, or its id where it has left the view, with those who are to get it. */
interface Row {
  content: Place | string;
  watchers: FeedWatcher[];
}

async function rowsOf(context: Context, io: LiveServer, changes: VenueChange[]): Promise<Row[]> {
  const { venueId } = changes[0]!;
  const live = (await venueTimelines.get(context, venueId)).since(liveSince(context));
  // A venue that has moved is at two points.
  const points = groupBy(
    [...live.slice(0, 1), ...changes.flatMap(({ place }) => place ?? [])],
    ({ lat, lng }) => `${lat} ${lng}`,
  );
  const reached = new Set([...points.values()].flatMap(([point]) => feedsReaching(io, point!)));
  const watchers = [...reached].filter(({ wantsPlaces }) => wantsPlaces);
  if (watchers.length === 0) return [];
  const partyAt = await partiesTonight(context);
  const viewerOf = await loadViewers(context, watchers);
  const told = watchers.filter((watcher) => isConcerned(watcher, viewerOf(watcher), changes, live));

  const rows: Row[] = [];
  const standInFor = standInsAt(live);
  for (const [standIn, alike] of groupBy(told, (watcher) => standInFor(viewerOf(watcher)))) {
    const venue = liveVenue(standIn, live, context.clock.now().getTime());
    const [place] = venue ? await toPlaces(context, standIn, [venue], null) : [];
    const byParty = groupBy(alike, (watcher) => {
      const viewer = viewerOf(watcher);
      const isListed = place && venue && viewHoldsVenue(watcher.view, viewer, venue);
      return isListed ? (partyAt(viewer, venueId)?.id ?? 'no party') : 'gone';
    });
    for (const [key, same] of byParty) {
      const party = partyAt(viewerOf(same[0]!), venueId);
      rows.push({ content: key === 'gone' ? venueId : { ...place!, party }, watchers: same });
    }
  }
  return rows;
}

/** Each socket gets one event, and those that get the same rows share one broadcast. */
async function sendPlaces(context: Context, io: LiveServer, batch: VenueChange[][]): Promise<void> {
  const rows: Row[] = [];
  for (const changes of batch) rows.push(...(await rowsOf(context, io, changes)));
  const indexesOf = new Map<FeedWatcher, number[]>();
  for (const [index, { watchers }] of rows.entries()) {
    for (const watcher of watchers) {
      if (!indexesOf.get(watcher)?.push(index)) indexesOf.set(watcher, [index]);
    }
  }
  const groups = groupBy([...indexesOf.keys()], (watcher) => indexesOf.get(watcher)!.join());
  for (const alike of groups.values()) {
    const contents = indexesOf.get(alike[0]!)!.map((index) => rows[index]!.content);
    toWatchers(io, alike)?.emit('places.changed', {
      places: contents.filter((content) => typeof content !== 'string'),
      goneIds: contents.filter((content) => typeof content === 'string'),
    });
  }
}

/** For friends, a post also takes its author from an earlier venue, or by going puts them back. */
async function movesOfAuthor(context: Context, post: PostPlace): Promise<VenueChange[]> {
  const timeline = await authorTimelines.get(context, post.authorId);
  const mayHear = (viewer: ViewerState): boolean => viewer.friends.has(post.authorId);
  return timeline
    .since(liveSince(context))
    .filter(({ venueId }) => venueId !== post.venueId)
    .map(({ venueId }) => ({ venueId, mayHear }));
}

/** Gives a function that takes each change to a venue's posts. What follows goes out in batches. */
export function startVenueEvents(
  context: Context,
  io: LiveServer,
  inTurn: InTurn,
): (change: VenueChange) => void {
  const byVenue = (changes: VenueChange[]): VenueChange[][] => [
    ...groupBy(changes, ({ venueId }) => venueId).values(),
  ];
  const noteForPages = createBatcher<VenueChange>(context, VENUE_INTERVAL_MS, (batch) =>
    inTurn(async () => {
      for (const changes of byVenue(batch)) await sendVenue(context, io, changes);
    }),
  );
  const noteForPlaces = createBatcher<VenueChange>(context, PLACES_INTERVAL_MS, (batch) =>
    inTurn(() => sendPlaces(context, io, byVenue(batch))),
  );
  partyNews.listen(context, async ({ partyId, isForAll }) => {
    if (!isForAll) return;
    await inTurn(async () => {
      const venueIds = await venuesOfParty(context, partyId);
      for (const venueId of venueIds) noteForPlaces({ venueId, mayHear: () => true });
    });
  });
  const note = (change: VenueChange): void => {
    noteForPages(change);
    noteForPlaces(change);
  };
  return (change) => {
    note(change);
    const { place } = change;
    if (place) void inTurn(async () => (await movesOfAuthor(context, place)).forEach(note));
  };
}
