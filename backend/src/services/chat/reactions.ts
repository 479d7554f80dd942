import type { Reaction } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import { perServer, type Context } from '../../context';
import { idList } from '../../db/id-list';
import { prepared } from '../../db/prepared';
import { conversations, memberships, messages, reactions } from '../../db/schema/chat';
import type { ApiError } from '../../errors';
import { emitToUsers } from '../live/events';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';
import { pairOf } from './chat-events';
import { sendOwnCopies } from './conversation-events';
import { markSpoken } from './membership';
import { reactionCounts } from './reaction-counts';
import { readCopies, toReactions } from './read-messages';
import { holdsSeat, noSuchMessage, seatQuery, type Seat } from './seat';
import { refusalToReact } from './write-access';

/** From this many a second, reactions wait briefly so that several share one transaction. */
const RUSH_PER_SECOND = 10;
const GATHER_MS = 250;

/** The wanted state, so a repeat changes nothing. Null takes the person's reaction back. */
interface Wish {
  userId: string;
  messageId: string;
  emoji: Reaction | null;
}

/** It takes a change number, so that a device that was offline catches up with it. */
interface Change extends Wish {
  chatId: string;
  changeSeq: number;
  counts: Partial<Record<Reaction, number>>;
}

const lockSeats = seatQuery(
  sql`(${memberships.conversationId}, ${memberships.userId}) in (
      select (select ${messages.conversationId} from ${messages} where ${messages.id} = wish.id),
        wish.user_id
      from unnest(${idList('ids')}, ${idList('userIds')}) as wish (id, user_id) offset 0)
    and ${holdsSeat(memberships.userId)}`,
  { locks: true },
);

const storeChanges = prepared((db) => {
  const lastOfEach = (key: string): SQL => sql`(select distinct on (${sql.raw(key)}) *
    from json_to_recordset(${sql.placeholder('changes')}) as change (
      "userId" uuid, "messageId" uuid, emoji text, "chatId" uuid, "changeSeq" int, counts jsonb)
    order by ${sql.raw(key)}, "changeSeq" desc) as last`;
  const chosen = lastOfEach('"messageId", "userId"');
  const put = db
    .insert(reactions)
    .select(sql`select "messageId", "userId", emoji from ${chosen} where emoji is not null`)
    .onConflictDoUpdate({
      target: [reactions.messageId, reactions.userId],
      set: { emoji: sql`excluded.emoji` },
    });
  const dropped = db.delete(reactions).where(sql`${reactions.messageId} = any(${idList('ids')})
    and (${reactions.messageId}, ${reactions.userId})
      in (select "messageId", "userId" from ${chosen} where emoji is null)`);
  const heads = db
    .update(conversations)
    .set({
      headSeq: sql`(select "changeSeq" from ${lastOfEach('"chatId"')}
        where "chatId" = ${conversations.id})`,
    })
    .where(sql`${conversations.id} = any(${idList('chatIds')})`);
  return db
    .with(db.$with('put').as(put), db.$with('dropped').as(dropped), db.$with('heads').as(heads))
    .update(messages)
    .set({ reactionCounts: sql`last.counts`, changeSeq: sql`last."changeSeq"` })
    .from(lastOfEach('"messageId"'))
    .where(sql`${messages.id} = any(${idList('ids')}) and ${messages.id} = last."messageId"`);
});

/** Adds a wish to `changes`, after those of the same transaction. Gives the message as it then is. */
function applyWish(changes: Change[], wish: Wish, seat: Seat, stored: Message): Message {
  const { userId, messageId, emoji } = wish;
  const earlier = changes.filter((change) => change.messageId === messageId);
  const own =
    earlier.findLast((change) => change.userId === userId) ??
    stored.reactions.find(({ mine }) => mine);
  const storedCounts = Object.fromEntries(stored.reactions.map((one) => [one.emoji, one.count]));
  const counts: Change['counts'] = { ...(earlier.at(-1)?.counts ?? storedCounts) };
  let { changeSeq } = earlier.at(-1) ?? stored;

  if (emoji !== (own?.emoji ?? null)) {
    if (own?.emoji && --counts[own.emoji]! === 0) delete counts[own.emoji];
    if (emoji) counts[emoji] = (counts[emoji] ?? 0) + 1;
    const { id: chatId, headSeq } = seat.conversation;
    changeSeq = (changes.findLast((change) => change.chatId === chatId)?.changeSeq ?? headSeq) + 1;
    changes.push({ ...wish, chatId, changeSeq, counts });
  }
  return { ...stored, changeSeq, reactions: toReactions(counts, emoji) };
}

async function announce(tx: Context, seat: Seat, message: Message): Promise<void> {
  await markSpoken(tx, seat);
  if (!seat.hasSpoken) await sendOwnCopies(tx, message.conversationId, pairOf(seat.conversation));
  emitToUsers(tx, [seat.userId], 'reaction.mine', message);
  reactionCounts.add(tx, message.id);
}

/** Gives each wish's message as its person now sees it, or the refusal of that wish alone. */
export function writeReactions(
  context: Context,
  wishes: readonly Wish[],
): Promise<(Message | ApiError)[]> {
  return transact(context, async (tx) => {
    const wanted = wishes.map(({ userId, messageId }) => ({ readerId: userId, id: messageId }));
    const seats = await lockSeats(tx, {
      ids: wanted.map(({ id }) => id),
      userIds: wanted.map(({ readerId }) => readerId),
    });
    const copyOf = await readCopies(tx, wanted);

    const changes: Change[] = [];
    const outcomes: (Message | ApiError)[] = [];
    for (const wish of wishes) outcomes.push(await grant(wish));
    if (changes.length > 0) {
      await storeChanges(tx.db).execute({
        changes: JSON.stringify(changes),
        ids: changes.map(({ messageId }) => messageId),
        chatIds: changes.map(({ chatId }) => chatId),
      });
    }
    return outcomes;

    async function grant(wish: Wish): Promise<Message | ApiError> {
      const stored = copyOf(wish.userId, wish.messageId);
      const seat = seats.find(
        ({ userId, conversation }) =>
          userId === wish.userId && conversation.id === stored?.conversationId,
      );
      if (!seat || stored?.status !== 'sent') return noSuchMessage();
      const refusal = wish.emoji && refusalToReact(tx, seat);
      if (refusal) return refusal;
      const countBefore = changes.length;
      const message = applyWish(changes, wish, seat, stored);
      if (changes.length > countBefore) await announce(tx, seat, message);
      return message;
    }
  });
}

const writerOf = perServer((context) => {
  let arrivals: number[] = [];
  const writer = new DataLoader<Wish, Message>((wishes) => writeReactions(context, wishes), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: (write) =>
      arrivals.length < RUSH_PER_SECOND ? setImmediate(write) : setTimeout(write, GATHER_MS),
  });
  return (wish: Wish) => {
    const now = performance.now();
    arrivals = [...arrivals.filter((at) => now - at < 1000), now].slice(-RUSH_PER_SECOND);
    return writer.load(wish);
  };
});

export function setReaction(
  context: Context,
  viewer: Actor,
  messageId: string,
  emoji: Reaction | null,
): Promise<Message> {
  return writerOf(context)({ userId: viewer.id, messageId, emoji });
}
