import type { Page } from '@playwright/test';
import { buildData } from '../../test/builders';
import { defineScene, PORTRAIT_DEVICES } from './scene';

async function showLastPage(page: Page) {
  await page.getByTestId('guide-next').click();
  await page.getByTestId('guide-next').click();
}

defineScene('guide-pull-ups', { devices: PORTRAIT_DEVICES });
defineScene('guide-push-ups', {
  devices: ['small', 'largeText'],
  prepare: (page) => page.getByTestId('guide-next').click(),
});
defineScene('guide-squats', { devices: PORTRAIT_DEVICES, prepare: showLastPage });
defineScene('guide-reduce-motion', {
  prepare: (page) => page.emulateMedia({ reducedMotion: 'reduce' }),
});
defineScene('guide-reopened', {
  data: buildData(),
  prepare: async (page) => {
    await page.getByTestId('tab-settings').click();
    await page.getByTestId('settings-guide').click();
    await showLastPage(page);
  },
});
