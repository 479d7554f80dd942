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

export const samples = {
  'POST /posts': async (scene) => ({
    body: await postInput(await scene.owner(), await scene.venue(), {
      music: 'House',
      genderRatioWomenPct: 50,
      caption: 'Hi',
      fromLibrary: false,
      taggedAt: scene.server.now().toISOString(),
      position: { ...point, accuracyM: 20 },
    }),
  }),
  'GET /posts/:id': about('post'),
  'DELETE /posts/:id': about('post'),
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
