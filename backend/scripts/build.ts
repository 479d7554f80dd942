import { rm } from 'node:fs/promises';
import { bundleServer } from './bundle';

await rm(new URL('../dist', import.meta.url), { recursive: true, force: true });
await bundleServer('dist');
