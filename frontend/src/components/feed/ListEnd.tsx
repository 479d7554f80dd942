import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutlook } from '../../queries/feed-view';
import type { Listed, NarrowedList } from '../../queries/narrowed-list';
import { hasFilters } from '../../store/slices/finder';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { QuietNight } from '../places/QuietNight';
import { QueryState } from '../ui/QueryState';
import { SectionBreak } from '../ui/SectionBreak';
import { NoMatches, NoPosts } from './EmptyFeed';
import { NextPage } from './FeedStates';
import { NeedsCity, useNeedsCity } from './NeedsCity';

interface ListEndProps {
  of: 'posts' | 'places';
  list: NarrowedList<Listed<unknown>>;
  isEmpty: boolean;
  skeleton: ReactNode;
  onLoadMore: () => void;
}

/** What follows the rows of Posts or Places: more of them, why there are none, or other ideas. */
export function ListEnd({ of, list, isEmpty, skeleton, onLoadMore }: ListEndProps): ReactNode {
  const { t } = useTranslation();
  const isFiltered = hasFilters(useOutlook().filters);
  const isListDrawn = useDeferredValue(true, false);
  if (useNeedsCity(list)) return <NeedsCity />;
  // What was saved last night has expired, which says nothing about tonight.
  if (isEmpty && list.data?.items.length && list.isFetching) return skeleton;
  if (!isEmpty && (list.hasNextPage || list.isLoading)) {
    const title = t(of === 'posts' ? 'feed.loadOlder' : 'feed.places.more');
    return <NextPage title={title} isFetching={list.isFetching} onLoad={onLoadMore} />;
  }
  return (
    <QueryState query={list} skeleton={skeleton}>
      {({ loosen }) => (
        <>
          {isEmpty && (isFiltered ? <NoMatches loosen={loosen} /> : <NoPosts of={of} />)}
          {!isEmpty && of === 'posts' && (
            <View style={styles.end}>
              <SectionBreak kind="rule" label={t('feed.end')} accent={colors.textMuted} />
            </View>
          )}
          {!isFiltered && isListDrawn && <QuietNight />}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ end: { paddingHorizontal: GUTTER, paddingVertical: space.sm } });
