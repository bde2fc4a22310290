import { buildData, buildWorkout } from '../builders';
import {
  completeWorkout,
  createServicesWithData,
  findStoredKeys,
  launchStore,
  waitForStorage,
} from '../storeDriver';

const data = buildData({
  settings: {
    language: 'ko',
    theme: 'dark',
    weightUnit: 'lb',
    soundEnabled: false,
    lastBackupAt: '2027-01-03T09:00:00+09:00',
  },
  rival: { beastBeaten: true, mode: 'target', targetRounds: 20 },
  workouts: [buildWorkout({ rounds: 13 })],
});

describe.each([
  ['the manifest', (operation, key) => operation === 'getItem' && key.includes('/manifest/')],
  ['the key list', (operation) => operation === 'getAllKeys'],
])('after %s was unreadable and the trainee set up a profile again', (_name, shouldFail) => {
  async function recoverAfterSetup(changeMore = async (_app) => {}) {
    const services = await createServicesWithData(data);
    await (
      await launchStore(services)
    ).saveProfile({ nickname: 'Jordan', weightKg: 80, photoBase64: 'b2xk' });
    await waitForStorage();

    services.keyValue.shouldFail = shouldFail;
    const app = await launchStore(services);
    app.updateSettings({ onboardingDone: true });
    await app.saveProfile({ nickname: 'Jo', weightKg: null });
    await changeMore(app);
    await waitForStorage();

    services.keyValue.shouldFail = () => false;
    return launchStore(services);
  }

  test('the stored settings return', async () => {
    expect((await recoverAfterSetup()).getState().data.settings).toEqual(data.settings);
  });

  test('the stored target returns', async () => {
    expect(
      (await recoverAfterSetup((app) => completeWorkout(app, 14))).getState().data.rival,
    ).toEqual(data.rival);
  });

  test('the stored weight and photo return beside the new nickname', async () => {
    const app = await recoverAfterSetup();
    const { nickname, weightKg, photoUri } = app.getState().data.profile;

    expect([nickname, weightKg, await app.services.photoStore.readPhoto(photoUri)]).toEqual([
      'Jo',
      80,
      'b2xk',
    ]);
  });

  test('a setting chosen in the meantime stays', async () => {
    const app = await recoverAfterSetup(async ({ updateSettings }) =>
      updateSettings({ theme: 'light' }),
    );

    expect(app.getState().data.settings).toEqual({ ...data.settings, theme: 'light' });
  });

  test('a setting can be reset to its default afterwards', async () => {
    const app = await recoverAfterSetup();

    app.updateSettings({ theme: 'system' });
    await waitForStorage();

    expect((await launchStore(app.services)).getState().data.settings.theme).toBe('system');
  });
});

test('a manifest that stays damaged does not undo later changes to its readable fields', async () => {
  const services = await createServicesWithData(data);
  const [key] = findStoredKeys(services, 'manifest');
  services.keyValue.values.set(key, services.keyValue.values.get(key).replace('"Jordan"', '7'));
  const app = await launchStore(services);

  app.updateSettings({ theme: 'system' });
  app.adjustScore(data.workouts[0].id, { rounds: 9, partialReps: 0 });
  await waitForStorage();

  expect((await launchStore(services)).getState().data).toEqual(app.getState().data);
});
