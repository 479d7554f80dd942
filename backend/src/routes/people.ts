import { block, listBlocked, unblock } from '../services/people/blocks';
import { searchPeople } from '../services/people/find-person';
import { askOrAccept, endFriendship } from '../services/people/friends';
import { getProfile, listPostsBy } from '../services/profiles/profiles';
import { getRadar } from '../services/radar/get-radar';
import { unwatchVenue, watchVenue } from '../services/radar/radar-venues';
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
