import { z } from 'zod';
import { PHOTO_SIZES } from '../enums';
import { idParams, listOf, mediaKey, pageQuery } from '../schemas/common';
import { feedView, likeState, post, postInput } from '../schemas/post';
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
    response: listOf(post).extend({ radarPostsElsewhere: z.boolean().optional() }),
  },
  'GET /feed/hot': {
    summary: 'List the busiest venues of a view',
    access: 'member',
    query: feedView,
    response: listOf(hotVenue),
  },
} as const satisfies EndpointTable;
