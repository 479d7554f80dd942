import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRoom } from '../../components/chat/ChatRoom';
import { ClosedChat } from '../../components/chat/ClosedChat';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useConversation } from '../../queries/conversations';
import type { ScreenProps } from '../../routes';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const query = useConversation(conversationId);

  if (query.data) {
    return (
      <ChatRoom key={conversationId} chat={query.data} isCurrent={query.isFetchedAfterMount} />
    );
  }
  return (
    <Screen header={<Header title={t('chat.title')} />}>
      <QueryState query={query}>{() => <ClosedChat conversationId={conversationId} />}</QueryState>
    </Screen>
  );
}
