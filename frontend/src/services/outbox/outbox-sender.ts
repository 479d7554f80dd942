import { t } from 'i18next';
import { isOffline, useConnection } from '../../store/slices/connection';
import type { OutboxItem } from '../../store/slices/outbox';
import { ApiError, errorMessage } from '../api/api-error';
import { uploadPhoto } from '../api/media';
import { backoffDelay } from '../backoff';
import type { Account } from '../session/account';
import { takeEarlyUpload } from './early-uploads';
import { findItem, outboxItems, putItem, removeItem } from './outbox-items';
import { queuedPhotoUri } from './queued-photos';

export interface OutboxHandler<Payload = unknown, Reply = unknown> {
  /** Makes the request. It must be harmless to repeat, since replies get lost. */
  send(item: OutboxItem<Payload>): Promise<Reply>;
  /** Puts the reply in the cache. The item leaves the queue in the same tick. */
  onSent(reply: Reply, item: OutboxItem<Payload>): void;
  /** Given for writes that hold nothing worth keeping: a refused item is dropped, not shown. */
  onRefused?(error: unknown, item: OutboxItem<Payload>): void;
}

interface Lane {
  isSending: boolean;
  failures: number;
  pause?: { timer: ReturnType<typeof setTimeout>; askedByServer: boolean };
}

/** Sends one account's queue, each lane in order, until it is stopped. */
export class OutboxSender {
  private readonly lanes = new Map<string, Lane>();
  private readonly stopWatching: () => void;
  private isStopped = false;

  constructor(
    private readonly account: Account,
    private readonly handlers: ReadonlyMap<string, OutboxHandler>,
    /** Ids of items whose write to the device has not finished. */
    private readonly beingStored: ReadonlySet<string>,
  ) {
    this.stopWatching = useConnection.subscribe(({ status }) => {
      if (status === 'live') this.endBackoffs();
      this.sendWaiting();
    });
  }

  sendWaiting(): void {
    if (this.isStopped || isOffline()) return;
    const seenLanes = new Set<string>();
    for (const item of outboxItems()) {
      if (item.state === 'failed' || seenLanes.has(item.lane)) continue;
      seenLanes.add(item.lane);
      void this.sendIfFree(item);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.stopWatching();
    for (const lane of this.lanes.values()) clearTimeout(lane.pause?.timer);
  }

  private endBackoffs(): void {
    for (const lane of this.lanes.values()) {
      if (lane.pause?.askedByServer) continue;
      clearTimeout(lane.pause?.timer);
      delete lane.pause;
    }
  }

  private async sendIfFree(item: OutboxItem): Promise<void> {
    const lane = this.lanes.get(item.lane) ?? { isSending: false, failures: 0 };
    const handler = this.handlers.get(item.kind);
    if (!handler || lane.isSending || lane.pause || this.beingStored.has(item.id)) return;

    this.lanes.set(item.lane, lane);
    lane.isSending = true;
    try {
      await this.deliver(item, handler);
      lane.failures = 0;
    } catch (error) {
      await this.setBack(item, handler, lane, error).catch(console.warn);
    }
    lane.isSending = false;
    this.sendWaiting();
  }

  private async deliver(item: OutboxItem, handler: OutboxHandler): Promise<void> {
    const photoKey = item.hasPhoto ? (item.photoKey ?? (await this.upload(item))) : undefined;
    if (!this.isCurrent(item)) return;

    // The key only saves a second upload, so the request does not wait for it to be stored.
    if (photoKey !== item.photoKey) this.amend(item, { photoKey }).catch(console.warn);
    const reply = await handler.send({ ...item, photoKey });
    if (this.account.closed.aborted) return;
    handler.onSent(reply, item);
    if (this.isCurrent(item)) await removeItem(this.account, item);
  }

  private async upload(item: OutboxItem): Promise<string> {
    const earlyKey = await takeEarlyUpload(item.id);
    if (earlyKey) return earlyKey;

    const uri = await queuedPhotoUri(item.id);
    if (!uri) {
      throw new ApiError({ status: 410, code: 'photo_lost', message: t('connection.photoLost') });
    }
    return uploadPhoto(uri, this.account);
  }

  private async setBack(
    item: OutboxItem,
    handler: OutboxHandler,
    lane: Lane,
    error: unknown,
  ): Promise<void> {
    if (this.isStopped || !this.isCurrent(item)) return;

    if (error instanceof ApiError && error.isTemporary) {
      const timer = setTimeout(
        () => {
          delete lane.pause;
          this.sendWaiting();
        },
        error.retryAfterMs ?? backoffDelay(lane.failures++),
      );
      lane.pause = { timer, askedByServer: error.status === 429 };
      await this.amend(item, { reason: error.status === 429 ? error.message : undefined });
    } else if (handler.onRefused) {
      handler.onRefused(error, item);
      await removeItem(this.account, item);
    } else {
      await this.amend(item, { state: 'failed', reason: errorMessage(error) });
    }
  }

  /** False once the item was discarded, or replaced by a newer wish, or its owner signed out. */
  private isCurrent(item: OutboxItem): boolean {
    return !this.account.closed.aborted && findItem(item.id)?.queuedAt === item.queuedAt;
  }

  private async amend(item: OutboxItem, changes: Partial<OutboxItem>): Promise<void> {
    const latest = findItem(item.id);
    if (latest && this.isCurrent(item)) await putItem(this.account, { ...latest, ...changes });
  }
}
