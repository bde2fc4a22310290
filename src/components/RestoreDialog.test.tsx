import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressTestId,
  readStoredData,
  restartApp,
  setPickedFile,
} from '../../test/appDriver';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../test/builders';
import { ENCODED_PHOTO, type FakeServices } from '../../test/fakes/fakeServices';
import { serializeBackup } from '../storage/backup';

const EXPORTED_AT = '2027-01-03T09:00:00+09:00';
const currentData = buildData({ workouts: [buildWorkout()] });
const backupData = buildData({
  profile: { nickname: 'Sam' },
  workouts: buildDailyWorkouts([{}, {}, { rounds: 13 }]),
});
const backupText = serializeBackup(backupData, null, EXPORTED_AT);
const backupTextWithPhoto = serializeBackup(backupData, 'cGhvdG8=', EXPORTED_AT);

async function openSettings() {
  const services = await launchApp({ data: currentData });
  await pressTestId('tab-settings');
  return services;
}

async function pickFile(services: FakeServices, text: string, testId = 'settings-restore') {
  setPickedFile(services, text);
  await pressTestId(testId);
}

describe('a valid backup', () => {
  test("is confirmed with the backup's date and both workout counts", async () => {
    await pickFile(await openSettings(), backupText);

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Backup of 3 Jan 2027\s*3 workouts\s*On this phone now\s*1 workout/,
    );
  });

  test('changes nothing when cancelled', async () => {
    const services = await openSettings();
    await pickFile(services, backupText);

    await pressTestId('dialog-cancel');

    expect(await readStoredData(services)).toEqual(currentData);
  });

  test('replaces the data and shows "Backup restored"', async () => {
    const services = await openSettings();
    await pickFile(services, backupText);

    await pressTestId('dialog-confirm');

    expect(await readStoredData(services)).toEqual(backupData);
    expect(screen.getByText('This phone now has 3 workouts.')).toBeOnTheScreen();
  });

  test('restored from the guide, is acknowledged over Home', async () => {
    await pickFile(await launchApp(), backupText, 'guide-restore');
    await pressTestId('dialog-confirm');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByText('Ready, Sam?')).toBeOnTheScreen();
  });

  test('shows progress and cannot be confirmed twice', async () => {
    const services = await openSettings();
    services.photoPicker.encodePhoto.mockReturnValue(new Promise(() => undefined));
    await pickFile(services, backupTextWithPhoto);

    await pressTestId('dialog-confirm');
    await pressTestId('dialog-confirm');

    expect(screen.getByTestId('dialog-confirm')).toBeBusy();
    expect(services.photoPicker.encodePhoto).toHaveBeenCalledTimes(1);
  });

  test('shows no success dialog when the write fails', async () => {
    const services = await openSettings();
    services.keyValue.shouldFail = (operation) => operation === 'setItem';
    await pickFile(services, backupText);

    await pressTestId('dialog-confirm');

    expect(screen.queryByText('Backup restored')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe("a backup's photo", () => {
  test('of 6 MB is stored re-encoded and loads after a restart', async () => {
    const services = await openSettings();
    await pickFile(services, serializeBackup(backupData, 'A'.repeat(8_000_000), EXPORTED_AT));

    await pressTestId('dialog-confirm');
    await restartApp(services);

    expect([...services.photoStore.files]).toEqual([['photo-1.jpg', ENCODED_PHOTO]]);
    expect(screen.getByTestId('trainee-photo', { includeHiddenElements: true })).toHaveProp(
      'source',
      {
        uri: services.photoStore.getPhotoUri('photo-1.jpg'),
      },
    );
  });

  test.each(['https://example.com/a.jpg', 'file:///a.jpg'])('at %s is not loaded', async (uri) => {
    const services = await openSettings();
    await pickFile(services, backupText.replace('"photoUri":null', `"photoUri":"${uri}"`));

    await pressTestId('dialog-confirm');

    expect(await readStoredData(services)).toEqual(backupData);
    expect(services.photoPicker.encodePhoto).not.toHaveBeenCalled();
  });

  test('that cannot be decoded is left out, with a message', async () => {
    const services = await openSettings();
    services.photoPicker.encodePhoto.mockRejectedValue(new Error('Simulated failure'));
    await pickFile(services, backupTextWithPhoto);

    await pressTestId('dialog-confirm');

    expect(await readStoredData(services)).toEqual(backupData);
    expect(screen.getByText(/The photo couldn’t be read/)).toBeOnTheScreen();
  });

  test('that cannot be written leaves the current data', async () => {
    const services = await openSettings();
    services.photoStore.shouldFail = (operation) => operation === 'savePhoto';
    await pickFile(services, backupTextWithPhoto);

    await pressTestId('dialog-confirm');

    expect(await readStoredData(services)).toEqual(currentData);
    expect(screen.getByText('The backup wasn’t restored')).toBeOnTheScreen();
  });
});

describe('a refusal', () => {
  test.each([
    [/damaged or cut off/, backupText.slice(0, -10)],
    [/made by a newer version/, '{"schemaVersion":2}'],
    [/Workout 1 .*: extra reps/, backupText.replace('"partialReps":0', '"partialReps":30')],
    [/rival and target \(targetRounds\)/, backupText.replace('"mode":"best"', '"mode":"target"')],
  ])('names its cause as %s and changes nothing', async (expectedCause, text) => {
    const services = await openSettings();

    await pickFile(services, text);

    expect(screen.getByLabelText('This backup can’t be read')).toHaveTextContent(expectedCause);
    expect(await readStoredData(services)).toEqual(currentData);
  });

  test('by size comes before the file is read', async () => {
    const services = await openSettings();
    const { readBytes } = setPickedFile(services, '', { sizeBytes: 200_000_000 });

    await pressTestId('settings-restore');

    expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('says when the file cannot be opened', async () => {
    const services = await openSettings();
    const readBytes = jest.fn().mockRejectedValue(new Error('Simulated failure'));
    setPickedFile(services, '', { sizeBytes: null, readBytes });

    await pressTestId('settings-restore');

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

test('a cancelled picker shows no message', async () => {
  await openSettings();

  await pressTestId('settings-restore');

  expect(screen.queryByTestId('dialog-confirm')).not.toBeOnTheScreen();
});

test('a picked file is released after a refusal too', async () => {
  const { releaseFile } = setPickedFile(await openSettings(), '', { sizeBytes: 200_000_000 });

  await pressTestId('settings-restore');

  expect(releaseFile).toHaveBeenCalled();
});
