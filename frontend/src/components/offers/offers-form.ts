import { MAX_TICKETS_PER_ORDER } from '@nightlife/contract/limits';
import { currencyDecimals } from '@nightlife/contract/rules/currencies';
import { plainDigits } from '@nightlife/contract/rules/digits';
import { moneyToText, parseMoney } from '@nightlife/contract/rules/money';
import {
  currency as currencyCode,
  tablePackageInput,
  ticketTypeInput,
  type TablePackage,
  type TablePackageInput,
  type TicketType,
  type TicketTypeInput,
} from '@nightlife/contract/schemas/offer';
import type { Party, PartyInput } from '@nightlife/contract/schemas/party';
import { randomUUID } from 'expo-crypto';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import type { z } from 'zod';
import { hasOffers } from '../../services/party/has-offers';

export type OfferList = 'ticketTypes' | 'tablePackages';
export type OfferField = 'name' | 'price' | 'quantity' | 'maxPerPerson' | 'minSpend' | 'capacity';

/** Numbers stay as typed until the form is sent. */
export interface OfferValues extends Record<OfferField, string> {
  key: string;
  id?: string;
  /** Sold or held when the form was opened. */
  taken: number;
}

export interface OffersValues extends Record<OfferList, OfferValues[]> {
  currency: string;
}

type OfferErrors = Partial<Record<OfferField, string>>;

export function emptyOffer(): OfferValues {
  return {
    key: randomUUID(),
    name: '',
    price: '',
    quantity: '',
    // Unless the host lifts it, nobody takes a whole guest list by ordering again and again.
    maxPerPerson: String(MAX_TICKETS_PER_ORDER),
    minSpend: '',
    capacity: '',
    taken: 0,
  };
}

function offerValuesOf(offer: TicketType & Partial<TablePackage>): OfferValues {
  return {
    key: offer.id,
    id: offer.id,
    name: offer.name,
    price: moneyToText(offer.priceMinor, offer.currency),
    quantity: String(offer.quantity),
    maxPerPerson: String(offer.maxPerPerson ?? ''),
    minSpend: offer.minSpendMinor ? moneyToText(offer.minSpendMinor, offer.currency) : '',
    capacity: String(offer.capacity ?? ''),
    taken: offer.quantity - offer.available,
  };
}

export function offersValuesOf(party?: Party): OffersValues {
  return {
    currency: party?.currency ?? '',
    ticketTypes: party?.ticketTypes.map(offerValuesOf) ?? [],
    tablePackages: party?.tablePackages.map(offerValuesOf) ?? [],
  };
}

function minorOf(typed: string, currency: string): number {
  const parsed = parseMoney(typed, currency);
  return parsed.problem ? NaN : parsed.minor;
}

function wholeOf(typed: string): number {
  const digits = plainDigits(typed).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function limitOf(typed: string): number | null {
  return typed.trim() ? wholeOf(typed) : null;
}

function ticketInputOf(
  { id, name, price, quantity, maxPerPerson }: OfferValues,
  currency: string,
): TicketTypeInput {
  return {
    id,
    name,
    priceMinor: minorOf(price, currency),
    quantity: wholeOf(quantity),
    maxPerPerson: limitOf(maxPerPerson),
  };
}

function tableInputOf(offer: OfferValues, currency: string): TablePackageInput {
  return {
    ...ticketInputOf(offer, currency),
    minSpendMinor: minorOf(offer.minSpend.trim() || '0', currency),
    capacity: wholeOf(offer.capacity),
  };
}

function amountError(typed: string, currency: string): string | undefined {
  const { problem } = parseMoney(typed, currency);
  if (!problem) return undefined;
  if (problem === 'too_many_decimals') {
    const count = currencyDecimals(currency);
    return count === 0
      ? t('orders.amount.noDecimals', { currency })
      : t('orders.amount.too_many_decimals', { currency, count });
  }
  return t(`orders.amount.${problem}`);
}

function errorOf(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

function validateOffer(offer: OfferValues, list: OfferList, currency: string): OfferErrors {
  const quantity = wholeOf(offer.quantity);
  const errors: OfferErrors = {
    name: errorOf(ticketTypeInput.shape.name, offer.name),
    price: amountError(offer.price, currency),
    quantity:
      quantity < offer.taken
        ? t('orders.editor.belowTaken', { count: offer.taken })
        : errorOf(ticketTypeInput.shape.quantity, quantity),
    maxPerPerson: errorOf(ticketTypeInput.shape.maxPerPerson, limitOf(offer.maxPerPerson)),
    ...(list === 'tablePackages' && {
      minSpend: amountError(offer.minSpend.trim() || '0', currency),
      capacity: errorOf(tablePackageInput.shape.capacity, wholeOf(offer.capacity)),
    }),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

const currencyOf = (values: OffersValues): string => values.currency.trim().toUpperCase();

export function validateOffers(values: OffersValues): FormikErrors<OffersValues> | undefined {
  if (!hasOffers(values)) return undefined;
  const errors: FormikErrors<OffersValues> = {};
  const currencyError = errorOf(currencyCode, values.currency);
  if (currencyError) errors.currency = currencyError;
  for (const list of ['ticketTypes', 'tablePackages'] as const) {
    const rows = values[list].map((offer) => validateOffer(offer, list, currencyOf(values)));
    if (rows.some((row) => Object.keys(row).length > 0)) errors[list] = rows;
  }
  return Object.keys(errors).length > 0 ? errors : undefined;
}

/** For values that `validateOffers` has passed. */
export function offersInputOf(values: OffersValues): Pick<PartyInput, 'currency' | OfferList> {
  const currency = currencyOf(values);
  return {
    currency: hasOffers(values) ? currency : undefined,
    ticketTypes: values.ticketTypes.map((offer) => ticketInputOf(offer, currency)),
    tablePackages: values.tablePackages.map((offer) => tableInputOf(offer, currency)),
  };
}
