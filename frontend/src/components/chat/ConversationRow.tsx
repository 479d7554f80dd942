import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { prefetchHistory } from '../../queries/chat-history';
import { useIsMuted } from '../../queries/conversations';
import { useQueuedMessages } from '../../queries/message-outbox';
import type { QueuedMessage } from '../../services/chat/timeline';
import { nameOf } from '../../services/format';
import { useDrafts } from '../../store/slices/chat';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { CountBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';
import { formatActivity, gistOf, titleOf } from './chat-text';
import { ChatPicture } from './ChatPicture';

function lastLine({ kind, lastMessage }: Conversation, viewerId: string | null): string {
  if (!lastMessage) return t('chat.list.noMessages');
  const text = gistOf(lastMessage);
  if (lastMessage.sender?.id === viewerId)
    return t('chat.list.line', { name: t('chat.you'), text });
  if (lastMessage.isNotice || kind === 'direct') return text;
  return t('chat.list.line', { name: nameOf(lastMessage.sender), text });
}

function unsentLine(queued: QueuedMessage[]): string | undefined {
  const failed = queued.find(({ state }) => state === 'failed');
  const item = failed ?? queued.at(-1);
  if (!item) return undefined;
  const text = item.payload.body ?? t('chat.photo');
  return t(failed ? 'chat.list.failed' : 'chat.list.sending', { text });
}

export const ConversationRow = memo(function ConversationRow({
  chat,
}: {
  chat: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const viewerId = useSession((session) => session.userId);
  const draft = useDrafts((drafts) => drafts[chat.id]?.text.trim());
  const unsent = unsentLine(useQueuedMessages(chat.id));
  const isMuted = useIsMuted();
  const muted = isMuted(chat);
  const { unreadCount } = chat;

  const own = unsent ?? (draft && unreadCount === 0 ? t('chat.list.draft', { text: draft }) : null);
  const line = own ?? lastLine(chat, viewerId);
  const time = formatActivity(chat.lastActivityAt, useNow());
  const unread = unreadCount > 0 && t('chat.list.unread', { count: unreadCount });
  const quiet = unread ? colors.text : colors.textMuted;

  return (
    <Touchable
      onPress={() => {
        prefetchHistory(chat.id, chat.lastReadSeq);
        navigation.navigate('Chat', { conversationId: chat.id });
      }}
      style={styles.row}
    >
      <ChatPicture chat={chat} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="cardTitle" numberOfLines={1} style={styles.fill}>
            {titleOf(chat)}
          </Text>
          <Text
            variant="meta"
            color={unread && !muted ? colors.pink : colors.textMuted}
            maxFontSizeMultiplier={1.3}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {!own && chat.lastMessage?.isAnnouncement && (
            <Icon name="megaphone" size={14} color={colors.gold} />
          )}
          <Text color={own ? colors.orange : quiet} numberOfLines={1} style={styles.fill}>
            {line}
          </Text>
          {muted && (
            <View role="img" aria-label={t('chat.list.muted')}>
              <Icon name="notifications-off" size={14} color={colors.textMuted} />
            </View>
          )}
          {unread && (
            <View role="img" aria-label={unread}>
              <CountBadge count={unreadCount} accent={muted ? colors.textMuted : colors.pink} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
