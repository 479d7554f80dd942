import { randomUUID } from 'node:crypto';
import { HOUR_MS, POSTS_PER_HOUR } from '@nightlife/contract/limits';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, inject, it, vi } from 'vitest';
import { fromNow } from '../../src/clock';
import { deliveryMarkers } from '../../src/db/schema/operations';
import { defineJob } from '../../src/services/jobs/job';
import { emitToUsers } from '../../src/services/live/events';
import { repairLostEvents } from '../../src/services/plumbing/delivery-markers';
import { transact } from '../../src/services/plumbing/transact';
import { react } from '../support/chatting';
import { freshEnvironment } from '../support/environment';
import { eventually } from '../support/live-client';
import { partyWithGuests, say } from '../support/partying';
import { newEmail } from '../support/person';
import { addVenue, idsOf, localView, post, postInput, wholeFeed } from '../support/posting';
import { TestServer } from '../support/server';
import { createDatabase } from '../support/services/postgres';

const runs: number[] = [];
const countRun = defineJob<number>('count-run', async (_context, index) => runs.push(index));
const [east, west] = [0, 1].map(() => new TestServer({}, [{ jobs: [countRun] }])) as [
  TestServer,
  TestServer,
];

// They start together on a database with no tables, so every test here rests on safe migration.
beforeAll(async () => {
  const DATABASE_URL = await createDatabase(inject('services').postgresUrl!, 'template0');
  east.environment = west.environment = { ...(await freshEnvironment()), DATABASE_URL };
  await Promise.all([east.start(), west.start()]);
});
afterAll(() => Promise.all([east.stop(), west.stop()]));

async function openScene() {
  const [author, reader] = [await east.signUp(), (await east.signUp()).via(west)];
  const venue = await addVenue(author);
  const view = localView(venue);
  const live = await reader.connect();
  await live.send('feed.watch', view);
  const expectFeed = (ids: string[]) =>
    eventually(async () => expect(idsOf(await wholeFeed(reader, view))).toEqual(ids));
  await expectFeed([]);
  return { author, reader, venue, live, expectFeed };
}

async function ban(userId: string) {
  const moderator = await east.moderator();
  const body = { targetKind: 'user', targetId: userId, reason: 'Spam' } as const;
  await (await east.signUp()).call('POST /reports', { body });
  const { items } = await moderator.call('GET /reports');
  await moderator.call('POST /reports/:id/resolution', {
    params: { id: items.find((report) => report.targetId === userId)!.id },
    body: { action: 'ban' },
  });
}

it("shows a post, its photo, its likes and its removal on the other's clients", async () => {
  const { author, reader, venue, live, expectFeed } = await openScene();
  const { id, photoKey } = await post(author, venue);
  expect((await live.next('post.new')).id).toBe(id);
  await expectFeed([id]);
  const places = async () => (await reader.call('GET /places', { query: localView(venue) })).items;
  expect(await places()).toMatchObject([{ peopleCount: 1 }]);
  expect((await reader.get(`/media/${photoKey}`)).status).toBe(200);

  await live.send('screens.watch', { countedPostIds: [id] });
  await author.call('PUT /posts/:id/like', { params: { id } });
  expect(await live.next('like.changed')).toEqual({ postId: id, likeCount: 1 });

  await author.call('DELETE /posts/:id', { params: { id } });
  await live.next('post.removed');
  await expectFeed([]);
  expect(await places()).toEqual([]);
  expect((await reader.get(`/media/${photoKey}`)).status).toBe(404);
});

it("gives the other's chat members their own copies, and counts reactions made on both", async () => {
  const { party, host, guests } = await partyWithGuests(east);
  const reader = guests[0].via(west);
  const live = await reader.connect();
  const message = await say(host, party, `Welcome @${reader.username}`);
  expect(await live.next('message.new')).toEqual({ ...message, forMe: true });

  await Promise.all([reader, host, guests[1]].map((person) => react(person, message, '🔥')));
  await live.next('reactions.changed', ({ messages }) => messages[0]?.counts['🔥'] === 3);
  expect(live.received('message.new')).toHaveLength(1);
});

it("applies a block to the other's cached feed and open sockets", async () => {
  const { author, reader, venue, live, expectFeed } = await openScene();
  await expectFeed([(await post(author, venue)).id]);
  await live.next('post.new');
  await author.call('PUT /blocks/:userId', { params: { userId: reader.id } });
  await expectFeed([]);

  await post(author, venue);
  const visible = await post(await east.signUp(), venue);
  expect((await live.next('post.new')).id).toBe(visible.id);
});

