import type { OutboxItem } from '../../store/slices/outbox';
import { takeBackUpload } from './early-uploads';
import { outboxHandlers, type OutboxHandler } from './outbox-handlers';

export const WITHDRAWAL = 'withdrawal';

const withdrawal: OutboxHandler<OutboxItem, void> = {
  shape: { id: 'string', kind: 'string' },
  async send({ payload: discarded }) {
    await outboxHandlers.get(discarded.kind)?.withdraw?.(discarded);
    takeBackUpload(discarded.photoKey);
  },
  onSent() {},
  onRefused: (error) => console.warn(error),
};

export function handlerOf({ kind }: OutboxItem): OutboxHandler | undefined {
  return kind === WITHDRAWAL ? withdrawal : outboxHandlers.get(kind);
}

/**
 * It has the discarded item's id, so one write to storage swaps the two, and a lane of its own, so
 * it does not wait for the request that it cancels.
 */
export function withdrawalOf(discarded: OutboxItem, queuedAt: number): OutboxItem<OutboxItem> {
  const { id } = discarded;
  const lane = `${WITHDRAWAL}:${id}`;
  return {
    id,
    kind: WITHDRAWAL,
    lane,
    payload: discarded,
    queuedAt,
    hasPhoto: false,
    state: 'queued',
  };
}
