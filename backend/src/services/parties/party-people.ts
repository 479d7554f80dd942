import type { RsvpStatus } from '@nightlife/contract/enums';
import type { PartyHost } from '@nightlife/contract/schemas/party';
import type { Person, RelatedPerson } from '@nightlife/contract/schemas/person';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { firstRows } from '../../db/first-rows';
import { parties, partyHosts, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { friendshipWith, viewerFriendship } from '../people/friendship-column';
import { personColumns } from '../people/person-columns';
import { guestVisibleTo } from '../visibility/guests';
import { personVisibleTo, type UserRef } from '../visibility/policy';
import { friendIds } from '../visibility/radar-members';

/* Columns for a query over `parties`: its people, as one viewer may know them. */

/**
 * The faces are the first to say Going. The latest would change with every RSVP, and so pass the
 * whole guest list before anyone who kept the page open.
 */
export const FACES = 12;

function personList<Item>(more: Record<string, SQLWrapper>, from: SQL, order: SQL): SQL<Item[]> {
  const fields = Object.entries({ ...personColumns, ...more }).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  return sql`(select coalesce(
    json_agg(json_build_object(${sql.join(fields, sql`, `)}) order by ${order}), '[]') from ${from})`;
}

const isGoing = sql`${rsvps.partyId} = ${parties.id} and ${rsvps.status} = 'going'`;
const inTurn = sql`${rsvps.updatedAt}, ${rsvps.userId}`;

export function rsvpOf(viewerId: UserRef): SQL<RsvpStatus | null> {
  return sql`(select ${rsvps.status} from ${rsvps}
    where ${rsvps.partyId} = ${parties.id} and ${rsvps.userId} = ${viewerId})`;
}

export function friendsGoing(viewerId: UserRef): SQL<Person[]> {
  const friends = sql`${rsvps} join ${users} on ${users.id} = ${rsvps.userId}
    where ${isGoing} and ${rsvps.userId} = any(array${friendIds(viewerId)})
      and ${guestVisibleTo(viewerId, parties.id)}`;
  return personList({}, friends, inTurn);
}

export function facesFor(viewerId: UserRef): SQL<RelatedPerson[]> {
  const first = sql`(select * from ${rsvps} where ${isGoing}
      order by ${inTurn} limit ${firstRows(FACES)}) as ${rsvps}
    join ${users} on ${users.id} = ${rsvps.userId}
    left join ${friendships} on ${viewerFriendship(viewerId)}
    where ${guestVisibleTo(viewerId, parties.id)}`;
  return personList({ friendship: friendshipWith(viewerId) }, first, inTurn);
}

/** When the last of the faces said Going. Null while there is room for more. */
export const lastFaceSince: SQL<Date | null> = sql`(select ${rsvps.updatedAt} from ${rsvps}
  where ${isGoing} order by ${rsvps.updatedAt}
  offset ${sql.raw(String(FACES - 1))} limit ${firstRows(1)})`.mapWith(rsvps.updatedAt);

export type HostRow = Person & Omit<PartyHost, 'person'>;

export function hostsFor(viewerId: UserRef): SQL<HostRow[]> {
  const hosts = sql`${partyHosts} join ${users} on ${users.id} = ${partyHosts.userId}
    where ${partyHosts.partyId} = ${parties.id} and ${personVisibleTo(viewerId)}`;
  const hosting = { role: partyHosts.role, accepted: sql`${partyHosts.acceptedAt} is not null` };
  return personList(hosting, hosts, sql`${partyHosts.acceptedAt}, ${users.username}`);
}

const hostIds = sql`select ${partyHosts.userId} from ${partyHosts}
  where ${partyHosts.partyId} = ${parties.id}`;
export const acceptedHostIds = sql`array(${hostIds} and ${partyHosts.acceptedAt} is not null)`;
/** Invited hosts too. */
export const allHostIds = sql<string[]>`array(${hostIds})`;
