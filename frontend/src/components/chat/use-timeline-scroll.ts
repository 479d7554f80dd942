import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { seqOf, type TimelineRow } from '../../services/chat/timeline';
import { AWAY_FROM_END, EndFollower } from './end-follower';
import type { Spot } from './use-chat-place';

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
  onGesture: () => void;
  /** Keeps the end in sight for a reader who is there, as messages come or the keyboard opens. */
  followEnd: () => void;
  /** With no index the list starts at its end. One that has started needs a new key to move. */
  start: { index?: number; key?: string };
}

interface ScrollOptions {
  startAt: Spot['start'];
  /** The rows are known to be as the server has them. */
  isCurrent: boolean;
  hasNewer: boolean;
  onSight: (sight: Sight) => void;
}

const seqsOf = (rows: TimelineRow[]): number[] => rows.flatMap((row) => seqOf(row) ?? []);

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
  const [follower] = useState(() => new EndFollower());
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
    const { isAtEnd } = follower;
    const inSight = rows.slice(Math.max(startIndex, 0), isAtEnd ? undefined : endIndex + 1);
    onSight({ seqs: seqsOf(inSight), isAtEnd, isSettled });
  }, [list, rows, isLoaded, isSettled, follower, onSight]);
  useEffect(report, [report]);

  function followEnd(): void {
    if (!isLoaded) return;
    follower.follow(() => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }));
  }

  return {
    start,
    followEnd,
    onGesture: () => follower.noteGesture(),
    onLoad() {
      const endIndex = list.current?.computeVisibleIndices().endIndex;
      follower.startAt(!hasNewer && (start.index === undefined || endIndex === rows.length - 1));
      setLoadedStart(start);
    },
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      follower.noteScroll(contentOffset.y, hasNewer ? Infinity : below);
      if (below > AWAY_FROM_END) followEnd();
      report();
    },
  };
}
