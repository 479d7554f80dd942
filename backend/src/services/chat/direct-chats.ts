import type { ConversationDetail } from '@nightlife/contract/schemas/chat';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { conversations } from '../../db/schema/chat';
import { forbidden, invalid } from '../../errors';
import { newId } from '../plumbing/ids';
import type { Actor } from '../visibility/actor';
import { getPerson, personGone } from '../people/find-person';
import { areFriends } from '../people/friends';
import { getPost } from '../posts/find-posts';
import { transact } from '../plumbing/transact';
import { pairOf } from './chat-events';
import { getConversation } from './conversations';
import { addMember, lockConversation, removeMember } from './membership';
import type { ConversationRow } from './seat';

function inOrder(a: string, b: string): { firstUserId: string; secondUserId: string } {
  return a < b ? { firstUserId: a, secondUserId: b } : { firstUserId: b, secondUserId: a };
}

function lockDirectChat(tx: Context, a: string, b: string): Promise<ConversationRow | undefined> {
  const { firstUserId, secondUserId } = inOrder(a.toLowerCase(), b.toLowerCase());
  return lockConversation(
    tx,
    and(eq(conversations.firstUserId, firstUserId), eq(conversations.secondUserId, secondUserId)),
  );
}

export function openDirectChat(
  context: Context,
  viewer: Actor,
  { postId, userId = '' }: { postId?: string; userId?: string },
): Promise<ConversationDetail> {
  return transact(context, async (tx) => {
    const peerId = postId
      ? (await getPost(tx, viewer, postId)).author.id
      : (await getPerson(tx, viewer, userId)).id;
    if (peerId === viewer.id) throw invalid('You cannot message yourself.');

    await tx.db
      .insert(conversations)
      .values({ id: newId(), ...inOrder(viewer.id, peerId) })
      .onConflictDoNothing();
    const conversation = await lockDirectChat(tx, viewer.id, peerId);
    if (!conversation) throw personGone();
    const isOpenAlready = conversation.memberCount > 0;
    if (!isOpenAlready && !postId && !(await areFriends(tx, viewer.id, peerId))) {
      throw forbidden('You can message friends, or reply to a post.', 'not_friends');
    }
    await addMember(tx, conversation, viewer.id);
    await addMember(tx, conversation, peerId, null);
    return getConversation(tx, viewer, conversation.id);
  });
}

/** After an unblock it stays closed until a friendship or a post opens it again. */
export async function endDirectChat(tx: Context, a: string, b: string): Promise<void> {
  const conversation = await lockDirectChat(tx, a, b);
  if (!conversation) return;
  for (const userId of pairOf(conversation)) await removeMember(tx, conversation, userId);
}
