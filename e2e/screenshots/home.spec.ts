import { buildData, buildWorkout } from '../../test/builders';
import { defineScene, getSampleData, LONG_NICKNAME, PORTRAIT_DEVICES } from './scene';

defineScene('home-first-run', { data: buildData() });
defineScene('home-beast', { data: getSampleData('beginner'), devices: PORTRAIT_DEVICES });
defineScene('home-best', { data: getSampleData('regular') });
defineScene('home-target-long-name', {
  data: buildData({
    profile: { nickname: LONG_NICKNAME },
    rival: { beastBeaten: true, mode: 'target', targetRounds: 14 },
    workouts: [buildWorkout({ rounds: 15, partialReps: 5, rivalMode: 'target', rivalRounds: 14 })],
  }),
  devices: ['small'],
});
defineScene('home-read-error', {
  data: getSampleData('beginner'),
  extraValues: { 'outround/session/damaged': '{' },
});
defineScene('render-error', {
  data: getSampleData('beginner'),
  prepare: async (page) => {
    await page.evaluate(() => {
      // React logs the error that this scene provokes.
      console.error = () => {};
      Reflect.deleteProperty(Intl, 'NumberFormat');
    });
    await page.getByTestId('tab-stats').click();
  },
});
