import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { openServerPool } from '../../db/database';
import type { Bus } from './bus';

const HEARTBEAT_MS = 1000;
const TIMEOUT_MS = 10_000;
/** A notification holds less than 8,000 bytes, and a character takes up to four. */
const PIECE = /.{1,1900}/gsu;

interface Address {
  url: string;
  channel: string;
  /** What the connection is called in `pg_stat_activity`. */
  name: string;
}

/** Each piece starts with the number still to come, which also keeps NOTIFY from merging two. */
function toPieces(messages: unknown[]): string[] {
  const pieces = JSON.stringify(messages).match(PIECE) ?? [];
  return pieces.map((piece, index) => `${pieces.length - 1 - index} ${piece}`);
}

/** PostgreSQL delivers one transaction's notifications together and in order. */
function joinPieces(onMessage: (message: unknown) => void): (piece: string) => void {
  let json = '';
  return (piece) => {
    json += piece.slice(piece.indexOf(' ') + 1);
    if (!piece.startsWith('0 ')) return;
    const whole = json;
    json = '';
    for (const message of JSON.parse(whole)) onMessage(message);
  };
}

/** A bus over LISTEN and NOTIFY, on a connection of its own. */
export async function connectPostgresLink<Message>(
  { url, channel, name }: Address,
  log: Logger,
): Promise<Bus<Message>> {
  const events = new EventEmitter();
  let listener: pg.ClientBase | undefined;

  async function listen(client: pg.ClientBase): Promise<void> {
    const { rows } = await client.query<{ pid: number }>(
      "select pg_backend_pid() as pid, set_config('application_name', $1, false)",
      [name],
    );
    const receive = joinPieces((message) => events.emit('message', message));
    client.on('notification', ({ processId, payload = '' }) => {
      if (processId !== rows[0]?.pid) receive(payload);
    });
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    listener = client;
    events.emit('gap');
  }

  const { pool, close } = openServerPool(
    {
      connectionString: url,
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    },
    listen,
  );
  pool.on('error', (err) => log.warn({ err }, 'lost the connection that links servers'));
  pool.on('remove', (client) => {
    if (client === listener) listener = undefined;
  });
  await pool.query('select');

  // The pool replaces a connection only when it is asked for one.
  const heartbeat = setInterval(() => {
    if (pool.waitingCount === 0) pool.query('select').catch(() => {});
  }, HEARTBEAT_MS);

  // What is published while a statement is on its way leaves together in the next.
  let waiting: Message[] = [];
  let lastBatch: Promise<unknown> = Promise.resolve();
  function sendWaiting(): Promise<unknown> {
    const pieces = toPieces(waiting);
    waiting = [];
    return pool.query('select pg_notify($1, unnest($2::text[]))', [channel, pieces]);
  }

  return {
    events,
    isConnected: () => listener !== undefined,
    async publish(message) {
      if (waiting.push(message) === 1) lastBatch = lastBatch.then(sendWaiting, sendWaiting);
      await lastBatch;
    },
    async close() {
      clearInterval(heartbeat);
      await lastBatch.catch(() => {});
      await close();
    },
  };
}
