import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { partyHosts } from '../../db/schema/parties';
import { blocks } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { folded, termsOf, wordsOf } from '../../db/schema/word-search';
import type { UserRef } from '../visibility/policy';

/*
 * A host's member list keeps the guests whom that host blocked, so that they can be silenced. One
 * who has blocked the host too stays as the host last knew them.
 */

export function hasBlocked(blockerId: UserRef, blockedId: UserRef): SQL<boolean> {
  return sql`exists (select from ${blocks}
    where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId})`;
}

export function hostsWhoBlocked(guestId: UserRef, partyId: SQLWrapper): SQL<string[]> {
  return sql`array(select hosting.user_id from ${partyHosts} as hosting
    where hosting.party_id = ${partyId} and hosting.accepted_at is not null
      and ${hasBlocked(sql`hosting.user_id`, guestId)})`;
}

const theirBlock = alias(blocks, 'their_block');

/** For a query over `users`. Null unless that person has blocked the viewer. */
function ofTheirBlock(viewerId: UserRef, value: SQLWrapper): SQL {
  return sql`(select ${value} from ${blocks} as ${theirBlock}
    where ${theirBlock.blockerId} = ${users.id} and ${theirBlock.blockedId} = ${viewerId})`;
}

export function lookKnownTo(
  viewerId: UserRef,
): Record<'username' | 'displayName', SQL<string>> & { avatarKey: SQL<string | null> } {
  const { blockerUsername, blockerDisplayName } = theirBlock;
  return {
    username: sql`coalesce(${ofTheirBlock(viewerId, blockerUsername)}, ${users.username})`,
    displayName: sql`coalesce(${ofTheirBlock(viewerId, blockerDisplayName)}, ${users.displayName})`,
    avatarKey: sql`case when not ${hasBlocked(users.id, viewerId)} then ${users.avatarKey} end`,
  };
}

/** The search terms of the names that `lookKnownTo` gives, so that a search tells of no new one. */
export function termsKnownTo(viewerId: UserRef): SQL {
  const names = sql`${theirBlock.blockerDisplayName} || ' ' || ${theirBlock.blockerUsername}`;
  const formerTerms = sql`case when ${names} <> ${users.displayName} || ' ' || ${users.username}
    then ${wordsOf(folded(names))} end`;
  return sql`coalesce(case when ${users.id} in (select ${blocks.blockerId} from ${blocks}
      where ${blocks.blockedId} = ${viewerId}) then ${ofTheirBlock(viewerId, formerTerms)} end,
    ${termsOf(users.searchTerms)})`;
}
