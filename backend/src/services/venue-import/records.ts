import type { Point } from '@nightlife/contract/rules/distance';
import { OperatorError } from '../../errors';
import type { Fields } from './fields';

export type FieldName =
  | 'name'
  | 'latitude'
  | 'longitude'
  | 'address'
  | 'street'
  | 'house number'
  | 'city'
  | 'category'
  | 'website'
  | 'opening hours';

/** Headers by field. */
export type Columns = Partial<Record<FieldName, string[]>>;

/** How a file's headers were understood. */
export interface Reading {
  /** A record's value is that of the first of them which it fills. */
  columns: Columns;
  /** Fields that were left out, because several columns could be meant. */
  undecided: Columns;
}

/** One entry of a file as its reader found it, before any rule is applied. */
export interface RawRecord {
  /** Where an operator finds the entry: "line 12", "node/42". */
  location: string;
  fields: Fields;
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
  website?: string;
  openingHours?: string;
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

export interface VenueFile extends Reading {
  venues: { location: string; venue: ImportedVenue }[];
  skips: Skip[];
  /** Where a venue is taken without its website or hours, which cannot be used. */
  trimmed: string[];
}

/** The file as a whole cannot be used. The message names the cause and the fix. */
export class VenueFileError extends OperatorError {}
