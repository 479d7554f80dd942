import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { and, desc, eq, gt, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { memberships, messages } from '../../db/schema/chat';
import { notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import { defineTask } from '../jobs/job';
import { defineSharedRead } from '../plumbing/shared-read';
import { messageVisibleTo } from '../visibility/message-visibility';
import { personVisibleTo } from '../visibility/policy';

const KEPT_MS = DAY_MS;
const SHOWN_ON_CONNECT = 20;

export const notificationColumns = {
  id: notifications.id,
  title: notifications.title,
  body: notifications.body,
  path: notifications.path,
  conversationId: notifications.conversationId,
  messageId: notifications.messageId,
  partyId: notifications.partyId,
  venueId: notifications.venueId,
};

/** For a query that joins `memberships` and `messages`. Mute silences no move or cancellation. */
export const memberWantsMessage = sql`(${memberships.active}
  and (${messages.isNotice} or not ${memberships.muted})
  and ${messageVisibleTo(memberships.userId)})`;

const subject = alias(users, 'subject');

/** Asked again at each delivery, since its user may have left, muted or blocked in between. */
export function stillWanted(ofMessage: SQL = sql`true`): SQL {
  return sql`((${notifications.messageId} is null or exists (select from ${messages}
      join ${memberships} on ${memberships.conversationId} = ${messages.conversationId}
      where ${messages.id} = ${notifications.messageId}
        and ${memberships.userId} = ${notifications.userId}
        and ${memberWantsMessage} and ${ofMessage}))
    and (${notifications.aboutUserId} is null or exists (select from ${users} as ${subject}
      where ${subject.id} = ${notifications.aboutUserId}
        and ${personVisibleTo(notifications.userId, subject)})))`;
}

const selectMissed = prepared((db) => {
  const latest = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        sql`${notifications.userId} = person.id`,
        gt(notifications.createdAt, sql.placeholder('since')),
        isNull(notifications.receivedAt),
        stillWanted(gt(messages.seq, memberships.lastReadSeq)),
      ),
    )
    .orderBy(desc(notifications.createdAt))
    .limit(SHOWN_ON_CONNECT);
  const ids = sql`array(select latest.id
    from unnest(${sql.placeholder('userIds')}::uuid[]) as person(id), lateral ${latest} as latest)`;
  return db
    .select({ userId: notifications.userId, notification: notificationColumns })
    .from(notifications)
    .where(sql`${notifications.id} = any(${ids})`)
    .orderBy(notifications.createdAt);
});

const missedBy = defineSharedRead((context, userIds) =>
  selectMissed(context.db).execute({ userIds, since: fromNow(context.clock, -KEPT_MS) }),
);

/** The latest that no device has acknowledged, oldest first. */
export async function missedNotifications(
  context: Context,
  userId: string,
): Promise<AppNotification[]> {
  return (await missedBy(context, userId)).map((row) => row.notification);
}

export async function markReceived(context: Context, userId: string, id: string): Promise<void> {
  await context.db
    .update(notifications)
    .set({ receivedAt: context.clock.now() })
    .where(and(eq(notifications.id, id), eq(notifications.userId, userId)));
}

/** One entry per device that a notification went to, oldest first. */
export async function listSentPushes(
  context: Context,
  userId: string,
): Promise<(AppNotification & { token: string })[]> {
  const sent = await context.db
    .select({ ...notificationColumns, sentTo: notifications.sentTo })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isNotNull(notifications.sentTo)))
    .orderBy(notifications.createdAt);
  return sent.flatMap(({ sentTo, ...push }) => sentTo?.map((token) => ({ ...push, token })) ?? []);
}

export const removeOldNotifications = defineTask('old-notifications', HOUR_MS, (context) =>
  context.db
    .delete(notifications)
    .where(lte(notifications.createdAt, fromNow(context.clock, -KEPT_MS))),
);
