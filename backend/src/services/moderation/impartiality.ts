import { and, inArray, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { forbidden } from '../../errors';
import type { Actor } from '../visibility/actor';

/** A lone moderator may decide their own case, or it would stay open for good. */
export async function mayDecideOwnCase(context: Context, moderator: Actor): Promise<boolean> {
  const isColleague = and(
    inArray(users.email, context.config.MODERATOR_EMAILS),
    ne(users.id, moderator.id),
    isNotNull(users.displayName),
    isNull(users.bannedAt),
  );
  return (await context.db.$count(users, isColleague)) === 0;
}

export async function requireImpartial(
  context: Context,
  moderator: Actor,
  authorId: string | null | undefined,
): Promise<void> {
  if (authorId === moderator.id && !(await mayDecideOwnCase(context, moderator))) {
    throw forbidden('This is about you, so another moderator decides it.', 'own_case');
  }
}
