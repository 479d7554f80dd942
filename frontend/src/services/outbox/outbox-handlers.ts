import type { OutboxItem } from '../../store/slices/outbox';
import type { Shape } from '../storage/stored-shape';

export interface OutboxHandler<Payload = unknown, Reply = unknown> {
  /** What a stored payload must hold to be shown and sent. One that does not is dropped. */
  shape?: Shape;
  /** Makes the request. It must be harmless to repeat, since replies get lost. */
  send(item: OutboxItem<Payload>): Promise<Reply>;
  /** Puts the reply in the cache. The item leaves the queue in the same tick. */
  onSent(reply: Reply, item: OutboxItem<Payload>): void;
  /** Given for writes that hold nothing worth keeping: a refused item is dropped, not shown. */
  onRefused?(error: unknown, item: OutboxItem<Payload>): void;
  /** Takes a discarded item back from the server, which may have it or may still receive it. */
  withdraw?(item: OutboxItem<Payload>): Promise<unknown>;
}

/** By kind. */
export const outboxHandlers = new Map<string, OutboxHandler>();
