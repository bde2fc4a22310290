import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { buildData } from '../../test/builders';
import { openPreview, test } from '../preview';
import { getResultOptions, PHOTO_FILE_NAME, PHOTO_VALUES } from '../resultPreview';
import { LONG_NICKNAME } from '../screenshots/scene';

/** Byte offsets in a PNG file's header chunk. */
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

async function openShareCard(page: Page) {
  const data = buildData({ profile: { nickname: LONG_NICKNAME, photoUri: PHOTO_FILE_NAME } });
  await openPreview(page, { ...getResultOptions(11, data), extraValues: PHOTO_VALUES });
  await page.getByRole('button', { name: 'Share card' }).click();
}

/** Keeps the image in the test's output directory and returns its bytes. */
async function downloadCard(page: Page, fileName: string): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const outputPath = test.info().outputPath(fileName);
  await (await downloadPromise).saveAs(outputPath);
  return readFile(outputPath);
}

test('the shared card is a 1080 × 1350 PNG', async ({ page }) => {
  await openShareCard(page);

  const image = await downloadCard(page, 'card.png');

  expect(image.toString('ascii', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(WIDTH_OFFSET)).toBe(1080);
  expect(image.readUInt32BE(HEIGHT_OFFSET)).toBe(1350);
});

test('the shared card is the same at every text size', async ({ page }) => {
  await openShareCard(page);
  const defaultImage = await downloadCard(page, 'default-text.png');

  await page.evaluate(() => window.previewControls.setFontScale(2));

  expect((await downloadCard(page, 'large-text.png')).equals(defaultImage)).toBe(true);
});

test('hiding the photo changes the shared card', async ({ page }) => {
  await openShareCard(page);
  const imageWithPhoto = await downloadCard(page, 'with-photo.png');

  await page.getByRole('switch', { name: 'Show my photo' }).click();

  expect((await downloadCard(page, 'without-photo.png')).equals(imageWithPhoto)).toBe(false);
});
