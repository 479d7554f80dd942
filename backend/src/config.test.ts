import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { loadConfig } from './config';

const production = { SMTP_URL: 'smtp://mail.example.com', PUBLIC_URL: 'https://example.com/' };

it('is production on loopback by default, with a data folder apart from dev', () => {
  expect(loadConfig({ ...production, PORT: '' })).toMatchObject({
    isDev: false,
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://example.com',
    DATA_DIR: resolve('data'),
  });
  expect(loadConfig({ APP_MODE: 'dev' }).DATA_DIR).toBe(resolve('data-dev'));
});

it('reads moderators without case or spacing', () => {
  const config = loadConfig({ ...production, MODERATOR_EMAILS: ' A@x.com, b@x.com,' });
  expect(config.MODERATOR_EMAILS).toEqual(['a@x.com', 'b@x.com']);
});

it('takes proxies by name, address and range', () => {
  const TRUSTED_PROXIES = 'loopback, 10.0.0.0/8,fd00::/8,192.0.2.7';
  expect(loadConfig({ ...production, TRUSTED_PROXIES })).toMatchObject({ TRUSTED_PROXIES });
});

it.each([
  [{ SMTP_URL: '' }, 'SMTP_URL is required'],
  [{ PUBLIC_URL: '' }, 'PUBLIC_URL is required'],
  [{ PUBLIC_URL: 'http://example.com' }, 'PUBLIC_URL must start with https://'],
  [{ PUBLIC_URL: 'example.com' }, 'PUBLIC_URL must be a URL'],
  [{ APP_MODE: 'development' }, 'APP_MODE must be production or dev'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ JWT_SECRET: 'secret' }, 'JWT_SECRET must be at least 32'],
  [{ JWT_SECRET: 'x'.repeat(40) }, 'JWT_SECRET must be random'],
  [{ REDIS_URL: 'redis://cache' }, 'DATABASE_URL is required'],
  [{ REDIS_URL: 'redis://cache', DATABASE_URL: 'postgres://db' }, 'JWT_SECRET is required'],
  [{ S3_URL: 'https://s3.example.com/photos' }, 'S3_SECRET_ACCESS_KEY is required'],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, nginx' }, 'TRUSTED_PROXIES must be addresses'],
  [{ MODERATOR_EMAILS: 'everyone' }, 'MODERATOR_EMAILS must be email addresses'],
  [{ IOS_APP_IDS: 'com.example.night' }, 'IOS_APP_IDS must be team and bundle ids'],
  [{ ANDROID_PACKAGE: 'com.example.night' }, 'ANDROID_CERT_FINGERPRINTS is required'],
  [{ ANDROID_CERT_FINGERPRINTS: '14:6D' }, 'ANDROID_CERT_FINGERPRINTS must be SHA-256'],
])('refuses %j by name', (change, message) => {
  expect(() => loadConfig({ ...production, ...change })).toThrow(message);
});
