import { fireEvent, screen } from '@testing-library/react-native';
import { clutchPalette } from '../../src/theme/palettes';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressTestId,
  restartApp,
  skipTime,
} from '../appDriver';
import { buildData, buildWorkout } from '../builders';
import { allowMotion, getTimerScale, launchWorkout } from '../workoutDriver';

const RESULT_ENTRANCE_SEC = 3;

async function startWorkout(data) {
  const services = await launchApp({ data });
  await pressTestId('home-start');
  await advanceTime(10);
  return services;
}

async function logRounds(roundCount) {
  for (let round = 0; round < roundCount; round += 1) await pressTestId('workout-add-round');
}

async function completeWorkout(data, roundCount) {
  const services = await startWorkout(data);
  await logRounds(roundCount);
  await skipTime(services, 1200);
  await advanceTime(RESULT_ENTRANCE_SEC);
  return services;
}

describe('1. first launch', () => {
  test('the guide shows three movement pages, then the profile form', async () => {
    await launchApp();

    expect(screen.getByText('Pull-ups')).toBeOnTheScreen();
    await pressTestId('guide-next');
    expect(screen.getByText('Push-ups')).toBeOnTheScreen();
    await pressTestId('guide-next');
    expect(screen.getByText('Squats')).toBeOnTheScreen();
    await pressTestId('guide-start');
    expect(screen.getByTestId('profile-nickname')).toBeOnTheScreen();
  });

  test('Save is disabled until a nickname is entered', async () => {
    await launchApp();
    for (const testId of ['guide-next', 'guide-next', 'guide-start']) await pressTestId(testId);

    expect(screen.getByTestId('profile-save')).toBeDisabled();
    fireEvent.changeText(screen.getByTestId('profile-nickname'), 'Jordan');
    expect(screen.getByTestId('profile-save')).toBeEnabled();
  });
});

describe('2. timed finish', () => {
  test('the workout starts at 20:00 after a 10-second countdown', async () => {
    await launchApp({ data: buildData() });
    await pressTestId('home-start');

    await advanceTime(9.9);
    expect(screen.queryByTestId('workout-timer')).not.toBeOnTheScreen();
    await advanceTime(0.1);
    expect(screen.getByTestId('workout-timer')).toHaveTextContent('20:00');
  });

  test('Result appears by itself at 0:00', async () => {
    const services = await startWorkout(buildData());

    await skipTime(services, 1199);
    expect(screen.getByTestId('workout-timer')).toHaveTextContent('00:01');
    await advanceTime(1);
    expect(screen.getByTestId('result-verdict')).toBeOnTheScreen();
  });
});

describe('3. clutch at 1:00', () => {
  test('the styling changes', async () => {
    await launchWorkout({ elapsedSec: 1139 });
    expect(screen.getByText('+ Round')).not.toHaveStyle({ color: clutchPalette.onAccent });

    await advanceTime(1);

    expect(screen.getByText('+ Round')).toHaveStyle({ color: clutchPalette.onAccent });
  });

  test('the timer pulses', async () => {
    await allowMotion(await launchWorkout({ elapsedSec: 1139 }));

    await advanceTime(1);
    await advanceTime(0.4);

    expect(getTimerScale()).toBeGreaterThan(1);
  });
});

describe('4. undo', () => {
  test('two undos after three rounds leave one', async () => {
    await startWorkout(buildData());
    await logRounds(3);

    await pressTestId('workout-undo');
    await pressTestId('workout-undo');

    expect(screen.getByTestId('workout-rounds')).toHaveTextContent('1');
  });

  test('Undo is disabled once every tap is undone', async () => {
    await startWorkout(buildData());
    await logRounds(1);

    await pressTestId('workout-undo');

    expect(screen.getByTestId('workout-undo')).toBeDisabled();
  });
});

describe('5. beating the Beast with 13 rounds', () => {
  test('the verdict is Win under the Rival unlocked prompt', async () => {
    await completeWorkout(buildData(), 13);

    expect(screen.getByText('Rival unlocked')).toBeOnTheScreen();
    await pressButton('Later');
    expect(screen.getByTestId('result-verdict')).toHaveTextContent(/^win$/i);
  });

  test('Home shows the personal rival at 13, also after a restart', async () => {
    const services = await completeWorkout(buildData(), 13);
    await pressButton('Later');

    await pressTestId('result-home');
    expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('13');
    await restartApp(services);
    expect(screen.getByText('Personal rival')).toBeOnTheScreen();
    expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('13');
  });
});

describe('6. 13 rounds against a rival of 13', () => {
  const data = buildData({ workouts: [buildWorkout({ rounds: 13 })] });

  test('the verdict is Tie', async () => {
    await completeWorkout(data, 13);

    expect(screen.getByTestId('result-verdict')).toHaveTextContent(/^tie$/i);
  });

  test('the hidden tie achievement is revealed', async () => {
    await completeWorkout(data, 13);

    await pressTestId('result-home');
    await pressTestId('tab-achievements');

    expect(screen.getByText('Dead heat')).toBeOnTheScreen();
  });
});

test('7. a full workout at 80 kg shows 213 kcal as an estimate', async () => {
  await completeWorkout(buildData({ profile: { weightKg: 80 } }), 5);

  expect(screen.getByTestId('result-calories')).toHaveTextContent(/213.*estimated/);
});
