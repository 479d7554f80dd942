import { afterEach, expect, it, vi } from 'vitest';
import { toWallClock } from './nights';
import { OLDER_ZONES } from './time-zones';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

it.each(Object.keys(OLDER_ZONES))('tells the time in %s on a phone without it', (timeZone) => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === timeZone) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });

  expect(toWallClock('2027-01-08T22:00Z', timeZone)).toMatch(/^2027-01-0[89]T\d\d:\d\d$/);
});

it.each([
  ['Asia/Kolkata', '2027-07-09T03:30'],
  ['Europe/Kyiv', '2027-07-09T01:00'],
  ['America/Ciudad_Juarez', '2027-07-08T16:00'],
  ['America/Coyhaique', '2027-07-08T19:00'],
])('reads the clock of %s from its older zone', (timeZone, wallClock) => {
  expect(toWallClock('2027-07-08T22:00Z', OLDER_ZONES[timeZone]!)).toBe(wallClock);
});

it('refuses a zone that does not exist', () => {
  expect(() => toWallClock(0, 'Europe/Atlantis')).toThrow(RangeError);
});
