import type { TestProject } from 'vitest/node';
import { bundleServer } from '../../../scripts/bundle';
import { startPostgres } from '../services/postgres';
import { CACHE_DIR } from './template';

export default async function setup(project: TestProject) {
  await bundleServer(CACHE_DIR);
  const postgres = await startPostgres();
  project.provide('services', { postgresUrl: postgres.url });
  return postgres.remove;
}
