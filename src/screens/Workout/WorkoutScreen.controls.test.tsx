import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  pressTestId,
  readStoredData,
  resizeViewport,
} from '../../../test/appDriver';
import { launchWorkout } from '../../../test/workoutDriver';

const DIALOG_TITLE = 'End this workout early?';

function expectScore(text: string) {
  expect(screen.getByTestId('workout-rounds')).toHaveTextContent(text);
}

test('+Round adds a round and resets the partial reps', async () => {
  await launchWorkout({ elapsedSec: 150, roundTimes: [90], movementCount: 2 });

  await pressTestId('workout-add-round');

  expectScore('2');
});

test('the movement steps add 5, 10 and 15 reps in order', async () => {
  await launchWorkout();

  await pressButton(/Pull-ups/);
  expectScore('0+5');
  await pressButton(/Push-ups/);
  expectScore('0+15');
  await pressButton(/Squats/);
  expectScore('1');
});

test('taps that arrive before a render all count', async () => {
  await launchWorkout();
  const button = screen.getByTestId('workout-add-round');

  await act(async () => {
    for (let tapCount = 0; tapCount < 13; tapCount += 1) fireEvent.press(button);
  });

  expectScore('13');
});

test('Undo of +Round restores the partial reps', async () => {
  await launchWorkout({ elapsedSec: 60, movementCount: 2 });
  await pressTestId('workout-add-round');

  await pressTestId('workout-undo');

  expectScore('0+15');
});

test('Undo is disabled once every tap is undone', async () => {
  await launchWorkout({ elapsedSec: 100, roundTimes: [90] });

  await pressTestId('workout-undo');

  expect(screen.getByTestId('workout-undo')).toBeDisabled();
});

describe('while paused', () => {
  async function launchPaused() {
    const services = await launchWorkout({ elapsedSec: 200, roundTimes: [90, 180] });
    await pressButton('Pause');
    return services;
  }

  test('logging is disabled', async () => {
    await launchPaused();

    expect(screen.getByTestId('workout-add-round')).toBeDisabled();
    expect(screen.getByTestId('workout-add-movement')).toBeDisabled();
  });

  test('Undo works', async () => {
    await launchPaused();

    await pressTestId('workout-undo');

    expectScore('1');
  });

  test('Resume enables logging again', async () => {
    await launchPaused();

    await pressButton('Resume');
    await pressTestId('workout-add-round');

    expectScore('3');
  });

  test('End early stores the workout as not completed', async () => {
    const services = await launchPaused();

    await pressButton('End early');
    await pressButton('End workout');

    expect((await readStoredData(services)).workouts).toMatchObject([
      { completed: false, rounds: 2, durationSec: 200, verdict: 'chase' },
    ]);
  });
});

test('the clock runs on when End early is declined', async () => {
  await launchWorkout();

  await pressButton('End early');
  await advanceTime(2);
  await pressButton('Keep going');

  expect(screen.getByTestId('workout-timer')).toHaveTextContent('19:58');
});

test('system back opens the End early dialog', async () => {
  await launchWorkout();

  await pressSystemBack();

  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test('a second system back closes the dialog and stays on Workout', async () => {
  await launchWorkout();

  await pressSystemBack();
  await pressSystemBack();

  expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByTestId('workout-timer')).toBeOnTheScreen();
});

test('rotation keeps the score and the time', async () => {
  await launchWorkout({ elapsedSec: 200, roundTimes: [90, 180], movementCount: 1 });

  resizeViewport(844, 390);
  await advanceTime(1);

  expectScore('2+5');
  expect(screen.getByTestId('workout-timer')).toHaveTextContent('16:39');
});

test('rotation keeps the End early dialog open', async () => {
  await launchWorkout();
  const viewport = screen.getByTestId('viewport');
  await pressButton('End early');

  fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 844, height: 390 } } });

  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test('the display stays on until the workout ends', async () => {
  const services = await launchWorkout({ elapsedSec: 1199 });

  await advanceTime(1);

  expect(services.display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
