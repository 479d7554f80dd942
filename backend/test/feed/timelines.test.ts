import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dayAreas } from '../../src/services/feed/recent-posts';
import { WORLD } from '../../src/services/feed/view';
import { cachesStale } from '../../src/services/plumbing/signals';
import { hidePost, restorePost } from '../../src/services/posts/post-status';
import type { Person } from '../support/person';
import {
  addVenue,
  ago,
  befriend,
  idsOf,
  localView,
  newTown,
  north,
  passTime,
  post,
  signUpMany,
  wholeFeed,
} from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

test('what is held after changes that race its loading equals what is stored', async () => {
  const [reader, ...authors] = (await signUpMany(server, 4)) as [Person, Person, Person, Person];
  const [moderator, town] = [await server.moderator(), newTown()];
  const [bar, club] = [await addVenue(reader, town), await addVenue(reader, north(town, 20_000))];
  await befriend(reader, authors[0]);
  const look = () =>
    Promise.all([
      ...[localView(town), { scope: 'global' as const }].flatMap((query) => [
        wholeFeed(reader, query),
        wholeFeed(reader, { ...query, music: ['techno'], radar: true }),
        reader.call('GET /places', { query }),
      ]),
      ...[bar, club].map(async ({ id }) => (await reader.get(`/venues/${id}`)).body),
    ]);
  const lookAfresh = () => {
    cachesStale.send(server.context, null);
    return look();
  };
  async function race<Result>(changes: Promise<Result>[]) {
    const [results] = await Promise.all([Promise.all(changes), lookAfresh().then(look)]);
    expect(await look()).toEqual(await lookAfresh());
    return results;
  }

  const posts = await race(
    authors.flatMap((author, index) =>
      [0, 100, 170, 190, 23 * 60, 25 * 60].map(async (minutes) => {
        const fields = { taggedAt: ago(server, minutes * MINUTE_MS), music: 'Techno' };
        return { author, id: (await post(author, index ? bar : club, fields)).id };
      }),
    ),
  );
  expect(await wholeFeed(reader, localView(town))).toHaveLength(15);
  const every = (step: number) => posts.filter((_, index) => index % step === 0);
  await race<unknown>([
    ...posts.map(({ id }) => reader.put(`/posts/${id}/like`)),
    ...every(2).map(({ id }) => hidePost(server.context, id)),
    ...every(3).map(({ author, id }) => author.put(`/posts/${id}`, { named: false })),
  ]);
  await race<unknown>([
    ...every(2).map(({ id }) => restorePost(server.context, id)),
    ...every(5).map(({ author, id }) => author.delete(`/posts/${id}`)),
    authors[0].call('PUT /me', { body: { displayName: 'Renamed' } }),
    moderator.call('PUT /venues/:id', {
      params: club,
      body: { name: 'Moved', ...north(town, -20_000) },
    }),
  ]);
  expect(await wholeFeed(reader, localView(town))).toHaveLength(12);
  await race([authors[1].delete('/me'), moderator.delete(`/venues/${club.id}`)]);
  expect(await wholeFeed(reader, localView(town))).toHaveLength(4);
});

test('a server that is cut off stays current, and those who ask together share a load', async () => {
  const author = await server.signUp();
  const venue = await addVenue(author);
  const link = vi.spyOn(server.context.bus, 'isConnected').mockReturnValue(false);
  onTestFinished(() => link.mockRestore());
  const places = async () => (await author.call('GET /places', { query: localView(venue) })).items;
  expect(await places()).toEqual([]);
  await post(author, venue);
  expect(await places()).toMatchObject([{ peopleCount: 1 }]);

  const load = () => dayAreas.get(server.context, WORLD);
  const [first, second] = await Promise.all([load(), load()]);
  expect(second).toBe(first);
  expect(await load()).not.toBe(first);
});

test('posts that aged out come back, in order, when the dev clock is set back', async () => {
  const [author, town] = [await server.signUp(), newTown()];
  const [bar, club] = [await addVenue(author, town), await addVenue(author, town)];
  const packed = await post(author, club, { occupancy: 'packed' });
  const quiet = await post(author, bar, { occupancy: 'quiet', taggedAt: ago(server, HOUR_MS) });
  const query = localView(town);
  const look = async () => ({
    posts: idsOf(await wholeFeed(author, query)),
    places: (await author.call('GET /places', { query })).items.map(({ venue }) => venue.id),
  });
  const tonight = { posts: [packed.id, quiet.id], places: [club.id, bar.id] };
  expect(await look()).toEqual(tonight);

  passTime(server, 25 * HOUR_MS);
  // It takes a change to make the server let go of old posts.
  await author.delete(`/posts/${(await post(author, bar)).id}`);
  expect(await look()).toEqual({ posts: [], places: [] });
  await server.advance(-25 * HOUR_MS);
  expect(await look()).toEqual(tonight);
  await server.advance(-365 * DAY_MS);
  expect(await look()).toEqual(tonight);
});
