import { presenceAt, type Position } from '@nightlife/contract/rules/distance';
import { useState } from 'react';
import { useNearbyVenues, useVenue, type KnownVenue } from '../../queries/venues';

interface PostVenue {
  venue: KnownVenue | undefined;
  isLoading: boolean;
  choose: (venue: KnownVenue) => void;
}

/** The venue that the user chose, or the one they came from, or the nearest that they can be at. */
export function usePostVenue(cameFromId: string | undefined, position: Position | null): PostVenue {
  const [chosen, choose] = useState<KnownVenue>();
  const cameFrom = useVenue(cameFromId);
  const nearby = useNearbyVenues(position);

  const [nearest] = nearby.venues;
  const isAtNearest = nearest && position && presenceAt(nearest, position) !== 'too_far';
  const suggested = cameFrom.data ?? (isAtNearest && !cameFrom.isLoading ? nearest : undefined);
  return { venue: chosen ?? suggested, isLoading: cameFrom.isLoading || nearby.isLoading, choose };
}
