import type { ConversationDetail } from '@nightlife/contract/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { hasUnmarkedMessages, markRead } from '../../queries/conversations';
import type { UnreadRange } from '../../services/chat/timeline';
import { useChatOnScreen } from '../../store/slices/chat';
import { useIsOffline } from '../../store/slices/connection';
import { useIsAppInFront } from '../ui/use-is-app-in-front';

/** In a busy chat, one request covers every message of this long. */
const MARK_EVERY_MS = 2000;

/** A mark that fails is made again on the next turn of the timer. */
function mark(conversationId: string): void {
  markRead(conversationId).catch(() => undefined);
}

/**
 * Keeps a chat read, and its alerts quiet, while it is on screen. Gives what was unread on arrival.
 * `isCurrent` says that `chat` has been fetched since then, as another device may have read on.
 */
export function useReading(chat: ConversationDetail, isCurrent: boolean): UnreadRange {
  const { id, lastReadSeq } = chat;
  const isFocused = useIsFocused();
  const isOnScreen = useIsAppInFront() && isFocused;
  const isOffline = useIsOffline();
  const upTo = chat.lastMessage?.seq ?? 0;
  const unread = useMemo(() => ({ after: lastReadSeq, upTo }), [lastReadSeq, upTo]);
  const [unreadOnArrival, setUnreadOnArrival] = useState<UnreadRange | null>(null);
  if (isCurrent && !unreadOnArrival) setUnreadOnArrival(unread);
  const isReading = isOnScreen && unreadOnArrival !== null && !isOffline;
  const hasUnmarked = hasUnmarkedMessages(chat);

  useEffect(() => {
    if (!isOnScreen) return;
    useChatOnScreen.setState({ conversationId: id });
    return () =>
      useChatOnScreen.setState((now) =>
        now.conversationId === id ? { conversationId: null } : now,
      );
  }, [id, isOnScreen]);

  useEffect(() => {
    if (!isReading) return;
    mark(id);
    return () => mark(id);
  }, [id, isReading]);

  useEffect(() => {
    if (!isReading || !hasUnmarked) return;
    const timer = setInterval(() => mark(id), MARK_EVERY_MS);
    return () => clearInterval(timer);
  }, [id, isReading, hasUnmarked]);

  return unreadOnArrival ?? unread;
}
