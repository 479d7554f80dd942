import type { Context } from '../context';
import { accountChanged, loadViewer, type Viewer } from '../services/auth/viewer';
import { membershipChanged } from '../services/live/events';
import { eventsLost } from '../services/live/signals';

export type RoomsOf = (context: Context, viewer: Viewer) => Promise<string[]>;

/** Who a user is right now, and which rooms they belong in. */
export interface Standing {
  viewer: Viewer | null;
  rooms: string[];
}

/** The loader reads again when a change lands mid-read, so that a socket never keeps a lost room. */
export function createStandingLoader(
  context: Context,
  sources: RoomsOf[],
): (userId: string) => Promise<Standing> {
  const reads = new Set<{ userId: string; isStale: boolean }>();
  const markStale = (isAffected: (userId: string) => boolean): void => {
    for (const read of reads) read.isStale ||= isAffected(read.userId);
  };
  membershipChanged.listen(context, ({ userIds }) => markStale((id) => userIds.includes(id)));
  accountChanged.listen(context, ({ userId }) => markStale((id) => id === userId));
  eventsLost.listen(context, () => markStale(() => true));

  return async (userId) => {
    for (;;) {
      const read = { userId, isStale: false };
      reads.add(read);
      try {
        const viewer = await loadViewer(context, userId);
        const rooms = viewer ? await Promise.all(sources.map((of) => of(context, viewer))) : [];
        if (!read.isStale) return { viewer, rooms: rooms.flat() };
      } finally {
        reads.delete(read);
      }
    }
  };
}
