import { t } from 'i18next';
import { ApiError } from './api-error';

async function readPhoto(uri: string): Promise<Blob> {
  try {
    return await (await fetch(uri)).blob();
  } catch {
    // A reload breaks this off as it does an upload, and a queued post must not count as refused.
    throw new ApiError({ status: 0, code: 'interrupted', message: t('connection.unexpected') });
  }
}

export async function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', await readPhoto(uri), 'photo.jpg');
  return form;
}
