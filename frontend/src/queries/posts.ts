import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import {
  partialMatchKey,
  timeoutManager,
  useMutation,
  useQuery,
  type QueryCacheNotifyEvent,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasStatus } from '../services/api/api-error';
import { request } from '../services/api/request';
import { onCatchUp, onLiveEvent } from '../services/connection/live-events';
import { isOffline } from '../store/slices/connection';
import { useSession } from '../store/slices/session';
import { addToFeed } from './feed';
import { currentOutlook, keyOfArea } from './feed-view';
import { changeItems, itemsOf, useList, type Pages } from './paging';
import { insertPost, patchPost, postKeys, removePost } from './post-cache';
import { tellWhereaboutsOf } from './post-whereabouts';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { seemsOnRadar } from './radar';
import { describeSavedQuery, pagesShape } from './saved-queries';
import { useWatched } from './watched';

/** A view or a page that was just left opens again at once for this long. */
const KEPT_UNSHOWN_MS = 2 * MINUTE_MS;

function nullIfGone(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}

export function listedPosts(): Post[] {
  return queryClient
    .getQueriesData<Pages<Post>>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => (data ? itemsOf(data) : []));
}

/** One post, live. It starts from any list's copy, and is null once it is gone. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  useWatched('post', postId);
  return useQuery({
    queryKey: postKeys.one(postId),
    queryFn: () => request('GET /posts/:id', { params: { id: postId } }).catch(nullIfGone),
    initialData: () => listedPosts().find((post) => post.id === postId),
    initialDataUpdatedAt: 0,
  });
}

/** A venue's posts of the last 24 hours, live. */
export function useVenuePosts(venueId: string): UseInfiniteQueryResult<Post[]> {
  useWatched('venue', venueId);
  return useList(postKeys.ofVenue(venueId), (cursor) =>
    request('GET /venues/:id/posts', { params: { id: venueId }, query: { cursor } }),
  );
}

export function useDeletePost(): UseMutationResult<unknown, Error, Post> {
  return useMutation({
    mutationFn: ({ id }: Post) =>
      request('DELETE /posts/:id', { params: { id } }).catch(nullIfGone),
    onSuccess(_, { id, venue, author }) {
      removePost(id);
      void refreshQueries({
        predicate: ({ queryKey }) => queryKey.includes(venue.id) || queryKey.includes(author?.id),
      });
    },
  });
}

/** Takes the name off an own post, for all but friends. */
export function useUnnamePost(): UseMutationResult<Post, Error, Post> {
  return useMutation({
    mutationFn: ({ id }: Post) =>
      request('PUT /posts/:id', { params: { id }, body: { named: false } }),
    onSuccess: ({ id, named }) => patchPost(id, { named }),
  });
}

function addPost(post: Post): void {
  addToFeed(post, seemsOnRadar(post));
  insertPost(postKeys.ofVenue(post.venue.id), post);
  // A post that a moderator restores comes back on its open page too.
  patchQueries<Post | null>({ queryKey: postKeys.one(post.id) }, (held) => held ?? post);
  // Another person's grid must not gain tonight's posts: that would tell a stranger where they are.
  const { userId } = useSession.getState();
  if (userId && post.author?.id === userId) insertPost(postKeys.ofUser(userId), post);
}

/** Takes in the reply to a sent post, and tells its author if it is not at the top of the feed. */
export function acceptOwnPost(post: Post): void {
  if (!listedPosts().some(({ id }) => id === post.id)) {
    addPost(post);
    // The reply to a repeated request is the first one again, even if the post is gone by now.
    void refreshQueries({ queryKey: postKeys.lists });
  }
  tellWhereaboutsOf(post, seemsOnRadar(post));
}

/** Call after a block, so that the person's posts leave every list without waiting for a fetch. */
export function removePostsBy(userId: string): void {
  for (const { id, author, named } of listedPosts()) {
    if (author?.id !== userId) continue;
    if (named) removePost(id);
    else applyPostChange({ id, author: null });
  }
}

function applyPostChange(change: Pick<Post, 'id' | 'author'>): void {
  patchPost(change.id, change);
  if (change.author) return;
  // Its place in someone's grid would name its author.
  patchQueries<Pages<Post>>({ queryKey: postKeys.grids }, (grid) =>
    changeItems(grid, (posts) => posts.filter(({ id }) => id !== change.id)),
  );
}

/**
 * A list that no screen shows hears no events, so it could keep a name that its owner has taken off
 * since. The Feed's own list and the viewer's grid stay, for reading offline.
 */
function forgetUnshownPosts(queryKey: QueryKey = postKeys.all): void {
  const kept = [
    [...postKeys.feeds, ...keyOfArea(currentOutlook())],
    postKeys.ofUser(useSession.getState().userId ?? ''),
  ];
  queryClient.removeQueries({
    queryKey,
    predicate: (query) =>
      query.getObserversCount() === 0 && !kept.some((key) => partialMatchKey(query.queryKey, key)),
  });
}

/** Offline, the list is all that there is to read, and catching up forgets it later. */
function forgetOnceLeft({ type, query }: QueryCacheNotifyEvent): void {
  const isLeft = type === 'observerRemoved' && query.getObserversCount() === 0;
  if (!isLeft || !partialMatchKey(query.queryKey, postKeys.all)) return;
  timeoutManager.setTimeout(() => {
    if (!isOffline()) forgetUnshownPosts(query.queryKey);
  }, KEPT_UNSHOWN_MS);
}

/** Before version 2, every post had its author's name and no queue tag. */
function upgradePost(post: Post): Post {
  return { ...post, named: true, queue: null, night: post.taggedAt.slice(0, 10) };
}

function upgradeList(list: Pages<Post>): Pages<Post> {
  return changeItems(list, (posts) => posts.map(upgradePost));
}

export function wirePosts(): void {
  const shape = pagesShape({ id: 'string', taggedAt: 'string', venue: { name: 'string' } });
  describeSavedQuery(postKeys.singles, { version: 2, upgrade: upgradePost });
  describeSavedQuery(postKeys.lists, { version: 2, upgrade: upgradeList, shape });
  // An older grid is dropped: it could tell a stranger where its owner is tonight.
  describeSavedQuery(postKeys.grids, { version: 2, shape });

  onLiveEvent('post.new', addPost);
  onLiveEvent('post.changed', applyPostChange);
  onLiveEvent('post.removed', ({ postId }) => removePost(postId));
  onLiveEvent('person.changed', () => {
    // A list that is not on screen could show a blocked person's post before its next fetch.
    queryClient.removeQueries({ queryKey: postKeys.all, type: 'inactive' });
    return refreshQueries({ queryKey: postKeys.all });
  });
  onCatchUp(forgetUnshownPosts);
  queryClient.getQueryCache().subscribe(forgetOnceLeft);
}
