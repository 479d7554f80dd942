import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Context } from '../context';
import { viewHolds } from '../services/feed/view';
import type { PostPlace } from '../services/posts/post-signals';
import { viewerStates, type ViewerState } from '../services/visibility/viewer-state';
import type { LiveServer, LiveSocket } from './socket';
import type { Watcher } from './watching';

export function isInFeeds(context: Context, post: PostPlace): boolean {
  return post.taggedAtMs > context.clock.now().getTime() - FEED_WINDOW_MS;
}

/** By user id. Whatever is not in memory takes one query. */
export async function loadViewers(
  context: Context,
  watchers: Watcher[],
): Promise<Map<string, ViewerState>> {
  const ids = new Set(watchers.map(({ socket }) => socket.data.viewer.id));
  const viewers = ids.size > 0 ? await viewerStates.getMany(context, [...ids]) : [];
  return new Map(viewers.map((viewer) => [viewer.userId, viewer]));
}

/** Those of the watchers who are to be told, and whose screens do hold the post. */
export function audienceAmong(
  context: Context,
  watchers: Watcher[],
  viewers: Map<string, ViewerState>,
  post: PostPlace,
  isTold: (viewer: ViewerState) => boolean,
): LiveSocket[] {
  const isRecent = isInFeeds(context, post);
  return watchers
    .filter(({ socket, view }) => {
      const viewer = viewers.get(socket.data.viewer.id)!;
      return isTold(viewer) && (!view || (isRecent && viewHolds(view, viewer, post)));
    })
    .map(({ socket }) => socket);
}

/** One broadcast encodes the event once. To Socket.IO, an empty list would mean everyone. */
export function toSockets(
  io: LiveServer,
  sockets: LiveSocket[],
): ReturnType<LiveServer['to']> | undefined {
  return sockets.length > 0 ? io.to(sockets.map((socket) => socket.id)) : undefined;
}
