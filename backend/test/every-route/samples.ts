import { randomUUID } from 'node:crypto';
import type { EndpointKey } from '@nightlife/contract/endpoints';
import type { Client, Parts } from '../support/client';
import { pathOf } from '../support/client';
import { partyInput } from '../support/partying';
import { newEmail } from '../support/person';
import { postInput, solidImage } from '../support/posting';
import { OFFERS, type Scene } from '../support/scene';

const point = { lat: 48.2, lng: 16.37 };
const view = { scope: 'local', ...point, radar: false } as const;
const page = { cursor: undefined };
const search = { q: 'a', ...page };
const pkce = 'v'.repeat(43);

type Thing = 'post' | 'venue' | 'party' | 'owner' | 'order' | 'message' | 'invitation' | 'report';
const idOf = async (scene: Scene, thing: Thing) => ({ id: (await scene[thing]()).id });
const paidOrderId = (scene: Scene) => scene.qrCode().then(async () => (await scene.order()).id);
const chatOf = async (scene: Scene) => ({ id: (await scene.party()).conversationId });

const bare = () => ({});
const paged = () => ({ query: page });
const about = (thing: Thing) => async (scene: Scene) => ({ params: await idOf(scene, thing) });
const pagedAbout = (thing: Thing) => async (scene: Scene) => ({
  params: await idOf(scene, thing),
  query: page,
});
const aboutUser = (who: 'other' | 'banned') => async (scene: Scene) => ({
  params: { userId: (await scene[who]()).id },
});
const pagedChat = async (scene: Scene) => ({ params: await chatOf(scene), query: page });
const radarVenue = async (scene: Scene) => ({
  params: { kind: 'venue' as const, ...(await idOf(scene, 'venue')) },
});
const session = async (scene: Scene) => ({ refreshToken: (await scene.other()).refreshToken });
const venueBody = () => ({ name: randomUUID(), ...point, address: '1 High St', category: 'bar' });
const partyBody = async (scene: Scene) =>
  partyInput(scene.server, (await scene.venue()).id, {
    ...OFFERS,
    flyerKey: null,
    myRole: 'promoter',
    coHosts: [{ username: (await scene.other()).username, role: 'performer' }],
  });

type Samples = { [Key in EndpointKey]: (scene: Scene) => Parts<Key> | Promise<Parts<Key>> };