it('carries party chat across, and cuts off someone who leaves through the other', async () => {
  const { author: host, reader: guest, venue, live } = await openScene();
  const party = await host.call('POST /parties', {
    body: {
      clientId: randomUUID(),
      venueId: venue.id,
      title: 'Both sides',
      description: '',
      startsAt: east.now().toISOString(),
      endsAt: fromNow(east.context.clock, HOUR_MS).toISOString(),
      status: 'published',
    },
  });
  const chat = `/conversations/${party.conversationId}/messages`;
  const say = (body: string) => host.post(chat, { clientId: randomUUID(), body });
  const rsvp = (status: string) => guest.via(east).put(`/parties/${party.id}/rsvp`, { status });

  await rsvp('going');
  await say('Welcome');
  await rsvp('not_going');
  await say('They left');
  expect((await guest.get(chat)).status).toBeOneOf([403, 404]);
  await rsvp('going');
  await say('Welcome back');
  await live.next('message.new', ({ body }) => body === 'Welcome back');
  expect(live.received('message.new').map(({ body }) => body)).toEqual(['Welcome', 'Welcome back']);
});

it("closes a banned account's sockets and requests on the other", async () => {
  const { reader, live } = await openScene();
  await ban(reader.id);
  await live.closed;
  expect(await reader.get('/me')).toMatchObject({ status: 403, body: { banned: true } });
});

it("voids a signed-out session on the other, and leaves the person's next one alone", async () => {
  const { reader, live } = await openScene();
  const laptop = (await east.signIn(reader.email)).via(west);
  await laptop.call('GET /me');
  await east.nobody.call('POST /auth/sign-out', { body: { refreshToken: reader.refreshToken } });
  await live.closed;
  expect((await reader.get('/feed')).status).toBe(401);
  expect((await laptop.get('/feed')).status).toBe(200);
});

it('counts rates over both', async () => {
  const servers = (count: number) =>
    Array.from({ length: count }, (_, index) => (index % 2 ? east : west));
  const accepted = (replies: { status: number }[]) =>
    replies.filter(({ status }) => status !== 429);

  const email = newEmail();
  const codes = servers(14).map(({ nobody }) => nobody.post('/auth/email', { email }));
  expect(accepted(await Promise.all(codes))).toHaveLength(10);

  const { author, venue } = await openScene();
  const posts = servers(14).map(async (server) =>
    author.via(server).post('/posts', await postInput(author, venue)),
  );
  expect(accepted(await Promise.all(posts))).toHaveLength(POSTS_PER_HOUR);
});

it('runs each job once', async () => {
  const indexes = Array.from({ length: 200 }, (_, index) => index);
  for (const index of indexes) await countRun.enqueue(east.context, index, east.now());
  await Promise.all([east.finishJobs(), west.finishJobs()]);
  expect(runs.toSorted((a, b) => a - b)).toEqual(indexes);
});

it('repairs an event that is lost between commit and delivery', async () => {
  const { author, venue, live, expectFeed } = await openScene();
  const input = await postInput(author, venue);
  const publish = vi.spyOn(east.context.bus, 'publish').mockRejectedValue(new Error('lost'));
  const { id } = await author.call('POST /posts', { body: input });
  publish.mockRestore();

  await live.next('resync');
  expect(live.received('post.new')).toEqual([]);
  await expectFeed([id]);
});

it('waits for a server that is slow to deliver, and repairs once it is gone', async () => {
  const { author, live } = await openScene();
  let resume = () => {};
  const stall = new Promise<void>((resolve) => (resume = resolve));
  const publish = vi.fn(() => stall);
  const slow = { ...east.context, bus: { ...east.context.bus, publish } };
  const commit = transact(slow, async (tx) =>
    emitToUsers(tx, [author.id], 'post.removed', { postId: randomUUID() }),
  );
  await eventually(() => expect(publish).toHaveBeenCalled());

  const { db, clock } = west.context;
  await db.update(deliveryMarkers).set({ createdAt: fromNow(clock, -20_000) });
  const repairs = [east, west].map(({ context }) => vi.spyOn(context.log, 'warn'));
  await Promise.all([east, west].map(({ context }) => repairLostEvents(context)));
  for (const warning of repairs) expect(warning).not.toHaveBeenCalled();

  await db.execute(sql`select pg_terminate_backend(writer_pid) from ${deliveryMarkers}
    where writer_pid <> pg_backend_pid()`);
  await live.next('resync');
  resume();
  await commit;
});
