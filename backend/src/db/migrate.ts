import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

/** Servers that start together take turns, and the later ones find nothing left to do. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.withConnection(async (db, client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    try {
      await migrate(db as NodePgDatabase, { migrationsFolder: MIGRATIONS_DIR });
    } finally {
      await client.query("select pg_advisory_unlock(hashtext('migrations'))");
    }
  });
}
