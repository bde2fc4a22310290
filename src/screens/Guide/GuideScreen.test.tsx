import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressTestId,
  readStoredData,
} from '../../../test/appDriver';
import { buildData } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/fakeServices';

async function swipePager(translationX: number, velocityX = 0) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('guide-pager'), [{ translationX, velocityX }]),
  );
  await advanceTime(0);
}

async function showLastPage() {
  await pressTestId('guide-next');
  await pressTestId('guide-next');
}

async function reopenGuide() {
  await launchApp({ data: buildData() });
  await pressTestId('tab-settings');
  await pressTestId('settings-guide');
}

test.each([
  [0, '5 pull-ups', ['Back', 'Biceps']],
  [1, '10 push-ups', ['Chest', 'Shoulders', 'Triceps']],
  [2, '15 squats', ['Legs', 'Glutes']],
])('page %i shows %s and its target areas', async (pageIndex, heading, areas) => {
  await launchApp();

  for (let step = 0; step < pageIndex; step += 1) await pressTestId('guide-next');

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  for (const area of areas) expect(screen.getByText(area)).toBeOnTheScreen();
});

test('screen readers reach only the current page', async () => {
  await launchApp();

  expect(screen.getAllByRole('heading')).toHaveLength(1);
});

test('a new page is announced', async () => {
  const services = await launchApp();

  await pressTestId('guide-next');

  expect(services.accessibility.announce).toHaveBeenLastCalledWith('10 push-ups');
});

test.each([
  ['a long swipe left', -300, 0, 3],
  ['a flick left', -30, -1500, 3],
  ['a long swipe right', 300, 0, 1],
  ['a short drag', -30, 0, 2],
])(
  'from movement 2, %s leads to the matching page',
  async (_name, distance, velocity, expected) => {
    await launchApp();
    await pressTestId('guide-next');

    await swipePager(distance, velocity);

    expect(screen.getByText(`Movement ${expected} of 3`)).toBeOnTheScreen();
  },
);

test('a swipe stops at the first page', async () => {
  await launchApp();

  await swipePager(300);

  expect(screen.getByText('Movement 1 of 3')).toBeOnTheScreen();
});

test('Previous returns one page', async () => {
  await launchApp();
  await showLastPage();

  await pressButton('Previous movement');

  expect(screen.getByText('Movement 2 of 3')).toBeOnTheScreen();
});

test('the last page shows the safety notice', async () => {
  await launchApp();

  await showLastPage();

  expect(screen.getByText(/stop if you feel pain or dizziness/)).toBeOnTheScreen();
});

test('Start completes onboarding and opens Profile', async () => {
  const services = await launchApp();
  await showLastPage();

  await pressTestId('guide-start');

  expect(screen.getByTestId('profile-nickname')).toBeOnTheScreen();
  expect((await readStoredData(services)).settings.onboardingDone).toBe(true);
});

test('the figure changes to its second pose', async () => {
  const services = createFakeServices();
  services.accessibility.isReduceMotionEnabled.setValue(false);
  await launchApp({ services });

  await advanceTime(1.5);

  expect(screen.getByTestId('guide-end-pose')).toHaveAnimatedStyle({ opacity: 1 });
});

test('the figure is not animated under Reduce Motion', async () => {
  await launchApp();

  expect(screen.queryByTestId('guide-end-pose')).not.toBeOnTheScreen();
});

describe('reopened from Settings', () => {
  test('it does not offer a restore', async () => {
    await reopenGuide();

    expect(screen.queryByTestId('guide-restore')).not.toBeOnTheScreen();
  });

  test('Close returns to Settings', async () => {
    await reopenGuide();

    await pressButton('Close');

    expect(screen.getByTestId('settings-guide')).toBeOnTheScreen();
  });

  test('Done returns to Settings', async () => {
    await reopenGuide();
    await showLastPage();

    await pressButton('Done');

    expect(screen.getByTestId('settings-guide')).toBeOnTheScreen();
  });
});
