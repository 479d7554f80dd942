/** A refusal that reaches the client as `{code, message}`. The message is shown to users. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  toJSON(): { code: string; message: string; banned?: true } {
    const { code, message } = this;
    return code === 'banned' ? { code, message, banned: true } : { code, message };
  }
}

/** A problem that the operator can fix. Commands print its message with no stack trace. */
export class OperatorError extends Error {}

const EXAMPLES_TO_SHOW = 5;

/** For a message to the operator about what may be thousands of things. */
export function listSome(names: string[]): string {
  return (
    names.slice(0, EXAMPLES_TO_SHOW).join(', ') + (names.length > EXAMPLES_TO_SHOW ? ', …' : '')
  );
}

export function unauthorized(message = 'Please sign in again.', code = 'unauthorized'): ApiError {
  return new ApiError(401, code, message);
}

export function forbidden(message: string, code = 'forbidden'): ApiError {
  return new ApiError(403, code, message);
}

export function banned(): ApiError {
  return forbidden('This account has been banned.', 'banned');
}

export function notFound(message: string, code = 'not_found'): ApiError {
  return new ApiError(404, code, message);
}

export function conflict(message: string, code = 'conflict'): ApiError {
  return new ApiError(409, code, message);
}

export function tooLarge(message: string, code = 'too_large'): ApiError {
  return new ApiError(413, code, message);
}

export function invalid(message: string, code = 'invalid'): ApiError {
  return new ApiError(422, code, message);
}

export function tooOften(message: string, retryAfterMs: number, code = 'too_often'): ApiError {
  return new ApiError(429, code, message, Math.max(1, Math.ceil(retryAfterMs / 1000)));
}

export function unavailable(message: string, code = 'unavailable'): ApiError {
  return new ApiError(503, code, message, 5);
}

/** The system or SQLSTATE code of an error, looking through the wrappers that Drizzle adds. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : errorCode(error.cause);
}

export function isUniqueViolation(error: unknown): boolean {
  return errorCode(error) === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return errorCode(error) === '23503';
}
