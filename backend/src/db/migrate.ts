import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Database, Db } from './database';
import { fillSearchTerms } from './fill-search-terms';

const source = { migrationsFolder: MIGRATIONS_DIR };

/** How many migrations this release has. */
export function latestSchemaVersion(): number {
  return readMigrationFiles(source).length;
}

/** How many migrations a database has been through. */
export async function schemaVersionOf(db: Db): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*) from drizzle.__drizzle_migrations`,
  );
  return rows[0]?.count ?? 0;
}

/** Servers that start together take turns, and the later ones find nothing left to do. */
export function migrateDatabase(database: Database, toVersion?: number): Promise<void> {
  return database.withConnection(async (db, client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    try {
      const migrations = readMigrationFiles(source).slice(0, toVersion);
      await new PgDialect().migrate(migrations, db._.session as PgSession, source);
      if (toVersion === undefined) await fillSearchTerms(db);
    } finally {
      await client.query("select pg_advisory_unlock(hashtext('migrations'))");
    }
    if ((await schemaVersionOf(db)) > latestSchemaVersion()) {
      throw new OperatorError(
        'A newer release wrote this database. Upgrade the server to open it.',
      );
    }
  });
}
