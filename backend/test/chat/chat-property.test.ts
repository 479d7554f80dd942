import { randomUUID } from 'node:crypto';
import { REACTIONS } from '@nightlife/contract/rules/chat';
import type {
  Conversation,
  Message,
  MessageInput,
  MessagesQuery,
} from '@nightlife/contract/schemas/chat';
import type { Party } from '@nightlife/contract/schemas/party';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ChatEngine } from '../../../frontend/src/services/chat/chat-engine';
import type { ChatHistory, MessageTest } from '../../../frontend/src/services/chat/history';
import { effectOn, withoutNumbers } from '../support/chat-mirror';
import { pageOf } from '../support/chatting';
import { eventually, type LiveClient } from '../support/live-client';
import { block, changesOf, detailOf, historyOf, partyWithGuests, say } from '../support/partying';
import type { Person } from '../support/person';
import { befriend } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
const MEMBERS = 4;

/** One of the app's own chat engines, holding all messages, a view or a search. */
class Copy {
  history: ChatHistory | undefined;
  readonly engine: ChatEngine;

  constructor(
    person: Person,
    party: Party,
    query: MessagesQuery,
    readonly belongs: MessageTest,
  ) {
    this.engine = new ChatEngine(
      {
        fetchMessages: (place) => pageOf(person, party, { ...query, ...place }),
        fetchChanges: ({ after }) => changesOf(person, party, after),
        belongs,
      },
      { read: () => this.history, write: (history) => (this.history = history) },
    );
  }
}

/** Fetches as it connects and never else. Like the outbox, it retries until it is answered. */
class Device {
  readonly standing: Message[] = [];
  private readonly copies: Copy[];
  private live: LiveClient | undefined;
  private fetchedRow: Conversation | undefined;

  constructor(
    readonly person: Person,
    private readonly party: Party,
    friend: Person,
  ) {
    this.copies = [
      new Copy(person, party, {}, () => true),
      new Copy(person, party, { only: 'me' }, ({ forMe }) => forMe),
      new Copy(person, party, { only: 'hosts' }, ({ senderRole }) => senderRole !== null),
      new Copy(person, party, { only: 'friends' }, ({ sender }) => sender?.id === friend.id),
      new Copy(person, party, { q: 'upstairs' }, ({ body }) => !!body?.includes('upstairs')),
    ];
  }

  async connect() {
    await eventually(async () => {
      this.drop();
      this.live = await this.person.connect();
      this.live.socket.onAny((name: string, payload) => {
        const { history } = effectOn(this.party.conversationId, name, payload);
        if (history) for (const { engine } of this.copies) engine.apply(history);
      });
      for (const { engine } of this.copies) await engine.sync();
      this.fetchedRow = await detailOf(this.person, this.party);
    });
  }

  drop() {
    this.live?.close();
  }

  async send(body: string, more: Partial<MessageInput>, losesReply: boolean) {
    const fields = { clientId: randomUUID(), ...more };
    const attempt = () => eventually(() => say(this.person, this.party, body, fields));
    if (losesReply) await attempt();
    this.standing.push(await attempt());
  }

  async delete(which: 'shift' | 'pop') {
    const params = this.standing[which]();
    if (params) await eventually(() => this.person.call('DELETE /messages/:id', { params }));
  }

  /** The message may have been deleted meanwhile. */
  async react(message: Message | undefined, emoji: string | undefined) {
    if (!message) return;
    const path = `/messages/${message.id}/reaction`;
    await eventually(async () => {
      const { status } = await (emoji
        ? this.person.put(path, { emoji })
        : this.person.delete(path));
      expect([200, 404]).toContain(status);
    });
  }

  async expectFresh() {
    if (!this.live?.socket.connected) await this.connect();
    const { person, party } = this;
    const [stored, freshRow] = [await historyOf(person, party), await detailOf(person, party)];
    for (const copy of this.copies)
      while (copy.history!.floorSeq > 0) await copy.engine.loadOlder();
    // The last batch of reactions may still be on its way.
    await eventually(() => {
      for (const { history, belongs } of this.copies) {
        expect(withoutNumbers(history!.messages)).toEqual(withoutNumbers(stored.filter(belongs)));
      }
      const row = this.live!.events.reduce(
        (chat, { name, payload }) =>
          effectOn(chat.id, name, payload).row?.(chat, person.id) ?? chat,
        this.fetchedRow!,
      );
      expect({ ...row, headSeq: freshRow.headSeq }).toEqual(freshRow);
    });
  }
}

const step = fc.constantFrom(
  'send',
  'send twice',
  'reply',
  'mention',
  'announce',
  'react',
  'react',
  'take back',
  'delete oldest',
  'delete newest',
  'drop',
  'connect',
);
const script = fc.array(step, { minLength: 4, maxLength: 7 });
/** In each round every member runs a script, all at once. */
const rounds = fc.array(fc.array(script, { minLength: MEMBERS, maxLength: MEMBERS }), {
  minLength: 4,
  maxLength: 4,
});

it("ends with each device's messages, views, reactions and unread state as the server's", async () => {
  await fc.assert(
    fc.asyncProperty(rounds, fc.integer({ min: 0, max: 2 }), async (plan, restartRound) => {
      const { party, host, guests } = await partyWithGuests(server);
      const people = [host, ...guests];
      await Promise.all([befriend(host, guests[0]), befriend(guests[1], guests[2])]);
      await block(guests[0], guests[2]);
      const devices = people.map((person, n) => new Device(person, party, people[n ^ 1]!));
      await Promise.all(devices.map((device) => device.connect()));
      let turn = 0;

      for (const [round, scripts] of plan.entries()) {
        const running = devices.map(async (device, member) => {
          const next = devices[(member + 1) % MEMBERS]!;
          for (const action of scripts[member]!) {
            const [target] = next.standing;
            turn++;
            if (action === 'drop') device.drop();
            else if (action === 'connect') await device.connect();
            else if (action === 'delete oldest') await device.delete('shift');
            else if (action === 'delete newest') await device.delete('pop');
            else if (action === 'react') await device.react(target, REACTIONS[turn % 3]);
            else if (action === 'take back') await device.react(target, undefined);
            else {
              const call = action === 'mention' ? ` @${next.person.username} upstairs` : '';
              const fields = {
                replyToId: action === 'reply' ? target?.id : undefined,
                isAnnouncement: action === 'announce' && member === 0,
              };
              await device.send(`Message ${turn}${call}`, fields, action === 'send twice');
            }
          }
        });
        if (round === restartRound) await Promise.race(running).then(() => server.restart());
        await Promise.all(running);
      }

      const acknowledged = devices
        .flatMap((device) => device.standing)
        .sort((a, b) => a.seq - b.seq);
      const stored = await historyOf(host, party);
      expect(stored.map(({ body }) => body)).toEqual(acknowledged.map(({ body }) => body));
      await Promise.all(devices.map((device) => device.expectFresh()));
      for (const device of devices) device.drop();
    }),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 3),
      endOnFailure: true,
    },
  );
}, 300_000);
