import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER } from '../../theme/layout';
import { ListCell } from './ListCell';
import { QueryState } from './QueryState';
import { useBottomClearance } from './Screen';
import { useQuickStart } from './use-quick-start';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  keyOf: (item: Item) => string;
  header?: ReactElement;
  empty?: ReactElement;
  children: (item: Item) => ReactElement;
}

/** A plain column of cards that loads more at its end, with every state of its query. */
export function PagedList<Item>({
  query,
  keyOf,
  header,
  empty,
  children,
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const quickStart = useQuickStart();
  const [isPulled, setPulled] = useState(false);
  const refresh = async (): Promise<void> => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  return (
    <QueryState query={query}>
      {(items) => (
        <FlashList
          {...quickStart}
          data={items}
          keyExtractor={keyOf}
          CellRendererComponent={ListCell}
          // The key stops a recycled row from carrying one item's pending action over to another.
          renderItem={({ item }) => (
            <View key={keyOf(item)} style={styles.item}>
              {children(item)}
            </View>
          )}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
          refreshControl={
            <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={colors.pink} />
          }
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          // A keyboard must be able to scroll a list whose rows have no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP } });
