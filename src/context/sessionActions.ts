import { addWorkout, isHistoryFull } from '../domain/history';
import type { Session, TapEvent } from '../domain/schemas';
import {
  advanceSession,
  finishSession,
  isTimeUp,
  logTap,
  setPaused,
  startSession,
  undoTap,
} from '../domain/session';
import { createRandomId } from '../services/randomId';
import type { ClockService } from '../services/services';
import type { StateStore } from './appState';
import type { Persistence } from './persistence';

/** Each action first advances the session to the current time, and finishes it if the time is up. */
export function createSessionActions(
  store: StateStore,
  persistence: Persistence,
  clock: ClockService,
) {
  function finishWorkout(session: Session) {
    store.setState(({ data }) => ({
      data: addWorkout(data, finishSession(session)),
      session: null,
      finishedWorkoutId: session.workoutId,
    }));
    void persistence.save();
  }

  /** Calls `handleRunning` with the advanced session unless there is none or its time is up. */
  function advanceRunningSession(handleRunning: (session: Session, previous: Session) => void) {
    const previous = store.getState().session;
    if (!previous) return;
    const session = advanceSession(previous, clock.now());
    if (isTimeUp(session)) finishWorkout(session);
    else handleRunning(session, previous);
  }

  function updateSession(update: (session: Session) => Session) {
    advanceRunningSession((session) => {
      store.setState({ session: update(session) });
      void persistence.save();
    });
  }

  return {
    startWorkout: () => {
      const { data, session } = store.getState();
      if (session || isHistoryFull(data.workouts)) return;
      const nowMs = clock.now();
      const workoutId = `${nowMs.toString(36)}-${createRandomId()}`;
      store.setState({ session: startSession(data, workoutId, nowMs), finishedWorkoutId: null });
      void persistence.save();
    },
    /** Writes nothing unless the clock moved back, which invalidates the stored reference time. */
    tickSession: () =>
      advanceRunningSession((session, previous) => {
        store.setState({ session });
        if (session.measuredAtMs < previous.measuredAtMs) void persistence.save();
      }),
    /** Stores the elapsed time, for when the app enters the background. */
    saveSession: () => updateSession((session) => session),
    logTap: (type: TapEvent['type']) => updateSession((session) => logTap(session, type)),
    undoTap: () => updateSession(undoTap),
    setPaused: (isPaused: boolean) => updateSession((session) => setPaused(session, isPaused)),
    endWorkoutEarly: () => advanceRunningSession(finishWorkout),
  };
}
