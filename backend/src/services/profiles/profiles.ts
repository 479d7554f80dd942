import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Profile, RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, eq, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { definePostList } from '../posts/post-lists';
import { postVisibleTo, taggedAfter } from '../posts/post-rows';
import { friendIds } from '../visibility/radar-members';
import { personVisibleTo } from '../visibility/policy';
import type { Actor } from '../visibility/actor';
import { getPerson } from '../people/find-person';

const BEFORE_ANY_POST = new Date(-1);

/** A grid is a history of where someone has been, so strangers see only its last day. */
function gridStart(context: Context, person: RelatedPerson): Date {
  const seesAll = person.friendship === 'friends' || person.friendship === 'self';
  return seesAll ? BEFORE_ANY_POST : fromNow(context.clock, -FEED_WINDOW_MS);
}

const postsByPerson = definePostList([{ where: eq(posts.userId, sql.placeholder('id')) }]);

export async function getProfile(context: Context, viewer: Actor, id: string): Promise<Profile> {
  const person = await getPerson(context, viewer, id);
  const isInGrid = and(eq(posts.userId, id), taggedAfter(gridStart(context, person)));
  const isFriend = sql`${users.id} = any(array${friendIds(id)})`;
  const [postCount, friendCount] = await Promise.all([
    context.db.$count(posts, and(isInGrid, postVisibleTo(viewer.id))),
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
  const since = gridStart(context, await getPerson(context, viewer, id));
  return postsByPerson(context, { viewerId: viewer.id, id, since, cursor });
}
