import { screen } from '@testing-library/react-native';
import { storeData } from '../dev/samples/storeData';
import { launchApp, pressButton, pressTestId, readStoredData } from '../test/appDriver';
import { buildData, buildSession, buildWorkout } from '../test/builders';
import { createFakeServices } from '../test/fakes/fakeServices';

const READ_NOTICE = /Some saved data couldn’t be read/;
const WRITE_NOTICE = /Your latest changes aren’t saved yet/;

async function launchWithFailingReads() {
  const services = createFakeServices();
  await storeData(services, buildData({ workouts: [buildWorkout({ rounds: 13 })] }));
  services.keyValue.shouldFail = (operation) => operation === 'getItem';
  return launchApp({ services });
}

async function endWorkoutWithFailingWrites() {
  const services = await launchApp({
    data: buildData(),
    session: buildSession({ elapsedSec: 200, roundTimes: [90] }),
  });
  services.keyValue.shouldFail = (operation) => operation === 'setItem';
  await pressTestId('workout-end');
  await pressTestId('dialog-confirm');
  return services;
}

test('the splash screen hides once the data has loaded', async () => {
  const services = await launchApp({ data: buildData() });

  expect(services.appearance.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a failed read shows a notice above the default state', async () => {
  await launchWithFailingReads();

  expect(screen.getByText(READ_NOTICE)).toBeOnTheScreen();
  expect(screen.getByTestId('guide-next')).toBeOnTheScreen();
});

test('Retry after a failed read opens the stored data', async () => {
  const services = await launchWithFailingReads();
  services.keyValue.shouldFail = () => false;

  await pressButton('Retry');

  expect(screen.queryByText(READ_NOTICE)).not.toBeOnTheScreen();
  expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('13');
});

test('the write notice stays while Retry fails', async () => {
  await endWorkoutWithFailingWrites();

  await pressButton('Retry');

  expect(screen.getByText(WRITE_NOTICE)).toBeOnTheScreen();
});

test('a successful Retry stores the workout and clears the write notice', async () => {
  const services = await endWorkoutWithFailingWrites();
  services.keyValue.shouldFail = () => false;

  await pressButton('Retry');

  expect(screen.queryByText(WRITE_NOTICE)).not.toBeOnTheScreen();
  expect((await readStoredData(services)).workouts).toHaveLength(1);
});

test('a render error shows a way back to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const getPhotoUri = jest.spyOn(services.photoStore, 'getPhotoUri').mockImplementation(() => {
    throw new Error('Simulated failure');
  });
  await launchApp({ services, data: buildData({ profile: { photoUri: 'photo.jpg' } }) });
  getPhotoUri.mockRestore();
  consoleError.mockRestore();

  await pressButton('Back to Outround');

  expect(screen.getByTestId('home-start')).toBeOnTheScreen();
});

test('Home is locked to portrait', async () => {
  const services = await launchApp({ data: buildData() });

  expect(services.display.setRotationAllowed).toHaveBeenLastCalledWith(false);
});

test('Countdown can rotate', async () => {
  const services = await launchApp({ data: buildData() });

  await pressTestId('home-start');

  expect(services.display.setRotationAllowed).toHaveBeenLastCalledWith(true);
});

test('a resumed Workout can rotate', async () => {
  const services = await launchApp({ data: buildData(), session: buildSession() });

  expect(services.display.setRotationAllowed).toHaveBeenLastCalledWith(true);
});
