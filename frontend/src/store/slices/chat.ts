import type { Message } from '@nightlife/contract/schemas/chat';
import { create } from 'zustand';

export interface Draft {
  text: string;
  quotedPost: Message['quotedPost'];
}

export const EMPTY_DRAFT: Draft = { text: '', quotedPost: null };

/** What is written but not sent, by conversation. */
export const useDrafts = create<Record<string, Draft>>(() => ({}));

export function editDraft(conversationId: string, changes: Partial<Draft>): void {
  const { [conversationId]: current = EMPTY_DRAFT, ...others } = useDrafts.getState();
  const draft = { ...current, ...changes };
  const isEmpty = !draft.text && !draft.quotedPost;
  useDrafts.setState(isEmpty ? others : { ...others, [conversationId]: draft }, true);
}

/** The chat that the user is looking at: its screen is on top and the app is in front. */
export const useChatOnScreen = create<{ conversationId: string | null }>(() => ({
  conversationId: null,
}));
