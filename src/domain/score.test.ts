import { buildDailyWorkouts, buildWorkout } from '../../test/builders';
import {
  calculateVerdict,
  estimateCalories,
  findBestWorkout,
  getBestRoundTimes,
  getRoundDurations,
} from './score';

test.each([
  [13, 'win'],
  [12, 'tie'],
  [11, 'chase'],
])('%i rounds against 12 is a %s', (rounds, expected) => {
  expect(calculateVerdict({ completed: true, rounds, rivalRounds: 12 })).toBe(expected);
});

test('a workout that ended early is a chase whatever its rounds', () => {
  expect(calculateVerdict({ completed: false, rounds: 20, rivalRounds: 12 })).toBe('chase');
});

test.each([
  [80, 1200, 213],
  [72.5, 1200, 193],
  [70, 1200, 187],
  [80, 0, 0],
])('%d kg for %i s is %i kcal', (weightKg, durationSec, expected) => {
  expect(estimateCalories(weightKg, durationSec)).toBe(expected);
});

test('partial reps rank workouts with equal rounds', () => {
  const workouts = buildDailyWorkouts([
    { rounds: 12 },
    { rounds: 12, partialReps: 5 },
    { rounds: 11, partialReps: 29 },
  ]);

  expect(findBestWorkout(workouts)).toBe(workouts[1]);
});

test('the earlier of two equal scores is the best', () => {
  const workouts = buildDailyWorkouts([{ rounds: 12 }, { rounds: 12 }]);

  expect(findBestWorkout(workouts)).toBe(workouts[0]);
});

test('a workout that ended early is never the best', () => {
  expect(findBestWorkout([buildWorkout({ rounds: 20, completed: false })])).toBeUndefined();
});

test('round durations are the differences of the splits', () => {
  expect(getRoundDurations([68, 142, 222])).toEqual([68, 74, 80]);
});

test('a record with a missing split falls back to its even pace', () => {
  expect(getBestRoundTimes(buildWorkout({ rounds: 3, roundTimes: [100, 250] }))).toEqual([
    400, 800, 1200,
  ]);
});
