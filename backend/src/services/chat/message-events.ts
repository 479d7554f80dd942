import type { Message, MessagesChange } from '@nightlife/contract/schemas/chat';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { emitToEach } from '../live/events';
import { emitToChat, pairOf } from './chat-events';
import { asSummary, newestMessage, readCopies } from './read-messages';
import { findSeat, type ConversationRow } from './seat';
import { ANYONE, findSpecialReaders } from './special-readers';

/*
 * A party chat's room gets one copy of a message, however many are in it. The few members who see
 * it differently are left out of that, and get their own. So do both people of a direct chat.
 */

/** Bounds what one change sends between servers, for all its special readers together. */
const MOST_PERSONAL_COPIES = 2000;

/** Returns the message as its sender sees it. */
export async function emitNewMessage(
  tx: Context,
  chat: ConversationRow,
  id: string,
  senderId: string = ANYONE,
): Promise<Message | undefined> {
  const special = chat.partyId
    ? (await findSpecialReaders(tx, [id])).map(({ readerId }) => readerId)
    : pairOf(chat);
  const readerIds = chat.partyId ? [ANYONE, ...special] : special;
  const copyOf = await readCopies(
    tx,
    readerIds.map((readerId) => ({ readerId, id })),
  );
  const common = copyOf(ANYONE, id);
  const event = common?.isAnnouncement ? 'announcement' : 'message.new';
  if (common) emitToChat(tx, chat, event, common, special);
  emitToEach(
    tx,
    event,
    special.flatMap((readerId): [string, Message][] => {
      const copy = copyOf(readerId, id);
      return copy?.status === 'sent' ? [[readerId, copy]] : [];
    }),
  );
  return copyOf(senderId, id) ?? common;
}

/** What a chat's row and its pin show to one reader. */
interface Summary {
  readerId: string;
  latestId: string | null;
  pinnedId: string | null;
}

const selectSummaries = prepared((db) => {
  const [chatId, readerId] = [sql.placeholder('chatId'), sql<string>`reader.id`];
  return db.select({
    readerId,
    latestId: sql<string | null>`latest.id`,
    pinnedId: sql<string | null>`pinned.id`,
  }).from(sql`unnest(${idList('readerIds')}) as reader (id)
      left join lateral ${newestMessage(chatId, readerId, 'any')} as latest on true
      left join lateral ${newestMessage(chatId, readerId, 'announcement')} as pinned on true`);
});

async function summariesOf(tx: Context, chatId: string, readerIds: string[]): Promise<Summary[]> {
  return readerIds.length > 0 ? selectSummaries(tx.db).execute({ chatId, readerIds }) : [];
}

const shownIn = ({ latestId, pinnedId }: Summary): string[] =>
  [latestId, pinnedId].filter((id) => id !== null);

interface Readership {
  summaries: Summary[];
  wanted: { readerId: string; id: string }[];
}

async function wholeRoom(tx: Context, chatId: string, ids: string[]): Promise<Readership> {
  const common = await summariesOf(tx, chatId, [ANYONE]);
  const special = await findSpecialReaders(tx, ids, common.flatMap(shownIn));
  const specialIds = [...new Set(special.map(({ readerId }) => readerId))];
  return {
    summaries: [...common, ...(await summariesOf(tx, chatId, specialIds))],
    wanted: [...ids.map((id) => ({ readerId: ANYONE, id })), ...special],
  };
}

async function seatedAmong(
  tx: Context,
  chatId: string,
  ids: string[],
  userIds: string[],
): Promise<Readership> {
  const seated: string[] = [];
  for (const userId of userIds) if (await findSeat(tx, userId, chatId)) seated.push(userId);
  return {
    summaries: await summariesOf(tx, chatId, seated),
    wanted: seated.flatMap((readerId) => ids.map((id) => ({ readerId, id }))),
  };
}

export interface ChangedMessages {
  chat: ConversationRow;
  ids: string[];
  isPartial: boolean;
}

/** The change as each reader is told it, by user id. `ANYONE` stands for the rest of the room. */
export async function describeChange(
  tx: Context,
  { chat, ids, isPartial }: ChangedMessages,
  onlyUserId?: string,
): Promise<Map<string, MessagesChange>> {
  const { summaries, wanted } =
    chat.partyId && !onlyUserId
      ? await wholeRoom(tx, chat.id, ids)
      : await seatedAmong(tx, chat.id, ids, onlyUserId ? [onlyUserId] : pairOf(chat));
  const copyOf = await readCopies(tx, [
    ...wanted,
    ...summaries.flatMap((one) => shownIn(one).map((id) => ({ readerId: one.readerId, id }))),
  ]);
  const isTooMuch = summaries.length * ids.length > MOST_PERSONAL_COPIES;
  return new Map(
    summaries.map(({ readerId, latestId, pinnedId }) => {
      const told = ids.flatMap(
        (id) => copyOf(readerId, id) ?? (isTooMuch ? undefined : copyOf(ANYONE, id)) ?? [],
      );
      const change = {
        conversationId: chat.id,
        headSeq: chat.headSeq,
        messages: told,
        isPartial: isPartial || told.length < ids.length,
        lastMessage: asSummary(copyOf(readerId, latestId)),
        pinned: asSummary(copyOf(readerId, pinnedId)),
      };
      return [readerId, change];
    }),
  );
}
