import type { Message } from '@nightlife/contract/schemas/chat';
import { t } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { loadBackTo } from '../../queries/chat-history';
import { showError, showToast } from '../../store/slices/overlays';

const HIGHLIGHT_MS = 2500;

/** The message to scroll to and light up, and the reply that led there. Each tap makes a new one. */
export type Sought = { id: string; replyId: string } | null;

interface Original {
  sought: Sought;
  showOriginal: (reply: Message) => void;
}

/** Finds the message that a reply quotes, loading older ones if it has to. */
export function useOriginal(): Original {
  const [sought, setSought] = useState<Sought>(null);

  useEffect(() => {
    if (!sought) return;
    const timer = setTimeout(() => setSought(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [sought]);

  const showOriginal = useCallback(({ id: replyId, conversationId, replyTo }: Message) => {
    if (!replyTo) return;
    loadBackTo(conversationId, replyTo.id).then((isLoaded) => {
      if (isLoaded) setSought({ id: replyTo.id, replyId });
      else showToast({ message: t('chat.originalOutOfReach') });
    }, showError);
  }, []);

  return { sought, showOriginal };
}
