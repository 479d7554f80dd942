import { newEmail } from '../../support/person';
import { solidImage } from '../../support/posting';
import { type Scene } from '../../support/scene';
import { accounts, anyone, bare, members, type Rules, type Samples } from '../kit';

const pkce = 'v'.repeat(43);
const session = async (scene: Scene) => ({ refreshToken: (await scene.other()).refreshToken });

export const samples = {
  'GET /health': bare,
  'GET /config': bare,
  'POST /auth/email': () => ({ body: { email: newEmail(), code: undefined } }),
  'POST /auth/refresh': async (scene) => ({
    body: { ...(await session(scene)), accessToken: 'spent' },
  }),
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
  'POST /auth/social/callback': bare,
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
      version: undefined,
    },
  }),
  'DELETE /me': bare,
  'PUT /me/notifications': () => ({
    body: { directMessages: true, partyUpdates: true, venueAlerts: false, friends: true },
  }),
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
  'GET /dev/mail': async (scene) => ({ query: { to: (await scene.owner()).email } }),
  'GET /dev/people': bare,
  'POST /dev/clock': ({ server }) => ({ body: { now: server.now().toISOString() } }),
} satisfies Partial<Samples>;

export const rules = {
  'GET /health': anyone(),
  'GET /config': anyone(),
  'POST /auth/email': anyone(),
  'POST /auth/refresh': anyone(),
  'POST /auth/sign-out': anyone(),
  'DELETE /auth/sessions/:id': anyone(),
  'POST /auth/social/start': anyone(404),
  'GET /auth/social/callback': anyone(303),
  'POST /auth/social/callback': anyone(303),
  'POST /auth/social': anyone(422),
  'GET /me': accounts,
  'PUT /me': accounts,
  'DELETE /me': { ...accounts, banned: 'ok' },
  'PUT /me/notifications': members,
  'POST /media': accounts,
  'GET /media/:key': { ...anyone(404), owner: 'ok' },
  // It removes only the caller's own upload, which for a stranger changes nothing.
  'DELETE /media/:key': accounts,
  'GET /dev/mail': anyone(),
  'GET /dev/people': anyone(),
  'POST /dev/clock': anyone(),
} satisfies Partial<Rules>;
