import { distanceM, type Position } from '@nightlife/contract/rules/distance';
import {
  alternativeVenues,
  errorOf,
  suggestVenue,
  withoutRepeats,
} from '@nightlife/contract/rules/suggest-venue';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useNearbyVenues, type KnownVenue } from '../../queries/local-venues';
import { goingList, useVenuesOfMyPartiesNow } from '../../queries/party-lists';
import type { EarlierPost } from '../../queries/posting';
import { useVenue } from '../../queries/venues';

/** A suggestion stays, so it waits this long for a close fix and for the lists to be refreshed. */
const PATIENCE_MS = 1000;
const CLOSE_FIX_M = 50;
const CHOICES_WITHOUT_FIX = 2;

interface PostVenue {
  venue: KnownVenue | undefined;
  /** Other venues that the user may be at. */
  alternatives: KnownVenue[];
  isLoading: boolean;
  choose: (venue: KnownVenue) => void;
}

/** Ignores a fix's drift, so that the choices do not change places under a finger. */
function useSteadyPosition(position: Position | null, isHeld: boolean): Position | null {
  const [steady, setSteady] = useState(position);
  const isDrift = isHeld && steady && position && distanceM(steady, position) <= errorOf(position);
  if (isDrift) return steady;
  if (steady !== position) setSteady(position);
  return position;
}

function useHasWaited(hasBegun: boolean): boolean {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    if (!hasBegun) return;
    const timer = setTimeout(setWaited, PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, [hasBegun]);
  return hasWaited;
}

/** The venue that the user came from, or else the likeliest. Once shown, only they change it. */
export function usePostVenue(
  cameFromId: string | undefined,
  fix: Position | null,
  tonight: EarlierPost[],
): PostVenue {
  const [venue, choose] = useState<KnownVenue>();
  const position = useSteadyPosition(fix, venue !== undefined);
  const cameFrom = useVenue(cameFromId);
  const nearby = useNearbyVenues(position);
  const partyVenues = useVenuesOfMyPartiesNow();
  const isRefreshing = useIsFetching({ queryKey: goingList.queryKey }) > 0 || nearby.isLoading;
  const hasWaited = useHasWaited(position !== null && !venue);

  const familiar = withoutRepeats([...tonight.map((post) => post.venue), ...partyVenues]);
  const around = position && { position, familiar, nearest: nearby.venues };
  const isInformed = !isRefreshing && (position?.accuracyM ?? 0) <= CLOSE_FIX_M;
  const isReady = !cameFrom.isLoading && (isInformed || hasWaited);
  if (!venue) {
    const suggested = cameFrom.data ?? (around && isReady ? suggestVenue(around) : undefined);
    if (suggested) choose(suggested);
  }

  const alternatives = around
    ? alternativeVenues(around, venue)
    : familiar.filter(({ id }) => id !== venue?.id).slice(0, CHOICES_WITHOUT_FIX);
  return { venue, alternatives, isLoading: !isReady || nearby.isLoading, choose };
}
