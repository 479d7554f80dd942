import { deleteAccount } from '../services/account/delete-account';
import { saveNotificationSettings, saveProfile } from '../services/account/me';
import { sendSignInCode, signInWithCode } from '../services/auth/email-sign-in';
import { getMe } from '../services/auth/me';
import { endSession, refreshSession, signOut } from '../services/auth/sessions';
import { route } from './route';

export const accountRoutes = [
  route('POST /auth/email', async ({ context, body: { email, code }, request }) => {
    if (code) return signInWithCode(context, email, code);
    await sendSignInCode(context, email, request.ip);
    return {};
  }),
  route('POST /auth/refresh', ({ context, body }) =>
    refreshSession(context, body.refreshToken, body.accessToken),
  ),
  route('POST /auth/sign-out', ({ context, body }) =>
    signOut(context, body.refreshToken, body.deviceToken),
  ),
  route('DELETE /auth/sessions/:id', ({ context, params }) => endSession(context, params.id)),
  route('GET /me', ({ context, viewer }) => getMe(context, viewer.id)),
  route('PUT /me', ({ context, viewer, body }) => saveProfile(context, viewer, body)),
  route('DELETE /me', ({ context, viewer }) => deleteAccount(context, viewer)),
  route('PUT /me/notifications', ({ context, viewer, body }) =>
    saveNotificationSettings(context, viewer, body),
  ),
];
