import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openingSelection, prefetchHistory } from '../../queries/chat-history';
import { useQueuedMessages } from '../../queries/message-outbox';
import { useIsLeaving } from '../../queries/rsvps';
import type { QueuedMessage } from '../../services/chat/timeline';
import { nameOf } from '../../services/format';
import { useDrafts } from '../../store/slices/chat';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Badge, CountBadge } from '../ui/Badge';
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
  const text = gistOf(item.payload);
  return t(failed ? 'chat.list.failed' : 'chat.list.sending', { text });
}

export const ConversationRow = memo(function ConversationRow({
  chat,
}: {
  chat: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const viewerId = useSession((session) => session.userId);
  const draft = useDrafts((drafts) => drafts[chat.id]?.text?.trim());
  const unsent = unsentLine(useQueuedMessages(chat.id, chat.peer?.id));
  const isLeaving = useIsLeaving(chat.party?.id ?? null);
  const { unreadCount, muted, isRequest, forMeSeqs } = chat;

  const drafted =
    draft && unreadCount === 0 ? t('chat.list.draft', { text: gistOf({ body: draft }) }) : null;
  const own = unsent ?? (isLeaving ? t('chat.list.leaving') : drafted);
  const line = own ?? lastLine(chat, viewerId);
  const time = formatActivity(chat.lastActivityAt, useNow());
  const unread = unreadCount > 0 && t('chat.list.unread', { count: unreadCount });
  const quiet = unread ? colors.text : colors.textMuted;

  return (
    <Touchable
      onPress={() => {
        if (chat.lastMessage) void prefetchHistory(chat.id, openingSelection(chat));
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
          {isRequest && <Badge label={t('chat.list.request')} accent={colors.orange} />}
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
          {forMeSeqs.length > 0 && (
            <View
              role="img"
              aria-label={t('chat.list.forMe', { count: forMeSeqs.length })}
              style={styles.forMe}
            >
              <Icon name="at" size={14} color={colors.onAccent} />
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
  forMe: { padding: 2, borderRadius: radius.round, backgroundColor: colors.cyan },
});
