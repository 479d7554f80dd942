import { TEXTS_BEFORE_REPLY } from '@nightlife/contract/limits';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import type { ChatOpening } from '../../store/slices/chat';
import { BLANK_CHAT } from './saved-chats';

/** Stands in for a direct chat until the server has opened it. Its id is the other person's. */
export function unopenedChat({ peer, postId }: ChatOpening, activityMs = 0): Conversation {
  return {
    ...BLANK_CHAT,
    id: peer.id,
    kind: 'direct',
    peer,
    lastActivityAt: new Date(activityMs).toISOString(),
    textsLeft: postId ? TEXTS_BEFORE_REPLY : null,
    canSendPhotos: !postId,
  };
}
