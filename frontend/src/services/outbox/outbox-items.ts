import { useOutbox, type OutboxItem } from '../../store/slices/outbox';
import { onAccountClose, onAccountOpen, type Account } from '../session/account';
import { dropQueuedPhoto } from './queued-photos';

// One key per item, so that two browser tabs never overwrite each other's queue.
const KEY_PREFIX = 'outbox:';

export function outboxItems(): OutboxItem[] {
  return useOutbox.getState().items;
}

export function findItem(id: string): OutboxItem | undefined {
  return outboxItems().find((item) => item.id === id);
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
  await account.storage.setItem(KEY_PREFIX + item.id, JSON.stringify(item));
}

export async function removeItem(account: Account, item: OutboxItem): Promise<void> {
  if (!account.closed.aborted) show(allBut(item.id));
  await account.storage.removeItem(KEY_PREFIX + item.id);
  if (item.hasPhoto) await dropQueuedPhoto(item.id);
}

export function wireOutboxItems(): void {
  onAccountOpen(async ({ storage }) => {
    const stored = await storage.valuesUnder(KEY_PREFIX);
    show(stored.map((json) => JSON.parse(json)));
  });
  onAccountClose(async (account, reason) => {
    const unsent = outboxItems();
    show([]);
    if (reason === 'signed_out') await Promise.all(unsent.map((item) => removeItem(account, item)));
  });
}
