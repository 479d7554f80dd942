import { MINUTE_MS } from '@nightlife/contract/limits';
import type { RateLimit } from '../plumbing/rate-limit';

/** Generous, because a whole club shares one network address. Each name has its own count. */
export function signInsPerNetwork(name: string): RateLimit {
  return {
    name,
    limit: 1200,
    windowMs: MINUTE_MS,
    message: 'Too many people are signing in from this network. Try again in a minute.',
  };
}
