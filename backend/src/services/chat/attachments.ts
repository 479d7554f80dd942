import type { Message } from '@nightlife/contract/schemas/chat';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { messages } from '../../db/schema/chat';
import { parties } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { partyVisibleTo } from '../listings/party-access';
import { personColumns } from '../people/person-columns';
import { isListed } from '../venues/find-venue';
import { messageVisibleTo } from '../visibility/message-visibility';
import type { UserRef } from '../visibility/policy';
import { authorShownTo, postShownTo } from '../visibility/posts';

/*
 * What a message quotes or shares, as one reader may see it. These are subqueries, so that only the
 * messages that have one pay for the look-up.
 */

function jsonObject(fields: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(fields).map(([name, value]) => sql`'${sql.raw(name)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

function isoTime(time: SQLWrapper): SQL {
  return sql`to_char(${time}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const original = alias(messages, 'original');

export function replyToFor(readerId: UserRef): SQL<Message['replyTo']> {
  const { id, seq, body } = original;
  const sender = sql`case when ${users.id} is not null then ${jsonObject(personColumns)} end`;
  return sql`case when ${messages.replyToId} is not null then (
    select ${jsonObject({ id, seq, body, sender })}
    from ${messages} as ${original} left join ${users} on ${users.id} = ${original.senderId}
    where ${id} = ${messages.replyToId} and ${messageVisibleTo(readerId, original)}) end`;
}

function fromPost(postId: SQLWrapper, fields: Record<string, SQLWrapper>, isShown: SQL): SQL {
  return sql`(select ${jsonObject({ photoKey: posts.photoKey, venueName: venues.name, ...fields })}
    from ${posts} join ${venues} on ${venues.id} = ${posts.venueId}
      join ${users} on ${users.id} = ${posts.userId}
    where ${posts.id} = ${postId} and ${posts.status} = 'published' and ${isShown})`;
}

/** A quote says that one of the pair made the post, so it is for those who may know that. */
export function quotedPostFor(readerId: UserRef): SQL<Message['quotedPost']> {
  const isShown = sql`${postShownTo(readerId)} and ${authorShownTo(readerId)}`;
  return sql`case when ${messages.quotedPostId} is not null
    then ${fromPost(messages.quotedPostId, { id: posts.id }, isShown)} end`;
}

/** Anyone can send a card of any post, so a card says nothing of who made it. */
export function cardFor(readerId: UserRef): SQL<Message['card']> {
  const { cardKind: kind, cardId: id } = messages;
  const { occupancy, vibe, taggedAt } = posts;
  const post = { occupancy, vibe, taggedAt: isoTime(taggedAt) };
  const venue = { name: venues.name, city: venues.city, category: venues.category };
  const party = {
    title: parties.title,
    flyerKey: parties.flyerKey,
    venueName: venues.name,
    startsAt: isoTime(parties.startsAt),
    timeZone: venues.timeZone,
    isCancelled: sql`${parties.status} = 'cancelled'`,
  };
  const preview = sql`case ${kind}
    when 'post' then ${fromPost(id, post, postShownTo(readerId))}
    when 'venue' then (select ${jsonObject(venue)} from ${venues}
      where ${venues.id} = ${id} and ${isListed})
    else (select ${jsonObject(party)}
      from ${parties} join ${venues} on ${venues.id} = ${parties.venueId}
      where ${parties.id} = ${id} and ${partyVisibleTo(readerId)}) end`;
  return sql`case when ${id} is not null then ${jsonObject({ kind, id, preview })} end`;
}
