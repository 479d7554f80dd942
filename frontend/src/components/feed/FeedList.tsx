import type { Post } from '@nightlife/contract/schemas/post';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useArea, useDistanceOrigin } from '../../queries/area';
import { reloadFeed, useFeed } from '../../queries/feed';
import { isInFeedWindow } from '../../queries/post-cache';
import { useQueuedPosts, type QueuedPost } from '../../queries/post-outbox';
import { CARD_GAP, GUTTER, space } from '../../theme/layout';
import { ListCell } from '../ui/ListCell';
import { useBottomClearance } from '../ui/Screen';
import { SkeletonList } from '../ui/Skeleton';
import { useNow } from '../ui/use-now';
import { DeferredPostCard } from './DeferredPostCard';
import { pullToRefresh, RadarElsewhereNote, type Refreshing } from './FeedStates';
import { HotStrip } from './HotStrip';
import { ListEnd } from './ListEnd';
import { useNeedsCity } from './NeedsCity';
import { NewPostsPill } from './NewPostsPill';
import { QueuedPostCard } from './QueuedPostCard';
import { useCardHeight } from './use-card-height';
import { useFirstPhoto } from './use-first-photo';
import { useHeight } from './use-height';
import { useHeldPosts } from './use-held-posts';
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

interface LeadProps {
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** What stands above the first card. */
function Lead({ onHeight, children }: LeadProps): ReactElement {
  return (
    <View {...useHeight(onHeight)} style={styles.lead}>
      {children}
    </View>
  );
}

interface FeedListProps extends Refreshing {
  /** The height that it has above the tab bar. */
  room: number;
}

/** One view of the feed. Give it a new key when the view changes, so that it starts at the top. */
export function FeedList({ room, ...refreshing }: FeedListProps): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const area = useArea();
  const device = useDistanceOrigin();
  const origin = area.centre && device;
  const { isAtTop, onScroll } = useReadingPosition();
  const feed = useFeed(!isAtTop);
  const queued = useQueuedPosts();
  const now = useNow();

  const needsCity = useNeedsCity(feed);
  const cached = needsCity ? undefined : feed.data?.items;
  const posts = useMemo(
    () => cached?.filter((post) => isInFeedWindow(post, now)) ?? [],
    [cached, now],
  );
  const { shown, held } = useHeldPosts(posts, isAtTop);
  const rows = useMemo(() => rowsOf(queued, shown), [queued, shown]);
  const [leadHeight, setLeadHeight] = useState(0);
  const minHeight = useCardHeight(room - leadHeight, isAtTop);
  const slideIn = useSlideIn(shown[0], minHeight);
  const firstPhoto = useFirstPhoto(isAtTop);

  // A jump, because a glide is cut short whenever the list corrects a row's height on the way.
  const scrollToTop = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  useScrollToTop(useRef({ scrollToTop }));
  useEffect(() => {
    if (refreshing.isRefreshing) scrollToTop();
  }, [refreshing.isRefreshing, scrollToTop]);
  useShowOwnPost(scrollToTop);

  const isOvergrown = isAtTop && posts.length > MOST_POSTS_AT_TOP;
  useEffect(() => {
    if (isOvergrown) void reloadFeed();
  }, [isOvergrown]);

  function loadMore(): void {
    if (feed.hasNextPage && area.query) void feed.fetchNextPage({ cancelRefetch: false });
  }

  const lead = (
    <Lead onHeight={setLeadHeight}>
      {!needsCity && <HotStrip isWaiting={firstPhoto.isAwaited && cached?.length !== 0} />}
      {feed.data?.hasRadarPostsElsewhere && <RadarElsewhereNote />}
    </Lead>
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case 'lead':
        return lead;
      case 'queued':
        return (
          <View style={styles.card}>
            <QueuedPostCard item={row.item} />
          </View>
        );
      case 'post':
        return (
          <DeferredPostCard
            isFirst={row.post === shown[0]}
            post={row.post}
            now={now}
            origin={origin}
            minHeight={minHeight}
            motion={row.post === shown[0] ? slideIn.first : slideIn.others}
            holdsPhoto={firstPhoto.isAwaited && row.post !== shown[0]}
            onPhotoLoadEnd={firstPhoto.onLoadEnd}
          />
        );
    }
  }

  const end = (
    <ListEnd
      of="posts"
      list={feed}
      isEmpty={posts.length + queued.length === 0}
      skeleton={<SkeletonList rows={1} height={minHeight - 2 * GUTTER} />}
      onLoadMore={loadMore}
    />
  );
  const paddingBottom = useBottomClearance();
  const refreshControl = pullToRefresh(refreshing);
  // A list that starts with its rows draws those in view. Given them later, it guesses five.
  if (!feed.data && queued.length === 0) {
    return (
      <ScrollView
        // The skeleton has no control by which a keyboard could scroll it.
        tabIndex={feed.isLoading ? 0 : undefined}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={refreshControl}
      >
        {lead}
        {end}
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        ref={list}
        testID="feed"
        data={rows}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        getItemType={typeOf}
        renderItem={renderRow}
        ListFooterComponent={end}
        contentContainerStyle={{ paddingBottom }}
        drawDistance={firstPhoto.isAwaited ? 0 : DRAW_DISTANCE}
        maxItemsInRecyclePool={SPARE_CARDS}
        onScroll={onScroll}
        onEndReached={loadMore}
        onEndReachedThreshold={SCREENS_AHEAD}
        refreshControl={refreshControl}
      />
      <NewPostsPill count={held} onPress={scrollToTop} />
    </>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.sm, paddingBottom: TOP_ZONE + 2 },
  card: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
