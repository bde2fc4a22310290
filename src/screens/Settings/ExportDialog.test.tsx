import { screen } from '@testing-library/react-native';
import { storeData } from '../../../dev/samples/storeData';
import { launchApp, pressButton, pressTestId, readStoredData } from '../../../test/appDriver';
import { buildData, buildWorkout } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/fakeServices';

async function openSettingsWithUnreadableWorkouts() {
  const services = createFakeServices();
  await storeData(services, buildData({ workouts: [buildWorkout()] }));
  services.keyValue.shouldFail = (operation, key) =>
    operation === 'getItem' && key.includes('/chunk/');
  await launchApp({ services });
  await pressButton('Close');
  await pressTestId('tab-settings');
  return services;
}

test.each(['settings-backup', 'settings-export-csv'])(
  '%s asks before sharing a file that lacks unreadable data',
  async (testId) => {
    const { sharing } = await openSettingsWithUnreadableWorkouts();

    await pressTestId(testId);

    expect(screen.getByText('This file will be incomplete')).toBeOnTheScreen();
    expect(sharing.shareText).not.toHaveBeenCalled();
  },
);

test('an incomplete backup has a name of its own', async () => {
  const { sharing } = await openSettingsWithUnreadableWorkouts();

  await pressTestId('settings-backup');
  await pressTestId('dialog-confirm');

  expect(sharing.shareText.mock.lastCall[0].fileName).toBe(
    'outround-backup-2027-01-10-incomplete.json',
  );
});

test('an incomplete backup does not count as the last backup', async () => {
  const services = await openSettingsWithUnreadableWorkouts();

  await pressTestId('settings-backup');
  await pressTestId('dialog-confirm');

  expect((await readStoredData(services)).settings.lastBackupAt).toBeNull();
});

test('a backup includes workouts that have become readable again', async () => {
  const { keyValue, sharing } = await openSettingsWithUnreadableWorkouts();
  keyValue.shouldFail = () => false;

  await pressTestId('settings-backup');

  expect(JSON.parse(sharing.shareText.mock.lastCall[0].text).workouts).toHaveLength(1);
});
