import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { partyHosts } from '../../db/schema/parties';
import { forbidden } from '../../errors';
import type { Actor } from '../visibility/actor';
import { requireVisibleParty } from './party-access';

const selectHostIds = prepared((db) =>
  db
    .select({ userId: partyHosts.userId })
    .from(partyHosts)
    .where(
      and(eq(partyHosts.partyId, sql.placeholder('partyId')), isNotNull(partyHosts.acceptedAt)),
    ),
);

export async function hostIdsOf(context: Context, partyId: string): Promise<string[]> {
  const hosts = await selectHostIds(context.db).execute({ partyId });
  return hosts.map(({ userId }) => userId);
}

export function hostingOf(partyId: string, userId: string): SQL | undefined {
  return and(eq(partyHosts.partyId, partyId), eq(partyHosts.userId, userId));
}

export async function isHost(tx: Context, partyId: string, userId: string): Promise<boolean> {
  return (await hostIdsOf(tx, partyId)).includes(userId);
}

export async function requireHost(context: Context, viewer: Actor, partyId: string): Promise<void> {
  if (await isHost(context, partyId, viewer.id)) return;
  await requireVisibleParty(context, viewer.id, partyId);
  throw forbidden('Only the hosts of this party can do that.');
}
