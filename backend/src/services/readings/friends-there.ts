import type { Person } from '@nightlife/contract/schemas/person';
import type { Context } from '../../context';
import { heldPosts } from '../feed/held-posts';
import type { PostFacts } from '../feed/post-facts';
import { authorTimelines } from '../feed/recent-posts';
import { maySeeAuthor } from '../visibility/posts';
import type { ViewerState } from '../visibility/viewer-state';

/** By venue: the viewer's friends who made one of these live posts, and none since. */
export async function friendsThere(
  context: Context,
  viewer: ViewerState,
  posts: PostFacts[],
): Promise<Map<string, Person[]>> {
  const byVenue = new Map<string, Person[]>();
  const isKnown = (post: PostFacts): boolean => maySeeAuthor(viewer, post);
  const theirs = posts.filter((post) => viewer.friends.has(post.authorId) && isKnown(post));
  if (theirs.length === 0) return byVenue;

  const authorIds = [...new Set(theirs.map(({ authorId }) => authorId))];
  const timelines = await authorTimelines.getMany(context, authorIds);
  const latestIds = new Set(timelines.map((timeline) => timeline.since(0).find(isKnown)?.id));
  const ids = theirs.map(({ id }) => id).filter((id) => latestIds.has(id));
  for (const { post, venue } of await heldPosts(context, ids)) {
    byVenue.set(venue.id, [...(byVenue.get(venue.id) ?? []), post.author!]);
  }
  return byVenue;
}
