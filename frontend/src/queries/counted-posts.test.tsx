import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { server } from '../../test/fake-server';
import { aPost, listOf, minutesAgo } from '../../test/fixtures';
import { emit, goOffline, goOnline, renderElement, renderScreen, settle } from '../../test/render';
import * as headings from '../components/feed/PostHeading';
import { FeedScreen } from '../screens/partygoer/FeedScreen';
import { followLikeCount } from './counted-posts';
import { postKeys } from './post-cache';
import { queryClient } from './query-client';

const watches = () => server.heard.filter(({ name }) => name === 'screens.watch');
const counted = (): string[] => watches().at(-1)?.payload.countedPostIds;
const expectCounted = (ids: string[]) =>
  waitFor(() => expect(new Set(counted())).toEqual(new Set(ids)));

async function openFeed(length: number) {
  const posts = Array.from({ length }, (_, n) => aPost({ createdAt: minutesAgo(n), likeCount: 4 }));
  server.on('GET /feed', listOf(posts));
  let navigation: { dispatch(action: NavigationAction): void } | undefined;
  await renderScreen(function Feed() {
    navigation = useNavigation();
    return <FeedScreen />;
  });
  await waitFor(() => expect(counted()).toContain(posts[0]!.id));
  return { ids: posts.map(({ id }) => id), navigation: navigation! };
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on(state)));
  return settle();
}

afterEach(() => {
  jest.useRealTimers();
  AppState.currentState = 'active';
});

it('asks for no count from the first word on a socket', async () => {
  await renderElement(<></>);
  await waitFor(() => expect(watches()).not.toEqual([]));
  expect(server.heard[0]).toMatchObject({ name: 'screens.watch', payload: { countedPostIds: [] } });
});

it('follows the cards near the screen as the feed scrolls', async () => {
  const { ids } = await openFeed(100);
  expect(counted()).not.toContain(ids[60]);

  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 6000 },
      contentSize: { ...size, height: 10_100 },
      layoutMeasurement: size,
    },
  });
  await waitFor(() => expect(counted()).toContain(ids[60]));
  expect(counted()).not.toContain(ids[10]);
  await expectCounted(screen.getAllByTestId(/^post-/).map(({ props }) => props.testID.slice(5)));
});

it('lets go under another screen and in the background, and asks again on return', async () => {
  const { ids, navigation } = await openFeed(2);
  fireEvent.press(screen.getAllByRole('link', { name: /profile/i })[0]!);
  await expectCounted([]);
  act(() => navigation.dispatch(StackActions.popTo('UnderTest')));
  await expectCounted(ids);

  await setAppState('background');
  expect(counted()).toEqual([]);
  await setAppState('active');
  expect(new Set(counted())).toEqual(new Set(ids));
});

it('names the same posts to a new socket', async () => {
  const { ids } = await openFeed(2);
  await goOffline();
  server.heard = [];
  await goOnline();
  await expectCounted(ids);
});

it('tells the server twice a second at most, and ends on what is shown', async () => {
  await renderElement(<></>);
  await waitFor(() => expect(watches()).not.toEqual([]));
  server.heard = [];
  jest.useFakeTimers({ now: Date.now() });

  let stop = () => {};
  for (let card = 0; card < 100; card++) {
    stop();
    stop = followLikeCount(`card-${card}`);
    await jest.advanceTimersByTimeAsync(20);
  }
  await jest.advanceTimersByTimeAsync(500);
  expect(counted()).toEqual(['card-99']);
  expect(watches()).toHaveLength(5);
  stop();
});

it('touches nothing when the count that arrives is the one shown', async () => {
  const heading = jest.spyOn(headings, 'PostHeading');
  const { ids } = await openFeed(2);
  const cached = () => queryClient.getQueriesData({ queryKey: postKeys.feeds }).at(-1)![1];
  const before = cached();
  heading.mockClear();

  await emit('like.changed', { postId: ids[0]!, likeCount: 4 });
  expect(before).toBeDefined();
  expect(cached()).toBe(before);
  expect(heading).not.toHaveBeenCalled();
});
