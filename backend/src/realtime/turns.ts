import type { Context } from '../context';
import { CACHES_STALE, deliverSignals, EVENTS_LOST } from '../services/plumbing/signals';
import type { LiveServer } from './socket';

export type InTurn = (send: () => Promise<void>) => Promise<void>;

/** Sends events that need reading first one at a time, so that they keep their order. */
export function createTurns(
  context: Context,
  io: LiveServer,
): { inTurn: InTurn; stop: () => Promise<void> } {
  let queue = Promise.resolve();
  let isStopped = false;
  return {
    inTurn(send) {
      if (isStopped || io.sockets.sockets.size === 0) return queue;
      queue = queue.then(send).catch((err) => {
        context.log.warn({ err }, 'could not send an event; telling clients to catch up');
        deliverSignals(context, [CACHES_STALE, EVENTS_LOST]);
      });
      return queue;
    },
    stop() {
      isStopped = true;
      return queue;
    },
  };
}
