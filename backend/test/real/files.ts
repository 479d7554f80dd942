import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export const FOLDER = process.env.REAL_FILES!;

/** The files anywhere in the folder whose names match. */
export function realFiles(pattern: RegExp) {
  const paths = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' }).filter((path) =>
    pattern.test(path),
  );
  return paths
    .sort()
    .map((path) => ({ name: basename(path), bytes: readFileSync(join(FOLDER, path)) }));
}
