import { EndFollower } from './end-follower';

function followingAt(offset: number) {
  const follower = new EndFollower();
  follower.noteScroll(offset, 0);
  follower.follow(() => undefined);
  return follower;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('stays at the end when a burst outruns the list, or the list moves back by itself', () => {
  const follower = followingAt(1000);

  follower.noteScroll(1200, 900);
  follower.noteScroll(1010, 1090);

  expect(follower.isAtEnd).toBe(true);
});

it('lets go at once for a reader who scrolls up in a busy chat', () => {
  const follower = followingAt(1000);
  const scrollToEnd = jest.fn();

  follower.noteGesture();
  follower.noteScroll(990, 10);
  follower.follow(scrollToEnd);
  follower.noteScroll(900, 100);

  expect([follower.isAtEnd, scrollToEnd.mock.calls]).toEqual([false, []]);
});

it('lets go in a quiet chat whatever moved the list, as a screen reader does', () => {
  const follower = followingAt(1000);

  jest.advanceTimersByTime(2000);
  follower.noteScroll(500, 500);

  expect(follower.isAtEnd).toBe(false);
});
