import { fileURLToPath } from 'node:url';

// `src` and `dist` are siblings, so these hold for the source and for the bundle.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_DIR = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
