import type { Message } from '@nightlife/contract/schemas/chat';
import { t } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { loadBackTo } from '../../queries/chat-history';
import { showError, showToast } from '../../store/slices/overlays';

const HIGHLIGHT_MS = 2500;

interface Original {
  /** The message to scroll to and light up. Each request makes a new object. */
  sought: { id: string } | null;
  showOriginal: (reply: Message) => void;
}

/** Finds the message that a reply quotes, loading older ones if it has to. */
export function useOriginal(): Original {
  const [sought, setSought] = useState<Original['sought']>(null);

  useEffect(() => {
    if (!sought) return;
    const timer = setTimeout(() => setSought(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [sought]);

  const showOriginal = useCallback(({ conversationId, replyTo }: Message) => {
    if (!replyTo) return;
    loadBackTo(conversationId, replyTo.id).then((isLoaded) => {
      if (isLoaded) setSought({ id: replyTo.id });
      else showToast({ message: t('chat.originalOutOfReach') });
    }, showError);
  }, []);

  return { sought, showOriginal };
}
