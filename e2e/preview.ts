import { test as baseTest, expect, type Page } from '@playwright/test';
import { CLOCK_OFFSET_KEY, FONT_SCALE_KEY } from '../dev/browser/storageKeys';
import { storeData } from '../dev/samples/storeData';
import type { AppData } from '../src/domain/appData';
import type { Session } from '../src/domain/schemas';
import { NOW_MS } from '../test/builders';
import { createFakeKeyValue } from '../test/fakes/fakeKeyValue';

export interface PreviewOptions {
  /** Without it, the app starts as a fresh install. */
  data?: AppData;
  session?: Session;
  fontScale?: number;
  /** Raw localStorage entries, such as a photo or a damaged value. */
  extraValues?: Record<string, string>;
}

export async function serializeData(data: AppData, session?: Session) {
  const keyValue = createFakeKeyValue();
  await storeData({ keyValue, clock: { now: () => NOW_MS } }, data, session);
  return Object.fromEntries(keyValue.values);
}

/** Opens the built preview with its clock at NOW_MS. A reload keeps what the app has stored since. */
export async function openPreview(
  page: Page,
  { data, session, fontScale = 1, extraValues }: PreviewOptions = {},
) {
  const values = {
    ...(data && (await serializeData(data, session))),
    ...extraValues,
    [FONT_SCALE_KEY]: String(fontScale),
  };
  await page.addInitScript(
    ({ values, clockOffsetKey, nowMs }) => {
      if (localStorage.getItem(clockOffsetKey) !== null) return;
      for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
      localStorage.setItem(clockOffsetKey, String(nowMs - Date.now()));
    },
    { values, clockOffsetKey: CLOCK_OFFSET_KEY, nowMs: NOW_MS },
  );
  await page.goto('/');
  await page.getByTestId('viewport').waitFor();
}

export async function skipAhead(page: Page, seconds: number) {
  await page.evaluate(
    (skippedSeconds) => window.previewControls.skipAhead(skippedSeconds),
    seconds,
  );
}

/** Fails on a console error, an uncaught exception or a request beyond the preview's own files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.message));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      async (route) => {
        problems.push(`External request: ${route.request().url()}`);
        await route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
