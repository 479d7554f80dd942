import type { TestProject } from 'vitest/node';
import { bundleServer } from '../../../scripts/bundle';
import { startPostgres } from '../services/postgres';
import { startRedis } from '../services/redis';
import { startS3 } from '../services/s3';
import { CACHE_DIR, embeddedTemplate } from './template';

export default async function setup(project: TestProject) {
  await bundleServer(CACHE_DIR);
  const templateDir = await embeddedTemplate();
  const [postgres, redis, s3] = await Promise.all([startPostgres(), startRedis(), startS3()]);
  project.provide('services', {
    templateDir,
    postgresUrl: postgres.url,
    redisUrl: redis.url,
    s3Url: s3.url,
  });
  return () => Promise.all([postgres, redis, s3].map((service) => service.remove()));
}
