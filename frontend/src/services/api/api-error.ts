import { t } from 'i18next';

interface ApiErrorDetails {
  /** 0 when no reply came. */
  status: number;
  code: string;
  message: string;
  banned?: boolean;
  /** From `Retry-After`, in milliseconds on the server's clock. */
  retryAt?: number;
}

/** A request that did not succeed. Its message is fit to show a user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly banned: boolean;
  readonly retryAt: number | undefined;

  constructor({ status, code, message, banned = false, retryAt }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.banned = banned;
    this.retryAt = retryAt;
  }

  /** The server was out of reach, or failed. */
  get isOutage(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** True when the same request may well succeed later, unchanged. */
  get isTemporary(): boolean {
    return this.isOutage || [401, 408, 429].includes(this.status);
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** The server says that the thing is missing, or not the viewer's to see. */
export function isGone(error: unknown): boolean {
  return hasStatus(error, 403) || hasStatus(error, 404);
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('connection.unexpected');
}
