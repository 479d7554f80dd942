import { DAY_MS } from '@nightlife/contract/limits';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { guestListViews as views } from '../../db/schema/parties';
import { tooOften } from '../../errors';
import type { UserRef } from '../visibility/policy';
import { isHost } from './hosts';

/*
 * Nobody may search a city's parties for a name, so an account sees the guests of only so many in a
 * day. The faces on a party's page are counted apart, so that browsing uses up no chat's member list.
 */
export const GUEST_LISTS_PER_DAY = 30;

type Views = typeof views.$inferSelect;
type Part = 'faces' | 'members';

const [userId, partyId] = [sql.placeholder('userId'), sql.placeholder('partyId')];
const isNewDay = sql`${views.resetsAt} <= ${sql.placeholder('now')}`;

/** One statement, so that requests made side by side cannot pass the bound together. */
const countView = prepared((db) => {
  const counted = (part: Part): SQL => {
    const [seen, wanted] = [views[part], sql.raw(`excluded.${part}`)];
    return sql`case when ${isNewDay} then ${wanted}
      when ${seen} @> ${wanted} or cardinality(${seen}) >= ${GUEST_LISTS_PER_DAY} then ${seen}
      else ${seen} || ${wanted} end`;
  };
  return db
    .insert(views)
    .values({
      userId: sql`${userId}`,
      faces: sql`array[${partyId}::uuid]`,
      members: sql`${sql.placeholder('members')}::uuid[]`,
      resetsAt: sql.placeholder('resetsAt'),
    })
    .onConflictDoUpdate({
      target: views.userId,
      set: {
        faces: counted('faces'),
        members: counted('members'),
        resetsAt: sql`case when ${isNewDay} then excluded.resets_at else ${views.resetsAt} end`,
      },
    })
    .returning();
});

async function count(
  context: Context,
  userId: string,
  partyId: string,
  part: Part,
): Promise<Views> {
  const [today] = await countView(context.db).execute({
    userId,
    partyId,
    members: part === 'members' ? [partyId] : [],
    now: context.clock.now(),
    resetsAt: fromNow(context.clock, DAY_MS),
  });
  return today!;
}

function holds(part: Part, viewerId: UserRef, party: SQLWrapper): SQL | undefined {
  return and(eq(views.userId, viewerId), sql`not ${isNewDay} and ${party} = any(${views[part]})`);
}

/** For a prepared statement that is run with `now`. */
export function hasOpenedFaces(viewerId: UserRef, party: SQLWrapper): SQL<boolean> {
  return sql<boolean>`exists (select from ${views} where ${holds('faces', viewerId, party)})`;
}

/** Counts a party's page, and tells whether it may show strangers' faces. */
export async function openFaces(context: Context, viewerId: string, id: string): Promise<boolean> {
  return (await count(context, viewerId, id, 'faces')).faces.includes(id);
}

const selectOpenedList = prepared((db) =>
  db
    .select({ userId: views.userId })
    .from(views)
    .where(holds('members', userId, partyId)),
);

/** Call it before listing or searching a party's guests. Past the bound it throws a 429. */
export async function openGuestList(context: Context, viewerId: string, id: string): Promise<void> {
  const values = { userId: viewerId, partyId: id, now: context.clock.now() };
  const [opened] = await selectOpenedList(context.db).execute(values);
  if (opened || (await isHost(context, id, viewerId))) return;
  const { members, resetsAt } = await count(context, viewerId, id, 'members');
  if (members.includes(id)) return;
  const message = 'You have opened a lot of guest lists today. Try again tomorrow.';
  throw tooOften(message, +resetsAt - +values.now, 'too_many_guest_lists');
}
