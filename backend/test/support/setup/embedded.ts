import type { TestProject } from 'vitest/node';
import { embeddedTemplate } from './template';

export default async function setup(project: TestProject) {
  project.provide('services', { templateDir: await embeddedTemplate() });
}
