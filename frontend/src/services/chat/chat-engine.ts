import type { Message, MessagePage } from '@nightlife/contract/schemas/chat';
import {
  addChanges,
  addOlder,
  EMPTY_HISTORY,
  keepNewest,
  receiveMessage,
  receiveStatus,
  restartFrom,
  type ChatHistory,
  type StatusChange,
} from './history';

/** How much of a chat stays on the device while it is not on screen. */
export const STORED_MESSAGES = 60;
/** After a longer absence, starting from the newest messages is quicker than replaying changes. */
const MAX_CATCH_UP_PAGES = 4;
/** How many messages are loaded to get to the first unread one, or to a quoted one. */
export const MAX_REACH = 500;

export interface ChatSource {
  /** The newest messages, or the newest of those before a place. */
  fetchMessages(before?: number): Promise<MessagePage>;
  fetchChanges(after: number): Promise<MessagePage>;
}

export interface ChatStorage {
  read(): ChatHistory | undefined;
  write(history: ChatHistory): void;
}

/**
 * Keeps one conversation's copy equal to the server's. Live events apply at once. Requests run
 * one after another, so that each starts from what the last one left.
 */
export class ChatEngine {
  private queue: Promise<unknown> = Promise.resolve();
  /** The highest change number heard of. While the copy is behind it, something was missed. */
  private heardSeq = 0;
  private needsReread = true;
  private viewers = 0;
  /** Where the reader left off, until the chat has been loaded back to there. */
  private lastReadSeq = Infinity;
  private timesForgotten = 0;

  constructor(
    private readonly source: ChatSource,
    private readonly storage: ChatStorage,
  ) {}

  get isOpen(): boolean {
    return this.viewers > 0;
  }

  get isBehind(): boolean {
    return this.heardSeq > this.history.headSeq;
  }

  /** Holds all loaded history until the returned function is called. */
  open(): () => void {
    this.viewers += 1;
    return () => {
      this.viewers -= 1;
      if (this.isOpen) return;
      this.needsReread = true;
      this.applyLive(0, (history) => history);
    };
  }

  /** Makes the next sync reach back to the last message that was read. */
  resumeAt(lastReadSeq: number): void {
    this.lastReadSeq = lastReadSeq;
    if (lastReadSeq < this.history.floorSeq) this.needsReread = true;
  }

  receive(message: Message): void {
    this.applyLive(message.changeSeq, (history) => receiveMessage(history, message));
  }

  receiveStatus(change: StatusChange): void {
    this.applyLive(change.changeSeq, (history) => receiveStatus(history, change));
  }

  /** Makes the next sync read every loaded message again, for changes such as a new name. */
  distrust(): void {
    this.needsReread = true;
  }

  /** Stops replies that are still on their way from being stored. */
  forget(): void {
    this.timesForgotten += 1;
  }

  /** Brings the copy up to date on opening and after a gap in the connection. */
  sync(): Promise<ChatHistory> {
    return this.enqueue(async () => {
      if (!this.needsReread && this.storage.read()) return this.replayChanges();
      await this.reread(this.history.messages.length);
      if (this.isBehind) await this.replayChanges();
    });
  }

  /** Fetches what a jump in the numbers of live events shows to be missing. */
  fillGap(): Promise<ChatHistory> {
    return this.enqueue(async () => {
      if (this.isBehind && this.storage.read()) await this.replayChanges();
    });
  }

  loadOlder(): Promise<ChatHistory> {
    const { floorSeq } = this.history;
    return this.enqueue(async () => {
      if (floorSeq === 0 || floorSeq !== this.history.floorSeq) return;
      const page = await this.unlessForgotten(this.source.fetchMessages(floorSeq));
      if (floorSeq !== this.history.floorSeq) return;
      this.storage.write(addOlder(this.history, page));
      // A change made while the page travelled may concern it, and was passed over as too old.
      if (page.headSeq < this.history.headSeq) {
        this.storage.write({ ...this.history, headSeq: page.headSeq });
        await this.replayChanges();
      }
    });
  }

  /** Pages back to a message, and tells whether it was within reach. */
  async loadBackTo(messageId: string): Promise<boolean> {
    const limit = this.history.messages.length + MAX_REACH;
    for (;;) {
      const { messages, floorSeq } = this.history;
      const index = messages.findIndex(({ id }) => id === messageId);
      // The oldest loaded message is not drawn while there are more before it.
      if (index > 0 || floorSeq === 0 || messages.length >= limit) return index >= 0;
      await this.loadOlder();
    }
  }

  private async replayChanges(): Promise<void> {
    for (let pages = 0; pages < MAX_CATCH_UP_PAGES; pages += 1) {
      const page = await this.unlessForgotten(this.source.fetchChanges(this.history.headSeq));
      this.storage.write(addChanges(this.history, page));
      if (!page.nextCursor && !this.isBehind) return;
    }
    await this.reread(0);
  }

  /** Reads back to where the reader has scrolled, or left off, unless that is now very far. */
  private async reread(loadedCount: number): Promise<void> {
    const oldestSeq = this.history.messages[0]?.seq ?? Infinity;
    let newest = await this.unlessForgotten(this.source.fetchMessages());
    const readSeq = newest.headSeq - this.lastReadSeq <= MAX_REACH ? this.lastReadSeq : Infinity;
    while (newest.nextCursor) {
      const reached = newest.items.at(-1)?.seq ?? 0;
      const hasLoaded = reached <= oldestSeq || newest.items.length > loadedCount;
      if (hasLoaded && reached <= readSeq) break;
      const older = await this.unlessForgotten(this.source.fetchMessages(reached));
      newest = { ...older, headSeq: newest.headSeq, items: [...newest.items, ...older.items] };
    }
    this.storage.write(restartFrom(this.history, newest));
    this.needsReread = false;
    this.lastReadSeq = Infinity;
  }

  private applyLive(changeSeq: number, change: (history: ChatHistory) => ChatHistory): void {
    this.heardSeq = Math.max(this.heardSeq, changeSeq);
    const stored = this.storage.read();
    if (!stored) return;
    const changed = change(stored);
    this.storage.write(this.isOpen ? changed : keepNewest(changed, STORED_MESSAGES));
  }

  private enqueue(task: () => Promise<void>): Promise<ChatHistory> {
    const done = this.queue.then(task);
    this.queue = done.catch(() => undefined);
    return done.then(() => this.history);
  }

  private get history(): ChatHistory {
    return this.storage.read() ?? EMPTY_HISTORY;
  }

  private async unlessForgotten(reply: Promise<MessagePage>): Promise<MessagePage> {
    const before = this.timesForgotten;
    const page = await reply;
    if (before !== this.timesForgotten) throw new Error('The chat was left while it loaded.');
    return page;
  }
}
