import { AsyncLocalStorage } from 'node:async_hooks';
import { join } from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { errorCode, OperatorError } from '../errors';
import { openEmbeddedPool, type Connections } from './embedded/embedded-pool';

/** Transactions go through `transact`, which also holds back events until the commit. */
export type Db = Omit<NodePgDatabase, 'transaction'>;

export interface Database {
  db: Db;
  isEmbedded: boolean;
  /** Lends one connection for as long as `work` runs. */
  withConnection<Result>(work: (db: Db, client: pg.PoolClient) => Promise<Result>): Promise<Result>;
  waitingCount(): number;
  close(): Promise<void>;
}

// count() and sum() give bigints, which `pg` would hand over as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// The default page cost suits spinning disks, and has 250 rows joined by reading a whole table.
// Starting a parallel worker takes longer than any query that the planner would give it.
const SESSION_SETTINGS = `
  set timezone = 'UTC';
  set jit = off;
  set max_parallel_workers_per_gather = 0;
  set random_page_cost = 1.1`;

const KEEP_ALIVE_SETTINGS = `
  set tcp_keepalives_idle = 10;
  set tcp_keepalives_interval = 5;
  set tcp_keepalives_count = 4`;

export function openServerPool(
  options: pg.PoolConfig,
  prepare?: (client: pg.ClientBase) => Promise<void>,
): Connections {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 30_000,
    // Both ends probe, so that a vanished machine leaves no query hanging and no lock held.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...options,
    async onConnect(client) {
      await client.query(`${SESSION_SETTINGS}; ${KEEP_ALIVE_SETTINGS}`);
      await prepare?.(client);
    },
  });
  return { pool, close: () => pool.end() };
}

export function embeddedFolder(config: Config): string {
  return join(config.DATA_DIR, 'database');
}

function drizzleOver(client: Pick<pg.PoolClient, 'query'>): Db {
  return drizzle({ client: client as pg.PoolClient, casing: 'snake_case' });
}

/** A database that lacks either would start, or half start, and fail later with a puzzling error. */
async function requireFitness(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ encoding: string; mayCreate: boolean }>(`
    select current_setting('server_encoding') as encoding,
      has_database_privilege(current_database(), 'create') as "mayCreate"`);
  const { encoding, mayCreate } = rows[0]!;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`);
  if (!mayCreate) throw new Error('its user may not create tables. Make them the owner');
}

const UNKNOWN_AUTHORITY = /SELF_SIGNED_CERT|UNABLE_TO_(VERIFY_LEAF|GET_ISSUER)/;

/** Unlike psql, `pg` verifies the certificate with `sslmode=require` too, which surprises people. */
function describeRefusal(error: Error): string {
  const code = errorCode(error) ?? '';
  return UNKNOWN_AUTHORITY.test(code)
    ? `its certificate is from an unknown authority (${code}). Add sslrootcert=/path/to/ca.pem to the URL.`
    : error.message || code;
}

export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  const { pool, close } = config.DATABASE_URL
    ? openServerPool({ connectionString: config.DATABASE_URL, max: config.DATABASE_POOL_SIZE })
    : await openEmbeddedPool(embeddedFolder(config), SESSION_SETTINGS, log);
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // A lent connection that breaks fails its queries, but unheard it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  await requireFitness(pool).catch(async (error: unknown) => {
    await close();
    throw new OperatorError(`Cannot use DATABASE_URL: ${describeRefusal(error as Error)}`);
  });

  const loan = new AsyncLocalStorage<{ isOpen: boolean }>();
  const handles = new WeakMap<pg.PoolClient, Db>();

  function connect(): Promise<pg.PoolClient> {
    if (loan.getStore()?.isOpen) {
      // It would wait forever for the connection that its own caller holds.
      throw new Error("A query inside a transaction must use that transaction's context.");
    }
    return pool.connect();
  }

  // Unlike `pool.query`, this keeps the connection and its prepared statements after an SQL error.
  async function query(statement: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    const client = await connect();
    try {
      return await client.query(statement, values);
    } finally {
      client.release();
    }
  }

  return {
    db: drizzleOver({ query: query as pg.PoolClient['query'] }),
    isEmbedded: !config.DATABASE_URL,
    async withConnection(work) {
      const client = await connect();
      const db = handles.get(client) ?? drizzleOver(client);
      handles.set(client, db);
      const state = { isOpen: true };
      try {
        return await loan.run(state, work, db, client);
      } finally {
        state.isOpen = false;
        client.release();
      }
    },
    waitingCount: () => pool.waitingCount,
    close,
  };
}
