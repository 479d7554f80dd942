import type { LiveEvents } from '@nightlife/contract/events';
import { REACTIONS, type Reaction } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import { advancePast, changeMessages, type ChatHistory } from './history';

type Tally = LiveEvents['reactions.changed']['messages'][number];

export function ownReaction({ reactions }: Message): Reaction | null {
  return reactions.find(({ mine }) => mine)?.emoji ?? null;
}

function countsOf({ reactions }: Message): Tally['counts'] {
  return Object.fromEntries(reactions.map(({ emoji, count }) => [emoji, count]));
}

function toReactions(counts: Tally['counts'], own: Reaction | null): Message['reactions'] {
  return REACTIONS.map((emoji) => ({
    emoji,
    count: counts[emoji] ?? 0,
    mine: emoji === own,
  })).filter(({ count }) => count > 0);
}

/** The message as it will be once the viewer's unsent reaction arrives. Null takes one back. */
export function withOwnReaction(message: Message, wanted: Reaction | null): Message {
  const stored = ownReaction(message);
  if (stored === wanted) return message;
  const counts = countsOf(message);
  if (stored) counts[stored] = (counts[stored] ?? 1) - 1;
  if (wanted) counts[wanted] = (counts[wanted] ?? 0) + 1;
  return { ...message, reactions: toReactions(counts, wanted) };
}

/** Everyone gets the same counts, which do not say what is the viewer's own. */
export function receiveTallies(history: ChatHistory, tallies: Tally[]): ChatHistory {
  const byId = new Map(tallies.map((tally) => [tally.messageId, tally]));
  const counted = changeMessages(history, (message) => {
    const tally = byId.get(message.id);
    if (!tally || tally.changeSeq <= message.changeSeq) return message;
    const reactions = toReactions(tally.counts, ownReaction(message));
    return { ...message, changeSeq: tally.changeSeq, reactions };
  });
  return advancePast(counted, tallies);
}

/** Newer counts may have overtaken it, and then it only tells which reaction is the viewer's. */
export function receiveOwnReaction(history: ChatHistory, reacted: Message): ChatHistory {
  const marked = changeMessages(history, (held) => {
    if (held.id !== reacted.id) return held;
    if (reacted.changeSeq >= held.changeSeq) return reacted;
    return { ...held, reactions: toReactions(countsOf(held), ownReaction(reacted)) };
  });
  return advancePast(marked, [reacted]);
}
