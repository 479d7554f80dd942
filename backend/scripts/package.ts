// Gathers the built server and web app into a folder that needs nothing from the checkout.
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import backend from '../package.json' with { type: 'json' };

const root = fileURLToPath(new URL('../..', import.meta.url));
const target = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? 'release');
const readJson = async (name: string): Promise<Record<string, unknown>> =>
  JSON.parse(await readFile(join(root, name), 'utf8'));
const writeJson = (name: string, value: object): Promise<void> =>
  writeFile(join(target, name), `${JSON.stringify(value, null, 2)}\n`);

await mkdir(target);
for (const path of ['backend/dist', 'backend/migrations', 'frontend/dist', '.npmrc']) {
  await cp(join(root, path), join(target, path), { recursive: true });
}
// With the checkout's lock file beside it, `npm install` picks the versions that were tested.
await cp(join(root, 'package-lock.json'), join(target, 'package-lock.json'));

const { name, version, engines, overrides } = await readJson('package.json');
await writeJson('package.json', {
  name,
  version,
  private: true,
  type: 'module',
  engines,
  scripts: { serve: 'node backend/dist/serve.js', admin: 'node backend/dist/admin.js' },
  dependencies: backend.dependencies,
  overrides,
});
console.log(`Packaged into ${target}. There, run: npm install && npm run serve`);
