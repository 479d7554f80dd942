import { MAX_UNREAD_COUNT } from '@nightlife/contract/limits';
import type { Conversation } from '@nightlife/contract/schemas/chat';

/** What one visit to a chat has read. */
export interface Progress {
  /** Everything up to this place counts as read. */
  seenSeq: number;
  /** The messages for the viewer that have been on screen. */
  noticed: number[];
  /** Those that a jump passed over. They count as read, but can still be jumped to. */
  skipped: number[];
}

export const NO_PROGRESS: Progress = { seenSeq: 0, noticed: [], skipped: [] };

export interface Glance {
  /** The places of the messages on screen, oldest first. */
  seqs: number[];
  /** The reader is going through the chat, as opposed to looking something up. */
  isReadingOn: boolean;
}

type Unread = Pick<Conversation, 'unreadSeqs' | 'forMeSeqs'>;

/** Someone who looks something up reads only as far as the first unread message out of sight. */
function readThrough(chat: Unread, seenSeq: number, { seqs, isReadingOn }: Glance): number {
  if (isReadingOn) return seqs.at(-1) ?? 0;
  const unread = chat.unreadSeqs.filter((seq) => seq > seenSeq);
  // Of very many, the oldest are not listed.
  if (unread.length >= MAX_UNREAD_COUNT) return 0;
  const outOfSight = unread.find((seq) => !seqs.includes(seq)) ?? Infinity;
  return seqs.findLast((seq) => seq < outOfSight) ?? 0;
}

/** Gives the same progress if the glance adds nothing. */
export function afterGlance(progress: Progress, chat: Unread, glance: Glance): Progress {
  const seenSeq = Math.max(progress.seenSeq, readThrough(chat, progress.seenSeq, glance));
  const waiting = waitingForMe(progress, chat);
  const inSight = waiting.filter((seq) => glance.seqs.includes(seq));
  if (seenSeq === progress.seenSeq && inSight.length === 0) return progress;
  return {
    seenSeq,
    noticed: [...progress.noticed, ...inSight],
    skipped: waiting.filter((seq) => seq <= seenSeq),
  };
}

/** The mentions of the viewer and replies to them that they have yet to see, oldest first. */
export function waitingForMe({ noticed, skipped }: Progress, chat: Unread): number[] {
  return [...new Set([...skipped, ...chat.forMeSeqs])].filter((seq) => !noticed.includes(seq));
}
