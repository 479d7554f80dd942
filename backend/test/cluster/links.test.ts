import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { restore } from '../../src/cli/admin/commands';
import { loadConfig, type Environment } from '../../src/config';
import { openContext } from '../../src/open-context';
import { freshEnvironment } from '../support/environment';
import { eventually } from '../support/live-client';
import { ban, rsvp, say, throwParty } from '../support/partying';
import { addVenue, idsOf, localView, post, wholeFeed } from '../support/posting';
import { TestServer } from '../support/server';
import { freePort } from '../support/services/program';
import { startRelay } from '../support/services/relay';

async function startWith(environment: Environment) {
  const server = new TestServer();
  server.environment = { ...environment, LOG_LEVEL: 'silent' };
  onTestFinished(() => server.stop());
  return server.start();
}

/** Photos go to one folder, which the servers share. */
async function withoutRedis() {
  const environment = await freshEnvironment({ postgresUrl: inject('services').postgresUrl });
  return { ...environment, JWT_SECRET: randomBytes(32).toString('hex') };
}

/** Everything is written through `near`. The guest is on `far`, with its caches filled. */
async function openScene(near: TestServer, far: TestServer) {
  const [host, guest] = [await near.signUp(), (await near.signUp()).via(far)];
  const venue = await addVenue(host);
  const party = await throwParty(near, host, { venueId: venue.id });
  await rsvp(guest, party);
  const live = await guest.connect();
  await live.send('feed.watch', localView(venue));
  const shown = await post(host, venue);
  await live.next('post.new');
  const feed = async () => idsOf(await wholeFeed(guest, localView(venue)));
  expect(await feed()).toEqual([shown.id]);
  return { near, host, guest, venue, party, live, shown, feed };
}
type Scene = Awaited<ReturnType<typeof openScene>>;

async function expectNothingHiddenIsServed(scene: Scene) {
  const { near, host, guest, party, live, shown, feed } = scene;
  await host.call('DELETE /posts/:id', { params: { id: shown.id } });
  await live.next('post.removed');
  expect(await feed()).toEqual([]);

  await rsvp(guest.via(near), party, 'not_going');
  await live.next('conversation.lost');
  await say(host, party, 'Behind their back');
  await ban(await near.moderator(), guest);
  await live.closed;
  expect(live.received('account.closed')).toEqual([{ reason: 'banned' }]);
  expect(live.received('message.new')).toEqual([]);
  expect(await guest.get('/me')).toMatchObject({ status: 403, body: { banned: true } });
}

describe('servers with no Redis', () => {
  async function startPair() {
    const environment = await withoutRedis();
    return [await startWith(environment), await startWith(environment)] as const;
  }

  it('share events of any length, lost access and bans', async () => {
    const scene = await openScene(...(await startPair()));
    const long = '👩‍👩‍👧‍👦'.repeat(1000);
    await Promise.all([long, long].map((body) => say(scene.host, scene.party, body)));
    await eventually(() =>
      expect(scene.live.received('message.new')).toMatchObject([{ body: long }, { body: long }]),
    );
    scene.live.events.length = 0;
    await expectNothingHiddenIsServed(scene);
  });

  it('catch up after PostgreSQL drops their link', async () => {
    const { near, host, venue, live, shown, feed } = await openScene(...(await startPair()));
    await near.context.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name like 'nightlife%'`);
    const meanwhile = await post(host, venue);
    await live.next('resync');
    await eventually(async () => expect(await feed()).toEqual([meanwhile.id, shown.id]));

    const { id } = await post(host, venue);
    await live.next('post.new', (arrived) => arrived.id === id);
  });

  it('are not restored over', async () => {
    const { context } = await startWith(await withoutRedis());
    await expect(restore(context.config, 'any.tar', () => {})).rejects.toThrow('Stop it');
  });

  it('refuse a newcomer whose settings differ, until they have stopped', async () => {
    const environment = {
      ...(await withoutRedis()),
      APP_MODE: 'production',
      PUBLIC_URL: 'https://night.example.com',
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    };
    const running = await startWith(environment);
    const differences = {
      JWT_SECRET: randomBytes(32).toString('hex'),
      REDIS_URL: inject('services').redisUrl,
      DATA_DIR: join(environment.DATA_DIR, 'elsewhere'),
    };
    for (const [name, value] of Object.entries(differences)) {
      await expect(openContext(loadConfig({ ...environment, [name]: value }))).rejects.toThrow(
        name,
      );
    }
    await running.running.stop();
    await eventually(() => startWith({ ...environment, ...differences }));
  });
});

describe('while Redis is away', () => {
  async function openBehindRelays() {
    const environment = await freshEnvironment();
    const start = async () => {
      const link = await startRelay(environment.REDIS_URL!);
      return { link, server: await startWith({ ...environment, REDIS_URL: link.url }) };
    };
    const [near, far] = [await start(), await start()];
    return { near, far, scene: await openScene(near.server, far.server) };
  }

  it.each([[['near']], [['far']], [['near', 'far']]] as const)(
    'from %j, nothing hidden is served and nobody banned',
    async (sides) => {
      const pair = await openBehindRelays();
      for (const { link, server } of sides.map((side) => pair[side])) {
        link.cut();
        await eventually(() => expect(server.context.bus.isConnected()).toBe(false));
      }
      await expectNothingHiddenIsServed(pair.scene);
    },
  );

  it.each(['cut', 'stall'] as const)(
    'from one server (%s), its clients catch up and then hear everything once',
    async (fault) => {
      const { far, scene } = await openBehindRelays();
      const { host, venue, party, live, shown, feed } = scene;
      const written: string[] = [];
      async function expectLiveDelivery(body: string) {
        const { id } = await post(host, venue);
        await say(host, party, body);
        await live.next('post.new', (arrived) => arrived.id === id);
        await live.next('message.new', (arrived) => arrived.body === body);
        written.unshift(id);
      }

      far.link[fault]();
      written.push((await post(host, venue)).id);
      await live.next('resync');
      expect(await feed()).toEqual([...written, shown.id]);
      live.events.length = 0;
      await expectLiveDelivery('Meanwhile');
      expect(far.server.context.bus.isConnected()).toBe(false);

      far.link.mend();
      await eventually(() => expect(far.server.context.bus.isConnected()).toBe(true));
      await live.next('resync');
      await expectLiveDelivery('Afterwards');
      await expectLiveDelivery('Last');
      expect(live.received('message.new').map(({ body }) => body)).toEqual([
        'Meanwhile',
        'Afterwards',
        'Last',
      ]);
      expect(await feed()).toEqual([...written, shown.id]);
    },
  );

  it('from one server, its clients also hear a server that starts meanwhile', async () => {
    const { near, far, scene } = await openBehindRelays();
    const { host, party, live } = scene;
    far.link.cut();
    await live.next('resync');
    await near.server.running.stop();
    live.events.length = 0;

    const late = await startWith(near.server.environment!);
    await live.next('resync');
    await say(host.via(late), party, 'From a new server');
    expect(await live.next('message.new')).toMatchObject({ body: 'From a new server' });
  });

  it('a ban reaches a server whose link has gone silent', async () => {
    const { far, scene } = await openBehindRelays();
    far.link.stall();
    await ban(await scene.near.moderator(), scene.guest);
    await scene.live.closed;
    expect((await scene.guest.get('/me')).status).toBe(403);
  });
});
