import { MAX_COUNTED_POSTS } from '@nightlife/contract/limits';
import type { FeedView, Post } from '@nightlife/contract/schemas/post';
import { expect } from 'vitest';
import { eventually, type LiveClient } from './live-client';
import type { Person } from './person';
import { wholeFeed } from './posting';

/** A feed as a device keeps it: fetched once, then changed by events alone. */
export class FeedMirror {
  private posts = new Map<string, Post>();
  private applied = 0;
  private counted = '';

  private constructor(
    readonly person: Person,
    readonly live: LiveClient,
    private readonly view: FeedView,
  ) {}

  static async open(person: Person, view: FeedView) {
    const mirror = new FeedMirror(person, await person.connect(), view);
    expect(await mirror.live.send('feed.watch', view)).toEqual({ ok: true });
    await mirror.fetch();
    return mirror;
  }

  private async fetch() {
    this.posts = new Map((await wholeFeed(this.person, this.view)).map((post) => [post.id, post]));
  }

  private async applyEvents() {
    while (this.applied < this.live.events.length) {
      const { name, payload } = this.live.events[this.applied++]!;
      const { postId, ...likeState } = payload;
      if (name === 'post.new') this.posts.set(payload.id, payload);
      if (name === 'post.changed') Object.assign(this.posts.get(payload.id) ?? {}, payload);
      if (name === 'post.removed') this.posts.delete(postId);
      if (name.startsWith('like.')) Object.assign(this.posts.get(postId) ?? {}, likeState);
      if (name === 'person.changed' || name === 'radar.changed') await this.fetch();
    }
    const countedPostIds = [...this.posts.keys()].slice(0, MAX_COUNTED_POSTS);
    if (countedPostIds.join() === this.counted) return;
    this.counted = countedPostIds.join();
    await this.live.send('screens.watch', { countedPostIds });
  }

  /** Waits until the events have brought the mirror to what a fresh fetch gives. */
  async expectCurrent() {
    const fresh = await wholeFeed(this.person, this.view);
    await eventually(async () => {
      await this.applyEvents();
      expect(Object.fromEntries(this.posts)).toEqual(
        Object.fromEntries(fresh.map((post) => [post.id, post])),
      );
    });
    return fresh;
  }
}
