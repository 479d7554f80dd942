import { z } from 'zod';
import { MAX_ANSWER_LENGTH } from '../rules/social-sign-in';
import { tokens } from '../schemas/account';
import type { EndpointTable } from './endpoint';

const pkceValue = z.string().regex(/^[\w.~-]{43,128}$/, 'That is not a valid PKCE value.');

export const socialSignInEndpoints = {
  'POST /auth/social/start': {
    summary: "Get the address of an issuer's sign-in page",
    access: 'public',
    body: z.object({
      issuerId: z.string().max(300),
      codeChallenge: pkceValue,
      /** A path of the web app, or a link in the phone app's scheme. */
      returnTo: z.string().max(500),
    }),
    response: z.object({ url: z.string() }),
  },
  'GET /auth/social/callback': {
    summary: "Pass the issuer's answer on to the app, in the fragment of its return address",
    access: 'public',
    query: z.looseObject({ state: z.string().max(2000).optional() }),
  },
  'POST /auth/social/callback': {
    summary: 'The same, for an issuer that posts its answer as a form',
    access: 'public',
  },
  'POST /auth/social': {
    summary: "Trade the issuer's answer for tokens",
    access: 'public',
    body: z.object({ answer: z.string().max(MAX_ANSWER_LENGTH), codeVerifier: pkceValue }),
    response: tokens,
  },
} as const satisfies EndpointTable;
