import { PHOTO_SIZES, type PhotoSize } from '@nightlife/contract/enums';
import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import { and, eq, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { ImageSource } from '../../adapters/check-image';
import type { RenderedPhoto } from '../../adapters/images';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { media } from '../../db/schema/media';
import { invalid, notFound, unauthorized, unavailable } from '../../errors';
import { batchesOf } from '../plumbing/batches';
import { randomToken } from '../plumbing/ids';
import { defineJob, defineTask } from '../jobs/job';
import { transact } from '../plumbing/transact';
import { renderInTurn } from './render-queue';

export type PhotoUsage = NonNullable<typeof media.$inferSelect.usage>;

const UNATTACHED_LIFE_MS = 2 * DAY_MS;
const KEYS_PER_BATCH = 500;

export function photoFileName(key: string, size: PhotoSize): string {
  return `${key}.${size}.jpg`;
}

async function keepPhoto(
  context: Context,
  ownerId: string,
  { renditions, blurhash }: RenderedPhoto,
): Promise<string> {
  const key = randomToken();
  // The row comes first, so that the sweep finds whatever a failed write leaves behind.
  await context.db.insert(media).values({ key, ownerId, blurhash, createdAt: context.clock.now() });
  try {
    await Promise.all(
      PHOTO_SIZES.map((size) => context.storage.put(photoFileName(key, size), renditions[size])),
    );
  } catch (err) {
    context.log.error({ err }, 'could not store a photo');
    throw unavailable('The photo cannot be saved just now. Try again in a moment.');
  }
  // Deleting the account meanwhile removed the row, and only the files that were written by then.
  if (!(await context.db.$count(media, eq(media.key, key)))) {
    await removePhotoFiles.enqueue(context, [key]);
    throw unauthorized();
  }
  return key;
}

/** Returns the new photo's key. */
export async function storePhoto(
  context: Context,
  ownerId: string,
  image: ImageSource,
): Promise<string> {
  return keepPhoto(context, ownerId, await renderInTurn(image));
}

/** Returns the key of an unattached copy. Not for use inside a transaction. */
export async function copyPhoto(context: Context, ownerId: string, key: string): Promise<string> {
  const [original] = await context.db.select().from(media).where(eq(media.key, key));
  const read = (size: PhotoSize): Promise<Buffer | null> =>
    context.storage.get(photoFileName(key, size));
  const [full, feed, thumb] = await Promise.all([read('full'), read('feed'), read('thumb')]);
  if (!original || !full || !feed || !thumb) throw notFound('This photo is not available.');
  return keepPhoto(context, ownerId, {
    renditions: { full, feed, thumb },
    blurhash: original.blurhash,
  });
}

const attach = prepared((db) => {
  const [usage, attachedTo] = [
    sql`${sql.placeholder('usage')}`,
    sql`${sql.placeholder('attachedTo')}`,
  ];
  const isFree = and(eq(media.ownerId, sql.placeholder('ownerId')), isNull(media.usage));
  const isAlreadyThere = and(eq(media.usage, usage), eq(media.attachedTo, attachedTo));
  return db
    .update(media)
    .set({ usage, attachedTo })
    .where(and(eq(media.key, sql.placeholder('key')), or(isFree, isAlreadyThere)))
    .returning({ blurhash: media.blurhash });
});

/** An upload belongs to one thing, and only its uploader can attach it. */
export async function attachPhoto(
  context: Context,
  ownerId: string,
  key: string,
  usage: PhotoUsage,
  attachedTo: string,
): Promise<{ blurhash: string }> {
  const [photo] = await attach(context.db).execute({ ownerId, key, usage, attachedTo });
  if (!photo) throw invalid('That photo cannot be used. Upload it again.', 'photo_unavailable');
  return photo;
}

export const removePhotoFiles = defineJob<string[]>('remove-photo-files', async (context, keys) => {
  for (const key of keys) {
    await Promise.all(PHOTO_SIZES.map((size) => context.storage.remove(photoFileName(key, size))));
  }
});

/** Serving stops with the row; the files follow by a job that survives a crash. */
function release(context: Context, which: SQL | undefined): Promise<number> {
  return transact(context, async (tx) => {
    const rows = await tx.db.delete(media).where(which).returning({ key: media.key });
    const keys = rows.map((row) => row.key);
    await removePhotoFiles.enqueueMany(tx, batchesOf(keys, KEYS_PER_BATCH));
    return keys.length;
  });
}

export async function releasePhotos(
  context: Context,
  keys: readonly (string | null | undefined)[],
): Promise<void> {
  const given = keys.filter(Boolean);
  if (given.length > 0) await release(context, sql`${media.key} = any(${sql.param(given)})`);
}

export async function withdrawUpload(
  context: Context,
  ownerId: string,
  key: string,
): Promise<void> {
  await release(context, and(eq(media.key, key), eq(media.ownerId, ownerId), isNull(media.usage)));
}

/** All but flyers, which stay with a party that passes to another host. */
export async function releasePhotosOf(context: Context, userId: string): Promise<void> {
  await release(
    context,
    and(eq(media.ownerId, userId), sql`${media.usage} is distinct from 'flyer'`),
  );
}

export const sweepUploads = defineTask('sweep-uploads', HOUR_MS, async (context) => {
  const cutOff = fromNow(context.clock, -UNATTACHED_LIFE_MS);
  const abandoned = and(isNull(media.usage), lt(media.createdAt, cutOff));
  const batch = context.db
    .select({ key: media.key })
    .from(media)
    .where(abandoned)
    .limit(KEYS_PER_BATCH);
  while ((await release(context, and(abandoned, inArray(media.key, batch)))) > 0);
});
