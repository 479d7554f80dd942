import { cancelParty, deleteDraft } from '../services/parties/cancel-party';
import { duplicateParty } from '../services/parties/duplicate-party';
import { acceptHosting, leaveHosting } from '../services/parties/hosting';
import {
  listHostedParties,
  listOwnParties,
  listParties,
  listVenueParties,
} from '../services/parties/party-lists';
import { listPartyPosts } from '../services/parties/party-posts';
import { getParty } from '../services/parties/party-view';
import { setRsvp } from '../services/parties/rsvp';
import { createParty, editParty } from '../services/parties/save-party';
import { route } from './route';

export const partyRoutes = [
  route('GET /parties', ({ context, viewer, query }) => listParties(context, viewer, query)),
  route('GET /me/parties', ({ context, viewer, query }) =>
    listHostedParties(context, viewer, query.cursor),
  ),
  route('GET /me/rsvps', ({ context, viewer, query }) => listOwnParties(context, viewer, query)),
  route('GET /venues/:id/parties', ({ context, viewer, params, query }) =>
    listVenueParties(context, viewer, params.id, query.cursor),
  ),
  route('POST /parties', ({ context, viewer, body }) => createParty(context, viewer, body)),
  route('GET /parties/:id', ({ context, viewer, params }) => getParty(context, viewer, params.id)),
  route('PUT /parties/:id', ({ context, viewer, params, body }) =>
    editParty(context, viewer, params.id, body),
  ),
  route('DELETE /parties/:id', ({ context, viewer, params }) =>
    deleteDraft(context, viewer, params.id),
  ),
  route('POST /parties/:id/duplicate', ({ context, viewer, params, body }) =>
    duplicateParty(context, viewer, params.id, body.clientId),
  ),
  route('GET /parties/:id/posts', ({ context, viewer, params, query }) =>
    listPartyPosts(context, viewer, params.id, query.cursor),
  ),
  route('POST /parties/:id/cancel', ({ context, viewer, params }) =>
    cancelParty(context, viewer, params.id),
  ),
  route('PUT /parties/:id/rsvp', ({ context, viewer, params, body }) =>
    setRsvp(context, viewer, params.id, body.status),
  ),
  route('PUT /parties/:id/hosting', ({ context, viewer, params }) =>
    acceptHosting(context, viewer, params.id),
  ),
  route('DELETE /parties/:id/hosting', ({ context, viewer, params }) =>
    leaveHosting(context, viewer, params.id),
  ),
];
