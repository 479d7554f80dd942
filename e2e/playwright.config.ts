import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/browser';

/** These ask for the camera or for notifications, which only the whole browser does properly. */
const WITH_PERMISSIONS = /(camera|door|system-alerts|offline-launch)[\w-]*\.spec/;

/** Chromium without its windows takes a third less CPU. */
const shell = process.env.CHROMIUM_SHELL_PATH && {
  ...launchOptions(['--use-fake-ui-for-media-stream']),
  executablePath: process.env.CHROMIUM_SHELL_PATH,
};

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000 },
  projects: [
    { name: 'permissions', testMatch: WITH_PERMISSIONS },
    { name: 'app', testIgnore: WITH_PERMISSIONS, use: shell ? { launchOptions: shell } : {} },
  ],
});
