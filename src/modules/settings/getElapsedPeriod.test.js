import { getElapsedPeriod } from './getElapsedPeriod';

const NOW = new Date('2027-04-10T00:30');

test.each([
  ['2027-04-11T09:00', 'today', 0],
  ['2027-04-10T00:10', 'today', 0],
  ['2027-04-09T23:50', 'yesterday', 1],
  ['2027-03-12T12:00', 'days', 29],
  ['2027-03-11T12:00', 'months', 1],
  ['2025-04-01T12:00', 'years', 2],
])('getElapsedPeriod reports %s as %s', (timestamp, unit, count) => {
  expect(getElapsedPeriod(new Date(timestamp), NOW)).toEqual({ unit, count });
});
