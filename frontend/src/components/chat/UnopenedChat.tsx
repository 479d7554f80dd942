import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useDirectChatId } from '../../queries/conversations';
import { useQueuedMessages } from '../../queries/message-outbox';
import type { ScreenProps } from '../../routes';
import { EMPTY_HISTORY } from '../../services/chat/history';
import { unopenedChat } from '../../services/chat/unopened-chat';
import { handleOf } from '../../services/format';
import type { ChatOpening } from '../../store/slices/chat';
import { OfflineBanner } from '../feed/OfflineBanner';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ChatFooter } from './ChatFooter';
import { UnsentMessages } from './UnsentMessage';
import { useIsChatOnScreen } from './use-reading';

/** A first message, written with no network. The real chat takes over once the server opens it. */
export function UnopenedChat({ opens }: { opens: ChatOpening }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Chat'>['navigation']>();
  const { peer } = opens;
  const queued = useQueuedMessages(peer.id);
  const conversationId = useDirectChatId(peer.id);
  useIsChatOnScreen(peer.id);

  useEffect(() => {
    if (conversationId) navigation.setParams({ conversationId });
  }, [navigation, conversationId]);

  return (
    <Screen
      header={<Header title={peer.displayName} subtitle={handleOf(peer)} />}
      footer={
        <ChatFooter chat={unopenedChat(opens)} known={EMPTY_HISTORY} {...{ queued, opens }} />
      }
    >
      <OfflineBanner />
      <UnsentMessages items={queued} />
    </Screen>
  );
}
