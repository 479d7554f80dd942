import { sendPeopleEvents, watchProfiles } from '../realtime/people-events';
import { peopleRoutes } from '../routes/people';
import { removeOldPartyNews } from '../services/activity/party-rows';
import { ringFriendBells } from '../services/radar/friend-bells';
import { ringForNewParty } from '../services/radar/venue-bells';
import type { Feature } from './feature';

export const people: Feature = {
  routes: peopleRoutes,
  jobs: [ringFriendBells, ringForNewParty, removeOldPartyNews],
  clientEvents: [watchProfiles],
  start: sendPeopleEvents,
};
