import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import { expect } from 'vitest';
import { pageOf } from '../../../backend/test/support/chatting';
import { chatsOf, detailOf, partyWithGuests, say } from '../../../backend/test/support/partying';
import { Person } from '../../../backend/test/support/person';
import { befriend } from '../../../backend/test/support/posting';
import type { TestServer } from '../../../backend/test/support/server';
import { useFriends } from '../../src/components/chat/use-friends';
import { heldChat } from '../../src/queries/chat-cache';
import { useChatHistory, useLoadMore, type Selection } from '../../src/queries/chat-history';
import { useChatMembers } from '../../src/queries/chat-members';
import { useConversation, useConversations } from '../../src/queries/conversations';
import { openApp } from './app';

function useSelected(id: string, selection: Selection) {
  return { selection, history: useChatHistory(id, selection).data };
}

/** A party's chat on my phone, with every view, a search, an old stretch and its members open. */
export async function openChatNight(server: TestServer, messageCount: number) {
  const { party, host, guests } = await partyWithGuests(server);
  const [me, stranger, friend] = guests;
  const id = party.conversationId;
  await befriend(me, friend);
  const said: Message[] = [];
  for (let line = 0; line < messageCount; line++) {
    said.push(await say(line % 2 ? friend : stranger, party, `${line}`));
  }

  const app = await openApp(await Person.signIn(server, me.email), function useScreens() {
    useFriends();
    return {
      copies: [
        useSelected(id, {}),
        useSelected(id, { around: 1 }),
        useSelected(id, { only: 'announcements' }),
        useSelected(id, { only: 'hosts' }),
        useSelected(id, { only: 'friends' }),
        useSelected(id, { only: 'me' }),
        useSelected(id, { q: 'hello' }),
      ],
      chat: useConversation(id).data,
      list: useConversations().data,
      requests: useConversations(true).data,
      members: useChatMembers(id).data,
      loadOlder: useLoadMore('loadOlder', id).mutate,
      loadNewer: useLoadMore('loadNewer', id, { around: 1 }).mutate,
    };
  });
  return { app, party, host, me, stranger, friend, said };
}

export type ChatNight = Awaited<ReturnType<typeof openChatNight>>;

/** Leaves out what no screen takes from the row. */
function asShown({ headSeq, readOnly, canSendPhotos, ...chat }: Conversation) {
  const line = (message: Message | null) => message && { ...message, changeSeq: 0, reactions: [] };
  return { ...chat, lastMessage: line(chat.lastMessage), pinned: line(chat.pinned) };
}

async function everyPage({ me, party }: ChatNight, { only, q }: Selection) {
  const found: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await pageOf(me, party, { only, q, cursor });
    found.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found.reverse();
}

export async function expectChatToBeFresh(night: ChatNight) {
  const { app, me, party } = night;
  for (const { selection, history } of app.screens.copies) {
    const { floorSeq = 0, ceilingSeq = Infinity } = history ?? {};
    const fresh = await everyPage(night, selection);
    expect(history?.messages, JSON.stringify(selection)).toEqual(
      fresh.filter(({ seq }) => seq >= floorSeq && seq <= ceilingSeq),
    );
  }

  const { chat, list = [], requests = [] } = app.screens;
  const chats = (await chatsOf(me)).map(asShown);
  expect(asShown(heldChat(chat)!)).toEqual(asShown(await detailOf(me, party)));
  expect(list.map(asShown)).toEqual(chats.filter(({ isRequest }) => !isRequest));
  expect(requests.map(asShown)).toEqual(chats.filter(({ isRequest }) => isRequest));
}

export async function rename(person: Person, displayName: string) {
  const { birthDate, gender } = await person.call('GET /me');
  await person.call('PUT /me', { body: { displayName, birthDate: birthDate!, gender: gender! } });
}
