import { readOnlyReason } from '@nightlife/contract/rules/chat';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openingSelection } from '../../queries/chat-history';
import { useQueuedMessages } from '../../queries/message-outbox';
import { withQueued } from '../../services/chat/sending-limits';
import { showToast } from '../../store/slices/overlays';
import { space } from '../../theme/layout';
import { OfflineBanner } from '../feed/OfflineBanner';
import { BannerSlot } from '../notifications/BannerSlot';
import { Screen } from '../ui/Screen';
import { useIsKeyboardOpen } from '../ui/use-home-bar-inset';
import { useNow } from '../ui/use-now';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ChatMessages } from './ChatMessages';
import { ChatSearch, type Search } from './ChatSearch';
import { ChatViews } from './ChatViews';
import { JumpButtons } from './JumpButtons';
import { AllAnnouncements, PinnedAnnouncement } from './PinnedAnnouncement';
import { useChatPlace } from './use-chat-place';
import { useFriends } from './use-friends';
import { useMessageActions } from './use-message-actions';
import { useReading } from './use-reading';
import { useKnownHistory } from './use-selected-history';

interface ChatRoomProps {
  chat: Conversation;
  /** The chat is known to be as the server has it. */
  isCurrent: boolean;
}

export function ChatRoom({ chat, isCurrent }: ChatRoomProps): ReactElement {
  const { t } = useTranslation();
  // The Friends view and the links tell friends from strangers by the saved Radar.
  useFriends();
  const known = useKnownHistory(chat);
  const queued = useQueuedMessages(chat.id, chat.peer?.id);
  const reading = useReading(chat, isCurrent);
  const place = useChatPlace(chat.id, openingSelection(reading.arrival));
  const [isAtEnd, setAtEnd] = useState(true);
  const [search, setSearch] = useState<Search>({ text: '' });
  // On a small phone, the keyboard, the pin and the views would leave no room for messages.
  const isKeyboardOpen = useIsKeyboardOpen();

  const { only } = place.spot.selection;
  const readOnly = readOnlyReason(withQueued(chat, queued), useNow());
  const { handlers, sheets } = useMessageActions(chat, {
    readOnly,
    removedAt: known.removedAt,
    isInView: only !== undefined,
    lookUp: place.lookUp,
  });
  const { setSearching, showView, showLatest } = place;
  const openSearch = useCallback(() => setSearching(true), [setSearching]);
  const showAnnouncements = useCallback(() => showView('announcements'), [showView]);

  // Scrolling changes these, and should not draw the composer again.
  const sight = useRef({ showsEnd: true, hasUnread: false });
  useEffect(() => {
    sight.current = { showsEnd: isAtEnd && !only, hasUnread: reading.unreadCount > 0 };
  });
  const afterSending = useCallback(
    (isReply: boolean) => {
      if (sight.current.showsEnd) return;
      if (!isReply && !sight.current.hasUnread) return showLatest();
      showToast({
        message: t('chat.addedAtEnd'),
        action: { label: t('chat.show'), onPress: showLatest },
      });
    },
    [showLatest, t],
  );

  if (place.isSearching) {
    return (
      <ChatSearch
        conversationId={chat.id}
        known={known}
        search={search}
        isOpening={place.isJumping}
        onChangeText={(text) => setSearch({ text })}
        onOpen={({ seq }) => {
          setSearch({ ...search, openedSeq: seq });
          place.lookUp(seq);
        }}
        onClose={() => {
          setSearch({ text: '' });
          setSearching(false);
        }}
      />
    );
  }
  return (
    <Screen
      header={<ChatHeader chat={chat} onSearch={openSearch} />}
      footer={<ChatFooter {...{ chat, known, queued }} onSend={afterSending} />}
    >
      <OfflineBanner />
      {only === 'announcements' ? (
        <AllAnnouncements onClose={() => showView(undefined)} />
      ) : (
        chat.party &&
        !isKeyboardOpen && (
          <>
            {chat.pinned && (
              <PinnedAnnouncement message={chat.pinned} onPress={showAnnouncements} />
            )}
            <ChatViews shown={only} onShow={showView} onSearch={openSearch} />
          </>
        )
      )}
      <BannerSlot top={space.sm} />
      <ChatMessages
        {...{ chat, isCurrent, known, queued, place, reading, handlers, isAtEnd }}
        canWrite={!readOnly}
        onAtEnd={setAtEnd}
      />
      <JumpButtons
        {...{ place, reading, isAtEnd }}
        hasFailed={queued.some(({ state }) => state === 'failed')}
      />
      {sheets}
    </Screen>
  );
}
