import type { Point } from '@nightlife/contract/rules/distance';
import { invalid } from '../errors';
import { listBusyCities } from '../services/feed/busy-cities';
import { nearestCity, searchCities } from '../services/geo/cities';
import { addVenue } from '../services/venues/add-venue';
import { correctVenue, listAddedVenues, removeVenue } from '../services/moderation/moderate-venues';
import { searchVenues } from '../services/venues/search-venues';
import { getVenueDetail, listVenuePosts } from '../services/places/venue-detail';
import { route } from './route';

function pointOf({ lat, lng }: Partial<Point>): Point | null {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== lng) throw invalid('Give both lat and lng, or neither.');
  return null;
}

export const venueRoutes = [
  route('GET /cities', async ({ context, viewer, query }) => {
    const point = pointOf(query);
    if (query.q) return { items: searchCities(query.q), nextCursor: null };
    const items = point ? [nearestCity(point)] : await listBusyCities(context, viewer);
    return { items, nextCursor: null };
  }),
  route('GET /venues', ({ context, query }) =>
    searchVenues(context, { text: query.q, centre: pointOf(query), cursor: query.cursor }),
  ),
  route('POST /venues', ({ context, viewer, body }) => addVenue(context, viewer, body)),
  route('GET /venues/:id', ({ context, viewer, params }) =>
    getVenueDetail(context, viewer, params.id),
  ),
  route('GET /venues/:id/posts', ({ context, viewer, params, query }) =>
    listVenuePosts(context, viewer, params.id, query.cursor),
  ),
  route('GET /added-venues', ({ context, query }) => listAddedVenues(context, query)),
  route('PUT /venues/:id', ({ context, viewer, params, body }) =>
    correctVenue(context, viewer, params.id, body),
  ),
  route('DELETE /venues/:id', ({ context, viewer, params }) =>
    removeVenue(context, viewer, params.id),
  ),
];
