import type { ConversationDetail, Message } from '@nightlife/contract/schemas/chat';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshHistory, useChatHistory } from '../../queries/chat-history';
import { useQueuedMessages } from '../../queries/message-outbox';
import { EMPTY_HISTORY, pinnedMessage } from '../../services/chat/history';
import { buildTimeline } from '../../services/chat/timeline';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { OfflineBanner } from '../feed/OfflineBanner';
import { ReportSheet } from '../report/ReportSheet';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageSheet } from './MessageSheet';
import { PinnedAnnouncement } from './PinnedAnnouncement';
import { Timeline } from './Timeline';
import { useMessageOptions } from './use-message-options';
import { useOriginal } from './use-original';
import { useReading } from './use-reading';

interface ChatRoomProps {
  chat: ConversationDetail;
  /** The chat has been fetched since the screen opened. */
  isCurrent: boolean;
}

export function ChatRoom({ chat, isCurrent }: ChatRoomProps): ReactElement {
  const { t } = useTranslation();
  const viewerId = useSession((session) => session.userId);
  const query = useChatHistory(chat.id, chat.lastReadSeq);
  const history = query.data ?? EMPTY_HISTORY;
  const queued = useQueuedMessages(chat.id);
  const unread = useReading(chat, isCurrent);
  const rows = useMemo(
    () => buildTimeline({ history, queued, viewerId, unread }),
    [history, queued, viewerId, unread],
  );
  const pinned = pinnedMessage(history, chat.pinned);

  const [viewed, setViewed] = useState<Message | null>(null);
  const [replyTo, setReplyTo] = useState<Message | null>(null);
  const [reported, setReported] = useState<Message | null>(null);
  const unlessRemoved = (message: Message | null): Message | null =>
    message && !(message.id in history.removedAt) ? message : null;
  const shownInFull = unlessRemoved(viewed);

  const { sought, showOriginal } = useOriginal();
  const openOptions = useMessageOptions(chat, {
    onReply: setReplyTo,
    onReport: setReported,
    onShowOriginal: showOriginal,
  });
  const onOptions = useCallback(
    (message: Message) => {
      setViewed(null);
      openOptions(message);
    },
    [openOptions],
  );

  return (
    <Screen
      header={<ChatHeader chat={chat} />}
      footer={
        <ChatFooter>
          {chat.readOnly ? (
            <Text role="status" color={colors.textSoft} center style={styles.readOnly}>
              {t(`chat.readOnly.${chat.readOnly}`)}
            </Text>
          ) : (
            <Composer
              chat={chat}
              replyTo={unlessRemoved(replyTo)}
              onReplyDone={() => setReplyTo(null)}
            />
          )}
        </ChatFooter>
      }
    >
      <OfflineBanner />
      {pinned && <PinnedAnnouncement message={pinned} onPress={() => setViewed(pinned)} />}
      {rows.length > 0 ? (
        <Timeline
          conversationId={chat.id}
          rows={rows}
          isCurrent={isCurrent && !query.isFetching}
          sought={sought}
          hasOlder={!query.data || history.floorSeq > 0}
          showsSenders={chat.kind === 'party'}
          onOptions={onOptions}
          onViewPhoto={setViewed}
          onShowOriginal={showOriginal}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.emptyTitle')}
              message={chat.readOnly ? undefined : t('chat.emptyMessage')}
            />
          )}
        </QueryState>
      )}
      {shownInFull && (
        <MessageSheet message={shownInFull} onOptions={onOptions} onClose={() => setViewed(null)} />
      )}
      <ReportSheet
        target={reported && { kind: 'message', id: reported.id }}
        onClose={() => setReported(null)}
        onReported={() => refreshHistory(chat.id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ readOnly: { paddingVertical: space.md } });
