import type { Watched } from '@nightlife/contract/events';
import { useEffect } from 'react';
import { keepWatching, keepWatchingUnanswered } from '../services/connection/connection';
import { refreshQueriesAbout } from './query-client';

/** A deep stack of screens watches its topmost ones. */
const MAX_WATCHED_PER_KIND = 20;

const watched: Watched = { venueIds: [], postIds: [], partyIds: [] };
let countedPostIds: string[] = [];

function currentWatch(): Watched {
  const latest = (ids: string[]): string[] => [...new Set(ids.slice(-MAX_WATCHED_PER_KIND))];
  return {
    venueIds: latest(watched.venueIds),
    postIds: latest(watched.postIds),
    partyIds: latest(watched.partyIds),
    radar: watched.radar,
    countedPostIds,
  };
}

function tellServer(): Promise<boolean> {
  return keepWatching('screens.watch', currentWatch());
}

/** Asks for the posts of all that is on the Radar. It is true once the server confirms. */
export function watchRadar(isWanted: boolean): Promise<boolean> {
  watched.radar = isWanted;
  return tellServer();
}

/** Asks for the like counts of these posts and no others. Tells whether that is a change. */
export function watchCountedPosts(postIds: string[]): boolean {
  const isSame =
    postIds.length === countedPostIds.length && postIds.every((id) => countedPostIds.includes(id));
  if (isSame) return false;
  countedPostIds = postIds;
  keepWatchingUnanswered('screens.watch', currentWatch());
  return true;
}

export function isVenueWatched(venueId: string): boolean {
  return watched.venueIds.includes(venueId);
}

/**
 * Asks for the live events of a venue, post or party while the caller is mounted. Once the server
 * confirms, queries with that id in their key fetch again, so nothing falls between the two.
 */
export function useWatched(kind: 'venue' | 'post' | 'party', id: string | undefined): void {
  useEffect(() => {
    if (!id) return;
    const ids = watched[`${kind}Ids`];
    const isNew = !ids.includes(id);
    ids.push(id);
    if (isNew) {
      void tellServer().then((confirmed) => {
        if (confirmed) void refreshQueriesAbout(id);
      });
    }
    return () => {
      ids.splice(ids.lastIndexOf(id), 1);
      if (!ids.includes(id)) void tellServer();
    };
  }, [kind, id]);
}
