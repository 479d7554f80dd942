import { z } from 'zod';
import { PHOTO_SIZES } from '../enums';
import { idParams, listOf, mediaKey, pageQuery, pointQuery } from '../schemas/common';
import { person } from '../schemas/person';
import { nearbyPlace, place, placesQuery } from '../schemas/place';
import { feedView, likeState, loosen, post, postEdit, postInput } from '../schemas/post';
import { hotVenue } from '../schemas/venue';
import type { EndpointTable } from './endpoint';

export const feedEndpoints = {
  'POST /media': {
    summary: 'Upload a photo as the multipart field "file"',
    access: 'account',
    response: z.object({ key: mediaKey }),
  },
  'GET /media/:key': {
    summary: 'Get a photo as JPEG',
    access: 'public',
    params: z.object({ key: mediaKey }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
  },
  'DELETE /media/:key': {
    summary: 'Take back an own upload that nothing uses. Any other key is left as it is',
    access: 'account',
    params: z.object({ key: mediaKey }),
  },
  'POST /posts': {
    summary: 'Post a tagged photo',
    access: 'member',
    body: postInput,
    response: post,
  },
  'GET /posts/:id': {
    summary: 'Get a post',
    access: 'member',
    params: idParams,
    response: post,
  },
  'PUT /posts/:id': {
    summary: 'Take the name off an own post',
    access: 'member',
    params: idParams,
    body: postEdit,
    response: post,
  },
  'DELETE /sent-posts/:id': {
    summary: 'Withdraw an own post by its clientId, whether or not it has arrived yet',
    access: 'member',
    params: idParams,
  },
  'GET /posts/:id/likes': {
    summary: 'List who liked an own post, latest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: listOf(person),
  },
  'DELETE /posts/:id': {
    summary: 'Delete an own post',
    access: 'member',
    params: idParams,
  },
  'PUT /posts/:id/like': {
    summary: 'Like a post',
    access: 'member',
    params: idParams,
    response: likeState,
  },
  'DELETE /posts/:id/like': {
    summary: 'Take a like back',
    access: 'member',
    params: idParams,
    response: likeState,
  },
  'GET /feed': {
    summary: 'List the posts of the last 24 hours, newest first',
    access: 'member',
    query: feedView.safeExtend(pageQuery.shape),
    response: listOf(post).extend({ radarPostsElsewhere: z.boolean().optional(), loosen }),
  },
  'GET /feed/hot': {
    summary: 'List the busiest venues of a view',
    access: 'member',
    query: feedView,
    response: listOf(hotVenue),
  },
  'GET /places': {
    summary: 'List the venues that have a reading, hottest or nearest first',
    access: 'member',
    query: placesQuery,
    response: listOf(place).extend({ loosen }),
  },
  'GET /places/nearby': {
    summary: 'List the nearest venues that have no reading',
    access: 'member',
    query: pointQuery.required(),
    response: listOf(nearbyPlace),
  },
} as const satisfies EndpointTable;
