import { Duplex } from 'node:stream';
import type { Worker } from 'node:worker_threads';

export type WorkerRequest = { type: 'exchange'; bytes: Uint8Array } | { type: 'close' };

const TERMINATE = 'X'.charCodeAt(0);
const STARTUP = 0;
/** AuthenticationOk, then ReadyForQuery: the worker's one session is already open. */
const GREETING = Buffer.from('R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I', 'latin1');

type Done = (error?: Error | null) => void;
type Exchange = (bytes: Uint8Array) => Promise<Uint8Array>;

/** The worker answers each request once, in order. */
export function exchangeWith(worker: Worker): Exchange {
  const waiting: ((reply: Uint8Array) => void)[] = [];
  worker.on('message', (reply: Uint8Array) => waiting.shift()?.(reply));
  return (bytes) =>
    new Promise((resolve) => {
      waiting.push(resolve);
      // The copy keeps Node's whole shared buffer pool from being cloned along.
      worker.postMessage({
        type: 'exchange',
        bytes: new Uint8Array(bytes),
      } satisfies WorkerRequest);
    });
}

/** What `pg` needs of a TCP socket, so that one driver serves both kinds of database. */
export class WorkerSocket extends Duplex {
  constructor(private readonly exchange: Exchange) {
    super();
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: Done): void {
    const bytes = Buffer.concat(writes.map(({ chunk }) => chunk));
    if (bytes[0] === STARTUP) this.push(GREETING);
    else if (bytes[0] !== TERMINATE) {
      void this.exchange(bytes).then((reply) => reply.length > 0 && this.push(reply));
    }
    done();
  }

  override _final(done: Done): void {
    done();
    this.destroy();
  }
}
