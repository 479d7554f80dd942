import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import type { QueryKey } from '@tanstack/react-query';
import { changeItems, type Pages } from './paging';
import { patchQueries } from './query-client';

/** Every cached post lives under these keys, so one change reaches every screen that shows it. */
export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  feeds: ['posts', 'list', 'feed'],
  ofVenue: (venueId: string) => ['posts', 'list', 'venue', venueId],
  grids: ['posts', 'list', 'user'],
  ofUser: (userId: string) => ['posts', 'list', 'user', userId],
  singles: ['posts', 'one'],
  /** Holds null once the post is gone. */
  one: (postId: string) => ['posts', 'one', postId],
};

/** The server's order for every list of posts: by the age shown. */
export function isNewer(post: Post, than: Pick<Post, 'id' | 'taggedAt'>): boolean {
  return post.taggedAt === than.taggedAt ? post.id > than.id : post.taggedAt > than.taggedAt;
}

/** The server applies the same window, but a cached post has to leave on time without it. */
export function isInFeedWindow({ taggedAt }: Post, now: number): boolean {
  return now - Date.parse(taggedAt) < FEED_WINDOW_MS;
}

/** Untouched posts keep their identity, so only the changed card renders again. */
function changePost(postId: string, change: (post: Post) => Post | null): void {
  const isIt = (post: Post): boolean => post.id === postId;
  const isChanged = (post: Post): boolean => isIt(post) && change(post) !== post;
  patchQueries<Post | null>({ queryKey: postKeys.one(postId) }, (post) => post && change(post));
  patchQueries<Pages<Post>>({ queryKey: postKeys.lists }, (data) => {
    if (!data.pages.some((page) => page.items.some(isChanged))) return data;
    return changeItems(data, (posts) =>
      posts.flatMap((post) => (isIt(post) ? (change(post) ?? []) : post)),
    );
  });
}

/** A copy that already says the same is left alone, so a repeated count renders nothing. */
export function patchPost(postId: string, changes: Partial<Post>): void {
  const fields = Object.keys(changes) as (keyof Post)[];
  changePost(postId, (post) =>
    fields.every((field) => post[field] === changes[field]) ? post : { ...post, ...changes },
  );
}

/** Takes a post off every screen: it was deleted, hidden, or reported by this user. */
export function removePost(postId: string): void {
  changePost(postId, () => null);
}

/** Adds a post in its place, unless it is there already or belongs on a page not yet loaded. */
export function insertPost(queryKey: QueryKey, post: Post): void {
  patchQueries<Pages<Post>>({ queryKey, exact: true }, (data) => {
    if (data.pages.some(({ items }) => items.some(({ id }) => id === post.id))) return data;

    const home = data.pages.find(
      ({ items, nextCursor }) => !nextCursor || items.some((other) => isNewer(post, other)),
    );
    if (!home) return data;
    const items = [...home.items, post].sort((a, b) => (isNewer(a, b) ? -1 : 1));
    return {
      ...data,
      pages: data.pages.map((page) => (page === home ? { ...page, items } : page)),
    };
  });
}
