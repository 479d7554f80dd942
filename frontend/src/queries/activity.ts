import { boundActivity, isUnread } from '@nightlife/contract/rules/activity';
import type { Activity } from '@nightlife/contract/schemas/activity';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { serverNow } from '../services/api/server-clock';
import { onLiveEvent } from '../services/connection/live-events';
import { defineOutboxKind } from '../services/outbox/outbox';
import { useConnection } from '../store/slices/connection';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { describeSavedQuery } from './saved-queries';

const ACTIVITY_KEY = ['activity'];
const SEEN = 'activity-seen';

export type HeldActivity = Pick<Activity, 'items' | 'seenAt'>;

const activityQuery = {
  queryKey: ACTIVITY_KEY,
  async queryFn(): Promise<HeldActivity> {
    const { items, seenAt } = await request('GET /activity');
    return { items, seenAt };
  },
  meta: { persist: 'always' },
} as const;

const refreshActivity = (): Promise<void> => refreshQueries({ queryKey: ACTIVITY_KEY });

function withSeen(held: HeldActivity, seenAt: string | undefined): HeldActivity {
  return seenAt && seenAt > (held.seenAt ?? '') ? { ...held, seenAt } : held;
}

function noteSeen({ seenAt }: { seenAt: string }): void {
  patchQueries<HeldActivity>({ queryKey: ACTIVITY_KEY }, (held) => withSeen(held, seenAt));
}

const seenOutbox = defineOutboxKind<{ seenAt: string }, unknown>(SEEN, {
  shape: { seenAt: 'string' },
  send: ({ payload }) => request('PUT /activity/seen', { body: payload }),
  onSent: (_, { payload }) => noteSeen(payload),
  onRefused: () => undefined,
});

export function useActivity(): UseQueryResult<HeldActivity> {
  return useQuery(activityQuery);
}

/** Its first fetch waits for the connection, and so stays out of the first screen's way. */
export function useUnreadActivity(): number {
  const enabled = useConnection((connection) => connection.status !== 'connecting');
  const { data } = useQuery({ ...activityQuery, enabled, staleTime: Infinity });
  const unsent = seenOutbox.useItem(SEEN)?.payload.seenAt;
  if (!data) return 0;
  const { items, seenAt } = withSeen(data, unsent);
  return items.filter((item) => isUnread(item, seenAt)).length;
}

export function markActivitySeen(): void {
  const held = queryClient.getQueryData<HeldActivity>(ACTIVITY_KEY);
  const newest = held?.items[0];
  if (!newest || !isUnread(newest, held.seenAt)) return;
  seenOutbox
    .enqueue({ id: SEEN, lane: SEEN, payload: { seenAt: newest.createdAt } })
    .catch(console.warn);
}

export function wireActivity(): void {
  seenOutbox.register();
  describeSavedQuery(ACTIVITY_KEY, {
    shape: { items: [{ id: 'string', kind: 'string', createdAt: 'string' }] },
  });
  onLiveEvent('activity.changed', ({ subjectId, items }) =>
    patchQueries<HeldActivity>({ queryKey: ACTIVITY_KEY }, (held) => {
      const others = held.items.filter((item) => item.subjectId !== subjectId);
      if (items.length === 0 && others.length === held.items.length) return held;
      return { ...held, items: boundActivity([...others, ...items], serverNow()) };
    }),
  );
  onLiveEvent('activity.seen', noteSeen);
  onLiveEvent('radar.changed', refreshActivity);
  onLiveEvent('person.changed', refreshActivity);
}
