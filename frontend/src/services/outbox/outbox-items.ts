import { useOutbox, type OutboxItem } from '../../store/slices/outbox';
import { onAccountClose, onAccountOpen, type Account } from '../session/account';
import { withRoom } from '../storage/make-room';
import { hasShape, isOneOf, parseStored, type Shape } from '../storage/stored-shape';
import { dropQueuedPhoto } from './queued-photos';
import { handlerOf } from './withdrawal';

// One key per item, so that two browser tabs never overwrite each other's queue.
const KEY_PREFIX = 'outbox:';

const DEPARTED_KEPT = 100;
let departed: OutboxItem[] = [];

const STORED_ITEM: Shape = {
  id: 'string',
  kind: 'string',
  lane: 'string',
  queuedAt: 'number',
  hasPhoto: 'boolean',
  photoKey: 'string?',
  state: isOneOf(['queued', 'failed']),
  reason: 'string?',
  retryAt: 'number?',
};

/** One damaged item costs no other. */
function readItem(json: string): OutboxItem[] {
  const item = parseStored<OutboxItem>(json, STORED_ITEM);
  return item && hasShape(item.payload, handlerOf(item)?.shape ?? {}) ? [item] : [];
}

export function outboxItems(): OutboxItem[] {
  return useOutbox.getState().items;
}

export function findItem(id: string): OutboxItem | undefined {
  return outboxItems().find((item) => item.id === id);
}

/** An item can go out while its owner is being asked whether to discard it. */
export function findDeparted(id: string): OutboxItem | undefined {
  return departed.find((item) => item.id === id);
}

function show(items: OutboxItem[]): void {
  useOutbox.setState({ items: items.sort((a, b) => a.queuedAt - b.queuedAt) });
}

function allBut(id: string): OutboxItem[] {
  return outboxItems().filter((item) => item.id !== id);
}

/** Shows the item at once, in place of any with the same id, and settles once it is stored. */
export async function putItem(account: Account, item: OutboxItem): Promise<void> {
  if (account.closed.aborted) return;
  show([...allBut(item.id), item]);
  await withRoom(() => account.storage.setItem(KEY_PREFIX + item.id, JSON.stringify(item)));
}

export async function removeItem(account: Account, item: OutboxItem): Promise<void> {
  if (!account.closed.aborted) {
    if (handlerOf(item)?.withdraw) departed = [item, ...departed].slice(0, DEPARTED_KEPT);
    show(allBut(item.id));
  }
  await account.storage.removeItem(KEY_PREFIX + item.id);
  if (item.hasPhoto) await dropQueuedPhoto(item.id);
}

export function wireOutboxItems(): void {
  onAccountOpen(async ({ storage }) => {
    const stored = await storage.valuesUnder(KEY_PREFIX);
    show(stored.flatMap(readItem));
  });
  onAccountClose(async (account, reason) => {
    const unsent = outboxItems();
    departed = [];
    show([]);
    if (reason === 'signed_out') await Promise.all(unsent.map((item) => removeItem(account, item)));
  });
}
