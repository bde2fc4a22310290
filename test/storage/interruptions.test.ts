import { INITIAL_DATA } from '../../src/domain/appData';
import { buildDailyWorkouts, buildData } from '../builders';
import { createServicesWithData, launchStore, waitForStorage } from '../storeDriver';

const WRITE_OPERATIONS = ['setItem', 'removeItem', 'savePhoto', 'deletePhotosExcept'];

const buildHistory = (workoutCount, rounds) =>
  buildDailyWorkouts(Array(workoutCount).fill({ rounds }));
const restoredData = buildData({
  profile: { nickname: '철수💪' },
  workouts: buildHistory(230, 14),
});

const CHANGES = {
  'saving a workout': (app) => app.endWorkoutEarly(),
  'deleting a workout': (app) => app.deleteWorkout(app.getState().data.workouts[7].id),
  'replacing the photo': (app) =>
    app.saveProfile({ nickname: 'Sam', weightKg: null, photoBase64: 'bmV3' }),
  restoring: (app) => app.restoreData(restoredData, 'bmV3'),
  'deleting all data': (app) => app.deleteAllData(),
};

/** Each decides, for the write numbered `index`, whether it fails when write `failingIndex` does. */
const FAILURE_MODES = {
  'one write fails': (index, failingIndex) => index === failingIndex,
  'the process dies at one write': (index, failingIndex) => index >= failingIndex,
};

async function launchMidWorkout() {
  const app = await launchStore(
    await createServicesWithData(buildData({ workouts: buildHistory(150, 9) })),
  );
  await app.saveProfile({ nickname: 'Jordan', weightKg: 80, photoBase64: 'b2xk' });
  app.startWorkout();
  app.logTap('round');
  await waitForStorage();
  return app;
}

/** What the trainee sees, without the ids and the file name, which differ between runs. */
async function describeState({ getState, services }) {
  const { data, session, hasReadError } = getState();
  return {
    nickname: data.profile?.nickname,
    photo: await services.photoStore.readPhoto(data.profile?.photoUri),
    rounds: data.workouts.map(({ rounds }) => rounds),
    rival: data.rival,
    achievementIds: data.achievements.map(({ id }) => id),
    tapCount: session?.taps.length,
    hasReadError,
  };
}

/** Applies the change while `isFailing(writeIndex)` rejects writes, then restarts. */
async function runChange(applyChange, isFailing) {
  const app = await launchMidWorkout();
  const { keyValue, photoStore } = app.services;
  let writeCount = 0;
  keyValue.shouldFail = photoStore.shouldFail = (operation) =>
    WRITE_OPERATIONS.includes(operation) && isFailing(writeCount++);

  await Promise.allSettled([applyChange(app)]);
  await waitForStorage();

  keyValue.shouldFail = photoStore.shouldFail = () => false;
  return { writeCount, state: await describeState(await launchStore(app.services)) };
}

describe.each(Object.entries(FAILURE_MODES))('when %s', (_mode, isFailing) => {
  test.each(Object.entries(CHANGES))(
    '%s leaves the old or the new state whole',
    async (_name, applyChange) => {
      const oldState = await describeState(await launchMidWorkout());
      const { state: newState, writeCount } = await runChange(applyChange, () => false);
      expect(newState).not.toEqual(oldState);

      for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
        const { state } = await runChange(applyChange, (index) => isFailing(index, failingIndex));
        expect([oldState, newState]).toContainEqual(state);
      }
    },
  );
});

test('a write that iOS rejects and still persists does not merge into a later state', async () => {
  const app = await launchMidWorkout();
  const { keyValue } = app.services;
  jest.spyOn(keyValue, 'setItem').mockImplementationOnce(async (key, value) => {
    keyValue.values.set(key, value);
    throw new Error(`Simulated failure after writing ${key}`);
  });
  app.updateSettings({ theme: 'dark' });
  await waitForStorage();
  keyValue.shouldFail = (operation) => operation === 'removeItem';

  await app.deleteAllData();

  expect((await launchStore(app.services)).getState().data).toEqual(INITIAL_DATA);
});
