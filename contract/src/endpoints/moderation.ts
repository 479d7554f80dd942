import { idParams, listOf, pageQuery, searchQuery, userIdParams } from '../schemas/common';
import {
  bannedPerson,
  hiddenItem,
  hostAwaitingApproval,
  reportInput,
  reportedItem,
  resolutionInput,
} from '../schemas/moderation';
import { venue, venueInput } from '../schemas/venue';
import type { EndpointTable } from './endpoint';

export const moderationEndpoints = {
  'POST /reports': {
    summary: 'Report a post, message, person or party. Reporting a person also blocks them',
    access: 'member',
    body: reportInput,
  },
  'GET /reports': {
    summary: 'List reported items, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: listOf(reportedItem),
  },
  'POST /reports/:id/resolution': {
    summary: 'Hide the item, dismiss its reports, or ban its author',
    access: 'moderator',
    params: idParams,
    body: resolutionInput,
  },
  'GET /hidden-items': {
    summary: 'List what moderators hid and can restore, newest first',
    access: 'moderator',
    query: pageQuery,
    response: listOf(hiddenItem),
  },
  'DELETE /hidden-items/:id': {
    summary: 'Show a hidden post, message, person or party again',
    access: 'moderator',
    params: idParams,
  },
  'GET /bans': {
    summary: 'List banned people',
    access: 'moderator',
    query: pageQuery,
    response: listOf(bannedPerson),
  },
  'DELETE /bans/:userId': {
    summary: 'Lift a ban',
    access: 'moderator',
    params: userIdParams,
  },
  'POST /held-parties/:id/cancel': {
    summary: 'Cancel and refund a party that waits on its creator’s ban',
    access: 'moderator',
    params: idParams,
  },
  'GET /host-approvals': {
    summary: 'List hosts whose paid offers wait for approval',
    access: 'moderator',
    query: pageQuery,
    response: listOf(hostAwaitingApproval),
  },
  'PUT /host-approvals/:userId': {
    summary: 'Let a host sell',
    access: 'moderator',
    params: userIdParams,
  },
  'GET /added-venues': {
    summary: 'List the venues that users added, newest first',
    access: 'moderator',
    query: searchQuery,
    response: listOf(venue),
  },
  'PUT /venues/:id': {
    summary: 'Correct a venue that a user added',
    access: 'moderator',
    params: idParams,
    body: venueInput,
    response: venue,
  },
  'DELETE /venues/:id': {
    summary: 'Remove a venue that a user added',
    access: 'moderator',
    params: idParams,
  },
} as const satisfies EndpointTable;
