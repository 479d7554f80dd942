import { MIN_AGE_YEARS } from '../limits';

/**
 * Both arguments are calendar dates, YYYY-MM-DD. Comparing them as text makes someone born on
 * 29 February come of age on 1 March.
 */
export function isAdult(birthDate: string, today: string): boolean {
  const comingOfAge = String(Number(birthDate.slice(0, 4)) + MIN_AGE_YEARS).padStart(4, '0');
  return comingOfAge + birthDate.slice(4) <= today;
}
