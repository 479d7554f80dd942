import pg from 'pg';
import type { Context } from '../../context';
import { latestSchemaVersion, migrateDatabase, schemaVersionOf } from '../../db/migrate';
import { listPeers } from '../../db/peers';
import { installation } from '../../db/schema/operations';
import { listTables, withoutForeignKeys, writeRows } from '../../db/table-copy';
import { listSome, OperatorError } from '../../errors';
import { prepareMarkKeys } from '../auth/mark-keys';
import { keyedHash } from '../plumbing/ids';
import { keepSecret } from '../plumbing/secret';
import { SECRET, TOTALS } from './archive';
import type { Manifest, Progress, Totals } from './archive';
import { expectedPhotoFiles } from './expected-photos';
import { notComplete, parseManifest, readEntries, type Entries } from './read-archive';

type Target = Pick<Context, 'config' | 'database' | 'storage'>;

interface RestoreOptions {
  report: Progress;
  skipsDamagedPhotos: boolean;
}

interface Restored extends Totals {
  /** Photo files that the restored rows refer to, and that the backup could not supply. */
  missing: string[];
  isMadeUnder(secret: Buffer): boolean;
}

/** A server fills these merely by running, so they do not count as data. */
const BOOKKEEPING = ['installation', 'jobs', 'rate_counters', 'sign_in_codes', 'delivery_markers'];

async function readManifest({ config }: Target, entries: Entries): Promise<Manifest> {
  const first = (await entries.next()).value;
  if (!first) throw notComplete();
  const manifest = parseManifest(first.content);
  if (manifest.schemaVersion > latestSchemaVersion()) {
    throw new OperatorError('A newer release made this backup. Upgrade the server to restore it.');
  }
  if (manifest.mode === 'dev' && !config.isDev) {
    throw new OperatorError('This backup was made with APP_MODE=dev, so production refuses it.');
  }
  return manifest;
}

async function claimEmptyTables(client: pg.ClientBase): Promise<void> {
  for (const table of await listTables(client)) {
    const name = pg.escapeIdentifier(table);
    await client.query(`lock table ${name}`);
    if (BOOKKEEPING.includes(table)) await client.query(`delete from ${name}`);
    else if ((await client.query(`select from ${name} limit 1`)).rowCount) {
      throw new OperatorError(
        'The database holds data already, and a restore never overwrites. ' +
          'Set DATA_DIR or DATABASE_URL to an empty one.',
      );
    }
  }
}

async function loadEntries(
  { config, storage }: Target,
  client: pg.ClientBase,
  entries: Entries,
  { report, skipsDamagedPhotos }: RestoreOptions,
): Promise<{ rows: number; photoNames: Set<string>; secret: Buffer | null }> {
  const totals = { rows: 0, photos: 0 };
  const photoNames = new Set<string>();
  const damaged: string[] = [];
  let secret: Buffer | null = null;
  for await (const { name, content, isDamaged } of entries) {
    const [kind, item = ''] = name.split('/');
    if (kind === SECRET) secret = content;
    if (kind === 'tables') totals.rows += await writeRows(client, item, String(content));
    if (kind === 'photos') {
      totals.photos++;
      if (isDamaged) damaged.push(item);
      else await storage.put(item, content).then(() => photoNames.add(item));
    }
    if (kind === TOTALS && String(content) === JSON.stringify(totals)) {
      if (damaged.length > 0 && !skipsDamagedPhotos) {
        throw new OperatorError(
          `${damaged.length} of ${totals.photos} photo files in the backup are damaged ` +
            `(${listSome(damaged)}). Nothing was restored. ` +
            'Use another backup, or add --skip-damaged-photos.',
        );
      }
      if (secret && !config.JWT_SECRET) await keepSecret(config, secret);
      return { rows: totals.rows, photoNames, secret };
    }
    report(totals);
  }
  throw notComplete();
}

/** Restores all of the database or none of it. */
export async function restoreBackup(
  target: Target,
  file: string,
  options: RestoreOptions,
): Promise<Restored> {
  if ((await listPeers(target.database.db)).length > 0) {
    throw new OperatorError('A server is running on this database. Stop it before a restore.');
  }
  const entries = readEntries(file);
  const manifest = await readManifest(target, entries);
  // The rows go into the schema that they came from, and later migrations then carry them forward.
  await migrateDatabase(target.database, manifest.schemaVersion);

  const { rows, photoNames, secret } = await target.database.withConnection(async (db, client) => {
    await client.query('begin');
    try {
      await claimEmptyTables(client);
      if ((await schemaVersionOf(db)) !== manifest.schemaVersion) {
        throw new OperatorError(
          'Restore this older backup into a database that was never started.',
        );
      }
      const loaded = await withoutForeignKeys(client, () =>
        loadEntries(target, client, entries, options),
      );
      await db.update(installation).set({ mode: target.config.APP_MODE });
      await client.query('commit');
      await client.query('analyze');
      return loaded;
    } catch (error) {
      await client.query('rollback');
      throw error;
    }
  });
  await migrateDatabase(target.database);
  if (secret) await prepareMarkKeys(target.config, target.database.db, secret);

  const missing: string[] = [];
  for await (const [name, isInUse] of expectedPhotoFiles(target.database.db)) {
    if (isInUse && !photoNames.has(name)) missing.push(name);
  }
  return {
    rows,
    photos: photoNames.size,
    missing,
    isMadeUnder: (given) => keyedHash({ secret: given }, 'backup', '') === manifest.secretCheck,
  };
}
