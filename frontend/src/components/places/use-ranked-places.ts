import type { PlaceSort } from '@nightlife/contract/rules/filters';
import { ageReading } from '@nightlife/contract/rules/reading';
import type { Place } from '@nightlife/contract/schemas/place';
import { useMemo } from 'react';
import { useArea } from '../../queries/area';
import { rankPlaces } from '../../queries/places';

/** Ages the readings by the phone's clock, offline too, and puts those that remain in order. */
export function useRankedPlaces(
  places: Place[] | undefined,
  sort: PlaceSort,
  now: number,
): Place[] {
  const area = useArea();
  return useMemo(() => {
    const aged = (places ?? []).map((place) => ageReading(place, now));
    return rankPlaces(
      aged.filter(({ latestAt }) => latestAt),
      sort,
      area,
      now,
    );
  }, [places, sort, area, now]);
}
