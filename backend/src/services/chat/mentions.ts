import { HOUR_MS } from '@nightlife/contract/limits';
import { findMentions } from '@nightlife/contract/rules/chat';
import { sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { addressees, memberships, messages } from '../../db/schema/chat';
import { users } from '../../db/schema/users';
import { guestVisibleTo } from '../visibility/guests';
import { messageVisibleTo } from '../visibility/message-visibility';
import type { Seat } from './seat';

/** Different people, over all party chats. Hosts, who can alert everyone anyway, have no bound. */
const PEOPLE_ALERTED_PER_HOUR = 30;

const { placeholder } = sql;
const senderId = placeholder('senderId');
const partyId = sql`${placeholder('partyId')}::uuid`;

const repliedToId = sql`(select ${messages.senderId} from ${messages}
  where ${messages.id} = ${placeholder('replyToId')} and ${messageVisibleTo(senderId)})`;

/** In the order in which they are alerted: the one replied to, then as the text names them. */
const named = sql`(select user_id, min(place) as place from (
    select ${repliedToId}, 0
    union all select (select id from ${users} where lower(${users.username}) = name), place
    from unnest((select ${placeholder('usernames')}::text[])) with ordinality as typed (name, place)
  ) as each_one (user_id, place) group by user_id)`;

const alertedLately = sql`array(select distinct ${addressees.userId} from ${messages}
  join ${addressees} on ${addressees.messageId} = ${messages.id}
  where ${messages.senderId} = ${senderId} and ${messages.createdAt} > ${placeholder('since')}
    and ${messages.senderRole} is null and ${addressees.isAlerted})`;

const insertAddressees = prepared((db) =>
  db.insert(addressees).select(sql`
    select ${placeholder('id')}, ${memberships.conversationId}, ${placeholder('seq')}, ${users.id},
      ${partyId} is not null and (${placeholder('isHost')} or ${users.id} = any(lately.ids)
        or cardinality(lately.ids)
          + count(*) filter (where ${users.id} <> all(lately.ids)) over (order by named.place)
          <= ${sql.raw(String(PEOPLE_ALERTED_PER_HOUR))})
    from (select ${alertedLately} as ids offset 0) as lately, ${named} as named
      join ${users} on ${users.id} = named.user_id
      join ${memberships} on ${memberships.userId} = ${users.id}
    where ${memberships.conversationId} = ${placeholder('conversationId')} and ${memberships.active}
      and ${users.id} <> ${senderId}
      and (${partyId} is null or ${guestVisibleTo(senderId, partyId)})`),
);

interface Addressing {
  id: string;
  seq: number;
  senderId: string;
  body: string | null;
  replyToId: string | null;
}

/**
 * Notes the members whom a message mentions or replies to, among those whom its sender may know to
 * be there. Tells whether there were any, which the sender must never learn.
 */
export async function addressMessage(
  tx: Context,
  seat: Seat,
  message: Addressing,
): Promise<boolean> {
  const usernames = findMentions(message.body ?? '').flatMap(({ username }) => [
    username,
    // The end of a sentence.
    username.replace(/\.+$/, ''),
  ]);
  if (usernames.length === 0 && !message.replyToId) return false;
  const { rowCount } = await insertAddressees(tx.db).execute({
    ...message,
    usernames,
    conversationId: seat.conversation.id,
    partyId: seat.conversation.partyId,
    isHost: seat.myRole !== null,
    since: fromNow(tx.clock, -HOUR_MS),
  });
  return Boolean(rowCount);
}
