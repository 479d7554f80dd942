import { z } from 'zod';
import { HOST_ROLES, MESSAGE_STATUSES, OCCUPANCIES, VIBES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import {
  CARD_KINDS,
  MESSAGE_VIEWS,
  REACTIONS,
  READ_ONLY_REASONS,
  SLOW_MODE_SECONDS,
} from '../rules/chat';
import {
  count,
  id,
  listOf,
  mediaKey,
  numberInput,
  pageQuery,
  searchQuery,
  text,
  timestamp,
} from './common';
import { person, relatedPerson } from './person';

const role = z.enum(HOST_ROLES).nullable();
const seqInput = numberInput.pipe(z.int32().nonnegative());
const emoji = z.enum(REACTIONS, `React with one of ${REACTIONS.join(' ')}.`);

/** `preview` is null for a reader who may not see the subject. A post's never names its author. */
const messageCard = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('post'),
    id,
    preview: z
      .object({
        photoKey: mediaKey,
        venueName: z.string(),
        occupancy: z.enum(OCCUPANCIES),
        vibe: z.enum(VIBES),
        taggedAt: timestamp,
      })
      .nullable(),
  }),
  z.object({
    kind: z.literal('venue'),
    id,
    preview: z
      .object({ name: z.string(), city: z.string(), category: z.string().nullable() })
      .nullable(),
  }),
  z.object({
    kind: z.literal('party'),
    id,
    preview: z
      .object({
        title: z.string(),
        flyerKey: mediaKey.nullable(),
        venueName: z.string(),
        startsAt: timestamp,
        timeZone: z.string(),
        isCancelled: z.boolean(),
      })
      .nullable(),
  }),
]);
export type MessageCard = z.infer<typeof messageCard>;

export const message = z.object({
  id,
  clientId: id.nullable(),
  conversationId: id,
  /** The message's place in its conversation. */
  seq: count,
  /** The number of its latest change, such as its removal or a reaction. */
  changeSeq: count,
  /** Null for a notice, and for a deleted user. */
  sender: person.nullable(),
  senderRole: role,
  /** A notice is written by the party itself: a new time, a new venue, a cancellation. */
  isNotice: z.boolean(),
  isAnnouncement: z.boolean(),
  body: z.string().nullable(),
  photoKey: mediaKey.nullable(),
  replyTo: z
    .object({ id, seq: count, sender: person.nullable(), body: z.string().nullable() })
    .nullable(),
  quotedPost: z.object({ id, photoKey: mediaKey, venueName: z.string() }).nullable(),
  card: messageCard.nullable(),
  /** It mentions the reader or replies to them. Nobody is told whom else a message reached. */
  forMe: z.boolean(),
  /** In the order of `REACTIONS`, without those that nobody chose. */
  reactions: z.array(z.object({ emoji, count, mine: z.boolean() })),
  status: z.enum(MESSAGE_STATUSES),
  createdAt: timestamp,
});
export type Message = z.infer<typeof message>;

export const messagePage = listOf(message).extend({
  /** The conversation's latest change at the moment that the page was read. */
  headSeq: count,
  /** With `after` and `around`: there are newer messages than the page's. */
  hasNewer: z.boolean().optional(),
  /** With changes: the device's copy is from before a restored backup, and must be dropped. */
  startOver: z.boolean().optional(),
});
export type MessagePage = z.infer<typeof messagePage>;

export const messagesQuery = searchQuery
  .extend({
    only: z.enum(MESSAGE_VIEWS).optional(),
    before: seqInput.optional(),
    /** The messages that follow this place. */
    after: seqInput.optional(),
    /** The messages on both sides of this place. */
    around: seqInput.optional(),
  })
  .refine(
    ({ before, after, around }) =>
      [before, after, around].filter((place) => place !== undefined).length <= 1,
    'Give only one of before, after and around.',
  )
  .refine(
    ({ q, only, after, around }) => !(q || only) || (after ?? around) === undefined,
    'A view or a search is paged backwards only.',
  );
export type MessagesQuery = z.infer<typeof messagesQuery>;

export const changesQuery = pageQuery.extend({
  after: seqInput,
  /** The newest message that the device holds, by which a restored backup is noticed. */
  newestId: id.optional(),
});
export type ChangesQuery = z.infer<typeof changesQuery>;

