import * as fc from 'fast-check';
import { createScale, getAxisTicks } from './scale';

test.each([
  { values: [0, 98], expected: [0, 50, 100] },
  { values: [-1, 1.3], expected: [-1, 0, 1, 2] },
  { values: [0, 0], expected: [0, 1] },
])('the ticks for $values are $expected', ({ values, expected }) => {
  expect(getAxisTicks(values)).toEqual(expected);
});

test('two to six ticks cover any values', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -10_000, max: 1_000_000 }), { minLength: 1 });
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const ticks = getAxisTicks(values);
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});

test('a scale can run against its domain', () => {
  expect(createScale([0, 10], [100, 0])(2)).toBe(80);
});

test('a scale with an empty domain returns the middle of its range', () => {
  expect(createScale([0, 0], [100, 200])(0)).toBe(150);
});
