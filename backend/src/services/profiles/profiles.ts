import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import { STRANGER_DELAY_MS, seesWholeProfile } from '@nightlife/contract/rules/people';
import type { List } from '@nightlife/contract/schemas/common';
import type { Profile } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, eq, gt, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { getPerson } from '../people/find-person';
import { definePostList } from '../posts/post-lists';
import { postVisibleTo } from '../posts/post-rows';
import type { Actor } from '../visibility/actor';
import { personVisibleTo } from '../visibility/policy';
import { friendIds } from '../visibility/radar-members';

const BEFORE_ANY_POST = new Date(-1);

/** A grid tells where someone is and has been, so strangers get neither tonight nor the past. */
export function strangersWindow({ clock }: Context): { since: Date; until: Date } {
  return { since: fromNow(clock, -FEED_WINDOW_MS), until: fromNow(clock, -STRANGER_DELAY_MS) };
}

function isNamedUpTo(until: Date | Placeholder): SQL | undefined {
  return and(sql`${posts.named}`, lte(posts.taggedAt, until));
}

const byPerson = [{ where: eq(posts.userId, sql.placeholder('id')) }];
const wholeGrid = definePostList(byPerson);
const strangersGrid = definePostList(byPerson, isNamedUpTo(sql.placeholder('until')));

export async function getProfile(context: Context, viewer: Actor, id: string): Promise<Profile> {
  const person = await getPerson(context, viewer, id);
  const { since, until } = strangersWindow(context);
  const isInGrid = seesWholeProfile(person)
    ? undefined
    : and(gt(posts.taggedAt, since), isNamedUpTo(until));
  const isFriend = sql`${users.id} = any(array${friendIds(id)})`;
  const [postCount, friendCount] = await Promise.all([
    context.db.$count(posts, and(eq(posts.userId, id), isInGrid, postVisibleTo(viewer.id))),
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
  const values = { viewerId: viewer.id, id, cursor };
  return seesWholeProfile(await getPerson(context, viewer, id))
    ? wholeGrid(context, { ...values, since: BEFORE_ANY_POST })
    : strangersGrid(context, { ...values, ...strangersWindow(context) });
}
