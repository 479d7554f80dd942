import type { Message } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { create } from 'zustand';

/** A direct chat that the server has yet to open. A stranger's opens from one of their posts. */
export interface ChatOpening {
  peer: Person;
  postId?: string;
}

export interface Draft extends Pick<Message, 'quotedPost' | 'replyTo' | 'isAnnouncement'> {
  text: string;
  /** The name under which the device keeps the picked photo. */
  photoId: string | null;
  /** Such a draft is kept under the other person's id. */
  opens: ChatOpening | null;
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  quotedPost: null,
  replyTo: null,
  isAnnouncement: false,
  photoId: null,
  opens: null,
};

/** What is written but not sent, by conversation. */
export const useDrafts = create<Record<string, Partial<Draft>>>(() => ({}));

export function draftOf(conversationId: string): Draft {
  return { ...EMPTY_DRAFT, ...useDrafts.getState()[conversationId] };
}

export function editDraft(conversationId: string, changes: Partial<Draft>): void {
  const { [conversationId]: current, ...others } = useDrafts.getState();
  const draft = { ...current, ...changes };
  const isEmpty = !Object.values(draft).some(Boolean);
  useDrafts.setState(isEmpty ? others : { ...others, [conversationId]: draft }, true);
}

/** Hands what was written to a person before their chat was open over to that chat. */
export function adoptDraft(peerId: string, conversationId: string): void {
  const { text, quotedPost, photoId, opens } = draftOf(peerId);
  if (!opens) return;
  editDraft(peerId, EMPTY_DRAFT);
  if (text || photoId) editDraft(conversationId, { text, quotedPost, photoId });
}

/** The chat that the user is looking at: its screen is on top and the app is in front. */
export const useChatOnScreen = create<{ conversationId: string | null }>(() => ({
  conversationId: null,
}));
