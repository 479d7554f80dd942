import { z } from 'zod';
import { FRIENDSHIP_STATES } from '../enums';
import { count, id, mediaKey } from './common';

/** All that one user ever sees of another. */
export const person = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  avatarKey: mediaKey.nullable(),
});
export type Person = z.infer<typeof person>;

export const friendship = z.object({ friendship: z.enum(FRIENDSHIP_STATES) });

export const relatedPerson = person.extend(friendship.shape);
export type RelatedPerson = z.infer<typeof relatedPerson>;

export const profile = relatedPerson.extend({ postCount: count, friendCount: count });
export type Profile = z.infer<typeof profile>;
