import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineRow } from '../../services/chat/timeline';
import { useReducedMotion } from '../../theme/motion';

const AWAY_FROM_END = 160;

interface TimelineScroll {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLoad: () => void;
  /** How many messages came since the reader scrolled up; null while they are at the end. */
  missed: number | null;
  jumpToLatest: () => void;
}

/** The list moves by itself for two things only: the first unread message, and the user's own. */
export function useTimelineScroll(
  list: RefObject<FlashListRef<TimelineRow> | null>,
  rows: TimelineRow[],
): TimelineScroll {
  const animated = !useReducedMotion();
  const [isLaidOut, setLaidOut] = useState(false);
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);
  const hasVisitedMarker = useRef(false);

  const received = rows.flatMap((row) => (row.kind === 'sent' && !row.mine ? row.message.seq : []));
  const markerIndex = rows.findIndex((row) => row.kind === 'unread');
  const last = rows.at(-1);
  const justQueued = last?.kind === 'queued' ? last.key : null;
  const isAway = leftAtSeq !== null;

  useEffect(() => {
    if (!isLaidOut || hasVisitedMarker.current || (markerIndex < 0 && !isAway)) return;
    hasVisitedMarker.current = true;
    if (!isAway) void list.current?.scrollToIndex({ index: markerIndex, viewPosition: 0.15 });
  }, [list, isLaidOut, isAway, markerIndex]);

  useEffect(() => {
    if (justQueued) void list.current?.scrollToEnd({ animated: false });
  }, [list, justQueued]);

  return {
    onLoad: () => setLaidOut(true),
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      const latestSeq = received.at(-1) ?? 0;
      setLeftAtSeq((seq) => (isLaidOut && below > AWAY_FROM_END ? (seq ?? latestSeq) : null));
    },
    missed: isAway ? received.filter((seq) => seq > leftAtSeq).length : null,
    jumpToLatest: () => void list.current?.scrollToEnd({ animated }),
  };
}
