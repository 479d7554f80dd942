import { endpoints, type EndpointKey } from '@nightlife/contract/endpoints';
import type { Endpoint } from '@nightlife/contract/endpoints/endpoint';
import { latitude, longitude } from '@nightlife/contract/schemas/common';
import { z } from 'zod';

export const nearBody = z.object({ lat: latitude, lng: longitude });

/** True for every GET whose query takes a position. */
export function hasNearForm(key: EndpointKey): boolean {
  const { query }: Endpoint = endpoints[key];
  if (!query || !key.startsWith('GET ')) return false;
  const { properties = {} } = z.toJSONSchema(query, { io: 'input', unrepresentable: 'any' });
  return 'lat' in properties && 'lng' in properties;
}
