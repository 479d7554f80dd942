import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { isCurrency } from '../rules/currencies';
import { MAX_AMOUNT_MINOR } from '../rules/money';
import { count, id, line } from './common';

const MAX_QUANTITY = 100_000;
const MAX_GUESTS_PER_TABLE = 50;

const amountMinor = z
  .int('Enter a price.')
  .min(0, 'A price cannot be negative.')
  .max(MAX_AMOUNT_MINOR, 'That price is too high.');

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Use a three-letter currency code, such as EUR.');

export const ticketTypeInput = z.object({
  id: id.optional(),
  name: line('Name', TEXT_LIMITS.offerName, 1),
  priceMinor: amountMinor,
  quantity: z
    .int('Enter a quantity.')
    .min(0, 'A quantity cannot be negative.')
    .max(MAX_QUANTITY, `A quantity can be at most ${MAX_QUANTITY}.`),
  /** Over all of one person's orders. Null is no limit; left out, it stays as it is. */
  maxPerPerson: z
    .int('Enter a whole number.')
    .min(1, 'A limit is at least 1.')
    .max(MAX_QUANTITY, `A limit can be at most ${MAX_QUANTITY}.`)
    .nullish(),
});
export type TicketTypeInput = z.infer<typeof ticketTypeInput>;

export const tablePackageInput = ticketTypeInput.extend({
  minSpendMinor: amountMinor,
  capacity: z
    .int('Enter how many guests fit.')
    .min(1, 'A table seats at least one guest.')
    .max(MAX_GUESTS_PER_TABLE, `A table seats at most ${MAX_GUESTS_PER_TABLE} guests.`),
});
export type TablePackageInput = z.infer<typeof tablePackageInput>;

export const ticketType = z.object({
  id,
  name: z.string(),
  priceMinor: count,
  currency: z.string(),
  quantity: count,
  sold: count,
  available: count,
  maxPerPerson: count.nullable(),
  /** False while a paid offer waits for its host's approval, and once sales have stopped. */
  onSale: z.boolean(),
});
export type TicketType = z.infer<typeof ticketType>;

export const tablePackage = ticketType.extend({ minSpendMinor: count, capacity: count });
export type TablePackage = z.infer<typeof tablePackage>;
