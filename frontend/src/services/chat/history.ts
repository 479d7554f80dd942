import type { LiveEvents } from '@nightlife/contract/events';
import type { Message, MessagePage } from '@nightlife/contract/schemas/chat';

/** A device's copy of the newest part of a conversation. Plain data, so that it can be stored. */
export interface ChatHistory {
  /** Oldest first. */
  messages: Message[];
  /** The copy reaches back to this place; 0 when it reaches the conversation's start. */
  floorSeq: number;
  /** Every change up to this number is in the copy. */
  headSeq: number;
  /** The change that removed each message, so that a slower reply cannot bring it back. */
  removedAt: Record<string, number>;
}

export type StatusChange = LiveEvents['message.status'];

export const EMPTY_HISTORY: ChatHistory = { messages: [], floorSeq: 0, headSeq: 0, removedAt: {} };

/** Keeps the latest version of each message, in whatever order versions arrive. */
function mergeMessages(history: ChatHistory, incoming: readonly Message[]): ChatHistory {
  const byId = new Map(history.messages.map((message) => [message.id, message]));
  const removedAt = { ...history.removedAt };

  for (const message of incoming) {
    const { id, seq, changeSeq, status } = message;
    if (changeSeq < Math.max(byId.get(id)?.changeSeq ?? 0, removedAt[id] ?? 0)) continue;

    if (status === 'sent') {
      delete removedAt[id];
      if (seq >= history.floorSeq) byId.set(id, message);
    } else {
      removedAt[id] = changeSeq;
      byId.delete(id);
    }
  }
  return { ...history, removedAt, messages: [...byId.values()].sort((a, b) => a.seq - b.seq) };
}

export function receiveMessage(history: ChatHistory, message: Message): ChatHistory {
  if (message.changeSeq <= history.headSeq) return history;
  return advancePast(mergeMessages(history, [message]), message.changeSeq);
}

/** A restored message is left to the next catch-up, since the event does not carry its text. */
export function receiveStatus(history: ChatHistory, change: StatusChange): ChatHistory {
  const { messageId, status, changeSeq } = change;
  const known = history.messages.find(({ id }) => id === messageId);
  const latest = Math.max(
    history.headSeq,
    known?.changeSeq ?? 0,
    history.removedAt[messageId] ?? 0,
  );
  if (status === 'sent' || changeSeq <= latest) return history;

  const removedAt = { ...history.removedAt, [messageId]: changeSeq };
  const messages = history.messages.filter((row) => row !== known);
  return advancePast({ ...history, messages, removedAt }, changeSeq);
}

function advancePast(history: ChatHistory, changeSeq: number): ChatHistory {
  return changeSeq === history.headSeq + 1 ? { ...history, headSeq: changeSeq } : history;
}

export function addChanges(history: ChatHistory, page: MessagePage): ChatHistory {
  const reached = page.nextCursor ? (page.items.at(-1)?.changeSeq ?? 0) : page.headSeq;
  return { ...mergeMessages(history, page.items), headSeq: Math.max(history.headSeq, reached) };
}

export function addOlder(history: ChatHistory, page: MessagePage): ChatHistory {
  return mergeMessages({ ...history, floorSeq: floorOf(page) }, page.items);
}

/** Starts again from the newest messages, keeping only what arrived after they were read. */
export function restartFrom(history: ChatHistory, newest: MessagePage): ChatHistory {
  const { headSeq } = newest;
  const floorSeq = floorOf(newest);
  const later: ChatHistory = {
    floorSeq,
    headSeq,
    messages: history.messages.filter(
      ({ seq, changeSeq }) => changeSeq > headSeq && seq >= floorSeq,
    ),
    removedAt: Object.fromEntries(
      Object.entries(history.removedAt).filter(([, changeSeq]) => changeSeq > headSeq),
    ),
  };
  return mergeMessages(later, newest.items);
}

export function keepNewest(history: ChatHistory, count: number): ChatHistory {
  const oldestKept = history.messages.at(-count);
  if (!oldestKept || history.messages.length === count) return history;
  return { ...history, messages: history.messages.slice(-count), floorSeq: oldestKept.seq };
}

function floorOf(page: MessagePage): number {
  return page.nextCursor ? (page.items.at(-1)?.seq ?? 0) : 0;
}

/** The latest announcement that still stands; `known` is the server's, which may be far back. */
export function pinnedMessage(history: ChatHistory, known: Message | null): Message | null {
  const loaded = history.messages.findLast((message) => message.isAnnouncement);
  if (loaded) return loaded;
  return known && !(known.id in history.removedAt) ? known : null;
}
