import type { Occupancy, Vibe } from '@nightlife/contract/enums';
import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { fitsLength } from '@nightlife/contract/rules/text-length';

export interface Tags {
  occupancy: Occupancy | null;
  vibe: Vibe | null;
  music: string;
  genderRatioWomenPct: number | null;
  caption: string;
}

export const NO_TAGS: Tags = {
  occupancy: null,
  vibe: null,
  music: '',
  genderRatioWomenPct: null,
  caption: '',
};

export const isTooLong = (tags: Tags, field: 'music' | 'caption'): boolean =>
  !fitsLength(tags[field], TEXT_LIMITS[field]);
