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
