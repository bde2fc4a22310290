import type { Page } from '@playwright/test';
import { buildData } from '../../test/builders';
import { defineScene, getSampleData, LONG_NICKNAME, PORTRAIT_DEVICES } from './scene';

const countdown = {
  prepare: (page: Page) => page.getByTestId('home-start').click(),
  settleMs: 2200,
};

defineScene('countdown-beast', {
  ...countdown,
  data: getSampleData('beginner'),
  devices: [...PORTRAIT_DEVICES, 'landscape', 'smallLandscape'],
});
defineScene('countdown-target-long-name', {
  ...countdown,
  data: buildData({
    profile: { nickname: LONG_NICKNAME },
    rival: { beastBeaten: true, mode: 'target', targetRounds: 20 },
  }),
});
