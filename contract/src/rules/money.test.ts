import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney, MAX_AMOUNT_MINOR, moneyToText, parseMoney } from './money';

describe('parseMoney', () => {
  it.each([
    ['19.99', 'EUR', 1999],
    ['19,99', 'EUR', 1999],
    [' 20 ', 'EUR', 2000],
    ['19.5', 'EUR', 1950],
    ['.5', 'EUR', 50],
    ['0', 'EUR', 0],
    ['1.15', 'USD', 115],
    ['1,234.56', 'USD', 123456],
    ['1.234,56', 'EUR', 123456],
    ['1 234,56', 'EUR', 123456],
    ["1'500", 'CHF', 150000],
    ['1,500,000', 'NGN', 150000000],
    ['3000', 'JPY', 3000],
    ['3,000', 'JPY', 3000],
    ['3000.00', 'JPY', 3000],
    ['1.500', 'KWD', 1500],
    ['٢٥', 'EUR', 2500],
    ['١٬٢٣٤٫٥', 'EUR', 123450],
    ['３，０００', 'JPY', 3000],
  ])('reads %j in %s as %i', (typed, currency, minor) => {
    expect(parseMoney(typed, currency)).toEqual({ minor });
  });

  it.each([
    ['', 'EUR', 'empty'],
    ['ten', 'EUR', 'not_a_number'],
    ['.', 'EUR', 'not_a_number'],
    ['1e3', 'EUR', 'not_a_number'],
    ['1.2.3', 'EUR', 'not_a_number'],
    ['1,234,56', 'EUR', 'not_a_number'],
    ['19 99', 'EUR', 'not_a_number'],
    ['-5', 'EUR', 'negative'],
    ['1,000', 'EUR', 'ambiguous'],
    ['19.999', 'USD', 'ambiguous'],
    ['0.999', 'EUR', 'too_many_decimals'],
    ['30.5', 'JPY', 'too_many_decimals'],
    ['20000000.01', 'EUR', 'too_large'],
  ])('refuses %j in %s as %s', (typed, currency, problem) => {
    expect(parseMoney(typed, currency)).toEqual({ problem });
  });

  it('reads back every amount that a form shows', () => {
    const amounts = fc.oneof(fc.nat(999_999), fc.nat(MAX_AMOUNT_MINOR));
    fc.assert(
      fc.property(amounts, fc.constantFrom('EUR', 'JPY', 'KWD'), (minor, currency) => {
        expect(parseMoney(moneyToText(minor, currency), currency)).toEqual({ minor });
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [1999, 'EUR', '€19.99'],
    [3000, 'JPY', '¥3,000'],
    [1500, 'KWD', 'KWD\u00a01.500'],
    [250000, 'HUF', 'HUF\u00a02,500.00'],
  ])('shows %i %s as %s', (minor, currency, shown) => {
    expect(formatMoney(minor, currency)).toBe(shown);
  });
});
