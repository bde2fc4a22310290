import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressSystemBack,
  pressTestId,
  resizeViewport,
  restartApp,
  suspendApp,
} from '../../../test/appDriver';
import { buildData, buildWorkout } from '../../../test/builders';
import { getPlayedSounds } from '../../../test/workoutDriver';

async function openCountdown(data = buildData()) {
  const services = await launchApp({ data });
  await pressTestId('home-start');
  return services;
}

function expectHomeWithoutWorkout() {
  expect(screen.getByTestId('home-start')).toBeOnTheScreen();
  expect(screen.queryByTestId('workout-timer')).not.toBeOnTheScreen();
}

test('counts from 10 to 1', async () => {
  await openCountdown();

  for (let remainingSec = 10; remainingSec >= 1; remainingSec -= 1) {
    expect(screen.getByRole('timer')).toHaveTextContent(String(remainingSec));
    await advanceTime(1);
  }
});

test('the workout starts at 20:00 after ten seconds', async () => {
  await openCountdown();

  await advanceTime(10);

  expect(screen.getByTestId('workout-timer')).toHaveTextContent('20:00');
});

test('introduces both competitors with their scores', async () => {
  await openCountdown(buildData({ workouts: [buildWorkout({ rounds: 11, partialReps: 15 })] }));

  expect(screen.getByText('best 11 +15')).toBeOnTheScreen();
  expect(screen.getByText('12 rounds')).toBeOnTheScreen();
});

test('shows the round time that beats the rival', async () => {
  await openCountdown();

  expect(screen.getByText('1:32 per round to win')).toBeOnTheScreen();
});

test('is silent until three seconds are left', async () => {
  const services = await openCountdown();

  await advanceTime(6.9);

  expect(getPlayedSounds(services)).toEqual([]);
  expect(services.haptics.playHaptic).not.toHaveBeenCalled();
});

test('the last three seconds have a tick and a haptic each', async () => {
  const services = await openCountdown();

  await advanceTime(9.9);

  expect(getPlayedSounds(services)).toEqual(['tick', 'tick', 'tick']);
  expect(services.haptics.playHaptic).toHaveBeenCalledTimes(3);
});

test('the start sound plays once, and not again after a restart', async () => {
  const services = await openCountdown();
  await advanceTime(10);

  await restartApp(services);
  await advanceTime(1);

  expect(getPlayedSounds(services)).toEqual(['tick', 'tick', 'tick', 'start']);
});

test('loads the sounds before the first one is due', async () => {
  const services = await openCountdown();

  expect(services.sound.preloadSounds).toHaveBeenCalled();
});

test('follows the wall clock when a tick is late', async () => {
  const services = await openCountdown();

  services.clock.jump(4);
  await advanceTime(1);

  expect(screen.getByRole('timer')).toHaveTextContent('5');
});

test('continues when the clock moves back', async () => {
  const services = await openCountdown();

  services.clock.jump(-3600);
  await advanceTime(3);

  expect(screen.getByRole('timer')).toHaveTextContent('8');
});

test('rotation does not restart it', async () => {
  await openCountdown();
  await advanceTime(4);

  resizeViewport(844, 390);
  await advanceTime(1);

  expect(screen.getByRole('timer')).toHaveTextContent('5');
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['system back', pressSystemBack],
])(
  '%s just before the start prevents the workout, during the transition too',
  async (_, cancel) => {
    const services = await openCountdown();
    await act(async () => services.accessibility.isReduceMotionEnabled.setValue(false));
    await advanceTime(9.99);

    await cancel();
    await advanceTime(2);

    expectHomeWithoutWorkout();
  },
);

test('leaving the app cancels it', async () => {
  const services = await openCountdown();

  await suspendApp(services, 30);
  await advanceTime(11);

  expectHomeWithoutWorkout();
});

test('keeps the display on until it is cancelled', async () => {
  const services = await openCountdown();

  await pressButton('Cancel');

  expect(services.display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('the display stays on when the workout starts', async () => {
  const services = await openCountdown();

  await advanceTime(10);

  expect(services.display.setKeepAwake).toHaveBeenLastCalledWith(true);
});
