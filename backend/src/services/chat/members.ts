import type { ChatMember } from '@nightlife/contract/schemas/chat';
import type { List } from '@nightlife/contract/schemas/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { memberships } from '../../db/schema/chat';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { toTermQuery } from '../../db/schema/word-search';
import { ApiError } from '../../errors';
import { openGuestList } from '../listings/guest-list-bound';
import { viewerFriendship } from '../people/friendship-column';
import { decodeCursor, toPage } from '../plumbing/cursor';
import type { Actor } from '../visibility/actor';
import { viewerPlaceholder } from '../visibility/policy';
import { friendIds } from '../visibility/radar-members';
import { termsKnownTo } from './blocked-guests';
import {
  hostIds,
  isActiveMember,
  memberColumns,
  memberRowValues,
  memberShownTo,
  partiesInCommon,
} from './member-rows';
import { requireSeat } from './seat';

const PAGE_SIZE = 50;
const SUGGESTIONS = 8;

const { placeholder } = sql;

/** Hosts are in tier 2, friends in 1 and the rest in 0. */
const memberCursor = z.tuple([z.int32(), z.int32(), z.guid()]);
const ABOVE_HOSTS = [3, 0, null] as const;

const memberIds = sql`(select ${memberships.userId} from ${memberships} where ${isActiveMember})`;

/** Ranks bare ids, so that people are looked up only until the page is full. */
const ranked = sql`(
  select ${memberships.userId},
    case when ${memberships.userId} in ${hostIds} then 2
      when ${memberships.userId} in ${friendIds(viewerPlaceholder)} then 1 else 0 end as tier,
    coalesce((${partiesInCommon(viewerPlaceholder, memberIds)}
      ->> ${memberships.userId}::text)::int, 0) as in_common
  from ${memberships} where ${isActiveMember}
  order by tier desc, in_common desc, user_id desc offset 0) as ranked`;

type RankedMember = ChatMember & { tier: number };
type MemberQuery = (
  context: Context,
  viewer: Actor,
  conversationId: string,
  query: { q?: string; cursor?: string },
) => Promise<RankedMember[]>;

function memberQuery(limit: number, isWanted: SQL): MemberQuery {
  const terms = sql`nullif(${placeholder('terms')}::text, '')`;
  const page = sql`(select * from ${ranked}
    where (tier, in_common, user_id)
        < (${placeholder('tier')}, ${placeholder('inCommon')}, ${placeholder('userId')})
      and ${isWanted}
      and (select case when (${termsKnownTo(viewerPlaceholder)} @@ (select ${terms}::tsquery))
          is not false then ${memberShownTo(viewerPlaceholder)} end
        from ${users} where ${users.id} = ranked.user_id)
    order by tier desc, in_common desc, user_id desc limit ${sql.raw(String(limit))}) as page`;
  const statement = prepared((db) =>
    db
      .select({
        ...memberColumns(viewerPlaceholder),
        partiesInCommon: sql<number>`page.in_common`,
        tier: sql<number>`page.tier`,
      })
      .from(users)
      .innerJoin(page, sql`page.user_id = ${users.id}`)
      .innerJoin(memberships, eq(memberships.userId, users.id))
      .leftJoin(friendships, viewerFriendship(viewerPlaceholder))
      .where(isActiveMember)
      .orderBy(sql`page.tier desc, page.in_common desc, page.user_id desc`),
  );
  return async (context, viewer, conversationId, { q = '', cursor }) => {
    const [tier, inCommon, userId] = decodeCursor(cursor, memberCursor) ?? ABOVE_HOSTS;
    return statement(context.db).execute({
      ...(await memberRowValues(context, conversationId)),
      viewerId: viewer.id,
      terms: toTermQuery(q.replace(/^@/, '')),
      tier,
      inCommon,
      userId,
    });
  };
}

const isAnother = sql`user_id <> ${viewerPlaceholder}`;
const selectPage = memberQuery(PAGE_SIZE + 1, sql`true`);
const suggestAnyone = memberQuery(SUGGESTIONS, isAnother);
const suggestKnown = memberQuery(SUGGESTIONS, sql`${isAnother} and tier > 0`);

const withoutTier = (rows: RankedMember[]): ChatMember[] => rows.map(({ tier, ...row }) => row);

/** A party chat's members are its guest list, of which one account can open only so many a day. */
export async function openMemberList(
  context: Context,
  viewer: Actor,
  conversationId: string,
): Promise<void> {
  const { party } = await requireSeat(context, viewer.id, conversationId);
  if (party) await openGuestList(context, viewer.id, party.id);
}

export async function listMembers(
  context: Context,
  viewer: Actor,
  conversationId: string,
  query: { q?: string; cursor?: string },
): Promise<List<ChatMember>> {
  await openMemberList(context, viewer, conversationId);
  const rows = await selectPage(context, viewer, conversationId, query);
  const page = toPage(rows, PAGE_SIZE, (row) => [row.tier, row.partiesInCommon, row.id]);
  return { ...page, items: withoutTier(page.items) };
}

/** Past the day's guest lists, only hosts and friends are suggested. */
export async function suggestMentions(
  context: Context,
  viewer: Actor,
  conversationId: string,
  q: string | undefined,
): Promise<List<ChatMember>> {
  const suggest = await openMemberList(context, viewer, conversationId).then(
    () => suggestAnyone,
    (error: unknown) => {
      if (error instanceof ApiError && error.status === 429) return suggestKnown;
      throw error;
    },
  );
  const rows = await suggest(context, viewer, conversationId, { q });
  return { items: withoutTier(rows), nextCursor: null };
}
