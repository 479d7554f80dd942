import { randomUUID } from 'node:crypto';
import { postInput } from '../../support/posting';
import {
  about,
  members,
  ownerOnly,
  page,
  pagedAbout,
  point,
  search,
  venueBody,
  view,
  type Rules,
  type Samples,
} from '../kit';

const filters = { occupancy: 'quiet,busy', vibe: 'lively', music: 'house', withinM: 1500 };

export const samples = {
  'POST /posts': async (scene) => ({
    body: await postInput(await scene.owner(), await scene.venue(), {
      music: 'House',
      genderRatioWomenPct: 50,
      caption: 'Hi',
      queue: 'short',
      named: true,
      fromLibrary: false,
      taggedAt: scene.server.now().toISOString(),
      position: { ...point, accuracyM: 20 },
    }),
  }),
  'GET /posts/:id': about('post'),
  'DELETE /posts/:id': about('post'),
  'PUT /posts/:id': async (scene) => ({ ...(await about('post')(scene)), body: { named: false } }),
  'DELETE /sent-posts/:id': () => ({ params: { id: randomUUID() } }),
  'GET /posts/:id/likes': pagedAbout('post'),
  'GET /places': () => ({ query: { ...view, ...filters, ...page, sort: 'near' } }),
  'GET /places/nearby': () => ({ query: point }),
  'POST /venues/local': () => ({ body: { ...point, held: ['version'] } }),
  'PUT /posts/:id/like': about('post'),
  'DELETE /posts/:id/like': about('post'),
  'GET /feed': () => ({ query: { ...view, ...page } }),
  'GET /feed/hot': () => ({ query: view }),
  'GET /cities': () => ({ query: { ...search, ...point } }),
  'GET /venues': () => ({ query: { ...search, ...point } }),
  'POST /venues': () => ({ body: venueBody() }),
  'GET /venues/:id': about('venue'),
  'GET /venues/:id/posts': pagedAbout('venue'),
} satisfies Partial<Samples>;

export const rules = {
  'POST /posts': ownerOnly(422),
  'GET /posts/:id': members,
  'DELETE /posts/:id': ownerOnly(403),
  'PUT /posts/:id': ownerOnly(403),
  'DELETE /sent-posts/:id': members,
  'GET /posts/:id/likes': ownerOnly(403),
  'GET /places': members,
  'GET /places/nearby': members,
  'POST /venues/local': members,
  'PUT /posts/:id/like': members,
  'DELETE /posts/:id/like': members,
  'GET /feed': members,
  'GET /feed/hot': members,
  'GET /cities': members,
  'GET /venues': members,
  'POST /venues': members,
  'GET /venues/:id': members,
  'GET /venues/:id/posts': members,
} satisfies Partial<Rules>;
