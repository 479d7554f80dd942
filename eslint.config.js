import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** From top to bottom. A folder may import from its own row and from the rows below it. */
const LAYERS = {
  'frontend/src': [
    ['navigation'],
    ['screens'],
    ['components'],
    ['queries'],
    ['services'],
    ['store'],
    ['theme', 'locales'],
  ],
  'backend/src': [
    ['cli'],
    ['dev', 'features'],
    ['routes', 'realtime', 'middleware'],
    ['services'],
    ['adapters'],
    ['db'],
  ],
  'contract/src': [['endpoints'], ['schemas'], ['rules']],
};

/** From top to bottom too. What must call upward does so through `plumbing/hooks.ts`. */
// prettier-ignore
const SERVICES = [
  'backup', 'venue-import', 'links', 'account', 'moderation', 'photo-access', 'profiles',
  'activity', 'radar', 'places', 'orders', 'parties', 'offers', 'chat', 'listings', 'readings',
  'feed', 'posts', 'venues', 'people', 'media', 'auth', 'notifications', 'visibility', 'geo',
  'jobs', 'live', 'plumbing',
];

const unordered = readdirSync(new URL('backend/src/services', import.meta.url)).filter(
  (name) => name !== 'wiring.ts' && !SERVICES.includes(name),
);
if (unordered.length > 0) throw new Error(`Give these a place in SERVICES: ${unordered}`);

/** What the types allow and Hermes, the phones' JavaScript engine, lacks. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'crypto' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

/** A folder's rule replaces its parent's, so `above` repeats what the parent may not import. */
function layerRules(root, rows, above = []) {
  const otherPackages = ['frontend', 'backend'].filter((name) => !root.startsWith(name));
  return rows.flatMap((row, depth) => {
    const forbidden = [...above, ...rows.slice(0, depth).flat(), ...otherPackages];
    const regex = `^((\\.\\./)+|@nightlife/)(${forbidden.join('|')})(/|$)`;
    const rule = {
      files: row.map((folder) => `${root}/${folder}/**`),
      ignores: tests,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [{ regex, message: 'Imports point down the layers in eslint.config.js.' }] },
        ],
      },
    };
    if (!root.startsWith('backend') || !row.includes('services')) return rule;
    const services = SERVICES.map((folder) => [folder]);
    return [rule, ...layerRules(`${root}/services`, services, [...forbidden, 'wiring'])];
  });
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', 'data-dev', 'test-results']),
  { files: ['frontend/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['frontend/**'],
    // The compiler resolves imports, platform twins included, and does it faster.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['frontend/src/**', 'contract/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((missing) => ({ ...missing, message: 'Phones do not have it.' })),
      ],
    },
  },
  Object.entries(LAYERS).flatMap(([root, rows]) => layerRules(root, rows)),
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
