import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { pack } from 'tar-stream';
import { syncToDisk } from '../../adapters/storage/file-storage';
import type { Context } from '../../context';
import { schemaVersionOf } from '../../db/migrate';
import { listTables, readSnapshot, readTable } from '../../db/table-copy';
import { listSome, OperatorError } from '../../errors';
import { keyedHash } from '../plumbing/ids';
import { checksumOf, MANIFEST, SECRET, TOTALS } from './archive';
import type { Manifest, Progress, Totals } from './archive';
import { expectedPhotoFiles, stillExpected } from './expected-photos';

type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

async function addEverything(
  context: Context,
  add: AddEntry,
  report: Progress,
): Promise<Totals & { missing: string[] }> {
  const totals = { rows: 0, photos: 0 };
  const unseen = new Map<string, boolean>();
  await readSnapshot(context, async (db, client) => {
    const manifest: Manifest = {
      format: 'nightlife-backup-1',
      mode: context.config.APP_MODE,
      schemaVersion: await schemaVersionOf(db),
      secretCheck: keyedHash(context, 'backup', ''),
      createdAt: context.clock.now().toISOString(),
      hasChecksums: true,
    };
    await add(MANIFEST, JSON.stringify(manifest));
    if (!context.config.JWT_SECRET) await add(SECRET, context.secret);
    for (const table of await listTables(client)) {
      for await (const rows of readTable(client, table)) {
        await add(`tables/${table}/${totals.rows}.json.gz`, await promisify(gzip)(`[${rows}]`));
        totals.rows += rows.length;
        report(totals);
      }
    }
    for await (const [name, isInUse] of expectedPhotoFiles(db)) unseen.set(name, isInUse);
  });

  // A photo is stored before any row names it, so listing them second misses none.
  for await (const name of context.storage.list()) {
    const photo = unseen.has(name) && (await context.storage.get(name));
    if (!photo || photo.length === 0) continue;
    unseen.delete(name);
    await add(`photos/${name}`, photo);
    totals.photos++;
    report(totals);
  }
  const missing = await stillExpected(
    context.db,
    [...unseen.keys()].filter((name) => unseen.get(name)),
  );
  if (totals.photos === 0 && missing.length > 0) {
    throw new OperatorError(
      "None of the database's photos was found. Give the server's DATA_DIR or S3_URL.",
    );
  }
  await add(TOTALS, JSON.stringify(totals));
  return { ...totals, missing };
}

/** The file appears only once it is complete. */
export async function writeBackup(
  context: Context,
  file: string,
  report: Progress,
): Promise<Totals> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose a new name.`);
  const draft = `${file}.partial`;
  const output = createWriteStream(draft, { mode: 0o600 });
  await once(output, 'open');
  const archive = pack();
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) => {
      const header = { name, mode: 0o600, pax: { comment: checksumOf(name, content) } };
      archive
        .entry(header, content, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });

  const written = pipeline(archive, output);
  const filled = addEverything(context, add, report).finally(() => archive.finalize());
  try {
    const [{ missing, ...totals }] = await Promise.all([filled, written]);
    await syncToDisk(draft);
    if (missing.length === 0) return await rename(draft, file).then(() => totals);
    // A photo that is lost for good must not rule out every later backup.
    await rename(draft, `${file}.incomplete`);
    throw new OperatorError(
      `${missing.length} of ${missing.length + totals.photos} photo files are missing from the ` +
        `photo store (${listSome(missing)}). All the rest is in ${file}.incomplete`,
    );
  } catch (error) {
    await Promise.allSettled([filled, written]);
    await rm(draft, { force: true });
    throw error;
  }
}
