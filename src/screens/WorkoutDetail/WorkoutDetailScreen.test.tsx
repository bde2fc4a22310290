import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressSystemBack,
  pressTestId,
  readStoredData,
} from '../../../test/appDriver';
import { buildData, buildWorkout } from '../../../test/builders';
import type { Workout } from '../../domain/schemas';

async function openDetail(overrides: Partial<Workout> = {}, earlierWorkouts: Workout[] = []) {
  const workouts = [...earlierWorkouts, buildWorkout(overrides)];
  const services = await launchApp({ data: buildData({ workouts }) });
  await pressButton(/^Last workout/);
  return services;
}

async function typeNote(note: string) {
  await pressButton(/Add a note|Edit note/);
  fireEvent.changeText(screen.getByLabelText('How did it go?'), note);
  await advanceTime(0);
}

describe('summary', () => {
  test.each(['13 rounds plus 5 reps', '395 total reps', '213 estimated kcal'])(
    'shows %s',
    async (label) => {
      await openDetail({ rounds: 13, partialReps: 5 });

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  test('the start time is the one where the workout was done', async () => {
    await openDetail({ startedAt: '2027-01-08T19:45:00-08:00' });

    expect(screen.getByText('8 Jan 2027 · started at 19:45')).toBeOnTheScreen();
  });

  test.each([
    ['Ended early after 10:00', { completed: false }],
    ['Paused for 1:35', { pausedSec: 95 }],
    ['Score adjusted', { adjusted: true }],
  ])('is marked "%s"', async (mark, overrides) => {
    await openDetail(overrides);

    expect(screen.getByText(mark)).toBeOnTheScreen();
  });

  test('pacing compares the two halves', async () => {
    await openDetail({ rounds: 4, roundTimes: [80, 170, 270, 380] });

    expect(
      screen.getByText('Rounds 3–4 averaged 1:45, 20 s slower than rounds 1–2.'),
    ).toBeOnTheScreen();
  });
});

describe('lead chart', () => {
  test('is described to screen readers', async () => {
    await openDetail({ rounds: 2, partialReps: 15, roundTimes: [50, 300] });

    expect(screen.getByRole('img', { name: /Your lead/ })).toHaveAccessibleName(
      /Highest: 0\.5 rounds ahead.*At the end: 9\.5 rounds behind/,
    );
  });

  test('includes the current best', async () => {
    await openDetail({}, [buildWorkout({ startedAt: '2027-01-01T07:00:00+09:00', rounds: 11 })]);

    expect(screen.getByRole('img', { name: /Your best, 11 rounds/ })).toBeOnTheScreen();
  });

  test('does not compare the best with itself', async () => {
    await openDetail();

    expect(screen.getByRole('img', { name: /Your lead/ })).not.toHaveAccessibleName(/Your best/);
  });
});

describe('splits', () => {
  test.each([
    'Round 1, 1:08, 32 s faster, Fastest round',
    'Round 2, 1:40, on pace',
    'Round 3, 1:52, 12 s slower',
  ])('include "%s"', async (label) => {
    await openDetail({ rounds: 3, roundTimes: [68, 168, 280] });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('name the rounds without a split', async () => {
    await openDetail({ rounds: 3, roundTimes: [68] });

    expect(screen.getByText('Rounds 2–3 have no split times.')).toBeOnTheScreen();
  });

  test('say when no round was logged', async () => {
    await openDetail({ rounds: 0 });

    expect(screen.getByText(/No full round was logged/)).toBeOnTheScreen();
  });

  test('have no comparison with a rival of 0 rounds', async () => {
    await openDetail({ rounds: 1, roundTimes: [68], rivalMode: 'best', rivalRounds: 0 });

    expect(screen.getByLabelText('Round 1, 1:08')).toBeOnTheScreen();
  });

  test('are shown 50 at a time', async () => {
    await openDetail({ rounds: 300 });

    await pressButton('Show more rounds');

    expect(screen.getAllByLabelText(/^Round \d+,/)).toHaveLength(100);
  });
});

describe('note', () => {
  test('is stored trimmed and shown', async () => {
    const services = await openDetail();

    await typeNote('  band-assisted ');
    await pressButton('Save');

    expect(screen.getByText('band-assisted')).toBeOnTheScreen();
    expect((await readStoredData(services)).workouts[0]?.note).toBe('band-assisted');
  });

  test('is removed when saved empty', async () => {
    await openDetail({ note: 'band-assisted' });

    await typeNote('');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });

  test('accepts 200 code points', async () => {
    await openDetail();

    await typeNote('💪'.repeat(200));

    expect(screen.getByText(/^200 \/ 200/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('refuses a 201st character with an inline error', async () => {
    await openDetail();

    await typeNote('a'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent(/201 \/ 200/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the typed text when the trainee declines to discard it', async () => {
    await openDetail();

    await typeNote('band-assisted');
    await pressSystemBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('How did it go?')).toHaveDisplayValue('band-assisted');
  });

  test('is unchanged after discarding', async () => {
    await openDetail({ note: 'band-assisted' });

    await typeNote('strict');
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Edit note: band-assisted' })).toBeOnTheScreen();
  });

  test('closes without a question when nothing was typed', async () => {
    await openDetail();

    await pressButton('Add a note');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  async function addRound() {
    await pressButton('Adjust score');
    await pressButton('Increase Rounds');
    await pressButton('Save');
  }

  test('an adjustment that beats the Beast unlocks the rival', async () => {
    await openDetail({ rounds: 12 });

    await addRound();

    expect(screen.getByText('Rival unlocked')).toBeOnTheScreen();
  });

  test('adjusting the workout that already beat the Beast shows no prompt', async () => {
    await openDetail({ rounds: 13 });

    await addRound();

    expect(screen.getByLabelText('14 rounds')).toBeOnTheScreen();
    expect(screen.queryByText('Rival unlocked')).not.toBeOnTheScreen();
  });

  test('Delete removes the workout and goes back', async () => {
    const services = await openDetail();

    await pressTestId('detail-delete');
    await pressTestId('dialog-confirm');

    expect(screen.getByText('Your first race')).toBeOnTheScreen();
    expect((await readStoredData(services)).workouts).toEqual([]);
  });

  test('a deleted workout stays drawn while its screen slides away', async () => {
    const services = await openDetail();
    await act(async () => services.accessibility.isReduceMotionEnabled.setValue(false));

    await pressTestId('detail-delete');
    fireEvent.press(screen.getByTestId('dialog-confirm'));

    expect(screen.getByText('Round splits', { includeHiddenElements: true })).toBeOnTheScreen();
    await advanceTime(1);
  });
});
