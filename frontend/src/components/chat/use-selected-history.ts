import type { Conversation } from '@nightlife/contract/schemas/chat';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { testOf, useChatHistory, type Selection } from '../../queries/chat-history';
import { EMPTY_HISTORY, withKnown, type ChatHistory } from '../../services/chat/history';

/** The newest messages that the device knows of, whether or not it has their history. */
export function useKnownHistory({ id, pinned, lastMessage }: Conversation): ChatHistory {
  const { data = EMPTY_HISTORY } = useChatHistory(id);
  return useMemo(() => withKnown(data, [pinned, lastMessage]), [data, pinned, lastMessage]);
}

interface SelectedHistory {
  history: ChatHistory;
  query: UseQueryResult<ChatHistory>;
}

/** Until the server answers, and offline, a view shows what it finds in `known`. */
export function useSelectedHistory(
  conversationId: string,
  known: ChatHistory,
  selection: Selection,
): SelectedHistory {
  const { only, around } = selection;
  const query = useChatHistory(conversationId, selection);
  const fetched = (only ?? around) ? query.data : known;
  const history = useMemo(
    () => fetched ?? { ...known, floorSeq: 0, messages: known.messages.filter(testOf({ only })) },
    [fetched, known, only],
  );
  return { history, query };
}
