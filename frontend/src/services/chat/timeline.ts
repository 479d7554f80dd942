import { MINUTE_MS } from '@nightlife/contract/limits';
import type { CardKind } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import { isSameDay } from 'date-fns/isSameDay';
import type { ChatOpening } from '../../store/slices/chat';
import type { OutboxItem } from '../../store/slices/outbox';
import type { ChatHistory } from './history';

const GROUP_GAP_MS = 5 * MINUTE_MS;

/** All that is known of a message before the server has it. */
export interface MessageDraft extends Pick<
  Message,
  'conversationId' | 'senderRole' | 'isAnnouncement' | 'body' | 'replyTo' | 'quotedPost'
> {
  card?: { kind: CardKind; id: string; title: string };
  /** Until the chat is open, the other person's id stands in as `conversationId`. */
  opens?: ChatOpening;
}
export type QueuedMessage = OutboxItem<MessageDraft>;

export interface BubbleLayout {
  mine: boolean;
  /** The first of a run from one sender carries the name and avatar. */
  startsGroup: boolean;
  /** The message that this one answers has since been removed. */
  replyRemoved: boolean;
}

type BubbleRow = BubbleLayout & { key: string };

export type TimelineRow =
  | (BubbleRow & { kind: 'sent'; message: Message })
  | (BubbleRow & { kind: 'queued'; item: QueuedMessage })
  | { kind: 'notice'; key: string; message: Message }
  | { kind: 'day'; key: string; time: number }
  | { kind: 'unread'; key: string };

export function seqOf(row: TimelineRow): number | undefined {
  return 'message' in row ? row.message.seq : undefined;
}

/** The places of the messages that were unread when the chat was opened. */
export interface UnreadRange {
  after: number;
  upTo: number;
}

interface TimelineInput {
  history: ChatHistory;
  queued: readonly QueuedMessage[];
  viewerId: string | null;
  unread: UnreadRange | null;
}

/** What decides a message's dividers and grouping. */
interface Turn {
  senderId: string | null | undefined;
  time: number;
  isAnnouncement: boolean;
}

function turnOf({ sender, createdAt, isAnnouncement }: Message): Turn {
  return { senderId: sender?.id, time: Date.parse(createdAt), isAnnouncement };
}

function continues(above: Turn | undefined, turn: Turn): boolean {
  return (
    !!above?.senderId &&
    above.senderId === turn.senderId &&
    !above.isAnnouncement &&
    !turn.isAnnouncement &&
    turn.time - above.time < GROUP_GAP_MS
  );
}

/** Lays a chat out from oldest to newest. Loading older messages never changes an existing row. */
export function buildTimeline({ history, queued, viewerId, unread }: TimelineInput): TimelineRow[] {
  const { messages, floorSeq, removedAt } = history;
  const rows: TimelineRow[] = [];
  // A row's divider and name depend on the message above, so the oldest one only gives context.
  const context = floorSeq > 0 && messages.length > 1 ? messages[0] : undefined;
  let above = context && turnOf(context);

  function place(
    key: string,
    turn: Turn,
    { replyTo }: Pick<Message, 'replyTo'>,
    isUnread = false,
  ): BubbleRow {
    const isNewDay = !above || !isSameDay(above.time, turn.time);
    if (isNewDay) rows.push({ kind: 'day', key: `day:${key}`, time: turn.time });
    if (isUnread) rows.push({ kind: 'unread', key: 'unread' });
    const startsGroup = isNewDay || isUnread || !continues(above, turn);
    above = turn;
    const replyRemoved = replyTo !== null && replyTo.id in removedAt;
    return { key, startsGroup, replyRemoved, mine: turn.senderId === viewerId };
  }

  const keyOf = ({ id, clientId, sender }: Message): string =>
    clientId && sender?.id === viewerId ? clientId : id;
  const firstUnread =
    unread &&
    messages.find(
      ({ seq, sender }) => seq > unread.after && seq <= unread.upTo && sender?.id !== viewerId,
    );

  for (const message of messages) {
    if (message === context) continue;
    const row = place(keyOf(message), turnOf(message), message, message === firstUnread);
    rows.push(
      message.isNotice
        ? { kind: 'notice', key: row.key, message }
        : { ...row, kind: 'sent', message },
    );
  }

  const storedKeys = new Set(messages.map(keyOf));
  for (const item of queued) {
    if (storedKeys.has(item.id)) continue;
    // It will be stored after everything above, however long it has waited.
    const time = Math.max(item.queuedAt, above?.time ?? 0);
    const turn = { senderId: viewerId, time, isAnnouncement: item.payload.isAnnouncement };
    rows.push({ ...place(item.id, turn, item.payload), kind: 'queued', item });
  }
  return rows;
}
