import { del, get, set } from 'idb-keyval';

const objectUrls = new Map<string, string>();

function keyOf(itemId: string): string {
  return `outbox-photo:${itemId}`;
}

export async function keepQueuedPhoto(itemId: string, uri: string): Promise<void> {
  const photo = await fetch(uri);
  // Bytes, because Safari's private windows refuse to store a Blob.
  await set(keyOf(itemId), await photo.arrayBuffer());
}

/** An address to show or upload the photo from, or null when it is gone. */
export async function queuedPhotoUri(itemId: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(keyOf(itemId));
  if (!bytes) return null;

  const url =
    objectUrls.get(itemId) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  objectUrls.set(itemId, url);
  return url;
}

export async function dropQueuedPhoto(itemId: string): Promise<void> {
  await del(keyOf(itemId));
  const url = objectUrls.get(itemId);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(itemId);
}
