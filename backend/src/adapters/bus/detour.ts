/*
 * A server that has lost Redis asks the others, through PostgreSQL, to send everything that way
 * too. It keeps asking, so they stop by themselves once it is back or gone.
 */

const ASK_EVERY_MS = 1000;
const COPY_FOR_MS = 5000;
/** Long enough for the answers of many servers to cause one catch-up between them. */
const GATHER_MS = 500;

/** `copying` says that nothing from its sender is missed from here on. */
export type Notice = 'cut-off' | 'copying';

interface Links {
  isCutOff(): boolean;
  tell(notice: Notice): Promise<void>;
  /** Messages from before the detour opened may have been missed. */
  onGap(): void;
}

export class Detour {
  private readonly asking = setInterval(() => void this.ask(), ASK_EVERY_MS);
  private copyUntil = 0;
  private gathering: NodeJS.Timeout | undefined;

  constructor(private readonly links: Links) {}

  /** True while some server is asking. */
  isOpen(): boolean {
    return performance.now() < this.copyUntil;
  }

  /** Servers that were copying already, or have died since, send no answer, so it waits for none. */
  async noteLoss(): Promise<void> {
    await this.ask();
    this.catchUpSoon();
  }

  hear(notice: Notice): void {
    if (notice === 'copying') return this.catchUpSoon();
    const wasOpen = this.isOpen();
    this.copyUntil = performance.now() + COPY_FOR_MS;
    // With no answer the asker would not catch up, so its next request starts afresh.
    if (!wasOpen) this.links.tell('copying').catch(() => (this.copyUntil = 0));
  }

  close(): void {
    clearInterval(this.asking);
    clearTimeout(this.gathering);
  }

  private async ask(): Promise<void> {
    if (this.links.isCutOff()) await this.links.tell('cut-off').catch(() => {});
  }

  /** A server that is back on Redis by then has caught up for that reason. */
  private catchUpSoon(): void {
    if (!this.links.isCutOff()) return;
    this.gathering ??= setTimeout(() => {
      this.gathering = undefined;
      if (this.links.isCutOff()) this.links.onGap();
    }, GATHER_MS).unref();
  }
}
