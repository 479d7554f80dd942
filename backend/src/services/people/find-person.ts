import type { List } from '@nightlife/contract/schemas/common';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { matchesSearch } from '../../db/schema/word-search';
import { notFound, unauthorized, type ApiError } from '../../errors';
import { MAX_MATCHES, searchPage } from '../plumbing/search-page';
import type { Actor } from '../visibility/actor';
import { personVisibleTo } from '../visibility/policy';
import { friendIds } from '../visibility/radar-members';
import { friendshipWith, viewerFriendship } from './friendship-column';
import { personColumns } from './person-columns';

export function personGone(): ApiError {
  return notFound('This profile is not available.');
}

const lockRows = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .orderBy(users.id)
    .for('no key update'),
);

/** Makes this person's writes take turns with each other, and with a ban or a deletion. */
export async function lockPerson(tx: Context, id: string): Promise<void> {
  if ((await lockRows(tx.db).execute({ ids: [id] })).length === 0) throw unauthorized();
}

/** Makes changes between two people take turns. Tells whether there are two such people. */
export async function lockPair(tx: Context, a: string, b: string): Promise<boolean> {
  return (await lockRows(tx.db).execute({ ids: [a, b] })).length === 2;
}

function selectPeople(
  context: Context,
  viewer: Actor,
  where: SQL,
  offset = 0,
  limit = 1,
): Promise<RelatedPerson[]> {
  return context.db
    .select({ ...personColumns, friendship: friendshipWith(viewer.id) })
    .from(users)
    .leftJoin(friendships, viewerFriendship(viewer.id))
    .where(and(where, personVisibleTo(viewer.id)))
    .orderBy(sql`${friendships.state} is null`, sql`length(${users.username})`, users.username)
    .offset(offset)
    .limit(limit);
}

export async function getPerson(
  context: Context,
  viewer: Actor,
  id: string,
): Promise<RelatedPerson> {
  const [person] = await selectPeople(context, viewer, eq(users.id, id));
  if (!person) throw personGone();
  return person;
}

/**
 * By the beginnings of the words of a name or username. Strangers need the exact username of
 * someone who is not findable by name. Nobody can list everyone.
 */
export async function searchPeople(
  context: Context,
  viewer: Actor,
  query: { q?: string; cursor?: string },
): Promise<List<RelatedPerson>> {
  const text = query.q?.replace(/^@(?=.)/, '');
  if (!text) return { items: [], nextCursor: null };
  const wordsMatch = matchesSearch(users.searchTerms, text);
  // Friends are looked through apart, so that no number of namesakes can push one out.
  const matching = sql`${users.id} = any(array(
    (select id from ${users} where lower(${users.username}) = lower(${text}))
    union (select id from ${users} where id = any(array${friendIds(viewer.id)} || ${viewer.id}::uuid)
      and (${wordsMatch}) is true)
    union (select id from ${users} where ${wordsMatch} and ${users.findableByName}
      limit ${MAX_MATCHES})))`;
  return searchPage(query.cursor, (offset, limit) =>
    selectPeople(context, viewer, matching, offset, limit),
  );
}
