import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useQueuedMessages } from '../../queries/message-outbox';
import type { StackNavigation } from '../../routes';
import { EmptyState } from '../ui/EmptyState';
import { UnsentMessage } from './UnsentMessage';

const ON_ITS_OWN = { mine: true, startsGroup: true, replyRemoved: true };

/** Stands in for a chat that the viewer may not read. Their own unsent words are still theirs. */
export function ClosedChat({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const queued = useQueuedMessages(conversationId);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('chat.noAccess.title')}
        message={t('chat.noAccess.message')}
        action={{
          title: t('chat.list.findParty'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Parties' }),
        }}
      />
      {queued.map((item) => (
        <UnsentMessage key={item.id} item={item} row={ON_ITS_OWN} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 40 } });
