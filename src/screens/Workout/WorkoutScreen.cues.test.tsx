import { advanceTime, pressTestId, restartApp, suspendApp } from '../../../test/appDriver';
import { buildData, buildRoundTimes, buildWorkout } from '../../../test/builders';
import { getPlayedSounds, launchWorkout } from '../../../test/workoutDriver';

test.each([
  ['halfway', 599],
  ['clutch', 1139],
])('the %s sound plays once', async (expectedSound, elapsedSec) => {
  const services = await launchWorkout({ elapsedSec });

  await advanceTime(3);

  expect(getPlayedSounds(services)).toEqual([expectedSound]);
});

test('three ticks and the time-up sound end the workout', async () => {
  const services = await launchWorkout({ elapsedSec: 1196 });

  await advanceTime(4);

  expect(getPlayedSounds(services).slice(0, 4)).toEqual(['tick', 'tick', 'tick', 'timeUp']);
});

test('a restart does not repeat a cue', async () => {
  const services = await launchWorkout({ elapsedSec: 599 });
  await advanceTime(1);

  await restartApp(services);
  await advanceTime(2);

  expect(getPlayedSounds(services)).toEqual(['halfway']);
});

test('cues that passed in the background are not played on return', async () => {
  const services = await launchWorkout({ elapsedSec: 590 });

  await suspendApp(services, 570);

  expect(getPlayedSounds(services)).toEqual([]);
});

test('the time-up sound is not played minutes late', async () => {
  const services = await launchWorkout({ elapsedSec: 1199.5 });

  await suspendApp(services, 300);

  expect(getPlayedSounds(services)).not.toContain('timeUp');
});

test('ending early has no time-up sound', async () => {
  const services = await launchWorkout({ elapsedSec: 1199 });

  await pressTestId('workout-end');
  await pressTestId('dialog-confirm');

  expect(getPlayedSounds(services)).not.toContain('timeUp');
});

test.each([
  [80, 'ahead'],
  [120, 'behind'],
])('a first round at %i s sounds %s', async (elapsedSec, expectedSound) => {
  const services = await launchWorkout({ elapsedSec });

  await pressTestId('workout-add-round');

  expect(getPlayedSounds(services)).toEqual([expectedSound]);
});

test('of the movement steps only the third has a sound', async () => {
  const services = await launchWorkout({ elapsedSec: 80 });

  for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressTestId('workout-add-movement');

  expect(getPlayedSounds(services)).toEqual(['ahead']);
});

test.each([
  [1139, 0],
  [1141, 1],
])('a round at %i s gives %i haptics', async (elapsedSec, expectedCount) => {
  const services = await launchWorkout({ elapsedSec });

  await pressTestId('workout-add-round');

  expect(services.haptics.playHaptic).toHaveBeenCalledTimes(expectedCount);
});

test('sounds and haptics obey Settings', async () => {
  const data = buildData({ settings: { soundEnabled: false, hapticsEnabled: false } });
  const services = await launchWorkout({ data, elapsedSec: 1139 });

  await advanceTime(1);
  await pressTestId('workout-add-round');

  expect(getPlayedSounds(services)).toEqual([]);
  expect(services.haptics.playHaptic).not.toHaveBeenCalled();
});

test('a logged round announces the score and the gap', async () => {
  const services = await launchWorkout({ elapsedSec: 170, roundTimes: [80] });

  await pressTestId('workout-add-round');

  expect(services.accessibility.announce.mock.calls).toEqual([['2 rounds. +0.3 ahead']]);
});

test('against the best, the announcement includes the comparison', async () => {
  const workouts = [buildWorkout({ rounds: 13, roundTimes: buildRoundTimes(13, 90) })];
  const services = await launchWorkout({ data: buildData({ workouts }), elapsedSec: 78 });

  await pressTestId('workout-add-round');

  expect(services.accessibility.announce).toHaveBeenCalledWith(
    '1 round. +0.2 ahead. Round 1: 12 s ahead of your best',
  );
});

test('the timer is never announced', async () => {
  const services = await launchWorkout();

  await advanceTime(5);

  expect(services.accessibility.announce).not.toHaveBeenCalled();
});
