import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import subsetFont from 'subset-font';
import { filesAt } from './files';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** Where `metro.config.js` looks for them. */
const OUTPUT = 'frontend/generated';
const QUOTED_WORD = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;

const fromApp = createRequire(resolve('frontend/package.json'));

/**
 * Cuts the icon font and its table down to the icons that the app names, for the web's first load.
 * A name is typed, so it stands in quotes somewhere; only its `-outline` form is ever computed.
 */
export async function writeIconFont(): Promise<void> {
  const glyphs: Record<string, number> = fromApp(`${ICONS}/glyphmaps/Ionicons.json`);
  const sources = await Promise.all(filesAt('frontend/src').map((file) => readFile(file, 'utf8')));
  const words = new Set(sources.join().match(QUOTED_WORD));
  const used = Object.entries(glyphs).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

  const whole = await readFile(fromApp.resolve(`${ICONS}/Fonts/Ionicons.ttf`));
  await mkdir(OUTPUT, { recursive: true });
  await writeFile(join(OUTPUT, 'Ionicons.ttf'), await subsetFont(whole, characters));
  await writeFile(join(OUTPUT, 'Ionicons.json'), JSON.stringify(Object.fromEntries(used)));
}
