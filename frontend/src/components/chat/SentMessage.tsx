import type { Message } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWithReaction } from '../../queries/message-reactions';
import type { BubbleLayout } from '../../services/chat/timeline';
import { colors } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Bubble } from './Bubble';
import { formatClock } from './chat-text';
import { openCard } from './open-link';
import { Reactions } from './Reactions';

export interface MessageHandlers {
  canReact: boolean;
  showOptions: (message: Message) => void;
  showInFull: (message: Message) => void;
  lookUp: (seq: number) => void;
  openLink: (url: URL, sender: Message['sender']) => void;
}

interface SentMessageProps extends BubbleLayout {
  message: Message;
  handlers: MessageHandlers;
  /** A party's chat says who is speaking; a direct one has no need to. */
  showsSenders: boolean;
  isSought: boolean;
}

/** A plain press opens the options too, which is how a keyboard or a screen reader reaches them. */
export const SentMessage = memo(function SentMessage({
  message: stored,
  handlers: { canReact, showOptions, showInFull, lookUp, openLink },
  showsSenders,
  isSought,
  ...row
}: SentMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useWithReaction(stored);
  const { sender, photoKey, replyTo, quotedPost, card } = message;
  const isHidden = message.status === 'hidden';
  const hasGutter = showsSenders && !row.mine;
  const isNamed = hasGutter && row.startsGroup;
  const ownStatus = isHidden
    ? ({ icon: 'eye-off', color: colors.orange } as const)
    : ({ icon: 'checkmark', label: t('chat.status.sent') } as const);

  return (
    <View style={[styles.message, row.startsGroup && styles.first]}>
      <View style={[styles.row, row.mine && styles.mine]}>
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
          isSought={isSought}
          status={row.mine ? ownStatus : undefined}
          onPress={() => (photoKey ? showInFull : showOptions)(message)}
          onLongPress={() => showOptions(message)}
          onPressMore={() => showInFull(message)}
          onPressReply={() => replyTo && lookUp(replyTo.seq)}
          onPressPost={() => quotedPost && openCard({ kind: 'post', id: quotedPost.id })}
          onPressCard={card?.preview ? () => openCard(card) : undefined}
          onPressLink={(url) => openLink(url, sender)}
        />
      </View>
      {isHidden ? (
        <Text variant="meta" color={colors.orange} style={styles.hidden}>
          {t('chat.hiddenNote')}
        </Text>
      ) : (
        message.reactions.length > 0 && (
          <Reactions
            message={message}
            canReact={canReact}
            style={[row.mine && styles.mine, hasGutter && styles.besideGutter]}
          />
        )
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.md, paddingTop: 3 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  mine: { justifyContent: 'flex-end' },
  first: { paddingTop: space.md },
  gutter: { width: TOUCH_TARGET },
  besideGutter: { paddingLeft: TOUCH_TARGET },
  hidden: { paddingTop: space.xs, textAlign: 'right' },
});
