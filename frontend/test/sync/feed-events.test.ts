import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import { useEffect } from 'react';
import { expect, it } from 'vitest';
import { ban, report, resolve, throwParty } from '../../../backend/test/support/partying';
import { Person } from '../../../backend/test/support/person';
import { addVenue, befriend, newTown, north, post } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { followLikeCount } from '../../src/queries/counted-posts';
import { useFeed } from '../../src/queries/feed';
import { currentOutlook, queryOf } from '../../src/queries/feed-view';
import { rankPlaces, usePlaces } from '../../src/queries/places';
import { usePost, useVenuePosts } from '../../src/queries/posts';
import { useRequestCount } from '../../src/queries/radar-edits';
import { useVenue } from '../../src/queries/venues';
import { changeFilters } from '../../src/store/slices/finder';
import { chooseCity, showRadar } from '../../src/store/slices/view';
import { openApp } from './app';
import { expectCarried, proveEvents } from './carried';
import { network } from './network';

const server = serverForFile();
network.server = server;

/** The Feed, Places, a club's page and a stranger's post from there, all open at once. */
async function openTown() {
  await server.advance(DAY_MS + HOUR_MS);
  const [me, friend, stranger] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  await befriend(me, friend);
  const town = newTown();
  const [club, bar] = [await addVenue(me, town), await addVenue(me, north(town, 2000))];
  const opened = await post(stranger, club, { music: 'House' });

  const app = await openApp(await Person.signIn(server, me.email), function useScreens() {
    useEffect(() => followLikeCount(opened.id), []);
    useRequestCount();
    return {
      feed: useFeed(false).data?.items,
      places: usePlaces('hot').data?.items ?? [],
      venue: useVenue(club.id).data,
      venuePosts: useVenuePosts(club.id).data,
      post: usePost(opened.id).data,
    };
  });
  chooseCity({ name: 'Town', country: 'Nowhere', ...town });

  async function expectFresh() {
    const outlook = currentOutlook();
    const query = await queryOf(outlook);
    const params = { id: club.id };
    const { items: places } = await me.call('GET /places', { query });
    const one = await me.get(`/posts/${opened.id}`);
    const fresh = {
      feed: (await me.call('GET /feed', { query })).items,
      places: places.map((place) => ({ ...place, distanceM: null })),
      venue: await me.call('GET /venues/:id', { params }),
      venuePosts: (await me.call('GET /venues/:id/posts', { params })).items,
      post: one.status === 404 ? null : one.body,
    };
    const ranked = rankPlaces(app.screens.places, 'hot', outlook.area, server.now().getTime());
    expect({ ...app.screens, places: ranked }).toEqual(fresh);
  }
  return { app, me, friend, stranger, club, bar, opened, expectFresh };
}

const remove = (author: Person, { id }: Post) =>
  author.call('DELETE /posts/:id', { params: { id } });
const like = (fan: Person, { id }: Post) => fan.call('PUT /posts/:id/like', { params: { id } });

async function rename(person: Person) {
  const { birthDate, gender } = await person.call('GET /me');
  await person.call('PUT /me', {
    body: { displayName: 'Renamed', birthDate: birthDate!, gender: gender! },
  });
}

