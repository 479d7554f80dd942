import type { ChatLossReason } from '@nightlife/contract/rules/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedMessages } from '../../queries/message-outbox';
import type { StackNavigation } from '../../routes';
import { EmptyState } from '../ui/EmptyState';
import { UnsentMessages } from './UnsentMessage';

interface ClosedChatProps {
  conversationId: string;
  reason: ChatLossReason;
}

/** Stands in for a chat that the viewer may not read. Their own unsent words are still theirs. */
export function ClosedChat({ conversationId, reason }: ClosedChatProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const screen = reason === 'not_going' ? 'Parties' : 'Chats';
  return (
    <UnsentMessages items={useQueuedMessages(conversationId)}>
      <EmptyState
        icon="lock-closed-outline"
        title={t(`chat.closed.${reason}.title`)}
        message={t(`chat.closed.${reason}.message`)}
        action={{
          title: t(`chat.closed.${reason}.action`),
          onPress: () => navigation.popTo('Tabs', { screen }),
        }}
      />
    </UnsentMessages>
  );
}
