import { DAY_MS, LIVE_WINDOW_MS, VERIFIED_RADIUS_M } from '@nightlife/contract/limits';
import { inArray } from 'drizzle-orm';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { notifications } from '../../src/db/schema/notifications';
import { demoNight } from '../../src/dev/demo/demo-night';
import { findTexts } from '../support/chatting';
import * as artwork from '../../src/dev/pictures/artwork';
import * as photo from '../../src/dev/pictures/photo';
import type { Person } from '../support/person';
import { addVenue, idsOf, localView, solidImage, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';

// Drawing is nearly all of the demo's cost, and has tests of its own.
const blank = () => solidImage(16, 20).jpeg().toBuffer();
vi.spyOn(photo, 'drawPhoto').mockImplementation(blank);
vi.spyOn(artwork, 'drawFlyer').mockImplementation(blank);
vi.spyOn(artwork, 'drawAvatar').mockImplementation(blank);

const BERLIN = { lat: 52.52, lng: 13.405 };
const demo = demoNight();
// The same hour on every run, so that no night ends halfway through the tests.
const offset = Date.parse('2031-06-13T21:00:00Z') - Date.now();
const server = useServer({}, [{ start: ({ clock }) => clock.setOffset(offset) }, demo]);
let visitor: Person;

async function lead(role: string) {
  const { items } = await server.nobody.call('GET /dev/people');
  return server.signIn(items.find((each) => each.role === role)!.email);
}

async function openLocal(point: typeof BERLIN) {
  await visitor.call('GET /feed', { query: localView(point) });
  await demo.settled();
  return wholeFeed(visitor, localView(point));
}

beforeAll(async () => {
  visitor = await server.signUp();
  await demo.settled();
});

describe('the demo night', () => {
  it('fills Global with posts from four cities', async () => {
    const posts = await wholeFeed(visitor, { scope: 'global' });
    expect(new Set(posts.map(({ venue }) => venue.city))).toEqual(
      new Set(['Berlin', 'London', 'New York City', 'Lagos']),
    );
  });

  it('has one answer to "techno, not packed, within 1.5 km", with all that a venue can show', async () => {
    const find = async (filters: object) => {
      const query = { ...localView(BERLIN), music: 'techno', ...filters };
      return (await visitor.call('GET /places', { query })).items;
    };
    const notPacked = { occupancy: 'empty,quiet,busy' };
    expect(await find(notPacked)).toHaveLength(2);
    const found = await find({ ...notPacked, withinM: 1500 });
    expect(found).toMatchObject([{ trend: 'filling', queue: 'short', peopleCount: 3 }]);
    expect(await visitor.call('GET /venues/:id', { params: found[0]!.venue })).toMatchObject({
      opening: { isOpen: true },
      usual: [{ weekday: 5, occupancy: 'packed', genre: 'techno' }],
    });
    expect((await visitor.call('GET /places/nearby', { query: BERLIN })).items).toHaveLength(1);
  });

  it('leaves no alert from its backstory waiting for a lead', async () => {
    await server.finishJobs();
    const { items } = await server.nobody.call('GET /dev/people');
    const leads = await Promise.all(items.map(({ email }) => server.signIn(email)));
    const waiting = await server.context.db
      .select({ title: notifications.title, body: notifications.body })
      .from(notifications)
      .where(inArray(notifications.userId, idsOf(leads)));
    expect(waiting).toEqual([]);
  });

  it('gives each lead something to do', async () => {
    const [partygoer, host, moderator] = [
      await lead('partygoer'),
      await lead('host'),
      await lead('moderator'),
    ];
    const radar = await partygoer.call('GET /radar');
    expect([radar.friends.length, radar.venues.length, radar.incoming.length]).toEqual([5, 2, 1]);
    expect((await partygoer.call('GET /orders')).items).toMatchObject([{ status: 'paid' }]);
    const chats = (await partygoer.call('GET /conversations')).items;
    expect(chats.map(({ kind }) => kind).sort()).toEqual(['direct', 'party']);
    expect((await host.call('GET /me/parties')).items).toHaveLength(4);
    expect((await moderator.call('GET /reports')).items).toHaveLength(1);
  });

  it('has a chat of 315 members and 500 messages, with two waiting for the partygoer', async () => {
    const partygoer = await lead('partygoer');
    const chat = (await partygoer.call('GET /conversations')).items.find(({ party }) => party)!;
    expect([chat.memberCount, chat.forMeSeqs.length]).toEqual([315, 2]);
    // The director adds to it as the night goes on.
    const texts = await findTexts(partygoer, { conversationId: chat.id }, {});
    expect(texts.length).toBeGreaterThanOrEqual(500);
  });

  it('opens a night where there are no venues, with one near enough to post at', async () => {
    const suva = { lat: -18.14, lng: 179.999 };
    expect((await openLocal(suva)).length).toBeGreaterThan(5);
    const { items } = await visitor.call('GET /venues', { query: suva });
    expect(items).toHaveLength(8);
    expect(items[0]!.distanceM).toBeLessThan(VERIFIED_RADIUS_M);
  });

  it('leaves a place with real venues alone', async () => {
    const lisbon = { lat: 38.72, lng: -9.14 };
    await addVenue(visitor, lisbon);
    expect(await openLocal(lisbon)).toEqual([]);
  });

  it('adds nothing on a quick restart, and is current again days later', async () => {
    const before = await openLocal(BERLIN);
    await server.restart();
    expect(await openLocal(BERLIN)).toEqual(before);

    await server.advance(9 * DAY_MS);
    const [newest] = await openLocal(BERLIN);
    expect(server.now().getTime() - Date.parse(newest!.taggedAt)).toBeLessThan(LIVE_WINDOW_MS);
    const today = await visitor.call('GET /parties', {
      query: { scope: 'local', ...BERLIN, range: 'today' },
    });
    expect(today.items.length).toBeGreaterThanOrEqual(2);
    expect((await visitor.call('GET /venues', { query: BERLIN })).items).toHaveLength(8);
  });
});
