import type { FastifyRequest } from 'fastify';
import { isLoopback } from '../config';
import { perServer, type Context } from '../context';
import { forbidden } from '../errors';
import { isSameSecret, randomToken } from '../services/plumbing/ids';

/** Dev routes let anyone sign in as anyone, so off loopback they need this key. */
export const devKeyOf = perServer(({ config }) =>
  isLoopback(config.HOST) ? null : (config.DEV_KEY ?? randomToken(12)),
);

export function requireDevKey(context: Context, request: FastifyRequest): void {
  const key = devKeyOf(context);
  if (key && !isSameSecret(String(request.headers['x-dev-key']), key)) {
    throw forbidden('Send the key that the server printed at start as X-Dev-Key.', 'dev_key');
  }
}
