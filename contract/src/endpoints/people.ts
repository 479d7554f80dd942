import { me, privacySettings } from '../schemas/account';
import { activity, activitySeenInput } from '../schemas/activity';
import { idParams, listOf, pageQuery, searchQuery, userIdParams } from '../schemas/common';
import { friendship, person, profile, relatedPerson } from '../schemas/person';
import { post } from '../schemas/post';
import { friendBell, friendSuggestion, radar, radarOptions, radarParams } from '../schemas/radar';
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
    summary: "List a person's posts. A stranger gets the named ones that are 6 to 24 hours old",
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
  'PUT /friends/:userId/bell': {
    summary: 'Choose whether to be alerted when a friend is out',
    access: 'member',
    params: userIdParams,
    body: friendBell,
  },
  'GET /friend-requests': {
    summary: 'List the friend requests that wait for an answer, newest first',
    access: 'member',
    query: pageQuery,
    response: listOf(person),
  },
  'GET /friend-suggestions': {
    summary: 'Suggest people from ended parties at which both were listed',
    access: 'member',
    response: listOf(friendSuggestion),
  },
  'PUT /me/privacy': {
    summary: 'Change privacy settings',
    access: 'member',
    body: privacySettings.partial(),
    response: me,
  },
  'GET /activity': {
    summary: 'List the last 30 days of activity, newest first',
    access: 'member',
    response: activity,
  },
  'PUT /activity/seen': {
    summary: 'Mark activity up to a time as read',
    access: 'member',
    body: activitySeenInput,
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
