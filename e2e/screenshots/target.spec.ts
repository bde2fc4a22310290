import type { Page } from '@playwright/test';
import type { en } from '../../src/locales/en';
import { buildData } from '../../test/builders';
import { defineScene, getSampleData, PORTRAIT_DEVICES } from './scene';

function openTarget(page: Page, texts: typeof en) {
  return page.getByRole('button', { name: texts.home.setTarget }).click();
}

defineScene('target', {
  data: getSampleData('regular'),
  devices: PORTRAIT_DEVICES,
  prepare: openTarget,
});
defineScene('target-no-best', {
  data: buildData({ rival: { beastBeaten: true, mode: 'target', targetRounds: 40 } }),
  prepare: openTarget,
});
