import { applyUpdate } from '@nightlife/contract/rules/chat-state';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { markRead, useReadMark } from '../../queries/chat-membership';
import { afterGlance, NO_PROGRESS, waitingForMe, type Glance } from '../../services/chat/reading';
import type { UnreadRange } from '../../services/chat/timeline';
import { useChatOnScreen } from '../../store/slices/chat';
import { useIsAppInFront } from '../ui/use-is-app-in-front';

export interface ChatReading {
  /** What was unread when the chat opened. */
  arrival: UnreadRange & Pick<Conversation, 'lastReadSeq' | 'unreadCount'>;
  unreadCount: number;
  /** The places of the mentions and replies that the viewer has yet to see. */
  forMeSeqs: number[];
  takeIn: (glance: Glance) => void;
}

/** Keeps a chat's alerts quiet while it is on screen, and tells whether it is. */
export function useIsChatOnScreen(id: string): boolean {
  const isFocused = useIsFocused();
  const isOnScreen = useIsAppInFront() && isFocused;
  useEffect(() => {
    if (!isOnScreen) return;
    useChatOnScreen.setState({ conversationId: id });
    return () =>
      useChatOnScreen.setState((now) =>
        now.conversationId === id ? { conversationId: null } : now,
      );
  }, [id, isOnScreen]);
  return isOnScreen;
}

/**
 * Counts messages as read once they have been on screen. Until `isCurrent`, `chat` may lack what
 * another device has read.
 */
export function useReading(chat: Conversation, isCurrent: boolean): ChatReading {
  const { id, lastReadSeq, unreadCount, unreadSeqs, forMeSeqs } = chat;
  const isOnScreen = useIsChatOnScreen(id);

  const upTo = chat.lastMessage?.seq ?? 0;
  const unreadNow = useMemo(
    () => ({ after: lastReadSeq, upTo, lastReadSeq, unreadCount }),
    [lastReadSeq, upTo, unreadCount],
  );
  const [arrival, setArrival] = useState<ChatReading['arrival']>();
  if (isCurrent && !arrival) setArrival(unreadNow);

  const [progress, setProgress] = useState(NO_PROGRESS);
  const takeIn = useCallback(
    (glance: Glance) => {
      if (isOnScreen) setProgress((now) => afterGlance(now, { unreadSeqs, forMeSeqs }, glance));
    },
    [isOnScreen, unreadSeqs, forMeSeqs],
  );
  const left = applyUpdate(chat, { conversationId: id, lastReadSeq: progress.seenSeq }).unreadCount;
  useReadMark(chat, progress.seenSeq, isOnScreen);

  // One early mark clears the badge on the reader's other devices.
  const [caughtUpAt, setCaughtUpAt] = useState(0);
  if (!caughtUpAt && arrival?.unreadCount && unreadCount > 0 && left === 0) {
    setCaughtUpAt(progress.seenSeq);
  }
  useEffect(() => {
    if (caughtUpAt) markRead(id, caughtUpAt);
  }, [id, caughtUpAt]);

  return {
    arrival: arrival ?? unreadNow,
    unreadCount: left,
    forMeSeqs: waitingForMe(progress, chat),
    takeIn,
  };
}
