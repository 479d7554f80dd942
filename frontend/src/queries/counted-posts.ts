import { MAX_COUNTED_POSTS } from '@nightlife/contract/limits';
import { isAppInFront, onAppStateChange } from '../services/app-state';
import { createListeners } from '../services/listeners';
import { watchCountedPosts } from './watched';

/** However fast a list scrolls, the server hears of it at most this often. */
const TELL_INTERVAL_MS = 500;

/** A post is listed once for each place that shows its count. */
const shownIds: string[] = [];
const changes = createListeners();

/**
 * Keeps a post's like count current, until the returned function is called. The server sends the
 * count as it stands, and then each change.
 */
export function followLikeCount(postId: string): () => void {
  shownIds.push(postId);
  void changes.notify();
  return () => {
    shownIds.splice(shownIds.indexOf(postId), 1);
    void changes.notify();
  };
}

/** Keeps the server told whose counts are on screen. Returns the function that stops it. */
export function followCountedPosts(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let toldAt = -Infinity;

  function tell(): void {
    clearTimeout(timer);
    timer = undefined;
    const postIds = isAppInFront() ? [...new Set(shownIds)].slice(-MAX_COUNTED_POSTS) : [];
    if (watchCountedPosts(postIds)) toldAt = performance.now();
  }

  // Never at once, so that the cards of one render go together.
  function tellSoon(): void {
    timer ??= setTimeout(tell, Math.max(0, toldAt + TELL_INTERVAL_MS - performance.now()));
  }

  tell();
  // A phone runs no timers in the background, so that change cannot wait for one.
  const stops = [changes.add(tellSoon), onAppStateChange(tell), () => clearTimeout(timer)];
  return () => stops.forEach((stop) => stop());
}
