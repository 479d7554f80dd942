import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, memberships, messages } from '../../db/schema/chat';
import { notifications } from '../../db/schema/notifications';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { defineJob } from '../jobs/job';
import { transact } from '../plumbing/transact';
import { queueNotifications } from './delivery';
import { memberWantsMessage } from './pending';

/** In UTF-16 units. Push services take about 4 kB, and a lock screen shows far less. */
const PREVIEW_LENGTH = 300;

function preview(text: string): string {
  let shown = '';
  for (const { segment } of new Intl.Segmenter().segment(text)) {
    if (shown.length + segment.length > PREVIEW_LENGTH) return `${shown}…`;
    shown += segment;
  }
  return shown;
}

export const notifyAboutMessage = defineJob<string>('notify-about-message', (context, messageId) =>
  transact(context, async (tx) => {
    // The lock makes a removal wait, so that it also withdraws what is written here.
    const [found] = await tx.db
      .select({
        body: messages.body,
        conversationId: messages.conversationId,
        partyId: parties.id,
        title: sql<string | null>`coalesce(${parties.title}, ${users.displayName})`,
      })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .leftJoin(parties, eq(parties.id, conversations.partyId))
      .leftJoin(users, eq(users.id, messages.senderId))
      .where(eq(messages.id, messageId))
      .for('share', { of: messages });
    if (!found?.title) return;

    const recipients = tx.db
      .select({ id: users.id })
      .from(messages)
      .innerJoin(memberships, eq(memberships.conversationId, messages.conversationId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(messages.id, messageId),
          sql`(${messages.isNotice} or ${messages.senderId} <> ${users.id})`,
          memberWantsMessage,
          eq(found.partyId ? users.notifyPartyUpdates : users.notifyDirectMessages, true),
          isNull(users.bannedAt),
        ),
      );
    const body = preview(found.body ?? 'Sent a photo');
    await queueNotifications(tx, recipients, { ...found, title: found.title, body, messageId });
  }),
);

/** Removes the copies of the matching messages' text, whether they were sent or not. */
export async function withdrawNotifications(tx: Context, whichMessages: SQL): Promise<void> {
  const ids = tx.db.select({ id: messages.id }).from(messages).where(whichMessages);
  await tx.db.delete(notifications).where(inArray(notifications.messageId, ids));
}
