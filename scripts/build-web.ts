import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesAt } from './files';
import { writeIconFont } from './icon-font';
import { run } from './run';

const OUTPUT = 'frontend/dist';
const BUILT_FROM = 'frontend/.cache/built-from';
const NOT_SOURCE = /^(\.|node_modules$|dist$|generated$|test$|ios$|android$)/;
const COMPRESSIBLE = /\.(js|html|css|json|svg|ttf|wasm)$/;
/** The top level takes ten times as long for a few percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function sourceFingerprint(): string {
  const frontend = readdirSync('frontend')
    .filter((name) => !NOT_SOURCE.test(name))
    .map((name) => join('frontend', name));
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'contract/src', ...frontend].flatMap(filesAt)) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

export async function buildWebApp(): Promise<void> {
  const fingerprint = sourceFingerprint();
  const isBuilt = existsSync(OUTPUT) && existsSync(BUILT_FROM);
  if (isBuilt && readFileSync(BUILT_FROM, 'utf8') === fingerprint) return;

  console.log('Building the web app. The first time takes about a minute…');
  await rm(BUILT_FROM, { force: true });
  await writeIconFont();
  run('npm run build --silent --workspace frontend');
  const texts = filesAt(OUTPUT).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(texts.map(compress));
  await mkdir(dirname(BUILT_FROM), { recursive: true });
  await writeFile(BUILT_FROM, fingerprint);
}
