import type { ConversationDetail } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setMuted, useIsMuted } from '../../queries/conversations';
import { useWatched } from '../../queries/watched';
import { handleOf } from '../../services/format';
import { showError, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { BackButton } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { titleOf } from './chat-text';
import { ChatPicture } from './ChatPicture';

export function ChatHeader({ chat }: { chat: ConversationDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMuted = useIsMuted();
  const { party, peer } = chat;
  const muted = isMuted(chat);
  // The member count follows the party's RSVPs.
  useWatched('party', party?.id);

  const openSubject = (): void => {
    if (party) navigation.navigate('Party', { partyId: party.id });
    else if (peer) navigation.navigate('Profile', { userId: peer.id });
  };
  const toggleMute = (): void => {
    setMuted(chat.id, !muted).then(
      () => muted || showToast({ message: t('chat.mutedNow') }),
      showError,
    );
  };

  return (
    <View style={styles.header}>
      <BackButton />
      <Touchable role="link" onPress={openSubject} style={styles.subject}>
        <ChatPicture chat={chat} size={38} />
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {titleOf(chat)}
          </Text>
          <Text
            variant="meta"
            color={colors.textMuted}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {party ? t('chat.memberCount', { count: chat.memberCount }) : peer && handleOf(peer)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        kind="plain"
        icon={muted ? 'notifications-off' : 'notifications-outline'}
        color={muted ? colors.pink : colors.text}
        label={t(muted ? 'chat.unmute' : 'chat.mute')}
        onPress={toggleMute}
      />
      {party && (
        <IconButton
          kind="plain"
          icon="people-outline"
          label={t('chat.members.title')}
          onPress={() => navigation.navigate('Members', { conversationId: chat.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  subject: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, marginLeft: 10 },
  titles: { flex: 1 },
});
