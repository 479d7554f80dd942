import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_COUNTED_POSTS } from '@nightlife/contract/limits';
import { expect, test } from 'vitest';
import { countedPostsOf } from '../../src/realtime/counted-posts';
import { hidePost, restorePost } from '../../src/services/posts/post-status';
import { eventually, type LiveClient } from '../support/live-client';
import { ban } from '../support/partying';
import { addVenue, localView, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

async function name(live: LiveClient, countedPostIds: string[], others: object = {}) {
  expect(await live.send('screens.watch', { ...others, countedPostIds })).toEqual({ ok: true });
}

async function openScene() {
  const [author, reader, fan] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
  ]);
  const venue = await addVenue(author);
  const [{ id: postId }, { id: markerId }] = [await post(author, venue), await post(fan, venue)];
  const like = (person = fan) => person.call('PUT /posts/:id/like', { params: { id: postId } });

  /** Counts go out in order, so once a later one is in, all that was due has come. */
  async function heardBy(live: LiveClient) {
    const witness = await fan.connect();
    await name(witness, [markerId]);
    await fan.put(`/posts/${markerId}/like`);
    await witness.next('like.changed', (heard) => heard.postId === markerId && heard.likeCount > 0);
    witness.events.length = 0;
    await fan.delete(`/posts/${markerId}/like`);
    await witness.next('like.changed', (heard) => heard.postId === markerId && !heard.likeCount);
    await live.settle();
    const heard = live.received('like.changed').filter((event) => event.postId === postId);
    live.events.length = 0;
    return heard.map(({ likeCount }) => likeCount);
  }
  return { author, reader, fan, venue, postId, like, heardBy };
}

test('a socket that names its posts gets no other count, whatever else it watches', async () => {
  const { author, reader, venue, postId, like, heardBy } = await openScene();
  await reader.put(`/radar/venue/${venue.id}`);
  const [local, global, screens] = [
    await reader.connect(),
    await reader.connect(),
    await reader.connect(),
  ];
  const own = await author.connect();
  await local.send('feed.watch', localView(venue));
  await name(local, []);
  await name(global, [randomUUID()]);
  await global.send('feed.watch', { scope: 'global' });
  await name(screens, [], { venueIds: [venue.id], postIds: [postId], radar: true });
  await name(own, []);

  await like();
  const sockets = [local, global, screens, own];
  for (const live of sockets) expect(await heardBy(live)).toEqual([]);

  const { id } = await post(author, venue);
  await author.delete(`/posts/${postId}`);
  for (const live of sockets) {
    expect(await live.next('post.new')).toMatchObject({ id });
    expect(await live.next('post.removed')).toEqual({ postId });
  }
});

test('a post brings its count when it is named, and each change until it is dropped', async () => {
  const { author, reader, postId, like, heardBy } = await openScene();
  const live = await reader.connect();
  await name(live, [postId]);
  expect(await heardBy(live)).toEqual([]);
  await like();
  expect(await heardBy(live)).toEqual([1]);
  await name(live, [randomUUID(), postId]);
  expect(await heardBy(live)).toEqual([]);

  await name(live, []);
  await like(author);
  expect(await heardBy(live)).toEqual([]);
  await name(live, [postId]);
  expect(await heardBy(live)).toEqual([2]);
});

test('a count that fell back to nothing is sent, to the newcomer alone', async () => {
  const { reader, fan, venue, postId, like, heardBy } = await openScene();
  const [earlier, plain, live] = [
    await reader.connect(),
    await reader.connect(),
    await reader.connect(),
  ];
  await name(earlier, [postId]);
  await plain.send('feed.watch', localView(venue));
  await like();
  await fan.delete(`/posts/${postId}/like`);
  for (const other of [earlier, plain]) await heardBy(other);

  await name(live, [postId]);
  expect(await heardBy(live)).toEqual([0]);
  for (const other of [earlier, plain]) expect(await heardBy(other)).toEqual([]);
});

test('a watch with no list gets no counts', async () => {
  const { reader, venue, postId, like, heardBy } = await openScene();
  const live = await reader.connect();
  await name(live, [postId]);
  await live.send('feed.watch', localView(venue));
  await live.send('screens.watch', {});
  await like();
  expect(await heardBy(live)).toEqual([]);
});

type Scene = Awaited<ReturnType<typeof openScene>>;

const VANISHINGS: Record<string, (scene: Scene) => Promise<unknown>> = {
  'the reader blocks its author': ({ reader, author }) => reader.put(`/blocks/${author.id}`),
  'its author blocks the reader': ({ reader, author }) => author.put(`/blocks/${reader.id}`),
  'the reader reports it': ({ reader, postId }) =>
    reader.post('/reports', { targetKind: 'post', targetId: postId, reason: 'Spam' }),
  'it is hidden': ({ postId }) => hidePost(server.context, postId),
  'it is deleted': ({ author, postId }) => author.delete(`/posts/${postId}`),
  'its author is banned': async ({ author }) => ban(await server.moderator(), author),
  async 'its author is banned a day later'({ author }) {
    await server.advance(DAY_MS + 60_000);
    await ban(await server.moderator(), author);
  },
};

test.each(Object.entries(VANISHINGS))('naming a post tells nothing once %s', async (_, vanish) => {
  const scene = await openScene();
  const { reader, fan, postId, like, heardBy } = scene;
  const before = await reader.connect();
  await name(before, [postId]);
  // Naming has a batch of its own, which would repeat the count if the like got ahead of it.
  expect(await heardBy(before)).toEqual([]);
  await like();
  expect(await heardBy(before)).toEqual([1]);

  await vanish(scene);
  const live = await reader.connect();
  await name(live, [postId]);
  expect(await heardBy(live)).toEqual([]);
  await fan.delete(`/posts/${postId}/like`);
  expect(await heardBy(live)).toEqual([]);
});

test('a post that comes back after a review is counted again', async () => {
  const { reader, postId, like, heardBy } = await openScene();
  const live = await reader.connect();
  await hidePost(server.context, postId);
  await name(live, [postId]);
  expect(await heardBy(live)).toEqual([]);
  await restorePost(server.context, postId);
  await like();
  expect(await heardBy(live)).toEqual([1]);
});

test('a list that no screen could hold is refused', async () => {
  const live = await (await server.signUp()).connect();
  const countedPostIds = Array.from({ length: MAX_COUNTED_POSTS + 1 }, () => randomUUID());
  expect(await live.send('screens.watch', { countedPostIds })).toMatchObject({ code: 'invalid' });
  await name(live, countedPostIds.slice(1));
});

test('a closed socket leaves no list behind', async () => {
  const [live, postId] = [await (await server.signUp()).connect(), randomUUID()];
  const naming = () => countedPostsOf(server.context).socketsNaming(postId);
  live.socket.emit('screens.watch', { countedPostIds: [postId, postId] });
  await eventually(() => expect(naming()).toHaveLength(1));
  live.close();
  await eventually(() => expect(naming()).toEqual([]));
});