export const messageInput = z
  .object({
    clientId: id,
    body: text('Message', TEXT_LIMITS.message).nullish(),
    photoKey: mediaKey.nullish(),
    isAnnouncement: z.boolean().optional(),
    replyToId: id.nullish(),
    quotedPostId: id.nullish(),
    card: z.object({ kind: z.enum(CARD_KINDS), id }).nullish(),
  })
  .refine(
    ({ body, photoKey, card }) => Boolean(body || photoKey || card),
    'Write a message or add a photo.',
  );
export type MessageInput = z.infer<typeof messageInput>;

export const reactionInput = z.object({ emoji });

export const conversation = z.object({
  id,
  kind: z.enum(['party', 'direct']),
  party: z
    .object({
      id,
      title: z.string(),
      flyerKey: mediaKey.nullable(),
      venueId: id,
      isCancelled: z.boolean(),
      /** When the chat turns read-only. */
      closesAt: timestamp,
    })
    .nullable(),
  /** The other person of a direct chat; null once they have deleted their account. */
  peer: person.nullable(),
  /** The latest change that this reading holds. Events leave it as it is. */
  headSeq: count,
  lastMessage: message.nullable(),
  pinned: message.nullable(),
  /** Null in a direct chat that the other opened, which is listed only while it has a message. */
  joinedAt: timestamp.nullable(),
  lastActivityAt: timestamp,
  lastReadSeq: count,
  unreadCount: count,
  /** The places of the newest unread messages, oldest first. */
  unreadSeqs: z.array(count),
  /** The places of the unread mentions of the viewer and replies to them, oldest first. */
  forMeSeqs: z.array(count),
  muted: z.boolean(),
  memberCount: count,
  myRole: role,
  silenced: z.boolean(),
  slowModeSeconds: count,
  announcementsOnly: z.boolean(),
  /** A stranger has written, and the viewer has neither accepted nor replied. */
  isRequest: z.boolean(),
  /** What the viewer may still send before a stranger accepts. Null where there is no limit. */
  textsLeft: count.nullable(),
  /** Why the viewer could not write here when this was read. `readOnlyReason` tells it for later. */
  readOnly: z.enum(READ_ONLY_REASONS).nullable(),
  canSendPhotos: z.boolean(),
});
export type Conversation = z.infer<typeof conversation>;

export interface ConversationUpdate extends Partial<
  Pick<
    Conversation,
    'party' | 'memberCount' | 'slowModeSeconds' | 'announcementsOnly' | 'lastReadSeq' | 'muted'
  >
> {
  conversationId: string;
}

/** Messages that changed, and what the chat now shows in its row and its pin. */
export interface MessagesChange extends Pick<Conversation, 'headSeq' | 'lastMessage' | 'pinned'> {
  conversationId: string;
  /** Each as a catch-up would give it to the receiver. */
  messages: Message[];
  /** Only the newest of very many are here, so a device that holds older ones catches up. */
  isPartial: boolean;
}

export const openChatInput = z
  .object({ postId: id.optional(), userId: id.optional() })
  .refine(({ postId, userId }) => !postId !== !userId, 'Give either a post or a person.');

export const membershipInput = z.object({
  muted: z.boolean().optional(),
  lastReadSeq: z.int32().nonnegative().optional(),
  /** Accepts a stranger's request. */
  accepted: z.literal(true).optional(),
});
export type MembershipInput = z.infer<typeof membershipInput>;

export const chatSettingsInput = z.object({
  slowModeSeconds: z
    .literal(SLOW_MODE_SECONDS, `Slow mode is ${SLOW_MODE_SECONDS.join(', ')} seconds.`)
    .optional(),
  announcementsOnly: z.boolean().optional(),
});
export type ChatSettingsInput = z.infer<typeof chatSettingsInput>;

export const chatMember = relatedPerson.extend({
  role,
  partiesInCommon: count,
  /** Has a named, verified post from the party's venue tonight. */
  isHere: z.boolean(),
  /** Told to hosts alone. */
  silenced: z.boolean(),
  /** A host still finds a guest whom they blocked, so as to silence them. */
  blocked: z.boolean(),
});
export type ChatMember = z.infer<typeof chatMember>;
