import { moveStart } from './move-start';

const night = {
  startDate: '2030-01-11',
  startTime: '22:00',
  endDate: '2030-01-12',
  endTime: '04:00',
};

it.each([
  [{}, { startTime: '00:30' }, '2030-01-11 04:00'],
  [{}, { startTime: '23:00' }, '2030-01-12 04:00'],
  [{}, { startTime: '14:00' }, '2030-01-11 20:00'],
  [{}, { startTime: '04:00' }, '2030-01-11 10:00'],
  [{}, { startDate: '2030-01-31' }, '2030-02-01 04:00'],
  [{}, { startTime: '' }, '2030-01-12 04:00'],
  [{ startTime: '' }, { startTime: '00:30' }, '2030-01-11 04:00'],
  [{ startTime: '00:30', endDate: '2030-01-11' }, { startTime: '22:00' }, '2030-01-12 04:00'],
  [{ endDate: '2030-01-14' }, { startDate: '2030-01-18' }, '2030-01-21 04:00'],
])('from %j, %j ends the party at %s', (before, change, end) => {
  const { endDate, endTime } = moveStart({ ...night, ...before }, change);
  expect(`${endDate} ${endTime}`).toBe(end);
});
