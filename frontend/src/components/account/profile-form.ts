import { isAdult } from '@nightlife/contract/rules/age';
import { profileInput } from '@nightlife/contract/schemas/account';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from 'i18next';
import { z } from 'zod';
import { uploadPhoto } from '../../services/api/media';
import { serverNow } from '../../services/api/server-clock';

/** A picked file's address, `null` to remove the avatar, or undefined to keep it. */
const avatarUri = z.string().nullish();
export type AvatarChoice = z.infer<typeof avatarUri>;

const { displayName, birthDate, gender, username, acceptsTerms } = profileInput.shape;
const shared = { displayName: displayName.unwrap(), gender: gender.unwrap(), avatarUri };

// The age is checked here first, so that nothing of a minor's profile ever leaves the device.
export const signUpForm = z.object({
  ...shared,
  acceptsTerms: acceptsTerms.unwrap(),
  birthDate: birthDate
    .unwrap()
    .refine((date) => isAdult(date, lightFormat(serverNow(), 'yyyy-MM-dd')), {
      error: () => t('account.form.tooYoung'),
    }),
});

export const editProfileForm = z.object({ ...shared, username: username.unwrap() });

export async function avatarKeyFor(choice: AvatarChoice): Promise<string | null | undefined> {
  return choice ? uploadPhoto(choice) : choice;
}

/** Only these are sent, so that what another device has changed meanwhile stays. */
export function changesFrom<Values extends object>(
  opened: Record<keyof Values, unknown>,
  values: Values,
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([field, value]) => opened[field as keyof Values] !== value,
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
