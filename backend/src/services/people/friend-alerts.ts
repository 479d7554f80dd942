import { DAY_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import { notify } from '../notifications/notify';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';
import type { Actor } from '../visibility/actor';
import { getPerson } from './find-person';

const ALERTS = {
  requested: { body: 'Wants to be friends.', path: '/radar/requests' },
  friends: { body: 'Accepted your friend request.', path: '/radar' },
};

/** Withdrawing a request and sending it again must not be a way to pester someone. */
async function isFirstToday(tx: Context, subject: string): Promise<boolean> {
  const once: RateLimit = { name: 'friend-alert', limit: 1, windowMs: DAY_MS, message: '' };
  try {
    await consumeRate(tx, once, subject);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

export async function alertOfFriendship(
  tx: Context,
  actor: Actor,
  otherId: string,
  state: keyof typeof ALERTS,
): Promise<void> {
  if (!(await isFirstToday(tx, `${state}:${actor.id}:${otherId}`))) return;
  const { displayName: title } = await getPerson(tx, actor, actor.id);
  await notify(tx, [otherId], {
    ...ALERTS[state],
    title,
    setting: 'friends',
    aboutUserId: actor.id,
  });
}
