import * as v from 'valibot';
import { sortWorkouts } from '../../src/domain/history';
import { WorkoutSchema } from '../../src/domain/schemas';
import { NOW_MS } from '../../test/builders';
import { createSampleData, SAMPLES } from './sampleHistories';

test.each(Object.entries(SAMPLES))('the %s sample is valid and in order', (_name, options) => {
  const { workouts } = createSampleData(options, NOW_MS);

  expect(sortWorkouts(v.parse(v.array(WorkoutSchema), workouts))).toEqual(workouts);
});

test('a seed gives the same history each time', () => {
  expect(createSampleData(SAMPLES.regular, NOW_MS)).toEqual(
    createSampleData(SAMPLES.regular, NOW_MS),
  );
});
