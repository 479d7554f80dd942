import * as oidc from 'openid-client';
import type { IssuerSettings } from '../../config';
import type { Issuer } from './issuer';

const TIMEOUT_SECONDS = 10;

function discover({ url, clientId, clientSecret }: IssuerSettings): Promise<oidc.Configuration> {
  const authentication = clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None();
  return oidc.discovery(new URL(url), clientId, undefined, authentication, {
    timeout: TIMEOUT_SECONDS,
    execute: [
      oidc.enableNonRepudiationChecks,
      // The settings allow plain HTTP on loopback alone.
      ...(url.startsWith('http:') ? [oidc.allowInsecureRequests] : []),
    ],
  });
}

export function createOidcIssuer(settings: IssuerSettings): Issuer {
  // Found on first use, so that an issuer's outage cannot keep the server from starting.
  let discovered: oidc.Configuration | undefined;
  const configuration = async (): Promise<oidc.Configuration> =>
    (discovered ??= await discover(settings));

  return {
    id: settings.url,
    name: settings.name,

    async signInUrl({ redirectUri, state, nonce }, codeChallenge) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        state,
        nonce,
      }).href;
    },

    async identify({ redirectUri, state, nonce }, answer, codeVerifier) {
      const issuer = await configuration();
      const grant = await oidc.authorizationCodeGrant(issuer, new URL(`${redirectUri}?${answer}`), {
        pkceCodeVerifier: codeVerifier,
        expectedState: state,
        expectedNonce: nonce,
      });
      const idToken = grant.claims();
      if (!idToken) throw new Error('The issuer sent no ID token.');

      // The standard lets an issuer give the email in either place.
      const claims =
        idToken.email === undefined && issuer.serverMetadata().userinfo_endpoint
          ? await oidc.fetchUserInfo(issuer, grant.access_token, idToken.sub)
          : idToken;
      const isVerified = claims.email_verified === true && typeof claims.email === 'string';
      return { subject: idToken.sub, verifiedEmail: isVerified ? String(claims.email) : null };
    },
  };
}
