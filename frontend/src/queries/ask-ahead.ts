import type { Me } from '@nightlife/contract/schemas/account';
import type { Post } from '@nightlife/contract/schemas/post';
import { serverNow } from '../services/api/server-clock';
import { locateDevice } from '../services/location/location';
import type { Account } from '../services/session/account';
import { useDeviceLocation } from '../store/slices/location';
import { currentArea } from './area';
import { feedQuery } from './feed';
import { currentOutlook } from './feed-view';
import { meQuery } from './me';
import type { Pages } from './paging';
import { placesQuery } from './places';
import { isInFeedWindow } from './post-cache';
import { queryClient } from './query-client';

/** Enough for a position that the device has at hand. The first screen waits for no other. */
const POSITION_WAIT_MS = 100;

/** Never prompts: that waits for a screen which shows what the position is for. */
function locateBriefly(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, POSITION_WAIT_MS);
    const stopListening = useDeviceLocation.subscribe(finish);
    function finish(): void {
      clearTimeout(timer);
      stopListening();
      resolve();
    }
    void locateDevice('never').then(finish);
  });
}

function askForFeed(): void {
  const outlook = currentOutlook();
  if (!outlook.area.query) return;
  void queryClient.prefetchInfiniteQuery(feedQuery(outlook, false));
  void queryClient.prefetchInfiniteQuery(placesQuery(outlook, 'hot'));
}

function cachedMe(): Me | undefined {
  return queryClient.getQueryData(meQuery.queryKey);
}

/** Whether the Feed can open on a post with no reply and no position. */
export function hasSavedPost(): boolean {
  const { queryKey } = feedQuery(currentOutlook(), false);
  const newest = queryClient.getQueryData<Pages<Post>>(queryKey)?.pages[0]?.items[0];
  return !!cachedMe() && !!newest && isInFeedWindow(newest, serverNow());
}

/** Asks for what a launch shows first, so that the replies travel while the screen is drawn. */
export async function askAhead({ closed }: Account): Promise<void> {
  if (cachedMe()?.profileComplete === false || hasSavedPost()) return;
  const fetched = queryClient.prefetchQuery(meQuery);
  const known = cachedMe() ? Promise.resolve() : fetched;
  if (!currentArea().query) await locateBriefly();

  // Until the profile is complete, the server would refuse the feed.
  void known.then(() => cachedMe()?.profileComplete && !closed.aborted && askForFeed());
  // A request leaves a few promises later, and drawing would otherwise get in before it.
  await new Promise((resolve) => setTimeout(resolve));
}
