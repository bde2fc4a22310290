import type { Page } from '@playwright/test';
import { buildData } from '../../test/builders';
import { defineScene, getSampleData, PORTRAIT_DEVICES } from './scene';

function openAchievements(page: Page) {
  return page.getByTestId('tab-achievements').click();
}

async function openTile(page: Page, name: string) {
  await openAchievements(page);
  await page.getByRole('button', { name }).first().click();
}

const data = getSampleData('regular');

defineScene('achievements', {
  data,
  devices: [...PORTRAIT_DEVICES, 'tall'],
  prepare: openAchievements,
});
defineScene('achievements-empty', { data: buildData(), prepare: openAchievements });
defineScene('achievements-ten-years', {
  data: getSampleData('tenYears'),
  devices: ['tall'],
  prepare: openAchievements,
});
defineScene('achievements-sheet-unlocked', {
  data,
  devices: ['small', 'largeText'],
  prepare: (page, texts) => openTile(page, texts.achievements.items.firstBeastWin.name),
});
defineScene('achievements-sheet-locked', {
  data,
  prepare: (page, texts) => openTile(page, texts.achievements.items.rounds20.name),
});
defineScene('achievements-sheet-hidden', {
  data,
  prepare: (page, texts) => openTile(page, texts.achievements.hidden.label),
});
