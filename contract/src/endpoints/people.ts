import { idParams, listOf, pageQuery, searchQuery, userIdParams } from '../schemas/common';
import { friendship, person, profile, relatedPerson } from '../schemas/person';
import { post } from '../schemas/post';
import { radar, radarOptions, radarParams } from '../schemas/radar';
import type { EndpointTable } from './endpoint';

export const peopleEndpoints = {
  'GET /users': {
    summary: 'Search people by name or username',
    access: 'member',
    query: searchQuery,
    response: listOf(relatedPerson),
  },
  'GET /users/:id': {
    summary: 'Get a profile',
    access: 'member',
    params: idParams,
    response: profile,
  },
  'GET /users/:id/posts': {
    summary: "List a person's posts",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: listOf(post),
  },
  'PUT /friends/:userId': {
    summary: 'Ask to be friends, or accept',
    access: 'member',
    params: userIdParams,
    response: friendship,
  },
  'DELETE /friends/:userId': {
    summary: 'Decline, withdraw or end a friendship',
    access: 'member',
    params: userIdParams,
    response: friendship,
  },
  'GET /blocks': {
    summary: 'List blocked people',
    access: 'member',
    query: pageQuery,
    response: listOf(person),
  },
  'PUT /blocks/:userId': {
    summary: 'Block a person',
    access: 'member',
    params: userIdParams,
  },
  'DELETE /blocks/:userId': {
    summary: 'Unblock a person',
    access: 'member',
    params: userIdParams,
  },
  'GET /radar': {
    summary: 'Get My Radar',
    access: 'member',
    response: radar,
  },
  'PUT /radar/:kind/:id': {
    summary: 'Add a person or venue to My Radar',
    access: 'member',
    params: radarParams,
    body: radarOptions.nullish(),
  },
  'DELETE /radar/:kind/:id': {
    summary: 'Take a person or venue off My Radar',
    access: 'member',
    params: radarParams,
  },
} as const satisfies EndpointTable;
