import type { ChatLossReason } from '@nightlife/contract/rules/chat';
import { applyNewMessage, applyUpdate } from '@nightlife/contract/rules/chat-state';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useSession } from '../store/slices/session';
import { changeItems, itemsOf, type Pages } from './paging';
import { patchQueries, queryClient } from './query-client';

export const chatKeys = {
  all: ['conversations'],
  list: ['conversations', 'list'],
  details: ['conversations', 'one'],
  detail: (id: string) => ['conversations', 'one', id],
  memberLists: ['conversations', 'members'],
  members: (id: string) => ['conversations', 'members', id],
};

/** A chat that is not, or is no longer, the viewer's to read. */
interface LostChat {
  lost: ChatLossReason;
}
export type ChatOrLost = Conversation | LostChat;

export function heldChat(chat: ChatOrLost | undefined): Conversation | undefined {
  return chat && 'lost' in chat ? undefined : chat;
}

export const viewerId = (): string => useSession.getState().userId ?? '';

export function findListedChat(test: (chat: Conversation) => boolean): Conversation | undefined {
  const list = queryClient.getQueryData<Pages<Conversation>>(chatKeys.list);
  return list && itemsOf(list).find(test);
}

/** Changes a chat in the list and on its own screen, or with null every chat. */
export function patchConversation(
  id: string | null,
  change: (chat: Conversation) => Conversation,
): void {
  const patch = (chat: Conversation): Conversation => (!id || chat.id === id ? change(chat) : chat);
  patchQueries<Pages<Conversation>>({ queryKey: chatKeys.list }, (list) =>
    changeItems(list, (rows) => rows.map(patch)),
  );
  patchQueries<ChatOrLost>({ queryKey: id ? chatKeys.detail(id) : chatKeys.details }, (chat) =>
    'lost' in chat ? chat : patch(chat),
  );
}

/** Keeps a message or a read mark that reached the device while `told` was on its way. */
function newerOf(held: ChatOrLost, told: Conversation): Conversation {
  if ('lost' in held) return told;
  if (held.headSeq > told.headSeq) return held;
  const read = applyUpdate(told, { conversationId: told.id, lastReadSeq: held.lastReadSeq });
  return held.lastMessage ? applyNewMessage(read, held.lastMessage, viewerId()) : read;
}

/** Takes a whole chat from the server, and lists it if it is new. */
export function acceptConversation(chat: Conversation): void {
  patchQueries<Pages<Conversation>>({ queryKey: chatKeys.list }, (list) => {
    const [first, ...later] = list.pages;
    if (first && !itemsOf(list).some(({ id }) => id === chat.id)) {
      return { ...list, pages: [{ ...first, items: [chat, ...first.items] }, ...later] };
    }
    return changeItems(list, (rows) =>
      rows.map((row) => (row.id === chat.id ? newerOf(row, chat) : row)),
    );
  });
  patchQueries<ChatOrLost>({ queryKey: chatKeys.detail(chat.id) }, (held) => newerOf(held, chat));
}

export function removeConversation(id: string, lost: ChatLossReason): void {
  patchQueries<Pages<Conversation>>({ queryKey: chatKeys.list }, (list) =>
    changeItems(list, (rows) => rows.filter((row) => row.id !== id)),
  );
  patchQueries<ChatOrLost>({ queryKey: chatKeys.detail(id) }, () => ({ lost }));
}
