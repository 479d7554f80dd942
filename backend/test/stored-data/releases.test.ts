import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, inject, it, onTestFinished } from 'vitest';
import { restore } from '../../src/cli/admin/commands';
import { loadConfig } from '../../src/config';
import { latestSchemaVersion } from '../../src/db/migrate';
import { MIGRATIONS_DIR } from '../../src/paths';
import { freshEnvironment } from '../support/environment';
import { textsOf } from '../support/partying';
import { TestServer } from '../support/server';
import { createDatabase } from '../support/services/postgres';

const RELEASES_DIR = join(import.meta.dirname, 'releases');

/** An older backup needs a database that no migration has touched, which is slow to make. */
async function environmentFor(schemaVersion: number) {
  if (schemaVersion === latestSchemaVersion()) return freshEnvironment();
  const { postgresUrl } = inject('services');
  const DATABASE_URL = postgresUrl && (await createDatabase(postgresUrl, 'template0'));
  return { ...(await freshEnvironment({})), DATABASE_URL };
}

it.each(readdirSync(RELEASES_DIR))('opens what release %s stored', async (release) => {
  const facts = JSON.parse(readFileSync(join(RELEASES_DIR, release, 'facts.json'), 'utf8'));
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  expect(
    migrations.slice(0, facts.migrations.length).map(({ hash }) => hash),
    'A released migration must not change. Add a new one; before a release, run capture.ts again.',
  ).toEqual(facts.migrations);

  const server = new TestServer();
  server.environment = await environmentFor(facts.migrations.length);
  onTestFinished(() => server.stop());
  const config = loadConfig(server.environment);
  await restore(config, join(RELEASES_DIR, release, 'backup.tar'), () => {});
  await server.start();
  await server.setClock(facts.capturedAt);
  if (server.context.database.isEmbedded) {
    // PostgreSQL cannot open the files of another major version.
    const { rows } = await server.context.db.execute('show server_version');
    expect(parseInt(String(rows[0]!.server_version))).toBe(Number(facts.postgresVersion));
  }

  const owner = await server.signIn(facts.email);
  const { photoKey } = await owner.call('GET /posts/:id', { params: { id: facts.postId } });
  expect((await owner.get(`/media/${photoKey}`)).status).toBe(200);
  expect(await textsOf(owner, facts)).toContain('Hello');
  expect((await owner.call('GET /orders')).items).toMatchObject([{ qrCode: facts.qrCode }]);
});
