import { DAY_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import { expect } from 'vitest';
import { Person } from '../../../backend/test/support/person';
import {
  addVenue,
  newTown,
  north,
  post,
  solidImage,
  wholeFeed,
} from '../../../backend/test/support/posting';
import type { TestServer } from '../../../backend/test/support/server';
import { useFeed } from '../../src/queries/feed';
import { currentFeedView } from '../../src/queries/feed-view';
import { useVenuePosts } from '../../src/queries/posts';
import { chooseCity } from '../../src/store/slices/view';
import { comeToRest, eventually, openApp } from './app';

/** Enough for a second page. */
const OPENING_POSTS = 21;

const photo = await solidImage(16, 20).jpeg().toBuffer();
export const PHOTO_URI = `data:image/jpeg;base64,${photo.toString('base64')}`;

export function pick<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** A day after the last: four people, two venues in town and one far away, and the app open. */
export async function startNight(server: TestServer) {
  await server.advance(DAY_MS + 60_000);
  const me = await server.signUp();
  const others = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const town = newTown();
  const venues = await Promise.all(
    [0, 2000, 60_000].map((metres) => addVenue(me, north(town, metres))),
  );
  const posts = await Promise.all(
    Array.from({ length: OPENING_POSTS }, (_, n) =>
      post(pick(others, n)!, pick(venues.slice(0, 2), n)!),
    ),
  );

  const watchedId = venues[0]!.id;
  const app = await openApp(await Person.signIn(server, me.email), function useScreens() {
    return { feed: { ...useFeed(false) }, venue: { ...useVenuePosts(watchedId) } };
  });
  chooseCity({ name: 'Town', country: 'Nowhere', ...town });

  /** The app's copy must be the start of the server's list, and all of it if it claims to be. */
  function expectSame(held: Post[] | undefined, hasMore: boolean, fresh: Post[]) {
    expect(held).toEqual(hasMore ? fresh.slice(0, held?.length) : fresh);
  }

  async function expectCacheToBeFresh() {
    await comeToRest();
    await eventually(async () => {
      const freshFeed = await wholeFeed(me, currentFeedView()!);
      const atVenue = (await wholeFeed(me, { scope: 'global' })).filter(
        ({ venue }) => venue.id === watchedId,
      );
      const { feed, venue } = app.screens;
      expectSame(feed.data?.posts, feed.hasNextPage, freshFeed);
      expectSame(venue.data, venue.hasNextPage, atVenue);
    });
  }

  return {
    app,
    /** The same account on another device. */
    me,
    others,
    venues,
    /** What the others have posted. */
    posts,
    /** What the app was asked to do. */
    wishes: { captions: [] as string[], likes: new Map<string, boolean>() },
    expectCacheToBeFresh,
  };
}

export type Night = Awaited<ReturnType<typeof startNight>>;
