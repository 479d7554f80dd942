import { describe, expect, test } from 'vitest';
import { FeedMirror } from '../support/feed-mirror';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, localView, post, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

/** Two friends, a venue on the viewer's Radar, and one post there by the subject. */
async function scene() {
  const [viewer, subject] = [await server.signUp(), await server.signUp()];
  const venue = await addVenue(viewer);
  await befriend(viewer, subject);
  await viewer.put(`/radar/venue/${venue.id}`);
  const shown = await post(subject, venue);
  const local = `scope=local&lat=${venue.lat}&lng=${venue.lng}`;
  const paths = [
    ...['scope=global', local, 'radar=true', `${local}&radar=true`].map((view) => `/feed?${view}`),
    `/feed?${local}&vibe=lively`,
    `/places?${local}`,
    `/feed/hot?${local}`,
    `/posts/${shown.id}`,
    `/venues/${venue.id}`,
    `/venues/${venue.id}/posts`,
    `/users?q=${subject.username}`,
    `/users/${subject.id}`,
    `/users/${subject.id}/posts`,
    '/radar',
  ];

  /** The paths whose reply holds any trace of the subject or their post. */
  async function traces() {
    const marks = new RegExp([subject.id, shown.id, shown.photoKey].join('|'));
    const replies = await Promise.all(paths.map((path) => viewer.get(path)));
    return paths.filter((_, index) => marks.test(JSON.stringify(replies[index]!.body)));
  }
  expect(await traces()).toEqual(paths);
  return { viewer, subject, venue, shown, paths, traces };
}

const block = (blocker: Person, { id }: Person) =>
  blocker.call('PUT /blocks/:userId', { params: { userId: id } });

describe.each([
  ['the viewer blocks', (viewer: Person, subject: Person) => [viewer, subject] as const],
  ['the viewer is blocked', (viewer: Person, subject: Person) => [subject, viewer] as const],
])('when %s', (_name, sides) => {
  test('no route shows the other, until the block is lifted', async () => {
    const { viewer, subject, venue, shown, paths, traces } = await scene();
    const [blocker, blocked] = sides(viewer, subject);
    await block(blocker, blocked);
    expect(await traces()).toEqual([]);
    expect((await viewer.call('GET /radar')).venues[0]!.summary.postCount).toBe(0);
    expect((await viewer.call('GET /venues/:id', { params: venue })).occupancyHistory).toEqual([]);
    for (const path of [
      `/posts/${shown.id}/like`,
      `/friends/${subject.id}`,
      `/radar/user/${subject.id}`,
    ]) {
      expect((await viewer.put(path)).status).toBe(404);
    }
    expect(idsOf((await blocker.call('GET /blocks')).items)).toEqual([blocked.id]);
    expect((await blocked.call('GET /blocks')).items).toEqual([]);

    await blocked.delete(`/blocks/${blocker.id}`);
    expect(await traces()).toEqual([]);
    await blocker.delete(`/blocks/${blocked.id}`);
    const forFriends = ['/radar', `/users/${subject.id}/posts`];
    expect(await traces()).toEqual(paths.filter((path) => !forFriends.includes(path)));
    expect((await viewer.call('GET /users/:id', { params: subject })).friendship).toBe('none');
  });

  test("no event carries the other's posts", async () => {
    const { viewer, subject, venue, shown } = await scene();
    const [live, witness] = [await viewer.connect(), await subject.connect()];
    await live.send('feed.watch', { scope: 'global' });
    await live.send('screens.watch', { venueIds: [venue.id], countedPostIds: [shown.id] });
    await witness.send('screens.watch', { countedPostIds: [shown.id] });
    await block(...sides(viewer, subject));
    expect(await live.next('person.changed')).toEqual({ userId: subject.id });
    await live.settle();
    live.events.length = 0;

    await post(subject, venue);
    await subject.put('/me', { displayName: 'Renamed' });
    await subject.put(`/posts/${shown.id}/like`);
    await witness.next('like.changed');
    await subject.delete(`/posts/${shown.id}`);
    await witness.next('post.removed');
    await live.settle();
    expect(live.events.filter(({ name }) => /^(post|like|venue)\./.test(name))).toEqual([]);
    expect(JSON.stringify(live.events)).not.toContain('Renamed');
  });
});

