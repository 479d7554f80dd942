import type { PostFacts } from './post-facts';
import { newestFirst, Timeline } from './timeline';

type Lists = Map<string, readonly PostFacts[]>;

function addTo(lists: Lists, key: string, post: PostFacts): void {
  lists.set(key, [post, ...(lists.get(key) ?? [])].sort(newestFirst));
}

function takeFrom(lists: Lists, key: string, post: PostFacts): void {
  const others = lists.get(key)!.filter((other) => other !== post);
  if (others.length > 0) lists.set(key, others);
  else lists.delete(key);
}

/** An area's latest posts, which can also be looked up. Each list is newest first. */
export class LiveArea extends Timeline {
  readonly byId = new Map<string, PostFacts>();
  readonly byVenue: Lists = new Map();
  readonly byAuthor: Lists = new Map();
  /** The venues whose posts have changed since the area was last ranked. */
  readonly unranked = new Set<string>();

  override add(post: PostFacts): boolean {
    if (!super.add(post)) return false;
    this.byId.set(post.id, post);
    addTo(this.byVenue, post.venueId, post);
    addTo(this.byAuthor, post.authorId, post);
    this.unranked.add(post.venueId);
    return true;
  }

  protected override cut(index: number, count: number): PostFacts[] {
    const removed = super.cut(index, count);
    for (const post of removed) {
      this.byId.delete(post.id);
      takeFrom(this.byVenue, post.venueId, post);
      takeFrom(this.byAuthor, post.authorId, post);
      this.unranked.add(post.venueId);
    }
    return removed;
  }
}
