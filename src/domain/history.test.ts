import * as fc from 'fast-check';
import * as v from 'valibot';
import { workoutsArbitrary } from '../../test/arbitraries';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../test/builders';
import { addWorkout, adjustScore, deleteWorkout, setNote, sortWorkouts } from './history';
import { getRival } from './rival';
import { WorkoutSchema } from './schemas';

const getUnlockedIds = (data) => data.achievements.map(({ id }) => id);

function adjustOnlyWorkout(original, score) {
  const workout = buildWorkout(original);
  return adjustScore(buildData({ workouts: [workout] }), workout.id, { partialReps: 0, ...score });
}

describe('adding', () => {
  test('finishing twice stores one record', () => {
    expect(
      addWorkout(addWorkout(buildData(), buildWorkout()), buildWorkout()).workouts,
    ).toHaveLength(1);
  });

  test('the first Beast win makes the personal best the rival', () => {
    expect(addWorkout(buildData(), buildWorkout({ rounds: 13 })).rival).toMatchObject({
      beastBeaten: true,
      mode: 'best',
    });
  });

  test('order is by instant, not by local time', () => {
    const seoul = buildWorkout({ startedAt: '2026-03-01T06:30:00+09:00' });
    const losAngeles = buildWorkout({ startedAt: '2026-02-28T18:00:00-08:00' });

    expect(sortWorkouts([losAngeles, seoul])).toEqual([seoul, losAngeles]);
  });

  test('adding in any order keeps the history sorted', () => {
    fc.assert(
      fc.property(workoutsArbitrary, (workouts) => {
        expect(workouts.reduce(addWorkout, buildData()).workouts).toEqual(sortWorkouts(workouts));
      }),
    );
  });
});

test('deleting the only Beast win keeps the mode and the unlock', () => {
  const workout = buildWorkout({ rounds: 13 });

  expect(deleteWorkout(buildData({ workouts: [workout] }), workout.id).rival).toMatchObject({
    beastBeaten: true,
    mode: 'best',
  });
});

describe('adjusting', () => {
  test('12 +15 against the Beast, adjusted to 13 +2, wins and unlocks a rival of 13', () => {
    const data = adjustOnlyWorkout({ rounds: 12, partialReps: 15 }, { rounds: 13, partialReps: 2 });

    expect(data.workouts[0]).toMatchObject({ verdict: 'win', partialReps: 2, adjusted: true });
    expect(getRival(data.rival, data.workouts)).toEqual({ mode: 'best', rounds: 13 });
  });

  test('a first Beast win of 13, adjusted to 12 +22, ties and restores the Beast as the rival', () => {
    const data = adjustOnlyWorkout({ rounds: 13 }, { rounds: 12, partialReps: 22 });

    expect(data.workouts[0].verdict).toBe('tie');
    expect(data.rival).toMatchObject({ beastBeaten: false, mode: 'beast' });
  });

  test.each([
    [12, 12],
    [15, 13],
  ])('13 rounds adjusted to %i have %i splits', (rounds, splitCount) => {
    expect(adjustOnlyWorkout({ rounds: 13 }, { rounds }).workouts[0].roundTimes).toHaveLength(
      splitCount,
    );
  });

  test('only the achievements of the wrong score are revoked', () => {
    const data = adjustOnlyWorkout(
      { rounds: 15, startedAt: '2027-01-08T23:00:00+09:00' },
      { rounds: 10 },
    );

    expect(getUnlockedIds(data)).toEqual(['firstWorkout', 'rounds10', 'lateWorkout']);
  });

  test('an achievement that a later workout also earns moves to that workout', () => {
    const [first, second] = buildDailyWorkouts([{ rounds: 10 }, { rounds: 11 }]);

    const data = adjustScore(buildData({ workouts: [first, second] }), first.id, {
      rounds: 9,
      partialReps: 0,
    });

    expect(data.achievements.find(({ id }) => id === 'rounds10').workoutId).toBe(second.id);
  });

  test('a total that depends on deleted workouts stays unlocked', () => {
    const workouts = buildDailyWorkouts(Array(40).fill({ rounds: 25 }));
    const data = deleteWorkout(buildData({ workouts }), workouts[0].id);

    expect(
      getUnlockedIds(adjustScore(data, workouts[39].id, { rounds: 26, partialReps: 0 })),
    ).toContain('totalRounds1000');
  });

  test('a Beast win that stays a win keeps the target', () => {
    const workout = buildWorkout({ rounds: 14 });
    const rival = { beastBeaten: true, mode: 'target', targetRounds: 20 };

    expect(
      adjustScore(buildData({ workouts: [workout], rival }), workout.id, {
        rounds: 13,
        partialReps: 0,
      }).rival,
    ).toEqual(rival);
  });

  test('an unchanged score is not marked as adjusted', () => {
    expect(adjustOnlyWorkout({ rounds: 10 }, { rounds: 10 }).workouts[0].adjusted).toBeUndefined();
  });

  test('any adjustment leaves workouts that storage accepts', () => {
    fc.assert(
      fc.property(workoutsArbitrary, fc.nat(99), fc.nat(29), (workouts, rounds, partialReps) => {
        const data = adjustScore(buildData({ workouts }), 'workout-0', { rounds, partialReps });
        return data.workouts.every((workout) => v.is(WorkoutSchema, workout));
      }),
    );
  });
});

test('an empty note removes the note', () => {
  const workout = buildWorkout({ note: 'band-assisted' });

  expect(
    setNote(buildData({ workouts: [workout] }), workout.id, '').workouts[0],
  ).not.toHaveProperty('note');
});
