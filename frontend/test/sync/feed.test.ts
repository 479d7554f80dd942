import { POSTS_PER_HOUR } from '@nightlife/contract/limits';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { countedPostsOf } from '../../../backend/src/realtime/counted-posts';
import { befriend, postInput, wholeFeed } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { setLiked } from '../../src/queries/likes';
import { queuePost } from '../../src/queries/post-outbox';
import { queryClient } from '../../src/queries/query-client';
import { changeFilters } from '../../src/store/slices/finder';
import { chooseScope, showRadar } from '../../src/store/slices/view';
import { eventually } from './app';
import { anyFault, inflict, runSettings } from './faults';
import { PHOTO_URI, pick, startNight, type Night } from './feed-night';
import { network } from './network';

const server = serverForFile();
network.server = server;

interface Choice {
  who: number;
  which: number;
  on: boolean;
}

const method = (on: boolean) => (on ? 'PUT' : 'DELETE');
const shownPost = ({ app }: Night, which: number) =>
  pick(app.screens.feed.data?.items ?? [], which);

/** Some are refused, such as a like on a deleted post. That is part of any night. */
const ACTIONS: Record<string, (night: Night, choice: Choice) => unknown> = {
  async 'someone posts'({ others, venues, posts }, { who, which, on }) {
    const author = pick(others, who)!;
    const { status, body } = await author.post(
      '/posts',
      await postInput(author, pick(venues, which)!, {
        named: on,
        vibe: which % 2 ? 'wild' : 'lively',
      }),
    );
    if (status < 300) posts.push(body);
  },
  'someone likes'(night, { who, which, on }) {
    const { id } = shownPost(night, which % 6) ?? pick(night.posts, which)!;
    return pick(night.others, who)!.request(method(on), `/posts/${id}/like`);
  },
  'someone deletes'(night, { which }) {
    const { id, author } = shownPost(night, which) ?? pick(night.posts, which)!;
    return night.others.find((other) => other.id === author?.id)?.delete(`/posts/${id}`);
  },
  'someone hides their name'(night, { which }) {
    const { id, author } = shownPost(night, which) ?? pick(night.posts, which)!;
    return night.others
      .find((other) => other.id === author?.id)
      ?.put(`/posts/${id}`, { named: false });
  },
  'someone blocks me': ({ me, others }, { who, on }) =>
    pick(others, who)!.request(method(on), `/blocks/${me.id}`),
  'I block': ({ me, others }, { who, on }) =>
    me.request(method(on), `/blocks/${pick(others, who)!.id}`),
  'I follow a venue': ({ me, venues }, { which, on }) =>
    me.request(method(on), `/radar/venue/${pick(venues, which)!.id}`),
  'a friendship changes'({ me, others }, { who, on }) {
    const other = pick(others, who)!;
    return on ? befriend(me, other).catch(() => 'blocked') : other.delete(`/friends/${me.id}`);
  },
  'I post'({ venues, wishes: { captions } }, { which }) {
    if (captions.length === POSTS_PER_HOUR) return;
    const caption = `Post ${captions.length}`;
    captions.push(caption);
    const venue = pick(venues, which)!;
    return queuePost({ venue, caption, occupancy: 'busy', vibe: 'wild', photoUri: PHOTO_URI });
  },
  'I like'(night, { which, on }) {
    const post = shownPost(night, which % 3);
    if (!post) return;
    night.wishes.likes.set(post.id, on);
    return setLiked(post, on);
  },
  'I switch the scope': (_, { on }) => chooseScope(on ? 'global' : 'local'),
  'I switch the Radar': (_, { on }) => showRadar(on),
  'I switch a filter': (_, { on }) => changeFilters({ vibe: on ? ['wild'] : [] }),
  'I scroll a little': (night, { which }) => night.scrollTo(which % 4),
  'I scroll on': ({ app }) => void app.screens.feed.fetchNextPage({ cancelRefetch: false }),
};

const anyAction = fc.record({
  name: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'someone posts',
    'someone likes',
    'I like',
    'I scroll a little',
  ),
  who: fc.nat(2),
  which: fc.nat(29),
  on: fc.boolean(),
});
const anyStep = fc.oneof({ weight: 3, arbitrary: anyAction }, { weight: 1, arbitrary: anyFault });
const anyNight = fc.array(fc.array(anyStep, { minLength: 3, maxLength: 10 }), {
  minLength: 6,
  maxLength: 6,
});

async function expectWishesGranted({ me, wishes }: Night, hadBlock: boolean) {
  const all = await wholeFeed(me, { scope: 'global' });
  const mine = all.filter(({ author }) => author?.id === me.id);
  expect(mine.map(({ caption }) => caption).reverse()).toEqual(wishes.captions);

  // A block refuses a like for good, so only rounds without one must have kept every wish.
  for (const { id, likedByMe } of hadBlock ? [] : all) {
    expect(likedByMe).toBe(wishes.likes.get(id) ?? likedByMe);
  }
  wishes.likes.clear();
}

it(
  'holds what a fresh fetch gives, with nothing lost or doubled, whatever the night brings',
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(anyNight, async (rounds) => {
      const night = await startNight(server);
      try {
        for (const steps of rounds) {
          for (const step of steps) {
            if (typeof step === 'string') inflict(step);
            else await ACTIONS[step.name]!(night, step);
          }
          await night.expectCacheToBeFresh();
          await expectWishesGranted(
            night,
            steps.some((step) => typeof step !== 'string' && step.name.includes('block')),
          );
        }
      } finally {
        await night.app.close();
      }
    });
    await fc.assert(property, runSettings(8));
  },
);

it('hears no count of a card that is off screen, and is right once it is back', async () => {
  const night = await startNight(server);
  try {
    await night.expectCacheToBeFresh();
    const [away, near] = [shownPost(night, 0)!, shownPost(night, 10)!];
    const countOf = (which: number) => shownPost(night, which)?.likeCount;
    const [fan, otherFan] = night.others;
    night.scrollTo(10);
    // Until then the count could still come, by the old list or with a fetch.
    await eventually(() => {
      const named = countedPostsOf(server.context);
      expect([away, near].map(({ id }) => named.socketsNaming(id).length)).toEqual([0, 1]);
      expect(queryClient.isFetching()).toBe(0);
    });
    await fan.put(`/posts/${near.id}/like`);
    await eventually(() => expect(countOf(10)).toBe(1));

    await fan.put(`/posts/${away.id}/like`);
    await otherFan.put(`/posts/${near.id}/like`);
    await eventually(() => expect(countOf(10)).toBe(2));
    expect(countOf(0)).toBe(0);

    night.scrollTo(0);
    await eventually(() => expect(countOf(0)).toBe(1));
  } finally {
    await night.app.close();
  }
}, 120_000);
