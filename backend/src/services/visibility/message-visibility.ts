import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { messages } from '../../db/schema/chat';
import { reports } from '../../db/schema/reports';
import { users } from '../../db/schema/users';
import { blockedIds, notBlocked, notReported, type UserRef } from './policy';

/**
 * Holds for a deleted user and for a notice, which have no sender. Reports alone hide a profile
 * but not the messages already sent, so three accounts cannot take down a host's announcements.
 */
export function senderVisibleTo(viewerId: UserRef, senderId: UserRef): SQL {
  return sql`(${notBlocked(viewerId, senderId)}
    and not exists (select from ${users}
      where ${users.id} = ${senderId} and ${users.bannedAt} is not null))`;
}

/** CASE keeps the test from the row estimator, which would otherwise sort a whole long chat. */
export function messageVisibleTo(
  viewerId: UserRef,
  message: Record<'id' | 'senderId' | 'status', Column> = messages,
): SQL<boolean> {
  return sql<boolean>`(case when ${message.status} = 'sent' and ${notReported(viewerId, message.id)}
    and ${senderVisibleTo(viewerId, message.senderId)} then true else false end)`;
}

/** A sender keeps their own hidden message, so that they can be told of it. */
export function messageShownTo(viewerId: UserRef): SQL<boolean> {
  return sql<boolean>`(case when ${messages.status} = 'hidden' and ${messages.senderId} = ${viewerId}
    then true else ${messageVisibleTo(viewerId)} end)`;
}

const selectUnseeing = prepared((db) =>
  db.select({ id: sql<string>`id` }).from(
    sql`(${blockedIds(sql.placeholder('senderId'))} union all
      select ${reports.reporterId} from ${reports} where ${reports.reporterId} is not null
        and ${reports.targetId} = ${sql.placeholder('id')}
    ) as unseeing (id)`,
  ),
);

/** `messageVisibleTo` turned around, for live events: everyone who must not get this message. */
export async function peopleWhoCannotSee(
  context: Context,
  message: { id: string; senderId: string | null },
): Promise<string[]> {
  const rows = await selectUnseeing(context.db).execute(message);
  return rows.map(({ id }) => id);
}
