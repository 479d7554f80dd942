import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { LINK_FOLDERS } from '@nightlife/contract/rules/shared-links';
import { beforeAll, describe, expect, it } from 'vitest';
import { dependencies } from '../package.json';

let config: any;
let ios: any;
let manifest: any;

function expo(command: string, cwd: string, serverUrl: string) {
  const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl, CI: '1' };
  const args = [resolve('frontend/expo-cli.js'), ...command.split(' ')];
  return execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8' });
}

// This is what `expo prebuild` would write into the native projects.
beforeAll(() => {
  config = JSON.parse(expo('config --type introspect --json', 'frontend', 'http://localhost:3000'));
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

it('opens nightlife:// links on both phones, and claims none of a server without HTTPS', () => {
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

describe('the projects that prebuild writes', () => {
  let folder: string;
  const written = (path: string) => readFileSync(join(folder, path), 'utf8');

  beforeAll(() => {
    mkdirSync('frontend/.cache', { recursive: true });
    folder = mkdtempSync('frontend/.cache/prebuild-');
    for (const name of ['app.json', 'app.config.js', 'link-paths.json', 'package.json', 'assets']) {
      cpSync(join('frontend', name), join(folder, name), { recursive: true });
    }
    expo('prebuild --no-install', folder, 'https://night.example');
    return () => rmSync(folder, { recursive: true });
  }, 120_000);

  it('start iOS in a scene, without which the iOS 27 SDK stops the app at launch', () => {
    expect(written('ios/Nightlife/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
    );
    expect(written('ios/Nightlife/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(written('ios/Nightlife/AppDelegate.swift')).not.toContain('startReactNative');
  });

  it("claim the server's shared links, and neither its sign-in nor its payment pages", () => {
    const android = written('android/app/src/main/AndroidManifest.xml');
    const verified = /<intent-filter android:autoVerify="true"[^]*?<\/intent-filter>/.exec(
      android,
    )![0];

    expect(verified.match(/<data .*\/>/g)).toEqual(
      [...LINK_FOLDERS.keys()].map(
        (name) =>
          `<data android:scheme="https" android:host="night.example" android:pathPrefix="/${name}/"/>`,
      ),
    );
    expect(written('ios/Nightlife/Nightlife.entitlements')).toContain('applinks:night.example');
  });
});
