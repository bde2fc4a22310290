import { addPeriods, getFirstDay, getLastDay } from './periods';

test.each([
  ['2026-12-31', 'day', 1, '2027-01-01'],
  ['2026-12', 'month', 1, '2027-01'],
  ['2027-01', 'month', -13, '2025-12'],
  ['2027', 'year', -3, '2024'],
] as const)('%s (%s) plus %i is %s', (key, period, periodCount, expected) => {
  expect(addPeriods(key, period, periodCount)).toBe(expected);
});

test.each([
  ['2028-02-10', 'day', '2028-02-10', '2028-02-10'],
  ['2028-02', 'month', '2028-02-01', '2028-02-29'],
  ['2028', 'year', '2028-01-01', '2028-12-31'],
] as const)('%s (%s) runs from %s to %s', (key, period, firstDay, lastDay) => {
  expect([getFirstDay(key), getLastDay(key, period)]).toEqual([firstDay, lastDay]);
});
