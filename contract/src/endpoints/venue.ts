import { idParams, listOf, pageQuery, pointQuery, searchQuery } from '../schemas/common';
import { partyCard } from '../schemas/party';
import { post } from '../schemas/post';
import {
  city,
  localVenues,
  localVenuesInput,
  nearbyVenue,
  venue,
  venueDetail,
  venueInput,
} from '../schemas/venue';
import type { EndpointTable } from './endpoint';

export const venueEndpoints = {
  'GET /cities': {
    summary: "Search the world's cities, name the one nearest a point, or list those busy now",
    access: 'member',
    query: searchQuery.extend(pointQuery.shape),
    response: listOf(city),
  },
  'GET /venues': {
    summary: 'List the venues within 25 km, or search all, nearest first',
    access: 'member',
    query: searchQuery.extend(pointQuery.shape),
    response: listOf(nearbyVenue),
  },
  'POST /venues/local': {
    summary: 'Download the venues of a Local area in parts, but for those already held',
    access: 'member',
    body: localVenuesInput,
    response: localVenues,
  },
  'POST /venues': {
    summary: 'Add a missing venue',
    access: 'member',
    body: venueInput,
    response: venue,
  },
  'GET /venues/:id': {
    summary: 'Get a venue with its live summary',
    access: 'member',
    params: idParams,
    response: venueDetail,
  },
  'GET /venues/:id/posts': {
    summary: "List a venue's posts of the last 24 hours",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: listOf(post),
  },
  'GET /venues/:id/parties': {
    summary: "List a venue's upcoming parties",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: listOf(partyCard),
  },
} as const satisfies EndpointTable;
