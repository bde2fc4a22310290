import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import sumBy from 'lodash/sumBy';
import { getRival } from '../../src/domain/rival';
import { findBestWorkout, getTotalReps } from '../../src/domain/score';
import { summarizeTaps } from '../../src/domain/session';
import { groupWorkoutsByPeriod } from '../../src/domain/statistics';
import { parseBackup, serializeBackup } from '../../src/storage/backup';
import { buildData } from '../builders';
import { createServicesWithData, launchStore, waitForStorage } from '../storeDriver';
import { isWin, ReferenceModel } from './referenceModel';
import { STRESS_RUN_COUNT, STRESS_TIMEOUT_MS } from './runCount';

const WORKOUT_EVENTS = {
  round: (app) => app.logTap('round'),
  movement: (app) => app.logTap('movement'),
  undo: (app) => app.undoTap(),
  pause: (app) => app.setPaused(true),
  resume: (app) => app.setPaused(false),
  tick: (app) => app.tickSession(),
  end: (app) => app.endWorkoutEarly(),
};

const STORAGE_FAILURES = {
  none: { failingWrites: 'none', shouldFail: () => false },
  removals: { failingWrites: 'none', shouldFail: (operation) => operation === 'removeItem' },
  manifests: {
    failingWrites: 'data',
    shouldFail: (operation, key) => operation === 'setItem' && key.includes('/manifest/'),
  },
  everyWrite: {
    failingWrites: 'all',
    shouldFail: (operation) => operation === 'setItem' || operation === 'removeItem',
  },
};

function selectWorkout(model, index) {
  return model.data.workouts[index % model.data.workouts.length];
}

/** Each command does the same to the app and to the model of `run`. */
const COMMANDS = {
  start: ({ app, model }) => {
    if (model.session) return;
    app.startWorkout();
    model.startSession(app.getState().session.workoutId, app.services.clock.now());
  },
  sendEvent: ({ app, model }, event, repeatCount) => {
    for (let index = 0; index < repeatCount; index += 1) {
      WORKOUT_EVENTS[event](app);
      model.handleEvent(event, app.services.clock.now());
    }
  },
  jumpClock: ({ app }, seconds) => app.services.clock.jump(seconds),
  restart: async (run) => {
    run.app = await launchStore(run.app.services);
    run.model.restartApp(run.app.services.clock.now());
  },
  adjust: ({ app, model }, index, reps) => {
    const workout = selectWorkout(model, index);
    if (!workout || workout.reps === reps) return;
    app.adjustScore(workout.id, { rounds: Math.floor(reps / 30), partialReps: reps % 30 });
    model.adjustScore(workout, reps);
  },
  delete: ({ app, model }, index) => {
    const workout = selectWorkout(model, index);
    if (!workout) return;
    app.deleteWorkout(workout.id);
    model.deleteWorkout(workout);
  },
  selectRival: ({ app, model }, targetRounds) => {
    app.selectPersonalRival(targetRounds);
    model.selectRival(targetRounds);
  },
  backUp: (run) => {
    const text = serializeBackup(run.app.getState().data, null, '2027-01-10T10:00:00+09:00');
    run.backup = { bytes: Buffer.from(text), modelData: cloneDeep(run.model.data) };
  },
  restore: async ({ app, model, backup }) => {
    if (!backup) return;
    await app.restoreData(parseBackup(backup.bytes).backup.data, null);
    model.replaceData(backup.modelData);
  },
  deleteAll: async ({ app, model }) => {
    await app.deleteAllData();
    model.replaceData();
  },
  failStorage: ({ app, model }, name) => {
    app.services.keyValue.shouldFail = STORAGE_FAILURES[name].shouldFail;
    model.failingWrites = STORAGE_FAILURES[name].failingWrites;
  },
  retry: async ({ app, model }) => {
    await app.saveState();
    model.saveState();
  },
};

function defineCommand(weight, name, ...argumentArbitraries) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), ...argumentArbitraries) };
}

const commandArbitrary = fc.oneof(
  defineCommand(8, 'start'),
  defineCommand(
    6,
    'sendEvent',
    fc.constantFrom('round', 'movement'),
    fc.integer({ min: 1, max: 15 }),
  ),
  defineCommand(10, 'sendEvent', fc.constantFrom(...Object.keys(WORKOUT_EVENTS)), fc.constant(1)),
  defineCommand(8, 'jumpClock', fc.constantFrom(-3600, -1, 1, 90, 600, 1199, 1200, 86_400)),
  defineCommand(4, 'restart'),
  defineCommand(3, 'adjust', fc.nat(), fc.integer({ min: 300, max: 480 })),
  defineCommand(2, 'delete', fc.nat()),
  defineCommand(1, 'selectRival', fc.option(fc.integer({ min: 10, max: 20 }))),
  defineCommand(2, 'backUp'),
  defineCommand(1, 'restore'),
  defineCommand(1, 'deleteAll'),
  defineCommand(3, 'failStorage', fc.constantFrom('none', ...Object.keys(STORAGE_FAILURES))),
  defineCommand(1, 'retry'),
);

function describeApp(app) {
  const { data, session, hasReadError } = app.getState();
  const bestWorkout = findBestWorkout(data.workouts);
  return {
    workouts: data.workouts.map((workout) => [
      workout.id,
      getTotalReps(workout),
      workout.verdict === 'win',
    ]),
    rival: getRival(data.rival, data.workouts),
    bestReps: bestWorkout && getTotalReps(bestWorkout),
    totalRounds: sumBy(groupWorkoutsByPeriod(data.workouts, 'month'), 'rounds'),
    session: session && [
      session.workoutId,
      session.elapsedMs,
      getTotalReps(summarizeTaps(session.taps)),
    ],
    hasReadError,
  };
}

function describeModel({ data, session, rivalRounds, bestReps }) {
  return {
    workouts: data.workouts.map((workout) => [workout.id, workout.reps, isWin(workout)]),
    rival: { mode: data.mode, rounds: rivalRounds },
    bestReps,
    totalRounds: sumBy(data.workouts, ({ reps }) => Math.floor(reps / 30)),
    session: session && [session.id, session.elapsedMs, session.repsAfterTaps.at(-1) ?? 0],
    hasReadError: false,
  };
}

test(
  'the app state matches the reference model after every command',
  async () => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 20, maxLength: 100, size: 'max' }),
      async (commands) => {
        const run = {
          app: await launchStore(await createServicesWithData(buildData())),
          model: new ReferenceModel(),
        };
        for (const [name, ...commandArguments] of [...commands, ['restart']]) {
          await COMMANDS[name](run, ...commandArguments);
          await waitForStorage();
          expect(describeApp(run.app)).toEqual(describeModel(run.model));
        }
      },
    );
    await fc.assert(property, { numRuns: STRESS_RUN_COUNT });
  },
  STRESS_TIMEOUT_MS,
);
