import {
  about,
  aboutUser,
  idOf,
  members,
  moderators,
  paged,
  search,
  venueBody,
  type Rules,
  type Samples,
} from '../kit';

export const samples = {
  'POST /reports': async (scene) => ({
    body: { targetKind: 'user', targetId: (await scene.other()).id, reason: 'Spam' },
  }),
  'GET /reports': paged,
  'POST /reports/:id/resolution': async (scene) => ({
    params: await idOf(scene, 'report'),
    body: { action: 'dismiss' },
  }),
  'GET /hidden-items': paged,
  'DELETE /hidden-items/:id': async (scene) => ({ params: { id: (await scene.hiddenPost()).id } }),
  'GET /bans': paged,
  'DELETE /bans/:userId': aboutUser('banned'),
  'POST /held-parties/:id/cancel': about('party'),
  'GET /host-approvals': paged,
  'PUT /host-approvals/:userId': aboutUser('other'),
  'GET /added-venues': () => ({ query: search }),
  'PUT /venues/:id': async (scene) => ({ params: await idOf(scene, 'venue'), body: venueBody() }),
  'DELETE /venues/:id': about('venue'),
} satisfies Partial<Samples>;

export const rules = {
  'POST /reports': members,
  'GET /reports': moderators,
  'POST /reports/:id/resolution': moderators,
  'GET /hidden-items': moderators,
  'DELETE /hidden-items/:id': moderators,
  'GET /bans': moderators,
  'DELETE /bans/:userId': moderators,
  'POST /held-parties/:id/cancel': { ...moderators, moderator: 409 },
  'GET /host-approvals': moderators,
  'PUT /host-approvals/:userId': moderators,
  'GET /added-venues': moderators,
  'PUT /venues/:id': moderators,
  'DELETE /venues/:id': moderators,
} satisfies Partial<Rules>;
