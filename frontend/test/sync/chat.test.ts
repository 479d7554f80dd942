import { REACTIONS } from '@nightlife/contract/rules/chat';
import * as fc from 'fast-check';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { writeBackup } from '../../../backend/src/services/backup/write-backup';
import { react } from '../../../backend/test/support/chatting';
import { freshEnvironment } from '../../../backend/test/support/environment';
import { historyOf, say, trySay } from '../../../backend/test/support/partying';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { runCli } from '../../../backend/test/support/server-process';
import { markRead } from '../../src/queries/chat-membership';
import { queueMessage } from '../../src/queries/message-outbox';
import { toggleReaction } from '../../src/queries/message-reactions';
import { reconnectNow } from '../../src/services/connection/connection';
import { comeToRest, eventually } from './app';
import { fallQuiet } from './carried';
import { expectChatToBeFresh, openChatNight, rename } from './chat-night';
import { anyFault, inflict, runSettings } from './faults';
import { network } from './network';

const server = serverForFile();
network.server = server;

/** Enough for a second page. */
const OPENING_MESSAGES = 55;

async function startChat() {
  const night = await openChatNight(server, OPENING_MESSAGES);
  const { username } = await night.me.call('GET /me');
  return { ...night, username, others: [night.stranger, night.friend], written: [] as string[] };
}

type Chat = Awaited<ReturnType<typeof startChat>>;

const recent = ({ app }: Chat, which: number) =>
  app.screens.copies[0]?.history?.messages.at(-1 - which);
const emoji = (which: number) => REACTIONS[which % 3]!;

const ACTIONS: Record<string, (chat: Chat, which: number) => unknown> = {
  'others write at once': ({ party, host, others }) =>
    Promise.all([host, ...others].map((person) => say(person, party, 'Hello'))),
  'someone replies': (chat, which) =>
    trySay(chat.others[which % 2]!, chat.party, 'Same', { replyToId: recent(chat, which)?.id }),
  'someone mentions me': ({ others, party, username }, which) =>
    say(others[which % 2]!, party, `Hello @${username}`),
  'others react at once'(chat, which) {
    const message = recent(chat, which);
    const people = [chat.host, ...chat.others];
    // The phone may be showing a message that is already gone.
    return (
      message &&
      Promise.allSettled(people.map((person, nth) => react(person, message, emoji(which * nth))))
    );
  },
  'I react'(chat, which) {
    const message = recent(chat, which % 2);
    return message && toggleReaction(message, emoji(which));
  },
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
  'I read': (chat, which) => markRead(chat.party.conversationId, recent(chat, which)?.seq ?? 0),
  'I scroll up': ({ app }) => app.screens.loadOlder(),
  'I read on from far back': ({ app }) => app.screens.loadNewer(),
};

const anyAction = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), 'I write', 'others write at once'),
  which: fc.nat(7),
});
const anyStep = fc.oneof({ weight: 3, arbitrary: anyAction }, { weight: 1, arbitrary: anyFault });
const anyRound = fc.array(anyStep, { minLength: 3, maxLength: 10 });

async function expectCacheToBeFresh(chat: Chat) {
  const { party, me, written } = chat;
  await comeToRest();
  await eventually(() => expectChatToBeFresh(chat));
  const mine = (await historyOf(me, party)).filter(({ sender }) => sender?.id === me.id);
  expect(mine.map(({ body }) => body)).toEqual(written);
}

it(
  'holds the chat, its views and a search as fresh fetches give them, with own messages in order and once each',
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

it('shows a name that changed while the phone was offline', { timeout: 60_000 }, async () => {
  const night = await openChatNight(server, 4);
  await say(night.host, night.party, 'Hello', { replyToId: night.said[0]!.id });
  await fallQuiet();

  network.isDown = true;
  network.dropSocket();
  await rename(night.stranger, 'Renamed');
  await comeToRest();

  await eventually(() => expectChatToBeFresh(night));
});

it('shows what is written after a backup has been restored', { timeout: 120_000 }, async () => {
  const night = await openChatNight(server, 2);
  const { app, party, friend } = night;
  const lostFolder = server.environment.DATA_DIR!;
  const backup = join(lostFolder, 'backup.tar');
  await writeBackup(server.context, backup, () => {});
  for (const line of [1, 2, 3, 4]) await say(friend, party, `Hello ${line}`);
  markRead(party.conversationId, 6);
  await fallQuiet();
  await eventually(() => expectChatToBeFresh(night));

  await server.running.stop();
  server.environment = await freshEnvironment();
  expect(await runCli('admin', server.environment, 'restore', backup)).toMatchObject({ code: 0 });
  await rm(lostFolder, { recursive: true });
  await server.start();
  reconnectNow();
  await comeToRest();
  await say(friend, party, 'Hello again');

  await eventually(() => expectChatToBeFresh(night));
  const shown = app.screens.copies[0]?.history?.messages.map(({ body }) => body);
  expect(shown).toEqual(['0', '1', 'Hello again']);
});
