import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@nightlife/contract/limits';
import { ACTIVITY_PER_KIND } from '@nightlife/contract/rules/activity';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { block, rsvp, signUpMany, throwParty } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let ana: Person;
let ben: Person;

beforeEach(async () => {
  ana = await server.signUp({ displayName: 'Ana' });
  ben = await server.signUp({ displayName: 'Ben' });
});

const ago = (ms: number) => new Date(server.now().getTime() - ms).toISOString();

describe('My Radar', () => {
  test('counts every request, and a list pages through them all', async () => {
    await server.context.db.execute(sql`with fan as (
      insert into users (id, username, display_name, created_at)
      select gen_random_uuid(), 'fan_' || n, 'Fan', now() from generate_series(1, 520) as n returning id)
      insert into friendships (user_id, other_id, state, created_at)
      select ${ana.id}, id, 'incoming', ${server.now()} from fan`);
    const radar = await ana.call('GET /radar');
    expect([radar.incoming.length, radar.incomingCount]).toEqual([500, 520]);

    const ids: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await ana.call('GET /friend-requests', { query: { cursor } });
      ids.push(...idsOf(page.items));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect([ids.length, new Set(ids).size]).toEqual([520, 520]);
    expect((await ana.call('GET /activity')).items).toHaveLength(ACTIVITY_PER_KIND);
  });

  test('gives the crowd’s reading where a friend is, and says that their post is unverified', async () => {
    await befriend(ana, ben);
    const venue = await addVenue(ben);
    for (const other of await signUpMany(server, 2))
      await post(other, venue, { occupancy: 'packed', position: venue });
    await post(ben, venue, { occupancy: 'quiet', named: false });
    const { friends, readings } = await ana.call('GET /radar');
    expect(friends).toMatchObject([
      { outAt: { venue: { id: venue.id }, locationVerified: false }, alertWhenOut: false },
    ]);
    expect(readings[venue.id]).toMatchObject({ occupancy: 'packed', peopleCount: 3 });
  });

  test('suggests those who were listed at the same party, once it has ended', async () => {
    const party = await throwParty(server, await server.signUp());
    const [unlisted, blocked, asked] = (await signUpMany(server, 3)) as [Person, Person, Person];
    await unlisted.put('/me/privacy', { listedAsGoing: false });
    for (const guest of [ana, ben, unlisted, blocked, asked]) await rsvp(guest, party);
    await block(blocked, ana);
    await ana.put(`/friends/${asked.id}`);
    const suggested = async (viewer: Person) =>
      (await viewer.call('GET /friend-suggestions')).items;

    expect(await suggested(ana)).toEqual([]);
    await server.advance(7 * HOUR_MS);
    expect(await suggested(ana)).toMatchObject([
      { person: { id: ben.id }, party: { id: party.id } },
    ]);
    expect(await suggested(unlisted)).toEqual([]);
  });

  test('puts friends who are out first, with where they last posted', async () => {
    const cleo = await server.signUp({ displayName: 'Cleo' });
    await Promise.all([befriend(ana, ben), befriend(ana, cleo)]);
    const [earlier, now] = [await addVenue(ana), await addVenue(ana)];
    await post(ben, earlier, { taggedAt: ago(4 * HOUR_MS) });
    await post(cleo, now);
    await post(cleo, earlier, { taggedAt: ago(HOUR_MS) });
    expect((await ana.call('GET /radar')).friends).toMatchObject([
      { person: { id: cleo.id }, outAt: { venue: { id: now.id } } },
      { person: { id: ben.id }, outAt: null },
    ]);
  });

  test('puts venues with a reading first, and keeps the alert switch', async () => {
    const [quiet, live] = [
      await addVenue(ana, undefined, 'A'),
      await addVenue(ana, undefined, 'B'),
    ];
    await ana.put(`/radar/venue/${quiet.id}`);
    await ana.put(`/radar/venue/${live.id}`, { alertWhenPacked: true });
    await ana.put(`/radar/venue/${live.id}`);
    await post(ben, live);
    expect((await ana.call('GET /radar')).venues).toMatchObject([
      {
        venue: { id: live.id },
        alertWhenPacked: true,
        summary: { occupancy: 'busy', postCount: 1 },
      },
      { venue: { id: quiet.id }, alertWhenPacked: false, summary: { postCount: 0 } },
    ]);
    expect((await ana.call('GET /venues/:id', { params: live })).onRadar).toBe(true);
    expect((await ana.put(`/radar/venue/${randomUUID()}`)).status).toBe(404);
  });
});
