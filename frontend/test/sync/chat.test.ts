import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  detailOf,
  historyOf,
  partyWithGuests,
  say,
  trySay,
} from '../../../backend/test/support/partying';
import { Person } from '../../../backend/test/support/person';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { useChatHistory, useLoadOlder } from '../../src/queries/chat-history';
import { markRead, useConversation, useConversations } from '../../src/queries/conversations';
import { queueMessage } from '../../src/queries/message-outbox';
import { pinnedMessage } from '../../src/services/chat/history';
import { comeToRest, eventually, openApp } from './app';
import { anyFault, inflict, runSettings } from './faults';
import { pick } from './feed-night';
import { network } from './network';

const server = serverForFile();
network.server = server;

/** Enough for a second page. */
const OPENING_MESSAGES = 55;

async function startChat() {
  const { party, host, guests } = await partyWithGuests(server);
  const [me, ...others] = guests;
  const id = party.conversationId;
  for (let line = 0; line < OPENING_MESSAGES; line++)
    await say(pick(others, line)!, party, `${line}`);

  const app = await openApp(await Person.signIn(server, me.email), function useScreens() {
    return {
      history: useChatHistory(id).data,
      chat: useConversation(id).data,
      list: useConversations().data,
      loadOlder: useLoadOlder(id).mutate,
    };
  });
  return { app, party, host, me, others, written: [] as string[] };
}

type Chat = Awaited<ReturnType<typeof startChat>>;

const recent = ({ app }: Chat, which: number) => app.screens.history?.messages.at(-1 - which);

const ACTIONS: Record<string, (chat: Chat, which: number) => unknown> = {
  'others write at once': ({ party, host, others }) =>
    Promise.all([host, ...others].map((person) => say(person, party, 'Hello'))),
  'someone replies': (chat, which) =>
    trySay(pick(chat.others, which)!, chat.party, 'Same', { replyToId: recent(chat, which)?.id }),
  'the host announces': ({ party, host }) => say(host, party, 'News', { isAnnouncement: true }),
  'the host removes a message'(chat, which) {
    const message = recent(chat, which);
    if (message && message.sender?.id !== chat.me.id)
      return chat.host.delete(`/messages/${message.id}`);
  },
  'a block starts or ends': ({ me, others }, which) =>
    others[0]!.request(which % 2 ? 'PUT' : 'DELETE', `/blocks/${me.id}`),
  'I write'({ party: { conversationId }, written }) {
    const body = `Mine ${written.length}`;
    written.push(body);
    const plain = { senderRole: null, isAnnouncement: false, replyTo: null, quotedPost: null };
    return queueMessage({ ...plain, conversationId, body });
  },
  'I read': ({ party }) => void markRead(party.conversationId).catch(() => 'the reply was lost'),
  'I scroll up': ({ app }) => app.screens.loadOlder(),
};

const anyAction = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), 'I write', 'others write at once'),
  which: fc.nat(7),
});
const anyStep = fc.oneof({ weight: 3, arbitrary: anyAction }, { weight: 1, arbitrary: anyFault });
const anyRound = fc.array(anyStep, { minLength: 3, maxLength: 10 });

async function expectCacheToBeFresh({ app, party, me, written }: Chat) {
  await comeToRest();
  await eventually(async () => {
    const fresh = await historyOf(me, party);
    const { unreadCount, lastMessage, pinned } = await detailOf(me, party);
    const { history, chat, list } = app.screens;

    expect(history?.messages).toEqual(fresh.filter(({ seq }) => seq >= history!.floorSeq));
    expect(pinnedMessage(history!, chat!.pinned)?.id).toBe(pinned?.id);
    expect(list).toMatchObject([{ unreadCount, lastMessage: { id: lastMessage?.id } }]);
    const mine = fresh.filter(({ sender }) => sender?.id === me.id);
    expect(mine.map(({ body }) => body)).toEqual(written);
  });
}

it(
  'holds the chat as a fresh fetch gives it, with own messages in order and once each',
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(anyRound, { minLength: 6, maxLength: 6 }),
      async (rounds) => {
        const chat = await startChat();
        try {
          for (const steps of rounds) {
            for (const step of steps) {
              if (typeof step === 'string') inflict(step);
              else await ACTIONS[step.name]!(chat, step.which);
            }
            await expectCacheToBeFresh(chat);
          }
        } finally {
          await chat.app.close();
        }
      },
    );
    await fc.assert(property, runSettings(4));
  },
);
