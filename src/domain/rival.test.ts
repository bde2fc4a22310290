import * as fc from 'fast-check';
import { buildWorkout } from '../../test/builders';
import { INITIAL_DATA } from './appData';
import {
  getRival,
  getTargetRange,
  getWinningPaceSec,
  isTargetBeaten,
  selectPersonalRival,
} from './rival';

const bestRival = { beastBeaten: true, mode: 'best', targetRounds: null };
const targetRival = { beastBeaten: true, mode: 'target', targetRounds: 16 };

test('the Beast has 12 rounds whatever the history', () => {
  expect(getRival(INITIAL_DATA.rival, [buildWorkout({ rounds: 9 })]).rounds).toBe(12);
});

test('the personal rival has no lower bound', () => {
  expect(getRival(bestRival, [buildWorkout({ rounds: 3 })]).rounds).toBe(3);
});

test('the personal rival has 12 rounds when no completed workout is left', () => {
  expect(getRival(bestRival, [buildWorkout({ completed: false })])).toEqual({
    mode: 'best',
    rounds: 12,
  });
});

test('a beaten target stays the rival', () => {
  expect(getRival(targetRival, [buildWorkout({ rounds: 18 })]).rounds).toBe(16);
});

test.each([
  [16, false],
  [17, true],
])('a best of %i has beaten a target of 16: %s', (rounds, expected) => {
  expect(isTargetBeaten(targetRival, buildWorkout({ rounds }))).toBe(expected);
});

test.each([
  [13, 40],
  [39, 40],
  [40, 45],
  [52, 57],
])('with a best of %i the target runs from it to %i', (rounds, max) => {
  expect(getTargetRange([buildWorkout({ rounds })])).toEqual({ min: rounds, max });
});

test('the target starts at 12 without a best', () => {
  expect(getTargetRange([])).toEqual({ min: 12, max: 40 });
});

test('no personal rival can be selected before the Beast is beaten', () => {
  expect(selectPersonalRival(INITIAL_DATA.rival, 20)).toBe(INITIAL_DATA.rival);
});

test('the winning pace is the slowest that logs one more round than the rival before 0:00', () => {
  fc.assert(
    fc.property(fc.nat(104), (rivalRounds) => {
      const paceSec = getWinningPaceSec(rivalRounds);
      expect(paceSec * (rivalRounds + 1)).toBeLessThan(1200);
      expect((paceSec + 1) * (rivalRounds + 1)).toBeGreaterThanOrEqual(1200);
    }),
  );
});
