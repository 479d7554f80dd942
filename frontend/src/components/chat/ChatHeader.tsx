import { ageReading, NO_READING } from '@nightlife/contract/rules/reading';
import type { Conversation } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setMuted } from '../../queries/chat-membership';
import { useVenueReading } from '../../queries/venues';
import { handleOf } from '../../services/format';
import { showError, showMenu, showToast } from '../../store/slices/overlays';
import { colors, heat } from '../../theme/colors';
import { isTextLarge, space } from '../../theme/layout';
import { useBlockAndReport } from '../people/use-block-and-report';
import { BackButton } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';
import { ReadingLine } from '../venue/ReadingLine';
import { titleOf } from './chat-text';
import { ChatPicture } from './ChatPicture';

interface ChatHeaderProps {
  chat: Conversation;
  onSearch: () => void;
}

/** What the crowd at the party's venue says. Nothing is drawn while nobody has posted. */
function VenueNow({ venueId }: { venueId: string }): ReactElement | null {
  const { t } = useTranslation();
  const reading = ageReading(useVenueReading(venueId) ?? NO_READING, useNow());
  if (!reading.occupancy) return null;
  return (
    <View style={styles.reading}>
      <View role="img" aria-label={t('chat.atVenue')}>
        <Icon name="pulse" size={14} color={heat[reading.occupancy].text} />
      </View>
      <View style={styles.titles}>
        <ReadingLine reading={isTextLarge ? { ...reading, music: null, trend: null } : reading} />
      </View>
    </View>
  );
}

function PeerOptions({ peer, onSearch }: { peer: Person; onSearch: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safety = useBlockAndReport(() => navigation.goBack());
  const search = { label: t('chat.search.open'), icon: 'search', onPress: onSearch } as const;
  return (
    <>
      <IconButton
        kind="plain"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() =>
          showMenu({ title: peer.displayName, actions: [search, ...safety.menuActions(peer)] })
        }
      />
      {safety.sheet}
    </>
  );
}

export const ChatHeader = memo(function ChatHeader({
  chat,
  onSearch,
}: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { party, peer, muted } = chat;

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
      <View style={styles.bar}>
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
        {peer && <PeerOptions peer={peer} onSearch={onSearch} />}
        {party && (
          <IconButton
            kind="plain"
            icon="people-outline"
            label={t('chat.members.title')}
            onPress={() => navigation.navigate('Members', { conversationId: chat.id })}
          />
        )}
      </View>
      {party?.venueId ? <VenueNow venueId={party.venueId} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: 2,
    // Room for the reading, so that the messages stay where they are when it arrives.
    minHeight: 65,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  bar: { flexDirection: 'row', alignItems: 'center' },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6, top: -3, paddingLeft: 82 },
  subject: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, marginLeft: 10 },
  titles: { flex: 1 },
});
