import { z } from 'zod';
import { GENDERS } from '../enums';
import { MIN_DISPLAY_NAME, TEXT_LIMITS } from '../limits';
import { id, mediaKey, text, timestamp } from './common';

const EMAIL_MESSAGE = 'Enter a valid email address.';
export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const signInCode = z
  .string('Enter the six-digit code.')
  .trim()
  .regex(/^\d{6}$/, 'Enter the six-digit code.');

export const username = z
  .string('Enter a username.')
  .trim()
  .regex(/^[\w.]{3,30}$/, 'A username is 3 to 30 letters, digits, dots or underscores.');

export const emailSignInInput = z.object({ email, code: signInCode.optional() });
export const refreshInput = z.object({ refreshToken: z.string().min(1).max(500) });
export const signOutInput = refreshInput.extend({ deviceToken: z.string().max(4096).optional() });

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const profileInput = z.object({
  displayName: text('Display name', TEXT_LIMITS.displayName, MIN_DISPLAY_NAME),
  /** Required to finish sign-up, and fixed from then on. */
  birthDate: z.iso.date('Enter your birth date.').optional(),
  gender: z.enum(GENDERS, 'Choose one of the options.').optional(),
  username: username.optional(),
  /** Left out, the avatar stays; null removes it. */
  avatarKey: mediaKey.nullish(),
  /** Records that the person accepted the terms and the privacy policy. The first time is kept. */
  acceptsTerms: z.literal(true, 'Accept the terms to continue.').optional(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export const notificationSettings = z.object({
  directMessages: z.boolean(),
  partyUpdates: z.boolean(),
  venueAlerts: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const me = z.object({
  id,
  username: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  gender: z.enum(GENDERS).nullable(),
  avatarKey: mediaKey.nullable(),
  profileComplete: z.boolean(),
  isModerator: z.boolean(),
  notifications: notificationSettings,
  termsAcceptedAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Me = z.infer<typeof me>;

/** What the app needs to know about this server before anyone signs in. */
export const serverInfo = z.object({
  mode: z.enum(['dev', 'production']),
  publicUrl: z.string(),
  issuers: z.array(z.object({ id: z.string(), name: z.string() })),
  paymentsEnabled: z.boolean(),
  defaultCurrency: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof serverInfo>;
