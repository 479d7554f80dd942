import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file itself, or every file below a folder, in a stable order. */
export function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}
