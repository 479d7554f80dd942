import type { MessagePage } from '@nightlife/contract/schemas/chat';
import {
  addChanges,
  addNewer,
  addOlder,
  EMPTY_HISTORY,
  startFrom,
  type ChatHistory,
  type MessageTest,
} from './history';
import { withSendersOf } from './people-in-chat';

/** After a longer absence, reading the messages again is quicker than replaying changes. */
const MAX_CATCH_UP_PAGES = 4;
/** How many messages are read again so that a reader who has scrolled up keeps their place. */
const MAX_REREAD = 500;

/** With neither, the page that the copy starts from. */
interface PagePlace {
  before?: number;
  after?: number;
}

interface ChatSource {
  fetchMessages(place: PagePlace): Promise<MessagePage>;
  fetchChanges(query: { after: number; newestId?: string }): Promise<MessagePage>;
  belongs: MessageTest;
}

interface ChatStorage {
  read(): ChatHistory | undefined;
  write(history: ChatHistory): void;
}

/** What a live event does to a copy. It must be safe to repeat. */
export type LiveChange = (history: ChatHistory, belongs: MessageTest) => ChatHistory;

/**
 * Keeps one stretch, view or search of a conversation equal to the server's. Live events apply at
 * once and cause no request. Requests run in turn, so that each starts from what the last one left.
 */
export class ChatEngine {
  private queue: Promise<unknown> = Promise.resolve();
  private nextSync: 'restart' | 'reread' | 'replay' = 'restart';
  /** The events since the running task began. Its replies may be older, so they apply again. */
  private overtaking: LiveChange[] | null = null;

  constructor(
    private readonly source: ChatSource,
    private readonly storage: ChatStorage,
  ) {}

  apply(change: LiveChange): void {
    this.overtaking?.push(change);
    const stored = this.storage.read();
    const changed = stored && change(stored, this.source.belongs);
    if (changed && changed !== stored) this.storage.write(changed);
  }

  /** Makes the next sync fetch one page, for a copy in which no reader has a place to lose. */
  abandon(): void {
    this.nextSync = 'restart';
  }

  /** Makes the next sync read every loaded message again, for a change in what the viewer may see. */
  distrust(): void {
    if (this.nextSync === 'replay') this.nextSync = 'reread';
  }

  /** Brings the copy up to date on opening and after a gap in the connection. */
  sync(): Promise<ChatHistory> {
    return this.enqueue(async () => {
      const way = this.storage.read() ? this.nextSync : 'restart';
      this.nextSync = 'replay';
      try {
        await this[way]();
      } catch (error) {
        if (way !== 'replay') this.nextSync = way;
        throw error;
      }
    });
  }

  loadOlder(): Promise<ChatHistory> {
    const { floorSeq } = this.history;
    const isWanted = (): boolean => floorSeq > 0 && floorSeq === this.history.floorSeq;
    return this.extend({ before: floorSeq }, addOlder, isWanted);
  }

  loadNewer(): Promise<ChatHistory> {
    const { ceilingSeq } = this.history;
    const isWanted = (): boolean => !!ceilingSeq && ceilingSeq === this.history.ceilingSeq;
    return this.extend({ after: ceilingSeq }, addNewer, isWanted);
  }

  private extend(
    place: PagePlace,
    add: typeof addOlder,
    isWanted: () => boolean,
  ): Promise<ChatHistory> {
    return this.enqueue(async () => {
      const page = isWanted() && (await this.source.fetchMessages(place));
      if (page && isWanted()) this.store(add(this.history, page));
    });
  }

  private async restart(): Promise<void> {
    this.store(startFrom(await this.source.fetchMessages({})));
  }

  private async reread(count = this.history.messages.length): Promise<void> {
    const { messages, ceilingSeq } = this.history;
    const oldestSeq = messages[0]?.seq ?? Infinity;
    const newest = await this.source.fetchMessages({ before: ceilingSeq && ceilingSeq + 1 });
    let fresh: ChatHistory = { ...startFrom(newest), ...(ceilingSeq && { ceilingSeq }) };
    while (fresh.floorSeq > oldestSeq && fresh.messages.length <= Math.min(count, MAX_REREAD)) {
      fresh = addOlder(fresh, await this.source.fetchMessages({ before: fresh.floorSeq }));
    }
    this.store(fresh);
  }

  private async replay(): Promise<void> {
    const loadedCount = this.history.messages.length;
    for (let pages = 0; pages < MAX_CATCH_UP_PAGES; pages += 1) {
      const { headSeq, messages } = this.history;
      const newestId = messages.findLast(({ seq }) => seq <= headSeq)?.id;
      const page = await this.source.fetchChanges({ after: headSeq, newestId });
      if (page.startOver) return this.restart();
      this.store(addChanges(withSendersOf(this.history, page.items), page, this.source.belongs));
      if (!page.nextCursor) return;
    }
    await this.reread(loadedCount);
  }

  private store(fetched: ChatHistory): void {
    const changes = this.overtaking ?? [];
    this.storage.write(
      changes.reduce((copy, change) => change(copy, this.source.belongs), fetched),
    );
  }

  private enqueue(task: () => Promise<void>): Promise<ChatHistory> {
    const done = this.queue.then(() => {
      this.overtaking = [];
      return task().finally(() => (this.overtaking = null));
    });
    this.queue = done.catch(() => undefined);
    return done.then(() => this.history);
  }

  private get history(): ChatHistory {
    return this.storage.read() ?? EMPTY_HISTORY;
  }
}
