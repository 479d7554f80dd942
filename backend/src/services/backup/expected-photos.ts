import { PHOTO_SIZES } from '@nightlife/contract/enums';
import { gt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { media } from '../../db/schema/media';
import { photoFileName } from '../media/photos';
import { batchesOf } from '../plumbing/batches';

const KEYS_PER_QUERY = 5000;

/** The name of each file that the database refers to, and whether anything shows that photo. */
export async function* expectedPhotoFiles(db: Db): AsyncIterable<[name: string, isInUse: boolean]> {
  for (let last: string | undefined = ''; last !== undefined;) {
    const rows: { key: string; usage: string | null }[] = await db
      .select({ key: media.key, usage: media.usage })
      .from(media)
      .where(gt(media.key, last))
      .orderBy(media.key)
      .limit(KEYS_PER_QUERY);
    for (const { key, usage } of rows) {
      for (const size of PHOTO_SIZES) yield [photoFileName(key, size), usage !== null];
    }
    last = rows.at(-1)?.key;
  }
}

/** Leaves out the files of photos that have been deleted since. */
export async function stillExpected(db: Db, names: string[]): Promise<string[]> {
  const keyOf = (name: string): string => name.slice(0, name.indexOf('.'));
  const expected: string[] = [];
  for (const batch of batchesOf(names, KEYS_PER_QUERY)) {
    const rows = await db
      .select({ key: media.key })
      .from(media)
      .where(sql`${media.key} = any(${sql.param(batch.map(keyOf))})`);
    const keys = new Set(rows.map(({ key }) => key));
    expected.push(...batch.filter((name) => keys.has(keyOf(name))));
  }
  return expected;
}