/** A well-formed request for every route, with every optional field named. */
export const samples: Samples = {
  'GET /health': bare,
  'GET /config': bare,
  'POST /auth/email': () => ({ body: { email: newEmail(), code: undefined } }),
  'POST /auth/refresh': async (scene) => ({ body: await session(scene) }),
  'POST /auth/sign-out': async (scene) => ({
    body: { ...(await session(scene)), deviceToken: 'device' },
  }),
  'DELETE /auth/sessions/:id': async (scene) => ({
    params: { id: (await scene.other()).sessionId },
  }),
  'POST /auth/social/start': () => ({
    body: { issuerId: 'unknown', codeChallenge: pkce, returnTo: '/' },
  }),
  'GET /auth/social/callback': () => ({ query: { state: 'unknown' } }),
  'POST /auth/social': () => ({ body: { answer: 'state=unknown', codeVerifier: pkce } }),
  'GET /me': bare,
  'PUT /me': () => ({
    body: {
      displayName: 'Renamed',
      birthDate: '1995-05-05',
      gender: 'man',
      username: undefined,
      avatarKey: null,
      acceptsTerms: true,
    },
  }),
  'DELETE /me': bare,
  'PUT /me/notifications': () => ({
    body: { directMessages: true, partyUpdates: true, venueAlerts: false },
  }),
  'PUT /devices': () => ({ body: { token: randomUUID(), platform: 'ios' } }),

  'POST /media': async () => {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(await solidImage(8, 8).jpeg().toBuffer())]), 'a.jpg');
    return { body: form as never };
  },
  'GET /media/:key': async (scene) => ({
    params: { key: await scene.upload() },
    query: { size: 'thumb' },
  }),
  'DELETE /media/:key': async (scene) => ({ params: { key: await scene.upload() } }),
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
  'GET /venues/:id/parties': pagedAbout('venue'),

  'GET /users': () => ({ query: search }),
  'GET /users/:id': about('owner'),
  'GET /users/:id/posts': pagedAbout('owner'),
  'PUT /friends/:userId': aboutUser('other'),
  'DELETE /friends/:userId': aboutUser('other'),
  'GET /blocks': paged,
  'PUT /blocks/:userId': aboutUser('other'),
  'DELETE /blocks/:userId': aboutUser('other'),
  'GET /radar': bare,
  'PUT /radar/:kind/:id': async (scene) => ({
    ...(await radarVenue(scene)),
    body: { alertWhenPacked: true },
  }),
  'DELETE /radar/:kind/:id': radarVenue,

  'GET /parties': () => ({ query: { scope: 'local', ...point, range: 'week', ...page } }),
  'GET /me/parties': paged,
  'POST /parties': async (scene) => ({ body: await partyBody(scene) }),
  'GET /parties/:id': about('party'),
  'PUT /parties/:id': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: await partyBody(scene),
  }),
  'POST /parties/:id/cancel': about('party'),
  'PUT /parties/:id/rsvp': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: { status: 'going' },
  }),
  'PUT /parties/:id/hosting': about('invitation'),
  'DELETE /parties/:id/hosting': about('invitation'),

  'GET /conversations': paged,
  'POST /conversations': async (scene) => ({
    body: { postId: (await scene.post()).id, userId: undefined },
  }),
  'GET /conversations/:id': async (scene) => ({ params: await chatOf(scene) }),
  'GET /conversations/:id/messages': pagedChat,
  'GET /conversations/:id/members': pagedChat,
  'GET /conversations/:id/changes': async (scene) => ({
    params: await chatOf(scene),
    query: { after: 0, ...page },
  }),
  'POST /conversations/:id/messages': async (scene) => ({
    params: await chatOf(scene),
    body: {
      clientId: randomUUID(),
      body: 'Hi',
      photoKey: null,
      isAnnouncement: false,
      replyToId: null,
      quotedPostId: null,
    },
  }),
  'DELETE /messages/:id': about('message'),
  'PUT /conversations/:id/membership': async (scene) => ({
    params: await chatOf(scene),
    body: { muted: true, lastReadSeq: 0 },
  }),
  'PUT /conversations/:id/members/:userId': async (scene) => ({
    params: { ...(await chatOf(scene)), userId: (await scene.guest()).id },
    body: { silenced: true },
  }),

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
    query: { keep: 0 },
  }),
  'POST /parties/:id/refunds': async (scene) => ({
    params: await idOf(scene, 'party'),
    body: { orderId: await paidOrderId(scene) },
  }),
  'POST /payments/webhook': () => ({ body: { result: 'paid' } as never }),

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
  'GET /host-approvals': paged,
  'PUT /host-approvals/:userId': aboutUser('other'),
  'GET /added-venues': () => ({ query: search }),
  'PUT /venues/:id': async (scene) => ({ params: await idOf(scene, 'venue'), body: venueBody() }),
  'DELETE /venues/:id': about('venue'),

  'GET /dev/mail': async (scene) => ({ query: { to: (await scene.owner()).email } }),
  'GET /dev/people': bare,
  'POST /dev/clock': ({ server }) => ({ body: { now: server.now().toISOString() } }),
  'POST /dev/payments/:orderId': async (scene) => ({
    params: { orderId: (await scene.order()).id },
    body: { result: 'paid' },
  }),
  'GET /dev/pushes': async (scene) => ({ query: { userId: (await scene.owner()).id } }),
};

export function sendAs(
  caller: Client,
  key: string,
  parts: { params?: any; query?: any; body?: any },
) {
  return caller.request(key.split(' ')[0]!, pathOf(key, parts), parts.body);
}
