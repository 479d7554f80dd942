import { plainDigits } from './digits';

export const ORDER_ENDINGS = [
  'expired',
  'replaced',
  'party_cancelled',
  'by_host',
  'not_available',
] as const;
export type OrderEnding = (typeof ORDER_ENDINGS)[number];

export const MAX_GUESTS_PER_PAGE = 500;

/** Fewer characters than this are more likely the start of a name. */
const MIN_REFERENCE_LENGTH = 4;

/** The start of an order's id, short enough to read out at a door. */
export function referenceOf(orderId: string): string {
  return orderId.slice(0, 8).toUpperCase();
}

/** The start of an id, without its dashes, if that is what a search can be. */
export function referenceIn(search: string): string | null {
  const typed = plainDigits(search)
    .toLowerCase()
    .replace(/^\s*order\s|[\s#-]/g, '');
  return typed.length >= MIN_REFERENCE_LENGTH && /^[\da-f]+$/.test(typed) ? typed : null;
}