export const proven = proveEvents({
  async 'post.new'(carried) {
    const { app, friend, stranger, club, expectFresh } = await openTown();
    await carried(() => post(friend, club, { queue: 'long' }), expectFresh);
    const taggedAt = new Date(server.now().getTime() - 2 * HOUR_MS).toISOString();
    await carried(() => post(stranger, club, { taggedAt, caption: 'Late' }), expectFresh);
    expect(app.screens.feed?.at(-1)?.caption).toBe('Late');

    showRadar(true);
    await carried(() => post(stranger, club), expectFresh);
    await carried(() => post(friend, club, { named: false }), expectFresh);
    expect(app.screens.feed).toHaveLength(2);
  },

  async 'post.changed'(carried) {
    const { app, stranger, opened, expectFresh } = await openTown();
    await carried(() => rename(stranger), expectFresh);
    expect(app.screens.post?.author?.displayName).toBe('Renamed');
    await carried(
      () => stranger.call('PUT /posts/:id', { params: { id: opened.id }, body: { named: false } }),
      expectFresh,
    );
    expect(JSON.stringify(app.screens)).not.toContain(stranger.id);
  },

  async 'post.removed'(carried) {
    const { friend, stranger, club, opened, expectFresh } = await openTown();
    const moderator = await server.moderator();
    await Promise.all([post(friend, club), post(stranger, club)]);
    const leaver = await server.signUp();
    await post(leaver, club);
    await carried(() => remove(stranger, opened), expectFresh);
    await carried(() => leaver.call('DELETE /me'), expectFresh);
    await carried(() => ban(moderator, stranger), expectFresh);
  },

  async 'like.changed'(carried) {
    const { friend, opened, expectFresh } = await openTown();
    await carried(() => like(friend, opened), expectFresh);
  },

  async 'like.mine'(carried) {
    const { me, opened, expectFresh } = await openTown();
    await carried(() => like(me, opened), expectFresh);
  },

  async 'places.changed'(carried) {
    const { app, friend, stranger, club, bar, expectFresh } = await openTown();
    await carried(() => post(friend, bar, { occupancy: 'packed' }), expectFresh);
    await carried(() => post(friend, club), expectFresh);
    await carried(() => throwParty(server, stranger, { venueId: bar.id }), expectFresh);

    changeFilters({ music: ['techno'], withinM: 3000 });
    let techno: Post;
    await carried(
      async () => (techno = await post(stranger, bar, { music: 'melodic techno' })),
      expectFresh,
    );
    expect(app.screens.places.map(({ venue }) => venue.id)).toEqual([bar.id]);
    await carried(() => remove(stranger, techno), expectFresh);
    expect(app.screens.places).toEqual([]);
  },

  async 'venue.now'(carried) {
    const { app, friend, club, bar, expectFresh } = await openTown();
    await carried(() => post(friend, club, { occupancy: 'packed' }), expectFresh);
    await carried(() => rename(friend), expectFresh);
    expect(app.screens.venue?.friends).toMatchObject([{ displayName: 'Renamed' }]);
    await carried(() => post(friend, bar), expectFresh);
    expect(app.screens.venue?.friends).toEqual([]);
  },

  async 'venue.changed'(carried) {
    const { club, expectFresh } = await openTown();
    const moderator = await server.moderator();
    const body = { name: 'Corrected', lat: club.lat, lng: club.lng };
    await carried(
      () => moderator.call('PUT /venues/:id', { params: { id: club.id }, body }),
      expectFresh,
    );
  },
});

it('takes a restored post back with my like on it', async () => {
  const { app, me, friend, opened, expectFresh } = await openTown();
  const moderator = await server.moderator();
  await like(me, opened);
  await report(friend, 'post', opened);
  await expectCarried('post.removed', () => resolve(moderator, opened, 'hide'), expectFresh);
  const [hidden] = (await moderator.call('GET /hidden-items')).items;
  const restore = () => moderator.call('DELETE /hidden-items/:id', { params: { id: hidden!.id } });
  await expectCarried('post.new', restore, expectFresh);
  expect(app.screens.post).toMatchObject({ likeCount: 1, likedByMe: true });
}, 120_000);

it('says that an open venue was removed', async () => {
  const [me, moderator] = [await server.signUp(), await server.moderator()];
  const { id } = await addVenue(me);
  const app = await openApp(me, function useScreens() {
    return useVenue(id).error;
  });
  await expectCarried(
    'venue.changed',
    () => moderator.call('DELETE /venues/:id', { params: { id } }),
    () => expect(app.screens).toMatchObject({ status: 404 }),
  );
}, 120_000);
