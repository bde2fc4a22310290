import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, readStoredData } from '../../test/appDriver';
import { buildData } from '../../test/builders';
import { launchInteractiveResult } from '../../test/resultDriver';

async function openSheet(rounds: number) {
  const data = buildData({ rival: { beastBeaten: true, mode: 'best', targetRounds: null } });
  const services = await launchInteractiveResult({ rounds, data });
  await pressButton('Adjust score');
  return services;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

test('the verdict preview follows the rounds', async () => {
  await openSheet(12);

  await pressButton('Increase Rounds');

  expect(screen.getByTestId('adjust-verdict')).toHaveAccessibleName(/^Win/);
});

test('Save stores the rounds and the reps', async () => {
  const services = await openSheet(9);

  await pressButton('Decrease Rounds');
  await pressButton('Increase Extra reps');
  await pressButton('Save');

  expect((await readStoredData(services)).workouts).toMatchObject([
    { rounds: 8, partialReps: 1, adjusted: true },
  ]);
});

test('Close discards the changes', async () => {
  const services = await openSheet(9);

  await pressButton('Increase Rounds');
  await pressButton('Close');

  expect((await readStoredData(services)).workouts).toMatchObject([{ rounds: 9 }]);
});

test('a score above 99 rounds opens at 99', async () => {
  await openSheet(120);

  expect(screen.getByLabelText('Rounds')).toHaveAccessibilityValue({ now: 99, max: 99 });
});

describe('a stepper', () => {
  test('repeats while it is held, up to its maximum', async () => {
    await openSheet(9);

    fireEvent(getButton('Increase Extra reps'), 'longPress');
    for (let step = 0; step < 32; step += 1) await advanceTime(0.1);

    expect(screen.getByLabelText('Extra reps')).toHaveAccessibilityValue({ now: 29 });
    expect(getButton('Increase Extra reps')).toBeDisabled();
  });

  test('stops repeating on release', async () => {
    await openSheet(9);
    fireEvent(getButton('Increase Rounds'), 'longPress');

    fireEvent(getButton('Increase Rounds'), 'pressOut');
    await advanceTime(1);

    expect(screen.getByLabelText('Rounds')).toHaveAccessibilityValue({ now: 10 });
  });

  test.each([
    ['increment', 1],
    ['decrement', 0],
  ])('at 0 answers the screen reader action "%s" with %i', async (actionName, expectedValue) => {
    await openSheet(9);

    fireEvent(screen.getByLabelText('Extra reps'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(screen.getByLabelText('Extra reps')).toHaveAccessibilityValue({ now: expectedValue });
  });
});
