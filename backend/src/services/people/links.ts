import type { List } from '@nightlife/contract/schemas/common';
import type { Person } from '@nightlife/contract/schemas/person';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { pastCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { inGoodStanding, viewerPlaceholder } from '../visibility/policy';
import { RADAR_CAPACITY } from '../visibility/radar-members';
import { personColumns } from './person-columns';

const REQUESTS_PAGE_SIZE = 50;

const linkColumns = {
  viewerId: friendships.userId,
  person: personColumns,
  state: friendships.state,
  didAsk: friendships.didAsk,
  alertWhenOut: friendships.alertWhenOut,
  acceptedAt: friendships.acceptedAt,
  createdAt: friendships.createdAt,
};

/** A friendship or a request, from the viewer's side. */
export type Link = SelectResultFields<typeof linkColumns>;

/** A block ends the link, so standing is all that is left to check. */
const toVisiblePerson = and(eq(users.id, friendships.otherId), inGoodStanding());
const newestFirst = [desc(friendships.createdAt), desc(friendships.otherId)];
const ofViewers = sql`${friendships.userId} = any(${sql.placeholder('viewerIds')}::uuid[])`;
const isIncoming = eq(friendships.state, 'incoming');

const linksByState = prepared((db) =>
  db
    .select(linkColumns)
    .from(friendships)
    .innerJoin(users, toVisiblePerson)
    .where(
      and(
        eq(friendships.userId, viewerPlaceholder),
        eq(friendships.state, sql.placeholder('state')),
      ),
    )
    .orderBy(...newestFirst)
    .limit(RADAR_CAPACITY),
);

/** Newest first. Only incoming requests can outnumber the limit. */
export function linksOf(context: Context, viewer: Actor, state: Link['state']): Promise<Link[]> {
  return linksByState(context.db).execute({ viewerId: viewer.id, state });
}

const linksOfPairs = prepared((db) =>
  db.select(linkColumns).from(friendships).innerJoin(users, toVisiblePerson)
    .where(sql`(${friendships.userId}, ${friendships.otherId}) in (select * from unnest(
      ${sql.placeholder('viewerIds')}::uuid[], ${sql.placeholder('userIds')}::uuid[]))`),
);

export interface Pair {
  viewerId: string;
  userId: string;
}

/** In the order of the pairs. */
export async function linksBetween(context: Context, pairs: Pair[]): Promise<(Link | undefined)[]> {
  const links = await linksOfPairs(context.db).execute({
    viewerIds: pairs.map((pair) => pair.viewerId),
    userIds: pairs.map((pair) => pair.userId),
  });
  const byPair = new Map(links.map((link) => [link.viewerId + link.person.id, link]));
  return pairs.map(({ viewerId, userId }) => byPair.get(viewerId + userId));
}

const requestCounts = prepared((db) =>
  db
    .select({ viewerId: friendships.userId, count: count() })
    .from(friendships)
    .innerJoin(users, toVisiblePerson)
    .where(and(ofViewers, isIncoming))
    .groupBy(friendships.userId),
);

export async function countRequests(
  context: Context,
  viewerIds: string[],
): Promise<(viewerId: string) => number> {
  const rows = await requestCounts(context.db).execute({ viewerIds });
  const counts = new Map(rows.map((row) => [row.viewerId, row.count]));
  return (viewerId) => counts.get(viewerId) ?? 0;
}

export async function listRequests(
  context: Context,
  viewer: Actor,
  cursor?: string,
): Promise<List<Person>> {
  const isPastCursor = pastCursor(cursor, [friendships.createdAt, friendships.otherId]);
  const links = await context.db
    .select(linkColumns)
    .from(friendships)
    .innerJoin(users, toVisiblePerson)
    .where(and(eq(friendships.userId, viewer.id), isIncoming, isPastCursor))
    .orderBy(...newestFirst)
    .limit(REQUESTS_PAGE_SIZE + 1);
  const page = toPage(links, REQUESTS_PAGE_SIZE, (link) => [link.createdAt, link.person.id]);
  return { ...page, items: page.items.map((link) => link.person) };
}
