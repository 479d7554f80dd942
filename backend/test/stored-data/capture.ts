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
import { Client } from '../support/client';
import { contentsOf } from '../support/contents';
import { MODERATOR_EMAIL } from '../support/environment';
import { ban } from '../support/partying';
import { Person } from '../support/person';
import { createScene } from '../support/scene';
import { packFolder, SAMPLE_SECRET } from './data-folder';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'nightlife-capture-'));
const config = loadConfig({
  APP_MODE: 'dev',
  PORT: '0',
  DATA_DIR,
  JWT_SECRET: SAMPLE_SECRET,
  MODERATOR_EMAILS: MODERATOR_EMAIL,
});
const running = await startServer(config);
const { context } = running;
const scene = createScene({
  context,
  nobody: new Client(running),
  now: () => context.clock.now(),
  signUp: () => Person.signUp(running),
});
for (const make of [scene.report, scene.message, scene.guest, scene.qrCode]) await make();
const troll = await Person.signUp(running);
await ban(await Person.signUp(running, { email: MODERATOR_EMAIL }), troll);
await troll.call('DELETE /me');
await Person.signUp(running, { displayName: 'Anna-Lena Aydın' });
await running.jobs.drain();

const contents = Object.entries(await contentsOf(context));
const facts = {
  capturedAt: context.clock.now(),
  postgresVersion: (await readFile(join(embeddedFolder(config), 'PG_VERSION'), 'utf8')).trim(),
  migrations: readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ hash }) => hash),
  email: (await scene.owner()).email,
  postId: (await scene.post()).id,
  conversationId: (await scene.party()).conversationId,
  qrCode: await scene.qrCode(),
  refreshToken: (await scene.owner()).refreshToken,
  bannedEmail: troll.email,
  counts: Object.fromEntries(contents.map(([name, rows]) => [name, rows.length])),
};
const folder = join(import.meta.dirname, 'releases', manifest.version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });
await writeBackup(context, join(folder, 'backup.tar'), () => {});
await writeFile(join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await running.stop();
await packFolder(DATA_DIR, join(folder, 'data.tar.br'));
await rm(DATA_DIR, { recursive: true });
