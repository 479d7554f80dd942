import { randomUUID } from 'node:crypto';
import type { Message } from '@nightlife/contract/schemas/chat';
import type { Party } from '@nightlife/contract/schemas/party';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ChatEngine } from '../../../frontend/src/services/chat/chat-engine';
import type { ChatHistory } from '../../../frontend/src/services/chat/history';
import { eventually, type LiveClient } from '../support/live-client';
import { changesOf, historyOf, partyWithGuests, say } from '../support/partying';
import type { Person } from '../support/person';
import { useServer } from '../support/server';

const server = useServer();
const MEMBERS = 4;

/** The app's own chat engine, on a real socket. Like the outbox, it retries until it is answered. */
class Device {
  history: ChatHistory | undefined;
  readonly standing: Message[] = [];
  private live: LiveClient | undefined;
  private readonly engine: ChatEngine;

  constructor(
    private readonly person: Person,
    private readonly party: Party,
  ) {
    const params = { id: party.conversationId };
    this.engine = new ChatEngine(
      {
        fetchMessages: (before) =>
          person.call('GET /conversations/:id/messages', { params, query: { before } }),
        fetchChanges: (after) => changesOf(person, party, after),
      },
      { read: () => this.history, write: (history) => (this.history = history) },
    );
    this.engine.open();
  }

  async connect() {
    await eventually(async () => {
      this.drop();
      this.live = await this.person.connect();
      this.live.socket
        .on('message.new', (message) => this.engine.receive(message))
        .on('message.status', (change) => this.engine.receiveStatus(change));
      await this.engine.sync();
    });
  }

  drop() {
    this.live?.close();
  }

  async send(body: string, losesReply: boolean, replyToId?: string) {
    const fields = { clientId: randomUUID(), replyToId };
    const attempt = () => eventually(() => say(this.person, this.party, body, fields));
    if (losesReply) await attempt();
    this.standing.push(await attempt());
  }

  async deleteOldest() {
    const params = this.standing.shift();
    if (params) await eventually(() => this.person.call('DELETE /messages/:id', { params }));
  }

  /** A device whose socket held fetches nothing, unless the numbers of its events show a gap. */
  async comeToRest() {
    if (!this.live?.socket.connected) await this.connect();
    await this.live!.settle();
    await this.engine.fillGap();
    while (this.history!.floorSeq > 0) await this.engine.loadOlder();
  }
}

const step = fc.constantFrom(
  'send',
  'send',
  'send',
  'send twice',
  'reply',
  'delete',
  'drop',
  'connect',
);
const script = fc.array(step, { minLength: 3, maxLength: 6 });
/** In each round every member runs a script, all at once. */
const rounds = fc.array(fc.array(script, { minLength: MEMBERS, maxLength: MEMBERS }), {
  minLength: 4,
  maxLength: 4,
});

it('ends with the same messages on every device, in one order, each once', async () => {
  await fc.assert(
    fc.asyncProperty(rounds, fc.integer({ min: 0, max: 2 }), async (plan, restartRound) => {
      const { party, host, guests } = await partyWithGuests(server);
      const devices = [host, ...guests].map((person) => new Device(person, party));
      await Promise.all(devices.map((device) => device.connect()));
      let sentCount = 0;

      for (const [round, scripts] of plan.entries()) {
        const running = devices.map(async (device, member) => {
          for (const action of scripts[member]!) {
            const quoted =
              action === 'reply' ? devices[(member + 1) % MEMBERS]!.standing[0] : undefined;
            if (action === 'drop') device.drop();
            else if (action === 'connect') await device.connect();
            else if (action === 'delete') await device.deleteOldest();
            else await device.send(`Message ${++sentCount}`, action === 'send twice', quoted?.id);
          }
        });
        if (round === restartRound) await Promise.race(running).then(() => server.restart());
        await Promise.all(running);
      }
      await Promise.all(devices.map((device) => device.comeToRest()));

      const stored = await historyOf(host, party);
      const acknowledged = devices
        .flatMap((device) => device.standing)
        .sort((a, b) => a.seq - b.seq);
      expect(stored.map(({ body }) => body)).toEqual(acknowledged.map(({ body }) => body));
      for (const device of devices) {
        expect(device.history!.messages).toEqual(stored);
        device.drop();
      }
    }),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 3),
      endOnFailure: true,
    },
  );
}, 300_000);
