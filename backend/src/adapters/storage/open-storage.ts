import { join } from 'node:path';
import type { Config } from '../../config';
import { createFileStorage } from './file-storage';
import { createS3Storage } from './s3-storage';
import type { Storage } from './storage';

export function openStorage(config: Config): Storage {
  return config.S3_URL
    ? createS3Storage(config.S3_URL, config)
    : createFileStorage(join(config.DATA_DIR, 'photos'));
}
