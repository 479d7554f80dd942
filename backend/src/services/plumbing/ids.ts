import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context';

/** No row has this id, and it sorts before every other. */
export const NIL_ID = '00000000-0000-0000-0000-000000000000';

export function newId(): string {
  return randomUUID();
}

/** An unguessable string that is safe in a URL. */
export function randomToken(bytes = 24): string {
  return randomBytes(bytes).toString('base64url');
}

/** A hash that cannot be reversed by guessing without the server's secret. */
export function keyedHash(context: Pick<Context, 'secret'>, purpose: string, text: string): string {
  return createHmac('sha256', context.secret).update(`${purpose}\n${text}`).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
