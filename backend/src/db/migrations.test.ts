import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it } from 'vitest';
import { MIGRATIONS_DIR } from '../paths';

// Its ES module build cannot load Node's own modules.
const kit: typeof import('drizzle-kit/api') = createRequire(import.meta.url)('drizzle-kit/api');

const CATALOGUE = `
  select concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable,
      column_default, generation_expression) as line
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conrelid::regclass || ' ' || pg_get_constraintdef(oid)
    from pg_constraint where connamespace = 'public'::regnamespace
  order by 1`;

async function statementsOfSchema() {
  const tables = {};
  for (const file of await readdir(new URL('schema', import.meta.url))) {
    Object.assign(tables, await import(/* @vite-ignore */ `./schema/${file}`));
  }
  const schema = kit.generateDrizzleJson(tables, undefined, undefined, 'snake_case');
  return kit.generateMigration(kit.generateDrizzleJson({}), schema);
}

it('the migrations build the tables that the schema describes', async () => {
  const database = new PGlite();
  const catalogueAfter = async (statements: string[]) => {
    await database.exec('drop schema public cascade; create schema public');
    for (const statement of statements) await database.exec(statement);
    return (await database.query<{ line: string }>(CATALOGUE)).rows.map(({ line }) => line);
  };
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

  const migrated = await catalogueAfter(migrations.flatMap(({ sql }) => sql));
  expect(migrated.length).toBeGreaterThan(100);
  expect(migrated).toEqual(await catalogueAfter(await statementsOfSchema()));
  await database.close();
});
