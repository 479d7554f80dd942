import { expect, test } from 'vitest';
import { openingOf } from './opening';

const BERLIN = { lat: 52.52, lng: 13.405, timeZone: 'Europe/Berlin' };
const TOKYO = { lat: 35.69, lng: 139.69, timeZone: 'Asia/Tokyo' };
const FRIDAY_EVENING = new Date('2030-06-21T18:00:00Z');

test.each([
  [BERLIN, 'Fr-Sa 23:00-06:00', false, '2030-06-21T21:00:00.000Z'],
  [TOKYO, 'Fr-Sa 23:00-06:00', true, '2030-06-21T21:00:00.000Z'],
  [BERLIN, 'Mo-Su 18:00-02:00; PH off', true, '2030-06-22T00:00:00.000Z'],
  [BERLIN, 'Sa 23:00+', false, '2030-06-22T21:00:00.000Z'],
  [BERLIN, '24/7', true, null],
])("%o reads %s on the venue's own clock", async (venue, openingHours, isOpen, until) => {
  expect(await openingOf({ ...venue, openingHours }, FRIDAY_EVENING)).toEqual({ isOpen, until });
});

test.each([null, 'ask at the door', '"see the programme"', 'sunset-02:00'])(
  '%s says neither open nor closed',
  async (openingHours) => {
    expect(await openingOf({ ...BERLIN, openingHours }, FRIDAY_EVENING)).toBeNull();
  },
);
