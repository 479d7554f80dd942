import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { cleanText } from '@nightlife/contract/rules/text';
import { fitsLength, textLength } from '@nightlife/contract/rules/text-length';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useCallback, useSyncExternalStore } from 'react';
import { queueMessage } from '../../queries/message-outbox';
import { serverNow } from '../../services/api/server-clock';
import type { ChatHistory } from '../../services/chat/history';
import { nextTurnAt } from '../../services/chat/sending-limits';
import type { QueuedMessage } from '../../services/chat/timeline';
import { useKeptPhotoUri } from '../../services/outbox/outbox';
import { dropQueuedPhoto } from '../../services/outbox/queued-photos';
import { askToNotify } from '../../services/push/alerts';
import {
  draftOf,
  editDraft,
  EMPTY_DRAFT,
  useDrafts,
  type ChatOpening,
  type Draft,
} from '../../store/slices/chat';
import { showError } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';

export interface ComposerProps {
  chat: Conversation;
  known: ChatHistory;
  queued: QueuedMessage[];
  opens?: ChatOpening;
  onSend?: (isReply: boolean) => void;
}

interface Composer extends Draft {
  length: number;
  isTooLong: boolean;
  /** How long slow mode still holds the viewer back. */
  waitSeconds: number;
  canSend: boolean;
  photoUri: string | undefined;
  send: () => void;
}

function useSecondsUntil(time: number): number {
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = time > serverNow() ? setInterval(tick, 500) : undefined;
      return () => clearInterval(timer);
    },
    [time],
  );
  return useSyncExternalStore(subscribe, () => Math.max(Math.ceil((time - serverNow()) / 1000), 0));
}

export function useComposer({ chat, known, queued, opens, onSend }: ComposerProps): Composer {
  const viewerId = useSession((session) => session.userId);
  const stored = useDrafts((drafts) => drafts[chat.id]);
  const draft = { ...EMPTY_DRAFT, ...stored };
  const photoUri = useKeptPhotoUri(draft.photoId) ?? undefined;
  const lastOwn = known.messages.findLast(({ sender }) => sender?.id === viewerId);
  const waitSeconds = useSecondsUntil(nextTurnAt(chat, lastOwn, queued));

  const isAnnouncement = draft.isAnnouncement && chat.myRole !== null;
  const replyTo = draft.replyTo && !(draft.replyTo.id in known.removedAt) ? draft.replyTo : null;
  const body = cleanText(draft.text);
  const isTooLong = !fitsLength(body, TEXT_LIMITS.message);
  const canSend = !isTooLong && waitSeconds === 0 && Boolean(body || photoUri);

  async function send(): Promise<void> {
    if (!canSend || useDrafts.getState()[chat.id] !== stored) return;
    // Emptied first, so that a second tap has nothing to send and fast typing goes on undisturbed.
    editDraft(chat.id, EMPTY_DRAFT);
    if (chat.kind === 'direct' && !chat.lastMessage) void askToNotify();

    const message = {
      conversationId: chat.id,
      senderRole: chat.myRole,
      body: body || null,
      quotedPost: draft.quotedPost,
      isAnnouncement,
      replyTo,
      opens,
    };
    try {
      await queueMessage(message, photoUri);
    } catch (error) {
      editDraft(chat.id, { ...draft, text: draft.text + draftOf(chat.id).text });
      return showError(error);
    }
    onSend?.(replyTo !== null);
    if (draft.photoId) await dropQueuedPhoto(draft.photoId).catch(console.warn);
  }

  return {
    ...draft,
    isAnnouncement,
    replyTo,
    length: textLength(body),
    isTooLong,
    waitSeconds,
    canSend,
    photoUri,
    send,
  };
}
