import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, type OutboxItem } from '../../store/slices/outbox';
import { serverNow } from '../api/server-clock';
import { currentAccount, type Account } from '../session/account';
import { withRoom } from '../storage/make-room';
import { handOverUpload, takeBackUpload, takeEarlyUpload } from './early-uploads';
import { outboxHandlers, type OutboxHandler } from './outbox-handlers';
import { findDeparted, findItem, outboxItems, putItem, removeItem } from './outbox-items';
import { OutboxSender } from './outbox-sender';
import { dropQueuedPhoto, keepQueuedPhoto, queuedPhotoUri } from './queued-photos';
import { WITHDRAWAL, withdrawalOf } from './withdrawal';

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

const beingStored = new Set<string>();
const withdrawn = new Set<string>();
let sender: OutboxSender | null = null;

function nextQueueTime(): number {
  return Math.max(serverNow(), (outboxItems().at(-1)?.queuedAt ?? 0) + 1);
}

async function enqueue(kind: string, newItem: NewItem<unknown>): Promise<void> {
  const { id = randomUUID(), lane, payload, photoUri } = newItem;
  const account = currentAccount();
  if (!account) throw new Error('Nobody is signed in.');
  if (!outboxHandlers.has(kind)) throw new Error(`The outbox kind ${kind} is not wired.`);
  if (photoUri) await withRoom(() => keepQueuedPhoto(id, photoUri));

  const queuedAt = nextQueueTime();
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
    register: () => void outboxHandlers.set(kind, handler),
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

/** For an item whose live event arrived before its reply. */
export async function settleItem(id: string): Promise<void> {
  const account = currentAccount();
  const item = findItem(id);
  if (account && item && item.kind !== WITHDRAWAL) await removeItem(account, item);
}

/** Nobody can tell whether an earlier try reached the server, so the item is always withdrawn. */
export async function discardItem(id: string): Promise<void> {
  const account = currentAccount();
  const item = findItem(id) ?? findDeparted(id);
  if (!account || !item || !outboxHandlers.get(item.kind)?.withdraw) return settleItem(id);

  withdrawn.add(id);
  try {
    await putItem(account, withdrawalOf(item, nextQueueTime()));
  } finally {
    sender?.sendWaiting();
  }
  takeEarlyUpload(id).then(takeBackUpload, () => undefined);
  if (item.hasPhoto) await dropQueuedPhoto(id);
}

/** Where to show the photo that `keepQueuedPhoto` stored under this id. */
export function useKeptPhotoUri(id: string | null): string | null {
  const [photo, setPhoto] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    if (id) queuedPhotoUri(id).then((uri) => setPhoto({ id, uri }), console.warn);
  }, [id]);
  return photo?.id === id ? photo.uri : null;
}

export function useQueuedPhotoUri({ id, hasPhoto }: OutboxItem): string | null {
  return useKeptPhotoUri(hasPhoto ? id : null);
}

/** Returns the function that stops it. */
export function startOutbox(account: Account): () => void {
  const started = new OutboxSender(account, beingStored, withdrawn);
  sender = started;
  started.sendWaiting();
  return () => started.stop();
}
