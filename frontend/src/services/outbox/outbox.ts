import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, type OutboxItem } from '../../store/slices/outbox';
import { serverNow } from '../api/server-clock';
import { currentAccount, type Account } from '../session/account';
import { handOverUpload } from './early-uploads';
import { findItem, outboxItems, putItem, removeItem } from './outbox-items';
import { OutboxSender, type OutboxHandler } from './outbox-sender';
import { keepQueuedPhoto, queuedPhotoUri } from './queued-photos';

interface NewItem<Payload> {
  /** An item with the same id is replaced, so the newest wish wins. Defaults to a new UUID. */
  id?: string;
  lane: string;
  payload: Payload;
  /** Already resized. It is copied to durable storage, and uploaded first. */
  photoUri?: string;
}

export interface OutboxKind<Payload> {
  /** Lets the outbox send this kind. `queries/wiring.ts` sees to it at launch. */
  register: () => void;
  /** Settles once the item is safe on the device, and rejects if it could not be stored. */
  enqueue: (item: NewItem<Payload>) => Promise<void>;
  items: (lane?: string) => OutboxItem<Payload>[];
  useItems: (lane?: string) => OutboxItem<Payload>[];
  useItem: (id: string) => OutboxItem<Payload> | undefined;
}

const handlers = new Map<string, OutboxHandler>();
const beingStored = new Set<string>();
let sender: OutboxSender | null = null;

async function enqueue(kind: string, newItem: NewItem<unknown>): Promise<void> {
  const { id = randomUUID(), lane, payload, photoUri } = newItem;
  const account = currentAccount();
  if (!account) throw new Error('Nobody is signed in.');
  if (!handlers.has(kind)) throw new Error(`The outbox kind ${kind} is not wired.`);
  if (photoUri) await keepQueuedPhoto(id, photoUri);

  const queuedAt = Math.max(serverNow(), (outboxItems().at(-1)?.queuedAt ?? 0) + 1);
  const hasPhoto = photoUri !== undefined;
  const item: OutboxItem = { id, kind, lane, payload, queuedAt, hasPhoto, state: 'queued' };
  beingStored.add(id);
  try {
    await putItem(account, item);
    if (photoUri) handOverUpload(photoUri, id);
    if (account.closed.aborted) await removeItem(account, item);
  } catch (error) {
    await removeItem(account, item);
    throw error;
  } finally {
    beingStored.delete(id);
    sender?.sendWaiting();
  }
}

/** Declares a kind of write that is stored first and sent second. */
export function defineOutboxKind<Payload, Reply>(
  kind: string,
  handler: OutboxHandler<Payload, Reply>,
): OutboxKind<Payload> {
  const select = (items: OutboxItem[], lane?: string): OutboxItem<Payload>[] =>
    items.filter(
      (item): item is OutboxItem<Payload> =>
        item.kind === kind && (lane === undefined || item.lane === lane),
    );

  return {
    register: () => void handlers.set(kind, handler),
    enqueue: (item) => enqueue(kind, item),
    items: (lane) => select(outboxItems(), lane),
    useItems: (lane) => useOutbox(useShallow(({ items }) => select(items, lane))),
    useItem: (id) => useOutbox(({ items }) => select(items).find((item) => item.id === id)),
  };
}

/** The photo is uploaded afresh, because the server sweeps uploads that were never attached. */
export async function retryItem(id: string): Promise<void> {
  const account = currentAccount();
  const item = findItem(id);
  if (!account || !item) return;
  await putItem(account, { ...item, state: 'queued', reason: undefined, photoKey: undefined });
  sender?.sendWaiting();
}

/** Also the way to settle an item whose live event arrived before its reply. */
export async function discardItem(id: string): Promise<void> {
  const account = currentAccount();
  const item = findItem(id);
  if (account && item) await removeItem(account, item);
}

export function useQueuedPhotoUri({ id, hasPhoto }: OutboxItem): string | null {
  const [photo, setPhoto] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    if (hasPhoto) queuedPhotoUri(id).then((uri) => setPhoto({ id, uri }), console.warn);
  }, [id, hasPhoto]);
  return photo?.id === id ? photo.uri : null;
}

/** Returns the function that stops it. */
export function startOutbox(account: Account): () => void {
  const started = new OutboxSender(account, handlers, beingStored);
  sender = started;
  started.sendWaiting();
  return () => started.stop();
}
