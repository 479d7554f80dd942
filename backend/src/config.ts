import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { isCurrency } from '@nightlife/contract/rules/currencies';
import { emailAddress } from '@nightlife/contract/schemas/account';
import { z } from 'zod';
import { OperatorError } from './errors';
import { WEB_DIR } from './paths';

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be a URL such as ${example}` });
const webUrl = url(/^https?$/, 'https://night.example.com');
const secret = z.string().min(32, 'must be at least 32 characters long');
const whole = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const list = (entry: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entry))
    .default([]);

const isProxy = (entry: string): boolean =>
  /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.replace(/\/[\d.]+$/, '')) !== 0;

const ISSUERS_ERROR =
  'must be JSON such as [{"name":"Club ID","url":"https://id.example.com","clientId":"…","clientSecret":"…"}]';
const issuerSettings = z.object({
  name: z.string().min(1),
  url: z.url().refine((value) => value.startsWith('https:') || isLoopback(new URL(value).hostname)),
  clientId: z.string().min(1),
  clientSecret: z.string().optional(),
  /** For an issuer whose client secret is a JWT that the client signs. */
  clientKey: z.object({ file: z.string(), keyId: z.string(), issuer: z.string() }).optional(),
  responseMode: z.enum(['query', 'form_post']).optional(),
  prompt: z.enum(['login', 'select_account']).optional(),
});
export type IssuerSettings = z.output<typeof issuerSettings>;

const issuerList = z.string().transform((json, check) => {
  try {
    return z.array(issuerSettings).parse(JSON.parse(json));
  } catch {
    check.addIssue(ISSUERS_ERROR);
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  APP_MODE: z.enum(['production', 'dev'], 'must be production or dev').default('production'),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(3000),
  PUBLIC_URL: webUrl.transform((value) => value.replace(/\/+$/, '')).optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => isProxy(entry.trim())),
      'must be addresses, ranges, loopback or uniquelocal, separated by commas',
    )
    .default('loopback'),
  DATA_DIR: z.string().optional(),
  WEB_DIR: z.string().default(WEB_DIR),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  METRICS_TOKEN: secret.optional(),
  READS_PER_MINUTE: whole(0, 1_000_000_000).optional(),
  DEV_KEY: z.string().min(16, 'must be at least 16 characters long').optional(),

  JWT_SECRET: secret.optional(),
  PREVIOUS_JWT_SECRET: secret.optional(),
  MODERATOR_EMAILS: list(emailAddress('must be email addresses separated by commas')),
  OIDC_ISSUERS: issuerList.default([]),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  TERMS_URL: webUrl.optional(),
  PRIVACY_URL: webUrl.optional(),
  CONTACT_EMAIL: emailAddress('must be an email address').optional(),

  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/nightlife')
    .optional(),
  DATABASE_POOL_SIZE: whole(2, 500).default(10),
  REDIS_URL: url(/^rediss?$/, 'redis://host:6379').optional(),
  S3_URL: url(/^https?$/, 'https://s3.example.com/bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  DEFAULT_CURRENCY: z
    .string()
    .refine(isCurrency, 'must be a currency code such as EUR')
    .default('USD'),
  PAYMENT_MODULE: z.string().optional(),
  PUSH_MODULE: z.string().optional(),

  IOS_APP_IDS: list(
    z
      .string()
      .regex(
        /^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/,
        'must be team and bundle ids such as ABCDE12345.com.example.night, separated by commas',
      ),
  ),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name such as com.example.night')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: list(
    z
      .string()
      .toUpperCase()
      .regex(
        /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
        'must be SHA-256 fingerprints such as 14:6D:…:E5, separated by commas',
      ),
  ),
});

type Settings = z.output<typeof settingsSchema>;
export type Config = Settings & { DATA_DIR: string; isDev: boolean };
export type Environment = Record<string, string | undefined>;

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

function findUnsafeSettings(settings: Settings): string[] {
  const problems: string[] = [];
  const require = (names: (keyof Settings)[], when: string): void => {
    for (const name of names) if (!settings[name]) problems.push(`${name} is required ${when}`);
  };
  if (settings.APP_MODE === 'production') {
    require(['SMTP_URL', 'PUBLIC_URL'], 'in production (set APP_MODE=dev to try the app out)');
    const address = settings.PUBLIC_URL && new URL(settings.PUBLIC_URL);
    if (address && address.protocol !== 'https:' && !isLoopback(address.hostname)) {
      problems.push('PUBLIC_URL must start with https:// in production');
    }
    if (settings.JWT_SECRET && new Set(settings.JWT_SECRET).size < 8) {
      problems.push('JWT_SECRET must be random, such as the output of `openssl rand -hex 32`');
    }
  }
  if (settings.REDIS_URL) {
    require(['DATABASE_URL', 'JWT_SECRET'], 'with REDIS_URL, since all servers must share it');
  }
  if (settings.S3_URL) require(['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'], 'with S3_URL');
  if (settings.ANDROID_CERT_FINGERPRINTS.length > 0) {
    require(['ANDROID_PACKAGE'], 'with ANDROID_CERT_FINGERPRINTS');
  } else if (settings.ANDROID_PACKAGE) {
    problems.push('ANDROID_CERT_FINGERPRINTS is required with ANDROID_PACKAGE');
  }
  return problems;
}

function refuse(problems: string[]): never {
  throw new OperatorError(['Check these settings:', ...problems].join('\n  '));
}

export function loadConfig(environment: Environment): Config {
  // Compose files and shells pass an unset variable as an empty one.
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) {
    refuse(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
  }
  const problems = findUnsafeSettings(parsed.data);
  if (problems.length > 0) refuse(problems);

  const isDev = parsed.data.APP_MODE === 'dev';
  const DATA_DIR = resolve(parsed.data.DATA_DIR ?? (isDev ? 'data-dev' : 'data'));
  return { ...parsed.data, DATA_DIR, isDev };
}
