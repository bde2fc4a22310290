import cloneDeep from 'lodash/cloneDeep';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

const DURATION_MS = 1_200_000;
const NEXT_STEP_REPS = { 0: 5, 5: 10, 15: 15 };

export const isWin = (workout) =>
  workout.completed && Math.floor(workout.reps / 30) > workout.rivalRounds;
const isBeastWin = (workout) => workout.rivalMode === 'beast' && isWin(workout);

function createInitialData() {
  return { workouts: [], mode: 'beast', targetRounds: null, beastWinId: null };
}

/** The app's rules, written again as simply as possible and sharing no code with src/. */
export class ReferenceModel {
  data = createInitialData();
  session = null;
  /** What a restart finds: everything whose write was acknowledged. */
  stored = { data: createInitialData(), sessions: {} };
  hasUnstoredData = false;
  /** Which writes are rejected: 'none', 'data' or 'all'. */
  failingWrites = 'none';

  get bestReps() {
    return maxBy(
      this.data.workouts.filter(({ completed }) => completed),
      'reps',
    )?.reps;
  }

  get rivalRounds() {
    if (this.data.mode === 'target') return this.data.targetRounds;
    if (this.data.mode === 'beast' || this.bestReps === undefined) return 12;
    return Math.floor(this.bestReps / 30);
  }

  saveState() {
    if (this.failingWrites === 'all') return;
    const sessions = this.session ? { [this.session.id]: cloneDeep(this.session) } : {};
    Object.assign(this.stored.sessions, sessions);
    if (this.failingWrites === 'data' || !this.hasUnstoredData) return;
    this.stored = { data: cloneDeep(this.data), sessions };
    this.hasUnstoredData = false;
  }

  changeData(change) {
    change(this.data);
    this.data.workouts = sortBy(this.data.workouts, ['startSec', 'id']);
    this.data.beastWinId ??= this.data.workouts.find(isBeastWin)?.id ?? null;
    if (this.data.beastWinId !== null && this.data.mode === 'beast') this.data.mode = 'best';
    this.hasUnstoredData = true;
  }

  startSession(id, nowMs) {
    const race = {
      id,
      startSec: Math.floor(nowMs / 1000),
      rivalMode: this.data.mode,
      rivalRounds: this.rivalRounds,
    };
    this.session = { ...race, clockMs: nowMs, elapsedMs: 0, isPaused: false, repsAfterTaps: [] };
    this.saveState();
  }

  advanceSession(session, nowMs) {
    if (!session.isPaused) session.elapsedMs += Math.max(0, nowMs - session.clockMs);
    session.clockMs = nowMs;
  }

  recordWorkout({ id, startSec, rivalMode, rivalRounds, elapsedMs, repsAfterTaps }) {
    const workout = {
      id,
      startSec,
      rivalMode,
      rivalRounds,
      reps: repsAfterTaps.at(-1) ?? 0,
      completed: elapsedMs >= DURATION_MS,
    };
    this.changeData((data) => data.workouts.push(workout));
  }

  /** Applies one of the Workout screen's events at `nowMs`. */
  handleEvent(event, nowMs) {
    const { session } = this;
    if (!session) return;
    const hasClockMovedBack = nowMs < session.clockMs;
    this.advanceSession(session, nowMs);
    const reps = session.repsAfterTaps.at(-1) ?? 0;

    if (session.elapsedMs >= DURATION_MS || event === 'end') {
      this.recordWorkout(session);
      this.session = null;
    } else if (event === 'tick' && !hasClockMovedBack) return;
    else if (event === 'undo') session.repsAfterTaps.pop();
    else if (event === 'pause' || event === 'resume') session.isPaused = event === 'pause';
    else if (event === 'round' && !session.isPaused)
      session.repsAfterTaps.push(reps - (reps % 30) + 30);
    else if (event === 'movement' && !session.isPaused)
      session.repsAfterTaps.push(reps + NEXT_STEP_REPS[reps % 30]);
    this.saveState();
  }

  adjustScore(workout, reps) {
    this.changeData((data) => {
      workout.reps = reps;
      if (data.beastWinId !== workout.id) return;
      data.beastWinId = null;
      if (!data.workouts.some(isBeastWin))
        Object.assign(data, { mode: 'beast', targetRounds: null });
    });
    this.saveState();
  }

  deleteWorkout(workout) {
    this.changeData((data) => data.workouts.splice(data.workouts.indexOf(workout), 1));
    this.saveState();
  }

  selectRival(targetRounds) {
    this.changeData((data) => {
      if (data.mode !== 'beast')
        Object.assign(data, { mode: targetRounds === null ? 'best' : 'target', targetRounds });
    });
    this.saveState();
  }

  replaceData(data = createInitialData()) {
    this.session = null;
    this.changeData((current) => Object.assign(current, cloneDeep(data)));
    this.saveState();
  }

  restartApp(nowMs) {
    const sessions = sortBy(cloneDeep(Object.values(this.stored.sessions)), ['startSec', 'id']);
    this.data = cloneDeep(this.stored.data);
    this.hasUnstoredData = false;
    for (const session of sessions) this.advanceSession(session, nowMs);
    this.session = sessions.at(-1)?.elapsedMs < DURATION_MS ? sessions.pop() : null;
    for (const session of sessions) this.recordWorkout(session);
    this.saveState();
  }
}
