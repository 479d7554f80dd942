import { isShown } from '@nightlife/contract/rules/chat';
import type { Message, MessagePage } from '@nightlife/contract/schemas/chat';

/** A device's copy of a stretch of a conversation. Plain data, so that it can be stored. */
export interface ChatHistory {
  /** Oldest first. */
  messages: Message[];
  /** The copy reaches back to this place; 0 when it reaches the conversation's start. */
  floorSeq: number;
  /** The copy stops at this place. Absent when it reaches the newest message. */
  ceilingSeq?: number;
  /** Every change up to this number is in the copy. */
  headSeq: number;
  /** The change that removed each message, so that a slower reply cannot bring it back. */
  removedAt: Record<string, number>;
}

/** Which messages a view or a search holds. */
export type MessageTest = (message: Message) => boolean;

export const EMPTY_HISTORY: ChatHistory = { messages: [], floorSeq: 0, headSeq: 0, removedAt: {} };

/** Keeps the latest version of each message, in whatever order versions arrive. */
function mergeMessages(
  history: ChatHistory,
  incoming: readonly Message[],
  belongs: MessageTest = () => true,
): ChatHistory {
  const { floorSeq, ceilingSeq = Infinity } = history;
  const messages = [...history.messages];
  const removedAt = { ...history.removedAt };

  for (const message of incoming) {
    const { id, seq, changeSeq } = message;
    const index = messages.findLastIndex((held) => held.seq < seq) + 1;
    const held = messages[index]?.id === id ? messages[index] : undefined;
    if (changeSeq < Math.max(held?.changeSeq ?? 0, removedAt[id] ?? 0)) continue;

    if (isShown(message)) delete removedAt[id];
    else removedAt[id] = changeSeq;
    const isKept = isShown(message) && seq >= floorSeq && seq <= ceilingSeq && belongs(message);
    messages.splice(index, held ? 1 : 0, ...(isKept ? [message] : []));
  }
  return { ...history, removedAt, messages };
}

/**
 * Moves the head only through unbroken numbers. Events can overtake each other, so a lower one may
 * yet be lost with the connection, and the next catch-up must start below it.
 */
export function advancePast(history: ChatHistory, changes: { changeSeq: number }[]): ChatHistory {
  const heard = new Set(changes.map(({ changeSeq }) => changeSeq));
  let { headSeq } = history;
  while (heard.has(headSeq + 1)) headSeq += 1;
  return headSeq === history.headSeq ? history : { ...history, headSeq };
}

/** For messages that are new, changed or gone, as live events tell of them. */
export function receiveMessages(
  history: ChatHistory,
  messages: readonly Message[],
  belongs: MessageTest,
): ChatHistory {
  const news = messages.filter(({ changeSeq }) => changeSeq > history.headSeq);
  return news.length > 0 ? advancePast(mergeMessages(history, news, belongs), news) : history;
}

/** Gives the same history if `change` returns every message as it is. */
export function changeMessages(
  history: ChatHistory,
  change: (message: Message) => Message,
): ChatHistory {
  const messages = history.messages.map(change);
  const isSame = messages.every((message, index) => message === history.messages[index]);
  return isSame ? history : { ...history, messages };
}

export function addChanges(
  history: ChatHistory,
  page: MessagePage,
  belongs: MessageTest,
): ChatHistory {
  const reached = page.nextCursor ? (page.items.at(-1)?.changeSeq ?? 0) : page.headSeq;
  const headSeq = Math.max(history.headSeq, reached);
  return { ...mergeMessages(history, page.items, belongs), headSeq };
}

/** The head falls back to the page's, since a later change may concern the page's messages. */
function addPage(history: ChatHistory, page: MessagePage): ChatHistory {
  const headSeq = Math.min(history.headSeq, page.headSeq);
  return mergeMessages({ ...history, headSeq }, page.items);
}

export function addOlder(history: ChatHistory, page: MessagePage): ChatHistory {
  return addPage({ ...history, floorSeq: floorOf(page) }, page);
}

export function addNewer(history: ChatHistory, page: MessagePage): ChatHistory {
  return addPage({ ...history, ceilingSeq: ceilingOf(page) }, page);
}

export function startFrom(page: MessagePage): ChatHistory {
  return addOlder({ ...EMPTY_HISTORY, headSeq: page.headSeq, ceilingSeq: ceilingOf(page) }, page);
}

export function keepNewest(history: ChatHistory, count: number): ChatHistory {
  const oldestKept = history.messages.at(-count);
  if (!oldestKept || history.messages.length === count) return history;
  return { ...history, messages: history.messages.slice(-count), floorSeq: oldestKept.seq };
}

/** The oldest loaded message is not drawn while there are more before it, so it does not count. */
export function reaches({ floorSeq, ceilingSeq = Infinity }: ChatHistory, seq: number): boolean {
  return seq > floorSeq && seq <= ceilingSeq;
}

/** Adds what the chat's row knows and the copy has missed, so that it shows offline too. */
export function withKnown(history: ChatHistory, known: (Message | null)[]): ChatHistory {
  const newestSeq = Math.max(history.headSeq, history.messages.at(-1)?.seq ?? 0);
  const missed = known.flatMap((message) => (message && message.seq > newestSeq ? message : []));
  return missed.length > 0 ? mergeMessages(history, missed) : history;
}

function floorOf(page: MessagePage): number {
  return page.nextCursor ? (page.items.at(-1)?.seq ?? 0) : 0;
}

function ceilingOf(page: MessagePage): number | undefined {
  return page.hasNewer ? page.items[0]?.seq : undefined;
}
