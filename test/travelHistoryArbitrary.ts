import * as fc from 'fast-check';
import { addDays } from '../src/domain/dates';
import { sortWorkouts } from '../src/domain/history';
import { buildWorkout } from './builders';

const workoutArbitrary = fc.record({
  dayOffset: fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -800, max: 40 })),
  time: fc.constantFrom('00:10', '12:00', '23:50'),
  utcOffset: fc.constantFrom('-12:00', '-08:00', 'Z', '+09:00', '+14:00'),
  rounds: fc.integer({ min: 0, max: 30 }),
  completed: fc.boolean(),
});

/** Sorted histories that cross time zones and cluster around New Year 2027. */
export const travelHistoryArbitrary = fc
  .array(workoutArbitrary, { maxLength: 40, size: 'max' })
  .map((entries) =>
    sortWorkouts(
      entries.map(({ dayOffset, time, utcOffset, ...overrides }, index) =>
        buildWorkout({
          ...overrides,
          id: `workout-${index}`,
          startedAt: `${addDays('2027-01-01', dayOffset)}T${time}:00${utcOffset}`,
        }),
      ),
    ),
  );
