import type { MessageView } from '@nightlife/contract/rules/chat';
import { count, desc, sql, type SQL } from 'drizzle-orm';
import { firstRows } from '../../db/first-rows';
import { prepared } from '../../db/prepared';
import {
  addressees,
  messages,
  prefixedTerms,
  SEARCH_STRETCH,
  stretchPrefix,
} from '../../db/schema/chat';
import { matchesSearch } from '../../db/schema/word-search';
import { messageShownTo, messageVisibleTo } from '../visibility/message-visibility';
import { viewerPlaceholder } from '../visibility/policy';
import { friendIds } from '../visibility/radar-members';
import { messageQuery, type MessageQuery } from './read-messages';

/*
 * One page of a chat's messages before a place, newest first. Each kind finds its ids through an
 * index of its own, so that none reads a long chat through.
 */

export const HISTORY_PAGE_SIZE = 50;
/** Where friends write much, the page is among this many of the newest numbers. */
const NEARBY = sql.raw('1000');
const FEW_FROM_FRIENDS = 1000;

const conversationId = sql`${sql.placeholder('conversationId')}::uuid`;
const before = sql`${sql.placeholder('before')}::int`;
const onePage = firstRows(HISTORY_PAGE_SIZE + 1);
const isVisible = messageVisibleTo(viewerPlaceholder);
const isEarlier = sql`${messages.conversationId} = ${conversationId} and ${messages.seq} < ${before}`;

const isAnnouncement = sql`${messages.isAnnouncement}`;
const isFromHosts = sql`(${messages.senderRole} is not null or ${messages.isNotice})`;
const isFromFriend = sql`(${messages.senderId} in ${friendIds(viewerPlaceholder)}) is true`;

const terms = sql`(select ${sql.placeholder('terms')}::text)`;
const isVisibleHit = sql`case when ${matchesSearch(messages.searchTerms, sql`(select ${terms}::tsquery)`)}
  then ${isVisible} else false end`;

function page(...where: SQL[]): MessageQuery {
  return messageQuery({ where, orderBy: desc(messages.seq), limit: HISTORY_PAGE_SIZE + 1 });
}

function pageOfIds(ids: SQL): MessageQuery {
  return page(sql`${messages.id} = any(array(${ids} limit ${onePage}))`);
}

const forMe = (isWanted: SQL): SQL => sql`select ${addressees.messageId} from ${addressees}
  where ${addressees.userId} = ${viewerPlaceholder}
    and ${addressees.conversationId} = ${conversationId} and ${addressees.seq} < ${before}
    and (select ${isWanted} from ${messages} where ${messages.id} = ${addressees.messageId})
  order by ${addressees.seq} desc`;

function placesOfFriends(below: SQL): SQL {
  return sql`select written.seq from ${friendIds(viewerPlaceholder)} as friend (id), lateral (
    select ${messages.seq} from ${messages}
    where ${messages.senderId} = friend.id and ${messages.conversationId} = ${conversationId}
      and ${messages.seq} < ${below} offset 0) as written`;
}

function friendByFriend(below: SQL, isWanted: SQL): SQL {
  return sql`select found.id
    from (${placesOfFriends(below)} order by written.seq desc offset 0) as place, lateral (
      select ${messages.id} from ${messages}
      where ${messages.conversationId} = ${conversationId} and ${messages.seq} = place.seq
        and ${isWanted} offset 0) as found`;
}

/** The second half runs only if the first leaves room. */
const fromFriends = sql`(select ${messages.id} from ${messages}
    where ${isEarlier} and ${messages.seq} >= ${before} - ${NEARBY}
      and case when ${isFromFriend} then ${isVisible} end
    order by ${messages.seq} desc limit ${onePage})
  union all (${friendByFriend(sql`${before} - ${NEARBY}`, isVisible)})`;

/** Puts a stretch's prefix inside each opening quote of the query. */
const stretchQuery = sql`replace(' ' || ${terms}, ' ''',
  ' ''' || ${stretchPrefix(conversationId, sql`stretch`)})`;

function hits(isInView: SQL = sql`true`): MessageQuery {
  return pageOfIds(sql`select hit.id
    from generate_series((select ${before} / ${SEARCH_STRETCH}), 0, -1) as stretch, lateral (
      select id from (
        select id, conversation_id, seq, sender_id, sender_role, is_notice, is_announcement, status
        from ${messages} where ${matchesSearch(prefixedTerms(messages), stretchQuery)}
        order by seq desc offset 0) as ${messages}
      where ${isEarlier} and ${isInView} and ${isVisible} offset 0) as hit`);
}

const countFromFriends = prepared((db) =>
  db
    .select({ total: count() })
    .from(sql`(${placesOfFriends(before)} limit ${firstRows(FEW_FROM_FRIENDS)}) as places`),
);
const hitsAmongFewFromFriends = pageOfIds(friendByFriend(before, isVisibleHit));
const friendsAmongHits = hits(isFromFriend);

/** Where friends wrote little, all of a common word's hits would be read before a page was full. */
const searchFriends: MessageQuery = async (context, values) => {
  const [written] = await countFromFriends(context.db).execute(values);
  const search = written!.total < FEW_FROM_FRIENDS ? hitsAmongFewFromFriends : friendsAmongHits;
  return search(context, values);
};

type Pages = Record<MessageView | 'all', MessageQuery>;

/** These views are short enough to be searched by reading them through. */
function shortViews(isWanted: SQL): Omit<Pages, 'all' | 'friends'> {
  return {
    announcements: page(isEarlier, isAnnouncement, isWanted),
    hosts: page(isEarlier, isFromHosts, isWanted),
    me: pageOfIds(forMe(isWanted)),
  };
}

export const viewPages: Pages = {
  all: page(isEarlier, messageShownTo(viewerPlaceholder)),
  friends: pageOfIds(fromFriends),
  ...shortViews(isVisible),
};

export const searchPages: Pages = {
  all: hits(),
  friends: searchFriends,
  ...shortViews(isVisibleHit),
};
