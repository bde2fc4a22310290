import { buildDailyWorkouts, buildData } from '../builders';
import {
  completeWorkout,
  createServicesWithData,
  findStoredKeys,
  launchStore,
  waitForStorage,
} from '../storeDriver';

const WORKOUT_COUNT = 150;
const data = buildData({ workouts: buildDailyWorkouts(Array(WORKOUT_COUNT).fill({ rounds: 13 })) });

const truncateJson = (json) => json.slice(0, -20);

async function launchWithDamage(kind, damageJson) {
  const services = await createServicesWithData(data);
  const [key] = findStoredKeys(services, kind);
  const damagedJson = damageJson(services.keyValue.values.get(key));
  services.keyValue.values.set(key, damagedJson);
  return { app: await launchStore(services), key, damagedJson };
}

describe.each([
  ['a truncated manifest', 'manifest', truncateJson, WORKOUT_COUNT],
  [
    'a manifest of a newer format',
    'manifest',
    (json) => json.replace('"formatVersion":1', '"formatVersion":2'),
    WORKOUT_COUNT,
  ],
  [
    'a manifest with an invalid profile',
    'manifest',
    (json) => json.replace('"Jordan"', '7'),
    WORKOUT_COUNT,
  ],
  ['a truncated chunk', 'chunk', truncateJson, 50],
  [
    'a chunk with one invalid workout',
    'chunk',
    (json) => json.replace('"rounds":13', '"rounds":-1'),
    WORKOUT_COUNT - 1,
  ],
])('%s', (_name, kind, damageJson, readableCount) => {
  test('is reported, and the readable workouts load', async () => {
    const state = (await launchWithDamage(kind, damageJson)).app.getState();

    expect([state.hasReadError, state.data.workouts.length]).toEqual([true, readableCount]);
  });

  test('is untouched by later saves', async () => {
    const { app, key, damagedJson } = await launchWithDamage(kind, damageJson);

    await completeWorkout(app, 5);
    await completeWorkout(await launchStore(app.services), 6);

    expect(app.services.keyValue.values.get(key)).toBe(damagedJson);
  });

  test('does not keep later changes from being stored', async () => {
    const { app } = await launchWithDamage(kind, damageJson);
    const [first, second] = app.getState().data.workouts;

    app.deleteWorkout(first.id);
    app.setNote(second.id, 'edited');
    await completeWorkout(app, 5);

    expect((await launchStore(app.services)).getState().data).toEqual(app.getState().data);
  });

  test('is removed by a restore', async () => {
    const { app, key } = await launchWithDamage(kind, damageJson);

    await app.restoreData(buildData(), null);

    expect(app.services.keyValue.values.has(key)).toBe(false);
  });
});

test('an invalid profile does not hide the settings beside it', async () => {
  const { app } = await launchWithDamage('manifest', (json) => json.replace('"Jordan"', '7'));

  expect(app.getState().data).toEqual({ ...data, profile: null });
});

test('a missing chunk is reported', async () => {
  const services = await createServicesWithData(data);
  services.keyValue.values.delete(findStoredKeys(services, 'chunk')[0]);

  expect((await launchStore(services)).getState().hasReadError).toBe(true);
});

test('an unreadable session is untouched by the next workout', async () => {
  const services = await createServicesWithData(data);
  services.keyValue.values.set('outround/session/damaged', '{');

  await completeWorkout(await launchStore(services), 5);

  expect(services.keyValue.values.get('outround/session/damaged')).toBe('{');
});

describe.each([
  ['the key list', (operation) => operation === 'getAllKeys'],
  ['the manifest', (operation, key) => operation === 'getItem' && key.includes('/manifest/')],
  ['every chunk', (operation, key) => operation === 'getItem' && key.includes('/chunk/')],
  ['every value', (operation) => operation === 'getItem'],
])('when reading %s fails once', (_name, shouldFail) => {
  async function launchWithFailedRead() {
    const firstLaunch = await launchStore(await createServicesWithData(data));
    await firstLaunch.saveProfile({ nickname: 'Jordan', weightKg: 80, photoBase64: 'b2xk' });
    await waitForStorage();
    const { services } = firstLaunch;
    services.keyValue.shouldFail = shouldFail;
    const app = await launchStore(services);
    services.keyValue.shouldFail = () => false;
    return { app, expectedData: firstLaunch.getState().data };
  }

  test('a retry loads everything', async () => {
    const { app, expectedData } = await launchWithFailedRead();

    await app.loadState();

    expect(app.getState()).toMatchObject({ hasReadError: false, data: expectedData });
  });

  test('a workout done before the retry joins the recovered history', async () => {
    const { app, expectedData } = await launchWithFailedRead();

    await completeWorkout(app, 5);
    await app.loadState();

    expect(app.getState().data.workouts).toEqual([
      ...expectedData.workouts,
      expect.objectContaining({ rounds: 5 }),
    ]);
  });

  test('the profile and its photo survive a save before the retry', async () => {
    const { app, expectedData } = await launchWithFailedRead();

    await completeWorkout(app, 5);
    await app.loadState();

    expect(app.getState().data.profile).toEqual(expectedData.profile);
    expect(await app.services.photoStore.readPhoto(expectedData.profile.photoUri)).toBe('b2xk');
  });
});
