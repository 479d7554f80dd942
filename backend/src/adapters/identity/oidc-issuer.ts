import * as oidc from 'openid-client';
import type { IssuerSettings } from '../../config';
import { secretSourceOf } from './client-secret';
import { IssuerRefusal, type Handshake, type Issuer } from './issuer';

const TIMEOUT_SECONDS = 10;
const MAX_CODE_LENGTH = 100;

type Grant = Awaited<ReturnType<typeof oidc.authorizationCodeGrant>>;

/**
 * The body comes first, because some issuers do not undo the escaping that HTTP Basic calls for.
 * Discovery does not tell which way this client is registered for, so Basic stays as a second try.
 */
function waysToSend(secret: string, issuer: oidc.ServerMetadata): oidc.ClientAuth[] {
  const supported = issuer.token_endpoint_auth_methods_supported ?? [];
  const [post, basic] = [oidc.ClientSecretPost(secret), oidc.ClientSecretBasic(secret)];
  if (!supported.includes('client_secret_post')) return [basic];
  return supported.includes('client_secret_basic') ? [post, basic] : [post];
}

async function issuerCodeOf(error: unknown): Promise<string | undefined> {
  if (error instanceof oidc.WWWAuthenticateChallengeError) {
    const body = (await error.response.json().catch(() => null)) as { error?: string } | null;
    return body?.error ?? error.cause[0]?.parameters.error;
  }
  const hasCode =
    error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError;
  return hasCode ? error.error : undefined;
}

function pageOptions(
  settings: IssuerSettings,
  issuer: oidc.ServerMetadata,
): Record<string, string> {
  const canPost = issuer.response_modes_supported?.includes('form_post');
  const canSelect = [issuer.prompt_values_supported].flat().includes('select_account');
  const isPosted = settings.responseMode ? settings.responseMode === 'form_post' : canPost;
  return {
    // Without it, the issuer's own session would reopen the account that has just signed out.
    prompt: settings.prompt ?? (canSelect ? 'select_account' : 'login'),
    ...(isPosted && { response_mode: 'form_post' }),
  };
}

export function createOidcIssuer(settings: IssuerSettings): Issuer {
  const { url, clientId } = settings;
  const secretFor = secretSourceOf(settings);
  const execute = [
    oidc.enableNonRepudiationChecks,
    // The settings allow plain HTTP on loopback alone.
    ...(url.startsWith('http:') ? [oidc.allowInsecureRequests] : []),
  ];

  // Found on first use, so that an issuer's outage cannot keep the server from starting.
  let discovered: oidc.Configuration | undefined;
  const discover = async (): Promise<oidc.Configuration> =>
    (discovered ??= await oidc.discovery(new URL(url), clientId, undefined, oidc.None(), {
      timeout: TIMEOUT_SECONDS,
      execute,
    }));
  const issuerKeys = {} as oidc.ExportedJWKSCache;

  function clientWith(issuer: oidc.ServerMetadata, way: oidc.ClientAuth): oidc.Configuration {
    const client = new oidc.Configuration(issuer, clientId, undefined, way);
    client.timeout = TIMEOUT_SECONDS;
    oidc.setJwksCache(client, issuerKeys);
    for (const extend of execute) extend(client);
    return client;
  }

  async function redeem(
    { redirectUri, state, nonce }: Handshake,
    answer: URLSearchParams,
    pkceCodeVerifier: string,
  ): Promise<Grant> {
    const issuer = (await discover()).serverMetadata();
    const ways = secretFor ? waysToSend(await secretFor(issuer.issuer), issuer) : [oidc.None()];
    const callback = new URL(`${redirectUri}?${answer}`);
    const checks = { pkceCodeVerifier, expectedState: state, expectedNonce: nonce };
    for (const way of ways) {
      try {
        return await oidc.authorizationCodeGrant(clientWith(issuer, way), callback, checks);
      } catch (error) {
        const code = await issuerCodeOf(error);
        if (!code) throw error;
        if (code !== 'invalid_client') throw new IssuerRefusal(code.slice(0, MAX_CODE_LENGTH));
      }
    }
    throw new IssuerRefusal('invalid_client');
  }

  return {
    id: url,
    name: settings.name,

    async signInUrl({ redirectUri, state, nonce }, codeChallenge) {
      const client = await discover();
      const page = oidc.buildAuthorizationUrl(client, {
        redirect_uri: redirectUri,
        scope: 'openid email',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        state,
        nonce,
        ...pageOptions(settings, client.serverMetadata()),
      });
      // Some issuers do not read a plus between scopes as a space.
      page.search = page.search.replaceAll('+', '%20');
      return page.href;
    },

    async identify(handshake, answer, codeVerifier) {
      const grant = await redeem(handshake, answer, codeVerifier);
      const idToken = grant.claims();
      if (!idToken) throw new Error('The issuer sent no ID token.');

      // The standard lets an issuer give the email in either place.
      const client = await discover();
      const { email, email_verified: verified } =
        idToken.email === undefined && client.serverMetadata().userinfo_endpoint
          ? await oidc.fetchUserInfo(client, grant.access_token, idToken.sub)
          : idToken;
      const isVerified = (verified === true || verified === 'true') && typeof email === 'string';
      return { subject: idToken.sub, verifiedEmail: isVerified ? email : null };
    },
  };
}
