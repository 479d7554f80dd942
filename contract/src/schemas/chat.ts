import { z } from 'zod';
import { MESSAGE_STATUSES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { count, id, listOf, mediaKey, text, timestamp } from './common';
import { hostRole } from './party';
import { person, relatedPerson } from './person';

export const message = z.object({
  id,
  clientId: id.nullable(),
  conversationId: id,
  /** The message's place in its conversation. */
  seq: count,
  /** The number of its latest change, such as its removal. */
  changeSeq: count,
  /** Null for a notice, and for a deleted user. */
  sender: person.nullable(),
  senderRole: hostRole.nullable(),
  /** A notice is written by the party itself: a new time, a new venue, a cancellation. */
  isNotice: z.boolean(),
  isAnnouncement: z.boolean(),
  body: z.string().nullable(),
  photoKey: mediaKey.nullable(),
  replyTo: z.object({ id, sender: person.nullable(), body: z.string().nullable() }).nullable(),
  quotedPost: z.object({ id, photoKey: mediaKey, venueName: z.string() }).nullable(),
  status: z.enum(MESSAGE_STATUSES),
  createdAt: timestamp,
});
export type Message = z.infer<typeof message>;

/** `headSeq` is the conversation's latest change at the moment that the page was read. */
export const messagePage = listOf(message).extend({ headSeq: count });
export type MessagePage = z.infer<typeof messagePage>;

export const messageInput = z
  .object({
    clientId: id,
    body: text('Message', TEXT_LIMITS.message).nullish(),
    photoKey: mediaKey.nullish(),
    isAnnouncement: z.boolean().optional(),
    replyToId: id.nullish(),
    quotedPostId: id.nullish(),
  })
  .refine(({ body, photoKey }) => Boolean(body || photoKey), 'Write a message or add a photo.');
export type MessageInput = z.infer<typeof messageInput>;

export const conversation = z.object({
  id,
  kind: z.enum(['party', 'direct']),
  party: z.object({ id, title: z.string(), flyerKey: mediaKey.nullable() }).nullable(),
  /** The other person of a direct chat; null once they have deleted their account. */
  peer: person.nullable(),
  lastMessage: message.nullable(),
  lastActivityAt: timestamp,
  lastReadSeq: count,
  unreadCount: count,
  muted: z.boolean(),
});
export type Conversation = z.infer<typeof conversation>;

export const conversationDetail = conversation.extend({
  memberCount: count,
  myRole: hostRole.nullable(),
  pinned: message.nullable(),
  /** Why the viewer cannot write here, if they cannot. */
  readOnly: z.enum(['ended', 'cancelled', 'silenced', 'awaiting_reply', 'peer_gone']).nullable(),
  canSendPhotos: z.boolean(),
});
export type ConversationDetail = z.infer<typeof conversationDetail>;

export const openChatInput = z
  .object({ postId: id.optional(), userId: id.optional() })
  .refine(({ postId, userId }) => !postId !== !userId, 'Give either a post or a person.');

export const membershipInput = z.object({
  muted: z.boolean().optional(),
  lastReadSeq: z.int32().nonnegative().optional(),
});

export const chatMember = relatedPerson.extend({
  role: hostRole.nullable(),
  partiesInCommon: count,
  /** Told to hosts alone. */
  silenced: z.boolean(),
});
export type ChatMember = z.infer<typeof chatMember>;
