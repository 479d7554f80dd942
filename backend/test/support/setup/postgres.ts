import type { TestProject } from 'vitest/node';
import { startPostgres } from '../services/postgres';

export default async function setup(project: TestProject) {
  const postgres = await startPostgres();
  project.provide('services', { postgresUrl: postgres.url });
  return postgres.remove;
}
