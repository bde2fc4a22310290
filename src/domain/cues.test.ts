import * as fc from 'fast-check';
import { buildSession, NOW_MS } from '../../test/builders';
import { getClockCue, getRoundCue, getUnclampedElapsedMs, hasLoggedRound } from './cues';
import { logTap, setPaused, undoTap } from './session';

/** The cues of a whole workout whose tick intervals repeat `intervalsMs`. */
function collectCues(intervalsMs: number[]) {
  const cues = [];
  for (let index = 0, elapsedMs = 0; elapsedMs < 1_200_000; index += 1) {
    const nextMs = elapsedMs + intervalsMs[index % intervalsMs.length]!;
    cues.push(getClockCue(elapsedMs, nextMs));
    elapsedMs = nextMs;
  }
  return cues.filter((cue) => cue !== null);
}

function createIntervalsArbitrary(maxMs: number) {
  return fc.array(fc.integer({ min: 200, max: maxMs }), { minLength: 1 });
}

describe('getClockCue', () => {
  test('ticks at most a second apart give every cue once, in order', () => {
    fc.assert(
      fc.property(createIntervalsArbitrary(1000), (intervalsMs) => {
        expect(collectCues(intervalsMs).join(' ')).toBe('halfway clutch tick tick tick timeUp');
      }),
    );
  });

  test('late ticks still give halfway, clutch and time up once', () => {
    fc.assert(
      fc.property(createIntervalsArbitrary(1500), (intervalsMs) => {
        const cues = collectCues(intervalsMs).filter((cue) => cue !== 'tick');
        expect(cues).toEqual(['halfway', 'clutch', 'timeUp']);
      }),
    );
  });

  test('a cue at the previous time is not repeated', () => {
    expect(getClockCue(600_000, 600_400)).toBeNull();
  });

  test('a jump over several cues gives only the current one', () => {
    expect(getClockCue(500_000, 1_198_200)).toBe('tick');
  });

  test.each([
    ['halfway', 599_500, 602_000],
    ['time up', 1_199_500, 1_500_000],
  ])('a stale %s cue is dropped', (_name, previousMs, currentMs) => {
    expect(getClockCue(previousMs, currentMs)).toBeNull();
  });
});

describe('getUnclampedElapsedMs', () => {
  const session = buildSession({ elapsedSec: 1190 });

  test('continues past the end of the workout', () => {
    expect(getUnclampedElapsedMs(session, NOW_MS + 60_000)).toBe(1_250_000);
  });

  test('excludes a pause', () => {
    expect(getUnclampedElapsedMs(setPaused(session, true), NOW_MS + 60_000)).toBe(1_190_000);
  });
});

describe('hasLoggedRound', () => {
  test.each([
    [0, false],
    [1, false],
    [2, true],
  ])('a movement step after %i steps gives %p', (movementCount, expected) => {
    const session = buildSession({ movementCount });
    expect(hasLoggedRound(session, logTap(session, 'movement'))).toBe(expected);
  });

  test('an undo is not a logged round', () => {
    const session = buildSession({ elapsedSec: 200, roundTimes: [90, 180] });
    expect(hasLoggedRound(session, undoTap(session))).toBe(false);
  });
});

test.each([
  [98, 'ahead'],
  [100, 'ahead'],
  [102, 'behind'],
])('round 1 at %i s, which the Beast ends at 100 s, sounds %s', (elapsedSec, expected) => {
  expect(getRoundCue(buildSession({ elapsedSec, roundTimes: [elapsedSec] }))).toBe(expected);
});
