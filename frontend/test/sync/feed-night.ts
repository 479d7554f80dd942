import { DAY_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import { useEffect } from 'react';
import { expect } from 'vitest';
import { create } from 'zustand';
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
import { followLikeCount } from '../../src/queries/counted-posts';
import { useFeed } from '../../src/queries/feed';
import { currentOutlook, queryOf } from '../../src/queries/feed-view';
import { rankPlaces, usePlaces } from '../../src/queries/places';
import { useVenuePosts } from '../../src/queries/posts';
import { useRequestCount } from '../../src/queries/radar-edits';
import { chooseCity } from '../../src/store/slices/view';
import { comeToRest, eventually, openApp } from './app';

/** Enough for a second page. */
const OPENING_POSTS = 21;

const photo = await solidImage(16, 20).jpeg().toBuffer();
export const PHOTO_URI = `data:image/jpeg;base64,${photo.toString('base64')}`;

export function pick<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Stands for a card, which follows its post's count while it is mounted. */
function useCard(postId: string | undefined) {
  useEffect(() => (postId ? followLikeCount(postId) : undefined), [postId]);
  return postId;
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
  const useScroll = create(() => ({ top: 0 }));
  const app = await openApp(await Person.signIn(server, me.email), function useScreens() {
    const feed = useFeed(false);
    const { top } = useScroll();
    const [first, second, third] = feed.data?.items.slice(top) ?? [];
    const cardIds = [useCard(first?.id), useCard(second?.id), useCard(third?.id)];
    useRequestCount();
    return {
      feed,
      places: usePlaces('hot').data?.items,
      venue: { ...useVenuePosts(watchedId) },
      cardIds,
    };
  });
  chooseCity({ name: 'Town', country: 'Nowhere', ...town });

  /** Only a count that is on screen has to be current. */
  function asSeen(list: Post[] | undefined) {
    const { cardIds } = app.screens;
    return list?.map((one) => (cardIds.includes(one.id) ? one : { ...one, likeCount: 'unseen' }));
  }

  /** The app's copy must be the start of the server's list, and all of it if it claims to be. */
  function expectSame(held: Post[] | undefined, hasMore: boolean, fresh: Post[]) {
    expect(asSeen(held)).toEqual(asSeen(hasMore ? fresh.slice(0, held?.length) : fresh));
  }

  async function expectCacheToBeFresh() {
    await comeToRest();
    await eventually(async () => {
      const { area, radar, filters } = currentOutlook();
      const view = { ...area.query!, radar, ...filters };
      const freshFeed = await wholeFeed(me, view);
      const freshPlaces = await me.call('GET /places', { query: await queryOf(currentOutlook()) });
      const atVenue = (await wholeFeed(me, { scope: 'global' })).filter(
        ({ venue }) => venue.id === watchedId,
      );
      const { feed, venue, places = [] } = app.screens;
      expect(rankPlaces(places, 'hot', area, server.now().getTime())).toEqual(
        freshPlaces.items.map((place) => ({ ...place, distanceM: null })),
      );
      expectSame(feed.data?.items, feed.hasNextPage, freshFeed);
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
    /** Brings the card at this place in the feed to the top of the screen. */
    scrollTo: (top: number) => useScroll.setState({ top }),
    expectCacheToBeFresh,
  };
}

export type Night = Awaited<ReturnType<typeof startNight>>;
