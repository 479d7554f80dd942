import { z } from 'zod';
import { OCCUPANCIES, VIBES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import { FILTER_NAMES } from '../rules/filters';
import { QUEUES } from '../rules/queue';
import {
  booleanInput,
  count,
  id,
  latitude,
  line,
  longitude,
  mediaKey,
  numberInput,
  scopeQuery,
  text,
  timeInput,
  timestamp,
} from './common';
import { person } from './person';
import { venueRef } from './venue';

export const likeState = z.object({ likeCount: count, likedByMe: z.boolean() });
export type LikeState = z.infer<typeof likeState>;

export const post = z.object({
  id,
  clientId: id,
  /** Null on an unnamed post, for all but its author and their friends. */
  author: person.nullable(),
  named: z.boolean(),
  venue: venueRef,
  photoKey: mediaKey,
  blurhash: z.string(),
  caption: z.string().nullable(),
  occupancy: z.enum(OCCUPANCIES),
  vibe: z.enum(VIBES),
  music: z.string().nullable(),
  queue: z.enum(QUEUES).nullable(),
  genderRatioWomenPct: z.int().nullable(),
  locationVerified: z.boolean(),
  fromLibrary: z.boolean(),
  status: z.literal('published'),
  taggedAt: timestamp,
  /** The night of `taggedAt` on the venue's clock, as `2027-01-08`. */
  night: z.iso.date(),
  createdAt: timestamp,
  ...likeState.shape,
});
export type Post = z.infer<typeof post>;

const RATIO_MESSAGE = 'The ratio runs from 0 to 100 in steps of 10.';

export const postInput = z.object({
  clientId: id,
  venueId: id,
  photoKey: mediaKey,
  occupancy: z.enum(OCCUPANCIES, 'Choose how busy it is.'),
  vibe: z.enum(VIBES, 'Choose a vibe.'),
  music: line('Music', TEXT_LIMITS.music).nullish(),
  genderRatioWomenPct: z
    .int(RATIO_MESSAGE)
    .min(0, RATIO_MESSAGE)
    .max(100, RATIO_MESSAGE)
    .multipleOf(10, RATIO_MESSAGE)
    .nullish(),
  caption: text('Caption', TEXT_LIMITS.caption).nullish(),
  queue: z.enum(QUEUES, 'The queue is none, short or long.').nullish(),
  named: z.boolean().optional(),
  fromLibrary: z.boolean().optional(),
  taggedAt: timeInput.optional(),
  position: z
    .object({ lat: latitude, lng: longitude, accuracyM: z.number().nonnegative().nullish() })
    .nullish(),
});
export type PostInput = z.infer<typeof postInput>;

export const postEdit = z.object({
  named: z.literal(false, 'A name can be taken off a post, but not put on it.'),
});

const MAX_CHOICES = 20;
const choiceText = z.string().max(TEXT_LIMITS.caption);

/** A query string parts the choices with commas; a socket can send a list. */
function choices<Choice extends string>(
  choice: z.ZodType<Choice, string>,
): z.ZodOptional<z.ZodType<Choice[], string | string[]>> {
  return z
    .union([choiceText, z.array(choiceText).max(MAX_CHOICES)])
    .transform((given) => `${given}`.split(',').flatMap((each) => each.trim() || []))
    .pipe(z.array(choice).max(MAX_CHOICES, `A filter takes at most ${MAX_CHOICES} choices.`))
    .optional();
}

export const feedView = scopeQuery
  .safeExtend({
    radar: booleanInput.optional(),
    occupancy: choices(z.enum(OCCUPANCIES, `The crowd can be ${OCCUPANCIES.join(', ')}.`)),
    vibe: choices(z.enum(VIBES, `The vibe can be ${VIBES.join(', ')}.`)),
    /** Genres, or any other words that a music tag is to hold. */
    music: choices(z.string()),
    withinM: numberInput.pipe(z.number().positive('Give the distance in metres.')).optional(),
  })
  .refine(
    ({ withinM, lat, lng }) => withinM === undefined || (lat !== undefined && lng !== undefined),
    'A distance filter needs lat and lng.',
  );
export type FeedView = z.infer<typeof feedView>;

/** On an empty first page: each filter that would give results if it alone were cleared. */
export const loosen = z.array(z.enum(FILTER_NAMES)).optional();
