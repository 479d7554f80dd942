import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Point } from '@nightlife/contract/rules/distance';
import { invalid } from '../errors';
import { nearestCity } from '../services/geo/nearest-city';
import { searchCities } from '../services/geo/cities';
import { listBusyCities, listPlaces } from '../services/places/list-places';
import { listNearbyPlaces } from '../services/places/nearby-places';
import { listVenuePosts } from '../services/posts/venue-posts';
import { addVenue } from '../services/venues/add-venue';
import { getLocalVenues } from '../services/venues/cell-venues';
import { correctVenue, listAddedVenues, removeVenue } from '../services/moderation/moderate-venues';
import { searchVenues } from '../services/venues/search-venues';
import { getVenueDetail } from '../services/places/venue-detail';
import { RawBody, route } from './route';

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
  route('POST /venues/local', async ({ context, body, request, reply }) => {
    const download = await getLocalVenues(context, body);
    if (!request.headers['accept-encoding']?.includes('gzip')) return download;
    reply.header('content-encoding', 'gzip');
    return new RawBody(await promisify(gzip)(JSON.stringify(download)));
  }),
  route('GET /places', ({ context, viewer, query }) => listPlaces(context, viewer, query)),
  route('GET /places/nearby', async ({ context, viewer, query }) => ({
    items: await listNearbyPlaces(context, viewer, query),
    nextCursor: null,
  })),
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
