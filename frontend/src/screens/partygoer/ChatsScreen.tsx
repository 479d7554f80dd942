import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { BannerSlot } from '../../components/notifications/BannerSlot';
import { ChipRow, FilterChip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen, useBottomClearance } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import {
  prepareTopChats,
  useChatRequestCount,
  useConversations,
} from '../../queries/conversations';
import { useUnopenedChats } from '../../queries/message-outbox';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER, space } from '../../theme/layout';

const DRAWING_MS = 150;

function prepareOnceDrawn(): () => void {
  const timer = setTimeout(prepareTopChats, DRAWING_MS);
  return () => clearTimeout(timer);
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useChatRequestCount();
  const [showsRequests, setShowsRequests] = useState(false);
  if (showsRequests && requestCount === 0) setShowsRequests(false);
  const query = useConversations(showsRequests);
  const unopened = useUnopenedChats().filter(
    ({ id }) => !query.data?.some(({ peer }) => peer?.id === id),
  );
  useFocusEffect(prepareOnceDrawn);

  const noChats = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
      action={{
        title: t('chat.list.findParty'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Parties' }),
      }}
    />
  );
  return (
    <Screen
      header={<Header large title={t('chat.list.title')} subtitle={t('chat.list.subtitle')} />}
    >
      <OfflineBanner />
      {requestCount > 0 && (
        <ChipRow label={t('chat.list.title')} style={styles.tabs}>
          <FilterChip
            label={t('chat.list.mine')}
            selected={!showsRequests}
            onPress={() => setShowsRequests(false)}
          />
          <FilterChip
            label={t('chat.list.requests')}
            accent={colors.orange}
            count={requestCount}
            selected={showsRequests}
            onPress={() => setShowsRequests(true)}
          />
        </ChipRow>
      )}
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={
          showsRequests ? (
            <Text color={colors.textSoft} style={styles.above}>
              {t('chat.list.aboutRequests')}
            </Text>
          ) : (
            <>
              {unopened.map((chat) => (
                <View key={chat.id} style={styles.above}>
                  <ConversationRow chat={chat} />
                </View>
              ))}
            </>
          )
        }
        empty={unopened.length === 0 ? noChats : undefined}
      >
        {(chat) => <ConversationRow chat={chat} />}
      </PagedList>
      <BannerSlot bottom={useBottomClearance()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
  above: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
