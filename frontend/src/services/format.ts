import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { isolate } from '@nightlife/contract/rules/text';
import { t } from 'i18next';

export function formatAge(time: string, now: number): string {
  const age = now - Date.parse(time);
  if (age < MINUTE_MS) return t('post.age.now');
  if (age < HOUR_MS) return t('post.age.minutes', { count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return t('post.age.hours', { count: Math.floor(age / HOUR_MS) });
  return t('post.age.days', { count: Math.floor(age / DAY_MS) });
}

export function formatDistance(metres: number): string {
  const rounded = Math.max(Math.round(metres / 10) * 10, 10);
  if (rounded < 1000) return t('post.distance.metres', { value: rounded });
  const kilometres = rounded / 1000;
  return t('post.distance.kilometres', { value: kilometres.toFixed(kilometres < 10 ? 1 : 0) });
}

/** Streets are about a quarter longer than the straight line, walked at 5 km/h. */
const WALKED_M_PER_MINUTE = 67;
const LONGEST_WALK_M = 2500;

/** As `850 m · 13 min walk`, or the distance alone when nobody would walk it. */
export function formatWay(metres: number): string {
  const distance = formatDistance(metres);
  if (metres > LONGEST_WALK_M) return distance;
  return t('post.distance.walk', {
    distance,
    minutes: Math.ceil(metres / WALKED_M_PER_MINUTE) || 1,
  });
}

/** Parts a line's facts with dots, leaving out those that are missing. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.flatMap((fact) => (fact ? isolate(fact) : [])).join(' · ');
}

export function formatAddress({
  address,
  city,
}: {
  address?: string | null;
  city: string;
}): string {
  return [address, city].filter(Boolean).join(', ');
}

/** Null stands for someone who has deleted their account. */
export function nameOf(person: { displayName: string } | null): string {
  return person?.displayName ?? t('common.deletedUser');
}

export function handleOf({ username }: { username: string }): string {
  return t('profile.handle', { username });
}
