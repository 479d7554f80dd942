import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { fitsLength, textLength } from '@nightlife/contract/rules/text-length';
import type { ConversationDetail, Message } from '@nightlife/contract/schemas/chat';
import { useState } from 'react';
import { queueMessage } from '../../queries/message-outbox';
import { pickPhoto } from '../../services/photos';
import { askToNotify } from '../../services/push/alerts';
import { editDraft, EMPTY_DRAFT, useDrafts, type Draft } from '../../store/slices/chat';
import { showError } from '../../store/slices/overlays';

interface Composer extends Draft {
  length: number;
  isTooLong: boolean;
  canSend: boolean;
  photoUri: string | undefined;
  choosePhoto: () => void;
  removePhoto: () => void;
  isAnnouncement: boolean;
  setAnnouncement: (isAnnouncement: boolean) => void;
  send: () => void;
}

export function useComposer(
  chat: ConversationDetail,
  replyTo: Message | null,
  onSend: () => void,
): Composer {
  const draft = useDrafts((drafts) => drafts[chat.id] ?? EMPTY_DRAFT);
  const [photoUri, setPhotoUri] = useState<string>();
  const [wantsToAnnounce, setAnnouncement] = useState(false);
  const isAnnouncement = wantsToAnnounce && chat.myRole !== null;
  const body = draft.text.trim();
  const isTooLong = !fitsLength(body, TEXT_LIMITS.message);
  const canSend = !isTooLong && Boolean(body || photoUri);

  async function send(): Promise<void> {
    if (!canSend) return;
    // Emptied first, so that a second tap has nothing to send and fast typing goes on undisturbed.
    editDraft(chat.id, EMPTY_DRAFT);
    setPhotoUri(undefined);
    setAnnouncement(false);
    onSend();
    if (chat.kind === 'direct' && !chat.lastMessage) void askToNotify();

    const message = {
      conversationId: chat.id,
      senderRole: chat.myRole,
      isAnnouncement,
      body: body || null,
      replyTo: replyTo && { id: replyTo.id, sender: replyTo.sender, body: replyTo.body },
      quotedPost: draft.quotedPost,
    };
    try {
      await queueMessage(message, photoUri);
    } catch (error) {
      const typedSince = useDrafts.getState()[chat.id]?.text ?? '';
      editDraft(chat.id, { ...draft, text: draft.text + typedSince });
      setPhotoUri(photoUri);
      setAnnouncement(isAnnouncement);
      showError(error);
    }
  }

  return {
    ...draft,
    length: textLength(body),
    isTooLong,
    canSend,
    photoUri,
    choosePhoto: () => pickPhoto().then((photo) => photo && setPhotoUri(photo.uri), showError),
    removePhoto: () => setPhotoUri(undefined),
    isAnnouncement,
    setAnnouncement,
    send,
  };
}
