import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { defineJob } from '../jobs/job';
import { batchesOf } from '../plumbing/batches';
import { transact } from '../plumbing/transact';
import { queueNotifications, type NotificationContent } from './delivery';

const MOST_WRITTEN_AT_ONCE = 100;
/** Other requests get their turn at the embedded database between two of these. */
const RECIPIENTS_PER_JOB = 500;

const SETTINGS = {
  partyUpdates: users.notifyPartyUpdates,
  venueAlerts: users.notifyVenueAlerts,
  friends: users.notifyFriends,
};

interface Alert extends Omit<NotificationContent, 'messageId' | 'conversationId'> {
  /** The switch that turns it off. By default party updates with a `partyId`, else venue alerts. */
  setting?: keyof typeof SETTINGS;
}

function queueFor(tx: Context, userIds: readonly string[], alert: Alert): Promise<void> {
  const { setting = alert.partyId ? 'partyUpdates' : 'venueAlerts', aboutUserId } = alert;
  const recipients = tx.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.id} = any(${sql.param(userIds)})`,
        eq(SETTINGS[setting], true),
        isNull(users.bannedAt),
        // A job can outlive the account that it tells of.
        aboutUserId ? sql`exists (select from ${users} where id = ${aboutUserId})` : undefined,
      ),
    );
  return queueNotifications(tx, recipients, alert);
}

export const notifyCrowd = defineJob<{ userIds: string[]; alert: Alert }>(
  'notify-crowd',
  (context, { userIds, alert }) => transact(context, (tx) => queueFor(tx, userIds, alert)),
);

/** Notifies those of the users whose settings allow it. Call it in the transaction of the cause. */
export async function notify(tx: Context, userIds: readonly string[], alert: Alert): Promise<void> {
  if (userIds.length === 0) return;
  if (userIds.length <= MOST_WRITTEN_AT_ONCE) return queueFor(tx, userIds, alert);
  await notifyCrowd.enqueueMany(
    tx,
    batchesOf(userIds, RECIPIENTS_PER_JOB).map((some) => ({ userIds: some, alert })),
  );
}
