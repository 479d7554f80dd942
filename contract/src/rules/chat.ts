import type { HostRole, MessageStatus } from '../enums';

export const REACTIONS = ['🔥', '❤️', '😂', '👍', '🙌', '😮'] as const;
export type Reaction = (typeof REACTIONS)[number];

export const CARD_KINDS = ['post', 'venue', 'party'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

/** `hosts` includes the party's notices, and `me` is mentions of the reader and replies to them. */
export const MESSAGE_VIEWS = ['announcements', 'hosts', 'friends', 'me'] as const;
export type MessageView = (typeof MESSAGE_VIEWS)[number];

/** How long a host can make guests wait between two messages. */
export const SLOW_MODE_SECONDS = [0, 10, 30, 60, 300] as const;

export const READ_ONLY_REASONS = [
  'ended',
  'cancelled',
  'silenced',
  'announcements_only',
  'awaiting_reply',
  'peer_gone',
] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

/** Also the `code` of the 404 that a former member gets. A block and a ban look alike. */
export type ChatLossReason = 'not_going' | 'direct_chat_ended';

const MAX_MENTIONS_PER_MESSAGE = 10;

/** Not inside an email address or a link. */
const MENTION = /(^|[^\w.@/])@([\w.]{3,})/g;

export interface MentionSpan {
  /** Where the `@` is. */
  start: number;
  end: number;
  /** In lower case. Dots at its end may be the sentence's. */
  username: string;
}

export function findMentions(text: string): MentionSpan[] {
  return [...text.matchAll(MENTION)]
    .slice(0, MAX_MENTIONS_PER_MESSAGE)
    .map(({ 0: whole, 1: lead = '', 2: name = '', index }) => ({
      start: index + lead.length,
      end: index + whole.length,
      username: name.toLowerCase(),
    }));
}

/** A hidden message keeps its content for its sender alone. For the others it is gone. */
export function isShown({
  status,
  sender,
}: {
  status: MessageStatus;
  sender: object | null;
}): boolean {
  return status === 'sent' || sender !== null;
}

interface WriteFacts {
  party: { isCancelled: boolean; closesAt: string } | null;
  peer: { id: string } | null;
  myRole: HostRole | null;
  silenced: boolean;
  announcementsOnly: boolean;
  textsLeft: number | null;
}

/** The app asks this too, since time passes and events change the facts without a fetch. */
export function readOnlyReason(chat: WriteFacts, nowMs: number): ReadOnlyReason | null {
  if (!chat.party) {
    if (!chat.peer) return 'peer_gone';
    return chat.textsLeft === 0 ? 'awaiting_reply' : null;
  }
  if (chat.party.isCancelled) return 'cancelled';
  if (Date.parse(chat.party.closesAt) <= nowMs) return 'ended';
  if (chat.myRole) return null;
  if (chat.silenced) return 'silenced';
  return chat.announcementsOnly ? 'announcements_only' : null;
}
