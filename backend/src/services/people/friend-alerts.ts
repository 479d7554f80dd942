import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { notifications } from '../../db/schema/notifications';
import { notify } from '../notifications/notify';
import { withdrawNotifications } from '../notifications/withdraw';
import type { Actor } from '../visibility/actor';
import { getPerson } from './find-person';
import { isFirstToday } from './once-a-day';

const ALERTS = {
  requested: { body: 'Wants to be friends.', path: '/radar/requests' },
  friends: { body: 'Accepted your friend request.', path: '/radar' },
};

function about(userId: string, aboutUserId: string): SQL | undefined {
  return and(
    eq(notifications.userId, userId),
    eq(notifications.aboutUserId, aboutUserId),
    isNull(notifications.conversationId),
  );
}

export async function alertOfFriendship(
  tx: Context,
  actor: Actor,
  otherId: string,
  state: keyof typeof ALERTS,
): Promise<void> {
  if (state === 'friends') {
    // The request is answered, so no device need show its alert any more.
    await tx.db
      .update(notifications)
      .set({ receivedAt: tx.clock.now() })
      .where(about(actor.id, otherId));
  }
  if (!(await isFirstToday(tx, `${state}:${actor.id}:${otherId}`))) return;
  const { displayName: title } = await getPerson(tx, actor, actor.id);
  await notify(tx, [otherId], {
    ...ALERTS[state],
    title,
    setting: 'friends',
    aboutUserId: actor.id,
  });
}

/** One of them may say where the other is. */
export async function withdrawAlertsBetween(tx: Context, a: string, b: string): Promise<void> {
  await withdrawNotifications(tx, or(about(a, b), about(b, a))!);
}
