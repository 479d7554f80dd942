import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, inject, it, onTestFinished } from 'vitest';
import { restore } from '../../src/cli/admin/commands';
import { loadConfig } from '../../src/config';
import { latestSchemaVersion } from '../../src/db/migrate';
import { MIGRATIONS_DIR } from '../../src/paths';
import { contentsOf, placesHolding } from '../support/contents';
import { freshEnvironment } from '../support/environment';
import { textsOf } from '../support/partying';
import { TestServer } from '../support/server';
import { createDatabase } from '../support/services/postgres';
import { SAMPLE_SECRET, unpackFolder } from './data-folder';

const RELEASES_DIR = join(import.meta.dirname, 'releases');

/** An older backup needs a database that no migration has touched, which is slow to make. */
async function environmentFor(schemaVersion: number) {
  if (schemaVersion === latestSchemaVersion()) return freshEnvironment();
  const { postgresUrl } = inject('services');
  const DATABASE_URL = postgresUrl && (await createDatabase(postgresUrl, 'template0'));
  return { ...(await freshEnvironment({})), DATABASE_URL };
}

const RELEASES = readdirSync(RELEASES_DIR).map((release) => {
  const pathOf = (name: string) => join(RELEASES_DIR, release, name);
  const facts = JSON.parse(readFileSync(pathOf('facts.json'), 'utf8'));
  return { release, facts, backup: pathOf('backup.tar'), folder: pathOf('data.tar.br') };
});

async function expectWhole(server: TestServer, facts: any) {
  await server.start(Date.parse(facts.capturedAt) - Date.now());
  // The sample of 1.0.0 records only what is checked further down.
  if (facts.counts) {
    const contents = await contentsOf(server.context);
    for (const [name, count] of Object.entries<number>(facts.counts)) {
      expect(contents[name]?.length, name).toBeGreaterThanOrEqual(count);
    }
    await server.nobody.call('POST /auth/refresh', { body: { refreshToken: facts.refreshToken } });
    const found = await (await server.signUp()).call('GET /users', { query: { q: 'aydin lena' } });
    expect(found.items).toHaveLength(1);

    await expect(server.signIn(facts.bannedEmail)).rejects.toThrow('has been banned');
    expect(await placesHolding(server.context, [SAMPLE_SECRET])).toEqual([]);
    server.environment.JWT_SECRET = crypto.randomUUID();
    await server.restart();
    await expect(server.signIn(facts.bannedEmail)).rejects.toThrow('has been banned');
  }

  const owner = await server.signIn(facts.email);
  const { photoKey } = await owner.call('GET /posts/:id', { params: { id: facts.postId } });
  expect((await owner.get(`/media/${photoKey}`)).status).toBe(200);
  expect(await textsOf(owner, facts)).toContain('Hello');
  expect((await owner.call('GET /orders')).items).toMatchObject([{ qrCode: facts.qrCode }]);
}

function serverOn(environment: object) {
  const server = new TestServer();
  server.environment = { ...environment, JWT_SECRET: SAMPLE_SECRET };
  onTestFinished(() => server.stop());
  return server;
}

it.each(RELEASES)('restores the backup of release $release', async ({ facts, backup }) => {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  expect(
    migrations.slice(0, facts.migrations.length).map(({ hash }) => hash),
    'A released migration must not change. Add a new one; before a release, run capture.ts again.',
  ).toEqual(facts.migrations);

  const server = serverOn(await environmentFor(facts.migrations.length));
  await restore(loadConfig(server.environment), backup, () => {});
  await expectWhole(server, facts);
});

it.each(RELEASES.filter(({ folder }) => existsSync(folder)))(
  'opens the data folder of release $release',
  async ({ facts, folder }) => {
    const server = serverOn(await freshEnvironment({}));
    await unpackFolder(folder, server.environment.DATA_DIR!);
    await expectWhole(server, facts);
  },
);
