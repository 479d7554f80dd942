import type { Message } from '@nightlife/contract/schemas/chat';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { firstRows } from '../../db/first-rows';
import { prepared } from '../../db/prepared';
import { messages } from '../../db/schema/chat';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { venues } from '../../db/schema/venues';
import { personColumns } from '../people/person-columns';
import { contentVisibleTo, viewerPlaceholder } from '../visibility/policy';
import { messageVisibleTo } from '../visibility/message-visibility';

const original = alias(messages, 'original');

/** A subquery, so that only the messages that quote something pay for the look-up. */
const replyTo = sql<Message['replyTo']>`case when ${messages.replyToId} is not null then (
  select json_build_object('id', ${original.id}, 'body', ${original.body}, 'sender',
    case when ${users.id} is not null then json_build_object('id', ${users.id},
      'username', ${users.username}, 'displayName', ${users.displayName},
      'avatarKey', ${users.avatarKey}) end)
  from ${messages} as ${original} left join ${users} on ${users.id} = ${original.senderId}
  where ${original.id} = ${messages.replyToId} and ${messageVisibleTo(viewerPlaceholder, original)}
) end`;

const quotedPost = sql<Message['quotedPost']>`case when ${messages.quotedPostId} is not null then (
  select json_build_object('id', ${posts.id}, 'photoKey', ${posts.photoKey},
    'venueName', ${venues.name})
  from ${posts} join ${venues} on ${venues.id} = ${posts.venueId}
    join ${users} on ${users.id} = ${posts.userId}
  where ${posts.id} = ${messages.quotedPostId} and ${posts.status} = 'published'
    and ${contentVisibleTo(viewerPlaceholder, posts.id)}
) end`;

interface MessageRow extends Pick<Message, 'sender' | 'replyTo' | 'quotedPost'> {
  stored: typeof messages.$inferSelect;
  isVisible: boolean;
}

/** What the viewer may not see is reduced to the fact that it is gone. */
function toMessage({ stored, isVisible, ...joined }: MessageRow): Message {
  const { senderId, replyToId, quotedPostId, createdAt, ...fields } = stored;
  const message = { ...fields, ...joined, createdAt: createdAt.toISOString() };
  if (isVisible) return message;
  return {
    ...message,
    status: stored.status === 'deleted' ? 'deleted' : 'hidden',
    clientId: null,
    sender: null,
    senderRole: null,
    body: null,
    photoKey: null,
    replyTo: null,
    quotedPost: null,
  };
}

interface MessageSelection {
  where: (SQL | undefined)[];
  orderBy?: SQL;
  limit: number;
}

type MessageQuery = (
  context: Context,
  values: { viewerId: string } & Record<string, unknown>,
) => Promise<Message[]>;

/** Prepares a read of messages as one viewer sees them. The caller checks the viewer's access. */
export function messageQuery({ where, orderBy, limit }: MessageSelection): MessageQuery {
  const statement = prepared((db) =>
    db
      .select({
        stored: messages,
        isVisible: messageVisibleTo(viewerPlaceholder),
        sender: personColumns,
        replyTo,
        quotedPost,
      })
      .from(messages)
      .leftJoin(users, eq(users.id, messages.senderId))
      .where(and(...where))
      .orderBy(...(orderBy ? [orderBy] : []))
      // Drizzle writes any SQL as a limit, though its types name only placeholders.
      .limit(limit > 1 ? (firstRows(limit) as unknown as Placeholder) : limit),
  );
  return async (context, values) => (await statement(context.db).execute(values)).map(toMessage);
}

const selectOne = messageQuery({ where: [eq(messages.id, sql.placeholder('id'))], limit: 1 });

export async function readMessage(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Message | undefined> {
  const [message] = await selectOne(context, { viewerId, id });
  return message;
}
