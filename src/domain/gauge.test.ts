import * as fc from 'fast-check';
import {
  calculateGap,
  compareSplitWithBest,
  getMarkerPositions,
  getProjectedRounds,
  getRepsToWin,
  getRivalRoundEndSec,
} from './gauge';
import type { TapEvent } from './schemas';
import { calculateVerdict, getTotalReps } from './score';

const scoreArbitrary = fc.record({ rounds: fc.nat(60), partialReps: fc.nat(29) });
const rivalRoundsArbitrary = fc.nat(45);
const elapsedSecArbitrary = fc.nat(1200);

function buildRoundTaps(roundTimes: number[]): TapEvent[] {
  return roundTimes.map((atSec) => ({ type: 'round', atSec }));
}

describe('calculateGap', () => {
  test.each([
    [7, 5, 587, 'ahead', 1.3],
    [3, 0, 380, 'behind', 0.8],
    [0, 0, 0, 'level', 0],
    [0, 0, 4, 'level', 0],
    [0, 0, 5, 'behind', 0.1],
    [1, 0, 96, 'level', 0],
    [1, 0, 95, 'ahead', 0.1],
  ])('%i +%i at %i s against 12 is %s by %f', (rounds, partialReps, elapsedSec, standing, gap) => {
    expect(calculateGap({ rounds, partialReps }, 12, elapsedSec)).toEqual({
      standing,
      rounds: gap,
    });
  });

  test('is progress minus rival pace, to one decimal', () => {
    fc.assert(
      fc.property(
        scoreArbitrary,
        rivalRoundsArbitrary,
        elapsedSecArbitrary,
        (score, rival, sec) => {
          const gap = calculateGap(score, rival, sec);
          const actual = gap.standing === 'behind' ? -gap.rounds : gap.rounds;
          const expected = score.rounds + score.partialReps / 30 - (rival * sec) / 1200;
          expect(Math.abs(actual - expected)).toBeLessThan(0.0501);
        },
      ),
    );
  });

  test('is level exactly when it rounds to 0.0', () => {
    fc.assert(
      fc.property(fc.integer({ min: 580, max: 620 }), (elapsedSec) => {
        const gap = calculateGap({ rounds: 6, partialReps: 0 }, 12, elapsedSec);
        expect(gap.standing === 'level').toBe(gap.rounds.toFixed(1) === '0.0');
      }),
    );
  });
});

describe('getMarkerPositions', () => {
  test('the winning score is the end of the track', () => {
    expect(getMarkerPositions({ rounds: 13, partialReps: 0 }, 12, 1200)).toEqual({
      trainee: 1,
      rival: 12 / 13,
    });
  });

  test('both markers stay on the track', () => {
    fc.assert(
      fc.property(
        scoreArbitrary,
        rivalRoundsArbitrary,
        elapsedSecArbitrary,
        (score, rival, sec) => {
          for (const position of Object.values(getMarkerPositions(score, rival, sec))) {
            expect(position).toBeGreaterThanOrEqual(0);
            expect(position).toBeLessThanOrEqual(1);
          }
        },
      ),
    );
  });
});

describe('getProjectedRounds', () => {
  test('is null before the first round', () => {
    expect(getProjectedRounds([{ type: 'movement', atSec: 20 }])).toBeNull();
  });

  test('is null for a round logged at time 0', () => {
    expect(getProjectedRounds(buildRoundTaps([0]))).toBeNull();
  });

  test('rounds down', () => {
    expect(getProjectedRounds(buildRoundTaps([86]))).toBe(13);
  });

  test('includes the partial reps of the last tap', () => {
    expect(getProjectedRounds([...buildRoundTaps([100]), { type: 'movement', atSec: 100 }])).toBe(
      14,
    );
  });

  test('never exceeds the rounds that can be logged', () => {
    expect(getProjectedRounds(buildRoundTaps([0.001]))).toBe(999);
  });
});

describe('getRepsToWin', () => {
  test('counts to one whole round more than the rival', () => {
    expect(getRepsToWin({ rounds: 12, partialReps: 15 }, 12)).toBe(15);
  });

  test('is the least number of reps that gives a win', () => {
    fc.assert(
      fc.property(scoreArbitrary, rivalRoundsArbitrary, (score, rivalRounds) => {
        const isWinAfter = (reps: number) => {
          const rounds = Math.floor((getTotalReps(score) + reps) / 30);
          return calculateVerdict({ completed: true, rounds, rivalRounds }) === 'win';
        };
        const reps = getRepsToWin(score, rivalRounds);
        expect(isWinAfter(reps)).toBe(true);
        expect(reps === 0 || !isWinAfter(reps - 1)).toBe(true);
      }),
    );
  });
});

test.each([
  [8, 12, 800],
  [1, 13, 93],
  [12, 12, 1200],
  [13, 12, null],
  [1, 0, null],
])('round %i of a rival with %i rounds ends at %p', (round, rivalRounds, expected) => {
  expect(getRivalRoundEndSec(round, rivalRounds)).toBe(expected);
});

test.each([
  [[78], [90, 185], { kind: 'ahead', round: 1, seconds: 12 }],
  [[78, 190], [90, 185], { kind: 'behind', round: 2, seconds: 5 }],
  [[90], [90.4], { kind: 'level', round: 1, seconds: 0 }],
  [[78, 190], [90], { kind: 'beyond', round: 2 }],
  [[], [], { kind: 'beyond', round: 1 }],
  [[], [90], { kind: 'firstRound', seconds: 90 }],
  [[78], null, { kind: 'noBest' }],
])('splits %j against the record %j give %j', (roundTimes, bestRoundTimes, expected) => {
  expect(compareSplitWithBest(roundTimes, bestRoundTimes)).toEqual(expected);
});
