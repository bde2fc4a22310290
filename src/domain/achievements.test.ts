import * as fc from 'fast-check';
import * as v from 'valibot';
import { workoutsArbitrary } from '../../test/arbitraries';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../test/builders';
import { ACHIEVEMENTS } from './achievementDefinitions';
import { evaluateAchievements, findUnlock, getAchievementProgress } from './achievements';
import { addWorkout, applyEarnedUnlocks, deleteWorkout, sortWorkouts } from './history';
import { AchievementUnlockSchema } from './schemas';

const buildSingleWorkoutHistory = (overrides) => [buildWorkout(overrides)];
const buildDailyHistory = (count, overrides = {}) =>
  buildDailyWorkouts(Array(count).fill(overrides));
const buildHistoryAt = (...timestamps) =>
  timestamps.map((startedAt) => buildWorkout({ startedAt }));
const buildHistoryOnDays = (...days) =>
  buildHistoryAt(...days.map((day) => `2026-${day}T18:00:00+09:00`));
const buildHistoryAtTime = (time) => buildHistoryAt(`2027-01-08T${time}:00+09:00`);
const buildWinWithEarlyRounds = (earlyRoundCount) =>
  buildSingleWorkoutHistory({
    rounds: 13,
    roundTimes: [...Array(earlyRoundCount).fill(600), ...Array(13 - earlyRoundCount).fill(900)],
  });

function isUnlocked(id, workouts) {
  return findUnlock(evaluateAchievements(workouts, []), id) !== undefined;
}

/** The id, a history at the threshold, and a history just below it. */
const THRESHOLD_CASES = [
  [
    'firstWorkout',
    buildSingleWorkoutHistory({ completed: false, rounds: 1 }),
    buildSingleWorkoutHistory({ completed: false, rounds: 0, partialReps: 15 }),
  ],
  ...[5, 25, 100].map((count) => [
    `workouts${count}`,
    buildDailyHistory(count),
    buildDailyHistory(count - 1),
  ]),
  ...[10, 15, 20, 25].map((rounds) => [
    `rounds${rounds}`,
    buildSingleWorkoutHistory({ rounds }),
    buildSingleWorkoutHistory({ rounds: rounds - 1, partialReps: 29 }),
  ]),
  ...[
    ['firstBeastWin', 'beast'],
    ['firstBestWin', 'best'],
    ['firstTargetWin', 'target'],
  ].map(([id, rivalMode]) => [
    id,
    buildSingleWorkoutHistory({ rivalMode, rounds: 13 }),
    buildSingleWorkoutHistory({ rivalMode, rounds: 12, partialReps: 29 }),
  ]),
  ['streak7Days', buildDailyHistory(7), buildDailyHistory(6)],
  [
    'streak4Weeks',
    buildHistoryOnDays('11-08', '11-09', '11-22', '11-23'),
    buildHistoryOnDays('11-02', '11-09', '11-16', '11-22'),
  ],
  ['totalRounds1000', buildDailyHistory(40, { rounds: 25 }), buildDailyHistory(37, { rounds: 27 })],
  [
    'clutchRound',
    buildSingleWorkoutHistory({ rounds: 1, roundTimes: [1140] }),
    buildSingleWorkoutHistory({ rounds: 1, roundTimes: [1139] }),
  ],
  [
    'oneRoundWin',
    buildSingleWorkoutHistory({ rounds: 13 }),
    buildSingleWorkoutHistory({ rounds: 12, partialReps: 29 }),
  ],
  [
    'firstTie',
    buildSingleWorkoutHistory({ rounds: 12 }),
    buildSingleWorkoutHistory({ rounds: 11, partialReps: 29 }),
  ],
  ['lateWorkout', buildHistoryAtTime('22:00'), buildHistoryAtTime('21:59')],
  ['earlyWorkout', buildHistoryAtTime('04:00'), buildHistoryAtTime('03:59')],
  ['comebackWin', buildWinWithEarlyRounds(5), buildWinWithEarlyRounds(6)],
];

