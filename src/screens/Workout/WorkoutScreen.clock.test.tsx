import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressTestId,
  readStoredData,
  restartApp,
  skipTime,
  suspendApp,
} from '../../../test/appDriver';
import { buildRoundTimes } from '../../../test/builders';
import { launchWorkout } from '../../../test/workoutDriver';

function expectTimer(text: string) {
  expect(screen.getByTestId('workout-timer')).toHaveTextContent(text);
}

test('the timer changes on its own second boundary', async () => {
  await launchWorkout({ elapsedSec: 10.6 });

  await advanceTime(0.39);
  expectTimer('19:50');
  await advanceTime(0.02);
  expectTimer('19:49');
});

test('time while the phone is locked counts, and shows at once', async () => {
  const services = await launchWorkout({ elapsedSec: 300 });

  await suspendApp(services, 180);

  expectTimer('12:00');
});

test('unlocking after the end stores one record of 1200 s', async () => {
  const services = await launchWorkout();

  await suspendApp(services, 25 * 60);

  expect(screen.queryByTestId('workout-timer')).not.toBeOnTheScreen();
  expect((await readStoredData(services)).workouts).toMatchObject([
    { completed: true, durationSec: 1200 },
  ]);
});

test('late ticks do not slow the timer', async () => {
  const services = await launchWorkout();

  for (let tickCount = 0; tickCount < 10; tickCount += 1) {
    services.clock.jump(0.3);
    await advanceTime(1);
  }
  await advanceTime(1);

  expectTimer('19:46');
});

test('a tap at 1200.4 s that precedes the late tick is ignored', async () => {
  const services = await launchWorkout({ elapsedSec: 1199, roundTimes: [90] });

  services.clock.jump(1.4);
  await pressTestId('workout-add-round');

  expect((await readStoredData(services)).workouts).toMatchObject([
    { rounds: 1, durationSec: 1200 },
  ]);
});

test('the timer neither rises nor freezes when the clock moves back', async () => {
  const services = await launchWorkout({ elapsedSec: 300 });

  services.clock.jump(-3600);
  await advanceTime(1);
  expectTimer('15:00');
  await advanceTime(2);
  expectTimer('14:58');
});

test('entering the background stores the elapsed time', async () => {
  const services = await launchWorkout();
  await skipTime(services, 300);

  await act(async () => services.lifecycle.isForeground.setValue(false));
  await restartApp(services, -3600);

  expectTimer('15:00');
});

describe('after the process is killed', () => {
  async function killAtSevenRoundsPlusFive() {
    const services = await launchWorkout({ elapsedSec: 540, roundTimes: buildRoundTimes(7, 75) });
    await pressTestId('workout-add-movement');
    await restartApp(services, 60);
  }

  test('the score returns and the time away counts', async () => {
    await killAtSevenRoundsPlusFive();

    expect(screen.getByTestId('workout-rounds')).toHaveTextContent('7+5');
    expectTimer('10:00');
  });

  test('Undo removes the last tap', async () => {
    await killAtSevenRoundsPlusFive();

    await pressTestId('workout-undo');

    expect(screen.getByTestId('workout-rounds')).toHaveTextContent('7');
  });

  test('a paused workout is still paused', async () => {
    const services = await launchWorkout({ elapsedSec: 300 });
    await pressTestId('workout-pause');

    await restartApp(services, 3600);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expectTimer('15:00');
  });

  test('reopening the next day stores one record on the original date', async () => {
    const services = await launchWorkout();

    await restartApp(services, 24 * 3600);

    expect((await readStoredData(services)).workouts).toMatchObject([
      { startedAt: '2027-01-10T10:00:00+09:00', completed: true },
    ]);
  });
});

test('paused time is excluded', async () => {
  const services = await launchWorkout({ elapsedSec: 300 });

  await pressTestId('workout-pause');
  await skipTime(services, 120);
  await pressTestId('workout-pause');
  await advanceTime(1);

  expectTimer('14:59');
});

test('0:00 closes the End early dialog and stores one completed record', async () => {
  const services = await launchWorkout({ elapsedSec: 1198 });
  await pressTestId('workout-end');

  await advanceTime(2);

  expect(screen.queryByText('End this workout early?')).not.toBeOnTheScreen();
  expect((await readStoredData(services)).workouts).toMatchObject([{ completed: true }]);
});

test('a tick renders only the timer and the gauge', async () => {
  await launchWorkout({ elapsedSec: 300, roundTimes: [90, 180] });
  // Lets the navigator's opening transition finish.
  await advanceTime(1);
  // An element that rendered again has a new props object.
  const getElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(getElements().map((element) => element.props));

  await advanceTime(1);

  const regionProps = ['workout-timer', 'workout-gauge'].flatMap((testId) =>
    screen.UNSAFE_root.findAllByProps({ testID: testId })
      .flatMap((region) => region.findAll(() => true))
      .map((element) => element.props),
  );
  const renderedProps = getElements()
    .map((element) => element.props)
    .filter((props) => !previousProps.has(props));
  expectTimer('14:58');
  expect(renderedProps.filter((props) => !regionProps.includes(props))).toHaveLength(0);
});

test('a tick writes nothing to storage', async () => {
  const services = await launchWorkout();
  const storedValues = new Map(services.keyValue.values);

  await advanceTime(3);

  expect(services.keyValue.values).toEqual(storedValues);
});
