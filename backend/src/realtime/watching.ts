import { LOCAL_RADIUS_M, MAX_COUNTED_POSTS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { id } from '@nightlife/contract/schemas/common';
import { feedView } from '@nightlife/contract/schemas/post';
import { z } from 'zod';
import { isInReach, localReach, toView, WORLD, type View } from '../services/feed/view';
import { cellOf, cellsWithin } from '../services/geo/grid';
import { SCREEN_ROOM_PREFIX, screenRoom } from '../services/live/watchers';
import { viewerStates } from '../services/visibility/viewer-state';
import { countedPostsOf } from './counted-posts';
import { replaceRooms, socketsIn } from './rooms';
import { onClientEvent, type LiveServer, type LiveSocket } from './socket';

const FEED_ROOM_PREFIX = 'feed:';
const RADAR_ROOM = `${SCREEN_ROOM_PREFIX}radar`;
const WHOLE_RADAR = toView({ scope: 'global', radar: true });
const MAX_WATCHED = 600;

export interface Watcher {
  socket: LiveSocket;
  /** Left out where the socket asked for the very post or venue. */
  view?: View;
}

export interface FeedWatcher extends Required<Watcher> {
  wantsPlaces: boolean;
}

const feedWatchers = new WeakMap<LiveSocket, FeedWatcher>();

const feedWatch = feedView.safeExtend({ places: z.boolean().optional() });
const watchedIds = z.array(id).max(MAX_WATCHED).default([]);
const watched = z.object({
  venueIds: watchedIds,
  postIds: watchedIds,
  partyIds: watchedIds,
  radar: z.boolean().optional(),
  countedPostIds: z.array(id).max(MAX_COUNTED_POSTS).default([]),
});

export const watchEvents = [
  onClientEvent('feed.watch', feedWatch, async ({ context, viewer, socket, payload }) => {
    const view = toView(payload);
    const reach = localReach(view);
    feedWatchers.set(socket, { socket, view, wantsPlaces: payload.places ?? false });
    const area = reach ? cellOf(reach.centre) : WORLD;
    replaceRooms(socket, FEED_ROOM_PREFIX, [FEED_ROOM_PREFIX + area]);
    // Loaded now, so that the next post does not wait for it.
    await viewerStates.get(context, viewer.id);
  }),
  onClientEvent('screens.watch', watched, ({ context, socket, payload }) => {
    replaceRooms(socket, SCREEN_ROOM_PREFIX, [
      ...payload.venueIds.map((venueId) => screenRoom('venue', venueId)),
      ...payload.postIds.map((postId) => screenRoom('post', postId)),
      ...payload.partyIds.map((partyId) => screenRoom('party', partyId)),
      ...(payload.radar ? [RADAR_ROOM] : []),
    ]);
    countedPostsOf(context).setList(socket, payload.countedPostIds);
  }),
];

/** This server's sockets whose feed reaches a point. */
export function feedsReaching(io: LiveServer, point: Point): FeedWatcher[] {
  const watchers: FeedWatcher[] = [];
  for (const area of [WORLD, ...cellsWithin(point, LOCAL_RADIUS_M)]) {
    for (const socket of socketsIn(io, FEED_ROOM_PREFIX + area)) {
      const watcher = feedWatchers.get(socket)!;
      if (isInReach(watcher.view, point)) watchers.push(watcher);
    }
  }
  return watchers;
}

export function openRadars(io: LiveServer): Watcher[] {
  return socketsIn(io, RADAR_ROOM).map((socket) => ({ socket, view: WHOLE_RADAR }));
}

export function watchersIn(io: LiveServer, room: string): Watcher[] {
  return socketsIn(io, room).map((socket) => ({ socket }));
}
