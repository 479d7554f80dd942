import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { parties, partyHosts } from '../../db/schema/parties';
import { forbidden, notFound } from '../../errors';
import type { Actor } from '../visibility/actor';
import { NO_SUCH_PARTY, partyVisibleTo } from './party-access';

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
  const isVisible = and(eq(parties.id, partyId), partyVisibleTo(viewer.id));
  if (!(await context.db.$count(parties, isVisible))) throw notFound(NO_SUCH_PARTY);
  throw forbidden('Only the hosts of this party can do that.');
}
