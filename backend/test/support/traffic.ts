import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { POSTS_PER_HOUR } from '@nightlife/contract/limits';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { Client } from './client';
import { eventually } from './live-client';
import { Person } from './person';
import { addVenue, idsOf, postInput, wholeFeed } from './posting';

type Target = { url: string };
const VIEW = { scope: 'global' } as const;
const PATIENCE_MS = 120_000;

/** As the app's outbox does, this sends the same thing again until it is acknowledged. */
function persist<Result>(attempt: () => Promise<Result>) {
  return eventually(attempt, PATIENCE_MS);
}

async function wholeChat(person: Client, id: string) {
  const found: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await person.call('GET /conversations/:id/messages', {
      params: { id },
      query: { cursor },
    });
    found.push(...idsOf(page.items));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found;
}

/** Follows the feed and a chat as the app does: by events, and by fetching after any gap. */
class Reader {
  readonly seen = new Set<string>();
  private readonly socket: Socket;

  constructor(target: Target, person: Person, fetchAll: (person: Person) => Promise<string[]>) {
    this.socket = io(target.url, {
      transports: ['websocket'],
      auth: { token: person.accessToken },
      forceNew: true,
      reconnectionDelay: 100,
      reconnectionDelayMax: 300,
    });
    const catchUp = () =>
      persist(async () => {
        if (!this.socket.connected) return;
        expect(await this.socket.emitWithAck('feed.watch', VIEW)).toEqual({ ok: true });
        for (const id of await fetchAll(person.via(target))) this.seen.add(id);
      });
    this.socket.on('connect', catchUp).on('resync', catchUp);
    // Socket.IO retries by itself unless the server answered with a refusal.
    this.socket.on('connect_error', () => this.socket.active || this.socket.connect());
    for (const event of ['post.new', 'message.new']) {
      this.socket.on(event, ({ id }) => this.seen.add(id));
    }
    onTestFinished(() => void this.socket.disconnect());
  }
}

/** People who keep posting and chatting, spread over the servers, while a test breaks things. */
export class Traffic {
  private readonly acknowledged: string[] = [];
  private readonly photoKeys: string[] = [];
  private readers: Reader[] = [];
  private writers: Promise<void>[] = [];
  private isStopping = false;
  private turn = 0;

  private constructor(
    private readonly targets: Target[],
    private readonly host: Person,
    private readonly venue: { id: string },
    private readonly party: { id: string; conversationId: string | null },
  ) {}

  static async start(targets: Target[], writerCount = 3) {
    const host = await Person.signUp(targets[0]!);
    const venue = await addVenue(host);
    const party = await host.call('POST /parties', {
      body: {
        clientId: randomUUID(),
        venueId: venue.id,
        title: 'Stress test',
        description: '',
        startsAt: new Date().toISOString(),
        endsAt: new Date(Date.now() + 3_600_000).toISOString(),
        status: 'published',
      },
    });
    const traffic = new Traffic(targets, host, venue, party);
    onTestFinished(() => void (traffic.isStopping = true));
    traffic.readers = targets.map((target) => new Reader(target, host, traffic.fetchAll));
    traffic.writers = Array.from({ length: writerCount }, () => traffic.write());
    await traffic.advance();
    return traffic;
  }

  private fetchAll = async (person: Person) => [
    ...idsOf(await wholeFeed(person, VIEW)),
    ...(await wholeChat(person, this.party.conversationId!)),
  ];

  /** Each attempt goes to the next server, as behind a load balancer. */
  private send<Result>(attempt: (target: Target) => Promise<Result>) {
    return persist(() => attempt(this.targets[this.turn++ % this.targets.length]!));
  }

  private async write() {
    while (!this.isStopping) {
      const person = await this.send((target) => Person.signUp(target));
      const as = <Result>(attempt: (person: Person) => Promise<Result>) =>
        this.send((target) => attempt(person.via(target)));
      const rsvp = { params: { id: this.party.id }, body: { status: 'going' as const } };
      await as((me) => me.call('PUT /parties/:id/rsvp', rsvp));

      for (let count = 0; count < POSTS_PER_HOUR && !this.isStopping; count++) {
        const body = await as((me) => postInput(me, this.venue));
        const message = {
          params: { id: this.party.conversationId! },
          body: { clientId: randomUUID(), body: 'On my way' },
        };
        await Promise.all(
          [
            as((me) => me.call('POST /posts', { body })),
            as((me) => me.call('POST /conversations/:id/messages', message)),
          ].map(async (write) => this.acknowledged.push((await write).id)),
        );
        this.photoKeys.push(body.photoKey);
        await pause(20);
      }
    }
  }

  /** Waits until this many more writes are acknowledged. */
  async advance(count = 10) {
    const goal = this.acknowledged.length + count;
    await Promise.race([
      persist(async () => expect(this.acknowledged.length).toBeGreaterThanOrEqual(goal)),
      ...this.writers,
    ]);
  }

  /** Stops, then checks that each acknowledged write is there once and reached every reader. */
  async expectNothingLost() {
    await this.advance();
    this.isStopping = true;
    await Promise.all(this.writers);
    const expected = this.acknowledged.toSorted();

    for (const target of this.targets) {
      await eventually(async () => {
        expect((await this.fetchAll(this.host.via(target))).sort()).toEqual(expected);
      });
    }
    for (const { seen } of this.readers) {
      await eventually(() => expect([...seen].sort()).toEqual(expected));
    }
    for (const key of this.photoKeys) {
      expect((await this.host.get(`/media/${key}?size=thumb`)).status).toBe(200);
    }
  }
}
