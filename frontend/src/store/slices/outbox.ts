import { create } from 'zustand';

export interface OutboxItem<Payload = unknown> {
  /** Doubles as the `clientId` of the write, so that sending it twice changes nothing. */
  id: string;
  kind: string;
  /** Items of one lane are sent one at a time, in order. Lanes do not wait for each other. */
  lane: string;
  payload: Payload;
  /** Milliseconds on the server's clock, and never the same for two items. */
  queuedAt: number;
  hasPhoto: boolean;
  /** Set once the photo is uploaded, so that a retry does not upload it again. */
  photoKey?: string;
  state: 'queued' | 'failed';
  /** Why the item failed, or why it has to wait. */
  reason?: string;
  /** The server asked not to be tried again before this time, on its clock. */
  retryAt?: number;
}

/** The signed-in account's unsent writes, oldest first. */
export const useOutbox = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

/** What the user would miss. A read mark waits in the queue too, but is no work of theirs. */
export function unsentWork(items: OutboxItem[]): OutboxItem[] {
  return items.filter(({ id }) => !id.startsWith('read:'));
}
