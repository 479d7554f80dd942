import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { addressees, conversations, memberships, messages, reactions } from '../../db/schema/chat';
import { parties, partyHosts } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { reports } from '../../db/schema/reports';
import { partyVisibleTo } from '../listings/party-access';
import { NIL_ID } from '../plumbing/ids';
import { messageVisibleTo } from '../visibility/message-visibility';
import { blockedIds } from '../visibility/policy';

/** Nobody has this id, so its copy of a message is the one that most members get. */
export const ANYONE = NIL_ID;

const anyone = sql.raw(`'${ANYONE}'::uuid`);

const repliedTo = sql`(select original.sender_id from ${messages} as original
  where original.id = ${messages.replyToId})`;
const authorOfCard = sql`select ${posts.userId} from ${posts} where ${posts.id} = ${messages.cardId}`;
/** An unnamed post is the same whatever blocks its author has. */
const namedAuthorOfCard = sql`(${authorOfCard} and ${posts.named})`;

const insidersOfClosedParty = sql`(select insider.user_id from ${parties}, lateral (
    select ${partyHosts.userId} from ${partyHosts} where ${partyHosts.partyId} = ${parties.id}
    union all select ${memberships.userId} from ${conversations}
      join ${memberships} on ${memberships.conversationId} = ${conversations.id}
      where ${conversations.partyId} = ${parties.id}) as insider
  where ${parties.id} = ${messages.cardId} and not ${partyVisibleTo(anyone)})`;

/** Errs on the side of too many: each of them is then given what the policy shows them. */
const concerned = sql`(${blockedIds(messages.senderId)}
  union all select ${reports.reporterId} from ${reports}
    where ${reports.targetId} = any(array[${messages.id}, ${messages.replyToId}, ${messages.cardId}])
  union all select ${addressees.userId} from ${addressees}
    where ${addressees.messageId} = ${messages.id}
  union all select ${reactions.userId} from ${reactions}
    where ${reactions.messageId} = ${messages.id} and ${messages.id} = any(${idList('wholeIds')})
  union all select * from ${blockedIds(repliedTo)} as blocked where ${messages.replyToId} is not null
  union all select * from (${blockedIds(namedAuthorOfCard)} union all ${authorOfCard}) as of_post
    where ${messages.cardKind} = 'post'
  union all ${insidersOfClosedParty})`;

const selectSpecialReaders = prepared((db) =>
  db.select({ readerId: sql<string>`reader_id`, id: sql<string>`id` }).from(sql`(
    select distinct special.reader_id, ${messages.id} from ${messages}, lateral (
      select * from ${concerned} as concerned where ${messageVisibleTo(anyone)}
      union all select ${messages.senderId} where ${messages.status} = 'hidden'
      offset 0) as special (reader_id)
    where ${messages.id} = any(${idList('ids')})
      and (select ${memberships.active} from ${memberships}
        where ${memberships.conversationId} = ${messages.conversationId}
          and ${memberships.userId} = special.reader_id)) as readers`),
);

/**
 * The members whose copy of a message may differ from `ANYONE`'s. Reactions do not count for the
 * messages of `summaryIds`, which are sent without them.
 */
export function findSpecialReaders(
  context: Context,
  wholeIds: string[],
  summaryIds: string[] = [],
): Promise<{ readerId: string; id: string }[]> {
  return selectSpecialReaders(context.db).execute({ wholeIds, ids: [...wholeIds, ...summaryIds] });
}
