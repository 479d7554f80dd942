import type { PartyHost } from '@nightlife/contract/schemas/party';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { firstRows } from '../../db/first-rows';
import { prepared } from '../../db/prepared';
import { partyHosts, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { friendshipWith, viewerFriendship } from '../people/friendship-column';
import { personColumns } from '../people/person-columns';
import { friendIds } from '../visibility/radar-members';
import { personVisibleTo, viewerPlaceholder } from '../visibility/policy';

const ATTENDEES_SHOWN = 12;
/** Leaves room for those whom the viewer cannot see. */
const ATTENDEES_READ = 3 * ATTENDEES_SHOWN;

const party = sql.placeholder('partyId');

const selectHosts = prepared((db) =>
  db
    .select({
      person: personColumns,
      role: partyHosts.role,
      accepted: sql<boolean>`${partyHosts.acceptedAt} is not null`,
    })
    .from(partyHosts)
    .innerJoin(users, eq(users.id, partyHosts.userId))
    .where(and(eq(partyHosts.partyId, party), personVisibleTo(viewerPlaceholder)))
    .orderBy(partyHosts.acceptedAt, users.username),
);

/** Invitations are left out, except for a host and for the person invited. */
export async function listHosts(
  context: Context,
  viewerId: string,
  partyId: string,
): Promise<PartyHost[]> {
  const hosts = await selectHosts(context.db).execute({ viewerId, partyId });
  const viewerIsHost = hosts.some(({ person, accepted }) => accepted && person.id === viewerId);
  return hosts.filter(({ person, accepted }) => accepted || viewerIsHost || person.id === viewerId);
}

const latestGoing = (where: SQL): SQL => sql`(
  select ${rsvps.userId}, ${rsvps.updatedAt} from ${rsvps}
  where ${rsvps.partyId} = ${party} and ${rsvps.status} = 'going' and ${where}
  order by ${rsvps.updatedAt} desc limit ${firstRows(ATTENDEES_READ)})`;

// Friends and others are picked apart, so that the whole guest list is never sorted.
const selectAttendees = prepared((db) =>
  db
    .select({ ...personColumns, friendship: friendshipWith(viewerPlaceholder) })
    .from(users)
    .innerJoin(
      sql`(${latestGoing(sql`${rsvps.userId} = any(array${friendIds(viewerPlaceholder)})`)}
        union ${latestGoing(sql`true`)}) as picked`,
      sql`picked.user_id = ${users.id}`,
    )
    .leftJoin(friendships, viewerFriendship(viewerPlaceholder))
    .where(personVisibleTo(viewerPlaceholder))
    .orderBy(desc(sql`${friendships.state} = 'friends' is true`), sql`picked.updated_at desc`)
    .limit(ATTENDEES_SHOWN),
);

export function listAttendees(
  context: Context,
  viewerId: string,
  partyId: string,
): Promise<RelatedPerson[]> {
  return selectAttendees(context.db).execute({ viewerId, partyId });
}
