import { createHash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config';
import { ban } from '../support/partying';
import { newEmail, Person } from '../support/person';
import { useServer } from '../support/server';
import { TestIssuer } from '../support/services/oidc';

const issuer = await new TestIssuer().listen();
const server = useServer(issuer.settings);
beforeAll(() => issuer.serve(server.url));
afterAll(() => issuer.close());
beforeEach(() => {
  issuer.account = { sub: randomUUID(), email: newEmail(), email_verified: true };
  issuer.forgedClaims = {};
});

const codeVerifier = 'v'.repeat(43);
const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');

const start = (returnTo: string) =>
  server.nobody.post('/auth/social/start', { issuerId: issuer.url, codeChallenge, returnTo });

/** Follows the redirects as a phone's browser would, and taps Allow on the way. */
async function visitIssuer(whileThere = async () => {}) {
  const cookies: string[] = [];
  let url: string = (await start('nightlife://social-sign-in')).body.url;
  let form: URLSearchParams | undefined;
  await whileThere();
  while (url.startsWith('http')) {
    const response = await fetch(url, {
      method: form || url.includes('/interaction/') ? 'POST' : 'GET',
      body: form,
      headers: { cookie: cookies.join('; ') },
      redirect: 'manual',
    });
    cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]!));
    const page = await response.text();
    const action = /<form method="post" action="(.*?)"/.exec(page)?.[1];
    const fields = Array.from(page.matchAll(/name="(\w+)" value="(.*?)"/g), (field) =>
      field.slice(1),
    );
    form = action ? new URLSearchParams(Object.fromEntries(fields)) : undefined;
    url = new URL(action ?? response.headers.get('location')!, url).href;
  }
  return new URL(url).hash.slice(1);
}

const finish = (answer: string) => server.nobody.post('/auth/social', { answer, codeVerifier });

async function signIn() {
  const { body } = await finish(await visitIssuer());
  return new Person(server, '', body).call('GET /me');
}

describe('social sign-in', () => {
  it('lists the configured issuers', async () => {
    const { issuers } = await server.nobody.call('GET /config');
    expect(issuers).toEqual([{ id: issuer.url, name: 'Club ID' }]);
  });

  it('creates an account once, and finds it again after the email changes', async () => {
    const first = await signIn();
    expect(first).toMatchObject({ email: issuer.account.email, profileComplete: false });
    issuer.account.email = newEmail();
    expect((await signIn()).id).toBe(first.id);
  });

  it('joins the account that has the verified email, whatever its case', async () => {
    const owner = await server.signUp();
    issuer.account.email = owner.email.toUpperCase();
    expect((await signIn()).id).toBe(owner.id);
  });

  it('keeps the ban of a deleted account that had no email', async () => {
    issuer.account.email_verified = false;
    const troll = new Person(server, '', (await finish(await visitIssuer())).body);
    const body = { displayName: 'Troll', birthDate: '1990-01-01', gender: 'man' } as const;
    troll.id = (await troll.call('PUT /me', { body })).id;
    await ban(await server.moderator(), troll);
    await troll.call('DELETE /me');

    expect(await finish(await visitIssuer())).toMatchObject({
      status: 403,
      body: { banned: true },
    });
  });

  it('neither matches nor stores an unverified email', async () => {
    const owner = await server.signUp();
    Object.assign(issuer.account, { email: owner.email, email_verified: false });
    const me = await signIn();
    expect(me.id).not.toBe(owner.id);
    expect(me.email).toBeNull();
  });

  it.each([
    ['a wrong audience', { aud: 'another-app' }],
    ['a wrong nonce', { nonce: 'another-nonce' }],
    ['a wrong issuer', { iss: 'https://another.example.com' }],
    ['an expired token', { exp: Math.floor(Date.now() / 1000) - 600 }],
  ])('refuses %s', async (_name, claims) => {
    issuer.forgedClaims = claims;
    const reply = await finish(await visitIssuer());
    expect(reply).toMatchObject({ status: 422, body: { code: 'social_failed' } });
  });

  it('takes an answer once, and only from the device that asked', async () => {
    const answer = await visitIssuer();
    const elsewhere = { answer, codeVerifier: 'x'.repeat(43) };
    expect((await server.nobody.post('/auth/social', elsewhere)).status).toBe(422);
    expect((await finish(answer)).status).toBe(200);
    expect((await finish(answer)).status).toBe(422);
  });

  it('refuses an answer after 15 minutes', async () => {
    const answer = await visitIssuer();
    await server.advance(16 * 60_000);
    expect((await finish(answer)).body.code).toBe('social_expired');
  });

  it('sends someone who returns after 15 minutes back to the app, with the reason', async () => {
    expect(await visitIssuer(() => server.advance(16 * 60_000))).toBe('error=social_expired');
    const { headers } = await server.nobody.get('/auth/social/callback?state=unknown&code=1');
    expect(headers.get('location')).toBe('/#error=social_expired');
  });

  it.each([
    'https://example.com/',
    '//example.com',
    '/\\example.com',
    '/\t/example.com',
    'other://x',
  ])('does not return to %j', async (returnTo) => expect((await start(returnTo)).status).toBe(422));

  it.each([
    '[{"name":"A"}]',
    'not json',
    '[{"name":"A","url":"http://id.example.com","clientId":"a"}]',
  ])('refuses the setting %s by name', (OIDC_ISSUERS) =>
    expect(() => loadConfig({ APP_MODE: 'dev', OIDC_ISSUERS })).toThrow('OIDC_ISSUERS'),
  );
});
