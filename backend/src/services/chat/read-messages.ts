import { REACTIONS, type Reaction } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import { and, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { firstRows } from '../../db/first-rows';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { addressees, messages, reactions } from '../../db/schema/chat';
import { users } from '../../db/schema/users';
import { personColumns } from '../people/person-columns';
import { messageShownTo, messageVisibleTo } from '../visibility/message-visibility';
import { viewerPlaceholder, type UserRef } from '../visibility/policy';
import { cardFor, quotedPostFor, replyToFor } from './attachments';

const { senderId, replyToId, quotedPostId, cardKind, cardId, searchTerms, ...storedColumns } =
  getTableColumns(messages);

interface MessageRow extends Pick<Message, 'sender' | 'replyTo' | 'quotedPost' | 'card' | 'forMe'> {
  stored: Pick<typeof messages.$inferSelect, keyof typeof storedColumns>;
  isShown: boolean;
  myReaction: Reaction | null;
}

type ReaderColumns = {
  [Name in keyof Omit<MessageRow, 'stored' | 'sender'>]: SQL<MessageRow[Name]>;
};

const sharedColumns = { stored: storedColumns, sender: personColumns };

function columnsFor(readerId: UserRef): ReaderColumns {
  return {
    isShown: messageShownTo(readerId),
    replyTo: replyToFor(readerId),
    quotedPost: quotedPostFor(readerId),
    card: cardFor(readerId),
    forMe: sql`(select true from ${addressees} where ${addressees.messageId} = ${messages.id}
      and ${addressees.userId} = ${readerId}) is true`,
    myReaction: sql`case when ${messages.reactionCounts} is not null then (
      select ${reactions.emoji} from ${reactions}
      where ${reactions.messageId} = ${messages.id} and ${reactions.userId} = ${readerId}) end`,
  };
}

export function toReactions(
  counts: Partial<Record<Reaction, number>> | null,
  mine: Reaction | null,
): Message['reactions'] {
  if (!counts) return [];
  return REACTIONS.flatMap((emoji) => {
    const count = counts[emoji];
    return count ? { emoji, count, mine: emoji === mine } : [];
  });
}

/** What the reader may not see is reduced to the fact that it is gone. */
function toMessage({ stored, isShown, myReaction, ...joined }: MessageRow): Message {
  const { reactionCounts, createdAt, ...fields } = stored;
  const message = {
    ...fields,
    ...joined,
    reactions: toReactions(reactionCounts, myReaction),
    createdAt: createdAt.toISOString(),
  };
  if (isShown) return message;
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
    card: null,
    forMe: false,
    reactions: [],
  };
}

/** A message as a chat's row or pin holds it. Reactions leave that as it is. */
export function asSummary(message: Message | undefined): Message | null {
  return message?.status === 'sent' ? { ...message, changeSeq: message.seq, reactions: [] } : null;
}

/** Selects the `id` and `created_at` of a chat's newest message, or announcement, for one reader. */
export function newestMessage(
  conversationId: UserRef,
  readerId: UserRef,
  kind: 'any' | 'announcement',
): SQL {
  return sql`(select ${messages.id}, ${messages.createdAt} from ${messages}
    where ${messages.conversationId} = ${conversationId} and ${messageVisibleTo(readerId)}
      and ${kind === 'any' ? sql`true` : messages.isAnnouncement}
    order by ${messages.seq} desc limit 1)`;
}

interface MessageSelection {
  where: (SQL | undefined)[];
  orderBy?: SQL;
  limit: number;
}

export type MessageQuery = (
  context: Context,
  values: { viewerId: string } & Record<string, unknown>,
) => Promise<Message[]>;

/** Prepares a read of messages as one viewer sees them. The caller checks the viewer's access. */
export function messageQuery({ where, orderBy, limit }: MessageSelection): MessageQuery {
  const statement = prepared((db) =>
    db
      .select({ ...sharedColumns, ...columnsFor(viewerPlaceholder) })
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

const selectCopies = prepared((db) => {
  const readerId = sql<string>`wanted.reader_id`;
  return db
    .select({ readerId, ...sharedColumns, ...columnsFor(readerId) })
    .from(messages)
    .innerJoin(
      sql`unnest(${idList('readerIds')}, ${idList('ids')}) as wanted (reader_id, id)`,
      sql`wanted.id = ${messages.id}`,
    )
    .leftJoin(users, eq(users.id, messages.senderId));
});

/** Reads each reader's own copy of the messages wanted for them, with one statement. */
export async function readCopies(
  context: Context,
  wanted: { readerId: string; id: string }[],
): Promise<(readerId: string, id: string | null) => Message | undefined> {
  const rows = await selectCopies(context.db).execute({
    readerIds: wanted.map(({ readerId }) => readerId),
    ids: wanted.map(({ id }) => id),
  });
  const copies = new Map(
    rows.map(({ readerId, ...row }) => [`${readerId} ${row.stored.id}`, toMessage(row)]),
  );
  return (readerId, id) => copies.get(`${readerId} ${id}`);
}
