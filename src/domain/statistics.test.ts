import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { buildDailyWorkouts, buildWorkout } from '../../test/builders';
import { travelHistoryArbitrary } from '../../test/travelHistoryArbitrary';
import { sortWorkouts } from './history';
import { PERIODS } from './periods';
import {
  findPersonalBests,
  groupWorkoutsByPeriod,
  type PeriodSummary,
  summarizePeriods,
} from './statistics';

function getTotals(summaries: PeriodSummary[]) {
  return {
    workoutCount: sumBy(summaries, (summary) => summary.workouts.length),
    rounds: sumBy(summaries, 'rounds'),
    calories: sumBy(summaries, 'calories'),
  };
}

describe('groupWorkoutsByPeriod', () => {
  test('a workout that ended early counts in the totals', () => {
    const workouts = buildDailyWorkouts([{ rounds: 10 }, { rounds: 4, completed: false }]);

    expect(groupWorkoutsByPeriod(workouts, 'month')).toEqual([
      { key: '2027-01', workouts, rounds: 14, calories: 213 + 107 },
    ]);
  });

  test('a workout belongs to the local day on which it was done', () => {
    const workouts = [buildWorkout({ startedAt: '2026-02-28T20:00:00-08:00' })];

    expect(groupWorkoutsByPeriod(workouts, 'month')[0]?.key).toBe('2026-02');
  });

  test('days stay in order when travel makes a later workout fall on an earlier day', () => {
    const workouts = sortWorkouts([
      buildWorkout({ startedAt: '2026-03-01T06:30:00+09:00' }),
      buildWorkout({ startedAt: '2026-02-28T20:00:00-08:00' }),
    ]);

    const keys = groupWorkoutsByPeriod(workouts, 'day').map(({ key }) => key);

    expect(keys).toEqual(['2026-02-28', '2026-03-01']);
  });

  test.each(PERIODS)('the %s totals add up to those of the history', (period) => {
    fc.assert(
      fc.property(travelHistoryArbitrary, (workouts) => {
        expect(getTotals(groupWorkoutsByPeriod(workouts, period))).toEqual({
          workoutCount: workouts.length,
          rounds: sumBy(workouts, 'rounds'),
          calories: sumBy(workouts, 'calories'),
        });
      }),
    );
  });

  test.each([
    ['month', 'day'],
    ['year', 'month'],
  ] as const)('each %s equals the sum of its %s totals', (period, shorterPeriod) => {
    fc.assert(
      fc.property(travelHistoryArbitrary, (workouts) => {
        const parts = groupWorkoutsByPeriod(workouts, shorterPeriod);
        for (const summary of groupWorkoutsByPeriod(workouts, period)) {
          const ownParts = parts.filter(({ key }) => key.startsWith(summary.key));
          expect(getTotals(ownParts)).toEqual(getTotals([summary]));
        }
      }),
    );
  });
});

describe('summarizePeriods', () => {
  test('a period without a workout has zero totals', () => {
    expect(summarizePeriods([buildWorkout()], 'month', ['2026-12'])).toEqual([
      { key: '2026-12', workouts: [], rounds: 0, calories: 0 },
    ]);
  });

  test.each(PERIODS)('one %s alone has the totals that it has in the whole history', (period) => {
    fc.assert(
      fc.property(travelHistoryArbitrary, (workouts) => {
        for (const summary of groupWorkoutsByPeriod(workouts, period)) {
          expect(summarizePeriods(workouts, period, [summary.key])).toEqual([summary]);
        }
      }),
    );
  });
});

describe('findPersonalBests', () => {
  test('workouts that ended early set no best', () => {
    expect(findPersonalBests(buildDailyWorkouts([{ completed: false }]))).toEqual({
      mostRounds: undefined,
      fastestFirstRound: undefined,
      mostWorkoutsInMonth: undefined,
    });
  });

  test('partial reps decide between equal rounds', () => {
    const workouts = buildDailyWorkouts([{ rounds: 12 }, { rounds: 12, partialReps: 5 }]);

    expect(findPersonalBests(workouts).mostRounds).toBe(workouts[1]);
  });

  test('the fastest first round skips workouts without a split', () => {
    const workouts = buildDailyWorkouts([
      { roundTimes: [] },
      { roundTimes: [62] },
      { roundTimes: [70] },
    ]);

    expect(findPersonalBests(workouts).fastestFirstRound).toEqual({
      workout: workouts[1],
      durationSec: 62,
    });
  });

  test('a month counts only its completed workouts', () => {
    const workouts = [
      buildWorkout({ startedAt: '2026-12-01T07:00:00+09:00' }),
      buildWorkout({ startedAt: '2026-12-02T07:00:00+09:00' }),
      ...buildDailyWorkouts([{}, { completed: false }, { completed: false }]),
    ];

    expect(findPersonalBests(workouts).mostWorkoutsInMonth).toEqual({
      month: '2026-12',
      workoutCount: 2,
    });
  });

  test('the earlier month wins a tie', () => {
    const workouts = [buildWorkout({ startedAt: '2026-12-01T07:00:00+09:00' }), buildWorkout()];

    expect(findPersonalBests(workouts).mostWorkoutsInMonth?.month).toBe('2026-12');
  });
});
