import type { Person } from '@nightlife/contract/schemas/person';
import type { LikeState, Post } from '@nightlife/contract/schemas/post';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { hasStatus } from '../services/api/api-error';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind } from '../services/outbox/outbox';
import { useList } from './paging';
import { patchPost, removePost } from './post-cache';

interface WantedLike {
  postId: string;
  liked: boolean;
  /**
   * The count without the viewer, at their first tap. A live count may or may not include a like
   * that is still in flight, so this is what is shown until the like has settled.
   */
  othersCount: number;
}

/** The post whose like is in flight, until a live count for it arrives and outdates the reply's. */
let awaitingCountOf: string | null = null;

const likeOutbox = defineOutboxKind<WantedLike, LikeState>('like', {
  shape: { postId: 'string', liked: 'boolean', othersCount: 'number' },
  send({ payload: { postId, liked } }) {
    awaitingCountOf = postId;
    const params = { id: postId };
    return request(liked ? 'PUT /posts/:id/like' : 'DELETE /posts/:id/like', { params });
  },
  onSent(reply, { payload: { postId } }) {
    patchPost(postId, awaitingCountOf === postId ? reply : { likedByMe: reply.likedByMe });
  },
  onRefused(error, { payload: { postId } }) {
    if (hasStatus(error, 404)) removePost(postId);
  },
});

function itemId(postId: string): string {
  return `like:${postId}`;
}

/** The post's likes, with the viewer's unsent wish laid over them. */
export function useLikes(post: Post): LikeState {
  const wanted = likeOutbox.useItem(itemId(post.id))?.payload;
  return wanted
    ? { likedByMe: wanted.liked, likeCount: wanted.othersCount + Number(wanted.liked) }
    : { likedByMe: post.likedByMe, likeCount: post.likeCount };
}

export function setLiked(post: Post, liked: boolean): Promise<void> {
  const id = itemId(post.id);
  const earlier = likeOutbox.items().find((item) => item.id === id)?.payload;
  const othersCount = earlier?.othersCount ?? Math.max(post.likeCount - Number(post.likedByMe), 0);
  return likeOutbox.enqueue({
    id,
    lane: 'likes',
    payload: { postId: post.id, liked, othersCount },
  });
}

/** Who liked an own post, latest first. */
export function useLikers(postId: string): UseInfiniteQueryResult<Person[]> {
  return useList(
    ['likers', postId],
    (cursor) => request('GET /posts/:id/likes', { params: { id: postId }, query: { cursor } }),
    { meta: { persist: 'never' } },
  );
}

function hearLikes({ postId, ...likes }: { postId: string } & Partial<LikeState>): void {
  if (awaitingCountOf === postId) awaitingCountOf = null;
  patchPost(postId, likes);
}

export function wireLikes(): void {
  likeOutbox.register();
  onLiveEvent('like.changed', hearLikes);
  onLiveEvent('like.mine', hearLikes);
}
