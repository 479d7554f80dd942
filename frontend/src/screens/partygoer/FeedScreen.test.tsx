import { DAY_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { device, moveDevice, storedText } from '../../../test/fake-device';
import { refusal, server } from '../../../test/fake-server';
import { press, scrollFeedTo } from '../../../test/feed-gestures';
import {
  ada,
  aPost,
  aVenueRef,
  ben,
  deferred,
  listOf,
  minutesAgo,
  personOf,
} from '../../../test/fixtures';
import {
  currentRoute,
  emit,
  goOffline,
  goOnline,
  killApp,
  renderScreen,
  settle,
} from '../../../test/render';
import * as headings from '../../components/feed/PostHeading';
import { acceptOwnPost, listedPosts } from '../../queries/posts';
import { useOverlays } from '../../store/slices/overlays';
import { FeedScreen } from './FeedScreen';

const LAGOS = { name: 'Lagos', country: 'Nigeria', lat: 6.45407, lng: 3.39467 };

const postAt = (name: string, minutes = 0) =>
  aPost({ venue: aVenueRef({ name }), createdAt: minutesAgo(minutes) });

describe('what the feed shows', () => {
  it('invites the first post when there is none nearby', async () => {
    await renderScreen(FeedScreen);
    await screen.findByText("No one's posting nearby yet — be the first");
    await press('button', 'Take a photo');
    expect(currentRoute().name).toBe('Camera');
  });

  it('leads from an empty Local to Global', async () => {
    await renderScreen(FeedScreen);
    await screen.findByText('See other cities');
    await press('button', 'See other cities');
    expect(await screen.findByText("No one's posting yet — be the first")).toBeOnTheScreen();
  });

  it('shows a post with its distance and every tag, a ratio of 0 included', async () => {
    const tags = {
      occupancy: 'packed',
      vibe: 'wild',
      music: 'Techno',
      queue: 'short',
      genderRatioWomenPct: 0,
    } as const;
    const venue = aVenueRef({ lat: 52.53 });
    const marks = { locationVerified: false, fromLibrary: true, createdAt: minutesAgo(50) };
    server.on('GET /feed', listOf([aPost({ ...tags, ...marks, venue, caption: '<b>hi</b>' })]));
    await renderScreen(FeedScreen);

    const texts = ['Berlin · 1.1 km', 'Packed', 'Wild', 'Techno', '0% women', '50 min ago'];
    for (const text of [
      ...texts,
      'Short queue',
      'Location unverified',
      'From library',
      '<b>hi</b>',
    ]) {
      expect(within(await screen.findByTestId(/^post-/)).getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens a profile with the post that led there, and none from an unnamed post', async () => {
    const named = postAt('Named', 1);
    server.on('GET /feed', listOf([aPost({ author: null, named: false }), named]));
    await renderScreen(FeedScreen);
    await screen.findByText('Someone there');
    await press('link', /profile$/);
    expect(currentRoute()).toEqual({
      name: 'Profile',
      params: { userId: ben.id, postId: named.id },
    });
  });

  it('asks for the next page at the end of the list', async () => {
    server.on('GET /feed', ({ query }) =>
      query.cursor === 'older' ? listOf([postAt('Older', 9)]) : listOf([postAt('Newer')], 'older'),
    );
    await renderScreen(FeedScreen);
    await screen.findByText('Older');
    expect(screen.getByText("That's the last 24 hours")).toBeOnTheScreen();
  });

  it('says why it did not load, and tries again', async () => {
    server.on('GET /feed', () => Promise.reject(refusal(429, 'Not tonight.')));
    await renderScreen(FeedScreen);
    await screen.findByText('Not tonight.');
    server.on('GET /feed', listOf([postAt('Back Room')]));
    await press('button', 'Try again');
    await screen.findByText('Back Room');
  });
});

describe('choosing the view', () => {
  it('reads with a rounded position, and stores none of it', async () => {
    device.position = { lat: 52.481234, lng: 13.371987 };
    server.on('GET /feed', listOf([postAt('Back Room')]));
    await renderScreen(FeedScreen);
    await waitFor(async () => expect(await storedText()).toContain('Back Room'));

    const view = { scope: 'local', lat: 52.481, lng: 13.372, radar: false };
    expect(server.calls('GET /feed').at(-1)?.query).toEqual(view);
    expect(server.heard).toContainEqual({ name: 'feed.watch', payload: { ...view, places: true } });
    expect(await storedText()).not.toMatch(/52\.481|13\.37/);
  });

  it('follows the phone while the app stays open', async () => {
    server.on('GET /feed', ({ query }) => listOf([postAt(query.lat === 52.52 ? 'Here' : 'There')]));
    await renderScreen(FeedScreen);
    await screen.findByText('Here');
    await act(async () => moveDevice({ lat: 53.55, lng: 10 }));
    await screen.findByText('There');
    expect(server.heard).toContainEqual({
      name: 'feed.watch',
      payload: expect.objectContaining({ lat: 53.55 }),
    });
  });

  it('offers a city when location is denied', async () => {
    device.locationPermission = 'denied';
    server.on('GET /cities', listOf([LAGOS]));
    await renderScreen(FeedScreen);
    await press('button', 'Choose a city');
    await press('button', /Lagos/);

    await screen.findByRole('button', { name: 'Lagos. Change city' });
    expect(server.calls('GET /feed').map(({ query }) => query.lat)).toEqual([6.454]);
  });

  it('measures from the phone in a picked city', async () => {
    server.on(
      'GET /cities',
      listOf([{ name: 'Potsdam', country: 'Germany', lat: 52.4, lng: 13.07 }]),
    );
    server.on('GET /feed', ({ query }) =>
      listOf(query.lat === 52.4 ? [aPost({ venue: aVenueRef({ lat: 52.45, lng: 13.2 }) })] : []),
    );
    await renderScreen(FeedScreen);
    await press('button', /Change city/);
    await press('button', /Germany/);
    await screen.findByText('Berlin · 16 km');

    await killApp();
    await renderScreen(FeedScreen);
    expect(await screen.findByText('Berlin · 16 km')).toBeOnTheScreen();
  });

  it('says when Local hides Radar posts, and keeps the chosen view over a restart', async () => {
    server.on('GET /feed', ({ query: { scope, radar } }) =>
      radar && scope === 'global'
        ? listOf([postAt('Far Away')])
        : { ...listOf([]), radarPostsElsewhere: radar },
    );
    await renderScreen(FeedScreen);
    await press('checkbox', 'My Radar');
    await screen.findByText('Quiet on your Radar');
    await press('button', 'Show Global');
    await screen.findByText('Far Away');

    await killApp();
    await renderScreen(FeedScreen);
    expect(screen.getByRole('radio', { name: 'Global' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'My Radar' })).toBeChecked();
  });
});

describe('live', () => {
  it('shows a new post at once to a reader at the top, even if it overtakes a fetch', async () => {
    const slowReply = deferred<ReturnType<typeof listOf<any>>>();
    await renderScreen(FeedScreen);
    server.on('GET /feed', slowReply.promise);
    await emit('resync', {});
    await emit('post.new', postAt('Overtaker'));
    slowReply.resolve(listOf([postAt('Earlier On', 5)]));

    await screen.findByText('Earlier On');
    expect(screen.getByText('Overtaker')).toBeOnTheScreen();
  });

  it('holds new posts behind a pill that counts only what the view would show', async () => {
    server.on('GET /feed', listOf([postAt('First', 5), postAt('Second', 6)]));
    await renderScreen(FeedScreen);
    await screen.findByText('First');
    scrollFeedTo(60);

    const deleted = postAt('Deleted');
    await emit('post.new', postAt('Arrived'));
    await emit('post.new', deleted);
    await emit('post.new', aPost({ venue: aVenueRef({ lat: LAGOS.lat }) }));
    expect(screen.getByText('2 new')).toBeOnTheScreen();
    await emit('post.removed', { postId: deleted.id });
    expect(screen.getByText('1 new')).toBeOnTheScreen();
    expect(screen.queryByText('Arrived')).toBeNull();

    scrollFeedTo(0);
    await screen.findByText('Arrived');
    expect(screen.queryByText('1 new')).toBeNull();
  });

  it('puts a late post at its age, and holds it too while the reader has scrolled', async () => {
    server.on('GET /feed', listOf([postAt('First', 5), postAt('Last', 180)]));
    await renderScreen(FeedScreen);
    await screen.findByText('First');
    scrollFeedTo(60);
    await emit('post.new', { ...postAt('Late'), taggedAt: minutesAgo(120) });
    expect(screen.queryByText('Late')).toBeNull();

    scrollFeedTo(0);
    await screen.findByText('Late');
    expect(listedPosts().map(({ venue }) => venue.name)).toEqual(['First', 'Late', 'Last']);
  });

  it('takes a hidden name off the screen and out of the saved cache', async () => {
    const post = postAt('Back Room');
    server.on('GET /feed', listOf([post]));
    await renderScreen(FeedScreen);
    await waitFor(async () => expect(await storedText()).toContain(ben.id));

    await emit('post.changed', { ...post, author: null, named: false });
    expect(screen.queryByText('Ben')).toBeNull();
    await waitFor(async () => expect(await storedText()).not.toContain(ben.id));
  });

  it('keeps no name that was hidden during a gap, in a view that is not open either', async () => {
    const post = postAt('Back Room');
    server.on('GET /feed', listOf([post]));
    await renderScreen(FeedScreen);
    await press('radio', 'Global');
    await waitFor(async () => expect(await storedText()).toContain(ben.id));

    await goOffline();
    server.on('GET /feed', listOf([{ ...post, author: null, named: false }]));
    await goOnline();
    await waitFor(async () => expect(await storedText()).not.toContain(ben.id));
  });

  it('forgets a view two minutes after it was left, since it hears of no hidden name', async () => {
    server.on('GET /feed', ({ query }) =>
      listOf(query.scope === 'local' ? [postAt('Cellar')] : []),
    );
    await renderScreen(FeedScreen);
    await waitFor(async () => expect(await storedText()).toContain(ben.id));
    const timers = jest.spyOn(timeoutManager, 'setTimeout');
    await press('radio', 'Global');
    expect(listedPosts()).toHaveLength(1);

    const due = timers.mock.calls.filter(([, delay]) => delay === 2 * MINUTE_MS);
    timers.mockRestore();
    act(() => due.forEach(([run]) => run()));
    await waitFor(async () => expect(await storedText()).not.toContain(ben.id));
  });

  it('keeps an own post off the Radar view when the server does', async () => {
    await renderScreen(FeedScreen);
    await press('checkbox', 'My Radar');
    await emit('post.new', { ...postAt('Mine'), author: ada });
    await emit('post.new', postAt("A Friend's"));
    expect(screen.getByText("A Friend's")).toBeOnTheScreen();
    expect(screen.queryByText('Mine')).toBeNull();
  });
});

describe('a sent post that is not at the top', () => {
  const mine = (changes: Partial<Post> = {}) => aPost({ author: personOf(ada), ...changes });
  const toast = () => useOverlays.getState().toast?.message;

  it.each([
    ['is late', { taggedAt: minutesAgo(125) }, /where it was tagged, 2 h ago/],
    ['is over a day old', { taggedAt: minutesAgo(25 * 60) }, /on your profile only/],
    ['is outside Local', { venue: aVenueRef(LAGOS) }, /It shows in Global/],
  ])('says that it %s', async (_, changes, message) => {
    await renderScreen(FeedScreen);
    await act(async () => acceptOwnPost(mine(changes)));
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that a filter hides it, and nothing when none does', async () => {
    await renderScreen(FeedScreen);
    await press('checkbox', 'Techno');
    await act(async () => acceptOwnPost(mine({ music: 'hard techno' })));
    expect(toast()).toBeUndefined();
    await act(async () => acceptOwnPost(mine({ music: 'Pop' })));
    expect(toast()).toMatch(/Your filters hide it/);
  });
});

describe('likes', () => {
  it('stays at 4 or 5 through five quick taps with slow replies, and ends at 5', async () => {
    const post = aPost({ likeCount: 4 });
    const slowReply = deferred<{ likeCount: number; likedByMe: boolean }>();
    server.on('GET /feed', listOf([post]));
    server.on('PUT /posts/:id/like', slowReply.promise);
    await renderScreen(FeedScreen);

    for (const name of ['Like, 4', 'Unlike, 5', 'Like, 4', 'Unlike, 5', 'Like, 4']) {
      await press('button', `${name} likes`);
      await emit('like.changed', { postId: post.id, likeCount: 5 });
    }
    expect(server.calls('PUT /posts/:id/like')).toHaveLength(1);
    slowReply.resolve({ likeCount: 5, likedByMe: true });
    await settle();

    expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toBeOnTheScreen();
    expect(server.calls('DELETE /posts/:id/like')).toHaveLength(0);
  });

  it('likes on a double tap, and opens the post on a single one', async () => {
    const post = aPost();
    server.on('GET /feed', listOf([post]));
    server.on('PUT /posts/:id/like', { likeCount: 1, likedByMe: true });
    await renderScreen(FeedScreen);
    const photo = await screen.findByRole('button', { name: /^Open post/ });

    fireEvent.press(photo);
    fireEvent.press(photo);
    await screen.findByRole('button', { name: 'Unlike, 1 like' });
    expect(currentRoute().name).not.toBe('PostDetail');
    fireEvent.press(photo);
    await waitFor(() =>
      expect(currentRoute()).toEqual({ name: 'PostDetail', params: { postId: post.id } }),
    );
  });

  it('renders only the liked card again', async () => {
    const posts = [postAt('Liked'), postAt('Other', 1), postAt('Another', 2)];
    const heading = jest.spyOn(headings, 'PostHeading');
    server.on('GET /feed', listOf(posts));
    await renderScreen(FeedScreen);
    await screen.findByText('Another');

    const frozen = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await emit('like.changed', { postId: posts[0]!.id, likeCount: 6 });
    heading.mockClear();
    await emit('like.changed', { postId: posts[0]!.id, likeCount: 7 });
    frozen.mockRestore();
    expect(heading.mock.calls.map(([{ post }]) => post.venue.name)).toEqual(['Liked']);
  });
});

describe('offline', () => {
  it('shows the same posts and the banner through two launches, with no fix either', async () => {
    server.on('GET /feed', listOf([postAt('Basement')]));
    await renderScreen(FeedScreen);
    await waitFor(async () => expect(await storedText()).toContain('Basement'));
    server.isReachable = false;

    for (const position of [device.position, null]) {
      await killApp();
      device.position = position;
      const before = await storedText();
      await renderScreen(FeedScreen);
      await screen.findByText('Offline');
      expect(screen.getByText('Basement')).toBeOnTheScreen();
      await waitFor(async () => expect(await storedText()).not.toBe(before));
    }
  });

  it('lets a cached post expire at 24 hours', async () => {
    server.on('GET /feed', listOf([postAt('Recent'), postAt('Last Night', 23 * 60)]));
    await renderScreen(FeedScreen);
    await waitFor(async () => expect(await storedText()).toContain('Last Night'));
    await killApp();

    server.isReachable = false;
    await AsyncStorage.setItem('clock-offset', String(DAY_MS / 12));
    await renderScreen(FeedScreen);
    await screen.findByText('Recent');
    expect(screen.queryByText('Last Night')).toBeNull();
  });

  it("does not call the night empty while only last night's posts are at hand", async () => {
    server.on('GET /feed', listOf([postAt('Last Night', 23 * 60)]));
    await renderScreen(FeedScreen);
    await waitFor(async () => expect(await storedText()).toContain('Last Night'));
    await killApp();

    const tonight = deferred<ReturnType<typeof listOf<any>>>();
    server.on('GET /feed', tonight.promise);
    server.clockOffsetMs = DAY_MS / 12;
    await AsyncStorage.setItem('clock-offset', String(server.clockOffsetMs));
    await renderScreen(FeedScreen);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(/No one's posting/)).toBeNull();

    tonight.resolve(listOf([]));
    await screen.findByText(/No one's posting/);
  });

  it('says what is waiting, then sends it and catches up with removals', async () => {
    const [kept, deleted] = [postAt('Kept'), postAt('Deleted', 1)];
    server.on('GET /feed', listOf([kept, deleted]));
    await renderScreen(FeedScreen);
    await screen.findByText('Deleted');
    await goOffline();
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: /^Like/ })[0]!));
    expect(screen.getByText('Waiting to send: 1 like')).toBeOnTheScreen();

    const likes = { likeCount: 3, likedByMe: true };
    server.on('PUT /posts/:id/like', likes);
    server.on('GET /feed', listOf([{ ...kept, ...likes }]));
    await goOnline();
    await screen.findByRole('button', { name: 'Unlike, 3 likes' });
    expect(screen.queryByText('Deleted')).toBeNull();
    expect(screen.queryByText('Offline')).toBeNull();
  });
});
