import { z } from 'zod';
import { idParams, listOf, pageQuery } from '../schemas/common';
import { partiesQuery, party, partyCard, partyEdit, partyInput, rsvpInput } from '../schemas/party';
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
  'POST /parties/:id/cancel': {
    summary: 'Cancel a party, as its creator',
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
