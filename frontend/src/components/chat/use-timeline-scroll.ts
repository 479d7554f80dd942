import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineRow } from '../../services/chat/timeline';
import { useReducedMotion } from '../../theme/motion';
import type { Sought } from './use-original';

const AWAY_FROM_END = 160;
/** Rows farther apart than this have not all been measured, so a scroll would miss. */
const GLIDE_ROWS = 10;

interface TimelineScroll {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLoad: () => void;
  /** For the view around the list: keeps the end in sight as a keyboard or the composer grows. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** With no index the list starts at its end. One that has started needs a new key to move. */
  start: { index?: number; key?: string };
  /** How many messages came since the reader scrolled up; null while they are at the end. */
  missed: number | null;
  jumpToLatest: () => void;
}

/** The list starts at the first unread message, and moves by itself only for the user's own. */
export function useTimelineScroll(
  list: RefObject<FlashListRef<TimelineRow> | null>,
  rows: TimelineRow[],
  { isCurrent, sought }: { isCurrent: boolean; sought: Sought },
): TimelineScroll {
  const animated = !useReducedMotion();
  const [isLaidOut, setLaidOut] = useState(false);
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);
  const [start, setStart] = useState<TimelineScroll['start']>({});
  const [isStartFinal, setStartFinal] = useState(false);
  const [jump, setJump] = useState<{ sought: Sought; glideTo?: number }>({ sought: null });
  const frame = useRef({ height: 0, isAtEnd: false });

  const received = rows.flatMap((row) => (row.kind === 'sent' && !row.mine ? row.message.seq : []));
  const markerIndex = rows.findIndex((row) => row.kind === 'unread');
  const last = rows.at(-1);
  const justQueued = last?.kind === 'queued' ? last.key : null;
  const isAway = leftAtSeq !== null;

  // The stored messages come first, and may lack the marker or what follows it. Once the reader
  // has scrolled, it is too late to start again.
  if (!isStartFinal) {
    if (!isAway && markerIndex >= 0 && start.key !== last?.key) {
      setStart({ index: Math.max(markerIndex - 1, 0), key: last?.key });
    } else if (isAway || isCurrent) setStartFinal(true);
  }

  const indexOf = (id: string): number =>
    rows.findIndex((row) => row.kind === 'sent' && row.message.id === id);
  if (sought && sought !== jump.sought && indexOf(sought.id) >= 0) {
    const index = indexOf(sought.id);
    const isNear = indexOf(sought.replyId) - index <= GLIDE_ROWS;
    setJump({ sought, glideTo: isNear ? index : undefined });
    if (!isNear) setStart({ index: Math.max(index - 2, 0), key: `${start.key} ${index}` });
  }

  useEffect(() => {
    const index = jump.glideTo;
    if (index !== undefined)
      void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated });
  }, [list, jump, animated]);

  useEffect(() => {
    if (justQueued) void list.current?.scrollToEnd({ animated: false });
  }, [list, justQueued]);

  return {
    start,
    onLoad: () => setLaidOut(true),
    onLayout({ nativeEvent: { layout } }) {
      const { height, isAtEnd } = frame.current;
      frame.current.height = layout.height;
      if (isAtEnd && layout.height < height) void list.current?.scrollToEnd({ animated: false });
    },
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      frame.current.isAtEnd = below <= AWAY_FROM_END;
      const latestSeq = received.at(-1) ?? 0;
      setLeftAtSeq((seq) => (isLaidOut && below > AWAY_FROM_END ? (seq ?? latestSeq) : null));
    },
    missed: isAway ? received.filter((seq) => seq > leftAtSeq).length : null,
    jumpToLatest: () => void list.current?.scrollToEnd({ animated }),
  };
}
