import { type Scene } from '../../support/scene';
import {
  about,
  aboutUser,
  bare,
  idOf,
  members,
  ownerOnly,
  paged,
  pagedAbout,
  search,
  type Rules,
  type Samples,
} from '../kit';

const radarVenue = async (scene: Scene) => ({
  params: { kind: 'venue' as const, ...(await idOf(scene, 'venue')) },
});

export const samples = {
  'GET /users': () => ({ query: search }),
  'GET /users/:id': about('owner'),
  'GET /users/:id/posts': pagedAbout('owner'),
  'PUT /friends/:userId': aboutUser('other'),
  'DELETE /friends/:userId': aboutUser('other'),
  'PUT /friends/:userId/bell': async (scene) => {
    const [owner, other] = [await scene.owner(), await scene.other()];
    await owner.put(`/friends/${other.id}`);
    await other.put(`/friends/${owner.id}`);
    return { params: { userId: other.id }, body: { alertWhenOut: true } };
  },
  'GET /friend-requests': paged,
  'GET /friend-suggestions': bare,
  'PUT /me/privacy': () => ({
    body: { findableByName: true, listedAsGoing: true, strangersMayMessage: true },
  }),
  'GET /activity': bare,
  'PUT /activity/seen': (scene) => ({ body: { seenAt: scene.server.now().toISOString() } }),
  'GET /blocks': paged,
  'PUT /blocks/:userId': aboutUser('other'),
  'DELETE /blocks/:userId': aboutUser('other'),
  'GET /radar': bare,
  'PUT /radar/:kind/:id': async (scene) => ({
    ...(await radarVenue(scene)),
    body: { alertWhenPacked: true },
  }),
  'DELETE /radar/:kind/:id': radarVenue,
} satisfies Partial<Samples>;

export const rules = {
  'GET /users': members,
  'GET /users/:id': members,
  'GET /users/:id/posts': members,
  'PUT /friends/:userId': members,
  'DELETE /friends/:userId': members,
  'PUT /friends/:userId/bell': ownerOnly(409),
  'GET /friend-requests': members,
  'GET /friend-suggestions': members,
  'PUT /me/privacy': members,
  'GET /activity': members,
  'PUT /activity/seen': members,
  'GET /blocks': members,
  'PUT /blocks/:userId': members,
  'DELETE /blocks/:userId': members,
  'GET /radar': members,
  'PUT /radar/:kind/:id': members,
  'DELETE /radar/:kind/:id': members,
} satisfies Partial<Rules>;
