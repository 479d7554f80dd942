import { sql } from 'drizzle-orm';
import { OperatorError } from '../errors';
import type { Db } from './database';

/*
 * Each process on a PostgreSQL database names one connection after the settings that all must
 * share. The name goes with the connection, so a crash leaves nothing to clear up.
 */

const PREFIX = 'nightlife-peer';

const DIFFERENCES = [
  'has another secret. Give all servers the same JWT_SECRET',
  'differs in REDIS_URL. Set it on all servers or on none',
  'keeps its photos elsewhere. Give all servers the same S3_URL, or a shared DATA_DIR',
];

export function connectionNameFor(shared: Record<'secret' | 'link' | 'photos', string>): string {
  return [PREFIX, shared.secret, shared.link, shared.photos].join(' ');
}

export async function listPeers(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select application_name as name from pg_stat_activity
    where datname = current_database() and starts_with(application_name, ${PREFIX})`);
  return rows.map(({ name }) => name);
}

/** Call it once the own connection has its name, so that two that start together see each other. */
export async function requireLikePeers(db: Db, ownName: string): Promise<void> {
  const own = ownName.split(' ').slice(1);
  for (const peer of await listPeers(db)) {
    const theirs = peer.split(' ').slice(1);
    const difference = DIFFERENCES.find((_, index) => theirs[index] !== own[index]);
    if (difference) {
      throw new OperatorError(
        `A server that is running on this database ${difference}. To change that setting, stop them all first.`,
      );
    }
  }
}
