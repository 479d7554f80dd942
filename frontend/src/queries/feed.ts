import type { Reply } from '@nightlife/contract/endpoints';
import { isLocal } from '@nightlife/contract/rules/distance';
import type { FeedView, Post } from '@nightlife/contract/schemas/post';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { request } from '../services/api/request';
import { reconnectNow } from '../services/connection/connection';
import { onLiveEvent } from '../services/connection/live-events';
import { isOffline } from '../store/slices/connection';
import { useSession } from '../store/slices/session';
import { useView } from '../store/slices/view';
import { currentArea, useArea, type Area } from './area';
import { feedWatchInFlight } from './feed-view';
import { byCursor, itemsOf, type Pages } from './paging';
import { insertPost, isNewer, postKeys } from './post-cache';
import { freshUntilCatchUp, patchQueries, queryClient, refreshQueries } from './query-client';
import { isVenueWatched } from './watched';

const MAX_PAGES_TO_BRIDGE = 5;

type FeedPage = Reply<'GET /feed'>;

export interface Feed {
  posts: Post[];
  /** True when the Radar has posts that Local leaves out. */
  hasRadarPostsElsewhere: boolean;
}

function toFeed(data: InfiniteData<FeedPage>): Feed {
  return {
    posts: itemsOf(data),
    hasRadarPostsElsewhere: data.pages[0]?.radarPostsElsewhere ?? false,
  };
}

/** New posts push old ones off the first page. Reading on down to `last` keeps them all listed. */
async function fetchDownTo(view: FeedView, last: Post | undefined): Promise<FeedPage> {
  let page = await request('GET /feed', { query: view });
  for (let extra = 0; last && page.nextCursor && extra < MAX_PAGES_TO_BRIDGE; extra++) {
    if (page.items.some((post) => !isNewer(post, last))) break;
    const next = await request('GET /feed', { query: { ...view, cursor: page.nextCursor } });
    page = { ...page, items: [...page.items, ...next.items], nextCursor: next.nextCursor };
  }
  return page;
}

/** Read when the request leaves, since the device can move under an unchanged key. */
export async function viewToFetch(area: Area, radar: boolean): Promise<FeedView> {
  await feedWatchInFlight();
  const latest = currentArea();
  return { scope: 'local', ...area.query, ...(latest.key === area.key && latest.query), radar };
}

type FeedQuery = UseInfiniteQueryOptions<FeedPage, Error, Feed, QueryKey, string | undefined>;

/** `keepsPlace` is for a reader who has scrolled: a refresh then drops none of their posts. */
export function feedQuery(area: Area, radar: boolean, keepsPlace: boolean): FeedQuery {
  const queryKey = postKeys.feed(area.key, radar);
  return {
    ...byCursor,
    queryKey,
    async queryFn({ pageParam: cursor }) {
      const view = await viewToFetch(area, radar);
      if (cursor) return request('GET /feed', { query: { ...view, cursor } });
      const held = keepsPlace ? queryClient.getQueryData<Pages<Post>>(queryKey) : undefined;
      return fetchDownTo(view, held?.pages[0]?.items.at(-1));
    },
    enabled: area.query !== null,
    staleTime: freshUntilCatchUp,
    select: toFeed,
  };
}

export function useFeed(keepsPlace: boolean): UseInfiniteQueryResult<Feed> {
  const radar = useView((view) => view.radar);
  return useInfiniteQuery(feedQuery(useArea(), radar, keepsPlace));
}

function currentFeedKey(): ReturnType<typeof postKeys.feed> {
  return postKeys.feed(currentArea().key, useView.getState().radar);
}

/** Starts again from the top, however many pages were loaded. */
export function reloadFeed(): Promise<void> {
  const filters = { queryKey: currentFeedKey() };
  const firstPageOnly = ({ pages, pageParams }: Pages<Post>): Pages<Post> => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  });
  // Offline, the older pages are all that there is to read.
  if (isOffline()) reconnectNow();
  else patchQueries(filters, firstPageOnly);
  return refreshQueries(filters);
}

export function isInCurrentArea({ venue }: Post): boolean {
  const { query, centre } = currentArea();
  return query !== null && (centre === null || isLocal(centre, venue));
}

/** Puts a new post in the feed on screen if it belongs there. Other views fetch when opened. */
export function addToFeed(post: Post, seemsOnRadar: boolean): void {
  if (!isInCurrentArea(post)) return;

  // Only the server knows what is on the Radar. That it sent the post says so, unless it had
  // another reason to send it. Then the device's guess stands until the feed is fetched.
  const mayBeOffRadar =
    post.author.id === useSession.getState().userId ||
    isVenueWatched(post.venue.id) ||
    feedWatchInFlight() !== null;
  const isInDoubt = useView.getState().radar && mayBeOffRadar;
  if (!isInDoubt || seemsOnRadar) insertPost(currentFeedKey(), post);
  if (isInDoubt) void refreshQueries({ queryKey: currentFeedKey() });
}

export function refreshRadarFeeds(): Promise<void> {
  const predicate = ({ queryKey }: { queryKey: QueryKey }): boolean => queryKey.at(-1) === true;
  return refreshQueries({ queryKey: postKeys.feeds, predicate });
}

export function wireFeed(): void {
  onLiveEvent('radar.changed', refreshRadarFeeds);
}
