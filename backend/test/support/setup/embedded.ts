import type { TestProject } from 'vitest/node';
import { bundleServer } from '../../../scripts/bundle';
import { CACHE_DIR, embeddedTemplate } from './template';

export default async function setup(project: TestProject) {
  await bundleServer(CACHE_DIR);
  project.provide('services', { templateDir: await embeddedTemplate() });
}
