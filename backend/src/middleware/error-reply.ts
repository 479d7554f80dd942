import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { ApiError, errorCode, invalid, tooLarge, unavailable } from '../errors';

/** Network failures, a full disk, and SQLSTATEs for connections, deadlocks, resources and shutdowns. */
const OUTAGE = /^(E(CONN|PIPE|TIMEDOUT|NOSPC|NOTFOUND|HOSTUNREACH)|08|40P01|53|57)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    OUTAGE.test(errorCode(error) ?? '') ||
    /Connection terminated|not queryable|timeout exceeded/.test(error.message) ||
    isOutage(error.cause)
  );
}

/** Anything unforeseen is logged here, and reaches the client with no detail. */
export function toApiError(context: Context, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return tooLarge('That is too large to send.');
  if (status < 500) return invalid('The request could not be read.');

  context.log.error({ err: error }, 'a request failed');
  return isOutage(error)
    ? unavailable('The server cannot do that just now. Try again in a moment.')
    : new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function sendError(reply: FastifyReply, error: ApiError): void {
  if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
  void reply
    .code(error.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(error));
}
