import type { Logger } from 'pino';
import type { Bus } from './adapters/bus/bus';
import type { Issuer } from './adapters/identity/issuer';
import type { Mailer } from './adapters/mail/mailer';
import type { PaymentProvider } from './adapters/payments/payment-provider';
import type { Storage } from './adapters/storage/storage';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database, Db } from './db/database';

/** What a transaction has put off until it commits. */
export interface Deferred {
  signals: { name: string; payload: unknown; isVital?: boolean }[];
  callbacks: (() => void)[];
}

/** Everything that a service may reach. `transact` hands out a copy bound to the transaction. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Db;
  database: Database;
  bus: Bus;
  mailer: Mailer;
  issuers: Issuer[];
  storage: Storage;
  /** Null in production until the operator supplies a module. */
  payments: PaymentProvider | null;
  /** Signs tokens and keys hashes. */
  secret: Buffer;
  /** Where users reach this server, with no trailing slash. */
  publicUrl(): string;
  /** Present only inside a transaction. */
  deferred?: Deferred;
}

/** The context outside any transaction, for work that outlives the one in hand. */
function outsideTransaction(context: Context): Context {
  return { ...context, db: context.database.db, deferred: undefined };
}

/** State that each running server holds once, such as a cache. It is built on first use. */
export function perServer<State>(create: (context: Context) => State): (context: Context) => State {
  const states = new WeakMap<Database, State>();
  return (context) => {
    if (!states.has(context.database)) {
      states.set(context.database, create(outsideTransaction(context)));
    }
    return states.get(context.database) as State;
  };
}
