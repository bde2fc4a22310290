import type { Page } from '@playwright/test';
import { INITIAL_DATA } from '../../src/domain/appData';
import { buildData } from '../../test/builders';
import { defineScene, LONG_NICKNAME, PORTRAIT_DEVICES } from './scene';

const setupData = { ...INITIAL_DATA, settings: { ...INITIAL_DATA.settings, onboardingDone: true } };

async function openEditor(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-profile').click();
}

async function choosePhoto(page: Page, buttonName: string, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(filePath);
}

defineScene('profile-setup', { data: setupData, devices: PORTRAIT_DEVICES });
defineScene('profile-errors', {
  data: setupData,
  prepare: async (page, texts) => {
    await choosePhoto(page, texts.profile.photo.gallery, 'package.json');
    await page.getByTestId('profile-nickname').fill(`${LONG_NICKNAME}!`);
    await page.getByTestId('profile-weight').fill('29,9');
  },
});
defineScene('profile-photo', {
  data: buildData({ settings: { weightUnit: 'lb' } }),
  devices: ['small'],
  prepare: async (page, texts) => {
    await openEditor(page);
    await choosePhoto(page, texts.profile.photo.gallery, 'assets/images/icon.png');
  },
});
defineScene('profile-discard', {
  data: buildData(),
  prepare: async (page, texts) => {
    await openEditor(page);
    await page.getByTestId('profile-nickname').fill('Sam');
    await page.getByRole('button', { name: texts.common.back, exact: true }).click();
  },
});
