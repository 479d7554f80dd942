import { PartyEvents } from '../realtime/party-events';
import { watchPartyLists } from '../realtime/party-watchers';
import { partyRoutes } from '../routes/parties';
import { settleHeldParties } from '../services/parties/held-parties';
import type { Feature } from './feature';

export const parties: Feature = {
  routes: partyRoutes,
  jobs: [settleHeldParties],
  clientEvents: [watchPartyLists],
  start: (context, io) => new PartyEvents(context, io).start(),
};
