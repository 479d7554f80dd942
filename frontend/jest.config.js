const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const shippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const source = join(module.path, 'src');
const tests = readdirSync(source, { recursive: true }).filter((file) => /\.test\.tsx?$/.test(file));
/** A test file asks for a second run, as Android, by naming `Platform`. */
const dependsOnPlatform = (file) => /\bPlatform\b/.test(readFileSync(join(source, file), 'utf8'));

const project = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: files.map((file) => `<rootDir>/src/${file}`),
  setupFiles: ['<rootDir>/test/hermes.ts', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource.join('|')})`],
  clearMocks: true,
});

module.exports = {
  projects: [project('ios', tests), project('android', tests.filter(dependsOnPlatform))],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
