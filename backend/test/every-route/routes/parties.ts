import { randomUUID } from 'node:crypto';
import { partyInput, throwParty } from '../../support/partying';
import { OFFERS, type Scene } from '../../support/scene';
import {
  about,
  anyone,
  idOf,
  members,
  ownerOnly,
  page,
  paged,
  pagedAbout,
  point,
  search,
  type Rules,
  type Samples,
} from '../kit';

const paidOrderId = (scene: Scene) => scene.qrCode().then(async () => (await scene.order()).id);
const partyBody = async (scene: Scene) =>
  partyInput(scene.server, (await scene.venue()).id, {
    ...OFFERS,
    flyerKey: null,
    myRole: 'promoter',
    coHosts: [{ username: (await scene.other()).username, role: 'performer' }],
  });

export const samples = {
  'GET /venues/:id/parties': pagedAbout('venue'),
  'GET /parties': () => ({ query: { scope: 'local', ...point, range: 'week', ...page } }),
  'GET /me/parties': paged,
  'GET /me/rsvps': () => ({ query: { when: 'past', ...page } }),
  'GET /me/refunds-due': () => ({}),
  'POST /parties': async (scene) => ({ body: await partyBody(scene) }),
  'GET /parties/:id': about('party'),
  'PUT /parties/:id': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: await partyBody(scene),
  }),
  'DELETE /parties/:id': async (scene) => ({
    params: { id: (await throwParty(scene.server, await scene.owner(), { status: 'draft' })).id },
  }),
  'POST /parties/:id/duplicate': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: { clientId: randomUUID() },
  }),
  'GET /parties/:id/posts': pagedAbout('party'),
  'GET /parties/:id/refunds-due': about('party'),
  'POST /parties/:id/cancel': about('party'),
  'PUT /parties/:id/rsvp': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: { status: 'going' },
  }),
  'PUT /parties/:id/hosting': about('invitation'),
  'DELETE /parties/:id/hosting': about('invitation'),
  'POST /orders': async (scene) => ({
    body: { ...(await scene.orderInput()), partySize: null, expectedTotalMinor: undefined },
  }),
  'GET /orders': paged,
  'GET /orders/:id': about('order'),
  'GET /parties/:id/reservations': async (scene) => ({
    params: await idOf(scene, 'party'),
    query: search,
  }),
  'POST /parties/:id/check-ins': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: { clientId: randomUUID(), qrCode: await scene.qrCode(), orderId: undefined, count: 1 },
  }),
  'DELETE /parties/:id/check-ins/:orderId': async (scene) => ({
    params: { ...(await idOf(scene, 'party')), orderId: await paidOrderId(scene) },
    query: { count: 1, clientId: randomUUID(), keep: 0 },
  }),
  'POST /parties/:id/refunds': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: { orderId: await paidOrderId(scene) },
  }),
  'POST /payments/webhook': () => ({ body: { result: 'paid' } as never }),
  'POST /dev/payments/:orderId': async (scene) => ({
    params: { orderId: (await scene.order()).id },
    body: { result: 'paid' },
  }),
} satisfies Partial<Samples>;

export const rules = {
  'GET /venues/:id/parties': members,
  'GET /parties': members,
  'GET /me/parties': members,
  'GET /me/rsvps': members,
  'GET /me/refunds-due': members,
  'POST /parties': members,
  'GET /parties/:id': members,
  'PUT /parties/:id': ownerOnly(403),
  'DELETE /parties/:id': ownerOnly(404),
  'POST /parties/:id/duplicate': ownerOnly(403),
  'GET /parties/:id/posts': members,
  'GET /parties/:id/refunds-due': ownerOnly(403),
  'POST /parties/:id/cancel': ownerOnly(403),
  'PUT /parties/:id/rsvp': members,
  'PUT /parties/:id/hosting': ownerOnly(404),
  // It gives up the caller's own role, which for a stranger changes nothing.
  'DELETE /parties/:id/hosting': members,
  'POST /orders': members,
  'GET /orders': members,
  'GET /orders/:id': ownerOnly(404),
  'GET /parties/:id/reservations': ownerOnly(403),
  'POST /parties/:id/check-ins': ownerOnly(403),
  'DELETE /parties/:id/check-ins/:orderId': ownerOnly(403),
  'POST /parties/:id/refunds': ownerOnly(403),
  'POST /payments/webhook': anyone(403),
  'POST /dev/payments/:orderId': anyone(),
} satisfies Partial<Rules>;
