import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { BubbleLayout, QueuedMessage } from '../../services/chat/timeline';
import { discardItem, retryItem, useQueuedPhotoUri } from '../../services/outbox/outbox';
import { useWaitingNote } from '../../services/outbox/waiting-note';
import { confirm, showError, showMenu } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';
import { copyActions } from './copy-actions';

interface UnsentMessageProps {
  item: QueuedMessage;
  row: BubbleLayout;
}

/** A message in the outbox: on its way, or refused and waiting for the user's decision. */
export function UnsentMessage({ item, row }: UnsentMessageProps): ReactElement {
  const { t } = useTranslation();
  const uri = useQueuedPhotoUri(item);
  const hasFailed = item.state === 'failed';
  // The banner says it once when there is no network, so only the server's reasons are told here.
  const note = useWaitingNote(item);

  const discard = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('chat.actions.discardTitle'),
      message: t('chat.actions.discardMessage'),
      confirmLabel: t('chat.actions.discard'),
      destructive: true,
    });
    if (confirmed) await discardItem(item.id).catch(showError);
  };
  const showOptions = (): void =>
    showMenu({
      title: t('chat.actions.title'),
      actions: [
        ...copyActions(item.payload.body),
        {
          label: t('chat.actions.discard'),
          icon: 'trash-outline',
          destructive: true,
          onPress: discard,
        },
      ],
    });

  return (
    <View style={[styles.row, row.startsGroup && styles.first]}>
      <Bubble
        row={row}
        content={item.payload}
        photo={item.hasPhoto ? { uri: uri ?? undefined } : undefined}
        footnote={t(hasFailed ? 'chat.status.failed' : 'chat.status.sending')}
        status={
          hasFailed ? { icon: 'alert-circle', color: colors.error } : { icon: 'time-outline' }
        }
        onPress={showOptions}
        onLongPress={showOptions}
      />
      {item.reason ? (
        <Text
          role="alert"
          variant="meta"
          color={hasFailed ? colors.error : colors.textSoft}
          style={styles.reason}
        >
          {note}
        </Text>
      ) : null}
      {item.reason !== undefined && (
        <View style={styles.choices}>
          <Button
            compact
            kind="plain"
            accent={colors.textSoft}
            title={t('chat.actions.discard')}
            onPress={discard}
          />
          {hasFailed && (
            <Button
              compact
              kind="plain"
              title={t('chat.actions.retry')}
              onPress={() => retryItem(item.id).catch(showError)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const ON_ITS_OWN = { mine: true, startsGroup: true, replyRemoved: true };

interface UnsentMessagesProps {
  items: QueuedMessage[];
  children?: ReactNode;
}

/** The viewer's unsent words in a chat that has no history to show them in. */
export function UnsentMessages({ items, children }: UnsentMessagesProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.alone}>
      {children}
      {items.map((item) => (
        <UnsentMessage key={item.id} item={item} row={ON_ITS_OWN} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  alone: { flexGrow: 1, paddingBottom: 40 },
  row: { alignItems: 'flex-end', paddingHorizontal: space.md, paddingTop: 3 },
  first: { paddingTop: space.md },
  reason: { maxWidth: '78%', paddingTop: space.xs, textAlign: 'right' },
  choices: { flexDirection: 'row' },
});
