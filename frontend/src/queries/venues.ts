import { MINUTE_MS } from '@nightlife/contract/limits';
import { NO_READING, type Reading } from '@nightlife/contract/rules/reading';
import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { ApiError } from '../services/api/api-error';
import { request } from '../services/api/request';
import { onLiveEvent } from '../services/connection/live-events';
import { patchQueries, queryClient, refreshQueries } from './query-client';
import { describeSavedQuery } from './saved-queries';
import { useWatched } from './watched';

const venueKeys = {
  details: ['venues', 'one'],
  one: (venueId: string) => ['venues', 'one', venueId],
};

/** A venue with its summary, live. */
export function useVenue(venueId: string | undefined): UseQueryResult<VenueDetail> {
  useWatched('venue', venueId);
  return useQuery({
    queryKey: venueKeys.one(venueId ?? ''),
    queryFn: () => request('GET /venues/:id', { params: { id: venueId ?? '' } }),
    enabled: !!venueId,
    // Posts also leave the summary by growing old, which no event announces.
    refetchInterval: 5 * MINUTE_MS,
  });
}

/** What the venue's crowd says, live. `ReadingLine` shows it, and ages it. */
export function useVenueReading(venueId: string | undefined): Reading | undefined {
  return useVenue(venueId).data?.reading;
}

const refreshDetails = (): Promise<void> => refreshQueries({ queryKey: venueKeys.details });

function patchVenue(venueId: string, changes: Partial<VenueDetail>): void {
  patchQueries<VenueDetail>({ queryKey: venueKeys.one(venueId) }, (venue) => ({
    ...venue,
    ...changes,
  }));
}

/** Leaves the query as a fetch would: its page then says that the venue is gone. */
function markVenueGone(venueId: string): void {
  const error = new ApiError({ status: 404, code: 'not_found', message: t('venue.gone') });
  const query = queryClient.getQueryCache().find({ queryKey: venueKeys.one(venueId) });
  query?.setState({ data: undefined, error, status: 'error' });
}

/** Release 1.1.0 saved only the latest post's tags, which make a reading of one voice. */
function upgrade(old: VenueDetail): VenueDetail {
  const { occupancy, vibe, latestAt } = old.summary;
  const oneVoice = { occupancy, vibe, latestAt, peopleCount: 1, agreeCount: 1, peopleByAge: [1] };
  const reading = latestAt ? { ...NO_READING, ...oneVoice } : NO_READING;
  const unknown = { website: null, openingHours: null, opening: null };
  return { ...old, ...unknown, reading, friends: [], usual: [] };
}

export function wireVenues(): void {
  describeSavedQuery(venueKeys.details, {
    version: 2,
    upgrade,
    shape: { name: 'string', summary: {}, reading: {}, friends: [{}], usual: [{}] },
  });
  onLiveEvent('venue.now', ({ venueId, ...now }) => patchVenue(venueId, now));
  onLiveEvent('venue.changed', ({ venueId, venue }) =>
    venue ? patchVenue(venueId, venue) : markVenueGone(venueId),
  );
  onLiveEvent('person.changed', refreshDetails);
  onLiveEvent('radar.changed', refreshDetails);
}
