import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
import Provider from 'oidc-provider';

const CLIENT = { clientId: 'nightlife', clientSecret: 'a secret for the tests' };
const HOUR_S = 3600;

/** A real OpenID Connect provider on loopback, whose page signs in as `account` in one tap. */
export class TestIssuer {
  url = '';
  account = { sub: 'someone', email: 'someone@example.com', email_verified: true };
  /** Laid over the next ID tokens, which stay validly signed. */
  forgedClaims: Record<string, unknown> = {};
  private readonly http = createServer();
  private readonly key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

  async listen() {
    await once(this.http.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`;
    return this;
  }

  get settings() {
    return { OIDC_ISSUERS: JSON.stringify([{ name: 'Club ID', url: this.url, ...CLIENT }]) };
  }

  /** Registers the app, once its address is known. */
  serve(appUrl: string) {
    const provider = new Provider(this.url, {
      clients: [
        {
          client_id: CLIENT.clientId,
          client_secret: CLIENT.clientSecret,
          redirect_uris: [`${appUrl}/api/auth/social/callback`],
        },
      ],
      jwks: { keys: [this.key.export({ format: 'jwk' })] },
      cookies: { keys: ['cookies for the tests'] },
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'] },
      features: { devInteractions: { enabled: false } },
      ttl: {
        AccessToken: HOUR_S,
        Grant: HOUR_S,
        IdToken: HOUR_S,
        Interaction: HOUR_S,
        Session: HOUR_S,
      },
      findAccount: (_context, accountId) => ({ accountId, claims: () => this.account }),
    });
    provider.use(async (context, next) => {
      if (context.path.startsWith('/interaction/')) return this.interact(provider, context);
      await next();
      if (context.body?.id_token) context.body.id_token = await this.forge(context.body.id_token);
    });
    this.http.on('request', provider.callback());
  }

  private async interact(provider, context) {
    if (context.method === 'GET') {
      context.body = `<!doctype html><link rel="icon" href="data:,">
        <form method="post"><button>Allow</button><button formaction="?deny">Deny</button></form>`;
      return;
    }
    const accountId = this.account.sub;
    const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
    grant.addOIDCScope('openid email');
    const result =
      'deny' in context.query
        ? { error: 'access_denied' }
        : { login: { accountId }, consent: { grantId: await grant.save() } };
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  }

  private forge(idToken: string) {
    return new SignJWT({ ...decodeJwt(idToken), ...this.forgedClaims })
      .setProtectedHeader(decodeProtectedHeader(idToken) as any)
      .sign(this.key);
  }

  close() {
    this.http.close().closeAllConnections();
  }
}
