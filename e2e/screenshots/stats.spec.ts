import type { Page } from '@playwright/test';
import type { en } from '../../src/locales/en';
import { buildDailyWorkouts, buildData } from '../../test/builders';
import { defineScene, getSampleData, PORTRAIT_DEVICES } from './scene';

async function openStats(page: Page) {
  await page.getByTestId('tab-stats').click();
}

async function openMonths(page: Page, texts: typeof en) {
  await openStats(page);
  await page.getByRole('radio', { name: texts.stats.period.month }).click();
}

defineScene('stats-empty', { data: buildData(), prepare: openStats, devices: ['small'] });
defineScene('stats-one-ended-early', {
  data: buildData({ workouts: buildDailyWorkouts([{ rounds: 4, completed: false }]) }),
  prepare: openStats,
  devices: ['tall'],
});
defineScene('stats-two-workouts', {
  data: buildData({
    workouts: buildDailyWorkouts([{ rounds: 10 }, { rounds: 13, partialReps: 5 }]),
  }),
  prepare: openStats,
});
defineScene('stats-beginner', { data: getSampleData('beginner'), prepare: openStats });
defineScene('stats-regular', {
  data: getSampleData('regular'),
  prepare: openMonths,
  devices: [...PORTRAIT_DEVICES, 'tall'],
});
defineScene('stats-activity', {
  data: getSampleData('regular'),
  prepare: async (page) => {
    await openStats(page);
    await page
      .getByRole('img', { name: /16/ })
      .last()
      .evaluate((heatmap) => heatmap.scrollIntoView());
  },
  devices: ['small', 'largeText'],
});
defineScene('stats-ten-years', {
  data: getSampleData('tenYears'),
  prepare: async (page, texts) => {
    await openStats(page);
    await page.getByRole('radio', { name: texts.stats.period.year }).click();
    await page.getByRole('radio', { name: texts.stats.metric.calories }).click();
    await page.getByRole('button', { name: /^2026/ }).first().click();
  },
  devices: ['tall'],
});
