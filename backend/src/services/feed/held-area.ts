import type { HeldPost } from './held-posts';

export interface Ordered {
  createdAtMs: number;
  id: string;
}

export function newestFirst(a: Ordered, b: Ordered): number {
  return b.createdAtMs - a.createdAtMs || (a.id === b.id ? 0 : a.id < b.id ? 1 : -1);
}

export interface HeldVenue {
  posts: HeldPost[];
  /** No viewer can find the venue hotter than this. The strip works it out; a new post resets it. */
  heatCeiling: number;
}

/** The newest posts of one area, with no gaps. */
export class HeldArea {
  /** Newest first. */
  readonly posts: HeldPost[] = [];
  readonly byId = new Map<string, HeldPost>();
  readonly byVenue = new Map<string, HeldVenue>();
  readonly byAuthor = new Map<string, HeldPost[]>();
  /** Anything older than this is in the database alone. Null if nothing is left out. */
  horizon: Ordered | null = null;

  constructor(posts: HeldPost[], isComplete: boolean) {
    for (const post of posts.sort(newestFirst)) this.add(post);
    if (!isComplete) this.horizon = posts.at(-1) ?? { createdAtMs: Infinity, id: '' };
  }

  /** How many of the posts come before this point, or are at it. */
  countUpTo(point: Ordered): number {
    let [start, end] = [0, this.posts.length];
    while (start < end) {
      const middle = (start + end) >> 1;
      if (newestFirst(this.posts[middle]!, point) <= 0) start = middle + 1;
      else end = middle;
    }
    return start;
  }

  add(post: HeldPost): void {
    if (this.horizon && newestFirst(post, this.horizon) > 0) return;
    this.posts.splice(this.countUpTo(post), 0, post);
    this.byId.set(post.id, post);
    const posts = this.byVenue.get(post.venueId)?.posts ?? [];
    posts.push(post);
    this.byVenue.set(post.venueId, { posts, heatCeiling: Infinity });
    this.byAuthor.set(post.authorId, [...(this.byAuthor.get(post.authorId) ?? []), post]);
  }

  remove(id: string): void {
    const post = this.byId.get(id);
    if (!post) return;
    this.posts.splice(this.countUpTo(post) - 1, 1);
    this.byId.delete(id);
    const { posts } = this.byVenue.get(post.venueId)!;
    posts.splice(posts.indexOf(post), 1);
    if (posts.length === 0) this.byVenue.delete(post.venueId);
    const others = this.byAuthor.get(post.authorId)!.filter((other) => other !== post);
    if (others.length > 0) this.byAuthor.set(post.authorId, others);
    else this.byAuthor.delete(post.authorId);
  }

  /** Lets the oldest post go for as long as `isSpare` says so. */
  trim(isSpare: (oldest: HeldPost, count: number) => boolean): void {
    while (this.posts.length > 1 && isSpare(this.posts.at(-1)!, this.posts.length)) {
      this.remove(this.posts.at(-1)!.id);
      this.horizon = this.posts.at(-1)!;
    }
  }
}
