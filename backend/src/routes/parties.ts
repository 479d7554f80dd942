import { cancelParty } from '../services/parties/cancel-party';
import { acceptHosting, leaveHosting } from '../services/parties/hosting';
import {
  getParty,
  listHostedParties,
  listParties,
  listVenueParties,
} from '../services/parties/read-parties';
import { setRsvp } from '../services/parties/rsvp';
import { createParty, editParty } from '../services/parties/save-party';
import { route } from './route';

export const partyRoutes = [
  route('GET /parties', ({ context, viewer, query }) => listParties(context, viewer, query)),
  route('GET /me/parties', ({ context, viewer, query }) =>
    listHostedParties(context, viewer, query.cursor),
  ),
  route('GET /venues/:id/parties', ({ context, viewer, params, query }) =>
    listVenueParties(context, viewer, params.id, query.cursor),
  ),
  route('POST /parties', ({ context, viewer, body }) => createParty(context, viewer, body)),
  route('GET /parties/:id', ({ context, viewer, params }) => getParty(context, viewer, params.id)),
  route('PUT /parties/:id', ({ context, viewer, params, body }) =>
    editParty(context, viewer, params.id, body),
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
