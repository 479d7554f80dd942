import type { Context } from '../context';
import { viewerStates, type ViewerState } from '../services/visibility/viewer-state';
import type { LiveServer } from './socket';
import type { Watcher } from './watching';

/** Gives a function that finds each watcher's viewer. Those not in memory take one query. */
export async function loadViewers(
  context: Context,
  watchers: Watcher[],
): Promise<(watcher: Watcher) => ViewerState> {
  const ids = new Set(watchers.map(({ socket }) => socket.data.viewer.id));
  const viewers = ids.size > 0 ? await viewerStates.getMany(context, [...ids]) : [];
  const byId = new Map(viewers.map((viewer) => [viewer.userId, viewer]));
  return ({ socket }) => byId.get(socket.data.viewer.id)!;
}

/**
 * One broadcast encodes the event once, and reaches a socket once however often it is listed. To
 * Socket.IO, an empty list would mean everyone.
 */
export function toWatchers(
  io: LiveServer,
  watchers: Watcher[],
): ReturnType<LiveServer['to']> | undefined {
  return watchers.length > 0 ? io.to(watchers.map(({ socket }) => socket.id)) : undefined;
}
