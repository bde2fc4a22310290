import { expect, type Page } from '@playwright/test';
import { createSampleData, SAMPLES } from '../../dev/samples/sampleHistories';
import { MIN_TARGET_SIZE } from '../../src/theme/metrics';
import { buildSession, NOW_MS } from '../../test/builders';
import { openPreview, test } from '../preview';
import { getResultOptions } from '../resultPreview';

const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab', 'textbox'] as const;
const TRANSITION_MS = 600;
const data = createSampleData(SAMPLES.regular, NOW_MS);

/** The preview options of each screen, and the test ids or button names that lead to it. */
const SCREENS = {
  Guide: [{}],
  Profile: [{ data }, 'tab-settings', 'settings-profile'],
  Home: [{ data }],
  Countdown: [{ data }, 'home-start'],
  Workout: [{ data, session: buildSession({ data, elapsedSec: 200, roundTimes: [80] }) }],
  Result: [getResultOptions(14, data)],
  'Adjust score': [getResultOptions(14, data), /Adjust score/],
  'Share card': [getResultOptions(14, data), /Share card/],
  Target: [{ data }, /Set target/],
  History: [{ data }, 'tab-history'],
  'Workout detail': [{ data }, 'tab-history', 'history-row'],
  Stats: [{ data }, 'tab-stats'],
  Achievements: [{ data }, 'tab-achievements'],
  Settings: [{ data }, 'tab-settings'],
};

async function listFaultyControls(page: Page) {
  const faults: string[] = [];
  for (const role of CONTROL_ROLES) {
    const unnamedCount =
      (await page.getByRole(role).count()) -
      (await page.getByRole(role, { name: /[\p{L}\d]/u }).count());
    if (unnamedCount > 0) faults.push(`${unnamedCount} unnamed of role ${role}`);
    const controls = await page.getByRole(role).evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? textContent,
        size: Math.min(offsetWidth, offsetHeight),
      })),
    );
    faults.push(
      ...controls
        .filter(({ size }) => size < MIN_TARGET_SIZE)
        .map(({ name, size }) => `${name}: ${size} dp`),
    );
  }
  return faults;
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, [options, ...steps]] of Object.entries(SCREENS)) {
  test(`every control on ${name} has a name and is at least 44 dp`, async ({ page }) => {
    await openPreview(page, options);
    for (const step of steps) {
      await (
        typeof step === 'string' ? page.getByTestId(step) : page.getByRole('button', { name: step })
      )
        .first()
        .click();
    }
    await page.waitForTimeout(TRANSITION_MS);

    expect(await listFaultyControls(page)).toEqual([]);
  });
}
