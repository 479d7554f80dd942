import { LOCAL_RADIUS_M, MAX_COUNTED_POSTS } from '@nightlife/contract/limits';
import { id } from '@nightlife/contract/schemas/common';
import { feedView } from '@nightlife/contract/schemas/post';
import { z } from 'zod';
import { WORLD } from '../services/feed/recent-posts';
import { toView, type View } from '../services/feed/view';
import { SCREEN_ROOM_PREFIX, screenRoom } from '../services/live/watchers';
import { cellOf, cellsWithin } from '../services/geo/grid';
import { userRoom } from '../services/live/events';
import type { PostPlace } from '../services/posts/post-signals';
import { viewerStates } from '../services/visibility/viewer-state';
import { namedPostsOf } from './named-posts';
import { replaceRooms, socketsIn } from './rooms';
import { onClientEvent, type LiveServer, type LiveSocket } from './socket';

const FEED_ROOM_PREFIX = 'feed:';
const RADAR_ROOM = `${SCREEN_ROOM_PREFIX}radar`;
const WHOLE_RADAR: View = { centre: null, radar: true };
const MAX_WATCHED = 600;

/** Which like counts a socket takes. Their feed rooms differ, so a like never walks past a crowd. */
type Counts = 'all' | 'named';

const views = new WeakMap<LiveSocket, View>();
const namingSockets = new WeakSet<LiveSocket>();

const countsOf = (socket: LiveSocket): Counts => (namingSockets.has(socket) ? 'named' : 'all');
const feedRoom = (counts: Counts, area: number): string => `${FEED_ROOM_PREFIX}${counts}:${area}`;

function joinFeedRoom(socket: LiveSocket): void {
  const view = views.get(socket);
  if (!view) return;
  const area = view.centre ? cellOf(view.centre) : WORLD;
  replaceRooms(socket, FEED_ROOM_PREFIX, [feedRoom(countsOf(socket), area)]);
}

const watchedIds = z.array(id).max(MAX_WATCHED).default([]);
const watched = z.object({
  venueIds: watchedIds,
  postIds: watchedIds,
  partyIds: watchedIds,
  radar: z.boolean().optional(),
  countedPostIds: z.array(id).max(MAX_COUNTED_POSTS).optional(),
});

export const watchEvents = [
  onClientEvent('feed.watch', feedView, async ({ context, viewer, socket, payload }) => {
    views.set(socket, toView(payload));
    joinFeedRoom(socket);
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
    const { countedPostIds } = payload;
    namedPostsOf(context).setList(socket, countedPostIds ?? []);
    if (namingSockets.has(socket) === Boolean(countedPostIds)) return;
    namingSockets[countedPostIds ? 'add' : 'delete'](socket);
    joinFeedRoom(socket);
  }),
];

export interface Watcher {
  socket: LiveSocket;
  /** What the socket's feed shows, if nothing but that feed brings it near the post. */
  view?: View;
}

/** This server's sockets that may be showing a post, before the viewer's own rules are applied. */
export function watchersNear(
  io: LiveServer,
  post: PostPlace,
  kinds: Counts[] = ['all', 'named'],
): Watcher[] {
  const found = new Map<string, Watcher>();
  const addRoom = (room: string, isFeed: boolean): void => {
    for (const socket of socketsIn(io, room)) {
      found.set(socket.id, { socket, view: isFeed ? views.get(socket) : undefined });
    }
  };
  for (const area of [WORLD, ...cellsWithin(post, LOCAL_RADIUS_M)]) {
    for (const counts of kinds) addRoom(feedRoom(counts, area), true);
  }
  addRoom(screenRoom('venue', post.venueId), false);
  addRoom(screenRoom('post', post.id), false);
  addRoom(userRoom(post.authorId), false);
  // A socket may be listed once more for its Radar. A broadcast still reaches it once.
  const radars = socketsIn(io, RADAR_ROOM).map((socket) => ({ socket, view: WHOLE_RADAR }));
  return [...found.values(), ...radars].filter(({ socket }) => kinds.includes(countsOf(socket)));
}
