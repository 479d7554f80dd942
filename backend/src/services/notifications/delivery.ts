import { tameText } from '@nightlife/contract/rules/text';
import { and, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import { loadPushSender } from '../../adapters/push/load-sender';
import type { Push, PushSender } from '../../adapters/push/push-sender';
import { createSocketSender } from '../../adapters/push/socket-sender';
import { perServer, type Context } from '../../context';
import { prepared } from '../../db/prepared';
import { devices, notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import { batchesOf } from '../plumbing/batches';
import { defineJob } from '../jobs/job';
import { emitToUsers } from '../live/events';
import { forgetDevices } from './devices';
import { markReceived, notificationColumns, stillWanted } from './pending';

const PUSHES_PER_JOB = 100;

interface Senders {
  /** Reaches open apps. */
  socket: PushSender;
  /** The operator's, which reaches closed ones too. */
  remote: PushSender | null;
}

export const pushSendersOf = perServer(async (context): Promise<Senders> => {
  const { PUSH_MODULE } = context.config;
  return {
    socket: createSocketSender((userId, notification) =>
      emitToUsers(context, [userId], 'notification', notification),
    ),
    remote: PUSH_MODULE ? await loadPushSender(PUSH_MODULE, context.log) : null,
  };
});

async function send(context: Context, push: Push, isReceived: boolean): Promise<void> {
  const { socket, remote } = await pushSendersOf(context);
  if (!isReceived) await socket.send(push);
  if (!remote || push.devices.length === 0) return;
  const { accepted, unregistered } = await remote.send(push);
  await forgetDevices(context, push.userId, unregistered);
  if (accepted.length > 0) await markReceived(context, push.userId, push.notification.id);
}

const devicesOfUser = sql<Push['devices']>`(
  select coalesce(json_agg(json_build_object(
    'token', ${devices.token}, 'platform', ${devices.platform})), '[]')
  from ${devices} where ${devices.userId} = ${notifications.userId})`;

const selectUnsent = prepared((db) =>
  db
    .select({
      notification: notificationColumns,
      userId: notifications.userId,
      devices: devicesOfUser,
      receivedAt: notifications.receivedAt,
    })
    .from(notifications)
    .innerJoin(users, and(eq(users.id, notifications.userId), isNull(users.bannedAt)))
    .where(
      and(
        sql`${notifications.id} = any(array(select unnest(${sql.placeholder('ids')}::uuid[])))`,
        isNull(notifications.sentTo),
        stillWanted(),
      ),
    ),
);

export const sendNotifications = defineJob<string[]>('send-notifications', async (context, ids) => {
  const unsent = await selectUnsent(context.db).execute({ ids });
  const sent: { id: string; tokens: string[] }[] = [];
  const outcomes = await Promise.allSettled(
    unsent.map(async ({ receivedAt, ...push }) => {
      await send(context, push, receivedAt !== null);
      sent.push({ id: push.notification.id, tokens: push.devices.map(({ token }) => token) });
    }),
  );
  await context.db.execute(sql`
    update ${notifications} set sent_to = sent.tokens
    from json_to_recordset(${JSON.stringify(sent)}) as sent (id uuid, tokens text[])
    where ${notifications.id} = sent.id`);
  // The job runs again for the rest, until they are sent or a day old.
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
});

export interface NotificationContent {
  title: string;
  body: string;
  /** The app's address that a tap opens. */
  path?: string;
  /** The person whom it tells of, whom the recipient must still see when it is delivered. */
  aboutUserId?: string;
  messageId?: string;
  conversationId?: string;
  partyId?: string | null;
  venueId?: string;
}

/**
 * Writes one row per recipient, and the jobs that send them. `recipients` selects user ids. An
 * account that is being deleted is skipped, since its deletion may be waiting for this transaction.
 */
export async function queueNotifications(
  tx: Context,
  recipients: SQLWrapper,
  content: NotificationContent,
): Promise<void> {
  const { title, body, path, aboutUserId, messageId, conversationId, partyId, venueId } = content;
  const { rows } = await tx.db.execute<{ id: string }>(sql`
    insert into ${notifications}
      (id, user_id, title, body, path, about_user_id,
        message_id, conversation_id, party_id, venue_id, created_at)
    select gen_random_uuid(), recipient.id, ${tameText(title)}, ${tameText(body)},
      ${path ?? null}, ${aboutUserId ?? null}, ${messageId ?? null},
      ${conversationId ?? null}, ${partyId ?? null}, ${venueId ?? null}, ${tx.clock.now()}
    from ${users} as recipient where recipient.id = any(array${recipients})
    for key share skip locked
    on conflict do nothing returning id`);
  const ids = rows.map(({ id }) => id);
  await sendNotifications.enqueueMany(tx, batchesOf(ids, PUSHES_PER_JOB));
}
