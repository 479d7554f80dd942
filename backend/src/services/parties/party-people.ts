import type { PartyHost } from '@nightlife/contract/schemas/party';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import { and, desc, eq, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { partyHosts, rsvps } from '../../db/schema/parties';
import { friendships } from '../../db/schema/relationships';
import { users } from '../../db/schema/users';
import { friendshipWith, viewerFriendship } from '../people/friendship-column';
import { personColumns } from '../people/person-columns';
import { personVisibleTo } from '../visibility/policy';

const ATTENDEES_SHOWN = 12;

/** Invitations are left out, except for a host and for the person invited. */
export async function listHosts(
  context: Context,
  viewerId: string,
  partyId: string,
): Promise<PartyHost[]> {
  const hosts = await context.db
    .select({
      person: personColumns,
      role: partyHosts.role,
      accepted: sql<boolean>`${partyHosts.acceptedAt} is not null`,
    })
    .from(partyHosts)
    .innerJoin(users, eq(users.id, partyHosts.userId))
    .where(and(eq(partyHosts.partyId, partyId), personVisibleTo(viewerId)))
    .orderBy(partyHosts.acceptedAt, users.username);
  const viewerIsHost = hosts.some(({ person, accepted }) => accepted && person.id === viewerId);
  return hosts.filter(({ person, accepted }) => accepted || viewerIsHost || person.id === viewerId);
}

/** Friends and others are read apart, so that neither read sorts the whole guest list. */
export async function listAttendees(
  context: Context,
  viewerId: string,
  partyId: string,
): Promise<RelatedPerson[]> {
  const latestGoing = (where: SQL): Promise<RelatedPerson[]> =>
    context.db
      .select({ ...personColumns, friendship: friendshipWith(viewerId) })
      .from(rsvps)
      .innerJoin(users, eq(users.id, rsvps.userId))
      .leftJoin(friendships, viewerFriendship(viewerId))
      .where(
        and(
          eq(rsvps.partyId, partyId),
          eq(rsvps.status, 'going'),
          personVisibleTo(viewerId),
          where,
        ),
      )
      .orderBy(desc(rsvps.updatedAt))
      .limit(ATTENDEES_SHOWN);

  const friends = await latestGoing(eq(friendships.state, 'friends'));
  const others = await latestGoing(
    notInArray(
      rsvps.userId,
      friends.map(({ id }) => id),
    ),
  );
  return [...friends, ...others].slice(0, ATTENDEES_SHOWN);
}
