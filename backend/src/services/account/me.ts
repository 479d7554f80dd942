import { MIN_AGE_YEARS } from '@nightlife/contract/limits';
import { isAdult } from '@nightlife/contract/rules/age';
import { searchTerms } from '@nightlife/contract/rules/search';
import type { Me, NotificationSettings, ProfileInput } from '@nightlife/contract/schemas/account';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { conflict, invalid, isUniqueViolation, unauthorized } from '../../errors';
import { announceMe } from '../auth/me';
import { accountChanged } from '../auth/viewer';
import { attachPhoto, releasePhotos } from '../media/photos';
import { resumeReportsOn } from '../moderation/departed-authors';
import type { Actor } from '../visibility/actor';
import { announcePerson } from '../people/person-changes';
import { transact } from '../plumbing/transact';
import { generateUsername } from './usernames';

type UserRow = typeof users.$inferSelect;

const EARLIEST_BIRTH_DATE = '1900-01-01';
const PUBLIC_FIELDS = ['displayName', 'username', 'avatarKey'] as const;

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
    if (input.version !== undefined && input.version !== user.version) {
      throw conflict('Your profile was changed on another device. Open it again.', 'stale_version');
    }
    if (user.birthDate && input.birthDate && input.birthDate !== user.birthDate) {
      throw invalid('Your birth date cannot be changed.', 'birth_date_fixed');
    }
    const { displayName = user.displayName, gender, avatarKey } = input;
    const signUp = user.birthDate ? {} : await signUpFields(tx, input);
    const username = signUp.username ?? input.username ?? user.username;
    const termsAcceptedAt = user.termsAcceptedAt ?? (input.acceptsTerms && tx.clock.now());

    const [saved] = await tx.db
      .update(users)
      .set({
        displayName,
        gender,
        username,
        avatarKey,
        termsAcceptedAt,
        birthDate: signUp.birthDate,
        searchTerms: searchTerms(displayName, username),
        version: user.version + 1,
      })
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
    if (user.displayName === null) await resumeReportsOn(tx, user);
    const looksDifferent = PUBLIC_FIELDS.some((field) => saved?.[field] !== user[field]);
    if (user.displayName !== null && looksDifferent) await announcePerson(tx, user.id, 'edited');
    accountChanged.send(tx, { userId: user.id });
    return announceMe(tx, user.id);
  });
}

export function saveNotificationSettings(
  context: Context,
  viewer: Actor,
  settings: Partial<NotificationSettings>,
): Promise<Me> {
  return transact(context, async (tx) => {
    await tx.db
      .update(users)
      .set({
        notifyDirectMessages: settings.directMessages ?? users.notifyDirectMessages,
        notifyPartyUpdates: settings.partyUpdates ?? users.notifyPartyUpdates,
        notifyVenueAlerts: settings.venueAlerts ?? users.notifyVenueAlerts,
        notifyFriends: settings.friends ?? users.notifyFriends,
      })
      .where(eq(users.id, viewer.id));
    return announceMe(tx, viewer.id);
  });
}
