import type { City } from '@nightlife/contract/schemas/venue';
import type { Context } from '../../context';
import { nearestCity } from '../geo/cities';
import type { Actor } from '../visibility/actor';
import { listHotVenues } from './hot-venues';

/** The cities of the world's hottest venues, hottest first. */
export async function listBusyCities(context: Context, viewer: Actor): Promise<City[]> {
  const { items } = await listHotVenues(context, viewer, { scope: 'global' });
  const cities = items.map(({ venue }) => nearestCity(venue));
  return [...new Map(cities.map((city) => [`${city.lat} ${city.lng}`, city])).values()];
}
