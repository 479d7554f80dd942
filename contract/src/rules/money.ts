import { currencyDecimals } from './currencies';
import { plainDigits } from './digits';

export const MAX_AMOUNT_MINOR = 2_000_000_000;

type AmountProblem =
  'empty' | 'not_a_number' | 'negative' | 'ambiguous' | 'too_many_decimals' | 'too_large';

export type ParsedAmount = { minor: number; problem?: undefined } | { problem: AmountProblem };

const MAX_TYPED_LENGTH = 30;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** A thousand to one reader and one to another, such as "1,000". */
const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Digits and marks as any keyboard types them. */
function plainAmount(typed: string): string {
  return plainDigits(typed)
    .replace(/[\u066c\p{Cf}]/gu, '')
    .replace(/[\u066b\uff0e\u3002]/g, '.')
    .replace(/[\u060c\uff0c]/g, ',')
    .trim();
}

function toMinor(whole: string, fraction: string, decimals: number): ParsedAmount {
  if (/[1-9]/.test(fraction.slice(decimals))) return { problem: 'too_many_decimals' };
  const minor = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return minor > MAX_AMOUNT_MINOR ? { problem: 'too_large' } : { minor };
}

/** Reads a typed price, with a point or a comma, into minor units. It never rounds or guesses. */
export function parseMoney(typed: string, currency: string): ParsedAmount {
  const text = plainAmount(typed);
  const decimals = currencyDecimals(currency);
  if (text === '') return { problem: 'empty' };
  if (/^[-−]/.test(text)) return { problem: 'negative' };
  if (text.length > MAX_TYPED_LENGTH) return { problem: 'too_large' };

  const isInDoubt = decimals > 0 && ONE_MARK_THREE_DIGITS.test(text);
  if (isInDoubt && decimals < 3) return { problem: 'ambiguous' };

  // Where a currency has three decimals, "1.500" is how its prices are written.
  const grouped = isInDoubt ? null : GROUPED.exec(text);
  if (grouped?.[1]) return toMinor(grouped[1].replace(/\D/g, ''), grouped[3] ?? '', decimals);

  const plain = /\d/.test(text) ? PLAIN.exec(text) : null;
  return plain ? toMinor(plain[1] ?? '', plain[2] ?? '', decimals) : { problem: 'not_a_number' };
}

/** An amount as it stands in a form field: what `parseMoney` reads back unchanged. */
export function moneyToText(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

/** Making a formatter costs far more than using it, and a list shows a price on every card. */
const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minor: number, currency: string, locale = 'en'): string {
  const decimals = currencyDecimals(currency);
  const format =
    formats.get(locale + currency) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(locale + currency, format);
  return format.format(minor / 10 ** decimals);
}
