import type { FeedView } from '@nightlife/contract/schemas/post';
import { keepWatching } from '../services/connection/connection';
import { useDeviceLocation } from '../store/slices/location';
import { useView } from '../store/slices/view';
import { currentArea, refreshAroundDevice } from './area';

let pendingWatch: Promise<unknown> | null = null;

export function currentFeedView(): FeedView | null {
  const { query } = currentArea();
  return query && { ...query, radar: useView.getState().radar };
}

/** Set from a change of view until the server confirms it. The feed is fetched after that. */
export function feedWatchInFlight(): Promise<unknown> | null {
  return pendingWatch;
}

function watchCurrentView(): void {
  const view = currentFeedView();
  if (!view) return;
  const watch = keepWatching('feed.watch', view).finally(() => {
    if (pendingWatch === watch) pendingWatch = null;
  });
  pendingWatch = watch;
}

/** Keeps the server told which feed is on screen. Returns the function that stops it. */
export function followFeedView(): () => void {
  watchCurrentView();
  const stopFollowingView = useView.subscribe(watchCurrentView);
  const stopFollowingDevice = useDeviceLocation.subscribe(({ point }, before) => {
    if (!point || point === before.point) return;
    watchCurrentView();
    if (before.point) void refreshAroundDevice();
  });
  return () => {
    stopFollowingView();
    stopFollowingDevice();
  };
}
