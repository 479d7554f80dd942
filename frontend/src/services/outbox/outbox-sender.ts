import { t } from 'i18next';
import { isOffline, useConnection } from '../../store/slices/connection';
import type { OutboxItem } from '../../store/slices/outbox';
import { ApiError, errorMessage } from '../api/api-error';
import { uploadPhoto } from '../api/media';
import { serverNow } from '../api/server-clock';
import { backoffDelay } from '../backoff';
import type { Account } from '../session/account';
import { takeBackUpload, takeEarlyUpload } from './early-uploads';
import type { OutboxHandler } from './outbox-handlers';
import { findItem, outboxItems, putItem, removeItem } from './outbox-items';
import { queuedPhotoUri } from './queued-photos';
import { handlerOf, WITHDRAWAL } from './withdrawal';

/** How the first item of a lane is faring. */
interface Turn {
  itemId: string;
  isSending: boolean;
  failures: number;
  pause?: ReturnType<typeof setTimeout>;
}

/** A refusal ends in advice, such as to try again later, which the queue follows by itself. */
const AFTER_FIRST_SENTENCE = /(?<=[.!?])\s.*/;

function waitingReason({ status, code, message }: ApiError): string {
  if (status < 429) return t('connection.waits.network');
  if (code === 'unexpected') return t('connection.waits.server');
  return message.replace(AFTER_FIRST_SENTENCE, '');
}

/** Sends one account's queue, each lane in order, until it is stopped. */
export class OutboxSender {
  private readonly turns = new Map<string, Turn>();
  private readonly stopWatching: () => void;
  private isStopped = false;

  constructor(
    private readonly account: Account,
    /** Ids of items whose write to the device has not finished. */
    private readonly beingStored: ReadonlySet<string>,
    /** Ids of discarded items, whose late reply must not bring them back. */
    private readonly withdrawn: ReadonlySet<string>,
  ) {
    this.stopWatching = useConnection.subscribe(({ status }) => {
      if (status === 'live') this.endPauses();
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
    this.endPauses();
  }

  private endPauses(): void {
    for (const turn of this.turns.values()) {
      clearTimeout(turn.pause);
      delete turn.pause;
    }
  }

  private pause(turn: Turn, delayMs: number): void {
    turn.pause = setTimeout(() => {
      delete turn.pause;
      this.sendWaiting();
    }, delayMs);
  }

  /** An item that has left its lane holds up nothing there, even with a request still in flight. */
  private turnIn(lane: string, itemId: string): Turn {
    const last = this.turns.get(lane);
    const holder = last && findItem(last.itemId);
    if (last && holder?.lane === lane && holder.state === 'queued') return last;

    clearTimeout(last?.pause);
    const turn = { itemId, isSending: false, failures: 0 };
    this.turns.set(lane, turn);
    return turn;
  }

  private async sendIfFree(item: OutboxItem): Promise<void> {
    const turn = this.turnIn(item.lane, item.id);
    const handler = handlerOf(item);
    if (!handler || turn.isSending || turn.pause || this.beingStored.has(item.id)) return;

    const askedWaitMs = (item.retryAt ?? 0) - serverNow();
    if (askedWaitMs > 0) return this.pause(turn, askedWaitMs);

    turn.isSending = true;
    try {
      await this.deliver(item, handler);
      turn.failures = 0;
    } catch (error) {
      await this.setBack(item, handler, turn, error).catch(console.warn);
    }
    turn.isSending = false;
    this.sendWaiting();
  }

  private async deliver(item: OutboxItem, handler: OutboxHandler): Promise<void> {
    const photoKey = item.hasPhoto ? (item.photoKey ?? (await this.upload(item))) : undefined;
    if (this.account.closed.aborted) return;
    if (!this.isCurrent(item)) return takeBackUpload(photoKey);

    // The key only saves a second upload, so the request does not wait for it to be stored.
    if (photoKey !== item.photoKey) this.amend(item, { photoKey }).catch(console.warn);
    const reply = await handler.send({ ...item, photoKey });
    const isWithdrawn = item.kind !== WITHDRAWAL && this.withdrawn.has(item.id);
    if (this.account.closed.aborted || isWithdrawn) return;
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
    turn: Turn,
    error: unknown,
  ): Promise<void> {
    if (this.isStopped || !this.isCurrent(item)) return;

    if (error instanceof ApiError && error.isTemporary) {
      const { retryAt } = error;
      if (!retryAt) this.pause(turn, backoffDelay(turn.failures++));
      await this.amend(item, { reason: waitingReason(error), retryAt });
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
