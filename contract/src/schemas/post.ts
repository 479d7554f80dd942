import { z } from 'zod';
import { OCCUPANCIES, VIBES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import {
  booleanInput,
  count,
  id,
  latitude,
  longitude,
  mediaKey,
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
  author: person,
  venue: venueRef,
  photoKey: mediaKey,
  blurhash: z.string(),
  caption: z.string().nullable(),
  occupancy: z.enum(OCCUPANCIES),
  vibe: z.enum(VIBES),
  music: z.string().nullable(),
  genderRatioWomenPct: z.int().nullable(),
  locationVerified: z.boolean(),
  fromLibrary: z.boolean(),
  status: z.literal('published'),
  taggedAt: timestamp,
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
  music: text('Music', TEXT_LIMITS.music).nullish(),
  genderRatioWomenPct: z
    .int(RATIO_MESSAGE)
    .min(0, RATIO_MESSAGE)
    .max(100, RATIO_MESSAGE)
    .multipleOf(10, RATIO_MESSAGE)
    .nullish(),
  caption: text('Caption', TEXT_LIMITS.caption).nullish(),
  fromLibrary: z.boolean().optional(),
  taggedAt: timeInput.optional(),
  position: z
    .object({ lat: latitude, lng: longitude, accuracyM: z.number().nonnegative().nullish() })
    .nullish(),
});
export type PostInput = z.infer<typeof postInput>;

export const feedView = scopeQuery.safeExtend({ radar: booleanInput.optional() });
export type FeedView = z.infer<typeof feedView>;
