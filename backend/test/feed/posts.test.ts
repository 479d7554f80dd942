import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { describe, expect, test } from 'vitest';
import { addVenue, idsOf, localView, north, post, postInput, wholeFeed } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

async function atVenue() {
  const author = await server.signUp();
  const venue = await addVenue(author);
  const send = async (fields: object = {}) =>
    author.post('/posts', await postInput(author, venue, fields));
  return { author, venue, send };
}

describe('posting', () => {
  test('keeps every tag, and shows nothing private', async () => {
    const { author, venue } = await atVenue();
    const tags = {
      occupancy: 'packed',
      vibe: 'wild',
      music: 'Techno',
      genderRatioWomenPct: 0,
      fromLibrary: true,
    } as const;
    const position = north(venue, 123);
    const created = await post(author, venue, { ...tags, caption: '  Go  ', position });
    expect(created).toMatchObject({ ...tags, caption: 'Go', likeCount: 0, locationVerified: true });
    expect(created.author).toEqual({
      id: author.id,
      username: author.username,
      displayName: author.displayName,
      avatarKey: null,
    });
    expect(JSON.stringify(created)).not.toContain(String(position.lat));
    expect(await author.call('GET /posts/:id', { params: created })).toEqual(created);
  });

  test.each([
    [499, undefined, true],
    [900, 1500, false],
    [900, 20, 422],
    [510, undefined, 422],
  ])('%i m away with accuracy %s gives %s', async (metres, accuracyM, outcome) => {
    const { venue, send } = await atVenue();
    const { status, body } = await send({ position: { ...north(venue, metres), accuracyM } });
    expect(status === 200 ? body.locationVerified : status).toBe(outcome);
  });

  test('with no position a post is unverified, and its ratio is unset', async () => {
    const { body } = await (await atVenue()).send();
    expect(body).toMatchObject({
      locationVerified: false,
      genderRatioWomenPct: null,
      caption: null,
    });
  });

  test('lengths count graphemes, and text stays as typed', async () => {
    const { send } = await atVenue();
    const family = '👨‍👩‍👧‍👦';
    for (const caption of [family.repeat(200), '<b>hi</b>', '100%_', "'; --", 'ليلة سعيدة']) {
      expect((await send({ caption })).body.caption).toBe(caption);
    }
    expect((await send({ caption: family.repeat(201) })).status).toBe(422);
    expect((await send({ music: 'x'.repeat(41) })).status).toBe(422);
  });

  test('refuses a bad ratio or an unknown venue, and the photo can be used again', async () => {
    const { author, venue } = await atVenue();
    const input = await postInput(author, venue);
    expect((await author.post('/posts', { ...input, genderRatioWomenPct: 55 })).status).toBe(422);
    expect((await author.post('/posts', { ...input, venueId: randomUUID() })).status).toBe(404);
    expect((await author.post('/posts', input)).status).toBe(200);
  });

  test('taggedAt is kept, but never lies ahead of the server', async () => {
    const { send } = await atVenue();
    const earlier = new Date(server.now().getTime() - HOUR_MS).toISOString();
    expect((await send({ taggedAt: earlier })).body.taggedAt).toBe(earlier);
    const { body } = await send({ taggedAt: '2999-01-01T00:00:00+02:00' });
    expect(body.taggedAt).toBe(body.createdAt);
    expect((await send({ taggedAt: '0000-01-01T00:00:00Z' })).status).toBe(200);
  });

  test('a client id sent many times at once makes one post', async () => {
    const { author, venue } = await atVenue();
    const body = await postInput(author, venue);
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() => author.call('POST /posts', { body })),
    );
    expect(new Set(idsOf(replies)).size).toBe(1);
    expect(await wholeFeed(author, localView(venue))).toEqual([replies[0]]);
  });

  test('a late retry does not bring a deleted post back', async () => {
    const { author, venue } = await atVenue();
    const body = await postInput(author, venue);
    const { id } = await author.call('POST /posts', { body });
    await author.call('DELETE /posts/:id', { params: { id } });
    const live = await author.connect();
    expect((await author.call('POST /posts', { body })).id).toBe(id);
    expect(await live.next('post.removed')).toEqual({ postId: id });
    expect(await wholeFeed(author, localView(venue))).toEqual([]);
  });
});

describe('the hourly limit', () => {
  test('holds under concurrent requests, counts deleted posts and spares retries', async () => {
    const { author, venue, send } = await atVenue();
    const inputs = await Promise.all(Array.from({ length: 16 }, () => postInput(author, venue)));
    const replies = await Promise.all(inputs.map((input) => author.post('/posts', input)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      ...Array(10).fill(200),
      ...Array(6).fill(429),
    ]);

    const accepted = replies.findIndex((reply) => reply.status === 200);
    expect((await author.post('/posts', inputs[accepted])).body).toEqual(replies[accepted]!.body);
    await author.call('DELETE /posts/:id', { params: replies[accepted]!.body });
    expect((await send()).status).toBe(429);
  });

  test('is a rolling window, and says when the next post fits', async () => {
    const { send } = await atVenue();
    await send();
    await server.advance(40 * MINUTE_MS);
    for (let count = 0; count < 9; count++) await send();
    const waitSeconds = Number((await send()).headers.get('retry-after'));
    expect(waitSeconds).toBeGreaterThan(18 * 60);
    expect(waitSeconds).toBeLessThanOrEqual(20 * 60);
    await server.advance(21 * MINUTE_MS);
    expect([(await send()).status, (await send()).status]).toEqual([200, 429]);
  });
});

describe('deleting', () => {
  test('is for the author alone, and can be repeated', async () => {
    const { author, venue } = await atVenue();
    const other = await server.signUp();
    const path = `/posts/${(await post(author, venue)).id}`;
    expect((await other.delete(path)).status).toBe(403);
    expect([(await author.delete(path)).status, (await author.delete(path)).status]).toEqual([
      204, 204,
    ]);
    for (const reply of [
      await author.get(path),
      await other.delete(path),
      await other.put(`${path}/like`),
    ]) {
      expect(reply.status).toBe(404);
    }
    expect((await other.call('GET /venues/:id', { params: venue })).summary.postCount).toBe(0);
  });
});

describe('likes', () => {
  test('state what is wanted, and show in the feed at once', async () => {
    const { author, venue } = await atVenue();
    const fan = await server.signUp();
    const params = await post(author, venue);
    const seenBy = async (person = fan) => (await wholeFeed(person, localView(venue)))[0];
    await seenBy();

    for (const [key, state] of [
      ['PUT /posts/:id/like', { likeCount: 1, likedByMe: true }],
      ['DELETE /posts/:id/like', { likeCount: 0, likedByMe: false }],
    ] as const) {
      expect([await fan.call(key, { params }), await fan.call(key, { params })]).toEqual([
        state,
        state,
      ]);
      expect(await seenBy()).toMatchObject(state);
      expect(await seenBy(author)).toMatchObject({ ...state, likedByMe: false });
    }
  });

  test('count exactly under concurrent taps', async () => {
    const { author, venue } = await atVenue();
    const fans = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    const params = await post(author, venue);
    await wholeFeed(author, localView(venue));
    await Promise.all([...fans, ...fans].map((fan) => fan.call('PUT /posts/:id/like', { params })));
    expect((await author.call('GET /posts/:id', { params })).likeCount).toBe(4);
    expect((await wholeFeed(author, localView(venue)))[0]!.likeCount).toBe(4);
  });
});
