import * as fc from 'fast-check';
import { addSeconds } from '../src/domain/dates';
import { buildWorkout } from './builders';

const workoutArbitrary = fc.record({
  startedAt: fc
    .tuple(fc.constantFrom('+09:00', '-08:00', '+00:00'), fc.nat(60 * 24))
    .map(([offset, hourCount]) => addSeconds(`2026-11-01T00:00:00${offset}`, hourCount * 3600)),
  rounds: fc.nat(30),
  partialReps: fc.nat(29),
  completed: fc.boolean(),
  rivalMode: fc.constantFrom('beast', 'best', 'target'),
  rivalRounds: fc.nat(20),
});

/** Valid workouts with unique ids, in no particular order. */
export const workoutsArbitrary = fc
  .array(workoutArbitrary, { maxLength: 40, size: 'max' })
  .map((entries) =>
    entries.map((entry, index) => buildWorkout({ ...entry, id: `workout-${index}` })),
  );
