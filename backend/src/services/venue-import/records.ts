import type { Point } from '@nightlife/contract/rules/distance';
import { OperatorError } from '../../errors';

/** One entry of a file as its reader found it, before any rule is applied. */
export interface RawRecord {
  /** Where an operator finds the entry: "line 12", "node/42". */
  location: string;
  /** Keys in lower case: OpenStreetMap tags, or the file's own field names. */
  fields: Map<string, string>;
  position: Point | undefined;
  /** As in `node/42`. */
  osmId?: string;
  /** The row has more cells than the header, so none can be trusted to be under its heading. */
  misaligned?: boolean;
}

export interface ImportedVenue extends Point {
  externalPlaceId?: string;
  name: string;
  address?: string;
  city?: string;
  category?: string;
}

export const SKIP_REASONS = {
  no_name: 'without a name',
  no_position: 'without a position',
  bad_position: 'with a position that is not a latitude and longitude in decimal degrees',
  not_nightlife: 'not a place to go out',
  too_long: 'with a name, address, city or category that is too long',
  misaligned:
    'with more cells than the header; put quotes around values that contain the separator',
  repeated: 'listed earlier in the file',
  unchanged: 'already present and unchanged',
  removed: 'removed by a moderator',
} as const;
export type SkipReason = keyof typeof SKIP_REASONS;

export interface Skip {
  location: string;
  reason: SkipReason;
}

export interface VenueFile {
  venues: { location: string; venue: ImportedVenue }[];
  skips: Skip[];
}

/** The file as a whole cannot be used. The message names the cause and the fix. */
export class VenueFileError extends OperatorError {}
