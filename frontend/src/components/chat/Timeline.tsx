import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLoadOlder } from '../../queries/chat-history';
import type { TimelineRow } from '../../services/chat/timeline';
import { colors, glow } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListCell } from '../ui/ListCell';
import { Text } from '../ui/Text';
import { SentMessage, type MessageHandlers } from './SentMessage';
import { DayDivider, Notice, UnreadMarker } from './TimelineMarks';
import { UnsentMessage } from './UnsentMessage';
import type { Sought } from './use-original';
import { useTimelineScroll } from './use-timeline-scroll';

const KEEP_PLACE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  // A glide that the next message overtakes would leave the reader behind.
  animateAutoScrollToBottom: false,
};

interface TimelineProps extends MessageHandlers {
  conversationId: string;
  rows: TimelineRow[];
  /** The rows have been fetched since the chat opened. */
  isCurrent: boolean;
  sought: Sought;
  hasOlder: boolean;
  showsSenders: boolean;
}

export function Timeline({
  conversationId,
  rows,
  isCurrent,
  sought,
  hasOlder,
  showsSenders,
  onOptions,
  onViewPhoto,
  onShowOriginal,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const { start, missed, jumpToLatest, onScroll, onLoad, onLayout } = useTimelineScroll(
    list,
    rows,
    { isCurrent, sought },
  );
  const older = useLoadOlder(conversationId);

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
          return (
            <SentMessage
              {...sent}
              {...{ showsSenders, onOptions, onViewPhoto, onShowOriginal }}
              isSought={sent.message.id === sought?.id}
            />
          );
        }
      }
    },
    [showsSenders, sought, onOptions, onViewPhoto, onShowOriginal],
  );

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <FlashList
        key={start.key}
        initialScrollIndex={start.index}
        ref={list}
        testID="timeline"
        data={rows}
        renderItem={renderItem}
        keyExtractor={(row) => row.key}
        CellRendererComponent={ListCell}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={KEEP_PLACE}
        onStartReached={() => hasOlder && !older.isPending && older.mutate()}
        onStartReachedThreshold={1}
        onScroll={onScroll}
        onLoad={onLoad}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.top}>
            {!hasOlder ? (
              <Text variant="meta" color={colors.textMuted} maxFontSizeMultiplier={1.5}>
                {t('chat.start')}
              </Text>
            ) : older.isPending ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.pink} />
            ) : (
              <Button
                compact
                kind="plain"
                title={t('chat.loadOlder')}
                onPress={() => older.mutate()}
              />
            )}
          </View>
        }
      />
      {missed !== null && (
        <IconButton
          icon="chevron-down"
          label={missed > 0 ? t('chat.jumpWithNew', { count: missed }) : t('chat.jump')}
          count={missed}
          onPress={jumpToLatest}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.md },
  // One height for every state, so that the rows below stay where they are.
  top: { height: 60, alignItems: 'center', justifyContent: 'center' },
  jump: {
    position: 'absolute',
    right: GUTTER,
    bottom: space.md,
    backgroundColor: colors.raised,
    ...glow(colors.black, 12, 0.6),
  },
});
