import { randomUUID } from 'node:crypto';
import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import { eq, sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { Context } from '../../src/context';
import { conversations, messages } from '../../src/db/schema/chat';
import { parties } from '../../src/db/schema/parties';
import { errorCode } from '../../src/errors';
import type { Feature } from '../../src/features/feature';
import { deleteAccount } from '../../src/services/account/delete-account';
import { sendMessage } from '../../src/services/chat/send-message';
import { notifyAboutMessage } from '../../src/services/notifications/message-notifications';
import { lockParties } from '../../src/services/listings/party-access';
import { cancelParty } from '../../src/services/parties/cancel-party';
import { setLike } from '../../src/services/posts/likes';
import { transact } from '../../src/services/plumbing/transact';
import { samples, sendAs } from '../every-route/samples';
import type { Response } from '../support/client';
import { placesHolding } from '../support/contents';
import { eventually } from '../support/live-client';
import {
  buyTicket,
  openDirect,
  PAID_ENTRY,
  partyWithGuests,
  report,
  resolve,
  rsvp,
  say,
  textsOf,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, post, sendFile, solidImage } from '../support/posting';
import { createScene } from '../support/scene';
import { useServer } from '../support/server';

let holdNextRequest: ((carryOn: () => Promise<unknown>) => Promise<unknown>) | undefined;

/** Lets a test step in between a request's sign-in check and its work. */
const gate: Feature = {
  wrapRoute: (route) => ({
    ...route,
    handle(call) {
      const hold = holdNextRequest;
      holdNextRequest = undefined;
      return hold ? hold(async () => route.handle(call)) : route.handle(call);
    },
  }),
};
const server = useServer({}, [gate]);

async function holdsSomeoneUp({ db, database }: Context) {
  if (database.isEmbedded) return database.waitingCount() > 0;
  const { rows } = await db.execute(
    sql`select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rows.length > 0;
}

/** The write starts while the deletion is uncommitted, and gets as far as the database lets it. */
async function whileDeleting(leaver: Person, write: () => Promise<Response>) {
  holdNextRequest = async (carryOn) => {
    let start!: () => void;
    let isDone = false;
    const result = new Promise<void>((resolve) => (start = resolve)).then(carryOn);
    result.catch(() => {}).then(() => (isDone = true));
    await transact(server.context, async (tx) => {
      await deleteAccount(tx, leaver);
      start();
      await eventually(async () => expect(isDone || (await holdsSomeoneUp(tx))).toBe(true));
    });
    return result;
  };
  const { status } = await write();
  await server.finishJobs();
  expect(await placesHolding(server.context, [leaver.id, leaver.email])).toEqual([]);
  return status;
}

describe("a write that races its author's deletion", () => {
  const writes = (Object.keys(endpoints) as EndpointKey[]).filter(
    (key) => /^(PUT|POST)/.test(key) && ['account', 'member'].includes(endpoints[key].access),
  );

  it.each(writes)('%s fails cleanly or leaves nothing', async (key) => {
    const scene = createScene(server);
    const [owner, parts] = [await scene.owner(), await samples[key](scene)];
    expect(await whileDeleting(owner, () => sendAs(owner, key, parts))).toBeLessThan(500);
  });

  it('leaves no file of a photo that was being stored', async () => {
    const leaver = await server.signUp();
    const { storage } = server.context;
    const put = storage.put.bind(storage);
    let deletion: Promise<unknown> | undefined;
    const slowPut = vi.spyOn(storage, 'put').mockImplementation(async (name, bytes) => {
      await (deletion ??= leaver.call('DELETE /me').then(server.finishJobs));
      return put(name, bytes);
    });
    onTestFinished(() => slowPut.mockRestore());

    const { status } = await sendFile(leaver, await solidImage(8, 8).jpeg().toBuffer());
    await server.finishJobs();
    expect(
      await placesHolding(
        server.context,
        slowPut.mock.calls.map(([name]) => name),
      ),
    ).toEqual([]);
    expect(status).toBe(401);
  });
});

describe("someone else's write that races a deletion", () => {
  type Write = (person: Person, leaver: Person) => Promise<() => Promise<Response>>;
  const postOf = async (person: Person) => post(person, await addVenue(person));

  it.each<[string, number, Write]>([
    [
      'a friend request',
      404,
      async (person, { id }) =>
        () =>
          person.put(`/friends/${id}`),
    ],
    [
      'a block',
      404,
      async (person, { id }) =>
        () =>
          person.put(`/blocks/${id}`),
    ],
    [
      'a report',
      404,
      async (person, { id }) =>
        () =>
          person.post('/reports', { targetKind: 'user', targetId: id, reason: 'Spam' }),
    ],
    [
      'a like',
      404,
      async (person, leaver) => {
        const { id } = await postOf(leaver);
        return () => person.put(`/posts/${id}/like`);
      },
    ],
    [
      'a new chat',
      404,
      async (person, leaver) => {
        const { id } = await postOf(leaver);
        return () => person.post('/conversations', { postId: id });
      },
    ],
    [
      'a direct message',
      409,
      async (person, leaver) => {
        await befriend(person, leaver);
        const chat = await openDirect(person, { userId: leaver.id });
        return () => trySay(person, chat, 'Hello?');
      },
    ],
  ])('%s is answered with %i', async (_name, status, prepare) => {
    const [person, leaver] = await Promise.all([server.signUp(), server.signUp()]);
    expect(await whileDeleting(leaver, await prepare(person, leaver))).toBe(status);
  });

  it("a moderator's restore leaves no record that points at the person", async () => {
    const [moderator, leaver] = await Promise.all([server.moderator(), server.signUp()]);
    await report(moderator, 'user', leaver);
    await resolve(moderator, leaver, 'hide');
    expect(await whileDeleting(leaver, () => moderator.delete(`/hidden-items/${leaver.id}`))).toBe(
      409,
    );
  });

  it('an announcement still reaches the other guests', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const announce = () => trySay(host, party, 'Doors at ten', { isAnnouncement: true });
    expect(await whileDeleting(guests[0], announce)).toBe(200);
    expect(await textsOf(guests[1], party)).toEqual(['Doors at ten']);
  });
});

describe('a write that a deletion waits for meets no deadlock:', () => {
  type Step = (tx: Context) => Promise<unknown>;

  /** `begin` takes the write's first lock, and `finish` runs once `rival` waits for that lock. */
  async function expectNoDeadlock(begin: Step, rival: () => Promise<Response>, finish: Step) {
    const query = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => query.mockRestore());
    let reply: Promise<Response> | undefined;
    await transact(server.context, async (tx) => {
      await begin(tx);
      reply ??= rival();
      await eventually(async () => expect(await holdsSomeoneUp(tx)).toBe(true));
      await finish(tx);
    });
    expect((await reply)?.status).toBe(204);
    const outcomes = query.mock.settledResults.map(({ value }) => errorCode(value));
    expect(outcomes).not.toContain('40P01');
  }

  const lockChat =
    ({ conversationId }: { conversationId: string }): Step =>
    (tx) =>
      tx.db
        .select()
        .from(conversations)
        .where(eq(conversations.id, conversationId))
        .for('no key update');

  it("the leaver's own message", async () => {
    const { party, guests } = await partyWithGuests(server);
    const input = { clientId: randomUUID(), body: 'Bye' };
    await expectNoDeadlock(
      lockChat(party),
      () => guests[0].delete('/me'),
      (tx) => sendMessage(tx, guests[0], party.conversationId, input),
    );
  });

  it("the leaver's like of their own post", async () => {
    const leaver = await server.signUp();
    const { id } = await post(leaver, await addVenue(leaver));
    await expectNoDeadlock(
      (tx) => setLike(tx, leaver, id, false),
      () => leaver.delete('/me'),
      (tx) => setLike(tx, leaver, id, true),
    );
  });

  it('the cancellation of a party that the leaver has a ticket for', async () => {
    const { party, host, guests } = await partyWithGuests(server, PAID_ENTRY);
    await buyTicket(guests[0], party);
    await say(guests[0], party, 'I cannot come');
    await rsvp(guests[0], party, 'not_going');
    await expectNoDeadlock(
      async (tx) => [await lockParties(tx, eq(parties.id, party.id)), await lockChat(party)(tx)],
      () => guests[0].delete('/me'),
      (tx) => cancelParty(tx, host, party.id),
    );
  });

  it('the notification of a reply to the leaver', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const { id: replyToId } = await say(guests[0], party, 'When do doors open?');
    const { id } = await say(host, party, 'At ten', { replyToId });
    await expectNoDeadlock(
      (tx) => tx.db.select().from(messages).where(eq(messages.id, id)).for('share'),
      () => guests[0].delete('/me'),
      (tx) => notifyAboutMessage.run(tx, id),
    );
  });

  it('nor does a deletion that the removal of a message waits for', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const { id } = await say(guests[0], party, 'Spam');
    await expectNoDeadlock(
      lockChat(party),
      () => host.delete(`/messages/${id}`),
      (tx) => deleteAccount(tx, guests[0]),
    );
  });
});
