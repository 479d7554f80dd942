import { getMe, saveNotificationSettings, saveProfile } from '../services/account/me';
import { sendSignInCode, signInWithCode } from '../services/auth/email-sign-in';
import { endSession, refreshSession } from '../services/auth/sessions';
import { route } from './route';

export const accountRoutes = [
  route('POST /auth/email', async ({ context, body: { email, code }, request }) => {
    if (code) return signInWithCode(context, email, code);
    await sendSignInCode(context, email, request.ip);
    return {};
  }),
  route('POST /auth/refresh', ({ context, body }) => refreshSession(context, body.refreshToken)),
  route('POST /auth/sign-out', async ({ context, body }) => {
    await endSession(context, body.refreshToken);
  }),
  route('GET /me', ({ context, viewer }) => getMe(context, viewer)),
  route('PUT /me', ({ context, viewer, body }) => saveProfile(context, viewer, body)),
  route('PUT /me/notifications', ({ context, viewer, body }) =>
    saveNotificationSettings(context, viewer, body),
  ),
];
