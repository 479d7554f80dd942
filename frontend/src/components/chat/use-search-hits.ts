import type { Message } from '@nightlife/contract/schemas/chat';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { testOf, useMessageSearch } from '../../queries/chat-history';
import type { ChatHistory } from '../../services/chat/history';

interface SearchHits {
  /** Newest first. */
  hits: Message[];
  /** It has data once the server has answered for the very text that was typed. */
  query: Pick<UseQueryResult<ChatHistory>, 'data' | 'error' | 'refetch'>;
}

/**
 * Asks the server as someone types, one request at a time. Until it answers, and offline, the hits
 * come from its last answer and from the `known` messages.
 */
export function useSearchHits(conversationId: string, known: ChatHistory, q: string): SearchHits {
  const [asked, setAsked] = useState(q);
  const { data, isPlaceholderData, isFetching, error, refetch } = useMessageSearch(
    conversationId,
    asked,
  );
  if (asked !== q && !isFetching) setAsked(q);
  const answer = asked === q && !isPlaceholderData ? data : undefined;

  const hits = useMemo(() => {
    const atHand = [...(data?.messages ?? []), ...known.messages];
    const found = answer?.messages ?? atHand.filter(testOf({ q }));
    return [...new Map(found.map((hit) => [hit.id, hit])).values()].sort((a, b) => b.seq - a.seq);
  }, [answer, data, known, q]);
  return { hits, query: { data: answer, error, refetch } };
}
