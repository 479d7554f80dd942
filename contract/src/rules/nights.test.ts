import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../limits';
import { fromWallClock, isOnNow, listedFrom, nightOf, nightStart, toWallClock } from './nights';

const BERLIN = 'Europe/Berlin';
const berlin = (wallClock: string) => fromWallClock(wallClock, BERLIN);

afterEach(() => vi.unstubAllEnvs());

describe("a venue's clock", () => {
  it('keeps a Berlin party at 23:00 when it is saved three times from New York', () => {
    vi.stubEnv('TZ', 'America/New_York');
    let startsAt = berlin('2027-03-19T23:00');
    for (let save = 0; save < 3; save++) startsAt = berlin(toWallClock(startsAt, BERLIN));
    expect(startsAt.toISOString()).toBe('2027-03-19T22:00:00.000Z');
    expect(toWallClock(startsAt, BERLIN)).toBe('2027-03-19T23:00');
  });

  it.each([
    ['a skipped time', BERLIN, '2027-03-28T02:30', '2027-03-28T01:30:00.000Z'],
    ['a repeated time', BERLIN, '2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
    ['the hour after a change', BERLIN, '2027-10-31T03:00', '2027-10-31T02:00:00.000Z'],
    ['midnight', 'America/New_York', '2027-01-09T00:00', '2027-01-09T05:00:00.000Z'],
    ['a skipped midnight', 'America/Havana', '2027-03-14T00:00', '2027-03-14T05:00:00.000Z'],
    ['a quarter-hour zone', 'Asia/Kathmandu', '2027-01-08T23:00', '2027-01-08T17:15:00.000Z'],
    ['the date line', 'Pacific/Kiritimati', '2027-01-08T01:00', '2027-01-07T11:00:00.000Z'],
  ])('reads %s', (_name, timeZone, wallClock, expected) => {
    expect(fromWallClock(wallClock, timeZone).toISOString()).toBe(expected);
  });

  it('shows again whatever it showed, in any zone', () => {
    const minutes = fc.integer({ min: 29_000_000, max: 32_000_000 });
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
      fc.property(minutes, zones, (minute, zone) => {
        const shown = toWallClock(minute * MINUTE_MS, zone);
        expect(toWallClock(fromWallClock(shown, zone), zone)).toBe(shown);
      }),
      { seed: 1 },
    );
  });
});

describe('a night', () => {
  it.each([
    ['2027-01-08T23:00', '2027-01-08'],
    ['2027-01-09T05:59', '2027-01-08'],
    ['2027-01-09T06:00', '2027-01-09'],
    ['2027-03-28T05:59', '2027-03-27'],
    ['2027-03-28T06:00', '2027-03-28'],
    ['2027-10-31T05:59', '2027-10-30'],
  ])('at %s is that of %s', (wallClock, night) => {
    expect(nightOf(berlin(wallClock), BERLIN)).toBe(night);
  });

  it('takes over at 06:00 on the day that the clocks change', () => {
    expect(nightStart('2027-03-28', BERLIN).toISOString()).toBe('2027-03-28T04:00:00.000Z');
  });
});

describe('on Saturday at 02:00', () => {
  const now = berlin('2027-01-09T02:00');

  it.each([
    ['2027-01-08T23:00', true, true],
    ['2027-01-09T23:00', true, true],
    ['2027-01-10T05:59', true, true],
    ['2027-01-10T06:00', false, true],
    ['2027-01-16T05:59', false, true],
    ['2027-01-16T06:00', false, false],
  ])('a party starting %s is in Today: %s, in This Week: %s', (start, today, week) => {
    expect(listedFrom(berlin(start), 'today', BERLIN) <= now).toBe(today);
    expect(listedFrom(berlin(start), 'week', BERLIN) <= now).toBe(week);
  });

  it("Friday's party is on now, until its end", () => {
    const party = { startsAt: berlin('2027-01-08T23:00'), endsAt: berlin('2027-01-09T04:00') };
    expect(isOnNow(party, now)).toBe(true);
    expect(isOnNow(party, party.endsAt)).toBe(false);
  });
});
