import type { HostRole } from '@nightlife/contract/enums';
import type { Party, PartyEdit } from '@nightlife/contract/schemas/party';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties, partyHosts } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { conflict, forbidden, invalid, notFound } from '../../errors';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { inGoodStanding, personVisibleTo } from '../visibility/policy';
import { hostingOf, isHost } from '../listings/hosts';
import { lockVisibleParty } from '../listings/party-access';
import { inviteHost } from './invite-host';
import { settleChatAccess } from './party-chat';
import { announcePartyChange } from './party-events';
import { requireStillOn, type PartyRow } from '../listings/party-status';
import { getParty } from './party-view';

type Roles = Map<string, HostRole>;

async function findCoHosts(
  tx: Context,
  viewerId: string,
  coHosts: NonNullable<PartyEdit['coHosts']>,
): Promise<[string, HostRole][]> {
  const name = sql<string>`lower(${users.username})`;
  const wanted = coHosts.map(({ username }) => username.toLowerCase());
  const found = await tx.db
    .select({ id: users.id, name })
    .from(users)
    .where(and(inArray(name, wanted), personVisibleTo(viewerId)));
  return coHosts.map(({ username, role }) => {
    const user = found.find((candidate) => candidate.name === username.toLowerCase());
    if (!user) throw invalid(`Nobody has the username ${username}.`, 'unknown_username');
    return [user.id, role];
  });
}

export async function removeHost(tx: Context, partyId: string, userId: string): Promise<void> {
  await tx.db.delete(partyHosts).where(hostingOf(partyId, userId));
  await settleChatAccess(tx, partyId, userId);
  announcePartyChange(tx, partyId, { userIds: [userId] });
}

/** Makes the hosts match the editor's form. `party` is locked, and the editor is a host. */
export async function saveHosts(
  tx: Context,
  editorId: string,
  party: PartyRow,
  { coHosts, myRole }: Pick<PartyEdit, 'coHosts' | 'myRole'>,
): Promise<void> {
  const isCreator = editorId === party.createdBy;
  // The form lacks those whom the editor cannot see. Only a block by or of the creator drops them.
  const canBeDropped = isCreator ? inGoodStanding() : personVisibleTo(editorId);
  const hosts = await tx.db
    .select({
      userId: users.id,
      role: partyHosts.role,
      canBeDropped: sql<boolean>`${canBeDropped}`,
    })
    .from(partyHosts)
    .innerJoin(users, eq(users.id, partyHosts.userId))
    .where(eq(partyHosts.partyId, party.id));
  const current: Roles = new Map(hosts.map(({ userId, role }) => [userId, role]));
  const wanted: Roles = new Map(coHosts ? await findCoHosts(tx, editorId, coHosts) : current);
  for (const { userId, role, canBeDropped } of hosts) {
    if (!canBeDropped || userId === party.createdBy || userId === editorId)
      wanted.set(userId, role);
  }
  if (myRole) wanted.set(editorId, myRole);

  for (const userId of new Set([...current.keys(), ...wanted.keys()])) {
    const role = wanted.get(userId);
    if (role === current.get(userId)) continue;
    if (!isCreator) throw forbidden("Only the party's creator can change hosts.");
    if (!role) await removeHost(tx, party.id, userId);
    else if (!current.has(userId))
      await inviteHost(tx, party, { inviterId: editorId, userId, role });
    else {
      await tx.db.update(partyHosts).set({ role }).where(hostingOf(party.id, userId));
      await settleChatAccess(tx, party.id, userId);
    }
  }
}

export async function acceptHosting(
  context: Context,
  viewer: Actor,
  partyId: string,
): Promise<Party> {
  await transact(context, async (tx) => {
    const party = await lockVisibleParty(tx, viewer.id, partyId);
    if (await isHost(tx, party.id, viewer.id)) return;
    const accepted = await tx.db
      .update(partyHosts)
      .set({ acceptedAt: tx.clock.now() })
      .where(hostingOf(party.id, viewer.id))
      .returning();
    if (accepted.length === 0) throw notFound('You have no invitation to host this party.');
    requireStillOn(tx, party);
    await settleChatAccess(tx, party.id, viewer.id);
    announcePartyChange(tx, party.id);
  });
  return getParty(context, viewer, partyId);
}

export function leaveHosting(context: Context, viewer: Actor, partyId: string): Promise<void> {
  return transact(context, async (tx) => {
    const party = await lockVisibleParty(tx, viewer.id, partyId);
    if (party.createdBy === viewer.id) {
      throw conflict('You created this party, so you stay its host. You can cancel it.');
    }
    if (!(await tx.db.$count(partyHosts, hostingOf(party.id, viewer.id)))) return;
    await removeHost(tx, party.id, viewer.id);
    // An editor that is open still lists them, and saving it would invite them again.
    const version = party.version + 1;
    await tx.db.update(parties).set({ version }).where(eq(parties.id, party.id));
  });
}

/** For a query over `parties`: the longest-serving co-host who is not banned, or null. */
export const heirId = sql`(select ${partyHosts.userId} from ${partyHosts}
  join ${users} on ${users.id} = ${partyHosts.userId} and ${users.bannedAt} is null
  where ${partyHosts.partyId} = ${parties.id} and ${partyHosts.acceptedAt} is not null
    and ${partyHosts.userId} <> ${parties.createdBy}
  order by ${partyHosts.acceptedAt} limit 1)`;

/** Hands a party to a co-host, if it has one, and returns their id. */
export async function passToCoHost(tx: Context, party: PartyRow): Promise<string | null> {
  const [passed] = await tx.db
    .update(parties)
    // A client id is unique only among one creator's parties.
    .set({ createdBy: heirId, clientId: party.id, version: party.version + 1 })
    .where(and(eq(parties.id, party.id), sql`${heirId} is not null`))
    .returning({ to: parties.createdBy });
  return passed?.to ?? null;
}
