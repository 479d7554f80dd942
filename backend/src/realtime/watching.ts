import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import { id } from '@nightlife/contract/schemas/common';
import { feedView } from '@nightlife/contract/schemas/post';
import { z } from 'zod';
import { WORLD } from '../services/feed/recent-posts';
import { toView, type View } from '../services/feed/view';
import { SCREEN_ROOM_PREFIX, screenRoom } from '../services/feed/watchers';
import { cellOf, cellsWithin } from '../services/geo/grid';
import { userRoom } from '../services/live/events';
import type { PostPlace } from '../services/posts/post-signals';
import { viewerStates } from '../services/visibility/viewer-state';
import { replaceRooms, socketsIn } from './rooms';
import { onClientEvent, type LiveServer, type LiveSocket } from './socket';

const FEED_ROOM_PREFIX = 'feed:';
const RADAR_ROOM = `${SCREEN_ROOM_PREFIX}radar`;
const WHOLE_RADAR: View = { centre: null, radar: true };
const MAX_WATCHED = 600;

const views = new WeakMap<LiveSocket, View>();

const watchedIds = z.array(id).max(MAX_WATCHED).default([]);
const watched = z.object({
  venueIds: watchedIds,
  postIds: watchedIds,
  partyIds: watchedIds,
  radar: z.boolean().optional(),
});

export const watchEvents = [
  onClientEvent('feed.watch', feedView, async ({ context, viewer, socket, payload }) => {
    const view = toView(payload);
    views.set(socket, view);
    const area = view.centre ? cellOf(view.centre) : WORLD;
    replaceRooms(socket, FEED_ROOM_PREFIX, [FEED_ROOM_PREFIX + area]);
    // Loaded now, so that the next post does not wait for it.
    await viewerStates.get(context, viewer.id);
  }),
  onClientEvent('screens.watch', watched, ({ socket, payload }) => {
    replaceRooms(socket, SCREEN_ROOM_PREFIX, [
      ...payload.venueIds.map((venueId) => screenRoom('venue', venueId)),
      ...payload.postIds.map((postId) => screenRoom('post', postId)),
      ...payload.partyIds.map((partyId) => screenRoom('party', partyId)),
      ...(payload.radar ? [RADAR_ROOM] : []),
    ]);
  }),
];

export interface Watcher {
  socket: LiveSocket;
  /** What the socket's feed shows, if nothing but that feed brings it near the post. */
  view?: View;
}

/** This server's sockets that may be showing a post, before the viewer's own rules are applied. */
export function watchersNear(io: LiveServer, post: PostPlace): Watcher[] {
  const found = new Map<string, Watcher>();
  const addRoom = (room: string, isFeed: boolean): void => {
    for (const socket of socketsIn(io, room)) {
      found.set(socket.id, { socket, view: isFeed ? views.get(socket) : undefined });
    }
  };
  for (const area of [WORLD, ...cellsWithin(post, LOCAL_RADIUS_M)])
    addRoom(FEED_ROOM_PREFIX + area, true);
  addRoom(screenRoom('venue', post.venueId), false);
  addRoom(screenRoom('post', post.id), false);
  addRoom(userRoom(post.authorId), false);
  // A socket may be listed once more for its Radar. A broadcast still reaches it once.
  const radars = socketsIn(io, RADAR_ROOM).map((socket) => ({ socket, view: WHOLE_RADAR }));
  return [...found.values(), ...radars];
}
