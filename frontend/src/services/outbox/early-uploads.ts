import { useEffect } from 'react';
import { uploadPhoto } from '../api/media';
import { request } from '../api/request';

/** The photo's key, or undefined if the upload failed and the queue must make its own. */
type Upload = Promise<string | undefined>;

const byPhotoUri = new Map<string, Upload>();
const byItemId = new Map<string, Upload>();

async function withdraw(upload: Upload): Promise<void> {
  const key = await upload;
  if (key) await request('DELETE /media/:key', { params: { key } });
}

/**
 * Uploads a photo while its owner is still writing, so that sending waits for less. Only they can
 * see it meanwhile, and it is taken back unless it has been queued when the caller lets go of it.
 */
export function useEarlyUpload(photoUri: string | undefined): void {
  useEffect(() => {
    if (!photoUri) return;
    const upload = uploadPhoto(photoUri).catch(() => undefined);
    byPhotoUri.set(photoUri, upload);
    return () => {
      // The server sweeps what cannot be taken back now.
      if (byPhotoUri.delete(photoUri)) withdraw(upload).catch(() => undefined);
    };
  }, [photoUri]);
}

/** Passes a photo's early upload, if it has one, to the item that was queued with it. */
export function handOverUpload(photoUri: string, itemId: string): void {
  const upload = byPhotoUri.get(photoUri);
  byPhotoUri.delete(photoUri);
  if (upload) byItemId.set(itemId, upload);
}

/** Gives it once, so that an item that is tried again uploads afresh. */
export function takeEarlyUpload(itemId: string): Upload | undefined {
  const upload = byItemId.get(itemId);
  byItemId.delete(itemId);
  return upload;
}
