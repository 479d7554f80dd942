import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Profile, RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { pageOfPosts } from '../posts/find-posts';
import { postVisibleTo, taggedAfter } from '../posts/post-rows';
import { friendIds } from '../radar/radar-members';
import { personVisibleTo } from '../visibility/policy';
import type { Actor } from './actor';
import { getPerson } from './find-person';

/** A grid is a history of where someone has been, so strangers see only its last day. */
function inGridOf(context: Context, person: RelatedPerson): SQL | undefined {
  const seesAll = person.friendship === 'friends' || person.friendship === 'self';
  const since = fromNow(context.clock, -FEED_WINDOW_MS);
  return and(eq(posts.userId, person.id), seesAll ? undefined : taggedAfter(since));
}

export async function getProfile(context: Context, viewer: Actor, id: string): Promise<Profile> {
  const person = await getPerson(context, viewer, id);
  const isFriend = sql`${users.id} = any(array${friendIds(id)})`;
  const [postCount, friendCount] = await Promise.all([
    context.db.$count(posts, and(inGridOf(context, person), postVisibleTo(viewer.id))),
    context.db.$count(users, and(isFriend, personVisibleTo(viewer.id))),
  ]);
  return { ...person, postCount, friendCount };
}

export async function listPostsBy(
  context: Context,
  viewer: Actor,
  id: string,
  cursor?: string,
): Promise<List<Post>> {
  const where = inGridOf(context, await getPerson(context, viewer, id));
  return pageOfPosts(context, viewer, { sources: [{ where }], cursor });
}
