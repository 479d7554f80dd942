import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { dependencies } from '../package.json';

let config: any;
let ios: any;
let manifest: any;

// This is what `expo prebuild` would write into the native projects.
beforeAll(() => {
  const args = ['expo-cli.js', 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, args, { cwd: 'frontend', encoding: 'utf8' }));
  ios = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
}, 120_000);

/** Gradle merges each library's manifest into the app's. */
function permissionsOf(library: string): string[] {
  const file = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...text.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map((match) => match[1]!);
}

it('asks Android for no permission that the app does not use', () => {
  const names = new Set(Object.keys(dependencies).flatMap(permissionsOf));
  for (const { $: entry } of manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
    else names.add(entry['android:name']);
  }

  expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('explains each iOS permission in words of its own', () => {
  const texts = Object.entries(ios).filter(([key]) => key.endsWith('UsageDescription'));
  const own = expect.stringMatching(/^Nightlife /);

  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: own,
    NSLocationWhenInUseUsageDescription: own,
    NSPhotoLibraryAddUsageDescription: own,
    // Never asked for, but the App Store refuses a build whose libraries could ask without a text.
    NSMotionUsageDescription: own,
    NSPhotoLibraryUsageDescription: own,
  });
  expect(ios.UIBackgroundModes).toBeUndefined();
});

it('opens nightlife:// links on both phones', () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];

  expect(ios.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('nightlife');
  expect(filters.flatMap(({ data = [] }) => data)).toEqual([
    { $: { 'android:scheme': 'nightlife' } },
  ]);
});

it("keeps Android's release off plain HTTP and out of backups", () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('has its name, and every picture that it names', () => {
  const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];

  expect(ios.CFBundleDisplayName).toBe('Nightlife');
  expect(pictures).toEqual(expect.arrayContaining(['./assets/icon.png', './assets/splash.png']));
  expect(pictures.filter((path) => !existsSync(`frontend/${path}`))).toEqual([]);
});
