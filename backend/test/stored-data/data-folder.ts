import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { extract, pack } from 'tar-stream';

/** The secret that the samples are written under. */
export const SAMPLE_SECRET = 'the secret of the stored samples, and of nothing else';

/** The wide window finds the copies that PostgreSQL's templates are of each other. */
const COMPRESSION = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 };

export async function packFolder(folder: string, file: string) {
  const archive = pack();
  for (const name of (await readdir(folder, { recursive: true })).sort()) {
    const path = join(folder, name);
    if ((await stat(path)).isDirectory()) archive.entry({ name, type: 'directory' });
    else archive.entry({ name }, await readFile(path));
  }
  archive.finalize();
  await writeFile(file, brotliCompressSync(await buffer(archive), { params: COMPRESSION }));
}

export async function unpackFolder(file: string, folder: string) {
  const archive = extract();
  archive.end(brotliDecompressSync(await readFile(file)));
  for await (const entry of archive) {
    const [path, content] = [join(folder, entry.header.name), await buffer(entry)];
    if (entry.header.type === 'directory') await mkdir(path, { mode: 0o700 });
    else await writeFile(path, content);
  }
}
