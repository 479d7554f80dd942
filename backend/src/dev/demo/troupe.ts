import { inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { notifications } from '../../db/schema/notifications';
import { saveProfile } from '../../services/account/me';
import { findOrCreateAccount } from '../../services/auth/accounts';
import { getMe } from '../../services/auth/me';
import type { Viewer } from '../../services/auth/viewer';
import { storePhoto } from '../../services/media/photos';
import { withdrawNotifications } from '../../services/notifications/withdraw';
import { askOrAccept } from '../../services/people/friends';
import { drawAvatar } from '../pictures/artwork';
import { CROWD, emailOf, LEADS, type Character, type Lead } from './cast';
import { unlessRefused } from './stagecraft';

export interface Member extends Viewer {
  username: string;
  /** The account was made during this start. */
  isNew: boolean;
}

/** The cast with their accounts. */
export interface Troupe extends Record<Lead, Member> {
  crowd: Member[];
}

async function join(context: Context, character: Character): Promise<Member> {
  const id = await findOrCreateAccount(context, emailOf(character));
  let me = await getMe(context, id);
  const isNew = !me.profileComplete;
  if (isNew) {
    const { username, displayName, gender } = character;
    const avatarKey = await storePhoto(context, id, await drawAvatar(username));
    me = await saveProfile(
      context,
      { id },
      { username, displayName, gender, avatarKey, birthDate: '1996-05-17' },
    );
  }
  return {
    id,
    username: me.username,
    isNew,
    isModerator: me.isModerator,
    isBanned: false,
    profileComplete: true,
  };
}

export async function gatherTroupe(context: Context): Promise<Troupe> {
  const [maya, leo, zara, sam, crowd] = await Promise.all([
    join(context, LEADS.maya),
    join(context, LEADS.leo),
    join(context, LEADS.zara),
    join(context, LEADS.sam),
    Promise.all(CROWD.map((character) => unlessRefused(join(context, character)))),
  ]);
  const troupe = { maya, leo, zara, sam, crowd: crowd.filter((member) => member !== undefined) };
  if (maya.isNew) await makeFriends(context, troupe);
  return troupe;
}

async function makeFriends(context: Context, { maya, leo, zara, crowd }: Troupe): Promise<void> {
  const ask = (from: Member, to: Member): Promise<unknown> =>
    unlessRefused(askOrAccept(context, from, to.id));
  const circles: [Member, Member[]][] = [
    [maya, [leo, ...crowd.slice(0, 4)]],
    [leo, crowd.slice(3, 7)],
    [zara, crowd.slice(6, 9)],
  ];
  for (const [lead, friends] of circles) {
    for (const friend of friends) {
      await ask(lead, friend);
      await ask(friend, lead);
    }
  }
  for (const admirer of crowd.slice(9, 10)) await ask(admirer, maya);
  // Their alerts would all greet the first person to sign in.
  const cast = [maya, leo, zara, ...crowd].map(({ id }) => id);
  await withdrawNotifications(context, inArray(notifications.aboutUserId, cast));
}
