import { t } from 'i18next';
import { ApiError } from '../api/api-error';
import { createListeners } from '../listeners';

const caches = createListeners();

/** For a saved cache, which then gives up whatever can be fetched again. */
export const onStorageFull = caches.add;

/** Runs a write that must not be lost. Each platform words a full disk its own way, so any failure counts. */
export async function withRoom(write: () => Promise<void>): Promise<void> {
  try {
    return await write();
  } catch {
    await caches.notify().catch(console.warn);
  }
  try {
    await write();
  } catch {
    throw new ApiError({ status: 507, code: 'storage_full', message: t('connection.storageFull') });
  }
}
