import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT } from 'jose';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createOidcIssuer } from '../../src/adapters/identity/oidc-issuer';
import type { IssuerSettings } from '../../src/config';
import { newEmail, Person } from '../support/person';
import { useServer } from '../support/server';

/* Issuers that depart from the common case, each as its documentation or bug reports describe. */

const server = useServer();
const clientId = '123-abc.apps.example.com';
const clientSecret = 'secret-with_marks.';
const BOTH_WAYS = ['client_secret_post', 'client_secret_basic'];
const codeVerifier = 'v'.repeat(43);
const issuerKey = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface Kind {
  discovery: object;
  settings?: Partial<IssuerSettings>;
  claims?: object;
  knowsClient(form: URLSearchParams, basic: string, issuerUrl: string): boolean | Promise<boolean>;
}

async function startIssuer({ discovery, claims, knowsClient }: Kind, email: string) {
  const http = createServer(async (request, response) => {
    const send = (body: object, status = 200, headers = {}) =>
      response
        .writeHead(status, { 'content-type': 'application/json', ...headers })
        .end(JSON.stringify(body));
    if (request.url === '/keys')
      return send({ keys: [issuerKey.publicKey.export({ format: 'jwk' })] });
    if (request.url !== '/token') {
      return send({
        issuer: url,
        authorization_endpoint: `${url}/authorize`,
        token_endpoint: `${url}/token`,
        jwks_uri: `${url}/keys`,
        ...discovery,
      });
    }
    const form = new URLSearchParams(await text(request));
    const basic = atob(request.headers.authorization?.slice('Basic '.length) ?? '');
    if (!(await knowsClient(form, basic, url))) {
      return send(
        { error: 'invalid_client' },
        401,
        basic ? { 'www-authenticate': 'Basic realm="id"' } : {},
      );
    }
    // The code is the nonce, which saves remembering it.
    const idToken = await new SignJWT({
      nonce: form.get('code'),
      email,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(url)
      .setAudience(clientId)
      .setSubject(randomUUID())
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(issuerKey.privateKey);
    return send({ id_token: idToken, access_token: 'token', token_type: 'Bearer' });
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());
  const url: string = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  return url;
}

async function signInAt(kind: Kind) {
  const email = newEmail();
  const url = await startIssuer(kind, email);
  server.context.issuers = [
    createOidcIssuer({ name: 'ID', url, clientId, ...(kind.settings ?? { clientSecret }) }),
  ];

  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const started = await server.nobody.call('POST /auth/social/start', {
    body: { issuerId: url, codeChallenge, returnTo: '/' },
  });
  const page = new URL(started.url);
  const { state = '', nonce: code = '' } = Object.fromEntries(page.searchParams);
  const fields = new URLSearchParams({ state, code, user: '{"name":{"firstName":"Noor"}}' });
  const { headers } = await (page.searchParams.get('response_mode') === 'form_post'
    ? server.nobody.request('POST', '/auth/social/callback', `${fields}`, {
        'content-type': 'application/x-www-form-urlencoded',
      })
    : server.nobody.get(`/auth/social/callback?${fields}`));
  const answer = headers.get('location')!.slice('/#'.length);
  const reply = await server.nobody.post('/auth/social', { answer, codeVerifier });
  const me = reply.status === 200 ? await new Person(server, '', reply.body).call('GET /me') : null;
  return { page, answer, email, me };
}

it('suits an issuer that offers HTTP Basic but does not undo its escaping', async () => {
  const { me, email, page } = await signInAt({
    discovery: { token_endpoint_auth_methods_supported: BOTH_WAYS },
    knowsClient: (form, basic) =>
      form.get('client_secret') === clientSecret || basic === `${clientId}:${clientSecret}`,
  });
  expect(me?.email).toBe(email);
  expect([page.searchParams.get('prompt'), page.searchParams.get('response_mode')]).toEqual([
    'login',
    null,
  ]);
});

it.each([[undefined], [BOTH_WAYS]])(
  'suits a client that is registered for Basic, where discovery lists %j',
  async (ways) => {
    const { me, email } = await signInAt({
      discovery: { token_endpoint_auth_methods_supported: ways },
      knowsClient: (_form, basic) => decodeURIComponent(basic) === `${clientId}:${clientSecret}`,
    });
    expect(me?.email).toBe(email);
  },
);

it.each(['true', 'false'])(
  'suits an issuer that posts its answer, wants a signed secret and says email_verified: "%s"',
  async (verified) => {
    const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const file = join(server.context.config.DATA_DIR, 'client-key.p8');
    await writeFile(file, privateKey.export({ type: 'pkcs8', format: 'pem' }));

    const { me, email, page, answer } = await signInAt({
      discovery: {
        response_modes_supported: ['query', 'fragment', 'form_post'],
        token_endpoint_auth_methods_supported: ['client_secret_post'],
      },
      settings: { clientKey: { file, keyId: 'KEY1234567', issuer: 'TEAM123456' } },
      claims: { email_verified: verified },
      async knowsClient(form, _basic, audience) {
        const { protectedHeader } = await jwtVerify(form.get('client_secret')!, publicKey, {
          algorithms: ['ES256'],
          issuer: 'TEAM123456',
          subject: clientId,
          audience,
          requiredClaims: ['iat', 'exp'],
        });
        return protectedHeader.kid === 'KEY1234567' && form.get('client_id') === clientId;
      },
    });
    expect(page.search).toContain('scope=openid%20email');
    expect(page.search).toContain('response_mode=form_post');
    expect(answer).not.toContain('Noor');
    expect(me).toMatchObject({ email: verified === 'true' ? email : null });
  },
);

it('asks for the list of accounts where an issuer has one, and follows the settings', async () => {
  const { page } = await signInAt({
    discovery: {
      prompt_values_supported: ['login', 'select_account'],
      response_modes_supported: ['query', 'form_post'],
    },
    settings: { responseMode: 'query' },
    knowsClient: (form) => !form.has('client_secret'),
  });
  expect([page.searchParams.get('prompt'), page.searchParams.get('response_mode')]).toEqual([
    'select_account',
    null,
  ]);
});

it("logs the issuer's error code", async () => {
  const warn = vi.spyOn(server.context.log, 'warn');
  onTestFinished(() => warn.mockRestore());
  expect((await signInAt({ discovery: {}, knowsClient: () => false })).me).toBeNull();
  expect(warn).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'invalid_client' }),
    expect.any(String),
  );
});

it('names a signing key that cannot be used', () => {
  const clientKey = { file: import.meta.filename, keyId: 'a', issuer: 'b' };
  expect(() => createOidcIssuer({ name: 'ID', url: server.url, clientId, clientKey })).toThrow(
    /OIDC_ISSUERS.*P-256 private key/,
  );
});
