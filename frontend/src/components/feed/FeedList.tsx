import type { Post } from '@nightlife/contract/schemas/post';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Animated, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useArea } from '../../queries/area';
import { reloadFeed, useFeed } from '../../queries/feed';
import { useQueuedPosts, type QueuedPost } from '../../queries/post-outbox';
import { useDeviceLocation } from '../../store/slices/location';
import { useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { useReducedMotion } from '../../theme/motion';
import { ListCell } from '../ui/ListCell';
import { QueryState } from '../ui/QueryState';
import { useBottomClearance } from '../ui/Screen';
import { useNow } from '../ui/use-now';
import { EmptyFeed, FeedEnd, FeedSkeleton, RadarElsewhereNote } from './FeedStates';
import { HotStrip, HotStripPlace } from './HotStrip';
import { NeedsCity } from './NeedsCity';
import { NewPostsPill } from './NewPostsPill';
import { isInFeedWindow } from './post-age';
import { PostCard } from './PostCard';
import { QueuedPostCard } from './QueuedPostCard';
import { useFirstPhoto } from './use-first-photo';
import { useHeldPosts } from './use-held-posts';
import { usePhotoAspect } from './use-photo-aspect';
import { TOP_ZONE, useReadingPosition } from './use-reading-position';
import { useShowOwnPost } from './use-show-own-post';
import { useSlideIn } from './use-slide-in';

// The lead is a row, not a header. FlashList keeps the first visible row still: at the top that is
// the lead, so new posts push in below it, and further down its changing height moves nothing.
type Row =
  | { type: 'lead'; id: 'lead' }
  | { type: 'queued'; id: string; item: QueuedPost }
  | { type: 'post'; id: string; post: Post };

function rowsOf(queued: QueuedPost[], posts: Post[]): Row[] {
  return [
    { type: 'lead', id: 'lead' },
    ...queued.map((item): Row => ({ type: 'queued', id: item.id, item })).reverse(),
    ...posts.map((post): Row => ({ type: 'post', id: post.id, post })),
  ];
}

/** Back at the top, a longer feed than this starts afresh, so a night of reading costs no memory. */
const MOST_POSTS_AT_TOP = 120;
/** Left alone, the list keeps every card that it ever mounted, each with its photo. */
const SPARE_CARDS = 2;
/** The next page is asked for this far from the end, about half a page, to outrun a flick. */
const SCREENS_AHEAD = 8;
/** Cards are drawn this far beyond the screen, and their photos asked for. */
const DRAW_DISTANCE = 600;

const keyOf = (row: Row): string => row.id;
const typeOf = (row: Row): string => row.type;

interface FeedListProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** One view of the feed. Give it a new key when the view changes, so that it starts at the top. */
export function FeedList({ isRefreshing, onRefresh }: FeedListProps): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const area = useArea();
  const hasCity = useView((view) => view.city !== null);
  const locationStatus = useDeviceLocation((location) => location.status);
  const origin = hasCity ? null : area.centre;
  const { isAtTop, onScroll } = useReadingPosition();
  const feed = useFeed(!isAtTop);
  const queued = useQueuedPosts();
  const now = useNow();

  // A device that merely has no fix keeps its last feed. One that may not be located does not.
  const needsCity = !area.query && (locationStatus === 'denied' || !feed.data);
  const cached = needsCity ? undefined : feed.data?.posts;
  const posts = useMemo(
    () => cached?.filter((post) => isInFeedWindow(post, now)) ?? [],
    [cached, now],
  );
  const { shown, held } = useHeldPosts(posts, isAtTop);
  const rows = useMemo(() => rowsOf(queued, shown), [queued, shown]);
  const slideIn = useSlideIn(shown[0]);
  const firstPhoto = useFirstPhoto(isAtTop);
  const photoAspect = usePhotoAspect();

  const isMotionReduced = useReducedMotion();
  const scrollToTop = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  useScrollToTop(useRef({ scrollToTop }));
  useEffect(() => {
    if (isRefreshing) scrollToTop();
  }, [isRefreshing, scrollToTop]);
  useShowOwnPost(queued.at(-1)?.queuedAt ?? 0, scrollToTop);

  const isOvergrown = isAtTop && posts.length > MOST_POSTS_AT_TOP;
  useEffect(() => {
    if (isOvergrown) void reloadFeed();
  }, [isOvergrown]);

  function loadMore(): void {
    if (feed.hasNextPage && area.query) void feed.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case 'lead':
        return (
          <View style={styles.lead}>
            {!needsCity && <HotStrip withPhotos={!firstPhoto.isAwaited || shown.length === 0} />}
            {feed.data?.hasRadarPostsElsewhere && <RadarElsewhereNote />}
          </View>
        );
      case 'queued':
        return (
          <View style={styles.card}>
            <QueuedPostCard item={row.item} />
          </View>
        );
      case 'post':
        return (
          <Animated.View
            style={[styles.card, row.post === shown[0] ? slideIn.first : slideIn.others]}
          >
            <PostCard
              post={row.post}
              photoAspect={photoAspect}
              origin={origin}
              onPhotoLoadEnd={firstPhoto.onLoadEnd}
            />
          </Animated.View>
        );
    }
  }

  function renderEnd(): ReactElement | null {
    if (needsCity) return <NeedsCity />;
    if (posts.length > 0) {
      return (
        <FeedEnd
          hasNextPage={feed.hasNextPage}
          isFetching={feed.isFetching}
          onLoadMore={loadMore}
        />
      );
    }
    // Last night's saved posts have expired, which says nothing about tonight.
    if (cached?.length && feed.isFetching) return <FeedSkeleton photoAspect={photoAspect} />;
    return (
      <QueryState query={feed} skeleton={<FeedSkeleton photoAspect={photoAspect} />}>
        {() => queued.length === 0 && <EmptyFeed />}
      </QueryState>
    );
  }

  const paddingBottom = useBottomClearance();
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.pink}
      colors={[colors.pink]}
      progressBackgroundColor={colors.panel}
    />
  );
  // A list that starts with its rows draws those in view. Given them later, it guesses five.
  if (!feed.data && queued.length === 0) {
    return (
      <ScrollView
        // The skeleton has no control by which a keyboard could scroll it.
        tabIndex={feed.isLoading ? 0 : undefined}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={refreshControl}
      >
        <View style={styles.lead}>{!needsCity && <HotStripPlace />}</View>
        {renderEnd()}
      </ScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        testID="feed"
        data={rows}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        getItemType={typeOf}
        renderItem={renderRow}
        ListFooterComponent={renderEnd()}
        contentContainerStyle={{ paddingBottom }}
        drawDistance={firstPhoto.isAwaited ? 0 : DRAW_DISTANCE}
        maxItemsInRecyclePool={SPARE_CARDS}
        onScroll={onScroll}
        onEndReached={loadMore}
        onEndReachedThreshold={SCREENS_AHEAD}
        refreshControl={refreshControl}
      />
      <NewPostsPill count={held} onPress={scrollToTop} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lead: { gap: space.sm, paddingBottom: TOP_ZONE + space.xs },
  card: { paddingHorizontal: GUTTER, paddingBottom: space.lg },
});
