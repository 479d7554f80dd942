import { z } from 'zod';
import { OCCUPANCIES, VIBES } from '../enums';
import { GENRES } from '../rules/music';
import { QUEUES } from '../rules/queue';
import { TRENDS, type Reading } from '../rules/reading';
import { count, timestamp } from './common';

export const reading = z.object({
  occupancy: z.enum(OCCUPANCIES).nullable(),
  vibe: z.enum(VIBES).nullable(),
  music: z.string().nullable(),
  genres: z.array(z.enum(GENRES)),
  queue: z.enum(QUEUES).nullable(),
  trend: z.enum(TRENDS).nullable(),
  peopleCount: count,
  agreeCount: count,
  latestAt: timestamp.nullable(),
  level: z.number(),
  weight: z.number(),
  peopleByAge: z.array(count),
}) satisfies z.ZodType<Reading>;
