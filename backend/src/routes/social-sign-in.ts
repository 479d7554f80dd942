import { MAX_ANSWER_LENGTH } from '@nightlife/contract/rules/social-sign-in';
import { requireDevKey } from '../middleware/dev-key';
import { returnAddress } from '../services/auth/social-attempt';
import { finishSocialSignIn, startSocialSignIn } from '../services/auth/social-sign-in';
import { route } from './route';

export const socialSignInRoutes = [
  route('POST /auth/social/start', async ({ context, body, request }) => {
    // The stand-in issuer vouches for anyone, so it is as private as the other dev routes.
    if (context.config.isDev) requireDevKey(context, request);
    return { url: await startSocialSignIn(context, body) };
  }),
  route('GET /auth/social/callback', async ({ context, request, reply }) => {
    const { searchParams } = new URL(request.url, context.publicUrl());
    reply.code(303).header('location', await returnAddress(context, searchParams));
  }),
  route(
    'POST /auth/social/callback',
    async ({ context, request, reply }) => {
      const form = new URLSearchParams(String(request.body ?? '').slice(0, MAX_ANSWER_LENGTH));
      reply.code(303).header('location', await returnAddress(context, form));
    },
    { rawRequest: true },
  ),
  route('POST /auth/social', ({ context, body, request }) =>
    finishSocialSignIn(context, body, request.ip),
  ),
];
