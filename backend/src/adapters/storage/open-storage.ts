import { randomUUID } from 'node:crypto';
import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config';
import { createFileStorage, readIfPresent } from './file-storage';
import { createS3Storage } from './s3-storage';
import type { Storage } from './storage';

const photoFolder = (config: Config): string => join(config.DATA_DIR, 'photos');

export function openStorage(config: Config): Storage {
  return config.S3_URL
    ? createS3Storage(config.S3_URL, config)
    : createFileStorage(photoFolder(config));
}

/** Tells photo folders apart, wherever they are mounted. */
export async function photoStoreId(config: Config): Promise<string> {
  if (config.S3_URL) return 's3';
  const path = join(photoFolder(config), 'id');
  const [id] = (await readIfPresent(path))?.toString().match(/\w+/) ?? [];
  if (id) return id;
  await mkdir(photoFolder(config), { recursive: true, mode: 0o700 });
  // Servers that start together may each add a line, and all go by the first.
  await appendFile(path, `${randomUUID().slice(0, 8)}\n`);
  return photoStoreId(config);
}
