import { MINUTE_MS } from '@nightlife/contract/limits';
import { t } from 'i18next';
import { useEffect, useReducer } from 'react';
import { useIsOffline } from '../../store/slices/connection';
import { useOutbox, type OutboxItem } from '../../store/slices/outbox';
import { serverNow } from '../api/server-clock';

const COUNTDOWN_STEP_MS = 15_000;

function useMinutesUntil(time: number | undefined): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    if (!time) return;
    const timer = setInterval(tick, COUNTDOWN_STEP_MS);
    return () => clearInterval(timer);
  }, [time]);
  return time ? Math.round((time - serverNow()) / MINUTE_MS) : 0;
}

/** Why an item has not gone out, and when it will. Undefined while it is simply on its way. */
export function useWaitingNote({
  id,
  lane,
  state,
  reason,
  retryAt,
}: OutboxItem): string | undefined {
  const isOffline = useIsOffline();
  const minutes = useMinutesUntil(retryAt);
  const isHeldUp = useOutbox(({ items }) => {
    const first = items.find((item) => item.lane === lane && item.state === 'queued');
    return first?.id !== id && first?.reason !== undefined;
  });

  if (state === 'failed') return reason;
  if (minutes > 0) return `${reason} ${t('connection.waits.minutes', { count: minutes })}`;
  if (isOffline) return t('connection.waits.offline');
  if (isHeldUp) return t('connection.waits.behind');
  return reason && `${reason} ${t('connection.waits.retrying')}`;
}
