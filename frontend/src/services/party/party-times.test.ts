import { aParty } from '../../../test/chat-fixtures';
import { byNight } from './by-night';
import { formatDateFrom, formatPartyTimes } from './party-times';

const inBerlin = (title: string, start: string, end: string) =>
  aParty({ title, startsAt: `2030-01-${start}:00+01:00`, endsAt: `2030-01-${end}:00+01:00` });

it("at 02:00 on Saturday, has Friday's party as tonight's and a 01:00 start in the night before", () => {
  const parties = [
    inBerlin('Over', '11T18:00', '12T01:00'),
    inBerlin('Friday', '11T23:00', '12T04:00'),
    inBerlin('Saturday', '12T23:00', '13T04:00'),
    inBerlin('Afterhours', '13T01:00', '13T09:00'),
  ];

  const entries = byNight(parties, Date.parse('2030-01-12T02:00:00+01:00'));

  expect(entries.map(({ party, night, startsNight }) => [party.title, night, startsNight])).toEqual(
    [
      ['Friday', null, true],
      ['Saturday', '2030-01-12', true],
      ['Afterhours', '2030-01-12', false],
    ],
  );
});

it("writes times on the venue's clock, with the last day of a long party", () => {
  expect(formatPartyTimes(inBerlin('', '11T23:00', '12T04:00'))).toBe('Fri 11 Jan · 23:00 – 04:00');
  expect(formatPartyTimes(inBerlin('', '11T23:00', '14T08:00'))).toBe(
    'Fri 11 Jan · 23:00 – Mon 14 Jan · 08:00',
  );
});

it.each([
  ['2030-01-17', 'Thu 17'],
  ['2030-01-18', 'Fri 18 Jan'],
  ['2029-12-31', 'Mon 31 Dec'],
  ['2031-01-10', 'Fri 10 Jan 2031'],
])('on 11 January 2030, writes %s as %s', (date, written) => {
  expect(formatDateFrom('2030-01-11', date)).toBe(written);
});
