import { ACTIVITY_PER_KIND, boundActivity, isUnread } from '@nightlife/contract/rules/activity';
import type { Activity, ActivityItem } from '@nightlife/contract/schemas/activity';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { users } from '../../db/schema/users';
import { emitToUsers } from '../live/events';
import { linksOf } from '../people/links';
import type { Actor } from '../visibility/actor';
import { viewerPlaceholder } from '../visibility/policy';
import { viewerStates } from '../visibility/viewer-state';
import { likeRowsFor } from './like-rows';
import { partyRowsFor } from './party-rows';
import { loadPersonRows } from './person-rows';

const readMark = prepared((db) =>
  db.select({ seenAt: users.activitySeenAt }).from(users).where(eq(users.id, viewerPlaceholder)),
);

async function personRowsFor(context: Context, viewer: Actor): Promise<ActivityItem[]> {
  const [friends, incoming, sight] = await Promise.all([
    linksOf(context, viewer, 'friends'),
    linksOf(context, viewer, 'incoming'),
    viewerStates.get(context, viewer.id),
  ]);
  const rowsOf = await loadPersonRows(context, friends, ACTIVITY_PER_KIND);
  return [...friends, ...incoming].flatMap((link) => rowsOf(link, sight));
}

/**
 * Nothing is stored for each reader. The rows are read from what they tell of, so they follow the
 * visibility policy, and a write costs the same for any number of readers.
 */
export async function getActivity(context: Context, viewer: Actor): Promise<Activity> {
  const [[mark], ...rows] = await Promise.all([
    readMark(context.db).execute({ viewerId: viewer.id }),
    personRowsFor(context, viewer),
    likeRowsFor(context, viewer.id),
    partyRowsFor(context, viewer.id),
  ]);
  const items = boundActivity(rows.flat(), context.clock.now().getTime());
  const seenAt = mark?.seenAt?.toISOString() ?? null;
  const unreadCount = items.filter((item) => isUnread(item, seenAt)).length;
  return { items, nextCursor: null, seenAt, unreadCount };
}

/** The mark never moves back, nor past the present. */
export async function markActivitySeen(
  context: Context,
  viewer: Actor,
  upTo: string,
): Promise<void> {
  const time = new Date(Math.max(0, Math.min(Date.parse(upTo), context.clock.now().getTime())));
  const [saved] = await context.db
    .update(users)
    .set({ activitySeenAt: sql`greatest(${users.activitySeenAt}, ${time.toISOString()})` })
    .where(eq(users.id, viewer.id))
    .returning({ seenAt: users.activitySeenAt });
  if (saved?.seenAt)
    emitToUsers(context, [viewer.id], 'activity.seen', { seenAt: saved.seenAt.toISOString() });
}
