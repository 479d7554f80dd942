import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { startVitest } from 'vitest/node';

// npm runs scripts from the project's root, and remembers where the command was typed.
const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (!process.argv[2] || !existsSync(join(folder, 'SOURCES.md'))) {
  console.error(
    'Usage: npm run test:real -- FOLDER\n' +
      'FOLDER holds real photos and venue files, and a SOURCES.md whose table gives each venue file\n' +
      'a row like: | bars.csv | 964; 950 |  (records; records with a name and a position).',
  );
  process.exit(2);
}

process.env.REAL_FILES = folder;
const vitest = await startVitest('test', [], { project: 'real', watch: false });
await vitest.close();
