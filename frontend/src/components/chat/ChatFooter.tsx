import { readOnlyReason } from '@nightlife/contract/rules/chat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withQueued } from '../../services/chat/sending-limits';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Text } from '../ui/Text';
import { useHomeBarInset } from '../ui/use-home-bar-inset';
import { useNow } from '../ui/use-now';
import { Composer } from './Composer';
import { RequestChoices } from './RequestChoices';
import type { ComposerProps } from './use-composer';

/** The composer, or what stands in its place: a request's choices, or why nobody can write. */
export const ChatFooter = memo(function ChatFooter(props: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useHomeBarInset(), space.sm);
  const chat = withQueued(props.chat, props.queued);
  const readOnly = readOnlyReason(chat, useNow());
  return (
    <View testID="chat-footer" style={[styles.footer, { paddingBottom }]}>
      {chat.isRequest && chat.peer && <RequestChoices conversationId={chat.id} from={chat.peer} />}
      {readOnly ? (
        <Text role="status" color={colors.textSoft} center style={styles.readOnly}>
          {t(`chat.readOnly.${readOnly}`)}
        </Text>
      ) : (
        <Composer {...props} chat={chat} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  readOnly: { paddingVertical: space.md },
});
