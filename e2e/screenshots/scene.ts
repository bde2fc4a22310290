import type { Page } from '@playwright/test';
import { createSampleData, type SampleName, SAMPLES } from '../../dev/samples/sampleHistories';
import { type AppData, INITIAL_DATA } from '../../src/domain/appData';
import type { Settings } from '../../src/domain/schemas';
import { en } from '../../src/locales/en';
import { ko } from '../../src/locales/ko';
import { NOW_MS } from '../../test/builders';
import { openPreview, type PreviewOptions, test } from '../preview';

const OUTPUT_DIRECTORY = 'screenshots';
const DEFAULT_SETTLE_MS = 600;

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { width: 320, height: 568, insets: { top: 20 }, fontScale: 1 },
  compact: { width: 360, height: 640, insets: { top: 24 }, fontScale: 1 },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  largeText: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 }, fontScale: 1 },
  smallLandscape: { width: 568, height: 320, insets: {}, fontScale: 1 },
  /** Shows the whole of a scrolling screen. */
  tall: { width: 390, height: 1600, insets: { top: 47, bottom: 34 }, fontScale: 1 },
};
export type DeviceName = keyof typeof DEVICES;

export const PORTRAIT_DEVICES: DeviceName[] = ['small', 'large', 'tablet', 'largeText'];
export const LONG_NICKNAME = '오늘도한라운드더하는새벽운동러김철수선수';

const PHONE_VARIANTS = [
  ['en', 'light'],
  ['en', 'dark'],
  ['ko', 'light'],
  ['ko', 'dark'],
] as const;
const OTHER_DEVICE_VARIANTS = [
  ['en', 'light'],
  ['ko', 'dark'],
] as const;

interface SceneOptions extends Omit<PreviewOptions, 'fontScale'> {
  /** Captured in addition to the phone. */
  devices?: DeviceName[];
  /** Leads from the first screen to the state to capture. `texts` is in the scene's language. */
  prepare?: (page: Page, texts: typeof en, settings: Settings) => Promise<unknown>;
  /** The wait for animations before the capture. */
  settleMs?: number;
}

export function getSampleData(name: SampleName): AppData {
  return createSampleData(SAMPLES[name], NOW_MS);
}

/** Captures `screenshots/<name>.<device>.<language>.<theme>.png` for each variant. */
export function defineScene(
  name: string,
  {
    devices = [],
    prepare,
    settleMs = DEFAULT_SETTLE_MS,
    data = INITIAL_DATA,
    ...previewOptions
  }: SceneOptions = {},
) {
  for (const device of ['phone' as const, ...devices]) {
    for (const [language, theme] of device === 'phone' ? PHONE_VARIANTS : OTHER_DEVICE_VARIANTS) {
      const fileName = `${name}.${device}.${language}.${theme}`;
      test(fileName, async ({ page }) => {
        const { width, height, insets, fontScale } = DEVICES[device];
        await page.setViewportSize({ width, height });
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const settings = { ...data.settings, language, theme };
        await openPreview(page, { ...previewOptions, fontScale, data: { ...data, settings } });
        await prepare?.(page, language === 'ko' ? ko : en, settings);
        await page.waitForTimeout(settleMs);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
      });
    }
  }
}
