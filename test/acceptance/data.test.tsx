import { screen, within } from '@testing-library/react-native';
import { darkPalette } from '../../src/theme/palettes';
import {
  launchApp,
  press,
  pressButton,
  pressTestId,
  readStoredData,
  restartApp,
  setPickedFile,
} from '../appDriver';
import { buildDailyWorkouts, buildData, buildWorkout } from '../builders';
import { createFakeServices, ENCODED_PHOTO } from '../fakes/fakeServices';

async function launchWithPhoto(workouts) {
  const services = createFakeServices();
  const photoUri = await services.photoStore.savePhoto(ENCODED_PHOTO);
  return launchApp({
    services,
    data: buildData({ profile: { nickname: '철수💪', photoUri }, workouts }),
  });
}

test('8. deleting the 13-round workout makes the best and the rival 10', async () => {
  await launchApp({
    data: buildData({ workouts: buildDailyWorkouts([{ rounds: 10 }, { rounds: 13 }]) }),
  });

  await pressTestId('tab-history');
  await pressButton(/13 rounds/);
  await pressTestId('detail-delete');
  await pressTestId('dialog-confirm');

  await pressTestId('tab-stats');
  expect(screen.getByRole('button', { name: /^Most rounds, 10 rounds/ })).toBeOnTheScreen();
  await pressTestId('tab-home');
  expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('10');
});

test('9. a backup brings back the workouts, the profile and the achievements after Delete all data', async () => {
  const services = await launchWithPhoto(
    buildDailyWorkouts([{ rounds: 10 }, { rounds: 12 }, { rounds: 13 }]),
  );
  const { workouts, achievements, profile } = await readStoredData(services);

  await pressTestId('tab-settings');
  await pressTestId('settings-backup');
  await pressTestId('settings-delete-all');
  await pressTestId('dialog-confirm');
  expect(services.keyValue.values.size).toBe(0);
  setPickedFile(services, services.sharing.shareText.mock.lastCall[0].text);
  await pressTestId('guide-restore');
  await pressTestId('dialog-confirm');
  await pressButton('OK');

  const restored = await readStoredData(services);
  expect(restored).toMatchObject({
    workouts,
    achievements,
    profile: { ...profile, photoUri: expect.any(String) },
  });
  expect(await services.photoStore.readPhoto(restored.profile.photoUri)).toBe(ENCODED_PHOTO);
  await pressTestId('tab-history');
  expect(screen.getAllByTestId('history-row')).toHaveLength(3);
});

test('10. a malformed backup shows an error and changes nothing', async () => {
  const services = await launchWithPhoto([buildWorkout()]);
  const storedValues = new Map(services.keyValue.values);
  setPickedFile(services, '{"schemaVersion":1,"workouts":[');

  await pressTestId('tab-settings');
  await pressTestId('settings-restore');

  expect(screen.getByText(/This backup can.t be read/)).toBeOnTheScreen();
  expect(services.keyValue.values).toEqual(storedValues);
});

describe('11. Korean and the dark theme', () => {
  const TAB_HEADINGS = {
    history: '기록',
    stats: '통계',
    home: 'Jordan 님, 준비됐나요?',
    achievements: '업적',
    settings: '설정',
  };

  async function switchToKoreanAndDark() {
    const services = await launchApp({ data: buildData({ workouts: [buildWorkout()] }) });
    await pressTestId('tab-settings');
    await press(screen.getByRole('radio', { name: 'Dark' }));
    await press(screen.getByRole('radio', { name: '한국어' }));
    return services;
  }

  async function expectKoreanAndDarkTabs() {
    for (const [tab, name] of Object.entries(TAB_HEADINGS)) {
      await pressTestId(`tab-${tab}`);
      expect(screen.getByRole('heading', { name })).toHaveStyle({ color: darkPalette.text });
    }
  }

  test('apply at once', async () => {
    await switchToKoreanAndDark();

    await expectKoreanAndDarkTabs();
  });

  test('persist after a restart', async () => {
    await restartApp(await switchToKoreanAndDark());

    await expectKoreanAndDarkTabs();
  });
});

test('12. sharing from History with the photo off shares a card without it', async () => {
  const services = await launchWithPhoto([buildWorkout()]);
  const queryExportedPhoto = () =>
    within(screen.getByTestId('share-card-export', { includeHiddenElements: true })).queryByTestId(
      'trainee-photo',
      { includeHiddenElements: true },
    );

  await pressTestId('tab-history');
  await pressTestId('history-row');
  await press(screen.getAllByRole('button', { name: 'Share' })[0]);
  expect(queryExportedPhoto()).not.toBeNull();
  await press(screen.getByRole('switch', { name: /Show my photo/ }));
  await pressButton('Share');

  expect(queryExportedPhoto()).toBeNull();
  expect(services.sharing.shareImage).toHaveBeenCalledTimes(1);
});
