import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { queueNotifications } from './delivery';

type Subject = { partyId: string } | { venueId: string };

/** Notifies those of the users whose settings allow it. Call it in the transaction of the cause. */
export async function notify(
  tx: Context,
  userIds: readonly string[],
  content: { title: string; body: string } & Subject,
): Promise<void> {
  if (userIds.length === 0) return;
  const setting = 'partyId' in content ? users.notifyPartyUpdates : users.notifyVenueAlerts;
  const recipients = tx.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(sql`${users.id} = any(${sql.param(userIds)})`, eq(setting, true), isNull(users.bannedAt)),
    );
  await queueNotifications(tx, recipients, content);
}
