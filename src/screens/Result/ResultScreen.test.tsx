import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, pressTestId } from '../../../test/appDriver';
import { buildDailyWorkouts, buildData, buildSession, buildWorkout } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { launchInteractiveResult, launchResult } from '../../../test/resultDriver';

async function endWorkoutEarly() {
  const session = buildSession({ elapsedSec: 500, roundTimes: [110, 235, 370] });
  await launchApp({ data: buildData({ workouts: [buildWorkout({ rounds: 2 })] }), session });
  await pressTestId('workout-end');
  await pressTestId('dialog-confirm');
}

async function adjustRounds(direction: 'Increase' | 'Decrease') {
  await pressButton('Adjust score');
  await pressButton(`${direction} Rounds`);
  await pressButton('Save');
}

describe('the verdict', () => {
  test.each([
    [14, 'Win', 'You beat the Beast by 2 rounds'],
    [12, 'Tie', 'Level on rounds, 25 reps short of a win'],
    [11, 'Chase', 'The Beast leads by 1 round'],
  ])('of %i rounds plus 5 reps against the Beast is %s', async (rounds, verdict, summary) => {
    await launchResult({ rounds, movementCount: 1 });

    expect(screen.getByTestId('result-verdict')).toHaveTextContent(verdict);
    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test('of a workout that ended early shows "Ended early"', async () => {
    await endWorkoutEarly();

    expect(screen.getByText('Ended early')).toBeOnTheScreen();
    expect(screen.getByText(/You stopped after 8:20/)).toBeOnTheScreen();
  });

  test('sounds once, after the time-up tone', async () => {
    const { sound } = await launchResult({ rounds: 12 });
    await advanceTime(0.9);
    expect(sound.playSound).not.toHaveBeenCalledWith('tie');

    await advanceTime(5);

    expect(sound.playSound.mock.calls.filter(([name]) => name === 'tie')).toHaveLength(1);
  });

  test('is announced with the score', async () => {
    const { accessibility } = await launchInteractiveResult({ rounds: 11, movementCount: 2 });

    expect(accessibility.announce).toHaveBeenCalledWith(
      'Chase. 11 rounds plus 15 reps. The Beast leads by 1 round',
    );
  });
});

describe('the score of a win', () => {
  test('counts up', async () => {
    const services = createFakeServices();
    services.accessibility.isReduceMotionEnabled.setValue(false);
    await launchResult({ rounds: 14, movementCount: 1, services });
    expect(screen.getByTestId('result-score')).toHaveTextContent('0');

    await advanceTime(1);

    expect(screen.getByTestId('result-score')).toHaveTextContent('14+5');
  });

  test('is final at once under Reduce Motion', async () => {
    await launchResult({ rounds: 14, movementCount: 1 });

    expect(screen.getByTestId('result-score')).toHaveTextContent('14+5');
  });
});

describe('progress', () => {
  test.each([
    [11, '+30 reps, new best'],
    [10, '300 reps, equal to your best'],
    [8, '60 reps short of your best'],
  ])('of %i rounds after a best of 10 reads "%s"', async (rounds, label) => {
    await launchResult({ rounds, data: buildData({ workouts: [buildWorkout({ rounds: 10 })] }) });

    expect(screen.getByTestId('result-progress')).toHaveAccessibleName(label);
  });

  test('below the best includes the gain on the previous workout', async () => {
    const workouts = buildDailyWorkouts([{ rounds: 10 }, { rounds: 6 }]);

    await launchResult({ rounds: 7, data: buildData({ workouts }) });

    expect(screen.getByText('30 reps more than your last full workout')).toBeOnTheScreen();
  });

  test('of a workout that ended early is never a best', async () => {
    await endWorkoutEarly();

    expect(screen.getByTestId('result-progress')).toHaveAccessibleName(
      '90 reps, not counted as a best',
    );
  });
});

test('every new achievement is named', async () => {
  await launchResult({ rounds: 13 });

  for (const name of ['First step', 'Beast slayer', '10 rounds', 'Photo finish']) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});

test('an earlier achievement is not new', async () => {
  await launchResult({ rounds: 10, data: buildData({ workouts: [buildWorkout({ rounds: 10 })] }) });

  expect(screen.queryByText(/new achievement/i)).not.toBeOnTheScreen();
});

describe('with a beaten target', () => {
  const data = buildData({ rival: { beastBeaten: true, mode: 'target', targetRounds: 14 } });

  test('a new target can be set', async () => {
    await launchInteractiveResult({ rounds: 15, data });

    await pressButton(/Set a new target/);

    expect(screen.getByLabelText('Target rounds')).toHaveAccessibilityValue({ now: 16 });
  });

  test('every control is disabled during the first second', async () => {
    await launchResult({ rounds: 15, data });

    await advanceTime(0.99);

    expect(screen.getAllByRole('button', { disabled: true })).toEqual(
      screen.getAllByRole('button'),
    );
  });
});

test('Home leaves Result', async () => {
  await launchInteractiveResult({ rounds: 10 });

  await pressTestId('result-home');

  expect(screen.getByTestId('home-start')).toBeOnTheScreen();
});

describe('the "Rival unlocked" prompt', () => {
  test('waits for the verdict', async () => {
    await launchInteractiveResult({ rounds: 13 });

    expect(screen.queryByText('Rival unlocked')).not.toBeOnTheScreen();
  });

  test('names the rounds of the new rival', async () => {
    await launchResult({ rounds: 13 });

    await advanceTime(2);

    expect(screen.getByText(/your own best: 13 rounds/)).toBeOnTheScreen();
  });

  test('leads to Target and stays closed afterwards', async () => {
    await launchResult({ rounds: 13 });
    await advanceTime(2);

    await pressButton('Set target');
    await pressButton('Race my best');

    expect(screen.getByTestId('result-verdict')).toBeOnTheScreen();
    expect(screen.queryByText('Rival unlocked')).not.toBeOnTheScreen();
  });

  test('does not open over the share card', async () => {
    await launchInteractiveResult({ rounds: 13 });

    await pressButton('Share card');
    await advanceTime(2);

    expect(screen.queryByText('Rival unlocked')).not.toBeOnTheScreen();
  });

  test('does not open for a later win', async () => {
    await launchResult({
      rounds: 15,
      data: buildData({ workouts: [buildWorkout({ rounds: 13 })] }),
    });

    await advanceTime(3);

    expect(screen.queryByText('Rival unlocked')).not.toBeOnTheScreen();
  });

  test('opens when an adjustment beats the Beast', async () => {
    await launchResult({ rounds: 12 });
    await advanceTime(3);

    await adjustRounds('Increase');

    expect(screen.getByText('Rival unlocked')).toBeOnTheScreen();
  });
});

test('the verdict and the achievements follow an adjustment', async () => {
  await launchResult({ rounds: 13 });
  await advanceTime(2);
  await pressButton('Later');

  await adjustRounds('Decrease');

  expect(screen.getByTestId('result-verdict')).toHaveTextContent('Tie');
  expect(screen.getByText('Dead heat')).toBeOnTheScreen();
  expect(screen.queryByText('Beast slayer')).not.toBeOnTheScreen();
});
