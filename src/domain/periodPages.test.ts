import * as fc from 'fast-check';
import { buildWorkout } from '../../test/builders';
import { travelHistoryArbitrary } from '../../test/travelHistoryArbitrary';
import { sortWorkouts } from './history';
import {
  getDayRange,
  getPeriodPage,
  getRepresentativeDay,
  type PeriodPageQuery,
} from './periodPages';
import { PERIODS } from './periods';
import type { Workout } from './schemas';

const TODAY = '2027-01-10';
const monthQuery: PeriodPageQuery = { period: 'month', day: TODAY, today: TODAY, pageSize: 3 };

function buildWorkoutsOn(...days: string[]) {
  return days.map((day) => buildWorkout({ startedAt: `${day}T07:00:00+09:00` }));
}

/** The workouts on the page of `query` and on every page reached by paging back from it. */
function collectWorkouts(workouts: Workout[], query: PeriodPageQuery): Workout[] {
  const { summaries, previousRange } = getPeriodPage(workouts, query);
  const pageWorkouts = summaries.flatMap((summary) => summary.workouts);
  if (!previousRange) return pageWorkouts;
  const day = getRepresentativeDay(workouts, query, previousRange);
  return [...collectWorkouts(workouts, { ...query, day }), ...pageWorkouts];
}

test('the current page ends with today and keeps empty periods', () => {
  const { summaries } = getPeriodPage(buildWorkoutsOn('2026-11-05'), monthQuery);

  expect(summaries.map(({ key, rounds }) => [key, rounds])).toEqual([
    ['2026-11', 10],
    ['2026-12', 0],
    ['2027-01', 0],
  ]);
});

test('a history within the current page has no other page', () => {
  expect(getPeriodPage(buildWorkoutsOn('2026-11-01'), monthQuery)).toMatchObject({
    previousRange: null,
    nextRange: null,
  });
});

test('an older workout adds a previous page', () => {
  expect(getPeriodPage(buildWorkoutsOn('2026-10-31'), monthQuery).previousRange).toEqual({
    firstKey: '2026-08',
    lastKey: '2026-10',
  });
});

test('a workout after today adds a next page', () => {
  expect(getPeriodPage(buildWorkoutsOn('2027-02-01'), monthQuery).nextRange).toEqual({
    firstKey: '2027-02',
    lastKey: '2027-04',
  });
});

test.each(PERIODS)('paging back by %s reaches each workout once', (period) => {
  fc.assert(
    fc.property(travelHistoryArbitrary, (workouts) => {
      const day = getDayRange(workouts, TODAY).lastDay;
      const collected = collectWorkouts(workouts, { period, day, today: TODAY, pageSize: 7 });
      expect(sortWorkouts(collected)).toEqual(workouts);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['its last workout', '2026-11', '2026-11-20'],
  ['its last day when it is empty', '2026-12', '2026-12-31'],
  ['today when it is empty and current', '2027-01', TODAY],
])('a month is represented by %s', (_description, key, expected) => {
  const workouts = buildWorkoutsOn('2026-11-05', '2026-11-20');

  expect(getRepresentativeDay(workouts, monthQuery, { firstKey: key, lastKey: key })).toBe(
    expected,
  );
});
