import type { MessageView } from '@nightlife/contract/rules/chat';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useMemo, useRef, useState } from 'react';
import { selectionReaching, type Selection } from '../../queries/chat-history';
import { hasStatus } from '../../services/api/api-error';
import { showError, showToast } from '../../store/slices/overlays';

/** What the list shows, and where it starts. */
export interface Spot {
  /** Each move has its own, so that the list starts afresh. */
  key: number;
  selection: Selection;
  start: 'unread' | 'end' | { seq: number; isSought: boolean };
  /** The reader is looking something up, so what they pass over stays unread. */
  isAside?: boolean;
}

type Move = Omit<Spot, 'key'>;

export interface ChatPlace {
  spot: Spot;
  isSearching: boolean;
  isJumping: boolean;
  /** What `goBack` returns to. */
  wayBack: 'search' | 'view' | 'chat' | null;
  setSearching: (isSearching: boolean) => void;
  showView: (only: MessageView | undefined) => void;
  showLatest: () => void;
  /** Goes on reading from a message. */
  readFrom: (seq: number) => void;
  /** Shows a message among its neighbours, with a way back. */
  lookUp: (seq: number) => void;
  goBack: () => void;
  /** The list reports its topmost message, or null while it is at the end. */
  noteTop: (spot: Spot, seq: number | null) => void;
}

const LATEST: Move = { selection: {}, start: 'end' };

/** Where the reader is in a chat: reading, in a view, searching, or looking a message up. */
export function useChatPlace(conversationId: string, { around }: Selection): ChatPlace {
  const [moved, setMoved] = useState<Spot>();
  const [isSearching, setIsSearching] = useState(false);
  const [origin, setOrigin] = useState<Move | 'search' | null>(null);
  /** Where the list is now, and where the reader last was in the chat itself. */
  const places = useRef({ now: LATEST, reading: LATEST });

  const moveTo = useCallback((move: Move, from: Move | 'search' | null = null) => {
    setMoved((last) => ({ ...move, key: (last?.key ?? 0) + 1 }));
    setOrigin(from);
    setIsSearching(false);
  }, []);

  const noteTop = useCallback(({ selection: { only }, isAside }: Spot, seq: number | null) => {
    const start = seq === null ? 'end' : { seq, isSought: false };
    places.current.now = { selection: only ? { only } : {}, start, isAside };
    if (!isAside) places.current.reading = places.current.now;
  }, []);

  const {
    mutate: reach,
    reset: stopJump,
    isPending: isJumping,
  } = useMutation({
    mutationFn: (seq: number) => selectionReaching(conversationId, seq),
    onError: (error) =>
      hasStatus(error, 0) ? showToast({ message: t('chat.notOnDevice') }) : showError(error),
  });

  const lookUp = useCallback(
    (seq: number) => {
      const from = isSearching ? 'search' : places.current.now;
      const start = { seq, isSought: true };
      reach(seq, { onSuccess: (selection) => moveTo({ selection, start, isAside: true }, from) });
    },
    [isSearching, moveTo, reach],
  );

  const go = useCallback(
    (move: Move) => {
      stopJump();
      if (move.selection.only || typeof move.start === 'string') return moveTo(move);
      // The stretch that the reader left may no longer be on the device.
      reach(move.start.seq, {
        onSuccess: (selection) => moveTo({ ...move, selection }),
        onError: () => moveTo(LATEST),
      });
    },
    [stopJump, moveTo, reach],
  );
  const setSearching = useCallback(
    (isWanted: boolean) => (isWanted ? setIsSearching(true) : go(places.current.reading)),
    [go],
  );
  const showView = useCallback(
    (only: MessageView | undefined) =>
      go(only ? { selection: { only }, start: 'end', isAside: true } : places.current.reading),
    [go],
  );

  const spot = useMemo(
    (): Spot => moved ?? { key: 0, selection: { around }, start: 'unread' },
    [moved, around],
  );
  const isLookingUp = spot.isAside && !spot.selection.only;
  const originName = origin === 'search' ? origin : origin?.selection.only ? 'view' : 'chat';

  return {
    spot,
    isSearching,
    isJumping,
    wayBack: isLookingUp ? originName : null,
    setSearching,
    showView,
    showLatest: () => go(LATEST),
    readFrom: (seq) =>
      reach(seq, {
        onSuccess: (selection) => moveTo({ selection, start: { seq, isSought: true } }),
      }),
    lookUp,
    goBack: () => (origin === 'search' ? setSearching(true) : go(origin ?? places.current.reading)),
    noteTop,
  };
}
