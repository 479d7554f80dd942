import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks, friendships } from '../../db/schema/relationships';
import { reports } from '../../db/schema/reports';
import { users } from '../../db/schema/users';

/*
 * Who may see whom. Queries use these conditions. Live events, notifications and cached posts use
 * `maySee`, over the sets that `blockedIds` and `reportedIds` select.
 */

/** A user's id, or a column or placeholder that holds one. */
export type UserRef = string | SQLWrapper;

/** Stands for the viewer in a prepared statement, which is then run with a `viewerId`. */
export const viewerPlaceholder = sql.placeholder('viewerId');

/** Everyone the viewer blocked, and everyone who blocked the viewer. */
export function blockedIds(viewerId: UserRef): SQL {
  return sql`(select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId})`;
}

/**
 * Every post, message and party that the viewer reported, whatever came of it. A reported person is
 * hidden by the block that the report makes, so that unblocking brings them back.
 */
export function reportedIds(viewerId: UserRef): SQL {
  return sql`(select ${reports.targetId} from ${reports}
    where ${reports.reporterId} = ${viewerId} and ${reports.targetKind} <> 'user')`;
}

/** Also holds where `personId` is null, as for a deleted user. */
export function notBlocked(viewerId: UserRef, personId: UserRef): SQL {
  return sql`((${personId} in ${blockedIds(viewerId)}) is not true)`;
}

export function notReported(viewerId: UserRef, itemId: string | SQLWrapper): SQL {
  return sql`((${itemId} in ${reportedIds(viewerId)}) is not true)`;
}

export function isFriendOf(viewerId: UserRef, personId: UserRef): SQL<boolean> {
  return sql<boolean>`exists (select from ${friendships} as friend
    where friend.user_id = ${viewerId} and friend.other_id = ${personId}
      and friend.state = 'friends')`;
}

/** `users`, or an alias of it. */
export type UserTable = Record<'id' | 'displayName' | 'bannedAt' | 'hiddenAt', Column>;

/** Has a finished profile, and is neither banned nor hidden pending review. */
export function inGoodStanding(person: UserTable = users): SQL<boolean> {
  return sql<boolean>`(${person.displayName} is not null
    and ${person.bannedAt} is null and ${person.hiddenAt} is null)`;
}

/** People always see themselves. */
export function personVisibleTo(viewerId: UserRef, person: UserTable = users): SQL {
  return sql`(${person.id} = ${viewerId}
    or (${inGoodStanding(person)} and ${notBlocked(viewerId, person.id)}))`;
}

/** What one viewer must not be shown. */
export interface Sight {
  userId: string;
  blocked: ReadonlySet<string>;
  reported: ReadonlySet<string>;
}

export interface AuthoredItem {
  id: string;
  authorId: string;
  authorInGoodStanding: boolean;
}

/** `notReported` and its author's `personVisibleTo`, for something already in hand. */
export function maySee(
  sight: Sight,
  { id, authorId, authorInGoodStanding }: AuthoredItem,
): boolean {
  if (sight.reported.has(id)) return false;
  if (authorId === sight.userId) return true;
  return authorInGoodStanding && !sight.blocked.has(authorId);
}
