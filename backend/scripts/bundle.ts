import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** `outdir` must be a sibling of `src`, because the server finds its other files from there. */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: [
      'src/cli/serve.ts',
      'src/cli/admin.ts',
      'src/db/embedded/pglite-worker.js',
      'src/adapters/render-process.ts',
    ],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}
