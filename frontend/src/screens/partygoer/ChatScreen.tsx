import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRoom } from '../../components/chat/ChatRoom';
import { ClosedChat } from '../../components/chat/ClosedChat';
import { UnopenedChat } from '../../components/chat/UnopenedChat';
import { Header } from '../../components/ui/Header';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { heldChat } from '../../queries/chat-cache';
import { useConversation } from '../../queries/conversations';
import { openingOf } from '../../queries/message-outbox';
import { useIsLeaving } from '../../queries/rsvps';
import type { ScreenProps } from '../../routes';
import { adoptDraft } from '../../store/slices/chat';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId: id } = route.params;
  const opens = useMemo(() => openingOf(id), [id]);
  return opens ? <UnopenedChat opens={opens} /> : <Chat key={id} id={id} />;
}

function Chat({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useConversation(id);
  const chat = heldChat(query.data);
  const isLeaving = useIsLeaving(chat?.party?.id ?? null);

  const peerId = chat?.peer?.id;
  useEffect(() => {
    if (peerId) adoptDraft(peerId, id);
  }, [peerId, id]);

  const isCurrent = !query.isStale || query.isFetchedAfterMount;
  if (chat && !isLeaving) return <ChatRoom chat={chat} isCurrent={isCurrent} />;
  return (
    <Screen header={<Header title={t('chat.title')} />}>
      <QueryState query={query}>
        {(held) => (
          <ClosedChat conversationId={id} reason={'lost' in held ? held.lost : 'not_going'} />
        )}
      </QueryState>
    </Screen>
  );
}
