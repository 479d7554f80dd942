import type { PostFacts } from './post-facts';
import { hasWantedWords, lastWanted, tagBits } from './tag-bits';
import type { View } from './view';

export interface Ordered {
  taggedAtMs: number;
  id: string;
}

export function newestFirst(a: Ordered, b: Ordered): number {
  return b.taggedAtMs - a.taggedAtMs || (a.id === b.id ? 0 : a.id < b.id ? 1 : -1);
}

/** The first point in the order that is later than this time. */
const justAfter = (timeMs: number): Ordered => ({ taggedAtMs: timeMs + 1, id: '' });

export interface Search {
  view: View;
  sinceMs: number;
  /** Where the page before ended. */
  before: Ordered | undefined;
  count: number;
  accepts(post: PostFacts): boolean;
}

/** Every published post of an area, a venue or a person that was tagged after `startMs`. */
export class Timeline {
  /** Oldest first, so that a new post moves no others. */
  private readonly posts: PostFacts[] = [];
  // A search reads these plain numbers, and touches a post only when they match.
  private readonly tags: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

  constructor(public startMs: number) {}

  get size(): number {
    return this.posts.length;
  }

  add(post: PostFacts): boolean {
    if (post.taggedAtMs <= this.startMs) return false;
    const index = this.countBefore(post);
    this.posts.splice(index, 0, post);
    this.tags.splice(index, 0, tagBits(post));
    this.lats.splice(index, 0, post.lat);
    this.lngs.splice(index, 0, post.lng);
    return true;
  }

  remove(post: Ordered): void {
    const index = this.countBefore(post);
    if (this.posts[index]?.id === post.id) this.cut(index, 1);
  }

  /** Keeps no post from before `startMs`, and no more than the newest `maxPosts`. */
  trim(startMs: number, maxPosts: number): void {
    const spareMs = this.posts.at(-1 - maxPosts)?.taggedAtMs ?? -Infinity;
    this.startMs = Math.max(this.startMs, startMs, spareMs);
    this.cut(0, this.countBefore(justAfter(this.startMs)));
  }

  /** Newest first. */
  since(timeMs: number): PostFacts[] {
    return this.posts.slice(this.countBefore(justAfter(timeMs))).reverse();
  }

  /** Newest first. */
  search({ view: { reach, tags }, sinceMs, before, count, accepts }: Search): PostFacts[] {
    const found: PostFacts[] = [];
    const first = this.countBefore(justAfter(sinceMs));
    let index = before ? this.countBefore(before) : this.posts.length;
    while ((index = lastWanted(this.tags, tags, first, index)) >= first) {
      if (reach && !reach.holds(this.lats[index]!, this.lngs[index]!)) continue;
      const post = this.posts[index]!;
      if (hasWantedWords(post, tags) && accepts(post) && found.push(post) === count) break;
    }
    return found;
  }

  protected cut(index: number, count: number): PostFacts[] {
    for (const column of [this.tags, this.lats, this.lngs]) column.splice(index, count);
    return this.posts.splice(index, count);
  }

  private countBefore(point: Ordered): number {
    let [start, end] = [0, this.posts.length];
    while (start < end) {
      const middle = (start + end) >> 1;
      if (newestFirst(this.posts[middle]!, point) > 0) start = middle + 1;
      else end = middle;
    }
    return start;
  }
}
