import type { Conversation } from '@nightlife/contract/schemas/chat';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations, memberships } from '../../db/schema/chat';
import { forbidden, invalid } from '../../errors';
import { getPerson, personGone } from '../people/find-person';
import { areFriends } from '../people/friends';
import { newId } from '../plumbing/ids';
import { transact } from '../plumbing/transact';
import { getPost } from '../posts/find-posts';
import type { Actor } from '../visibility/actor';
import { pairOf } from './chat-events';
import { sendOwnCopies } from './conversation-events';
import { getConversation } from './conversations';
import { addMember, conversationLock, removeMember } from './membership';
import { refreshUnnamedQuotesIn } from './message-changes';
import { membershipOf, requireSeat } from './seat';
import { checkTakesStrangers } from './write-access';

function inOrder(a: string, b: string): { firstUserId: string; secondUserId: string } {
  return a < b ? { firstUserId: a, secondUserId: b } : { firstUserId: b, secondUserId: a };
}

const lockDirectChat = conversationLock(
  and(
    eq(conversations.firstUserId, sql.placeholder('firstUserId')),
    eq(conversations.secondUserId, sql.placeholder('secondUserId')),
  ),
);

async function authorIdOf(context: Context, viewer: Actor, postId: string): Promise<string> {
  const { author } = await getPost(context, viewer, postId);
  if (!author)
    throw forbidden('This was posted without a name, so it takes no messages.', 'unnamed');
  return author.id;
}

export function openDirectChat(
  context: Context,
  viewer: Actor,
  { postId, userId = '' }: { postId?: string; userId?: string },
): Promise<Conversation> {
  return transact(context, async (tx) => {
    const peerId = postId
      ? await authorIdOf(tx, viewer, postId)
      : (await getPerson(tx, viewer, userId)).id;
    if (peerId === viewer.id) throw invalid('You cannot message yourself.');

    const pair = inOrder(viewer.id, peerId);
    await tx.db
      .insert(conversations)
      .values({ id: newId(), ...pair })
      .onConflictDoNothing();
    const chat = await lockDirectChat(tx, pair);
    if (!chat) throw personGone();
    const isOpenAlready = chat.memberCount > 0;
    if (!isOpenAlready && !postId && !(await areFriends(tx, viewer.id, peerId))) {
      throw forbidden('You can message friends, or reply to a post.', 'not_friends');
    }
    for (const memberId of pairOf(chat)) await addMember(tx, chat, memberId, null);
    await checkTakesStrangers(tx, await requireSeat(tx, viewer.id, chat.id));

    const listed = await tx.db
      .update(memberships)
      .set({ joinedAt: tx.clock.now() })
      .where(and(membershipOf(chat.id, viewer.id), isNull(memberships.joinedAt)));
    if (listed.rowCount) await sendOwnCopies(tx, chat.id, [viewer.id]);
    return getConversation(tx, viewer, chat.id);
  });
}

/** A friendship decides whether the chat is a request, and who may know of an unnamed post. */
export async function reviewDirectChat(tx: Context, a: string, b: string): Promise<void> {
  const chat = await lockDirectChat(tx, inOrder(a, b));
  if (!chat) return;
  await refreshUnnamedQuotesIn(tx, chat.id);
  await sendOwnCopies(tx, chat.id, pairOf(chat));
}

/** After an unblock it stays closed until a friendship or a post opens it again. */
export async function endDirectChat(tx: Context, a: string, b: string): Promise<void> {
  const chat = await lockDirectChat(tx, inOrder(a, b));
  if (!chat) return;
  for (const userId of pairOf(chat)) await removeMember(tx, chat, userId);
}
