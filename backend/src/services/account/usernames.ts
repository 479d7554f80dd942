import { randomInt } from 'node:crypto';
import anyAscii from 'any-ascii';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { lockKey } from '../plumbing/transact';

/** A free username that resembles the display name. It stays free until `tx` ends. */
export async function generateUsername(tx: Context, displayName: string): Promise<string> {
  // Symbols go first, or an emoji would be spelled out.
  const spelled = anyAscii(displayName.replace(/[^\p{L}\p{M}\p{N}_]/gu, ''));
  const letters = spelled.toLowerCase().replace(/\W/g, '').slice(0, 20);
  const stem = letters.length >= 3 ? letters : 'guest';
  await lockKey(tx, `username:${stem}`);
  for (let digits = 1; ; digits++) {
    const candidate = digits === 1 ? stem : `${stem}${randomInt(10 ** Math.min(digits, 9))}`;
    const taken = await tx.db.$count(users, sql`lower(${users.username}) = ${candidate}`);
    if (!taken) return candidate;
  }
}
