import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLoadMore } from '../../queries/chat-history';
import type { TimelineRow } from '../../services/chat/timeline';
import { space } from '../../theme/layout';
import { ListCell } from '../ui/ListCell';
import { useQuickStart } from '../ui/use-quick-start';
import { scrollGestureProps } from './scroll-gestures';
import { SentMessage, type MessageHandlers } from './SentMessage';
import { DayDivider, ListEdge, Notice, UnreadMarker } from './TimelineMarks';
import { UnsentMessage } from './UnsentMessage';
import type { Spot } from './use-chat-place';
import { useTimelineScroll, type Sight } from './use-timeline-scroll';

const HIGHLIGHT_MS = 2500;

const KEEP_PLACE = { startRenderingFromBottom: true };

interface TimelineProps {
  conversationId: string;
  spot: Spot;
  rows: TimelineRow[];
  /** The rows are known to be as the server has them. */
  isCurrent: boolean;
  /** Stands above the first row when there is nothing older to load. */
  beginning: string | null;
  hasNewer: boolean;
  showsSenders: boolean;
  handlers: MessageHandlers;
  onSight: (sight: Sight) => void;
}

export const Timeline = memo(function Timeline({
  conversationId,
  spot,
  rows,
  beginning,
  showsSenders,
  handlers,
  ...options
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const { start, onScroll, onLoad, onGesture, followEnd } = useTimelineScroll(list, rows, {
    ...options,
    startAt: spot.start,
  });
  const quickStart = useQuickStart();
  const { hasNewer } = options;
  const older = useLoadMore('loadOlder', conversationId, spot.selection);
  const newer = useLoadMore('loadNewer', conversationId, spot.selection);

  const [soughtSeq, setSoughtSeq] = useState(
    typeof spot.start === 'object' && spot.start.isSought ? spot.start.seq : null,
  );
  useEffect(() => {
    if (soughtSeq === null) return;
    const timer = setTimeout(() => setSoughtSeq(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [soughtSeq]);

  const renderItem = useCallback(
    ({ item: row }: { item: TimelineRow }): ReactElement => {
      switch (row.kind) {
        case 'day':
          return <DayDivider time={row.time} />;
        case 'unread':
          return <UnreadMarker />;
        case 'notice':
          return <Notice text={row.message.body} />;
        case 'queued':
          return <UnsentMessage item={row.item} row={row} />;
        case 'sent': {
          const { key, kind, ...sent } = row;
          const isSought = sent.message.seq === soughtSeq;
          return <SentMessage {...sent} {...{ showsSenders, handlers, isSought }} />;
        }
      }
    },
    [showsSenders, soughtSeq, handlers],
  );

  return (
    <View style={styles.fill} onLayout={followEnd}>
      <FlashList
        key={start.key}
        {...quickStart}
        initialScrollIndex={start.index}
        ref={list}
        testID="timeline"
        data={rows}
        renderItem={renderItem}
        keyExtractor={(row) => row.key}
        CellRendererComponent={ListCell}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={KEEP_PLACE}
        onContentSizeChange={followEnd}
        onStartReached={() => beginning === null && !older.isPending && older.mutate()}
        onStartReachedThreshold={1}
        onEndReached={() => hasNewer && !newer.isPending && !newer.isError && newer.mutate()}
        onEndReachedThreshold={1}
        {...scrollGestureProps(onGesture)}
        onScroll={onScroll}
        onLoad={onLoad}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ListEdge note={beginning} title={t('chat.loadOlder')} more={older} />}
        ListFooterComponent={
          hasNewer ? <ListEdge title={t('chat.loadNewer')} more={newer} /> : null
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { paddingBottom: space.md } });
