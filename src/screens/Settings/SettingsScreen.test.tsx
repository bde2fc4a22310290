import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  press,
  pressTestId,
  readStoredData,
  restartApp,
} from '../../../test/appDriver';
import { buildDailyWorkouts, buildData } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/fakeServices';
import { MAX_BACKUP_BYTES } from '../../storage/backup';

const data = buildData({ workouts: buildDailyWorkouts([{ rounds: 10 }, { rounds: 13 }]) });

async function openSettings(initialData = data, services?: FakeServices) {
  const launchedServices = await launchApp({ data: initialData, services });
  await pressTestId('tab-settings');
  return launchedServices;
}

async function openSettingsWithPhoto(photoBase64: string) {
  const services = createFakeServices();
  const photoUri = await services.photoStore.savePhoto(photoBase64);
  return openSettings(buildData({ profile: { photoUri } }), services);
}

async function selectOption(groupName: string, name: string) {
  await press(within(screen.getByLabelText(groupName)).getByRole('radio', { name }));
}

describe('preferences', () => {
  test('a language applies at once', async () => {
    await openSettings();

    await selectOption('Language', '한국어');

    expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });

  test("the system language follows the phone's", async () => {
    const services = await openSettings();

    await act(async () => services.locale.systemLanguage.setValue('ko'));

    expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });

  test('a theme is kept after a restart', async () => {
    const services = await openSettings();
    await selectOption('Theme', 'Dark');

    await restartApp(services);
    await pressTestId('tab-settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('the weight is shown in the chosen unit', async () => {
    await openSettings();

    await selectOption('Weight unit', 'lb');

    expect(screen.getByText('176.4 lb · Edit profile')).toBeOnTheScreen();
  });

  test.each([
    [/Sounds/, 'soundEnabled'],
    [/Vibration/, 'hapticsEnabled'],
  ] as const)('the %s switch stores %s', async (name, setting) => {
    const services = await openSettings();

    await press(screen.getByRole('switch', { name }));

    expect((await readStoredData(services)).settings[setting]).toBe(false);
  });
});

describe('Back up', () => {
  test('shares a dated JSON file with the photo embedded', async () => {
    const services = await openSettingsWithPhoto('cGhvdG8=');

    await pressTestId('settings-backup');

    expect(services.sharing.shareText).toHaveBeenCalledWith({
      fileName: 'outround-backup-2027-01-10.json',
      mimeType: 'application/json',
      text: expect.stringContaining('"photoUri":"data:image/jpeg;base64,cGhvdG8="'),
    });
  });

  test('shows the date of the last backup', async () => {
    await openSettings();

    await pressTestId('settings-backup');

    expect(screen.getByText(/^Last made 10 Jan\./)).toBeOnTheScreen();
  });

  test('names the year of a backup from an earlier one', async () => {
    await openSettings(buildData({ settings: { lastBackupAt: '2026-01-10T09:00:00+09:00' } }));

    expect(screen.getByText(/^Last made 10 Jan 2026\./)).toBeOnTheScreen();
  });

  test('shows progress and starts once for a double tap', async () => {
    const services = await openSettings();
    services.sharing.shareText.mockReturnValue(new Promise(() => undefined));
    const row = screen.getByTestId('settings-backup');

    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await advanceTime(0);

    expect(row).toBeBusy();
    expect(services.sharing.shareText).toHaveBeenCalledTimes(1);
  });

  test('does not share a backup that is too large to restore', async () => {
    const services = await openSettingsWithPhoto('A'.repeat(MAX_BACKUP_BYTES));

    await pressTestId('settings-backup');

    expect(screen.getByText(/couldn’t be restored later.*larger than 25 MB/)).toBeOnTheScreen();
    expect(services.sharing.shareText).not.toHaveBeenCalled();
  });

  test('a failed share is shown and does not count as a backup', async () => {
    const services = await openSettings();
    services.sharing.shareText.mockRejectedValue(new Error('Simulated failure'));

    await pressTestId('settings-backup');

    expect(screen.getByText(/couldn’t be created or shared/)).toBeOnTheScreen();
    expect((await readStoredData(services)).settings.lastBackupAt).toBeNull();
  });
});

describe('Export CSV', () => {
  test('shares a dated CSV file', async () => {
    const services = await openSettings();

    await pressTestId('settings-export-csv');

    expect(services.sharing.shareText).toHaveBeenCalledWith({
      fileName: 'outround-workouts-2027-01-10.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('\r\n2027-01-09,18:00,13,'),
    });
  });

  test('shows an error when there are no workouts', async () => {
    await openSettings(buildData());

    await pressTestId('settings-export-csv');

    expect(screen.getByText(/no workouts to export/)).toBeOnTheScreen();
  });
});

test.each(['settings-backup', 'settings-export-csv'])(
  '%s says when sharing is unavailable',
  async (testId) => {
    const services = await openSettings();
    services.sharing.isAvailable.mockResolvedValue(false);

    await pressTestId(testId);

    expect(screen.getByText('Sharing isn’t available on this device.')).toBeOnTheScreen();
  },
);

describe('Delete all data', () => {
  test('Cancel changes nothing', async () => {
    const services = await openSettings();
    await pressTestId('settings-delete-all');

    await pressTestId('dialog-cancel');

    expect(await readStoredData(services)).toEqual(data);
  });

  test('removes the stored values, the photo and the cache', async () => {
    const services = await openSettingsWithPhoto('cGhvdG8=');
    await pressTestId('settings-delete-all');

    await pressTestId('dialog-confirm');

    expect([services.keyValue.values.size, services.photoStore.files.size]).toEqual([0, 0]);
    expect(services.cache.clearCache).toHaveBeenCalled();
  });

  test('leads to the guide, which offers a restore', async () => {
    await openSettings();
    await pressTestId('settings-delete-all');

    await pressTestId('dialog-confirm');

    expect(screen.getByTestId('guide-restore')).toBeOnTheScreen();
  });
});
