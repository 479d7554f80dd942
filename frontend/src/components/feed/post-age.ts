import { FEED_WINDOW_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';

type Tagged = Pick<Post, 'taggedAt'>;

/** How much of its colour a reading keeps: a room can empty in an hour. */
export function readingStrength({ taggedAt }: Tagged, now: number): number {
  const minutes = (now - Date.parse(taggedAt)) / MINUTE_MS;
  if (minutes < 45) return 1;
  return minutes < 90 ? 0.6 : 0.35;
}

/** The server applies the same window, but a cached post has to leave on time without it. */
export function isInFeedWindow({ taggedAt }: Tagged, now: number): boolean {
  return now - Date.parse(taggedAt) < FEED_WINDOW_MS;
}
