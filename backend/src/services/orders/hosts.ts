import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { partyHosts } from '../../db/schema/parties';
import { forbidden } from '../../errors';
import type { Viewer } from '../auth/viewer';

export async function hostIdsOf(context: Context, partyId: string): Promise<string[]> {
  const hosts = await context.db
    .select({ userId: partyHosts.userId })
    .from(partyHosts)
    .where(and(eq(partyHosts.partyId, partyId), isNotNull(partyHosts.acceptedAt)));
  return hosts.map(({ userId }) => userId);
}

export async function requireHost(
  context: Context,
  viewer: Viewer,
  partyId: string,
): Promise<void> {
  const hostIds = await hostIdsOf(context, partyId);
  if (!hostIds.includes(viewer.id)) throw forbidden('Only the hosts of this party can do that.');
}
