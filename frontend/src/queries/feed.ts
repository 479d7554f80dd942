import type { Reply } from '@nightlife/contract/endpoints';
import { genresOf } from '@nightlife/contract/rules/music';
import type { Post } from '@nightlife/contract/schemas/post';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { request } from '../services/api/request';
import { reconnectNow } from '../services/connection/connection';
import { onLiveEvent } from '../services/connection/live-events';
import { isOffline } from '../store/slices/connection';
import { hasFilters } from '../store/slices/finder';
import { useSession } from '../store/slices/session';
import {
  currentOutlook,
  filtersIn,
  FRESH_WHILE_WATCHED,
  isFeedWatchPending,
  isInArea,
  keyOf,
  keyOfArea,
  passesFilters,
  queryOf,
  unfiltered,
  useOutlook,
  type Outlook,
  type ViewQuery,
} from './feed-view';
import { useNarrowedList, type Listed, type NarrowedList } from './narrowed-list';
import { byCursor, itemsOf, type Pages } from './paging';
import { insertPost, isNewer, postKeys } from './post-cache';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { isVenueWatched } from './watched';

const MAX_PAGES_TO_BRIDGE = 5;

type FeedPage = Reply<'GET /feed'>;

export interface Feed extends Listed<Post> {
  /** True when the Radar has posts that Local leaves out. */
  hasRadarPostsElsewhere: boolean;
}

function toFeed(data: InfiniteData<FeedPage>): Feed {
  const { loosen, radarPostsElsewhere = false } = data.pages[0] ?? {};
  return { items: itemsOf(data), loosen, hasRadarPostsElsewhere: radarPostsElsewhere };
}

/** New posts push old ones off the first page. Reading on down to `last` keeps them all listed. */
async function fetchDownTo(view: ViewQuery, last: Post | undefined): Promise<FeedPage> {
  let page = await request('GET /feed', { query: view });
  for (let extra = 0; last && page.nextCursor && extra < MAX_PAGES_TO_BRIDGE; extra++) {
    if (page.items.some((post) => !isNewer(post, last))) break;
    const next = await request('GET /feed', { query: { ...view, cursor: page.nextCursor } });
    page = { ...page, items: [...page.items, ...next.items], nextCursor: next.nextCursor };
  }
  return page;
}

type FeedQuery = UseInfiniteQueryOptions<FeedPage, Error, Feed, QueryKey, string | undefined>;

const feedKey = (outlook: Outlook): QueryKey => [...postKeys.feeds, ...keyOf(outlook)];

/** `keepsPlace` is for a reader who has scrolled: a refresh then drops none of their posts. */
export function feedQuery(outlook: Outlook, keepsPlace: boolean): FeedQuery {
  const queryKey = feedKey(outlook);
  return {
    ...byCursor,
    queryKey,
    async queryFn({ pageParam: cursor }) {
      const view = await queryOf(outlook);
      if (cursor) return request('GET /feed', { query: { ...view, cursor } });
      const held = keepsPlace ? queryClient.getQueryData<Pages<Post>>(queryKey) : undefined;
      return fetchDownTo(view, held?.pages[0]?.items.at(-1));
    },
    enabled: outlook.area.query !== null,
    staleTime: FRESH_WHILE_WATCHED,
    select: toFeed,
    meta: hasFilters(outlook.filters) ? { persist: 'never' } : undefined,
  };
}

export function postPasses(outlook: Outlook, post: Post): boolean {
  return passesFilters(outlook, { ...post, genres: genresOf(post.music) }, post.venue);
}

export function useFeed(keepsPlace: boolean): NarrowedList<Feed> {
  const outlook = useOutlook();
  return useNarrowedList(
    useInfiniteQuery(feedQuery(outlook, keepsPlace)),
    useInfiniteQuery(feedQuery(unfiltered(outlook), keepsPlace)).data,
    useCallback((posts: Post[]) => posts.filter((post) => postPasses(outlook, post)), [outlook]),
  );
}

/** Starts again from the top, however many pages were loaded. */
export function reloadFeed(): Promise<void> {
  const filters = { queryKey: feedKey(currentOutlook()), exact: true };
  const firstPageOnly = ({ pages, pageParams }: Pages<Post>): Pages<Post> => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  });
  // Offline, the older pages are all that there is to read.
  if (isOffline()) reconnectNow();
  else patchQueries(filters, firstPageOnly);
  return refreshQueries(filters);
}

/**
 * Puts a new post in the watched view's feed, under every set of filters that it passes. Other
 * views fetch when they are opened.
 */
export function addToFeed(post: Post, isOnSavedRadar: boolean): void {
  const outlook = currentOutlook();
  if (!isInArea(outlook.area, post.venue)) return;

  // With My Radar on, the server sends the feed only what is on the Radar. It also sends my own
  // posts, those of an open venue and those of the view just left: the saved Radar decides on them.
  const isSentAnyway =
    post.author?.id === useSession.getState().userId ||
    isVenueWatched(post.venue.id) ||
    isFeedWatchPending();
  if (outlook.radar && isSentAnyway && !isOnSavedRadar) return;

  const feeds = { queryKey: [...postKeys.feeds, ...keyOfArea(outlook)] };
  for (const { queryKey } of queryClient.getQueryCache().findAll(feeds)) {
    if (postPasses({ ...outlook, filters: filtersIn(queryKey) }, post)) insertPost(queryKey, post);
  }
}

export function refreshRadarFeeds(): Promise<void> {
  const predicate = ({ queryKey }: { queryKey: QueryKey }): boolean => queryKey.includes(true);
  return refreshQueries({ queryKey: postKeys.feeds, predicate });
}

export function wireFeed(): void {
  // Beyond what My Radar shows, a friendship decides whose unnamed posts have an author.
  onLiveEvent('radar.changed', () => refreshQueries({ queryKey: postKeys.all }));
}
