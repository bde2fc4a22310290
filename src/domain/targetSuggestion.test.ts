import { getSuggestedTarget } from './targetSuggestion';

test.each([
  ['one round above the best without a target', 'best', null, 14],
  ['the active target', 'target', 18, 18],
  ['one round above the best once the target is beaten', 'target', 12, 14],
  ['the maximum for a target above the range', 'target', 45, 40],
] as const)('suggests %s', (_description, mode, targetRounds, expectedRounds) => {
  const rivalState = { beastBeaten: true, mode, targetRounds };

  expect(getSuggestedTarget(rivalState, { min: 13, max: 40 })).toBe(expectedRounds);
});