test('a block that races a friend request leaves no friendship', async () => {
  const [a, b] = [await server.signUp(), await server.signUp()];
  await a.put(`/friends/${b.id}`);
  await Promise.all([b.put(`/friends/${a.id}`), block(a, b)]);
  await a.delete(`/blocks/${b.id}`);
  expect((await a.call('GET /users/:id', { params: b })).friendship).toBe('none');
});

test('a block hides nothing from anyone else', async () => {
  const { viewer, subject, venue, shown } = await scene();
  await block(viewer, subject);
  expect(await wholeFeed(await server.signUp(), localView(venue))).toEqual([shown]);
});

describe('moderation and deletion', () => {
  const report = (reporter: Person, targetKind: 'post' | 'user', { id }: { id: string }) =>
    reporter.call('POST /reports', { body: { targetKind, targetId: id, reason: 'Spam' } });

  async function resolve(target: { id: string }, action: 'ban' | 'dismiss') {
    const moderator = await server.moderator();
    const { items } = await moderator.call('GET /reports');
    const params = items.find((item) => item.targetId === target.id)!;
    await moderator.call('POST /reports/:id/resolution', { params, body: { action } });
    return moderator;
  }

  test('a reporter stops seeing the post, and then the person', async () => {
    const { viewer, subject, shown, traces } = await scene();
    await report(viewer, 'post', shown);
    expect(await traces()).toEqual([
      `/users?q=${subject.username}`,
      `/users/${subject.id}`,
      '/radar',
    ]);
    expect((await viewer.call('GET /radar')).friends[0]!.outAt).toBeNull();
    await report(viewer, 'user', subject);
    expect(await traces()).toEqual([]);
  });

  test('someone hidden pending review vanishes for all but themselves, until dismissal', async () => {
    const { viewer, subject, venue, shown, paths, traces } = await scene();
    const [theirs, own] = [
      await FeedMirror.open(viewer, localView(venue)),
      await FeedMirror.open(subject, localView(venue)),
    ];
    for (let count = 0; count < 3; count++) await report(await server.signUp(), 'user', subject);
    expect(await traces()).toEqual([]);
    expect([await theirs.expectCurrent(), await own.expectCurrent()]).toEqual([[], [shown]]);
    await resolve(subject, 'dismiss');
    expect(await traces()).toEqual(paths);
    expect(await theirs.expectCurrent()).toEqual([shown]);
  });

  test('a ban hides everything, the photo too, until it is lifted', async () => {
    const { viewer, subject, venue, shown, paths, traces } = await scene();
    const mirror = await FeedMirror.open(viewer, localView(venue));
    await report(await server.signUp(), 'user', subject);
    const moderator = await resolve(subject, 'ban');
    expect(await traces()).toEqual([]);
    expect(await mirror.live.next('post.removed')).toEqual({ postId: shown.id });
    expect((await viewer.get(`/media/${shown.photoKey}`)).status).toBe(404);
    await moderator.call('DELETE /bans/:userId', { params: { userId: subject.id } });
    expect(await traces()).toEqual(paths);
    expect(await mirror.expectCurrent()).toEqual([shown]);
  });

  test("a deleted account's posts and likes leave open feeds", async () => {
    const { viewer, subject, venue, traces } = await scene();
    const own = await post(viewer, venue);
    await subject.put(`/posts/${own.id}/like`);
    const mirror = await FeedMirror.open(viewer, localView(venue));
    await subject.call('DELETE /me');
    expect(await traces()).toEqual([]);
    expect(await mirror.expectCurrent()).toEqual([own]);
  });
});
