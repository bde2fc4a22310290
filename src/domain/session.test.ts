import * as fc from 'fast-check';
import * as v from 'valibot';
import { buildData, buildSession, NOW_MS } from '../../test/builders';
import { SessionSchema, WorkoutSchema } from './schemas';
import {
  advanceSession,
  finishSession,
  getRemainingSeconds,
  isClutch,
  logTap,
  setPaused,
  summarizeTaps,
  undoTap,
} from './session';

function advanceBy(session, seconds) {
  return advanceSession(session, session.measuredAtMs + seconds * 1000);
}

describe('clock', () => {
  test('time without a tick still counts', () => {
    expect(getRemainingSeconds(advanceBy(buildSession({ elapsedSec: 300 }), 180))).toBe(720);
  });

  test('the duration never exceeds 1200 s', () => {
    expect(finishSession(advanceBy(buildSession(), 1500))).toMatchObject({
      durationSec: 1200,
      completed: true,
    });
  });

  test('paused time is excluded and recorded', () => {
    const resumed = setPaused(
      advanceBy(setPaused(buildSession({ elapsedSec: 100 }), true), 45),
      false,
    );

    expect(finishSession(advanceBy(resumed, 10))).toMatchObject({
      durationSec: 110,
      pausedSec: 45,
    });
  });

  test('a clock that moves back neither raises nor freezes the timer', () => {
    const afterJump = advanceSession(buildSession({ elapsedSec: 300 }), NOW_MS - 3_600_000);

    expect([afterJump, advanceBy(afterJump, 5)].map(getRemainingSeconds)).toEqual([900, 895]);
  });

  test.each([
    [1139.9, false],
    [1140, true],
  ])('clutch at %d s elapsed is %s', (elapsedSec, expected) => {
    expect(isClutch(buildSession({ elapsedSec }))).toBe(expected);
  });
});

describe('logging', () => {
  test.each([
    [1, 0, 5],
    [2, 0, 15],
    [3, 1, 0],
  ])('%i movement steps are %i rounds and %i reps', (movementCount, rounds, partialReps) => {
    expect(summarizeTaps(buildSession({ movementCount }).taps)).toMatchObject({
      rounds,
      partialReps,
    });
  });

  test('a round resets the partial reps', () => {
    const session = logTap(buildSession({ movementCount: 2 }), 'round');

    expect(summarizeTaps(session.taps)).toMatchObject({ rounds: 1, partialReps: 0 });
  });

  test('undoing a round restores the partial reps', () => {
    const session = undoTap(logTap(buildSession({ movementCount: 2 }), 'round'));

    expect(summarizeTaps(session.taps)).toMatchObject({ rounds: 0, partialReps: 15 });
  });

  test('taps in the same millisecond all count', () => {
    expect(finishSession(buildSession({ elapsedSec: 10, roundTimes: [5, 5, 5] })).rounds).toBe(3);
  });

  test('a tap at 1200.4 s is ignored', () => {
    expect(logTap(advanceBy(buildSession(), 1200.4), 'round').taps).toEqual([]);
  });

  test('a tap while paused is ignored', () => {
    expect(logTap(setPaused(buildSession(), true), 'round').taps).toEqual([]);
  });

  test('undo works while paused', () => {
    expect(undoTap(setPaused(buildSession({ movementCount: 1 }), true)).taps).toEqual([]);
  });
});

describe('calories', () => {
  function finishWithWeight(weightKg) {
    return finishSession(
      buildSession({ data: buildData({ profile: { weightKg } }), elapsedSec: 1200 }),
    );
  }

  test('no weight uses 70 kg and is marked as the default', () => {
    expect(finishWithWeight(null)).toMatchObject({
      calories: 187,
      weightUsedKg: 70,
      usedDefaultWeight: true,
    });
  });

  test('a real 70 kg is not marked as the default', () => {
    expect(finishWithWeight(70).usedDefaultWeight).toBe(false);
  });
});

describe('any sequence of events', () => {
  const eventArbitrary = fc.oneof(
    fc.constantFrom('round', 'movement').map((type) => (session) => logTap(session, type)),
    fc.constant(undoTap),
    fc.boolean().map((isPaused) => (session) => setPaused(session, isPaused)),
    fc
      .integer({ min: -200_000, max: 200_000 })
      .map((deltaMs) => (session) => advanceBy(session, deltaMs / 1000)),
  );
  const sessionArbitrary = fc
    .array(eventArbitrary, { maxLength: 120, size: 'max' })
    .map((events) => events.reduce((session, applyEvent) => applyEvent(session), buildSession()));

  test('leaves a session and a workout that storage accepts', () => {
    fc.assert(
      fc.property(
        sessionArbitrary,
        (session) => v.is(SessionSchema, session) && v.is(WorkoutSchema, finishSession(session)),
      ),
    );
  });

  test('never raises the timer', () => {
    fc.assert(
      fc.property(sessionArbitrary, eventArbitrary, (session, applyEvent) => {
        expect(getRemainingSeconds(applyEvent(session))).toBeLessThanOrEqual(
          getRemainingSeconds(session),
        );
      }),
    );
  });
});
