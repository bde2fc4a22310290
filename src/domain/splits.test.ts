import { buildWorkout } from '../../test/builders';
import { getLeadCurve, getBestLeadCurve, getSplits } from './splits';

test('each split is measured against the even pace of the rival', () => {
  const splits = getSplits(buildWorkout({ roundTimes: [68.4, 168.4, 280] }));

  expect(splits.map(({ durationSec, gainSec }) => [durationSec, gainSec])).toEqual([
    [68, 32],
    [100, 0],
    [112, -12],
  ]);
});

test('the first of equally fast rounds is the fastest', () => {
  const splits = getSplits(buildWorkout({ roundTimes: [90, 170, 250] }));

  expect(splits.map((split) => split.isFastest)).toEqual([false, true, false]);
});

test('a single round is not marked as the fastest', () => {
  expect(getSplits(buildWorkout({ rounds: 1 }))[0]?.isFastest).toBe(false);
});

test('a rival of 0 rounds has no pace to gain on', () => {
  expect(getSplits(buildWorkout({ rivalRounds: 0 }))[0]?.gainSec).toBeNull();
});

test('the lead curve runs from the start to the final score with its partial reps', () => {
  const workout = buildWorkout({ rounds: 2, partialReps: 15, roundTimes: [50, 300] });

  expect(getLeadCurve(workout)).toEqual([
    { atSec: 0, leadRounds: 0 },
    { atSec: 50, leadRounds: 0.5 },
    { atSec: 300, leadRounds: -1 },
    { atSec: 1200, leadRounds: -9.5 },
  ]);
});

test('the lead curve of a workout that ended early stops at its end', () => {
  const workout = buildWorkout({ rounds: 7, completed: false, durationSec: 600 });

  expect(getLeadCurve(workout).at(-1)).toEqual({ atSec: 600, leadRounds: 1 });
});

test('a record is drawn against the rival of the workout beside it', () => {
  const record = buildWorkout({ rounds: 15, rivalRounds: 14 });

  expect(getBestLeadCurve(record, 12).at(-1)?.leadRounds).toBe(3);
});

test('a record with a missing split falls back to its even pace', () => {
  const record = buildWorkout({ rounds: 2, roundTimes: [100] });

  expect(getBestLeadCurve(record, 0)[1]).toEqual({ atSec: 600, leadRounds: 1 });
});
