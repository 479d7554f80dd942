import type { Occupancy, Vibe } from '@nightlife/contract/enums';
import { TEXT_LIMITS } from '@nightlife/contract/limits';
import type { Queue } from '@nightlife/contract/rules/queue';
import { cleanLine, cleanText } from '@nightlife/contract/rules/text';
import { fitsLength } from '@nightlife/contract/rules/text-length';

export interface Tags {
  occupancy: Occupancy | null;
  vibe: Vibe | null;
  music: string;
  queue: Queue | null;
  genderRatioWomenPct: number | null;
  caption: string;
}

export const NO_TAGS: Tags = {
  occupancy: null,
  vibe: null,
  music: '',
  queue: null,
  genderRatioWomenPct: null,
  caption: '',
};

/** As the server will count and store it. */
export const textOf = (tags: Tags, field: 'music' | 'caption'): string =>
  field === 'music' ? cleanLine(tags.music) : cleanText(tags.caption);

export const isTooLong = (tags: Tags, field: 'music' | 'caption'): boolean =>
  !fitsLength(textOf(tags, field), TEXT_LIMITS[field]);
