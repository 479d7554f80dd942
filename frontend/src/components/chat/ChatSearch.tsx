import type { Message } from '@nightlife/contract/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLoadMore } from '../../queries/chat-history';
import type { ChatHistory } from '../../services/chat/history';
import { space } from '../../theme/layout';
import { OfflineBanner } from '../feed/OfflineBanner';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListCell } from '../ui/ListCell';
import { QueryState } from '../ui/QueryState';
import { Screen, useBottomClearance } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { useAndroidBack } from '../ui/use-android-back';
import { useQuickStart } from '../ui/use-quick-start';
import { SearchHit } from './SearchHit';
import { ListEdge } from './TimelineMarks';
import { useSearchHits } from './use-search-hits';

/** Outlasts the search screen, so that coming back from a hit finds the results as they were. */
export interface Search {
  text: string;
  openedSeq?: number;
}

interface ChatSearchProps {
  conversationId: string;
  known: ChatHistory;
  search: Search;
  /** The hit at `openedSeq` is being fetched. */
  isOpening: boolean;
  onChangeText: (text: string) => void;
  onOpen: (hit: Message) => void;
  onClose: () => void;
}

export function ChatSearch({ onChangeText, onClose, ...props }: ChatSearchProps): ReactElement {
  const { t } = useTranslation();
  const { text, openedSeq } = props.search;
  const q = text.trim();
  useAndroidBack(useIsFocused() ? onClose : null);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <View style={styles.titleLine}>
            <IconButton icon="arrow-back" label={t('chat.search.close')} onPress={onClose} />
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
              {t('chat.search.open')}
            </Text>
          </View>
          <SearchField
            autoFocus={openedSeq === undefined}
            label={t('chat.search.label')}
            value={text}
            onChangeText={onChangeText}
          />
        </View>
      }
    >
      <OfflineBanner />
      {q ? (
        <Results q={q} {...props} />
      ) : (
        <EmptyState icon="search" title={t('chat.search.prompt')} message={t('chat.search.hint')} />
      )}
    </Screen>
  );
}

function Results({
  conversationId,
  known,
  q,
  search: { openedSeq },
  isOpening,
  onOpen,
}: Omit<ChatSearchProps, 'onChangeText' | 'onClose'> & { q: string }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const { hits, query } = useSearchHits(conversationId, known, q);
  const older = useLoadMore('loadOlder', conversationId, { q });
  const hasOlder = !!query.data?.floorSeq;
  const ending = query.data ? t('chat.search.end') : query.error && t('chat.savedOnly');
  const quickStart = useQuickStart();

  const list = useRef<FlashListRef<Message>>(null);
  useEffect(() => {
    if (openedSeq === undefined) list.current?.scrollToTop({ animated: false });
  }, [q, openedSeq]);

  if (hits.length === 0) {
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="search"
            title={t('chat.search.none')}
            message={t('chat.search.retry')}
          />
        )}
      </QueryState>
    );
  }
  return (
    <FlashList
      {...quickStart}
      ref={list}
      data={hits}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      initialScrollIndex={Math.max(hits.findIndex(({ seq }) => seq === openedSeq) - 2, 0)}
      renderItem={({ item }) => (
        <SearchHit
          message={item}
          q={q}
          isOpening={isOpening && item.seq === openedSeq}
          onPress={() => onOpen(item)}
        />
      )}
      onEndReached={() => hasOlder && !older.isPending && !older.isError && older.mutate()}
      ListFooterComponent={
        <ListEdge
          note={hasOlder ? null : ending}
          title={t('chat.loadOlder')}
          more={{ ...older, isPending: older.isPending || !query.data }}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
