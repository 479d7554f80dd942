import { beforeEach, describe, expect, test } from 'vitest';
import { hidePost, restorePost } from '../../src/services/posts/post-status';
import type { Person } from '../support/person';
import {
  addVenue,
  befriend,
  hideByReports,
  idsOf,
  localView,
  post,
  postInput,
  wholeFeed,
} from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let author: Person;
let reader: Person;

beforeEach(async () => {
  [author, reader] = await Promise.all([server.signUp(), server.signUp()]);
});

describe('withdrawing a post', () => {
  const withdraw = (person: Person, { clientId }: { clientId: string }) =>
    person.call('DELETE /sent-posts/:id', { params: { id: clientId } });

  test('deletes one that has arrived, for its author alone', async () => {
    const venue = await addVenue(author);
    const sent = await post(author, venue);
    await withdraw(reader, sent);
    expect(await wholeFeed(reader, localView(venue))).toHaveLength(1);
    await withdraw(author, sent);
    await withdraw(author, sent);
    expect(await wholeFeed(reader, localView(venue))).toEqual([]);
  });

  test('refuses one that arrives later, after a restart too', async () => {
    const input = await postInput(author, await addVenue(author));
    await withdraw(author, input);
    await server.restart();
    expect(await author.post('/posts', input)).toMatchObject({
      status: 409,
      body: { code: 'withdrawn' },
    });
  });

  test('leaves nothing when both requests arrive together', async () => {
    const venue = await addVenue(author);
    const inputs = await Promise.all(Array.from({ length: 5 }, () => postInput(author, venue)));
    await Promise.all(
      inputs.flatMap((input) => [author.post('/posts', input), withdraw(author, input)]),
    );
    expect(await wholeFeed(reader, localView(venue))).toEqual([]);
  });
});

test('someone hidden by reports is told so when they post', async () => {
  const input = await postInput(author, await addVenue(author));
  await hideByReports(server, author);
  expect(await author.post('/posts', input)).toMatchObject({
    status: 403,
    body: { code: 'under_review', message: expect.stringContaining('hidden') },
  });
});

test('its author alone sees who liked a post, latest first, but for those blocked', async () => {
  const params = await post(author, await addVenue(author));
  const fan = await server.signUp();
  for (const person of [reader, fan]) await person.call('PUT /posts/:id/like', { params });
  const likers = async () => idsOf((await author.call('GET /posts/:id/likes', { params })).items);
  expect(await likers()).toEqual([fan.id, reader.id]);
  expect((await reader.get(`/posts/${params.id}/likes`)).status).toBe(403);
  await fan.put(`/blocks/${author.id}`);
  expect(await likers()).toEqual([reader.id]);
});

test("a post's changes reach Activity live: a friend's when it comes and goes, mine when liked", async () => {
  const [me, friend] = [reader, author];
  await befriend(me, friend);
  const [venue, live] = [await addVenue(me), await me.connect()];
  async function expectRows(subject: { id: string }, kinds: string[]) {
    await live.next(
      'activity.changed',
      ({ subjectId, items }) =>
        subjectId === subject.id &&
        items
          .map(({ kind }) => kind)
          .sort()
          .join() === kinds.join(),
    );
  }

  const theirs = await post(friend, venue);
  await expectRows(friend, ['friend_accepted', 'friend_out']);
  await hidePost(server.context, theirs.id);
  await expectRows(friend, ['friend_accepted']);
  await restorePost(server.context, theirs.id);
  await expectRows(friend, ['friend_accepted', 'friend_out']);
  await friend.delete(`/sent-posts/${theirs.clientId}`);
  await expectRows(friend, ['friend_accepted']);

  const mine = await post(me, venue, { named: false });
  await friend.put(`/posts/${mine.id}/like`);
  await expectRows(mine, ['like']);
  await me.delete(`/posts/${mine.id}`);
  await expectRows(mine, []);
});
