import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { build } from 'esbuild';
import { filesAt } from './files';

const NEEDED_OFFLINE =
  /^\/(_expo\/|assets\/|index\.html$|favicon\.ico$|manifest\.webmanifest$|icon-192\.png$)/;
const COMPRESSED_COPY = /\.(gz|br)$/;
const HASHED_NAME = /[0-9a-f]{32}/;

const digest = (content: Buffer | string, as: 'hex' | 'base64'): string =>
  createHash('sha256').update(content).digest(as);

/** Writes the service worker into a built web app, with the list of that build's files. */
export async function buildWorker(folder: string): Promise<void> {
  const files = filesAt(folder).flatMap((file) => {
    const url = `/${relative(folder, file).replaceAll(sep, '/')}`;
    if (!NEEDED_OFFLINE.test(url) || COMPRESSED_COPY.test(url)) return [];
    if (HASHED_NAME.test(url)) return { url, revision: null as string | null };
    // While servers are being upgraded one by one, this keeps another release's page out.
    const integrity = `sha256-${digest(readFileSync(file), 'base64')}`;
    return { url, revision: integrity, integrity };
  });
  const list = JSON.stringify(files);
  await build({
    entryPoints: ['frontend/worker/service-worker.ts'],
    outdir: folder,
    bundle: true,
    minify: true,
    define: {
      FILES: list,
      RELEASE: JSON.stringify(digest(list, 'hex').slice(0, 16)),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