describe.each(THRESHOLD_CASES)('%s', (id, workoutsAtThreshold, workoutsBelowThreshold) => {
  test('unlocks at its threshold', () => {
    expect(isUnlocked(id, workoutsAtThreshold)).toBe(true);
  });

  test('stays locked just below its threshold', () => {
    expect(isUnlocked(id, workoutsBelowThreshold)).toBe(false);
  });
});

test('every achievement has a threshold case', () => {
  expect(THRESHOLD_CASES.map(([id]) => id).sort()).toEqual(ACHIEVEMENTS.map(({ id }) => id).sort());
});

test('5 of the 20 achievements are hidden', () => {
  expect([ACHIEVEMENTS.filter(({ hidden }) => hidden).length, ACHIEVEMENTS.length]).toEqual([
    5, 20,
  ]);
});

test.each([
  ['lateWorkout', '03:59', true],
  ['lateWorkout', '04:00', false],
  ['earlyWorkout', '05:59', true],
  ['earlyWorkout', '06:00', false],
])('%s for a start at %s is %s', (id, time, expected) => {
  expect(isUnlocked(id, buildHistoryAtTime(time))).toBe(expected);
});

test('a win by two rounds is no one-round win', () => {
  expect(isUnlocked('oneRoundWin', buildSingleWorkoutHistory({ rounds: 14 }))).toBe(false);
});

test('a win with a missing split is no comeback', () => {
  expect(
    isUnlocked('comebackWin', buildSingleWorkoutHistory({ rounds: 13, roundTimes: [700] })),
  ).toBe(false);
});

test('a daily streak in New York survives the clock change', () => {
  const timestamps = ['05', '06', '07', '08', '09', '10', '11'].map(
    (day) => `2026-03-${day}T07:00:00${day < '08' ? '-05:00' : '-04:00'}`,
  );

  expect(isUnlocked('streak7Days', buildHistoryAt(...timestamps))).toBe(true);
});

test('two workouts on one day, the second starting at 23:50, are one streak day', () => {
  const streak = ACHIEVEMENTS.find(({ id }) => id === 'streak7Days');

  expect(
    getAchievementProgress(
      streak,
      buildHistoryAt('2027-01-08T07:00:00+09:00', '2027-01-08T23:50:00+09:00'),
    ),
  ).toBe(1);
});

test('an unlock is dated at the end of the workout that earned it', () => {
  const workout = buildWorkout({ startedAt: '2027-01-08T18:00:00+09:00', pausedSec: 90 });

  expect(findUnlock(evaluateAchievements([workout], []), 'firstWorkout')).toEqual({
    id: 'firstWorkout',
    unlockedAt: '2027-01-08T18:21:30+09:00',
    workoutId: workout.id,
  });
});

test('evaluating a whole history equals evaluating it workout by workout', () => {
  fc.assert(
    fc.property(workoutsArbitrary, (workouts) => {
      expect(sortWorkouts(workouts).reduce(addWorkout, buildData())).toEqual(
        buildData({ workouts }),
      );
    }),
  );
});

test('deleting never revokes an achievement', () => {
  fc.assert(
    fc.property(workoutsArbitrary, fc.array(fc.nat(40)), (workouts, indexes) => {
      const data = buildData({ workouts });
      const remaining = indexes.reduce(
        (current, index) => deleteWorkout(current, `workout-${index}`),
        data,
      );
      expect(applyEarnedUnlocks(remaining).achievements).toEqual(data.achievements);
    }),
  );
});

test.each(['1900-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59'])(
  'an unlock earned at the limit %s can be stored',
  (startedAt) => {
    const unlocks = evaluateAchievements([buildWorkout({ startedAt, pausedSec: 10 ** 10 })], []);

    expect(v.is(AchievementUnlockSchema, unlocks[0])).toBe(true);
  },
);
