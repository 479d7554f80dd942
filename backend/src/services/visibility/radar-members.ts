import { sql, type SQL } from 'drizzle-orm';
import { friendships, radarVenues } from '../../db/schema/relationships';
import type { UserRef } from './policy';

/** The most people, and the most venues, that one Radar holds. */
export const RADAR_CAPACITY = 500;

export function friendIds(userId: UserRef): SQL {
  return sql`(select ${friendships.otherId} from ${friendships}
    where ${friendships.userId} = ${userId} and ${friendships.state} = 'friends')`;
}

export function radarVenueIds(userId: UserRef): SQL {
  return sql`(select ${radarVenues.venueId} from ${radarVenues}
    where ${radarVenues.userId} = ${userId})`;
}
