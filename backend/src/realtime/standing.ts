import type { Context } from '../context';
import type { Claims } from '../services/auth/access-tokens';
import { accountChanged, loadViewer, sessionEnded, type Viewer } from '../services/auth/viewer';
import { membershipChanged } from '../services/live/events';
import { eventsLost } from '../services/plumbing/signals';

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
): (claims: Claims) => Promise<Standing> {
  const reads = new Set<{ userId: string; isStale: boolean }>();
  const markStale = (isAffected: (userId: string) => boolean): void => {
    for (const read of reads) read.isStale ||= isAffected(read.userId);
  };
  membershipChanged.listen(context, ({ userIds }) => markStale((id) => userIds.includes(id)));
  const markUser = ({ userId }: { userId: string }): void => markStale((id) => id === userId);
  accountChanged.listen(context, markUser);
  sessionEnded.listen(context, markUser);
  eventsLost.listen(context, () => markStale(() => true));

  return async (claims) => {
    for (;;) {
      const read = { userId: claims.userId, isStale: false };
      reads.add(read);
      try {
        const viewer = await loadViewer(context, claims);
        const rooms = viewer ? await Promise.all(sources.map((of) => of(context, viewer))) : [];
        if (!read.isStale) return { viewer, rooms: rooms.flat() };
      } finally {
        reads.delete(read);
      }
    }
  };
}
