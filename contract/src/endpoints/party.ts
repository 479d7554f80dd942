import { z } from 'zod';
import { id, idParams, listOf, pageQuery } from '../schemas/common';
import {
  ownPartiesQuery,
  partiesQuery,
  party,
  partyCard,
  partyEdit,
  partyInput,
  refundsDue,
  rsvpInput,
} from '../schemas/party';
import { post } from '../schemas/post';
import type { EndpointTable } from './endpoint';

export const partyEndpoints = {
  'GET /parties': {
    summary: 'List parties by start',
    access: 'member',
    query: partiesQuery,
    response: listOf(partyCard),
  },
  'GET /me/parties': {
    summary: 'List the parties that the caller hosts or is invited to host',
    access: 'member',
    query: pageQuery,
    response: listOf(partyCard.extend({ invited: z.boolean() })),
  },
  'GET /me/rsvps': {
    summary:
      'List the parties that the caller is going to, soonest first, or went to, latest first',
    access: 'member',
    query: ownPartiesQuery,
    response: listOf(partyCard),
  },
  'GET /me/refunds-due': {
    summary: "Tell what deleting the caller's account would refund to their parties' buyers",
    access: 'member',
    response: refundsDue,
  },
  'POST /parties': {
    summary: 'Create a party',
    access: 'member',
    body: partyInput,
    response: party,
  },
  'GET /parties/:id': {
    summary: 'Get a party',
    access: 'member',
    params: idParams,
    response: party,
  },
  'PUT /parties/:id': {
    summary: 'Edit a party, as its host',
    access: 'member',
    params: idParams,
    body: partyEdit,
    response: party,
  },
  'DELETE /parties/:id': {
    summary: 'Delete a draft, as its creator',
    access: 'member',
    params: idParams,
  },
  'POST /parties/:id/duplicate': {
    summary: 'Copy a party to next week as a draft, as its host',
    access: 'member',
    params: idParams,
    body: z.object({ clientId: id }),
    response: party,
  },
  'GET /parties/:id/posts': {
    summary: 'List what was posted from the venue during a party, newest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: listOf(post),
  },
  'GET /parties/:id/refunds-due': {
    summary: 'Tell what cancelling a party would refund, as its host or a moderator',
    access: 'member',
    params: idParams,
    response: refundsDue,
  },
  'POST /parties/:id/cancel': {
    summary: 'Cancel a party before its end, as its creator',
    access: 'member',
    params: idParams,
    response: party,
  },
  'PUT /parties/:id/rsvp': {
    summary: 'Say going or not going',
    access: 'member',
    params: idParams,
    body: rsvpInput,
    response: party,
  },
  'PUT /parties/:id/hosting': {
    summary: 'Accept an invitation to host',
    access: 'member',
    params: idParams,
    response: party,
  },
  'DELETE /parties/:id/hosting': {
    summary: 'Decline an invitation to host, or step down',
    access: 'member',
    params: idParams,
  },
} as const satisfies EndpointTable;
