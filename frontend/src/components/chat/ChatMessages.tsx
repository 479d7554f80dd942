import type { Conversation } from '@nightlife/contract/schemas/chat';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shortenHistory } from '../../queries/chat-history';
import type { ChatHistory } from '../../services/chat/history';
import { buildTimeline, type QueuedMessage } from '../../services/chat/timeline';
import { useSession } from '../../store/slices/session';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import type { MessageHandlers } from './SentMessage';
import { Timeline } from './Timeline';
import type { ChatPlace } from './use-chat-place';
import type { ChatReading } from './use-reading';
import { useSelectedHistory } from './use-selected-history';
import type { Sight } from './use-timeline-scroll';

const MAX_HELD = 600;

/** A busy chat would grow all night. `mayShorten` says that nobody is reading its oldest part. */
function useBounded(id: string, history: ChatHistory, mayShorten: boolean, around?: number): void {
  const isDue = mayShorten && history.messages.length > MAX_HELD;
  useEffect(() => {
    if (isDue) shortenHistory(id, { around }, MAX_HELD / 2);
  }, [isDue, id, around]);
}

interface ChatMessagesProps {
  chat: Conversation;
  /** The chat is known to be as the server has it. */
  isCurrent: boolean;
  known: ChatHistory;
  queued: QueuedMessage[];
  place: ChatPlace;
  reading: ChatReading;
  handlers: MessageHandlers;
  canWrite: boolean;
  isAtEnd: boolean;
  onAtEnd: (isAtEnd: boolean) => void;
}

/** The messages at the reader's place: the chat itself, a stretch far back in it, or a view. */
export function ChatMessages({
  chat,
  isCurrent,
  known,
  queued,
  place: { spot, noteTop },
  reading: { arrival, takeIn },
  handlers,
  canWrite,
  isAtEnd,
  onAtEnd,
}: ChatMessagesProps): ReactElement {
  const { t } = useTranslation();
  const viewerId = useSession((session) => session.userId);
  const { only, around } = spot.selection;
  const { history, query } = useSelectedHistory(chat.id, known, spot.selection);
  const isFetched = query.data !== undefined;
  const hasNewer = history.ceilingSeq !== undefined;

  const rows = useMemo(
    () =>
      buildTimeline({
        history,
        viewerId,
        queued: only || hasNewer ? [] : queued,
        unread: only ? null : arrival,
      }),
    [history, viewerId, only, hasNewer, queued, arrival],
  );

  const onSight = useCallback(
    ({ seqs, isAtEnd, isSettled }: Sight) => {
      takeIn({ seqs, isReadingOn: isSettled && isFetched && !spot.isAside });
      noteTop(spot, isAtEnd ? null : (seqs[0] ?? null));
      onAtEnd(isAtEnd);
    },
    [takeIn, noteTop, onAtEnd, spot, isFetched],
  );

  useBounded(chat.id, known, isAtEnd || history !== known);
  useBounded(chat.id, history, isAtEnd && around !== undefined, around);

  // The few messages that the device knows would only flash before the right ones.
  const isAwaited = !only && !isFetched && query.failureCount === 0 && queued.length === 0;
  if (rows.length === 0 || isAwaited) {
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="chatbubbles-outline"
            title={t(only ? `chat.views.empty.${only}` : 'chat.emptyTitle')}
            message={canWrite && !only ? t('chat.emptyMessage') : undefined}
          />
        )}
      </QueryState>
    );
  }

  const beginning = isFetched
    ? t(only ? `chat.views.about.${only}` : 'chat.start')
    : t('chat.savedOnly');
  return (
    <Timeline
      key={`${spot.key} ${around} ${isFetched}`}
      conversationId={chat.id}
      {...{ spot, rows, hasNewer, handlers, onSight }}
      isCurrent={isCurrent && !query.isFetching}
      beginning={history.floorSeq === 0 ? beginning : null}
      showsSenders={chat.kind === 'party'}
    />
  );
}
