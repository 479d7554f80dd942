import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { seqOf, type TimelineRow } from '../../services/chat/timeline';
import type { Spot } from './use-chat-place';

const AWAY_FROM_END = 100;
const ROWS_ABOVE_SOUGHT = 2;

export interface Sight {
  /** The places of the messages on screen, oldest first. */
  seqs: number[];
  isAtEnd: boolean;
  /** The list is where it was meant to start, or where the reader took it. */
  isSettled: boolean;
}

interface TimelineScroll {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLoad: () => void;
  /** For the view around the list: keeps the end in sight as a keyboard or the composer grows. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** With no index the list starts at its end. One that has started needs a new key to move. */
  start: { index?: number; key?: string };
}

interface ScrollOptions {
  startAt: Spot['start'];
  /** The rows have been fetched since the chat opened. */
  isCurrent: boolean;
  hasNewer: boolean;
  onSight: (sight: Sight) => void;
}

function indexOfStart(rows: TimelineRow[], startAt: Spot['start']): number | undefined {
  if (typeof startAt === 'string') return undefined;
  const index = rows.findIndex((row) => (seqOf(row) ?? 0) >= startAt.seq);
  return index < 0 ? undefined : Math.max(index - (startAt.isSought ? ROWS_ABOVE_SOUGHT : 0), 0);
}

/** Starts the list at its spot and reports what is on screen. It moves by itself only at its end. */
export function useTimelineScroll(
  list: RefObject<FlashListRef<TimelineRow> | null>,
  rows: TimelineRow[],
  { startAt, isCurrent, hasNewer, onSight }: ScrollOptions,
): TimelineScroll {
  const [start, setStart] = useState<TimelineScroll['start']>(() => ({
    index: indexOfStart(rows, startAt),
  }));
  const [loadedStart, setLoadedStart] = useState<TimelineScroll['start']>();
  const [isSettled, setSettled] = useState(startAt !== 'unread');
  const frame = useRef({ height: 0, isAtEnd: false });
  const isLoaded = loadedStart === start;
  const last = rows.at(-1);

  // The stored messages come first, and may lack the marker or what follows it.
  if (!isSettled) {
    const markerIndex = rows.findIndex((row) => row.kind === 'unread');
    if (markerIndex >= 0 && start.key !== `${rows.length} ${last?.key}`) {
      setStart({ index: Math.max(markerIndex - 1, 0), key: `${rows.length} ${last?.key}` });
    } else if (isCurrent) setSettled(true);
  }

  const report = useCallback(() => {
    if (!isLoaded || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // At the end, the list is about to scroll to whatever has just come.
    const isAtEnd = frame.current.isAtEnd && !hasNewer;
    const inSight = rows.slice(Math.max(startIndex, 0), isAtEnd ? undefined : endIndex + 1);
    onSight({ seqs: inSight.flatMap((row) => seqOf(row) ?? []), isAtEnd, isSettled });
  }, [list, rows, isLoaded, isSettled, hasNewer, onSight]);
  useEffect(report, [report]);

  const justQueued = last?.kind === 'queued' ? last.key : null;
  useEffect(() => {
    if (justQueued && frame.current.isAtEnd) void list.current?.scrollToEnd({ animated: false });
  }, [list, justQueued]);

  return {
    start,
    onLoad() {
      const endIndex = list.current?.computeVisibleIndices().endIndex;
      const showsLast = start.index === undefined || endIndex === rows.length - 1;
      frame.current.isAtEnd = showsLast && !hasNewer;
      setLoadedStart(start);
    },
    onLayout({ nativeEvent: { layout } }) {
      const { height, isAtEnd } = frame.current;
      frame.current.height = layout.height;
      if (isAtEnd && layout.height < height) void list.current?.scrollToEnd({ animated: false });
    },
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      frame.current.isAtEnd = below <= AWAY_FROM_END && !hasNewer;
      report();
    },
  };
}
