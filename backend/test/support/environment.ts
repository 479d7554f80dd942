import { randomBytes } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import { createDatabase } from './services/postgres';
import { createBucket } from './services/s3';
import type { Services } from './setup/provided';

export const MODERATOR_EMAIL = 'moderator@example.com';

/** Settings for a new, empty installation on the services of this test run. */
export async function freshEnvironment(services: Services = inject('services')) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'nightlife-test-'));
  if (services.templateDir && !services.postgresUrl)
    await cp(services.templateDir, DATA_DIR, { recursive: true });
  return {
    APP_MODE: 'dev',
    PORT: '0',
    DATA_DIR,
    LOG_LEVEL: 'error',
    MODERATOR_EMAILS: MODERATOR_EMAIL,
    DATABASE_URL: services.postgresUrl && (await createDatabase(services.postgresUrl)),
    ...(services.s3Url && (await createBucket(services.s3Url))),
    ...(services.redisUrl && {
      REDIS_URL: services.redisUrl,
      JWT_SECRET: randomBytes(32).toString('hex'),
    }),
  };
}
