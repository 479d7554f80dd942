import { join } from 'node:path';
import { isNull } from 'drizzle-orm';
import { readIfPresent, writeDurably } from '../../adapters/storage/file-storage';
import type { Config } from '../../config';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keptBans } from '../../db/schema/moderation';
import { installation } from '../../db/schema/operations';
import { keyedHash, randomToken } from '../plumbing/ids';
import { transact } from '../plumbing/transact';

/*
 * Marks have a key of their own in the database, so they outlast any change of JWT_SECRET.
 *
 * Releases before 1.2.0 keyed bans by the secret that signs tokens. Reading those bans takes that
 * secret for good, but while it signs tokens, a dump or a backup that held it would let its reader
 * sign in as anyone. So it waits in DATA_DIR, and enters the database only once it is replaced.
 */

const waitingPath = (config: Config): string => join(config.DATA_DIR, 'ban-secret');

const checkOf = (secret: Buffer | string): string =>
  keyedHash({ secret: Buffer.from(secret) }, 'ban-secret', '');

/** Makes the key for marks, once. Bans stored before then are taken to be keyed by `secret`. */
export async function prepareMarkKeys(config: Config, db: Db, secret: Buffer): Promise<void> {
  const hasBans = (await db.select().from(keptBans).limit(1)).length > 0;
  await db
    .update(installation)
    .set({ markKeys: [randomToken(32)], banSecretCheck: hasBans ? checkOf(secret) : null })
    .where(isNull(installation.markKeys));
  const [row] = await db.select().from(installation);
  if (row?.banSecretCheck !== checkOf(secret)) return;
  const path = waitingPath(config);
  if (!(await readIfPresent(path))?.equals(secret)) await writeDurably(path, secret);
}

/** Only a server calls this: an admin command that was given the wrong secret replaces nothing. */
export async function storeReplacedSecrets(context: Context): Promise<void> {
  const { config, log } = context;
  const live = context.secret.toString();
  const known = [
    await readIfPresent(waitingPath(config)),
    await readIfPresent(join(config.DATA_DIR, 'secret')),
    config.PREVIOUS_JWT_SECRET,
  ].flatMap((secret) => secret?.toString() ?? []);

  await transact(context, async ({ db }) => {
    const [row] = await db.select().from(installation).for('update');
    if (!row?.markKeys || !row.banSecretCheck) return;
    const markKeys = [...new Set([...row.markKeys, ...known])].filter((key) => key !== live);
    await db.update(installation).set({ markKeys });
    if (![live, ...markKeys].map(checkOf).includes(row.banSecretCheck)) {
      log.error('bans of accounts deleted before 1.2.0 are not in force: set PREVIOUS_JWT_SECRET');
    }
  });
}

/** The first makes new marks. The others read earlier ones. */
export async function loadMarkKeys({ db, secret }: Context): Promise<string[]> {
  const [row] = await db.select().from(installation);
  if (!row?.markKeys) throw new Error('The installation has no key for marks.');
  return [...row.markKeys, secret.toString()];
}
