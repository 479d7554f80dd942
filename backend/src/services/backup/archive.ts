import { createHash } from 'node:crypto';
import { z } from 'zod';

/**
 * A backup is a tar file with these entries, in this order:
 * `manifest.json`, `secret` (unless JWT_SECRET is set), `tables/NAME/N.json.gz`, `photos/NAME`, and
 * `totals.json`, which shows that nothing is missing. Each entry's PAX comment is its checksum.
 */
export const MANIFEST = 'manifest.json';
export const SECRET = 'secret';
export const TOTALS = 'totals.json';

export const manifestSchema = z.object({
  format: z.literal('nightlife-backup-1'),
  mode: z.enum(['production', 'dev']),
  schemaVersion: z.int().positive(),
  /** Tells whether a JWT_SECRET is the one that the backup was made under. */
  secretCheck: z.string(),
  createdAt: z.string(),
  hasChecksums: z.boolean().default(false),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Totals {
  rows: number;
  photos: number;
}

export type Progress = (totals: Totals) => void;

export function checksumOf(name: string, content: string | Buffer): string {
  return `sha256:${createHash('sha256').update(`${name}\n`).update(content).digest('hex')}`;
}
