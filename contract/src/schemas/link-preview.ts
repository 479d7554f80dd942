import { z } from 'zod';
import { LINK_KINDS } from '../rules/shared-links';
import { id, mediaKey } from './common';

export const linkParams = z.object({ kind: z.enum(LINK_KINDS), id });

/** All that someone with no account is told of a shared link. */
export const linkPreview = z.object({
  kind: z.enum(LINK_KINDS),
  title: z.string(),
  lines: z.array(z.string()),
  photoKey: mediaKey.nullable(),
  /** What joining would let the visitor do. */
  invitation: z.string(),
});
export type LinkPreview = z.infer<typeof linkPreview>;
