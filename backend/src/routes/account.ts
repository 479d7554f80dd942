import { deleteAccount } from '../services/account/delete-account';
import { getMe, saveNotificationSettings, saveProfile } from '../services/account/me';
import { sendSignInCode, signInWithCode } from '../services/auth/email-sign-in';
import { endSession, refreshSession } from '../services/auth/sessions';
import { forgetDevices } from '../services/notifications/devices';
import { transact } from '../services/transact';
import { route } from './route';

export const accountRoutes = [
  route('POST /auth/email', async ({ context, body: { email, code }, request }) => {
    if (code) return signInWithCode(context, email, code);
    await sendSignInCode(context, email, request.ip);
    return {};
  }),
  route('POST /auth/refresh', ({ context, body }) => refreshSession(context, body.refreshToken)),
  route('POST /auth/sign-out', async ({ context, body }) => {
    await transact(context, async (tx) => {
      const userId = await endSession(tx, body.refreshToken);
      if (userId && body.deviceToken) await forgetDevices(tx, userId, [body.deviceToken]);
    });
  }),
  route('GET /me', ({ context, viewer }) => getMe(context, viewer)),
  route('PUT /me', ({ context, viewer, body }) => saveProfile(context, viewer, body)),
  route('DELETE /me', ({ context, viewer }) => deleteAccount(context, viewer)),
  route('PUT /me/notifications', ({ context, viewer, body }) =>
    saveNotificationSettings(context, viewer, body),
  ),
];
