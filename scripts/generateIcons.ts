import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { artColors } from '../src/theme/artColors';
import { getChromiumLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = 'assets/images';

const ICONS = [
  { name: 'icon', sizePx: 1024, logoScale: 0.68, background: artColors.ink },
  // Android masks an adaptive icon to the central 61% of the image.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.5, background: 'transparent' },
  { name: 'splash', sizePx: 512, logoScale: 0.86, background: 'transparent' },
  { name: 'favicon', sizePx: 64, logoScale: 1, background: 'transparent' },
];

async function generateIcons() {
  const logo = readFileSync('assets/art/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, sizePx, logoScale, background } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<style>body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
       svg { width: ${logoScale * sizePx}px }</style>${logo}`,
    );
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void generateIcons();
