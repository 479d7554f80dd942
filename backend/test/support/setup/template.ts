import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { loadConfig, type Environment } from '../../../src/config';
import { openDatabase } from '../../../src/db/database';
import { migrateDatabase } from '../../../src/db/migrate';
import { createLogger } from '../../../src/logger';
import { MIGRATIONS_DIR } from '../../../src/paths';

export const CACHE_DIR = fileURLToPath(new URL('../../../.cache', import.meta.url));

export async function migrate(environment: Environment) {
  const config = loadConfig({ APP_MODE: 'dev', ...environment });
  const database = await openDatabase(config, createLogger(config));
  await migrateDatabase(database);
  await database.close();
}

/** A data folder with a migrated, empty database. It is kept until the migrations change. */
export async function embeddedTemplate() {
  const hash = createHash('sha256');
  for (const name of await readdir(MIGRATIONS_DIR, { recursive: true })) {
    if (name.includes('.')) hash.update(await readFile(join(MIGRATIONS_DIR, name)));
  }
  const folder = join(CACHE_DIR, `template-${hash.digest('hex').slice(0, 12)}`);
  if (existsSync(folder)) return folder;

  await mkdir(CACHE_DIR, { recursive: true });
  const draft = await mkdtemp(join(CACHE_DIR, 'draft-'));
  await migrate({ DATA_DIR: draft });
  // Another run may have finished first.
  await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
  return folder;
}
