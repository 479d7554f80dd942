import type { Occupancy, Vibe } from '../enums';
import type { Genre } from './music';

export const FILTER_NAMES = ['occupancy', 'vibe', 'music', 'withinM'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const PLACE_SORTS = ['hot', 'near'] as const;
export type PlaceSort = (typeof PLACE_SORTS)[number];

/** Any choice within a filter will do, and every filter must be met. An empty one is off. */
export interface Filters {
  occupancy?: Occupancy[] | undefined;
  vibe?: Vibe[] | undefined;
  music?: Genre[] | undefined;
  withinM?: number | undefined;
}

/** A reading, or a post with the `genresOf` its music. */
export interface Tags {
  occupancy: Occupancy | null;
  vibe: Vibe | null;
  genres: readonly Genre[];
}

function allows<Choice>(chosen: Choice[] | undefined, value: Choice | null): boolean {
  return !chosen?.length || (value !== null && chosen.includes(value));
}

/** Every filter but the distance. */
export function matchesTags(tags: Tags, { occupancy, vibe, music }: Filters): boolean {
  return (
    allows(occupancy, tags.occupancy) &&
    allows(vibe, tags.vibe) &&
    (!music?.length || tags.genres.some((genre) => music.includes(genre)))
  );
}

/** The filters as a query string takes them. */
export function filterQuery({
  occupancy,
  vibe,
  music,
  withinM,
}: Filters): Partial<Record<Exclude<FilterName, 'withinM'>, string>> & Pick<Filters, 'withinM'> {
  const joined = (chosen: string[] = []): string | undefined => chosen.join(',') || undefined;
  return { occupancy: joined(occupancy), vibe: joined(vibe), music: joined(music), withinM };
}
