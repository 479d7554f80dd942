import { useEffect } from 'react';
import { ApiError } from '../api/api-error';
import { uploadPhoto } from '../api/media';
import { request } from '../api/request';
import { serverNow } from '../api/server-clock';

/** Resolves to the photo's key. */
type Upload = Promise<string>;

const byPhotoUri = new Map<string, Upload>();
const byItemId = new Map<string, Upload>();

const ignore = (): undefined => undefined;

/** Nothing waits for it: the server sweeps what cannot be taken back now. */
export function takeBackUpload(key: string | undefined): void {
  if (key) request('DELETE /media/:key', { params: { key } }).catch(ignore);
}

/**
 * Uploads a photo while its owner is still writing, so that sending waits for less. Only they can
 * see it meanwhile, and it is taken back unless it has been queued when the caller lets go of it.
 */
export function useEarlyUpload(photoUri: string | undefined): void {
  useEffect(() => {
    if (!photoUri) return;
    const upload = uploadPhoto(photoUri);
    upload.catch(ignore);
    byPhotoUri.set(photoUri, upload);
    return () => {
      if (byPhotoUri.delete(photoUri)) upload.then(takeBackUpload, ignore);
    };
  }, [photoUri]);
}

/** Passes a photo's early upload, if it has one, to the item that was queued with it. */
export function handOverUpload(photoUri: string, itemId: string): void {
  const upload = byPhotoUri.get(photoUri);
  byPhotoUri.delete(photoUri);
  if (upload) byItemId.set(itemId, upload);
}

/**
 * Gives the key once, and otherwise undefined: the queue then makes its own upload. It rejects
 * while the server's request to wait still holds.
 */
export async function takeEarlyUpload(itemId: string): Promise<string | undefined> {
  const upload = byItemId.get(itemId);
  byItemId.delete(itemId);
  try {
    return await upload;
  } catch (error) {
    if (error instanceof ApiError && (error.retryAt ?? 0) > serverNow()) throw error;
  }
}
