import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { partyHosts } from '../../db/schema/parties';
import { forbidden } from '../../errors';
import type { Actor } from '../people/actor';

export async function hostIdsOf(context: Context, partyId: string): Promise<string[]> {
  const hosts = await context.db
    .select({ userId: partyHosts.userId })
    .from(partyHosts)
    .where(and(eq(partyHosts.partyId, partyId), isNotNull(partyHosts.acceptedAt)));
  return hosts.map(({ userId }) => userId);
}

export function hostingOf(partyId: string, userId: string): SQL | undefined {
  return and(eq(partyHosts.partyId, partyId), eq(partyHosts.userId, userId));
}

export async function isHost(tx: Context, partyId: string, userId: string): Promise<boolean> {
  return (await hostIdsOf(tx, partyId)).includes(userId);
}

export async function requireHost(context: Context, viewer: Actor, partyId: string): Promise<void> {
  if (!(await isHost(context, partyId, viewer.id))) {
    throw forbidden('Only the hosts of this party can do that.');
  }
}
