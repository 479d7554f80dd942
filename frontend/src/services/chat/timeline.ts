import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Message } from '@nightlife/contract/schemas/chat';
import { isSameDay } from 'date-fns/isSameDay';
import type { ChatHistory } from './history';

const GROUP_GAP_MS = 5 * MINUTE_MS;

/** What a message shows. One that is still in the outbox has this much too. */
export type MessageContent = Pick<
  Message,
  'sender' | 'senderRole' | 'isAnnouncement' | 'body' | 'replyTo' | 'quotedPost' | 'createdAt'
>;

export interface UnsentMessage extends MessageContent {
  clientId: string;
  photoUri: string | null;
  /** The server's reason, once it has refused the message. */
  failure: string | null;
}

interface BubbleRow {
  key: string;
  mine: boolean;
  /** The first of a run from one sender carries the name and avatar. */
  startsGroup: boolean;
  /** The message that this one answers has since been removed. */
  replyRemoved: boolean;
}

export type SentRow = BubbleRow & { kind: 'sent'; message: Message };
export type UnsentRow = BubbleRow & { kind: 'unsent'; message: UnsentMessage };
export type TimelineRow =
  | SentRow
  | UnsentRow
  | { kind: 'notice'; key: string; message: Message }
  | { kind: 'day'; key: string; day: string }
  | { kind: 'unread'; key: string };

interface TimelineInput {
  history: ChatHistory;
  unsent: readonly UnsentMessage[];
  viewerId: string;
  /** The places of the messages that were unread when the chat was opened. */
  unread: { after: number; upTo: number } | null;
}

/** Lays a chat out from oldest to newest. Loading older messages never changes an existing row. */
export function buildTimeline({ history, unsent, viewerId, unread }: TimelineInput): TimelineRow[] {
  const rows: TimelineRow[] = [];
  // A row's divider and name depend on the message above, so the oldest loaded one only gives context.
  const hasOlder = history.floorSeq > 0 && history.messages.length > 1;
  const shown = hasOlder ? history.messages.slice(1) : history.messages;
  let above: MessageContent | undefined = hasOlder ? history.messages[0] : undefined;

  const firstUnread = history.messages.find(
    ({ seq, sender }) =>
      unread && seq > unread.after && seq <= unread.upTo && sender?.id !== viewerId,
  );

  function place(message: MessageContent, key: string): BubbleRow {
    const newDay = !above || !isSameDay(above.createdAt, message.createdAt);
    if (newDay) rows.push({ kind: 'day', key: `day:${key}`, day: message.createdAt });
    if (message === firstUnread) rows.push({ kind: 'unread', key: 'unread' });
    const startsGroup = newDay || message === firstUnread || !continues(above, message);
    above = message;
    return {
      key,
      startsGroup,
      mine: message.sender?.id === viewerId,
      replyRemoved: message.replyTo !== null && message.replyTo.id in history.removedAt,
    };
  }

  const keyOf = ({ id, clientId, sender }: Message): string =>
    clientId && sender?.id === viewerId ? clientId : id;

  for (const message of shown) {
    const row = place(message, keyOf(message));
    rows.push(
      message.isNotice
        ? { kind: 'notice', key: row.key, message }
        : { ...row, kind: 'sent', message },
    );
  }

  const storedKeys = new Set(history.messages.map(keyOf));
  for (const message of unsent) {
    if (storedKeys.has(message.clientId)) continue;
    rows.push({ ...place(message, message.clientId), kind: 'unsent', message });
  }
  return rows;
}

function continues(above: MessageContent | undefined, message: MessageContent): boolean {
  return (
    above?.sender != null &&
    above.sender.id === message.sender?.id &&
    !above.isAnnouncement &&
    !message.isAnnouncement &&
    Date.parse(message.createdAt) - Date.parse(above.createdAt) < GROUP_GAP_MS
  );
}
