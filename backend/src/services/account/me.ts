import { MIN_AGE_YEARS } from '@nightlife/contract/limits';
import { isAdult } from '@nightlife/contract/rules/age';
import type { Me, NotificationSettings, ProfileInput } from '@nightlife/contract/schemas/account';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { conflict, invalid, isUniqueViolation, unauthorized } from '../../errors';
import { accountChanged, toViewer, type Viewer } from '../auth/viewer';
import { attachPhoto, releasePhotos } from '../media/photos';
import type { Actor } from '../visibility/actor';
import { announcePerson } from '../people/person-changes';
import { transact } from '../plumbing/transact';
import { generateUsername } from './usernames';

type UserRow = typeof users.$inferSelect;

const EARLIEST_BIRTH_DATE = '1900-01-01';

function toMe(context: Context, user: UserRow | undefined): Me {
  if (!user) throw unauthorized();
  const { profileComplete, isModerator } = toViewer(context, user);
  return {
    id: user.id,
    username: user.username,
    email: user.email,
    displayName: user.displayName,
    birthDate: user.birthDate,
    gender: user.gender,
    avatarKey: user.avatarKey,
    profileComplete,
    isModerator,
    isHidden: user.hiddenAt !== null,
    notifications: {
      directMessages: user.notifyDirectMessages,
      partyUpdates: user.notifyPartyUpdates,
      venueAlerts: user.notifyVenueAlerts,
      friends: user.notifyFriends,
    },
    privacy: {
      findableByName: user.findableByName,
      listedAsGoing: user.listedAsGoing,
      strangersMayMessage: user.strangersMayMessage,
    },
    version: user.version,
    termsAcceptedAt: user.termsAcceptedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function getMe(context: Context, viewer: Actor): Promise<Me> {
  const [user] = await context.db.select().from(users).where(eq(users.id, viewer.id));
  return toMe(context, user);
}

async function signUpFields(tx: Context, input: ProfileInput): Promise<Partial<UserRow>> {
  const { displayName, birthDate, gender } = input;
  if (!displayName) throw invalid('Enter a display name.');
  if (!birthDate || birthDate < EARLIEST_BIRTH_DATE) throw invalid('Enter your birth date.');
  if (!isAdult(birthDate, tx.clock.now().toISOString().slice(0, 10))) {
    throw invalid(`You must be ${MIN_AGE_YEARS} or older to join.`, 'under_age');
  }
  if (!gender) throw invalid('Choose a gender, or "prefer not to say".');
  const username = input.username ?? (await generateUsername(tx, displayName));
  return { birthDate, username };
}

export function saveProfile(context: Context, viewer: Actor, input: ProfileInput): Promise<Me> {
  const isViewer = eq(users.id, viewer.id);
  return transact(context, async (tx) => {
    const [user] = await tx.db.select().from(users).where(isViewer).for('no key update');
    if (!user) throw unauthorized();
    if (user.birthDate && input.birthDate && input.birthDate !== user.birthDate) {
      throw invalid('Your birth date cannot be changed.', 'birth_date_fixed');
    }
    const { displayName, gender, username, avatarKey } = input;
    const signUp = user.birthDate ? {} : await signUpFields(tx, input);
    const termsAcceptedAt = user.termsAcceptedAt ?? (input.acceptsTerms && tx.clock.now());

    const [saved] = await tx.db
      .update(users)
      .set({ displayName, gender, username, avatarKey, termsAcceptedAt, ...signUp })
      .where(isViewer)
      .returning()
      .catch((error: unknown) => {
        if (!isUniqueViolation(error)) throw error;
        throw conflict('That username is taken. Try another.', 'username_taken');
      });
    if (avatarKey !== undefined && avatarKey !== user.avatarKey) {
      if (avatarKey) await attachPhoto(tx, user.id, avatarKey, 'avatar', user.id);
      await releasePhotos(tx, [user.avatarKey]);
    }
    if (user.displayName !== null) await announcePerson(tx, user.id, 'edited');
    accountChanged.send(tx, { userId: user.id });
    return toMe(tx, saved);
  });
}

export async function saveNotificationSettings(
  context: Context,
  viewer: Viewer,
  settings: Partial<NotificationSettings>,
): Promise<Me> {
  const [saved] = await context.db
    .update(users)
    .set({
      notifyDirectMessages: settings.directMessages ?? users.notifyDirectMessages,
      notifyPartyUpdates: settings.partyUpdates ?? users.notifyPartyUpdates,
      notifyVenueAlerts: settings.venueAlerts ?? users.notifyVenueAlerts,
      notifyFriends: settings.friends ?? users.notifyFriends,
    })
    .where(eq(users.id, viewer.id))
    .returning();
  return toMe(context, saved);
}
