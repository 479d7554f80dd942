import type { Message } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BubbleLayout } from '../../services/chat/timeline';
import { alpha, colors } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';
import { Bubble } from './Bubble';
import { formatClock } from './chat-text';

export interface MessageHandlers {
  onOptions: (message: Message) => void;
  onViewPhoto: (message: Message) => void;
  onShowOriginal: (reply: Message) => void;
}

interface SentMessageProps extends BubbleLayout, MessageHandlers {
  message: Message;
  /** A party's chat says who is speaking; a direct one has no need to. */
  showsSenders: boolean;
  isSought: boolean;
}

/** A plain press opens the options too, which is how a keyboard or a screen reader reaches them. */
export const SentMessage = memo(function SentMessage({
  message,
  showsSenders,
  onOptions,
  onViewPhoto,
  onShowOriginal,
  isSought,
  ...row
}: SentMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sender, photoKey, quotedPost } = message;
  const hasGutter = showsSenders && !row.mine;
  const isNamed = hasGutter && row.startsGroup;

  return (
    <View
      style={[
        styles.row,
        row.mine && styles.mine,
        row.startsGroup && styles.first,
        isSought && styles.sought,
      ]}
    >
      {isNamed && sender ? (
        <Touchable
          label={t('chat.profileOf', { name: sender.displayName })}
          onPress={() => navigation.navigate('Profile', { userId: sender.id })}
          style={styles.gutter}
        >
          <Avatar user={sender} size={34} ring={message.senderRole ? colors.gold : undefined} />
        </Touchable>
      ) : (
        hasGutter && (
          <View style={styles.gutter}>{isNamed && <Avatar user={null} size={34} />}</View>
        )
      )}
      <Bubble
        row={row}
        content={message}
        sender={isNamed ? sender : undefined}
        photo={photoKey ? { photoKey } : undefined}
        footnote={formatClock(message.createdAt)}
        status={row.mine ? { icon: 'checkmark', label: t('chat.status.sent') } : undefined}
        onPress={() => (photoKey ? onViewPhoto : onOptions)(message)}
        onLongPress={() => onOptions(message)}
        onPressReply={() => onShowOriginal(message)}
        onPressPost={() =>
          quotedPost && navigation.navigate('PostDetail', { postId: quotedPost.id })
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingTop: 3,
  },
  mine: { justifyContent: 'flex-end' },
  first: { paddingTop: space.md },
  sought: { backgroundColor: alpha(colors.pink, 0.16) },
  gutter: { width: TOUCH_TARGET },
});
