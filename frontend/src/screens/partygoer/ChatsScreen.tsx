import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useConversations } from '../../queries/conversations';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversations();

  return (
    <Screen
      header={<Header large title={t('chat.list.title')} subtitle={t('chat.list.subtitle')} />}
    >
      <OfflineBanner />
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.list.emptyTitle')}
            message={t('chat.list.emptyMessage')}
            action={{
              title: t('chat.list.findParty'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Parties' }),
            }}
          />
        }
      >
        {(chat) => <ConversationRow chat={chat} />}
      </PagedList>
    </Screen>
  );
}
