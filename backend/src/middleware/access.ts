import type { Access } from '@nightlife/contract/endpoints/endpoint';
import type { Context } from '../context';
import { banned, forbidden, isForeignKeyViolation, unauthorized } from '../errors';
import { readAccessToken, type Claims } from '../services/auth/access-tokens';
import { accountExists } from '../services/auth/accounts';
import { loadViewer, type Viewer } from '../services/auth/viewer';

export function requireAccess(viewer: Viewer | null, access: Access): Viewer {
  if (!viewer) throw unauthorized();
  if (access === 'any_account') return viewer;
  if (viewer.isBanned) throw banned();
  if (access === 'account') return viewer;
  if (!viewer.profileComplete) throw forbidden('Finish your profile first.', 'profile_incomplete');
  if (access === 'moderator' && !viewer.isModerator) {
    throw forbidden('Only moderators can do that.');
  }
  return viewer;
}

export function readClaims(context: Context, header = ''): Promise<Claims> {
  return readAccessToken(context, header.replace(/^Bearer /i, ''));
}

export async function authorize(
  context: Context,
  access: Access,
  header: string | undefined,
): Promise<Viewer | null> {
  if (access === 'dev') return null;
  if (access !== 'public') {
    return requireAccess(await loadViewer(context, await readClaims(context, header)), access);
  }
  // A stale token must not keep anyone from signing in or refreshing.
  const claims = header && (await readClaims(context, header).catch(() => null));
  const viewer = claims ? await loadViewer(context, claims) : null;
  return viewer?.isBanned ? null : viewer;
}

/** An account can be deleted after its request was let in, which breaks whatever refers to it. */
export async function explainFailure(
  context: Context,
  viewer: Viewer | null,
  error: unknown,
): Promise<unknown> {
  const isGone =
    viewer &&
    isForeignKeyViolation(error) &&
    !(await accountExists(context, viewer.id).catch(() => true));
  return isGone ? unauthorized() : error;
}
