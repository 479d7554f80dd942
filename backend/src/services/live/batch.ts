import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../context';
import { defineSignal } from '../plumbing/signals';

const MAX_ATTEMPTS = 5;

/**
 * Gives a function that collects items for `send`. The first goes out at once. The pause starts
 * when a batch is out, so a busy server sends less often rather than falling behind. A batch that
 * fails joins the next a few times. After a longer outage, apps are told to fetch again.
 */
export function createBatcher<Item>(
  context: Context,
  intervalMs: number,
  send: (items: Item[]) => void | Promise<void>,
): (item: Item) => void {
  let due = new Set<Item>();
  let isSending = false;
  let failures = 0;

  async function sendBatches(): Promise<void> {
    isSending = true;
    // The other items of the same commit join the first batch.
    await Promise.resolve();
    while (due.size > 0) {
      const items = [...due];
      due = new Set();
      try {
        await send(items);
        failures = 0;
      } catch (err) {
        if (++failures < MAX_ATTEMPTS) due = new Set([...items, ...due]);
        else context.log.warn({ err }, 'could not send a batch of events');
      }
      await pause(intervalMs, undefined, { ref: false });
    }
    isSending = false;
  }

  return (item) => {
    due.add(item);
    if (!isSending) void sendBatches();
  };
}

export interface Batch<Item> {
  /** Reaches every server once the transaction commits. Equal strings are kept once. */
  add(tx: Context, item: Item): void;
  /** Call it from the feature's `start`. */
  start(context: Context): void;
}

/**
 * For changes that come in bursts. Every server runs `send`, whose events reach that server's
 * sockets alone. Items from two servers can overtake each other, so they should name what changed,
 * and `send` should read its present state.
 */
export function defineBatch<Item>(
  name: string,
  intervalMs: number,
  send: (context: Context, items: Item[]) => void | Promise<void>,
): Batch<Item> {
  const added = defineSignal<Item>(`batch.${name}`);
  return {
    add: added.send,
    start(context) {
      const thisServer = { ...context, bus: { ...context.bus, publish: async () => {} } };
      added.listen(
        context,
        createBatcher<Item>(context, intervalMs, (items) => send(thisServer, items)),
      );
    },
  };
}
