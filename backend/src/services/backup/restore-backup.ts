import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { extract } from 'tar-stream';
import type { Context } from '../../context';
import { latestSchemaVersion, migrateDatabase, schemaVersionOf } from '../../db/migrate';
import { listPeers } from '../../db/peers';
import { installation } from '../../db/schema/operations';
import { listTables, withoutForeignKeys, writeRows } from '../../db/table-copy';
import { errorCode, OperatorError } from '../../errors';
import { keyedHash } from '../plumbing/ids';
import { keepSecret } from '../plumbing/secret';
import { MANIFEST, manifestSchema, SECRET, TOTALS } from './archive';
import type { Manifest, Progress, Totals } from './archive';

type Target = Pick<Context, 'config' | 'database' | 'storage'>;
type Entries = AsyncGenerator<{ name: string; content: Buffer }, undefined>;

/** A server fills these merely by running, so they do not count as data. */
const BOOKKEEPING = ['installation', 'jobs', 'rate_counters', 'sign_in_codes', 'delivery_markers'];

function damaged(): OperatorError {
  return new OperatorError('The file is not a complete backup. Nothing was restored.');
}

async function* readEntries(file: string): Entries {
  const archive = extract();
  // A failure on either side surfaces in the loop below.
  pipeline(createReadStream(file), archive, () => {});
  try {
    for await (const entry of archive) {
      const { name } = entry.header;
      const content = await buffer(entry);
      yield { name, content: name.startsWith('tables/') ? gunzipSync(content) : content };
    }
  } catch (error) {
    throw errorCode(error)?.startsWith('E') ? error : damaged();
  }
}

async function readManifest({ config }: Target, entries: Entries): Promise<Manifest> {
  const first = (await entries.next()).value;
  const manifest =
    first?.name === MANIFEST && manifestSchema.safeParse(JSON.parse(String(first.content))).data;
  if (!manifest) throw damaged();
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
  report: Progress,
): Promise<Totals> {
  const totals = { rows: 0, photos: 0 };
  let secret: Buffer | undefined;
  for await (const { name, content } of entries) {
    const [kind, item = ''] = name.split('/');
    if (kind === SECRET) secret = content;
    if (kind === 'tables') totals.rows += await writeRows(client, item, String(content));
    if (kind === 'photos') {
      await storage.put(item, content);
      totals.photos++;
    }
    if (kind === TOTALS && String(content) === JSON.stringify(totals)) {
      if (secret && !config.JWT_SECRET) await keepSecret(config, secret);
      return totals;
    }
    report(totals);
  }
  throw damaged();
}

/** Restores all of the database or none of it. */
export async function restoreBackup(
  target: Target,
  file: string,
  report: Progress,
): Promise<Totals & { isMadeUnder(secret: Buffer): boolean }> {
  if ((await listPeers(target.database.db)).length > 0) {
    throw new OperatorError('A server is running on this database. Stop it before a restore.');
  }
  const entries = readEntries(file);
  const manifest = await readManifest(target, entries);
  // The rows go into the schema that they came from, and later migrations then carry them forward.
  await migrateDatabase(target.database, manifest.schemaVersion);

  const totals = await target.database.withConnection(async (db, client) => {
    await client.query('begin');
    try {
      await claimEmptyTables(client);
      if ((await schemaVersionOf(db)) !== manifest.schemaVersion) {
        throw new OperatorError(
          'Restore this older backup into a database that was never started.',
        );
      }
      const loaded = await withoutForeignKeys(client, () =>
        loadEntries(target, client, entries, report),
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
  return {
    ...totals,
    isMadeUnder: (secret) => keyedHash({ secret }, 'backup', '') === manifest.secretCheck,
  };
}
