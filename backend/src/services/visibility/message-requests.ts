import { sql, type SQL } from 'drizzle-orm';
import { conversations, memberships } from '../../db/schema/chat';
import { isFriendOf, type UserRef } from './policy';

/**
 * Whether what one person writes in a direct chat is a request to the other: they are not friends,
 * and the recipient has neither accepted nor replied. For a query that joins `conversations`.
 */
export function awaitsAcceptance(senderId: UserRef, recipientId: UserRef): SQL<boolean> {
  return sql<boolean>`(case when ${conversations.partyId} is null
    then not ${isFriendOf(senderId, recipientId)} and exists (select from ${memberships} as asked
      where asked.conversation_id = ${conversations.id} and asked.user_id = ${recipientId}
        and not asked.has_spoken and not asked.has_accepted)
    else false end)`;
}
