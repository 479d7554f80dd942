import type { LiveEvents } from '@nightlife/contract/events';
import { MAX_WATCHED_PROFILES } from '@nightlife/contract/rules/people';
import type { List } from '@nightlife/contract/schemas/common';
import type { Profile } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../services/api/request';
import { keepWatching } from '../services/connection/connection';
import { onLiveEvent } from '../services/connection/live-events';
import { itemsOf, useList, type Pages } from './paging';
import { peopleKeys } from './people';
import { isNewer, postKeys } from './post-cache';
import { patchQueries, queryClient, refreshQueries, refreshQueriesAbout } from './query-client';

const GRIDS_KEY = postKeys.ofUser('').slice(0, -1);

const watchedIds: string[] = [];

function tellServer(): Promise<boolean> {
  return keepWatching('profiles.watch', { userIds: watchedIds.slice(-MAX_WATCHED_PROFILES) });
}

/** The profile and its posts are live while `isShown`. It is null once the person is gone. */
export function useProfile(userId: string, isShown: boolean): UseQueryResult<Profile | null> {
  useEffect(() => {
    if (!isShown) return;
    watchedIds.push(userId);
    void tellServer().then((confirmed) => (confirmed ? refreshQueriesAbout(userId) : undefined));
    return () => {
      watchedIds.splice(watchedIds.lastIndexOf(userId), 1);
      void tellServer();
    };
  }, [userId, isShown]);
  return useQuery<Profile | null>({
    queryKey: peopleKeys.profile(userId),
    queryFn: () => request('GET /users/:id', { params: { id: userId } }),
  });
}

export function useUserPosts(userId: string): UseInfiniteQueryResult<Post[]> {
  return useList(postKeys.ofUser(userId), (cursor) =>
    request('GET /users/:id/posts', { params: { id: userId }, query: { cursor } }),
  );
}

/** Keeps the older posts that are loaded, and the cursor that follows them. */
function withFirstPage(grid: Pages<Post>, first: List<Post>, removedIds: string[]): Pages<Post> {
  const last = first.nextCursor ? first.items.at(-1) : undefined;
  const older = itemsOf(grid).filter(
    (post) => last && isNewer(last, post) && !removedIds.includes(post.id),
  );
  if (!first.nextCursor || older.length === 0) return { pages: [first], pageParams: [undefined] };
  const rest = { items: older, nextCursor: grid.pages.at(-1)?.nextCursor ?? null };
  return { pages: [first, rest], pageParams: [undefined, first.nextCursor] };
}

function followProfile({ userId, view }: LiveEvents['profile.changed']): void {
  patchQueries<Profile | null>(
    { queryKey: peopleKeys.profile(userId) },
    () => view?.profile ?? null,
  );
  const { firstPage = { items: [], nextCursor: null }, removedPostIds = [] } = view ?? {};
  patchQueries<Pages<Post>>({ queryKey: postKeys.ofUser(userId) }, (grid) =>
    withFirstPage(grid, firstPage, removedPostIds),
  );
}

export function wireProfiles(): void {
  onLiveEvent('profile.changed', followProfile);
  onLiveEvent('radar.changed', () => {
    queryClient.removeQueries({ queryKey: GRIDS_KEY, type: 'inactive' });
    return refreshQueries({ queryKey: GRIDS_KEY });
  });
}
