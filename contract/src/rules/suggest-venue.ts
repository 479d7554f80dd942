import { distanceM, presenceAt, type Point, type Position } from './distance';

const MAX_ALTERNATIVES = 2;
/** A fix's stated accuracy holds two times in three, and twice that nearly always. */
const ERROR_MARGIN = 2;
/** However good the fix, a venue is listed at one point of its building. */
const LEAST_ERROR_M = 30;
/** How far one can be from a large club's listed point without having left it. */
const GROUNDS_M = 200;

interface Place extends Point {
  id: string;
}

export interface Surroundings<Venue extends Place> {
  position: Position;
  /** Where the user posted from tonight, latest first, and then the venues of their parties. */
  familiar: Venue[];
  /** Nearest first. */
  nearest: Venue[];
}

export function errorOf({ accuracyM }: Position): number {
  return Math.max(ERROR_MARGIN * (accuracyM ?? 0), LEAST_ERROR_M);
}

export function nearestVenues<Venue extends Point>(
  venues: Venue[],
  to: Point,
  count: number,
): Venue[] {
  return venues
    .map((venue) => ({ venue, metres: distanceM(to, venue) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, count)
    .map(({ venue }) => venue);
}

export function withoutRepeats<Venue extends Place>(venues: Venue[]): Venue[] {
  return venues.filter((venue, index) => venues.findIndex(({ id }) => id === venue.id) === index);
}

/** The venues that the user may be at, likeliest first. */
function candidates<Venue extends Place>({
  position,
  familiar,
  nearest,
}: Surroundings<Venue>): Venue[] {
  const metresTo = (venue: Venue): number => distanceM(position, venue);
  const errorM = errorOf(position);
  const nearestM = nearest[0] ? metresTo(nearest[0]) : 0;
  const plausible = withoutRepeats([
    ...familiar.filter((venue) => metresTo(venue) <= GROUNDS_M + errorM),
    ...nearest.filter((venue) => metresTo(venue) <= nearestM + errorM),
  ]);
  return withoutRepeats([
    ...plausible,
    // Someone who has walked a few streets on is more likely in the next bar than still in the last.
    ...familiar,
    ...(plausible.length > 1 ? nearest : []),
  ]).filter((venue) => presenceAt(venue, position) !== 'too_far');
}

export function suggestVenue<Venue extends Place>(around: Surroundings<Venue>): Venue | undefined {
  return candidates(around)[0];
}

/** The one-tap choices beside the venue that is shown. */
export function alternativeVenues<Venue extends Place>(
  around: Surroundings<Venue>,
  shown: Place | undefined,
): Venue[] {
  return candidates(around)
    .filter(({ id }) => id !== shown?.id)
    .slice(0, MAX_ALTERNATIVES);
}
