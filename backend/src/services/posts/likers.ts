import type { List } from '@nightlife/contract/schemas/common';
import type { Person } from '@nightlife/contract/schemas/person';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { likes } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { forbidden } from '../../errors';
import { personColumns } from '../people/person-columns';
import { pastCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { personVisibleTo } from '../visibility/policy';
import { getPost } from './find-posts';

const PAGE_SIZE = 30;

export async function listLikers(
  context: Context,
  viewer: Actor,
  postId: string,
  cursor?: string,
): Promise<List<Person>> {
  const { author } = await getPost(context, viewer, postId);
  if (author?.id !== viewer.id) throw forbidden('Only its author can see who liked a post.');
  const rows = await context.db
    .select({ person: personColumns, likedAt: likes.createdAt })
    .from(likes)
    .innerJoin(users, eq(users.id, likes.userId))
    .where(
      and(
        eq(likes.postId, postId),
        personVisibleTo(viewer.id),
        pastCursor(cursor, [likes.createdAt, likes.userId]),
      ),
    )
    .orderBy(desc(likes.createdAt), desc(likes.userId))
    .limit(PAGE_SIZE + 1);
  const page = toPage(rows, PAGE_SIZE, ({ likedAt, person }) => [likedAt, person.id]);
  return { ...page, items: page.items.map(({ person }) => person) };
}

export async function likerIds(context: Context, postId: string): Promise<Set<string>> {
  const rows = await context.db
    .select({ userId: likes.userId })
    .from(likes)
    .where(eq(likes.postId, postId));
  return new Set(rows.map((row) => row.userId));
}
