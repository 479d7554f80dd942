import type { Post } from '@nightlife/contract/schemas/post';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasStatus } from '../services/api/api-error';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { addToFeed } from './feed';
import { refreshHotVenues } from './hot-venues';
import { itemsOf, useList, type Pages } from './paging';
import { insertPost, postKeys, removePost } from './post-cache';
import { queryClient, refreshQueries } from './query-client';
import { seemsOnRadar } from './radar';
import { useWatched } from './watched';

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

export function useUserPosts(userId: string): UseInfiniteQueryResult<Post[]> {
  return useList(postKeys.ofUser(userId), (cursor) =>
    request('GET /users/:id/posts', { params: { id: userId }, query: { cursor } }),
  );
}

export function useDeletePost(): UseMutationResult<unknown, Error, Post> {
  return useMutation({
    mutationFn: ({ id }: Post) =>
      request('DELETE /posts/:id', { params: { id } }).catch(nullIfGone),
    onSuccess(_, { id, venue, author }) {
      removePost(id);
      void refreshHotVenues();
      void refreshQueries({
        predicate: ({ queryKey }) => queryKey.includes(venue.id) || queryKey.includes(author.id),
      });
    },
  });
}

export function addPost(post: Post): void {
  addToFeed(post, seemsOnRadar(post));
  insertPost(postKeys.ofVenue(post.venue.id), post);
  insertPost(postKeys.ofUser(post.author.id), post);
}

/** Call after a block, so that the person's posts leave every list without waiting for a fetch. */
export function removePostsBy(userId: string): void {
  listedPosts()
    .filter((post) => post.author.id === userId)
    .forEach((post) => removePost(post.id));
}

export function wirePosts(): void {
  // A post that arrives with likes was restored, and the event cannot say whether one is the viewer's.
  onLiveEvent('post.new', (post) =>
    post.likeCount > 0 ? refreshQueries({ queryKey: postKeys.all }) : addPost(post),
  );
  onLiveEvent('post.removed', ({ postId }) => removePost(postId));
  onLiveEvent('person.changed', () => {
    // A list that is not on screen could show a blocked person's post before its next fetch.
    queryClient.removeQueries({ queryKey: postKeys.all, type: 'inactive' });
    return Promise.all([refreshQueries({ queryKey: postKeys.all }), refreshHotVenues()]);
  });
}
