import type { Venue } from '@nightlife/contract/schemas/venue';
import { beforeEach, expect, test } from 'vitest';
import { ban } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, hideByReports, localView, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let author: Person;
let friend: Person;
let stranger: Person;
let venue: Venue;

beforeEach(async () => {
  [author, friend, stranger] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
  ]);
  await befriend(author, friend);
  venue = await addVenue(friend);
});

function everythingSeenBy(viewer: Person, postId: string) {
  const local = `scope=local&lat=${venue.lat}&lng=${venue.lng}`;
  const paths = [
    `/feed?${local}`,
    `/feed/hot?${local}`,
    `/places?${local}`,
    `/posts/${postId}`,
    `/venues/${venue.id}`,
    `/venues/${venue.id}/posts`,
    `/posts/${postId}/likes`,
  ];
  return Promise.all(paths.map(async (path) => (await viewer.get(path)).body));
}

async function watchVenue(viewer: Person) {
  const live = await viewer.connect();
  await live.send('screens.watch', { venueIds: [venue.id] });
  return live;
}

const peopleSeenBy = async (viewer: Person) =>
  (await viewer.call('GET /places', { query: localView(venue) })).items[0]!.peopleCount;

test('friends see the author, strangers nothing of them, and a block changes nothing', async () => {
  const [toFriend, toStranger] = [await watchVenue(friend), await watchVenue(stranger)];
  const { id, clientId } = await post(author, venue, { named: false });
  expect(await toFriend.next('post.new')).toMatchObject({
    named: false,
    author: { id: author.id },
  });
  expect((await toFriend.next('venue.now')).friends).toMatchObject([{ id: author.id }]);
  expect((await toStranger.next('venue.now')).reading.peopleCount).toBe(1);
  expect(await toStranger.next('post.new')).toMatchObject({ id, author: null });

  const before = await everythingSeenBy(stranger, id);
  expect(JSON.stringify([before, toStranger.events])).not.toMatch(
    new RegExp([author.id, author.username, clientId].join('|')),
  );
  await stranger.put(`/blocks/${author.id}`);
  expect(await everythingSeenBy(stranger, id)).toEqual(before);
  await hideByReports(server, author);
  expect(await everythingSeenBy(stranger, id)).toEqual(before);
  expect((await stranger.put(`/posts/${id}/like`)).body).toEqual({ likeCount: 1, likedByMe: true });
});

test('the count of people does not tie an unnamed post to a named one', async () => {
  const named = await post(author, venue);
  await post(author, venue, { named: false });
  await post(author, venue, { named: false });
  expect([await peopleSeenBy(stranger), await peopleSeenBy(friend)]).toEqual([2, 1]);
  await author.call('PUT /posts/:id', { params: named, body: { named: false } });
  expect([await peopleSeenBy(stranger), await peopleSeenBy(friend)]).toEqual([2, 1]);
});

test('a name taken off leaves the screens of strangers, and only its author can take it off', async () => {
  const { id } = await post(author, venue);
  const [toFriend, toStranger] = [await watchVenue(friend), await watchVenue(stranger)];
  await everythingSeenBy(stranger, id);
  expect((await friend.put(`/posts/${id}`, { named: false })).status).toBe(403);
  for (let tap = 0; tap < 2; tap++) {
    expect((await author.put(`/posts/${id}`, { named: false })).body.named).toBe(false);
  }
  expect(await toStranger.next('post.changed')).toMatchObject({ id, named: false, author: null });
  expect(await toFriend.next('post.changed')).toMatchObject({ author: { id: author.id } });
  expect(JSON.stringify(await everythingSeenBy(stranger, id))).not.toContain(author.id);
  expect((await author.put(`/posts/${id}`, { named: true })).status).toBe(422);
});

test('strangers hear nothing when its author is renamed or hidden, and a ban removes it', async () => {
  const [toFriend, toStranger] = [await watchVenue(friend), await watchVenue(stranger)];
  const { id } = await post(author, venue, { named: false });
  for (const live of [toFriend, toStranger]) {
    await live.next('venue.now');
    live.events.length = 0;
  }
  await author.call('PUT /me', { body: { displayName: 'Renamed' } });
  expect((await toFriend.next('post.changed')).author?.displayName).toBe('Renamed');
  await toFriend.next('venue.now');
  await hideByReports(server, author);
  await toFriend.next('venue.now', ({ friends }) => friends.length === 0);
  await toStranger.settle();
  expect(toStranger.events).toEqual([]);

  await ban(await server.moderator(), author);
  expect(await toStranger.next('post.removed')).toEqual({ postId: id });
});
