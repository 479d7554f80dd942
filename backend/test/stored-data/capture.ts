// Writes a sample of this release's data, which every later release must still open.
// Run it when releasing: npx tsx backend/test/stored-data/capture.ts
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import manifest from '../../package.json' with { type: 'json' };
import { loadConfig } from '../../src/config';
import { embeddedFolder } from '../../src/db/database';
import { MIGRATIONS_DIR } from '../../src/paths';
import { startServer } from '../../src/server';
import { writeBackup } from '../../src/services/backup/write-backup';
import { randomToken } from '../../src/services/plumbing/ids';
import { Client } from '../support/client';
import { Person } from '../support/person';
import { createScene } from '../support/scene';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'nightlife-capture-'));
// A secret that is given stays out of the backup.
const JWT_SECRET = randomToken(32);
const config = loadConfig({ APP_MODE: 'dev', PORT: '0', DATA_DIR, JWT_SECRET });
const running = await startServer(config);
const { context } = running;
const scene = createScene({
  context,
  nobody: new Client(running),
  now: () => context.clock.now(),
  signUp: () => Person.signUp(running),
});
for (const make of [scene.report, scene.message, scene.guest, scene.qrCode]) await make();

const facts = {
  capturedAt: context.clock.now(),
  postgresVersion: (await readFile(join(embeddedFolder(config), 'PG_VERSION'), 'utf8')).trim(),
  migrations: readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ hash }) => hash),
  email: (await scene.owner()).email,
  postId: (await scene.post()).id,
  conversationId: (await scene.party()).conversationId,
  qrCode: await scene.qrCode(),
};
const folder = join(import.meta.dirname, 'releases', manifest.version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });
await writeBackup(context, join(folder, 'backup.tar'), () => {});
await writeFile(join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await running.stop();
await rm(DATA_DIR, { recursive: true });
