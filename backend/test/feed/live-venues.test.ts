import { HOUR_MS } from '@nightlife/contract/limits';
import type { Place } from '@nightlife/contract/schemas/place';
import type { FeedView } from '@nightlife/contract/schemas/post';
import { expect, test } from 'vitest';
import { transact } from '../../src/services/plumbing/transact';
import { createPost } from '../../src/services/posts/create-post';
import { eventually } from '../support/live-client';
import type { Person } from '../support/person';
import {
  addVenue,
  befriend,
  listParty,
  localView,
  newTown,
  post,
  postInput,
  signUpMany,
} from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

/** Each gives a check that what the events have made of an empty screen equals a fresh fetch. */
async function mirrorPlaces(viewer: Person, view: FeedView) {
  const live = await viewer.connect();
  await live.send('feed.watch', { ...view, places: true });
  return async () => {
    const { items } = await viewer.call('GET /places', { query: view });
    const fresh = new Map(items.map((place) => [place.venue.id, { ...place, distanceM: null }]));
    await eventually(() => {
      const mirror = new Map<string, Place>();
      for (const { places, goneIds } of live.received('places.changed')) {
        for (const place of places) mirror.set(place.venue.id, place);
        for (const id of goneIds) mirror.delete(id);
      }
      expect(mirror).toEqual(fresh);
    });
  };
}

async function mirrorVenue(viewer: Person, params: { id: string }) {
  const live = await viewer.connect();
  await live.send('screens.watch', { venueIds: [params.id] });
  const first = await viewer.call('GET /venues/:id', { params });
  return async () => {
    const fresh = await viewer.call('GET /venues/:id', { params });
    await eventually(() => {
      const venue = live.received('venue.changed').at(-1)?.venue;
      expect({ ...first, ...venue, ...live.received('venue.now').at(-1) }).toMatchObject(fresh);
    });
  };
}

test('after each action, Places and a venue plus their events equal a fresh fetch', async () => {
  const [author, friend, reader] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const moderator = await server.moderator();
  const venue = await addVenue(reader);
  await befriend(reader, friend);
  const checks = [
    await mirrorPlaces(reader, localView(venue)),
    await mirrorPlaces(reader, { scope: 'global', radar: true }),
    await mirrorPlaces(moderator, localView(venue)),
    await mirrorVenue(reader, venue),
    await mirrorVenue(moderator, venue),
  ];
  const nextDoor = await addVenue(reader, venue);
  let [postId, laterId, partyId] = ['', '', ''];
  for (const act of [
    async () => (postId = (await post(friend, venue, { music: 'House' })).id),
    () => post(author, venue, { occupancy: 'packed', queue: 'long' }),
    () => friend.call('PUT /me', { body: { displayName: 'Renamed' } }),
    async () => (laterId = (await post(friend, nextDoor)).id),
    () => friend.call('DELETE /posts/:id', { params: { id: laterId } }),
    async () => (partyId = (await listParty(server, reader, venue, -HOUR_MS)).id),
    () => reader.call('POST /parties/:id/cancel', { params: { id: partyId } }),
    () => moderator.call('PUT /venues/:id', { params: venue, body: { ...venue, name: 'New' } }),
    () => friend.call('DELETE /posts/:id', { params: { id: postId } }),
    () => author.call('DELETE /me'),
  ]) {
    await act();
    await Promise.all(checks.map((check) => check()));
  }
});

test('a burst is one reading, for those who can be showing it and may see its posts', async () => {
  const [author, reader, blocked] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const venue = await addVenue(author);
  await reader.put(`/radar/venue/${venue.id}`);
  await author.put(`/blocks/${blocked.id}`);
  const watch = async (viewer: Person, event: string, payload: object) => {
    const live = await viewer.connect();
    await live.send(event, payload);
    return live;
  };
  const places = await watch(reader, 'feed.watch', { ...localView(venue), places: true });
  const radar = await watch(reader, 'screens.watch', { radar: true });
  const others = [
    await watch(reader, 'feed.watch', localView(venue)),
    await watch(reader, 'feed.watch', { ...localView(newTown()), places: true }),
    await watch(await server.signUp(), 'screens.watch', { radar: true }),
    await watch(blocked, 'feed.watch', { ...localView(venue), places: true }),
    await watch(blocked, 'screens.watch', { venueIds: [venue.id] }),
  ];

  const inputs = await Promise.all(Array.from({ length: 6 }, () => postInput(author, venue)));
  // One transaction makes it a burst however slow the machine is.
  await transact(server.context, async (tx) => {
    for (const input of inputs) await createPost(tx, author, input);
  });
  await radar.next('venue.now', ({ summary }) => summary.postCount === inputs.length);
  await places.next('places.changed');
  expect(radar.received('venue.now').length).toBeLessThan(inputs.length);
  for (const live of others) {
    await live.settle();
    expect([...live.received('places.changed'), ...live.received('venue.now')]).toEqual([]);
  }
});
