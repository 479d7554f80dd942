import { randomUUID } from 'node:crypto';
import { type Scene } from '../../support/scene';
import { about, anyone, members, ownerOnly, page, paged, type Rules, type Samples } from '../kit';

const chatOf = async (scene: Scene) => ({ id: (await scene.party()).conversationId });

export const samples = {
  'PUT /devices': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  'GET /conversations': paged,
  'POST /conversations': async (scene) => ({
    body: { postId: (await scene.post()).id, userId: undefined },
  }),
  'GET /conversations/:id': async (scene) => ({ params: await chatOf(scene) }),
  'GET /conversations/:id/messages': async (scene) => ({
    params: await chatOf(scene),
    query: { ...page, q: 'hi', only: 'hosts', before: 9, after: undefined, around: undefined },
  }),
  'GET /conversations/:id/members': async (scene) => ({
    params: await chatOf(scene),
    query: { ...page, q: 'test' },
  }),
  'GET /conversations/:id/mentionable': async (scene) => ({
    params: await chatOf(scene),
    query: { q: 'test' },
  }),
  'GET /conversations/:id/changes': async (scene) => ({
    params: await chatOf(scene),
    query: { after: 0, newestId: undefined, ...page },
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
      card: { kind: 'party', id: (await scene.party()).id },
    },
  }),
  'DELETE /messages/:id': about('message'),
  'DELETE /messages/by-client-id/:clientId': () => ({ params: { clientId: randomUUID() } }),
  'PUT /messages/:id/reaction': async (scene) => ({
    params: { id: (await scene.message()).id },
    body: { emoji: '🔥' },
  }),
  'DELETE /messages/:id/reaction': about('message'),
  'PUT /conversations/:id/settings': async (scene) => ({
    params: await chatOf(scene),
    body: { slowModeSeconds: 0, announcementsOnly: false },
  }),
  'PUT /conversations/:id/membership': async (scene) => ({
    params: await chatOf(scene),
    body: { muted: true, lastReadSeq: 0, accepted: true },
  }),
  'PUT /conversations/:id/members/:userId': async (scene) => ({
    params: { ...(await chatOf(scene)), userId: (await scene.guest()).id },
    body: { silenced: true },
  }),
  'GET /dev/pushes': async (scene) => ({ query: { userId: (await scene.owner()).id } }),
} satisfies Partial<Samples>;

export const rules = {
  'PUT /devices': members,
  'GET /conversations': members,
  'POST /conversations': { ...members, owner: 422 },
  'GET /conversations/:id': ownerOnly(404),
  'GET /conversations/:id/messages': ownerOnly(404),
  'GET /conversations/:id/members': ownerOnly(404),
  'GET /conversations/:id/changes': ownerOnly(404),
  'POST /conversations/:id/messages': ownerOnly(404),
  'GET /conversations/:id/mentionable': ownerOnly(404),
  'DELETE /messages/:id': ownerOnly(404),
  'DELETE /messages/by-client-id/:clientId': members,
  'PUT /messages/:id/reaction': ownerOnly(404),
  'DELETE /messages/:id/reaction': ownerOnly(404),
  'PUT /conversations/:id/settings': ownerOnly(404),
  'PUT /conversations/:id/membership': ownerOnly(404),
  'PUT /conversations/:id/members/:userId': ownerOnly(404),
  'GET /dev/pushes': anyone(),
} satisfies Partial<Rules>;
