import { analyzePacing } from './pacing';

test('a slower second half is measured against the first', () => {
  expect(analyzePacing([80, 170, 270, 380])).toEqual({
    firstHalf: { firstRound: 1, lastRound: 2, averageSec: 85 },
    secondHalf: { firstRound: 3, lastRound: 4, averageSec: 105 },
    trend: 'slower',
    differenceSec: 20,
  });
});

test('the middle round of an odd count belongs to neither half', () => {
  expect(analyzePacing([100, 400, 490])).toMatchObject({
    secondHalf: { firstRound: 3, lastRound: 3, averageSec: 90 },
    trend: 'faster',
  });
});

test.each([
  [203, 'even'],
  [204, 'slower'],
  [197, 'even'],
  [196, 'faster'],
])('a first round of 100 s and a second that ends at %i s is %s', (secondAtSec, trend) => {
  expect(analyzePacing([100, secondAtSec])?.trend).toBe(trend);
});

test('the difference is that of the rounded averages', () => {
  expect(analyzePacing([90.4, 191])?.differenceSec).toBe(11);
});

test.each([[[]], [[90]]])('the splits %j are too few to compare', (roundTimes) => {
  expect(analyzePacing(roundTimes)).toBeNull();
});

test('rounds that were logged all at once have no pacing', () => {
  expect(analyzePacing([1190, 1190, 1190.2, 1190.4])).toBeNull();
});
