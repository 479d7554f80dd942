import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { errorCode } from './errors';

const EMAIL_ADDRESS = /[^\s<>"']+@[^\s<>"']+/g;

/** Query parameters and mail servers' replies hold what users typed, so both are left out. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query.slice(0, 500) };
  }
  return {
    type: error.name,
    code: errorCode(error),
    message: error.message.replace(EMAIL_ADDRESS, '[email]'),
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

export function createLogger(config: Config): Logger {
  return pino({
    level: config.LOG_LEVEL ?? (config.isDev ? 'warn' : 'info'),
    serializers: { err: describeError },
  });
}
