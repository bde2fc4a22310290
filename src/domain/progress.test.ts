import * as fc from 'fast-check';
import { buildDailyWorkouts } from '../../test/builders';
import { compareWithBest, getGainOnPrevious } from './progress';
import type { Workout } from './schemas';
import { findBestWorkout } from './score';

function compareLastWorkout(overrides: Partial<Workout>[]) {
  const workouts = buildDailyWorkouts(overrides);
  return compareWithBest(workouts.at(-1)!, workouts);
}

function getLastGain(overrides: Partial<Workout>[]) {
  const workouts = buildDailyWorkouts(overrides);
  return getGainOnPrevious(workouts.at(-1)!, workouts);
}

describe('compareWithBest', () => {
  test('the first completed workout is a first score', () => {
    expect(compareLastWorkout([{ rounds: 9, completed: false }, { rounds: 6 }])).toEqual({
      kind: 'firstScore',
      reps: 180,
    });
  });

  test('a new best counts partial reps', () => {
    expect(
      compareLastWorkout([
        { rounds: 11, partialReps: 15 },
        { rounds: 13, partialReps: 5 },
      ]),
    ).toEqual({ kind: 'newBest', reps: 50 });
  });

  test('the same reps equal the best', () => {
    expect(compareLastWorkout([{ rounds: 10 }, { rounds: 10 }]).kind).toBe('equalBest');
  });

  test('fewer reps give the gap to the best, not to the previous workout', () => {
    expect(compareLastWorkout([{ rounds: 12 }, { rounds: 8 }, { rounds: 10 }])).toEqual({
      kind: 'belowBest',
      reps: 60,
    });
  });

  test('a workout that ended early above the best is unranked', () => {
    expect(compareLastWorkout([{ rounds: 5 }, { rounds: 9, completed: false }])).toEqual({
      kind: 'unranked',
      reps: 270,
    });
  });

  test('the last workout is a first score or a new best exactly when it is the best', () => {
    const overrideArbitrary = fc.record({
      rounds: fc.nat(4),
      partialReps: fc.nat(2),
      completed: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(overrideArbitrary, { minLength: 1 }), (overrides) => {
        const workouts = buildDailyWorkouts(overrides);
        const { kind } = compareWithBest(workouts.at(-1)!, workouts);
        expect(kind === 'firstScore' || kind === 'newBest').toBe(
          findBestWorkout(workouts) === workouts.at(-1),
        );
      }),
    );
  });
});

describe('getGainOnPrevious', () => {
  test('skips a previous workout that ended early', () => {
    expect(getLastGain([{ rounds: 7 }, { rounds: 2, completed: false }, { rounds: 8 }])).toBe(30);
  });

  test('is 0 after a loss of reps', () => {
    expect(getLastGain([{ rounds: 9 }, { rounds: 8 }])).toBe(0);
  });

  test('ignores later workouts', () => {
    const workouts = buildDailyWorkouts([{ rounds: 8 }, { rounds: 5 }]);

    expect(getGainOnPrevious(workouts[0]!, workouts)).toBe(0);
  });
});
