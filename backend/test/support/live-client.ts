import type { Acknowledgement, LiveEventName, LiveEvents } from '@nightlife/contract/events';
import { io, type Socket } from 'socket.io-client';
import { vi } from 'vitest';

/** Retries `check` until it stops throwing. */
export function eventually<Result>(check: () => Result | Promise<Result>, timeout = 30_000) {
  return vi.waitFor(check, { timeout, interval: 10 });
}

/** A socket that remembers every event. It never reconnects by itself. */
export class LiveClient {
  readonly events: { name: string; payload: any; isTaken?: boolean }[] = [];
  readonly closed: Promise<string>;

  private constructor(readonly socket: Socket) {
    socket.onAny((name, payload) => this.events.push({ name, payload }));
    this.closed = new Promise((resolve) => socket.once('disconnect', resolve));
  }

  /** A refusal rejects with an error whose `data` is `{status, code, message}`. */
  static connect(url: string, token: unknown) {
    const client = new LiveClient(
      io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true }),
    );
    return new Promise<LiveClient>((resolve, reject) => {
      client.socket.once('connect', () => resolve(client)).once('connect_error', reject);
      void client.closed.then((reason) => reject(new Error(`Closed while connecting: ${reason}`)));
    });
  }

  send(name: string, payload?: unknown): Promise<Acknowledgement> {
    return this.socket.emitWithAck(name, payload);
  }

  received<Name extends LiveEventName>(name: Name): LiveEvents[Name][] {
    return this.events.filter((event) => event.name === name).map((event) => event.payload);
  }

  /** The first matching event that no earlier `next` took, whether it has arrived yet or not. */
  next<Name extends LiveEventName>(
    name: Name,
    matches: (payload: LiveEvents[Name]) => boolean = () => true,
  ): Promise<LiveEvents[Name]> {
    return eventually(() => {
      const found = this.events.find(
        (event) => !event.isTaken && event.name === name && matches(event.payload),
      );
      if (!found) throw new Error(`No ${name} among: ${this.events.map((event) => event.name)}`);
      found.isTaken = true;
      return found.payload;
    });
  }

  /** A round trip, after which everything that the server had emitted to this socket is here. */
  async settle() {
    await this.send('settle');
  }

  close() {
    this.socket.disconnect();
  }
}
