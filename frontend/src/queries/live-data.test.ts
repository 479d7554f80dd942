import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const REGISTERS =
  /^(onLiveEvent|onCatchUp|onAccountOpen|onAccountClose)\(|= defineOutboxKind|^queryClient\./m;

const sourceOf = (file: string) => readFileSync(join(__dirname, file), 'utf8');

// A build runs a screen's modules only when the screen opens, which is too late for a handler.
it('loads at launch every module that registers something', () => {
  const registering = readdirSync(__dirname)
    .filter((file) => /^[a-z-]+\.ts$/.test(file) && file !== 'live-data.ts')
    .filter((file) => REGISTERS.test(sourceOf(file)))
    .map((file) => file.replace('.ts', ''));
  const loaded = [...sourceOf('live-data.ts').matchAll(/'\.\/(.+)'/g)].map(([, name]) => name);

  expect(registering).toContain('conversations');
  expect(loaded).toEqual(expect.arrayContaining(registering));
});
