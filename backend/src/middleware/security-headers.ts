import type { Config } from '../config';

type Headers = Record<string, string>;

function commonHeaders(config: Config): Headers {
  return {
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
    'referrer-policy': 'no-referrer',
    ...(!config.isDev && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

export function apiHeaders(config: Config): Headers {
  return {
    ...commonHeaders(config),
    'content-security-policy': "default-src 'none'; frame-ancestors 'self'",
    'cache-control': 'no-store',
  };
}

export function webHeaders(config: Config): Headers {
  return {
    ...commonHeaders(config),
    'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
    'content-security-policy': [
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "worker-src 'self' blob:",
      // react-native-web writes its styles at run time.
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data: blob:",
      "font-src 'self' data:",
      "connect-src 'self' data: blob:",
      // The payment page belongs to whichever provider the operator uses.
      `frame-src 'self' https:${config.isDev ? ' http:' : ''}`,
      "frame-ancestors 'self'",
      "base-uri 'self'",
      "object-src 'none'",
    ].join('; '),
  };
}
