import { z } from 'zod';
import { DEVICE_PLATFORMS } from '../enums';
import { id } from './common';

export const deviceInput = z.object({
  token: z.string().min(1).max(4096),
  platform: z.enum(DEVICE_PLATFORMS),
});

/** A tap opens the first of path, conversation, party and venue that is set. */
export const notification = z.object({
  id,
  title: z.string(),
  body: z.string(),
  /** An address within the app, such as `/activity`. */
  path: z.string().nullable(),
  conversationId: id.nullable(),
  /** The message that it tells of. */
  messageId: id.nullable(),
  partyId: id.nullable(),
  venueId: id.nullable(),
});
export type AppNotification = z.infer<typeof notification>;
