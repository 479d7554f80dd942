import { DAY_MS } from '@nightlife/contract/limits';
import { describe, expect, test } from 'vitest';
import { setLike } from '../../src/services/posts/likes';
import { hidePost, restorePost } from '../../src/services/posts/post-status';
import { transact } from '../../src/services/plumbing/transact';
import { FeedMirror } from '../support/feed-mirror';
import type { Person } from '../support/person';
import {
  addVenue,
  befriend,
  idsOf,
  localView,
  newTown,
  north,
  post,
  signUpMany,
} from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

async function watching(person: Person, event: string, payload: object) {
  const live = await person.connect();
  expect(await live.send(event, payload)).toEqual({ ok: true });
  return live;
}

test('after each action, the old feed plus its events equals a fresh fetch', async () => {
  const [author, friend, reader] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const [here, away] = [await addVenue(author), await addVenue(author)];
  const views = [
    localView(here),
    localView(here, true),
    { scope: 'global' },
    { scope: 'global', radar: true },
  ] as const;
  const mirrors = await Promise.all([
    ...views.map((view) => FeedMirror.open(reader, view)),
    FeedMirror.open(author, views[2]),
  ]);
  let id = '';

  const actions = [
    async () => ({ id } = await post(author, here)),
    () => post(friend, away),
    () => befriend(reader, friend),
    () => post(friend, here),
    () => reader.put(`/radar/venue/${here.id}`),
    () => reader.put(`/posts/${id}/like`),
    () => friend.put(`/posts/${id}/like`),
    () => hidePost(server.context, id),
    () => restorePost(server.context, id),
    () => reader.delete(`/posts/${id}/like`),
    () => author.put('/me', { displayName: 'Renamed' }),
    () => author.put(`/posts/${id}`, { named: false }),
    () => author.put(`/blocks/${reader.id}`),
    () => post(author, here),
    () => author.delete(`/blocks/${reader.id}`),
    () =>
      post(author, here, { taggedAt: new Date(server.now().getTime() - 2 * DAY_MS).toISOString() }),
    () => author.delete(`/posts/${id}`),
    () => reader.delete(`/radar/venue/${here.id}`),
    () => post(author, here),
    () => friend.delete(`/friends/${reader.id}`),
  ];
  let feeds: unknown[][] = [];
  for (const act of actions) {
    await act();
    feeds = await Promise.all(mirrors.map((mirror) => mirror.expectCurrent()));
  }
  expect(feeds.map((feed) => feed.length)).toEqual([3, 0, 4, 0, 4]);
});

describe('audiences', () => {
  test('a post, a change to it and its removal reach only those who can be showing it', async () => {
    const [author, reader] = (await signUpMany(server, 2)) as [Person, Person];
    const venue = await addVenue(author);
    const showing = [
      await watching(reader, 'feed.watch', localView(north(venue, 24_000))),
      await watching(reader, 'feed.watch', { scope: 'global' }),
      await watching(reader, 'screens.watch', { venueIds: [venue.id] }),
      await author.connect(),
    ];
    const movedOn = await watching(reader, 'feed.watch', { scope: 'global' });
    await movedOn.send('screens.watch', { venueIds: [venue.id] });
    await movedOn.send('feed.watch', localView(newTown()));
    await movedOn.send('screens.watch', {});
    const others = [
      movedOn,
      await watching(reader, 'feed.watch', localView(north(venue, 26_000))),
      await watching(reader, 'feed.watch', localView(venue, true)),
    ];

    const created = await post(author, venue);
    const postId = created.id;
    for (const live of showing) expect(await live.next('post.new')).toEqual(created);
    showing.push(await watching(reader, 'screens.watch', { postIds: [postId] }));
    await author.put('/me', { displayName: 'Renamed' });
    for (const live of showing)
      expect((await live.next('post.changed')).author?.displayName).toBe('Renamed');
    await author.delete(`/posts/${postId}`);
    for (const live of showing) expect(await live.next('post.removed')).toEqual({ postId });

    for (const live of others) {
      await live.settle();
      expect(live.events).toEqual([]);
    }
  });

  test('a Radar watcher follows Radar changes with no new watch', async () => {
    const [author, reader] = (await signUpMany(server, 2)) as [Person, Person];
    const venue = await addVenue(author);
    const live = await watching(reader, 'feed.watch', { scope: 'global', radar: true });
    const witness = await author.connect();
    const postAndDeliver = async () => {
      const created = await post(author, venue);
      await witness.next('post.new');
      await live.settle();
      return created;
    };
    await postAndDeliver();
    await reader.put(`/radar/venue/${venue.id}`);
    const whileWatched = await postAndDeliver();
    await reader.delete(`/radar/venue/${venue.id}`);
    await postAndDeliver();
    expect(idsOf(live.received('post.new'))).toEqual([whileWatched.id]);
  });

  test('a bad watch is refused with a reason', async () => {
    const live = await (await server.signUp()).connect();
    expect(await live.send('feed.watch', { scope: 'local' })).toMatchObject({
      ok: false,
      message: 'The Local view needs lat and lng.',
    });
    expect(await live.send('screens.watch', { postIds: ['junk'] })).toMatchObject({ ok: false });
  });
});

test('a burst of likes arrives as its last count', async () => {
  const [author, ...fans] = (await signUpMany(server, 7)) as [Person, ...Person[]];
  const { id } = await post(author, await addVenue(author));
  const live = await author.connect();
  await live.send('screens.watch', { countedPostIds: [id] });
  // One transaction makes it a burst however slow the machine is.
  await transact(server.context, async (tx) => {
    for (const fan of fans) await setLike(tx, fan, id, true);
  });
  await live.next('like.changed', ({ likeCount }) => likeCount === fans.length);
  await author.delete(`/posts/${id}`);
  await live.next('post.removed');
  expect(live.received('like.changed').length).toBeLessThanOrEqual(2);
});

test('an open Radar hears of its friends and venues anywhere, once each, and of no others', async () => {
  const [reader, friend, stranger] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const [followed, other] = [await addVenue(stranger), await addVenue(stranger)];
  await befriend(reader, friend);
  await reader.put(`/radar/venue/${followed.id}`);
  const live = await watching(reader, 'screens.watch', { radar: true });
  await live.send('feed.watch', localView(followed));

  await post(stranger, other);
  const expected = [await post(stranger, followed), await post(friend, other)];
  await live.next('post.new', ({ id }) => id === expected[1]!.id);

  expect(idsOf(live.received('post.new'))).toEqual(idsOf(expected));
});
