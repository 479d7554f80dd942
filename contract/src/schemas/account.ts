import { z } from 'zod';
import { GENDERS } from '../enums';
import { MIN_DISPLAY_NAME, TEXT_LIMITS } from '../limits';
import { plainDigits } from '../rules/digits';
import { searchWords } from '../rules/search';
import { cleanText } from '../rules/text';
import { id, line, mediaKey, timestamp } from './common';

/** As zod's own pattern, but an international top-level domain such as `xn--p1ai` passes too. */
const EMAIL = /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;
const INTERNATIONAL_DOMAIN = /@(?=.*[^ -~])([^\s@/\\:?#%]+)$/;

function withAsciiDomain(address: string): string {
  try {
    return address.replace(
      INTERNATIONAL_DOMAIN,
      (_, domain: string) => `@${new URL(`http://${domain}`).hostname}`,
    );
  } catch {
    return address;
  }
}

/** One spelling for each mailbox: lower case, with `bücher.example` as `xn--bcher-kva.example`. */
export function emailAddress(error: string): z.ZodType<string, string> {
  return z
    .string(error)
    .trim()
    .toLowerCase()
    .max(254, error)
    .transform(withAsciiDomain)
    .pipe(z.email({ pattern: EMAIL, error }).max(254, error));
}

export const email = emailAddress('Enter a valid email address.');

const signInCode = z
  .string('Enter the six-digit code.')
  .trim()
  .overwrite(plainDigits)
  .regex(/^\d{6}$/, 'Enter the six-digit code.');

export const username = z
  .string('Enter a username.')
  .trim()
  .overwrite(plainDigits)
  .regex(/^[\w.]{3,30}$/, 'A username is 3 to 30 letters, digits, dots or underscores.');

const displayName = z
  .string('Enter a display name.')
  .refine(
    (name) => !name.trim() || cleanText(name),
    'Display name needs characters that can be seen.',
  )
  .refine((name) => !cleanText(name).includes('\n'), 'Display name cannot have a line break.')
  .pipe(line('Display name', TEXT_LIMITS.displayName, MIN_DISPLAY_NAME))
  .refine(
    (name) => searchWords(name).join('') !== 'deleteduser',
    'That display name is reserved for deleted accounts. Choose another.',
  );

const BIRTH_DATE_MESSAGE = 'Enter your birth date.';
const birthDate = z
  .string(BIRTH_DATE_MESSAGE)
  .overwrite(plainDigits)
  .pipe(z.iso.date(BIRTH_DATE_MESSAGE));

export const emailSignInInput = z.object({ email, code: signInCode.optional() });
const refreshToken = z.string().min(1).max(500);
export const refreshInput = z.object({
  refreshToken,
  /** The spent one. With it, a refusal has the code `account_deleted` if that is the cause. */
  accessToken: z.string().max(1000).optional(),
});
export const signOutInput = z.object({
  refreshToken,
  deviceToken: z.string().max(4096).optional(),
});

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

/** What is left out stays as it is, so edits of different fields from two devices are both kept. */
export const profileInput = z.object({
  /** Required to finish sign-up. */
  displayName: displayName.optional(),
  /** Required to finish sign-up, and fixed from then on. */
  birthDate: birthDate.optional(),
  gender: z.enum(GENDERS, 'Choose one of the options.').optional(),
  username: username.optional(),
  /** Left out, the avatar stays; null removes it. */
  avatarKey: mediaKey.nullish(),
  /** Records that the person accepted the terms and the privacy policy. The first time is kept. */
  acceptsTerms: z.literal(true, 'Accept the terms to continue.').optional(),
  /** With it, the edit gets 409 if the profile has changed since that version. */
  version: z.int().positive().optional(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export const notificationSettings = z.object({
  directMessages: z.boolean(),
  partyUpdates: z.boolean(),
  venueAlerts: z.boolean(),
  friends: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const privacySettings = z.object({
  findableByName: z.boolean(),
  listedAsGoing: z.boolean(),
  strangersMayMessage: z.boolean(),
});
export type PrivacySettings = z.infer<typeof privacySettings>;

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
  /** Reports have hidden the account until a moderator has looked at them. */
  isHidden: z.boolean(),
  notifications: notificationSettings,
  privacy: privacySettings,
  /** Rises with each edit of the profile. */
  version: z.int(),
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
  /** The operator's push module is set, so a phone should register its own token. */
  pushEnabled: z.boolean(),
  defaultCurrency: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof serverInfo>;
