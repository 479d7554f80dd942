import type { MessageStatus } from '../enums';
import type { ChatLossReason, Reaction } from '../rules/chat';
import type {
  ChatMember,
  Conversation,
  ConversationUpdate,
  Message,
  MessagesChange,
} from '../schemas/chat';
import type { AppNotification } from '../schemas/notification';
import type { Person } from '../schemas/person';

/** Change numbers that a member is not told of did not concern them, so a gap calls for no fetch. */
export interface ChatEvents {
  /** To the members of the conversation, each as they see it. */
  'message.new': Message;
  announcement: Message;
  /** One message was deleted, hidden or restored. `messages` holds it and the replies to it. */
  'message.status': MessagesChange & {
    messageId: string;
    status: MessageStatus;
    changeSeq: number;
  };
  /** Messages changed with their sender, or with what they quote or hold a card of. */
  'messages.changed': MessagesChange;
  /** To the members. A burst of reactions arrives as its last counts. */
  'reactions.changed': {
    conversationId: string;
    messages: { messageId: string; changeSeq: number; counts: Partial<Record<Reaction, number>> }[];
  };
  /** To the devices of the one who reacted. */
  'reaction.mine': Message;
  /** A new name or photo, to the members of the chats that show this person. */
  'chat.person': Person;

  /** To a member whose own place in a chat is new or has changed. */
  'conversation.changed': { conversationId: string; conversation: Conversation };
  /** To the members; a read mark or a mute, to that member's other devices. */
  'conversation.updated': ConversationUpdate;
  /** To a member who lost access: the device drops its copy. */
  'conversation.lost': { conversationId: string; reason: ChatLossReason };
  /** To those who watch the member list, in batches: the new and changed rows, and who is gone. */
  'members.changed': { conversationId: string; members: ChatMember[]; goneIds: string[] };

  /** To the user's devices. */
  notification: AppNotification;
  'notification.withdrawn': { ids: string[] };

  /** To a socket that will be closed unless it sends `token.renew` within two minutes. */
  'token.expiring': Record<string, never>;
}

export interface ChatClientEvents {
  /** The chat whose member list is on screen, if any. */
  'members.watch': { conversationId: string | null };
  'notification.received': { id: string };
  /** A newer access token of the same session. */
  'token.renew': { token: string };
}
