import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { notifications } from '../../db/schema/notifications';
import { emitToEach } from '../live/events';
import { groupBy } from '../plumbing/group-by';

/** Removes notifications, sent or not, and has open apps take them off the screen and the tray. */
export async function withdrawNotifications(tx: Context, where: SQL | undefined): Promise<void> {
  const withdrawn = await tx.db
    .delete(notifications)
    .where(where)
    .returning({ id: notifications.id, userId: notifications.userId });
  const byUser = [...groupBy(withdrawn, ({ userId }) => userId)];
  emitToEach(
    tx,
    'notification.withdrawn',
    byUser.map(([userId, rows]) => [userId, { ids: rows.map(({ id }) => id) }]),
  );
}
