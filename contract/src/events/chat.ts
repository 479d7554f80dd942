import type { MessageStatus } from '../enums';
import type { Message } from '../schemas/chat';
import type { AppNotification } from '../schemas/notification';

export interface ChatEvents {
  /** To the members of the conversation. */
  'message.new': Message;
  announcement: Message;
  'message.status': {
    messageId: string;
    conversationId: string;
    status: MessageStatus;
    changeSeq: number;
  };
  /** To a member who joined, read, muted or was silenced. */
  'conversation.changed': { conversationId: string };
  /** To a member who lost access: the device drops its copy. */
  'conversation.lost': { conversationId: string };

  /** To the user's devices. */
  notification: AppNotification;
}

export interface ChatClientEvents {
  'notification.received': { id: string };
}
