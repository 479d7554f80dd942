import { isolate } from '@nightlife/contract/rules/text';
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { addressees, conversations, memberships, messages } from '../../db/schema/chat';
import { notifications } from '../../db/schema/notifications';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { defineJob } from '../jobs/job';
import { transact } from '../plumbing/transact';
import { awaitsAcceptance } from '../visibility/message-requests';
import { queueNotifications } from './delivery';
import { memberWantsMessage } from './pending';
import { withdrawNotifications } from './withdraw';

/** In UTF-16 units. Push services take about 4 kB, and a lock screen shows far less. */
const PREVIEW_LENGTH = 300;

type MessageRow = typeof messages.$inferSelect;

interface Occasion {
  message: MessageRow;
  party: { id: string; title: string } | null;
  senderName: string | null;
  isRequest: boolean;
}

function preview({ body, cardKind }: MessageRow): string {
  if (!body) return cardKind ? `Shared a ${cardKind}` : 'Sent a photo';
  let shown = '';
  for (const { segment } of new Intl.Segmenter().segment(body)) {
    if (shown.length + segment.length > PREVIEW_LENGTH) return `${shown}…`;
    shown += segment;
  }
  return shown;
}

/** Other party messages alert only those whom they mention or reply to. */
export function alertsEveryMember(
  message: Partial<Pick<MessageRow, 'isAnnouncement' | 'isNotice'>>,
  isPartyChat: boolean,
): boolean {
  return Boolean(!isPartyChat || message.isAnnouncement || message.isNotice);
}

function wordingOf(occasion: Occasion): { title: string; body: string } {
  const { message, party, isRequest } = occasion;
  const name = occasion.senderName ?? '';
  if (isRequest)
    return { title: 'Message request', body: `${isolate(name)} wants to message you.` };
  if (alertsEveryMember(message, party !== null)) {
    return { title: party?.title ?? name, body: preview(message) };
  }
  return { title: party!.title, body: `${isolate(name)}: ${isolate(preview(message))}` };
}

/** The lock makes a removal wait, so that it also withdraws what is written here. */
const lockOccasion = prepared((db) => {
  const { firstUserId, secondUserId } = conversations;
  const recipientId = sql`coalesce(nullif(${firstUserId}, ${messages.senderId}), ${secondUserId})`;
  return db
    .select({
      message: messages,
      party: { id: parties.id, title: parties.title },
      senderName: users.displayName,
      isRequest: awaitsAcceptance(messages.senderId, recipientId),
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .leftJoin(parties, eq(parties.id, conversations.partyId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .for('share', { of: messages });
});

async function followsAnother(tx: Context, message: MessageRow): Promise<boolean> {
  const isEarlier = and(
    sql`${messages.senderId} = ${message.senderId}`,
    eq(messages.conversationId, message.conversationId),
    lt(messages.seq, message.seq),
  );
  return (await tx.db.$count(messages, isEarlier)) > 0;
}

export const notifyAboutMessage = defineJob<string>('notify-about-message', (context, messageId) =>
  transact(context, async (tx) => {
    const [occasion] = await lockOccasion(tx.db).execute({ messageId });
    if (!occasion) return;
    const { message, party } = occasion;
    if (occasion.isRequest && (await followsAnother(tx, message))) return;

    const alerted = tx.db
      .select({ id: addressees.userId })
      .from(addressees)
      .where(and(eq(addressees.messageId, messageId), eq(addressees.isAlerted, true)));
    const isForAll = alertsEveryMember(message, party !== null);
    const recipients = tx.db
      .select({ id: users.id })
      .from(messages)
      .innerJoin(memberships, eq(memberships.conversationId, messages.conversationId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(messages.id, messageId),
          sql`(${messages.isNotice} or ${messages.senderId} <> ${users.id})`,
          isForAll ? undefined : inArray(users.id, alerted),
          memberWantsMessage,
          eq(party && isForAll ? users.notifyPartyUpdates : users.notifyDirectMessages, true),
          isNull(users.bannedAt),
        ),
      );
    await queueNotifications(tx, recipients, {
      ...wordingOf(occasion),
      messageId,
      conversationId: message.conversationId,
      partyId: party?.id,
    });
  }),
);

export function withdrawMessageNotifications(tx: Context, whichMessages: SQL): Promise<void> {
  const ids = tx.db.select({ id: messages.id }).from(messages).where(whichMessages);
  return withdrawNotifications(tx, inArray(notifications.messageId, ids));
}
