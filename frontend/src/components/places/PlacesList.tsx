import { PLACE_SORTS, type PlaceSort } from '@nightlife/contract/rules/filters';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArea } from '../../queries/area';
import { usePlaces } from '../../queries/places';
import { chooseList, chooseSort } from '../../store/slices/finder';
import { colors } from '../../theme/colors';
import { GUTTER, space, TOUCH_TARGET } from '../../theme/layout';
import { pullToRefresh, type Refreshing } from '../feed/FeedStates';
import { ListEnd } from '../feed/ListEnd';
import { useNeedsCity } from '../feed/NeedsCity';
import { Segments } from '../feed/Segments';
import { useShowOwnPost } from '../feed/use-show-own-post';
import { Button } from '../ui/Button';
import { ListCell } from '../ui/ListCell';
import { useBottomClearance } from '../ui/Screen';
import { SectionBreak } from '../ui/SectionBreak';
import { SkeletonList } from '../ui/Skeleton';
import { useNow } from '../ui/use-now';
import { useQuickStart } from '../ui/use-quick-start';
import { LeftPlaceRow, PlaceRow } from './PlaceRow';
import { useRankedPlaces } from './use-ranked-places';
import { useSteadyOrder, type Slot } from './use-steady-order';

const ROWS_PER_SCREEN = 5;
/** With the gap below it. The smallest still holds a row's four lines. */
const ROW_HEIGHT = { min: 76, roomy: 90, max: 108 };

const keyOf = ({ place }: Slot): string => place.venue.id;
const showPosts = (): void => chooseList('posts');

interface PlacesListProps extends Refreshing {
  sort: PlaceSort;
  /** The height that it has above the tab bar. */
  room: number;
}

/** The venues of one view. Give it a new key when the view changes, so that it starts at the top. */
export function PlacesList({ sort, room, ...refreshing }: PlacesListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Slot>>(null);
  const { origin } = useArea();
  const now = useNow();
  const places = usePlaces(sort);
  const needsCity = useNeedsCity(places);
  const ranked = useRankedPlaces(needsCity ? undefined : places.data?.items, sort, now);

  // The first reply may correct a saved order, unless a finger got to the list before it.
  const [touchedIn, setTouchedIn] = useState<PlaceSort>();
  const [correctedIn, setCorrectedIn] = useState<PlaceSort>();
  if (places.isFetchedAfterMount && touchedIn !== sort && correctedIn !== sort)
    setCorrectedIn(sort);
  const occasion = [sort, correctedIn, useIsFocused(), refreshing.isRefreshing].join();
  const { slots, isBehind, sortAgain } = useSteadyOrder(ranked, occasion);

  const scrollToTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useScrollToTop(useRef({ scrollToTop }));
  useShowOwnPost(showPosts);

  const fitting = Math.floor((room - TOUCH_TARGET) / ROWS_PER_SCREEN);
  const minHeight = Math.min(Math.max(fitting, ROW_HEIGHT.min), ROW_HEIGHT.max);
  const paddingBottom = minHeight < ROW_HEIGHT.roomy ? space.xs : space.sm;
  const loadMore = (): void => {
    if (places.hasNextPage) void places.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <>
      <View style={styles.sorting}>
        {isBehind ? (
          <Button
            compact
            kind="plain"
            icon="swap-vertical"
            title={t('feed.places.resort')}
            onPress={() => {
              sortAgain();
              scrollToTop();
            }}
            style={styles.resort}
          />
        ) : (
          <View style={styles.resort}>
            <SectionBreak label={t(`feed.places.heading.${sort}`)} accent={colors.orange} />
          </View>
        )}
        {origin && (
          <Segments
            label={t('feed.places.sort.label')}
            options={PLACE_SORTS}
            labelOf={(option) => t(`feed.places.sort.${option}`)}
            chosen={sort}
            accent={colors.orange}
            onChoose={chooseSort}
          />
        )}
      </View>
      <FlashList
        key={sort}
        {...useQuickStart()}
        ref={list}
        testID="places"
        data={slots}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        renderItem={({ item: { place, hasLeft } }) => (
          <View style={[styles.row, { minHeight, paddingBottom }]}>
            {hasLeft ? (
              <LeftPlaceRow place={place} />
            ) : (
              <PlaceRow place={place} origin={origin} now={now} />
            )}
          </View>
        )}
        ListFooterComponent={
          <ListEnd
            of="places"
            list={places}
            isEmpty={slots.length === 0}
            skeleton={<SkeletonList height={minHeight - paddingBottom} />}
            onLoadMore={loadMore}
          />
        }
        contentContainerStyle={{ paddingBottom: useBottomClearance() }}
        maintainVisibleContentPosition={{ disabled: true }}
        // The skeleton has no control by which a keyboard could scroll it.
        tabIndex={places.isLoading ? 0 : undefined}
        onTouchStart={() => setTouchedIn(sort)}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        refreshControl={pullToRefresh(refreshing)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sorting: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
  resort: { flexShrink: 1, paddingHorizontal: 0, paddingVertical: 0 },
  row: { paddingHorizontal: GUTTER },
});
