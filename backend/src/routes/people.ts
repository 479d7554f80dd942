import { getActivity, markActivitySeen } from '../services/activity/get-activity';
import { block, listBlocked, unblock } from '../services/people/blocks';
import { searchPeople } from '../services/people/find-person';
import { askOrAccept, endFriendship, setFriendBell } from '../services/people/friends';
import { listRequests } from '../services/people/links';
import { savePrivacy } from '../services/people/privacy';
import { getProfile, listPostsBy } from '../services/profiles/profiles';
import { getRadar } from '../services/radar/get-radar';
import { unwatchVenue, watchVenue } from '../services/radar/radar-venues';
import { suggestFriends } from '../services/radar/suggestions';
import { route } from './route';

export const peopleRoutes = [
  route('GET /users', ({ context, viewer, query }) => searchPeople(context, viewer, query)),
  route('GET /users/:id', ({ context, viewer, params }) => getProfile(context, viewer, params.id)),
  route('GET /users/:id/posts', ({ context, viewer, params, query }) =>
    listPostsBy(context, viewer, params.id, query.cursor),
  ),
  route('PUT /friends/:userId', ({ context, viewer, params }) =>
    askOrAccept(context, viewer, params.userId),
  ),
  route('DELETE /friends/:userId', ({ context, viewer, params }) =>
    endFriendship(context, viewer, params.userId),
  ),
  route('PUT /friends/:userId/bell', ({ context, viewer, params, body }) =>
    setFriendBell(context, viewer, params.userId, body.alertWhenOut),
  ),
  route('GET /friend-requests', ({ context, viewer, query }) =>
    listRequests(context, viewer, query.cursor),
  ),
  route('GET /friend-suggestions', ({ context, viewer }) => suggestFriends(context, viewer)),
  route('PUT /me/privacy', ({ context, viewer, body }) => savePrivacy(context, viewer, body)),
  route('GET /activity', ({ context, viewer }) => getActivity(context, viewer)),
  route('PUT /activity/seen', ({ context, viewer, body }) =>
    markActivitySeen(context, viewer, body.seenAt),
  ),
  route('GET /blocks', ({ context, viewer, query }) => listBlocked(context, viewer, query.cursor)),
  route('PUT /blocks/:userId', ({ context, viewer, params }) =>
    block(context, viewer, params.userId),
  ),
  route('DELETE /blocks/:userId', ({ context, viewer, params }) =>
    unblock(context, viewer, params.userId),
  ),
  route('GET /radar', ({ context, viewer }) => getRadar(context, viewer)),
  route('PUT /radar/:kind/:id', async ({ context, viewer, params, body }) => {
    if (params.kind === 'user') await askOrAccept(context, viewer, params.id);
    else await watchVenue(context, viewer, params.id, body?.alertWhenPacked);
  }),
  route('DELETE /radar/:kind/:id', async ({ context, viewer, params }) => {
    await (params.kind === 'user' ? endFriendship : unwatchVenue)(context, viewer, params.id);
  }),
];
